import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { selectLongestMatches } from '../../text/phraseIndex';
import { tokenizeText } from '../../text/tokenize';
import { findPeriods } from './findPeriods';

/** `today` is a Saturday. */
const CALENDAR = { today: '2027-01-02', asOfDate: '2027-01-01' };

function readRange(text) {
  const [period] = selectLongestMatches(findPeriods(tokenizeText(text), CALENDAR));
  const { startDate, endDate } = period.meaning.reportRange;
  return `${startDate} ${endDate}`;
}

test.each([
  'M/d/yyyy',
  'M/d/yy',
  'MM/dd/yyyy',
  'M-d-yyyy',
  'M-d-yy',
  'yyyy-MM-dd',
  'MMM d yyyy',
  'MMMM do, yyyy',
  'd MMMM yyyy',
])('reads every day of a year written as %s', (pattern) => {
  const days = eachDayOfInterval({ start: new Date(2025, 0, 1), end: new Date(2025, 11, 31) });

  expect(days.map((day) => readRange(`on ${format(day, pattern)}`))).toEqual(
    days.map((day) => format(day, 'yyyy-MM-dd yyyy-MM-dd')),
  );
});

test.each([
  ['between January 1 and June 30, 2026', '2026-01-01 2026-06-30'],
  ['March to April 2025', '2025-03-01 2025-04-30'],
  ['Dec 29 through Jan 1', '2026-12-29 2027-01-01'],
  ['Friday to Monday', '2026-12-25 2026-12-28'],
  ['12/1-12/15', '2026-12-01 2026-12-15'],
  ['Oct 1-15', '2026-10-01 2026-10-15'],
  ['Dec. 20th through the 27th', '2026-12-20 2026-12-27'],
  ['jul-dec 2025', '2025-07-01 2025-12-31'],
  ['Q1 2026', '2026-01-01 2026-03-31'],
  ["Aug. '26", '2026-08-01 2026-08-31'],
  ['1/2026', '2026-01-01 2026-01-31'],
  ['Thanksgiving', '2026-11-26 2026-11-26'],
  ['Thursday, December 17th', '2026-12-17 2026-12-17'],
  ['on the 27th', '2026-12-27 2026-12-27'],
  ['on tues', '2026-12-29 2026-12-29'],
  ['from nov 15 on', '2026-11-15 null'],
  ['the month before last', '2026-11-01 2026-11-30'],
  ['this past November', '2026-11-01 2026-11-30'],
  ['the month of November', '2026-11-01 2026-11-30'],
  ['the year 2026', '2026-01-01 2026-12-31'],
  ['12.22.26', '2026-12-22 2026-12-22'],
  ['the 22nd to the 29th of December', '2026-12-22 2026-12-29'],
  ['between the 24th and the 31st', '2026-12-24 2026-12-31'],
  ['Labor Day', '2026-09-07 2026-09-07'],
  ['Memorial Day', '2026-05-25 2026-05-25'],
  ['last summer', '2026-06-01 2026-08-31'],
  ['this winter', '2026-12-01 2027-02-28'],
  ['last winter', '2025-12-01 2026-02-28'],
  ['last quarter', '2026-10-01 2026-12-31'],
  ['the day after Christmas', '2026-12-26 2026-12-26'],
  ['Christmas week', '2026-12-21 2026-12-27'],
  ['the week of December 13', '2026-12-13 2026-12-19'],
  ['since the week of Christmas', '2026-12-21 null'],
  ['the last week of November', '2026-11-24 2026-11-30'],
  ['the first half of December', '2026-12-01 2026-12-15'],
  ['the second half of 2026', '2026-07-01 2026-12-31'],
  ['October or later', '2026-10-01 null'],
])('reads "%s" as %s', (text, expected) => {
  expect(readRange(text)).toBe(expected);
});
