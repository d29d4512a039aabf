const MAX_QUOTED_LENGTH = 60;
const PLAIN_INTEGER_PATTERN = /^\d{1,15}$/;
const FORMATTED_INTEGER_PATTERN = /^(?:\$ ?)?(\d{1,15}|\d{1,3}(?:[, ]\d{3}){1,4})(?:[.,]00?)?$/;
const EXPONENT_NOTATION_PATTERN = /^\d\.(\d{1,14})E\+?(\d+)$/i;

/** Control characters count as whitespace. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Returns a column name without its letter case, spacing and punctuation. */
export function getHeaderKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

/** Returns the start of `text` as a quoted, single-line string for a message. */
export function quoteText(text: string): string {
  const suffix = text.length > MAX_QUOTED_LENGTH ? '…' : '';
  return JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH) + suffix);
}

/**
 * Accepts the formats of a spreadsheet: "$1,000.00" and "1.000E+03" are 1000.
 * Returns null for "1.000", which is ambiguous, and for "1.75E+06", which has lost digits.
 */
export function parseInteger(text: string): number | null {
  if (PLAIN_INTEGER_PATTERN.test(text)) return Number(text);

  const [, fraction, exponent] = EXPONENT_NOTATION_PATTERN.exec(text) ?? [];
  if (fraction?.length === Number(exponent)) return Number(text);

  const digits = FORMATTED_INTEGER_PATTERN.exec(text)?.[1];
  return digits === undefined ? null : Number(digits.replace(/[, ]/g, ''));
}
