import { REQUIRED_TIERS, type Feature } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import { useStackNavigation } from '../navigation/routes';
import { translate } from '../translations/translate';
import { MessageCard } from './MessageCard';

/** The locked state of `feature`. */
export function UpgradePrompt({ feature }: { feature: Exclude<Feature, 'adFree'> }): ReactElement {
  const navigation = useStackNavigation();
  const tier = REQUIRED_TIERS[feature];
  return (
    <MessageCard
      icon="lock-outline"
      title={translate(`upgrade.titles.${tier}`)}
      description={translate(`upgrade.features.${feature}`)}
      action={{
        label: translate('upgrade.seePlans'),
        variant: 'primary',
        onPress: () => navigation.navigate('TierPicker', { tier }),
      }}
    />
  );
}
