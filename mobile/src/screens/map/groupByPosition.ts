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
  for (const item of items) {
    const { position } = item.store;
    if (position === null) continue;
    const key = `${position.latitude},${position.longitude}`;
    const group = groupsByKey.get(key);
    if (group) group.items.push(item);
    else groupsByKey.set(key, { position, items: [item] });
  }
  return [...groupsByKey.values()];
}
