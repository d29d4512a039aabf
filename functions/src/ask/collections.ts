/** Node 20 has no Map.groupBy. Keys and values keep the order of `items`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  getOrCreate(groups, key, () => []).push(item);
}

export function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

export function removeDuplicates<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Defers createValue to the first call, so that the other Cloud Functions do not pay for it. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/** Object.entries with the key type that TypeScript discards. */
export function listEntries<Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
): [Key, Value][] {
  return Object.entries(record) as [Key, Value][];
}
