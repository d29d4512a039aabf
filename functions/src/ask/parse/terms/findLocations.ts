import type { Store } from '@prizetally/domain/store';
import type { Location } from '../../query';
import { isDistinctiveWord } from '../../records/gameNameIndex';
import { listLocationWords, type LocationIndex } from '../../records/locationIndex';
import { isEnglishWord } from '../../text/englishWords';
import { buildWordSet } from '../../text/phraseIndex';
import { isPunctuation, joinTokens, type Token } from '../../text/token';
import { getVocabularyWords, isConceptWord } from '../../vocabulary/concepts';
import { LOCATION_PREPOSITIONS } from '../../vocabulary/fillerWords';
import { WORDS_AFTER_CITY } from '../../vocabulary/names';
import { listSpans, type Span } from './spans';
import type { Candidate } from './term';

const MAX_LOCATION_TOKEN_COUNT = 7;
const MIN_CHAIN_STORE_COUNT = 20;
const MIN_LARGE_CITY_STORE_COUNT = 10;
const MAX_ABBREVIATION_LENGTH = 3;
const TEXAS_ZIP_CODE = /^(7[5-9]\d|733|885)\d\d$/;
const NUMERIC_CHAIN_NAME = /^7 ?11s?$/;
const WORDS_BEFORE_CITY = buildWordSet(LOCATION_PREPOSITIONS);
const WORDS_BEFORE_SUBJECT = buildWordSet('has did does now check');
const WORDS_AFTER_SUBJECT = buildWordSet('sold sell had have ever actually produced as');
const WORDS_BEFORE_CHAIN = buildWordSet('the any which');
const WORDS_AFTER_CHAIN = buildWordSet('station{,s} store{,s} location{,s}');
const DETERMINERS = buildWordSet('a an the my that this');
const SELLER_WORDS = buildWordSet('store{,s} retailer{,s} seller{,s} shops sold');
const WORDS_BEFORE_STORE = buildWordSet('at');

function findStores(
  storesByKey: ReadonlyMap<string, readonly Store[]>,
  { tokens }: Span,
): readonly Store[] | undefined {
  const key = listLocationWords(tokens).join('');
  // The spelling corrector does not know the rare names, and may have changed one.
  const sourceKey = tokens.map((token) => token.sourceText).join('');
  return (
    storesByKey.get(sourceKey) ?? storesByKey.get(key) ?? storesByKey.get(key.replace(/s$/, ''))
  );
}

function isProperNoun({ kind, text }: Token): boolean {
  return kind === 'word' && text.length > 1 && !isEnglishWord(text) && !isConceptWord(text);
}

function createLocation(kind: Location['kind'], label: string, stores: readonly Store[]): Location {
  return { kind, label, storeIds: stores.map((store) => store.id) };
}

/** "has Mesquite sold", "now Temple", "Garland's top prizes" */
function isCitySubject({ tokens, previousText, nextText }: Span, city: string): boolean {
  if (joinTokens(tokens) === `${city.toLowerCase()}s`) return nextText === 'top';
  return WORDS_BEFORE_SUBJECT.has(previousText) && (!nextText || WORDS_AFTER_SUBJECT.has(nextText));
}

/** "the Stripes in Weslaco", "Shell stations" */
function standsAsChain({ previousText, nextText }: Span): boolean {
  return (
    WORDS_AFTER_CHAIN.has(nextText) || (WORDS_BEFORE_CHAIN.has(previousText) && nextText === 'in')
  );
}

/** "Just in" is not Justin, "West Texas" is not West, and "at Brookshire's" is not Brookshire. */
function isCityHomograph({ tokens, previousText, nextText }: Span, city: string): boolean {
  const text = tokens.map(({ sourceText }) => sourceText).join(' ');
  return (
    (tokens.length > 1 &&
      !city.includes(' ') &&
      tokens.every((token) => isConceptWord(token.text))) ||
    (text === 'west' && nextText === 'texas') ||
    (previousText === 'at' && text === `${city.toLowerCase()}s`)
  );
}

