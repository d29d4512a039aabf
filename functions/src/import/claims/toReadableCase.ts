function parseWordSet(words: string): Set<string> {
  return new Set(words.split(' '));
}

const BRAND_SPELLINGS = new Map([
  ['QUIKTRIP', 'QuikTrip'],
  ['RACETRAC', 'RaceTrac'],
  ['DESOTO', 'DeSoto'],
  ['MACARTHUR', 'MacArthur'],
  ['MACGREGOR', 'MacGregor'],
]);
/** Initialisms that isInitialism cannot recognize by their shape. */
const INITIALISMS = parseWordSet('HEB USA III VII ABC ATX DBA OST CEFCO AAFES IGA ESE');
/** Words and abbreviations that have the shape of an initialism. */
const SHORT_WORDS = parseWordSet(
  'RD ST DR LN CT PL TR MT FT PT MR MS JR SR MC WM BLVD BLDG TRL CTR CNTR MRS LTD MKT STR SVC ' +
    'AL AN AS AT BE BO BY CO DA DE DO ED EL EX FE GO HI HO IN IS IT JO LA LE LO MA ME MI MO MY ' +
    'NO NU OF OH ON OR SO SU TO UN UP WE YO',
);
/** These are in lower case between two other words. */
const MINOR_WORD_PATTERN = /(?<=\p{L} )(?:And|At|For|Of|On|The|To)(?= [\p{L}\d])/gu;

function isInitialism(word: string): boolean {
  if (SHORT_WORDS.has(word)) return false;
  return word.length <= 2 || /^[B-DF-HJ-NP-TV-XZ]+$/.test(word) || INITIALISMS.has(word);
}

function capitalizeWord(word: string): string {
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** `word` is a run of upper-case letters, and `prefix` is the text before it. */
function convertWord(word: string, prefix: string): string {
  const isOrdinalSuffix = /\d$/.test(prefix) && /^(?:ST|ND|RD|TH)$/.test(word);
  const isContraction = /[\p{L}\d]['’]$/u.test(prefix) && word.length <= 2;
  if (isOrdinalSuffix || isContraction) return word.toLowerCase();
  if (isInitialism(word)) return word;
  if (/^MC.{3}/.test(word)) return `Mc${capitalizeWord(word.slice(2))}`;
  return BRAND_SPELLINGS.get(word) ?? capitalizeWord(word);
}

/** "1601 W STATE HWY 114" → "1601 W State Hwy 114". Changes nothing but letter case. */
export function toReadableCase(text: string): string {
  const upperCaseText = text.toUpperCase();
  return upperCaseText
    .replace(/\p{L}+/gu, (word, index: number) => convertWord(word, upperCaseText.slice(0, index)))
    .replace(MINOR_WORD_PATTERN, (word) => word.toLowerCase());
}
