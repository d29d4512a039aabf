import { createLazyGetter } from '../collections';
import { expandPhrases } from '../text/phraseIndex';
import { createSpellingCorrector } from '../text/spelling';
import { isPunctuation } from '../text/token';
import { listTokenizerWords, tokenizeText } from '../text/tokenize';
import { HARM_RULES } from '../vocabulary/harmRules';
import { WORD_CLASSES } from '../vocabulary/wordClasses';

export interface Word {
  text: string;
}

/** Stands for punctuation. No phrase matches across it. */
export const GAP = '/';
/** Stands for any number, and so for the pronoun "one". */
export const NUMBER = '#';

const getSpellingCorrector = createLazyGetter(() => {
  const safetyWords = [...HARM_RULES.flat(), ...Object.values(WORD_CLASSES)]
    .flatMap(expandPhrases)
    .flat();
  return createSpellingCorrector(new Set([...safetyWords, ...listTokenizerWords()]));
});

/** Returns the words that the rules and the classifier read, without the final punctuation. */
export function listSafetyWords(question: string): Word[] {
  const tokens = tokenizeText(question, getSpellingCorrector());
  const end = tokens.findLastIndex((token) => !isPunctuation(token)) + 1;
  return tokens.slice(0, end).map((token) => {
    if (isPunctuation(token)) return { text: GAP };
    return { text: ['number', 'serial'].includes(token.kind) ? NUMBER : token.text };
  });
}

export function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}
