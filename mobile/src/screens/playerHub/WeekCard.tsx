import { formatDollars } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { CARD_SURFACE } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWeeklySpending } from '../../hooks/useWeeklySpending';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';

/** This week's spending against the limit. It opens the page that sets the limit. */
export function WeekCard(): ReactElement {
  const navigation = useStackNavigation();
  const { spent, weeklyLimit, isLimitReached } = useWeeklySpending();
  return (
    <Touchable
      {...CARD_SURFACE}
      padding="l"
      gap="s"
      onPress={() => navigation.navigate('ResponsiblePlay')}
    >
      <Box
        flexDirection="row"
        flexWrap="wrap"
        alignItems="baseline"
        justifyContent="space-between"
        columnGap="s"
      >
        <Text variant="heading">{translate('hub.week.title')}</Text>
        <Text>
          <Text variant="label">{formatDollars(spent)}</Text>{' '}
          {weeklyLimit === null
            ? translate('hub.week.spent')
            : translate('hub.week.ofLimit', { limit: formatDollars(weeklyLimit) })}
        </Text>
      </Box>
      {weeklyLimit === null ? (
        <Text variant="label" color="accent">
          {translate('hub.week.setLimit')}
        </Text>
      ) : (
        <ProgressBar
          percent={isLimitReached ? 100 : (100 * spent) / weeklyLimit}
          color={isLimitReached ? 'destructive' : 'accent'}
        />
      )}
    </Touchable>
  );
}
