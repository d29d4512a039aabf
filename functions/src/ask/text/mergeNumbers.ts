import numbered from 'numbered';
import {
  FRACTION_WORDS,
  INFLECTED_NUMBER_WORDS,
  SCALE_WORDS,
  SMALL_NUMBER_WORDS,
  TRAILING_FRACTIONS,
  UNIT_WORDS,
} from '../vocabulary/numberWords';
import type { NumberToken, NumberUnit, TextToken, Token } from './token';

/** `end` is the index of the first token after the number. */
interface Reading {
  value: number;
  end: number;
  unit: NumberUnit;
}

const UNIT_SUFFIXES: Partial<Record<NumberUnit, string>> = {
  percent: '%',
  cents: '¢',
  ordinal: 'th',
  plural: 's',
};

function getText(tokens: readonly TextToken[], index: number): string {
  return tokens[index]?.text ?? '';
}

function readNumberWord(tokens: readonly TextToken[], index: number): Reading | null {
  const text = getText(tokens, index);
  const { word, unit } = INFLECTED_NUMBER_WORDS.get(text) ?? { word: text, unit: 'none' };
  return SMALL_NUMBER_WORDS.has(word)
    ? { value: numbered.parse(word), end: index + 1, unit }
    : null;
}

/** Reads a spoken number below 100. */
function readGroup(tokens: readonly TextToken[], index: number): Reading | null {
  const tens = readNumberWord(tokens, index);
  if (!tens || tens.value < 20 || tens.unit !== 'none') return tens;
  const ones = readNumberWord(tokens, tens.end);
  return ones && ones.value > 0 && ones.value < 10
    ? { ...ones, value: tens.value + ones.value }
    : tens;
}

/** Reads consecutive groups as digits: "twenty seven oh four" is "2704". */
function readSpokenDigits(tokens: readonly TextToken[], index: number): [string, end: number] {
  const isZero = ['oh', 'o'].includes(getText(tokens, index)) && readGroup(tokens, index + 1);
  const group = isZero ? { value: 0, end: index + 1, unit: 'none' } : readGroup(tokens, index);
  const nextText = getText(tokens, group?.end ?? index);
  const startsAmount = UNIT_WORDS.has(nextText) || ['hundred', 'thousand', 'x'].includes(nextText);
  if (group?.unit !== 'none' || startsAmount) return ['', index];
  const [digits, end] = readSpokenDigits(tokens, group.end);
  return [`${group.value}${digits}`, end];
}

function readDigits(token: TextToken, index: number): Reading {
  const value = parseFloat(token.text.replaceAll(',', ''));
  if (/\ds$/.test(token.text)) return { value, end: index + 1, unit: 'plural' };
  return { value, end: index + 1, unit: /[a-z]$/.test(token.text) ? 'ordinal' : 'none' };
}

function readFraction(tokens: readonly TextToken[], whole: Reading): Reading {
  const followingText = [0, 1, 2].map((offset) => getText(tokens, whole.end + offset)).join(' ');
  const fraction = TRAILING_FRACTIONS.get(followingText);
  if (fraction) return { ...whole, value: whole.value + fraction, end: whole.end + 3 };
  const firstGroup = followingText.startsWith('point ') && readGroup(tokens, whole.end + 1);
  if (!firstGroup) return whole;
  const [digits, end] = readSpokenDigits(tokens, firstGroup.end);
  return {
    ...whole,
    value: Number(`${Math.trunc(whole.value)}.${firstGroup.value}${digits}`),
    end,
  };
}

/** "grand" is a scale in "5 grand" and "how many 5 grand prizes", but not in "5 grand prizes left". */
function getScale(tokens: readonly TextToken[], index: number): number | undefined {
  const text = getText(tokens, index);
  const isAdjective =
    text === 'grand' &&
    /^(prize|total)/.test(getText(tokens, index + 1)) &&
    getText(tokens, index - 2) !== 'many';
  return isAdjective ? undefined : SCALE_WORDS.get(text);
}

