import type { z } from 'zod';
import { readStoredValue, writeOptionalValue } from './storage';

export interface FetchedList<Item> {
  items: Item[];
  /** True when the request failed and `items` is the device's copy, which can be out of date. */
  isFallback: boolean;
}

/** Stores the fetched items under storageKey. Rejects only when the fetch fails and none are stored. */
export async function fetchWithFallback<Item>(
  storageKey: string,
  itemSchema: z.ZodType<Item>,
  fetchItems: () => Promise<Item[]>,
): Promise<FetchedList<Item>> {
  try {
    const items = await fetchItems();
    await writeOptionalValue(storageKey, items);
    return { items, isFallback: false };
  } catch (error) {
    const items = await readStoredValue(storageKey, itemSchema.array());
    if (items === null) throw error;
    return { items, isFallback: true };
  }
}

export function mergePages<Item>({ pages }: { pages: FetchedList<Item>[] }): FetchedList<Item> {
  return {
    items: pages.flatMap(({ items }) => items),
    isFallback: pages.some(({ isFallback }) => isFallback),
  };
}
