import measureDistance from 'damerau-levenshtein';
import { groupBy } from '../collections';
import { getCommonWords, isEnglishWord } from './englishWords';

const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_SUBSTITUTION = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

export type CorrectSpelling = (word: string) => string;

function findNearestWord(
  word: string,
  candidates: readonly string[],
  editCount: number,
): string | undefined {
  return candidates.find(
    (candidate) =>
      Math.abs(candidate.length - word.length) <= editCount &&
      candidate.length >= MIN_LENGTH_FOR_SUBSTITUTION &&
      measureDistance(word, candidate).steps === editCount,
  );
}

/**
 * Returns a function that maps a typo to the nearest word with the same first letter. It prefers
 * domainWords, in their order, to common English, and never changes an English word.
 */
export function createSpellingCorrector(domainWords: ReadonlySet<string>): CorrectSpelling {
  const domainWordsByInitial = groupBy(domainWords, (word) => word.charAt(0));
  const commonWordsByInitial = groupBy(getCommonWords(), (word) => word.charAt(0));

  return (word) => {
    const isCorrectable = word.length >= MIN_LENGTH_FOR_ONE_EDIT && /^[a-z]+$/.test(word);
    if (!isCorrectable || domainWords.has(word) || isEnglishWord(word)) return word;

    const candidates = domainWordsByInitial.get(word.charAt(0)) ?? [];
    return (
      findNearestWord(word, candidates, 1) ??
      findNearestWord(word, commonWordsByInitial.get(word.charAt(0)) ?? [], 1) ??
      findNearestWord(word, word.length >= MIN_LENGTH_FOR_TWO_EDITS ? candidates : [], 2) ??
      word
    );
  };
}