/** Reads what a scale word multiplies: "2.5", "two point five", "half a", "a", or nothing. */
function readMultiplicand(tokens: readonly TextToken[], index: number): Reading | null {
  const token = tokens[index];
  if (!token) return null;
  const whole = token.kind === 'digits' ? readDigits(token, index) : readGroup(tokens, index);
  if (whole) return readFraction(tokens, whole);

  const isSpelledScale = (at: number): boolean =>
    getText(tokens, at) === 'hundred' ||
    (getText(tokens, at).length > 2 && getScale(tokens, at) !== undefined);
  const fraction = FRACTION_WORDS.get(token.text);
  if (fraction && isSpelledScale(index + 1))
    return { value: fraction, end: index + 1, unit: 'none' };
  return isSpelledScale(index) && token.text !== 'grand'
    ? { value: 1, end: index, unit: 'none' }
    : null;
}

function readHundreds(tokens: readonly TextToken[], index: number): Reading | null {
  const reading = readMultiplicand(tokens, index);
  if (reading?.unit !== 'none' || reading.value >= 100) return reading;
  if (getText(tokens, reading.end) !== 'hundred') return reading;

  const hundreds = { ...reading, value: reading.value * 100, end: reading.end + 1 };
  const rest = readGroup(tokens, hundreds.end + (getText(tokens, hundreds.end) === 'and' ? 1 : 0));
  return rest && getText(tokens, rest.end) !== 'hundred'
    ? { ...rest, value: hundreds.value + rest.value }
    : hundreds;
}

function readCardinal(tokens: readonly TextToken[], index: number): Reading | null {
  const [digits, digitsEnd] = readSpokenDigits(tokens, index);
  if (digits.length >= 3) return { value: Number(digits), end: digitsEnd, unit: 'none' };

  const reading = readHundreds(tokens, index);
  // A game number is not scaled by the name after it: "2653 million dollar loteria".
  const scale = reading?.unit === 'none' && reading.value < 1000 && getScale(tokens, reading.end);
  if (!reading || !scale) return reading;

  const value = Math.round(reading.value * scale);
  const end = reading.end + 1;
  const rest = readGroup(tokens, end) && readCardinal(tokens, end);
  return rest && rest.value > 1 && rest.value < scale
    ? { value: value + rest.value, end: rest.end, unit: 'none' }
    : { value, end, unit: 'scaled' };
}

function readNumber(tokens: readonly TextToken[], index: number): Reading | null {
  const hasDollarSign = getText(tokens, index) === '$';
  const reading = readCardinal(tokens, hasDollarSign ? index + 1 : index);
  if (!reading) return null;
  const unit = reading.unit !== 'ordinal' && UNIT_WORDS.get(getText(tokens, reading.end));
  // "2741 % sold" starts with a game number.
  if (unit && (unit !== 'percent' || reading.value < 1000))
    return { ...reading, unit, end: reading.end + 1 };
  return hasDollarSign ? { ...reading, unit: 'dollars' } : reading;
}

function createNumberToken({ value, unit }: Reading, sourceText: string): NumberToken {
  const text = `${unit === 'dollars' ? '$' : ''}${value}${UNIT_SUFFIXES[unit] ?? ''}`;
  return { kind: 'number', value, unit, text, sourceText, isCapitalized: false };
}

/** Replaces each written or spoken number, with its scale and unit, by one number token. */
export function mergeNumbers(tokens: readonly TextToken[]): Token[] {
  const mergedTokens: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const reading = readNumber(tokens, index);
    if (!reading) {
      mergedTokens.push(token);
    } else if (getText(tokens, reading.end) === 'x') {
      const text = `${reading.value}x`;
      mergedTokens.push({ kind: 'word', text, sourceText: text, isCapitalized: false });
      nextIndex = reading.end + 1;
    } else {
      const sourceWords = tokens.slice(index, reading.end).map(({ text }) => text);
      mergedTokens.push(createNumberToken(reading, sourceWords.join(' ')));
      nextIndex = reading.end;
    }
  }
  return mergedTokens;
}
