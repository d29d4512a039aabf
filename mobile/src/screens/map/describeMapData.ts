import { formatCount } from '@prizetally/domain/format';
import type { Position, Store } from '@prizetally/domain/store';
import { translate } from '../../translations/translate';
import { listPinStores, type MapPoint } from './claimClusters';
import { estimateMiles } from './distance';

export function describePrizeCount(count: number): string {
  return translate('map.prizeCount', { count, total: formatCount(count) });
}

export function describePoint(point: MapPoint): string {
  const prizes = describePrizeCount(point.claimCount);
  if (point.type === 'cluster') return translate('map.markers.cluster', { prizes });
  const stores = listPinStores(point);
  return translate('map.markers.pin', {
    prizes,
    count: stores.length,
    name: stores[0]?.name ?? '',
  });
}

/** "About 3 mi", or null when either position is unknown. */
export function describeDistance(store: Store, userPosition: Position | null): string | null {
  const miles = estimateMiles(store, userPosition);
  return miles === null ? null : translate('map.distance', { miles: formatCount(miles) });
}
