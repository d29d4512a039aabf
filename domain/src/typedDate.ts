import { isoDateSchema, type IsoDate } from './dates';

const SEPARATED_DATE_PATTERN = /^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d{4})$/;

/**
 * Adds the slashes of MM/DD/YYYY while the user types, because a number pad has no slash key.
 * A month that starts with 2 to 9, or a day that starts with 4 to 9, has one digit.
 */
export function insertDateSlashes(text: string): string {
  return text
    .replace(/^([01]\d|[2-9])(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}\/(?:[0-3]\d|[4-9]))(\d+)$/, '$1/$2');
}

/** Reads "1/8/2027", "01-08-2027", "01082027" or "2027-01-08". Returns null for any other text. */
export function parseTypedDate(text: string): IsoDate | null {
  const isoText = insertDateSlashes(text.trim()).replace(
    SEPARATED_DATE_PATTERN,
    (_match, month: string, day: string, year: string) =>
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
  return isoDateSchema.safeParse(isoText).data ?? null;
}
