import { createLazyGetter } from '../collections';
import { buildPhraseIndex, buildWordSet, expandPhrases, findPhrases } from '../text/phraseIndex';
import { createRuleTest, type PhraseRule } from '../text/phraseRules';
import { createSpellingCorrector } from '../text/spelling';
import { isPunctuation } from '../text/token';
import { listTokenizerWords, tokenizeText } from '../text/tokenize';
import { getVocabularyWords } from '../vocabulary/concepts';
import { HARM_RULES } from '../vocabulary/harmRules';
import { PICK_RULES } from '../vocabulary/pickRules';
import { FIGURE_WORD_CLASSES } from '../vocabulary/wordClasses';

export interface Word {
  text: string;
}

/** Stands for punctuation and for a removed word. No phrase matches across it. */
export const GAP = '/';

const QUESTION_WORDS = buildWordSet('what which how when where who');

export const hasFigureWord = createRuleTest(
  Object.values(FIGURE_WORD_CLASSES).map((group) => [group]),
);

const getSpellingCorrector = createLazyGetter(() => {
  const ruleWords = [...HARM_RULES, ...PICK_RULES].flat().flatMap(expandPhrases).flat();
  return createSpellingCorrector(
    new Set([...getVocabularyWords(), ...ruleWords, ...listTokenizerWords()]),
  );
});

/** Returns the words that the rules and the classifier read. Every number is "#". */
export function listSafetyWords(question: string): Word[] {
  return tokenizeText(question, getSpellingCorrector()).map((token) => {
    if (isPunctuation(token)) return { text: GAP };
    return { text: ['number', 'serial'].includes(token.kind) ? '#' : token.text };
  });
}

/** Splits at punctuation and, since dictation has none, before each question word. */
export function splitSegments(words: readonly Word[]): Word[][] {
  const segments: Word[][] = [[]];
  for (const word of words) {
    if (word.text === GAP || QUESTION_WORDS.has(word.text)) segments.push([]);
    if (word.text !== GAP) segments.at(-1)?.push(word);
  }
  return segments;
}

/** Returns a test of `rules` that ignores the words of each phrase in `exceptions`. */
export function createRuleTestExcept(
  rules: readonly PhraseRule[],
  exceptions: string,
): (words: readonly Word[]) => boolean {
  const matchesRule = createRuleTest(rules);
  const getExceptionIndex = createLazyGetter(() => buildPhraseIndex([[true, exceptions]]));
  return (words) => {
    const matches = findPhrases(getExceptionIndex(), words);
    const isIgnored = (index: number): boolean =>
      matches.some(({ start, end }) => start <= index && index < end);
    return matchesRule(words.map((word, index) => (isIgnored(index) ? { text: GAP } : word)));
  };
}
