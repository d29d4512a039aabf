import type { Position, Store } from '@prizetally/domain/store';
import { convertDistance, getDistance } from 'geolib';
import { groupByPosition } from './groupByPosition';

/** Returns whole miles, at least 1, because a store's position is only its ZIP code's centroid. */
export function estimateMiles(store: Store, userPosition: Position | null): number | null {
  if (!store.position || !userPosition) return null;
  return Math.max(1, Math.round(convertDistance(getDistance(store.position, userPosition), 'mi')));
}

/** Ties keep their order, and the stores with no position come last. */
export function sortByDistance<Item extends { store: Store }>(
  items: readonly Item[],
  origin: Position,
): Item[] {
  return groupByPosition(items)
    .map((group) => ({ group, meters: getDistance(group.position, origin) }))
    .sort((first, second) => first.meters - second.meters)
    .flatMap(({ group }) => group.items)
    .concat(items.filter(({ store }) => store.position === null));
}
