import moo from 'moo';
import { MONTH_WORDS, WEEKDAY_WORDS } from '../vocabulary/periods';
import { ABBREVIATIONS } from '../vocabulary/replacements';
import { NOTATION_STEPS } from './notationSteps';
import type { TextToken } from './token';

const LEXER = moo.compile({
  serial: /\d{4}[- ]\d{6,7}(?:[- ]\d{3,})?|\d{11,}/,
  date: /\d{4}-\d\d-\d\d|\d\d?-\d\d?-(?:20)?[23]\d(?![\d-])|\d\d?\/20\d\d|1?\d\/\d\d?(?:\/\d\d(?:\d\d)?)?(?![\d/])|0\d\/\d\d?(?:\/\d+)?/,
  word: /\d+[xX](?![a-zA-Z])|[a-zA-Z]+|[$%+#&¢@]|[<>]=?/,
  digits: /\d+(?:st|nd|rd|th|s|ST|ND|RD|TH|S)\b|\d{1,3}(?:,\d{3})+(?!\d)|\d+(?:\.\d+)?/,
  comma: /[,()—–]| -+ |\.\.+|…/,
  stop: { match: /[.?!;:\n]/, lineBreaks: true },
  ignored: { match: /[^]/, lineBreaks: true },
});
const TOKEN_KINDS = ['serial', 'date', 'word', 'digits', 'comma', 'stop'] as const;

const MONTH = `\\b(?:${[...MONTH_WORDS].join('|')})\\b\\.?`;
const DAY = '\\d\\d?(?:st|nd|rd|th)?\\b';
const RANGE_WORD = '(?:to|through|thru|and|n|or)';

const CLEANUP_STEPS: [pattern: RegExp, replacement: string][] = [
  // "'26" → "2026"
  [/(?<= )['’‘](?=[23]\d\b)/g, '20'],
  // Accents and apostrophes: "Lotería's" → "Loterias"
  [/\p{Mark}|['’‘`]/gu, ''],
  // "Ca$h" → "Cash"
  [/(?<=[a-z])\$(?=[a-z])/gi, 's'],
  // "12.22.26" → "12/22/26"
  [/\b(\d\d?)\.(\d\d?)\.((?:20)?[23]\d)\b/g, '$1/$2/$3'],
  // "$5-$10" → "$5 to $10"
  [/(\$[\d,]+k?) ?[-–] ?(?=\$?\d)/gi, '$1 to '],
  // "60-70%" and "12/1-12/15", but not "2-17-27", "10-4" or the store "7-11"
  [/(?<![\d-])(?!7-11|10-4\b)(\d{1,3}[k%]?)[-–](?=\d{1,3}(?![\d-]))/gi, '$1 to '],
  // "Thursday, December 17" → "December 17"
  [new RegExp(`\\b(?:${[...WEEKDAY_WORDS].join('|')}),? (?=${MONTH} \\d|\\d\\d?/)`, 'gi'), ''],
  // "from Nov 15 on" → "since Nov 15"
  [new RegExp(`\\bfrom (${MONTH}(?: ${DAY})?|\\d\\d?/[\\d/]+) on(?:wards?)?\\b`, 'gi'), 'since $1'],
  // "closing in 30 days" → "closing within 30 days"
  [
    /(?<=\b(?:clos|end|expir)(?:e|es|s|ing)? )in(?= \w+ (?:day|week|month)s?\b)(?! (?:the|this|that|what|which) )/gi,
    'within',
  ],
  // "with under 30 days left" → "closing within 30 days"
  [
    /\bwith (?:under|less than|fewer than) (\w+ (?:day|week|month)s?) (?:left|to go)\b(?! to)/gi,
    'closing within $1',
  ],
  // "12/1 - 12/15"
  [/(?<=\/\d+) [-–] (?=\d\d?\/)/g, ' to '],
  // "Jul-Dec" and "Dec 20 - Jan 1"
  [new RegExp(`(${MONTH}(?: ${DAY})?) ?[-–] ?(?=${MONTH})`, 'gi'), '$1 to '],
  // "Oct 1 to 15" → "Oct 1 to Oct 15"
  [
    new RegExp(
      `(${MONTH}) (${DAY} ${RANGE_WORD} )(?:the )?(?=${DAY}(?! (?:of )?${MONTH}|/))`,
      'gi',
    ),
    '$1 $2$1 ',
  ],
  // "the 22nd to the 29th of Dec" → "the 22nd Dec to 29th of Dec"
  [
    new RegExp(
      `(?<![$\\w/,.-]|${MONTH} )(${DAY}) (${RANGE_WORD}) (?:the )?(?=${DAY} (?:of )?(${MONTH}))`,
      'gi',
    ),
    '$1 $3 $2 ',
  ],
  // "$5,000s" and "25ks" → "$5,000 prizes" and "25k prizes"
  [/(?<=\d,\d{3}|\dk)s\b/gi, ' prizes'],
  // "from $500 up" → "$500 or more"
  [/\bfrom (\$?[\d,]+k?) up(?:wards?)?\b(?! to)/gi, '$1 or more'],
  // "100+ bucks" → "100 bucks +"
  [/(?<=\d)\+ (dollars?|bucks)\b/gi, ' $1 +'],
  // "5$" → "5 dollars"
  [/(?<=\d)\$(?!\d)/g, ' dollars '],
  // "1:4" and "1/3.5" → "1 in 4" and "1 in 3.5"
  [/(?<![\w/])1(?::(?!\d\d\b)|\/(?=\d\.\d|\d{3})(?!20[23]\d\b))(?=\d)/g, '1 in '],
  // "better than 1/4" → "better than 1 in 4"
  [/(?<=(?:better|worse) than |odds (?:of )?)1\/(?=\d\b(?!\/))/gi, '1 in '],
  // "oddsss" → "oddss", which is one edit from the word
  [/([a-z])\1{2,}/gi, '$1$1'],
  // "20G" → "20k"
  [/(?<=\d)g\b/gi, 'k'],
  ...NOTATION_STEPS,
  // ".75" → "0.75"
  [/(?<=[ $])\.(?=\d)/g, '0.'],
  // The period of "Dec." ends no sentence.
  [new RegExp(`\\b(${ABBREVIATIONS.join('|')}|no(?=\\. ?\\d))\\.`, 'gi'), '$1 '],
];

/** Splits `text` into lower-case words, digits and punctuation, and drops every other character. */
export function scanText(text: string): TextToken[] {
  const cleanText = CLEANUP_STEPS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFD'),
  );
  return [...LEXER.reset(cleanText)].flatMap(({ type, value }) => {
    const kind = TOKEN_KINDS.find((tokenKind) => tokenKind === type);
    const lowerCaseText = value.toLowerCase();
    const isCapitalized = /^[A-Z][a-z]/.test(value);
    return kind ? [{ kind, text: lowerCaseText, sourceText: lowerCaseText, isCapitalized }] : [];
  });
}
