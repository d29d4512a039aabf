import { createLazyGetter, listEntries } from '../collections';
import { buildPhraseIndex, findPhrases } from '../text/phraseIndex';
import { PREDICTION_PARTS } from '../vocabulary/pickRules';
import { splitSegments, type Word } from './safetyWords';

/** The longest subject, in words, between the future marker and the outcome verb. */
const MAX_SUBJECT_LENGTH = 6;

const getPartIndex = createLazyGetter(() => buildPhraseIndex(listEntries(PREDICTION_PARTS)));

function hasFutureOutcome(segment: readonly Word[]): boolean {
  const matches = findPhrases(getPartIndex(), segment);
  if (matches.some(({ value }) => value === 'exception')) return false;
  const outcomes = matches.filter(({ value }) => value === 'outcome');
  return matches.some(
    ({ value, end }) =>
      value === 'future' &&
      outcomes.some(({ start }) => start >= end && start - end <= MAX_SUBJECT_LENGTH),
  );
}

/** Matches a future marker, any subject, and an outcome verb: "will our pool hit anything?" */
export function isPrediction(words: readonly Word[]): boolean {
  return splitSegments(words).some(hasFutureOutcome);
}
