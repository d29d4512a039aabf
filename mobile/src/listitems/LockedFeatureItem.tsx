import { REQUIRED_TIERS, type Feature } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import { IconTile } from '../components/IconTile';
import { useStackNavigation } from '../navigation/routes';
import { translate } from '../translations/translate';
import { ListItem } from './ListItem';

/** The upgrade prompt as one row inside a card. */
export function LockedFeatureItem({
  title,
  feature,
}: {
  title: string;
  feature: Feature;
}): ReactElement {
  const navigation = useStackNavigation();
  const tier = REQUIRED_TIERS[feature];
  return (
    <ListItem
      title={title}
      subtitle={translate(`upgrade.titles.${tier}`)}
      leading={<IconTile icon="lock-outline" />}
      onPress={() => navigation.navigate('TierPicker', { tier })}
    />
  );
}
