import type { Position, Store } from '@prizetally/domain/store';

export interface PositionGroup<Item> {
  position: Position;
  items: Item[];
}

/** Keeps the order within each group, and omits the items whose store has no position. */
export function groupByPosition<Item extends { store: Store }>(
  items: readonly Item[],
): PositionGroup<Item>[] {
  const groupsByKey = new Map<string, PositionGroup<Item>>();
  // Stores share position objects, and finding an object is much faster than building its key.
  const groupsByObject = new Map<Position, PositionGroup<Item>>();

  function findGroupByKey(position: Position): PositionGroup<Item> {
    const key = `${position.latitude},${position.longitude}`;
    const group = groupsByKey.get(key) ?? { position, items: [] };
    groupsByKey.set(key, group);
    groupsByObject.set(position, group);
    return group;
  }

  for (const item of items) {
    const { position } = item.store;
    if (position) (groupsByObject.get(position) ?? findGroupByKey(position)).items.push(item);
  }
  return [...groupsByKey.values()];
}
