import type { NumberUnit } from '../text/token';

const CARDINALS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy
  eighty ninety`.split(/\s+/);

/** In the order of CARDINALS. */
const ORDINALS = `zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth
  thirtieth`.split(/\s+/);

export const SMALL_NUMBER_WORDS = new Set(CARDINALS);

export const INFLECTED_NUMBER_WORDS = new Map<string, { word: string; unit: NumberUnit }>([
  ...ORDINALS.map(
    (ordinal, index) => [ordinal, { word: CARDINALS[index] ?? '', unit: 'ordinal' }] as const,
  ),
  // "ones" is a pronoun, so the plurals start at "twos".
  ...CARDINALS.slice(2).map(
    (word) => [`${word.replace(/y$/, 'ie')}s`, { word, unit: 'plural' }] as const,
  ),
]);

export const SCALE_WORDS = new Map(
  Object.entries({
    k: 1e3,
    gs: 1e3,
    grand: 1e3,
    thou: 1e3,
    thousand: 1e3,
    m: 1e6,
    mm: 1e6,
    mil: 1e6,
    mill: 1e6,
    milli: 1e6,
    milly: 1e6,
    million: 1e6,
    billion: 1e9,
  }),
);

/** Words that are a number only before a scale word: "a grand", "half million". */
export const FRACTION_WORDS = new Map(Object.entries({ a: 1, half: 0.5, quarter: 0.25 }));

export const TRAILING_FRACTIONS = new Map(
  Object.entries({ 'and a half': 0.5, 'and a quarter': 0.25 }),
);

export const UNIT_WORDS = new Map<string, NumberUnit>([
  ['dollar', 'dollars'],
  ['dollars', 'dollars'],
  ['buck', 'dollars'],
  ['bucks', 'dollars'],
  ['usd', 'dollars'],
  ['percent', 'percent'],
  ['%', 'percent'],
  ['cent', 'cents'],
  ['cents', 'cents'],
  ['c', 'cents'],
  ['¢', 'cents'],
]);

export const NUMBER_VOCABULARY = [
  ...UNIT_WORDS.keys(),
  ...SCALE_WORDS.keys(),
  ...CARDINALS,
  ...INFLECTED_NUMBER_WORDS.keys(),
  'hundred',
];
