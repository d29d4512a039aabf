import { buildWordSet } from '../text/phraseIndex';

/** Words that players add to or drop from a game's name. */
export const NAME_STOP_WORDS = buildWordSet('the a of for or and in dollar dollars');

export const WORDS_AFTER_NAME = buildWordSet(
  'game{,s} ticket{,s} scratch{,er,ers} 1 ones theme{d,s} pack book odds top tops jackpot{,s} or vs dollar',
);

export const WORDS_AFTER_CITY = buildWordSet(
  'tx texas area store{,s} retailer{,s} shops locations or vs',
);

/** Concept words that are also frequent in the names of games. */
export const NAME_LIKE_WORDS = buildWordSet(
  'cash money jackpot bucks dollars payout winnings win winner prize bonus',
);

/** Other ways to type or dictate part of a game's name. */
export const NAME_VARIANTS: [pattern: RegExp, variant: string][] = [
  [/(\d)s\b/g, '$1'],
  [/\b(\d)\b(?![,-])/g, '$1s'],
  [/(\d)x\b/gi, '$1 times'],
  [/\btimes\b/gi, 'x'],
  [/\btimes (\d+)/gi, '$1x'],
  [/^(\d)\1\1$/, 'triple $1'],
  [/^(\d)\1\1$/, 'triple $1s'],
  [/(?<=[a-z]{3})'?s\b/g, ''],
  [/(?<=[a-z]{2}[^s])$/i, 's'],
  [/\bms\b/gi, 'miss'],
  [/\bms\b/gi, 'mrs'],
  [/(?<!texas )\bloter[ií]a\b/gi, 'lottery'],
  [/\bcross(?=word)/gi, 'x'],
  [/\b[a-z]+word\b/gi, '$& word'],
  [/\bwon\b/gi, '1'],
  [/\btexas\b/gi, 'tx'],
  [/\bno\./gi, 'number'],
  [/\bbreak the bank\b/gi, 'btb'],
];

/** Other ways to type the start of a store's name. */
export const STORE_NAME_VARIANTS: [pattern: RegExp, variant: string][] = [
  [/^quiktrip/i, 'qt'],
  [/^quiktrip/i, 'quick trip'],
  [/^racetrac\b/i, 'racetrack'],
  [/^buc-?ee'?s/i, 'buckees'],
  [/\bkwik\b/i, 'quick'],
];

/** Words that describe a ticket whose name the player does not know. */
export const APPEARANCE_WORDS = buildWordSet(`
  red orange yellow green blue purple pink brown black white gray grey teal silver colorful
  shiny sparkly glittery metallic holographic bright dark pretty cute fancy long tall large small tiny
`);
