import { stem } from 'porter2';
import { createLazyGetter } from '../../collections';
import { getCityNames } from '../../text/cityNames';
import { getCommonWords, isEnglishWord } from '../../text/englishWords';
import { buildPhraseIndex, findPhrases, selectLongestMatches } from '../../text/phraseIndex';
import type { Token } from '../../text/token';
import { getConceptIndex } from '../../vocabulary/concepts';
import { CALENDAR_PERIODS, HOLIDAYS, MONTH_WORDS, WEEKDAY_WORDS } from '../../vocabulary/periods';

const MAX_SMALL_NUMBER = 100;
const GAME_NUMBER = /^(2[1-9]|3\d)(?![05]0)\d\d$/;
const ZIP_CODE = /^7[5-9](?!000)\d{3}$/;
/** The model sees these by their class alone, so that it treats a new game like a known one. */
const MASKED_CLASS = /^(gameName|city|number )/;

/** The tokens from start up to, not including, end. */
export interface TokenRange {
  start: number;
  end: number;
}

/** One token, as the remark model reads it. */
export interface Item {
  text: string;
  wordClass: string;
}

const getEntityIndex = createLazyGetter(() => {
  const cities = [...getCityNames()].filter((name) => !getCommonWords().has(name));
  const dates = [
    ...MONTH_WORDS,
    ...WEEKDAY_WORDS,
    ...Object.values(HOLIDAYS),
    ...CALENDAR_PERIODS.map(([, phrases]) => phrases),
  ];
  return buildPhraseIndex([
    ['city', cities.join('|')],
    ['date', dates.join('|')],
  ]);
});

function classifyToken(token: Token): string {
  if (GAME_NUMBER.test(token.text)) return 'gameName';
  if (ZIP_CODE.test(token.text)) return 'city';
  if (token.kind === 'number') {
    return `number ${token.unit} ${token.value > MAX_SMALL_NUMBER ? 'large' : 'small'}`;
  }
  if (token.kind !== 'word') return token.kind;
  if (getCommonWords().has(token.text)) return 'commonWord';
  return isEnglishWord(token.text) ? 'rareWord' : 'properNoun';
}

export function listItems(tokens: readonly Token[], names: readonly TokenRange[]): Item[] {
  const phrases = selectLongestMatches([
    ...names.map(({ start, end }) => ({ start, end, value: 'gameName' })),
    ...findPhrases(getEntityIndex(), tokens),
    ...findPhrases(getConceptIndex(), tokens),
  ]);
  return tokens.map((token, index) => {
    const phrase = phrases.find(({ start, end }) => start <= index && index < end);
    const wordClass = phrase?.value ?? classifyToken(token);
    // "1" is more often the pronoun "one" than a number.
    const isMasked = MASKED_CLASS.test(wordClass) && token.text !== '1';
    return { text: isMasked ? wordClass : stem(token.text), wordClass };
  });
}
