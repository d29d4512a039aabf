import { addDays } from '@prizetally/domain/dates';
import fc from 'fast-check';
import { getEndOfTexasDay, getTexasDate } from './texasTime';

describe.each([
  ['in standard time', '2026-12-31', '2027-01-01T06:00:00Z'],
  ['in daylight saving time', '2026-07-04', '2026-07-05T05:00:00Z'],
  ['before the 23-hour day', '2026-03-07', '2026-03-08T06:00:00Z'],
  ['of 23 hours', '2026-03-08', '2026-03-09T05:00:00Z'],
  ['before the 25-hour day', '2026-10-31', '2026-11-01T05:00:00Z'],
  ['of 25 hours', '2026-11-01', '2026-11-02T06:00:00Z'],
])('a day %s', (_description, date, endTime) => {
  const endInstant = Date.parse(endTime);

  test(`getEndOfTexasDay returns ${endTime}`, () => {
    expect(getEndOfTexasDay(date)).toBe(endInstant);
  });

  test(`getTexasDate advances at ${endTime}`, () => {
    expect(getTexasDate(endInstant - 1)).toBe(date);
    expect(getTexasDate(endInstant)).toBe(addDays(date, 1));
  });
});

test('the Texas day of any instant ends within the next 25 hours', () => {
  const MAX_DAY_MILLISECONDS = 25 * 3_600_000;
  const instantArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
  const property = fc.property(instantArbitrary, (instant) => {
    const remainingMilliseconds = getEndOfTexasDay(getTexasDate(instant)) - instant;

    expect(remainingMilliseconds).toBeGreaterThan(0);
    expect(remainingMilliseconds).toBeLessThanOrEqual(MAX_DAY_MILLISECONDS);
  });

  fc.assert(property, { seed: 1 });
});
