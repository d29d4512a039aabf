import measureDistance from 'damerau-levenshtein';
import { createLazyGetter, groupBy } from '../collections';
import { getCommonWords, isEnglishWord } from './englishWords';

const MIN_TYPO_LENGTH = 3;
const MIN_CORRECTION_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** The result has a space when `word` is two words run together. */
export type CorrectSpelling = (word: string) => string;

function listCorrections(words: Iterable<string>): string[] {
  return [...words].filter((word) => word.length >= MIN_CORRECTION_LENGTH);
}

function groupByInitial(words: Iterable<string>): Map<string, string[]> {
  return groupBy(listCorrections(words), (word) => word.charAt(0));
}

const getCommonWordsByInitial = createLazyGetter(() => groupByInitial(getCommonWords()));

/** A cheap lower bound on the edit distance. It rejects most candidates. */
function countMissingLetters(word: string, otherWord: string): number {
  let missingCount = 0;
  for (const letter of word) missingCount += otherWord.includes(letter) ? 0 : 1;
  return missingCount;
}

function findNearestWord(
  word: string,
  wordsByInitial: Map<string, string[]>,
  editCount: number,
): string | undefined {
  return wordsByInitial
    .get(word.charAt(0))
    ?.find(
      (candidate) =>
        Math.abs(candidate.length - word.length) <= editCount &&
        countMissingLetters(candidate, word) <= editCount &&
        measureDistance(word, candidate).steps === editCount,
    );
}

/** Returns `word` without repeated letters and without the vowels after its first letter. */
function getConsonantKey(word: string): string {
  return word.replace(/(.)\1/g, '$1').replace(/(?<=.)[aeiou]/g, '');
}

/** Most typos keep the consonants: "winer" is "winner", not "winter", and "prz" is "prize". */
function findConsonantMatch(word: string, wordsByKey: Map<string, string[]>): string | undefined {
  const maxEditCount = /[aeiou]/.test(word) ? 1 : 2;
  const candidates = wordsByKey.get(getConsonantKey(word)) ?? [];
  const findWithin = (editCount: number): string | undefined =>
    candidates.find((candidate) => measureDistance(word, candidate).steps <= editCount);
  return findWithin(1) ?? findWithin(maxEditCount);
}

/** Undoes the swaps that findNearestWord cannot: in a three-letter word, or of the first letter. */
function findTransposition(word: string, domainWords: ReadonlySet<string>): string | undefined {
  return [word.replace(/^(.)(.)(.)$/, '$1$3$2'), word.replace(/^(.)(.)/, '$2$1')].find(
    (candidate) => domainWords.has(candidate) && getCommonWords().has(candidate),
  );
}

/** Restores a missing space: "shouldi". */
function splitJoinedWords(word: string, domainWords: ReadonlySet<string>): string | undefined {
  const isPart = (part: string): boolean =>
    part === 'i' ||
    (part.length > 1 &&
      domainWords.has(part) &&
      (part.length > MIN_CORRECTION_LENGTH || getCommonWords().has(part)));
  return Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)])
    .find((parts) => parts.every(isPart))
    ?.join(' ');
}

/**
 * Returns a function that maps a typo to the nearest word with the same first letter. It prefers
 * domainWords, in their order, to common English, and never changes an English word.
 */
export function createSpellingCorrector(domainWords: ReadonlySet<string>): CorrectSpelling {
  const domainWordsByInitial = groupByInitial(domainWords);
  const domainWordsByKey = groupBy(listCorrections(domainWords), getConsonantKey);
  return (word) => {
    const isCorrectable = word.length >= MIN_TYPO_LENGTH && /^[a-z]+$/.test(word);
    if (!isCorrectable || domainWords.has(word) || isEnglishWord(word)) return word;
    if (word.endsWith('in') && isEnglishWord(`${word}g`)) return `${word}g`;
    return (
      findTransposition(word, domainWords) ??
      findConsonantMatch(word, domainWordsByKey) ??
      findNearestWord(word, domainWordsByInitial, 1) ??
      findNearestWord(word, getCommonWordsByInitial(), 1) ??
      splitJoinedWords(word, domainWords) ??
      (word.length >= MIN_LENGTH_FOR_TWO_EDITS
        ? findNearestWord(word, domainWordsByInitial, 2)
        : null) ??
      word
    );
  };
}
