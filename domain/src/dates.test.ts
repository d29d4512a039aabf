import fc from 'fast-check';
import { addDays, countDaysBetween, isoDateSchema, toIsoDate } from './dates';

describe.each([
  ['no day', '2026-06-01', 0, '2026-06-01'],
  ['the end of a year', '2026-12-31', 1, '2027-01-01'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['February of a common year, backward', '2027-03-01', -1, '2027-02-28'],
  ['the start of daylight saving time', '2026-03-07', 2, '2026-03-09'],
  ['the end of daylight saving time', '2026-10-31', 2, '2026-11-02'],
])('across %s', (_description, startDate, dayCount, endDate) => {
  test(`addDays returns ${endDate}`, () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  test(`countDaysBetween returns ${dayCount}`, () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

test('countDaysBetween inverts addDays', () => {
  const property = fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
    expect(countDaysBetween('2026-06-01', addDays('2026-06-01', dayCount))).toBe(dayCount);
  });

  fc.assert(property, { seed: 1 });
});

test.each(['2026-06-01T00:00:00', '2026-06-01T23:59:59'])(
  'toIsoDate returns the local date at %s local time',
  (localTime) => {
    expect(toIsoDate(new Date(localTime))).toBe('2026-06-01');
  },
);

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['06/01/2026', false],
  ['2026-06-01T00:00:00Z', false],
])('isoDateSchema parses %p with success %p', (text, expected) => {
  expect(isoDateSchema.safeParse(text).success).toBe(expected);
});
