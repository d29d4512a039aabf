import { findAsOfDate, isDayFirstDate, parseDate } from './sourceDates';

test.each([
  '02/07/2027',
  '02/07/27',
  '2/7/27',
  '2-7-2027',
  '2027-02-07',
  '2027/02/07',
  '2/7/2027 0:00',
  '2027-02-07T00:00:00',
  'February 7, 2027',
  'Feb 7, 2027',
  'Feb 7, 27',
  '7-Feb-27',
  '7 February 27',
])('parses %j', (text) => {
  expect(parseDate(text)).toBe('2027-02-07');
});

test.each(['', '02/30/2027', '28/01/2027', '02/07/1927', '46425', 'soon'])('refuses %j', (text) => {
  expect(parseDate(text)).toBeNull();
});

test.each(['0027-02-07', '1927-02-07', 'Feb 7, 1927'])('refuses the century of %j', (text) => {
  expect(parseDate(text)).toBeNull();
});

test.each([
  ['28/01/2027', true],
  ['07.02.2027', true],
  ['01/28/2027', false],
  ['31/31/2027', false],
])('isDayFirstDate(%j) is %s', (text, expected) => {
  expect(isDayFirstDate(text)).toBe(expected);
});

test.each(['"Prizes as of 01/01/2027",,,', 'Prizes Claimed AS OF January 1, 2027 Game Number'])(
  'finds the as-of date in %j',
  (text) => {
    expect(findAsOfDate(text)).toBe('2027-01-01');
  },
);
