const MAX_QUOTED_LENGTH = 60;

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

/** Accepts a dollar sign, thousands separators and zero cents: "$1,000.00" → 1000. */
export function parseInteger(text: string): number | null {
  if (/^\d{1,15}$/.test(text)) return Number(text);
  const digits = /^(?:\$ ?)?(\d{1,15}|\d{1,3}(?:[, ]\d{3}){1,4})(?:[.,]00?)?$/.exec(text)?.[1];
  return digits === undefined ? null : Number(digits.replace(/[, ]/g, ''));
}
