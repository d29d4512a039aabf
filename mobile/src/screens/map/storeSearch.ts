import type { Position, Store } from '@prizetally/domain/store';
import { matchesSearchTerms, parseSearchTerms } from '@prizetally/domain/text';
import { sortByDistance } from './distance';
import { buildSearchIndex, type AreaEntry, type SearchIndex, type StoreEntry } from './searchIndex';

const MAX_AREA_COUNT = 4;
const STATE_TERMS = ['tx', 'texas'];

export type SearchResult = AreaEntry | StoreEntry;

/** Returns the matching cities or ZIP codes, and then the matching stores. */
export type StoreSearch = (searchQuery: string, userPosition: Position | null) => SearchResult[];

/** Reads "Ft. Worth, TX 76102-1234" as "fort worth 76102". */
function parseAddressTerms(searchQuery: string): string[] {
  const expandedQuery = searchQuery
    .replace(/(\d{5})-\d{0,4}/, '$1')
    .replace(/\bft\.? /i, 'fort ')
    .replace(/\bmt\.? /i, 'mount ')
    .replaceAll(',', ' ');
  return parseSearchTerms(expandedQuery).filter(
    (term, index) => index === 0 || !STATE_TERMS.includes(term),
  );
}

/** Each term must start a word of the area's name. An exact name comes first. */
function findAreas({ cities, zipCodes }: SearchIndex, searchTerms: string[]): AreaEntry[] {
  const hasZipCodeTerm = searchTerms.some((term) => /^\d{3,5}$/.test(term));
  const isExact = (area: AreaEntry): boolean => area.searchText === searchTerms.join(' ');
  return (hasZipCodeTerm ? zipCodes : cities)
    .filter((area) => searchTerms.every((term) => ` ${area.searchText}`.includes(` ${term}`)))
    .sort((first, second) => Number(isExact(second)) - Number(isExact(first)))
    .slice(0, MAX_AREA_COUNT);
}

/** Names that start with the first term come first. Ties go by distance where it is known. */
function findStores(
  { stores }: SearchIndex,
  searchTerms: string[],
  userPosition: Position | null,
): StoreEntry[] {
  const [firstTerm = ''] = searchTerms;
  const matches = stores.filter(({ searchText }) => matchesSearchTerms(searchText, searchTerms));
  const hasPrefix = ({ searchText }: StoreEntry): boolean => searchText.startsWith(firstTerm);
  return (userPosition ? sortByDistance(matches, userPosition) : matches).sort(
    (first, second) => Number(hasPrefix(second)) - Number(hasPrefix(first)),
  );
}

/** The index is built on the first search, so that it does not delay the map. */
export function createStoreSearch(stores: readonly Store[]): StoreSearch {
  let index: SearchIndex | undefined;
  return (searchQuery, userPosition) => {
    const searchTerms = parseAddressTerms(searchQuery);
    if (searchTerms.length === 0) return [];
    index ??= buildSearchIndex(stores);
    return [...findAreas(index, searchTerms), ...findStores(index, searchTerms, userPosition)];
  };
}
