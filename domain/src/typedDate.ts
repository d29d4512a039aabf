import { isoDateSchema, type IsoDate } from './dates';

const SEPARATED_DATE_PATTERN = /^(\d{1,2})[-/. ](\d{1,2})[-/. ](\d{4})$/;

/** Adds the slashes of MM/DD/YYYY while the user types, because a number pad has no slash key. */
export function insertDateSlashes(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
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

/** "2027-01-08" → "01/08/2027" */
export function formatTypedDate(date: IsoDate): string {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}
