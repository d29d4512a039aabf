import { createLazyGetter, listEntries } from '../collections';
import { buildPhraseIndex, buildWordSet, listIndexWords } from '../text/phraseIndex';
import { FIGURE_CONCEPTS } from './figureConcepts';
import { FILLER_PHRASES, FILLER_WORDS } from './fillerWords';
import { GRAMMAR_CONCEPTS } from './grammarConcepts';
import { VAGUE_PERIOD_PHRASES } from './periods';
import { UNSUPPORTED_CONCEPTS } from './unsupportedTopics';

/**
 * Phrases are written as tokenizeText gives them: contractions expanded, and numbers as digits
 * ("big 1" for "big one", "1th" for "first"). A phrase listed twice takes its first concept.
 */
const CONCEPTS = {
  ...FIGURE_CONCEPTS,
  ...GRAMMAR_CONCEPTS,
  ...UNSUPPORTED_CONCEPTS,
  vaguePeriod: VAGUE_PERIOD_PHRASES,
  filler: [FILLER_PHRASES, ...buildWordSet(FILLER_WORDS)].join('|'),
};

export type Concept = keyof typeof CONCEPTS;

export const getConceptIndex = createLazyGetter(() => buildPhraseIndex(listEntries(CONCEPTS)));

/** Every word of every phrase. */
export const getVocabularyWords = createLazyGetter(() => listIndexWords(getConceptIndex()));

/** Returns true when `word` alone is a concept, so that it cannot identify a game or a store. */
export function isConceptWord(word: string): boolean {
  return Boolean(getConceptIndex().children.get(word)?.values.length);
}
