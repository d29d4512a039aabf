import { isoDateSchema, toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const NUMERIC_DATE_PATTERN = /^(\d{1,2})[/-](\d{1,2})[/-](?:20)?(\d{2})$/;
const MIDNIGHT_SUFFIX_PATTERN = /[ T](?:0?0:00(?::00)?|12:00(?::00)? AM)$/i;
/** yy precedes yyyy, which reads "27" as the year 27. */
const MONTH_NAME_FORMATS = ['yy', 'yyyy'].flatMap((year) => [
  `MMMM d, ${year}`,
  `MMMM d ${year}`,
  `d-MMM-${year}`,
  `d MMMM ${year}`,
]);
/** date-fns resolves a two-digit year to within 50 years of this date. */
const MID_CENTURY_DATE = new Date(2050, 0);
const AS_OF_PATTERN = /as of:? (\d[\d/-]+\d|[a-z]+ \d{1,2},? \d{4})/i;

/** Refuses another century: a mistyped close date would close its game. */
function toValidDate(text: string): IsoDate | null {
  return text.startsWith('20') && isoDateSchema.safeParse(text).success ? text : null;
}

/** Reads a numeric date month first, as the state writes it. Returns null for any other text. */
export function parseDate(text: string): IsoDate | null {
  const dateText = text.replace(MIDNIGHT_SUFFIX_PATTERN, '');
  const [, month, day, year] = NUMERIC_DATE_PATTERN.exec(dateText) ?? [];
  if (month && day) {
    return toValidDate(`20${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
  }
  if (/^\d{4}/.test(dateText)) return toValidDate(dateText.replaceAll('/', '-'));

  const dates = MONTH_NAME_FORMATS.map((format) => parse(dateText, format, MID_CENTURY_DATE));
  const date = dates.find(isValid);
  return date ? toValidDate(toIsoDate(date)) : null;
}

/** True for a numeric date that is valid only when read day first, such as "28/01/2027". */
export function isDayFirstDate(text: string): boolean {
  const swappedText = text.replace(/^(\d+)[/.-](\d+)[/.-]/, '$2/$1/');
  return parseDate(text) === null && parseDate(swappedText) !== null;
}

/** Returns the date after the first "as of" in `text`. */
export function findAsOfDate(text: string): IsoDate | null {
  return parseDate(AS_OF_PATTERN.exec(text)?.[1] ?? '');
}