/** "Spring" and "Humble" are cities only where a city would stand, or in a message about stores. */
function findCity(span: Span, index: LocationIndex, isAboutStores: boolean): Location | null {
  const stores = findStores(index.storesByCity, span);
  if (!stores?.[0] || isCityHomograph(span, stores[0].city)) return null;
  const isUsedAsCity =
    (isAboutStores &&
      stores.length >= MIN_LARGE_CITY_STORE_COUNT &&
      !DETERMINERS.has(span.previousText)) ||
    span.tokens.some(isProperNoun) ||
    WORDS_BEFORE_CITY.has(span.previousText) ||
    (span.previousText === 'for' && span.tokens.every((token) => token.isCapitalized)) ||
    WORDS_AFTER_CITY.has(span.nextText) ||
    isCitySubject(span, stores[0].city) ||
    (span.tokens.length > 1 && stores[0].city.includes(' ')) ||
    (span.previousText === '' && span.nextText === '');
  return isUsedAsCity ? createLocation('city', stores[0].city, stores) : null;
}

/** Returns the leading words that all the names share. */
function getSharedName(stores: readonly Store[], wordCount: number): string {
  const names = stores.map((store) => store.name);
  const [firstName = ''] = names;
  return names.every((name) => name === firstName)
    ? firstName
    : firstName.split(' ').slice(0, wordCount).join(' ');
}

function findStoreName(span: Span, index: LocationIndex): Location | null {
  const stores = findStores(index.storesByNamePrefix, span);
  if (!stores) return null;
  const { tokens, previousText } = span;
  const hasOwnWord = tokens.some(
    ({ kind, text }) => kind === 'word' && !getVocabularyWords().has(text),
  );
  // Among thousands of stores, most short non-words start some store's name.
  const isAbbreviation =
    joinTokens(tokens).length <= MAX_ABBREVIATION_LENGTH && stores.length < MIN_CHAIN_STORE_COUNT;
  const isUsedAsStore =
    (tokens.some(isProperNoun) && !isAbbreviation) ||
    (tokens.length > 1 && isDistinctiveWord(tokens.at(-1)?.text ?? '')) ||
    NUMERIC_CHAIN_NAME.test(joinTokens(tokens)) ||
    (hasOwnWord &&
      (tokens.length > 1 || standsAsChain(span)) &&
      stores.length >= MIN_CHAIN_STORE_COUNT) ||
    (hasOwnWord && (tokens.length > 2 || WORDS_BEFORE_STORE.has(previousText)));
  const isRegion =
    tokens.length === 1 && previousText === 'in' && stores.length < MIN_CHAIN_STORE_COUNT;
  if (!isUsedAsStore || isRegion) return null;
  return createLocation('storeName', getSharedName(stores, tokens.length), stores);
}

function findZipCode({ tokens: [token, ...rest] }: Span, index: LocationIndex): Location | null {
  if (!token || rest.length > 0 || !TEXAS_ZIP_CODE.test(token.text)) return null;
  if (token.text.endsWith('000') || token.sourceText.includes(',')) return null;
  return createLocation('zipCode', token.text, index.storesByZipCode.get(token.text) ?? []);
}

export function findLocations(tokens: readonly Token[], index: LocationIndex): Candidate[] {
  const isAboutStores = tokens.some(({ text }) => SELLER_WORDS.has(text));
  return listSpans(tokens, MAX_LOCATION_TOKEN_COUNT).flatMap((span): Candidate[] => {
    const lastText = span.tokens.at(-1)?.text ?? '';
    if (span.tokens.some(isPunctuation) || ['a', 'number'].includes(lastText)) return [];
    const location =
      findZipCode(span, index) ??
      findCity(span, index, isAboutStores) ??
      findStoreName(span, index);
    const { start, end } = span;
    return location ? [{ meaning: { tag: 'location', location }, start, end }] : [];
  });
}
