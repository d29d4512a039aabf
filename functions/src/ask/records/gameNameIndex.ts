import type { CatalogGame } from '@prizetally/domain/game';
import numbered from 'numbered';
import { getOrCreate } from '../collections';
import { isPunctuation, type Token } from '../text/token';
import { tokenizeText } from '../text/tokenize';
import { isConceptWord } from '../vocabulary/concepts';
import { NAME_LIKE_WORDS, NAME_STOP_WORDS, NAME_VARIANTS } from '../vocabulary/names';

/** Bounds the count of word subsets per name. */
export const MAX_NAME_WORD_COUNT = 7;

export interface GameNameEntry {
  /** The games with this whole name. */
  exactGames: Set<CatalogGame>;
  /** The games whose name contains these words, exactGames included. */
  familyGames: Set<CatalogGame>;
}

export interface GameNameIndex {
  /** Keyed by buildNameKey of a name or of any subset of its words. */
  entriesByKey: ReadonlyMap<string, GameNameEntry>;
  /** The words of each whole name of two or more words. */
  multiWordNames: readonly string[][];
  words: ReadonlySet<string>;
}

/** Returns the words that identify a name. "$1,000,000" and "million dollar" give the same word. */
export function listNameWords(tokens: readonly Token[]): string[] {
  return tokens
    .filter((token) => !isPunctuation(token) && !NAME_STOP_WORDS.has(token.text))
    .map((token) => token.text.replace('$', ''));
}

/** Has no separator, so that "pac man" and "pacman" are one key. */
export function buildNameKey(words: readonly string[]): string {
  return words.join('');
}

export function isDistinctiveWord(word: string): boolean {
  return !/^[\d.]+s?$/.test(word) && !isConceptWord(word);
}

function listSubsets(words: readonly string[]): string[][] {
  return words.reduce<string[][]>(
    (subsets, word) => [...subsets, ...subsets.map((subset) => [...subset, word])],
    [[]],
  );
}

/** Returns the ways in which players type or dictate the name of `game`. */
function listSpellings({ name, price }: CatalogGame): string[] {
  const spokenName = name.replace(/\$?(\d+(?:,\d{3})*)\b,?/g, (_, digits: string) =>
    numbered.stringify(Number(digits.replaceAll(',', ''))),
  );
  const joinedName = name.replace(/(?<=[a-z]) (?=[a-z])/gi, '');
  const variants = NAME_VARIANTS.map(([pattern, variant]) => name.replace(pattern, variant));
  // In "the $20 Million Dollar Loteria", a price or count and the first word read as one number.
  const prefixedNames = /^million /i.test(name) ? [`$${price} ${name}`, `two ${name}`] : [];
  return [...new Set([name, joinedName, spokenName, ...variants, ...prefixedNames])];
}

export function buildGameNameIndex(games: readonly CatalogGame[]): GameNameIndex {
  const entriesByKey = new Map<string, GameNameEntry>();
  const getEntry = (words: readonly string[]): GameNameEntry =>
    getOrCreate(entriesByKey, buildNameKey(words), () => ({
      exactGames: new Set(),
      familyGames: new Set(),
    }));
  const splitName = (name: string): string[] =>
    listNameWords(tokenizeText(name)).slice(0, MAX_NAME_WORD_COUNT);

  for (const game of games) {
    for (const words of listSpellings(game).map(splitName)) {
      getEntry(words).exactGames.add(game);
      const subsets = listSubsets(words).filter(
        (subset) => subset.some(isDistinctiveWord) || NAME_LIKE_WORDS.has(subset.join(' ')),
      );
      for (const subset of [words, ...subsets]) getEntry(subset).familyGames.add(game);
    }
  }

  const names = games.map(({ name }) => splitName(name));
  return {
    entriesByKey,
    multiWordNames: names.filter((words) => words.length > 1),
    words: new Set(names.flat()),
  };
}
