import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { Text } from '../../components/Text';
import { translate } from '../../translations/translate';
import { MethodologyCard } from '../../components/MethodologyCard';
import { ExternalLinkItem } from './ExternalLinkItem';

const SOURCES = [
  { name: 'lottery', icon: 'database-outline', url: 'https://www.texaslottery.com' },
  { name: 'geoNames', icon: 'map-marker-outline', url: 'https://www.geonames.org' },
] as const;

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen
      title={translate('about.title')}
      subtitle={version && translate('about.version', { version })}
    >
      <ScrollPage>
        <Card title={translate('about.independenceTitle')}>
          <Text variant="secondary">
            {translate('about.notAffiliated')} {translate('about.noTicketSales')}
          </Text>
          <Text variant="secondary">{translate('about.noPredictions')}</Text>
        </Card>
        <Card title={translate('about.sourcesTitle')} gap="xs" paddingBottom="s">
          <DividedList>
            {SOURCES.map(({ name, icon, url }) => (
              <ExternalLinkItem
                key={name}
                title={translate(`about.sources.${name}.title`)}
                subtitle={translate(`about.sources.${name}.description`)}
                icon={icon}
                url={url}
              />
            ))}
          </DividedList>
        </Card>
        <MethodologyCard />
        <Card title={translate('about.creditsTitle')}>
          <Text variant="secondary">{translate('about.credits')}</Text>
        </Card>
      </ScrollPage>
    </Screen>
  );
}
