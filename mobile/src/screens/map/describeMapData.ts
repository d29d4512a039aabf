import type { IsoDate } from '@prizetally/domain/dates';
import { formatCompactDollars, formatCount, formatShortDate } from '@prizetally/domain/format';
import type { Position, Store } from '@prizetally/domain/store';
import { joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { listPinStores, type MapPoint } from './claimClusters';
import { estimateMiles } from './distance';
import type { MapClaim } from './mapClaims';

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

export function describeClaim(
  { store, claimDate, amount }: MapClaim,
  asOfDate: IsoDate,
  userPosition: Position | null,
): { title: string; subtitle: string; value: string } {
  const date = formatShortDate(claimDate, asOfDate);
  return {
    title: store.name,
    subtitle: joinDetails(store.city, date, describeDistance(store, userPosition)),
    value: formatCompactDollars(amount),
  };
}
