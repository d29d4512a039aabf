import type { Store } from '@prizetally/domain/store';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useUserLocation } from '../../hooks/useUserLocation';
import { ListItem } from '../../listitems/ListItem';
import { joinDetails } from '../../translations/describeData';
import { describeDistance } from '../map/describeMapData';
import { formatCityLine } from './directions';

export function StoreAddressCard({ store }: { store: Store }): ReactElement {
  const { userPosition } = useUserLocation();
  return (
    <Card paddingVertical="xs">
      <ListItem
        title={store.address}
        subtitle={joinDetails(formatCityLine(store), describeDistance(store, userPosition))}
        leading={<IconTile icon="map-marker-outline" />}
      />
    </Card>
  );
}
