import { createLazyGetter } from '../collections';
import { buildPhraseIndex, expandPhrases, findPhrases } from '../text/phraseIndex';
import { createSpellingCorrector } from '../text/spelling';
import { isPunctuation } from '../text/token';
import { listTokenizerWords, tokenizeText } from '../text/tokenize';
import { getVocabularyWords } from '../vocabulary/concepts';
import { HARM_RULES, HARMLESS_PHRASES } from '../vocabulary/harmRules';
import { NEUTRAL_PHRASES, PICK_RULES } from '../vocabulary/pickRules';

export interface Word {
  text: string;
}

/** Stands for punctuation and for a removed word. No phrase matches across it. */
export const GAP = '/';

const getMaskIndex = createLazyGetter(() =>
  buildPhraseIndex([[true, `${HARMLESS_PHRASES}|${NEUTRAL_PHRASES}`]]),
);

const getSpellingCorrector = createLazyGetter(() => {
  const ruleWords = [...HARM_RULES, ...PICK_RULES].flat().flatMap(expandPhrases).flat();
  return createSpellingCorrector(
    new Set([...getVocabularyWords(), ...ruleWords, ...listTokenizerWords()]),
  );
});

/** Returns the words that the rules and the classifier read. Every number is "#". */
export function listSafetyWords(question: string): Word[] {
  const words = tokenizeText(question, getSpellingCorrector()).map((token) => {
    if (isPunctuation(token)) return { text: GAP };
    return { text: token.kind === 'number' ? '#' : token.text };
  });
  const masks = findPhrases(getMaskIndex(), words);
  return words.map((word, index) =>
    masks.some(({ start, end }) => start <= index && index < end) ? { text: GAP } : word,
  );
}
