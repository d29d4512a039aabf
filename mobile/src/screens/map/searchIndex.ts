import type { Position, Store } from '@prizetally/domain/store';
import { buildSearchText } from '@prizetally/domain/text';

/** A city or a ZIP code. */
export interface AreaEntry {
  type: 'area';
  name: string;
  searchText: string;
  /** One position per store. */
  positions: Position[];
}

export interface StoreEntry {
  type: 'store';
  store: Store;
  /** Starts with the store's name. */
  searchText: string;
}

export interface SearchIndex {
  cities: AreaEntry[];
  zipCodes: AreaEntry[];
  /** Sorted by name. */
  stores: StoreEntry[];
}

/** Returns the areas that have a position, those with the most stores first. */
function buildAreas(stores: readonly Store[], field: 'city' | 'zipCode'): AreaEntry[] {
  const areasByKey = new Map<string, AreaEntry>();
  for (const store of stores) {
    if (store.position === null) continue;
    const name = field === 'city' ? store.city : `${store.zipCode} ${store.city}`;
    const area = areasByKey.get(store[field]) ?? {
      type: 'area',
      name,
      searchText: buildSearchText(name),
      positions: [],
    };
    area.positions.push(store.position);
    areasByKey.set(store[field], area);
  }
  return [...areasByKey.values()].sort(
    (first, second) => second.positions.length - first.positions.length,
  );
}

export function buildSearchIndex(stores: readonly Store[]): SearchIndex {
  const storeEntries = stores.map((store): StoreEntry => ({
    type: 'store',
    store,
    searchText: buildSearchText(`${store.name} ${store.city} ${store.address} ${store.zipCode}`),
  }));
  return {
    cities: buildAreas(stores, 'city'),
    zipCodes: buildAreas(stores, 'zipCode'),
    stores: storeEntries.sort((first, second) => (first.searchText < second.searchText ? -1 : 1)),
  };
}
