import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { useStackNavigation } from '../navigation/routes';
import { translate } from '../translations/translate';
import { ListItem } from './ListItem';

/** Alternates between the app's upgrade ad and its responsible-play ad. */
export function AdBannerItem({ adIndex }: { adIndex: number }): ReactElement {
  const navigation = useStackNavigation();
  const adName = adIndex % 2 === 0 ? 'upgrade' : 'responsiblePlay';

  function openAd(): void {
    if (adName === 'upgrade') navigation.navigate('TierPicker', { tier: 'gold' });
    else navigation.navigate('ResponsiblePlay');
  }

  return (
    <Card
      testID="ad-banner"
      paddingHorizontal="m"
      paddingVertical="xs"
      backgroundColor="accentBackground"
      borderColor="accentBorder"
    >
      <ListItem
        title={translate(`ads.${adName}`)}
        leading={<Badge tone="info" label={translate('ads.label')} />}
        onPress={openAd}
      />
    </Card>
  );
}
