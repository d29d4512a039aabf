import type { Store } from '@prizetally/domain/store';
import { appendToGroup, groupBy, removeDuplicates } from '../collections';
import { isPunctuation, type Token } from '../text/token';
import { tokenizeText } from '../text/tokenize';
import { STORE_NAME_VARIANTS } from '../vocabulary/names';

/** A typo is corrected to the name of a city or a chain only when it has this many stores. */
const MIN_STORE_COUNT_FOR_CORRECTION = 5;

export interface LocationIndex {
  /** Each map is keyed by the concatenation of listLocationWords. */
  storesByCity: ReadonlyMap<string, readonly Store[]>;
  /** Has each run of leading words of a name, so that "heb" finds every "HEB Food Store". */
  storesByNamePrefix: ReadonlyMap<string, readonly Store[]>;
  storesByZipCode: ReadonlyMap<string, readonly Store[]>;
  words: ReadonlySet<string>;
}

export function listLocationWords(tokens: readonly Token[]): string[] {
  return tokens
    .filter((token) => !isPunctuation(token) && token.text !== 'number')
    .map((token) => token.text);
}

function splitLocationName(name: string): string[] {
  return listLocationWords(tokenizeText(name));
}

function listNamePrefixes(fullName: string): string[] {
  const name = fullName.replace(/^the /i, '');
  const variants = STORE_NAME_VARIANTS.map(([pattern, variant]) => name.replace(pattern, variant));
  const prefixes = removeDuplicates([name, ...variants])
    .map(splitLocationName)
    .flatMap((words) => words.map((_, index) => words.slice(0, index + 1).join('')));
  return removeDuplicates(prefixes);
}

function indexStores(
  storesByText: ReadonlyMap<string, Store[]>,
  listKeys: (text: string) => string[],
): Map<string, Store[]> {
  const storesByKey = new Map<string, Store[]>();
  for (const [text, stores] of storesByText) {
    for (const key of listKeys(text)) {
      for (const store of stores) appendToGroup(storesByKey, key, store);
    }
  }
  return storesByKey;
}

function listFrequentKeys(storesByKey: ReadonlyMap<string, Store[]>): string[] {
  return [...storesByKey]
    .filter(([, stores]) => stores.length >= MIN_STORE_COUNT_FOR_CORRECTION)
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([key]) => key);
}

export function buildLocationIndex(stores: readonly Store[]): LocationIndex {
  const storesByCityName = groupBy(stores, (store) => store.city);
  const storesByFirstWord = groupBy(stores, (store) =>
    store.name.toLowerCase().replace(/ .*|[^a-z]/g, ''),
  );
  return {
    storesByCity: indexStores(storesByCityName, (city) => [splitLocationName(city).join('')]),
    storesByNamePrefix: indexStores(
      groupBy(stores, (store) => store.name),
      listNamePrefixes,
    ),
    storesByZipCode: groupBy(stores, (store) => store.zipCode),
    words: new Set([
      ...listFrequentKeys(storesByCityName).flatMap(splitLocationName),
      ...listFrequentKeys(storesByFirstWord),
    ]),
  };
}
