import { MAX_ALERT_RULE_COUNT } from '@prizetally/domain/alertRule';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DataBanners } from '../../components/DataBanners';
import { DividedList } from '../../components/Divider';
import { ErrorCard } from '../../components/ErrorCard';
import { LoadingCards } from '../../components/LoadingCards';
import { MessageCard } from '../../components/MessageCard';
import { Text } from '../../components/Text';
import { useAlertRules } from '../../hooks/useAlertRules';
import { translate } from '../../translations/translate';
import { AlertRuleItem } from './AlertRuleItem';

export function AlertRuleList({ onCreate }: { onCreate: () => void }): ReactElement {
  const { data, isError, refetch } = useAlertRules();
  if (!data) {
    return isError ? (
      <ErrorCard title={translate('alerts.failed')} onRetry={refetch} />
    ) : (
      <LoadingCards />
    );
  }
  const rules = data.items;
  return (
    <>
      <DataBanners hasFailed={data.isFallback} />
      {rules.length === 0 ? (
        <MessageCard
          icon="bell-plus-outline"
          title={translate('alerts.empty')}
          description={translate('alerts.emptyDescription')}
          action={{ label: translate('alerts.createFirst'), onPress: onCreate }}
        />
      ) : (
        <>
          <Card padding="none">
            <DividedList>
              {rules.map((rule) => (
                <AlertRuleItem key={rule.id} rule={rule} />
              ))}
            </DividedList>
          </Card>
          <Text variant="caption" textAlign="center" padding="s">
            {translate('alerts.count', { ruleCount: rules.length, maxCount: MAX_ALERT_RULE_COUNT })}
          </Text>
        </>
      )}
    </>
  );
}
