import { createLazyGetter } from '../collections';
import { getCityNames } from '../text/cityNames';
import { isEnglishWord } from '../text/englishWords';
import {
  buildPhraseIndex,
  expandPhrases,
  findPhrases,
  selectLongestMatches,
} from '../text/phraseIndex';
import { createSpellingCorrector } from '../text/spelling';
import { isPunctuation } from '../text/token';
import { listTokenizerWords, tokenizeText } from '../text/tokenize';
import { getVocabularyWords } from '../vocabulary/concepts';
import { HARM_RULES } from '../vocabulary/harmRules';
import { WORD_CLASSES } from '../vocabulary/wordClasses';

export interface Word {
  text: string;
}

/** Stands for punctuation. No phrase matches across it. */
export const GAP = '/';
/** Stands for any number, and so for the pronoun "one". */
export const NUMBER = '#';
/** Stands for a game's name, so that a new game gets the topics of the games in the examples. */
export const GAME_NAME = '%';
/** Stands for a city, so that "Leander" is not read as "lender", nor "Richland" as "rich". */
const CITY = '@';

const getCityIndex = createLazyGetter(() => {
  const names = [...getCityNames()].filter((name) => !isEnglishWord(name));
  return buildPhraseIndex([[CITY, names.join('|')]]);
});

const getSpellingCorrector = createLazyGetter(() => {
  const ruleWords = [...HARM_RULES.flat(), ...Object.values(WORD_CLASSES)]
    .flatMap(expandPhrases)
    .flat();
  const correctSpelling = createSpellingCorrector(
    new Set([...getVocabularyWords(), ...ruleWords, ...listTokenizerWords()]),
  );
  const cityWords = new Set([...getCityNames()].flatMap((name) => name.split(' ')));
  return (word: string) => (cityWords.has(word) ? word : correctSpelling(word));
});

/** Returns the words that the rules and the classifier read, without the final punctuation. */
export function listWords(question: string): Word[] {
  const tokens = tokenizeText(question, getSpellingCorrector());
  const end = tokens.findLastIndex((token) => !isPunctuation(token)) + 1;
  const cities = selectLongestMatches(findPhrases(getCityIndex(), tokens));
  return tokens.slice(0, end).flatMap((token, index) => {
    const city = cities.find((match) => match.start <= index && index < match.end);
    if (city) return city.start === index ? { text: CITY } : [];
    if (isPunctuation(token)) return { text: GAP };
    return { text: ['number', 'serial'].includes(token.kind) ? NUMBER : token.text };
  });
}

export function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Replaces each of `names` with the word `mask`. A name that is one number stays NUMBER. */
export function maskNames(words: readonly Word[], names: readonly Word[][], mask: string): Word[] {
  return names
    .map(joinWords)
    .filter((name) => name !== NUMBER)
    .sort((a, b) => b.length - a.length)
    .reduce((text, name) => text.replace(` ${name} `, ` ${mask} `), ` ${joinWords(words)} `)
    .trim()
    .split(' ')
    .map((text) => ({ text }));
}
