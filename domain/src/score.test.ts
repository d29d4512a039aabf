import fc from 'fast-check';
import { buildGame } from '../../tests/support/buildGame';
import { gameArbitrary } from '../../tests/support/gameArbitrary';
import { addDays } from './dates';
import { calculateScore } from './score';

const AS_OF_DATE = '2026-06-01';

/** remainingCounts is for the $500, $20 and $5 tiers, whose totals are 2, 48 and 200. */
function scoreGame({ remainingCounts = [2, 24, 100], ageDays = 365, ...overrides } = {}) {
  const prizeTiers = [
    { amount: 500, total: 2, remaining: remainingCounts[0] },
    { amount: 20, total: 48, remaining: remainingCounts[1] },
    { amount: 5, total: 200, remaining: remainingCounts[2] },
  ];
  const startDate = addDays(AS_OF_DATE, -ageDays);
  return calculateScore(buildGame({ prizeTiers, startDate, ...overrides }), AS_OF_DATE);
}

test('scores 90 for a year-old game with every top prize and half of the other prizes', () => {
  expect(scoreGame()).toEqual({ total: 90, parts: { topPrizes: 40, value: 40, freshness: 10 } });
});

test('caps the total at 20 when no top prize remains', () => {
  expect(scoreGame({ remainingCounts: [0, 24, 100] }).total).toBe(20);
});

test('does not raise a total below the cap to 20', () => {
  expect(scoreGame({ remainingCounts: [0, 0, 0] }).total).toBe(10);
});

test('gives top prize points in proportion to the top prizes remaining', () => {
  expect(scoreGame({ remainingCounts: [1, 24, 100] }).parts.topPrizes).toBe(20);
});

test('gives value points in proportion to a value ratio below 1.2', () => {
  expect(scoreGame({ remainingCounts: [2, 48, 200] }).parts.value).toBeCloseTo(33.3333, 4);
});

test.each([
  [-1, 20],
  [0, 20],
  [73, 18],
  [730, 0],
  [1000, 0],
])('an age of %p days gives %p freshness points', (ageDays, expected) => {
  expect(scoreGame({ ageDays }).parts.freshness).toBe(expected);
});

test('rounds a sum of exactly 62.5 up', () => {
  const prizeTiers = [
    { amount: 500, total: 16, remaining: 1 },
    { amount: 5, total: 1000, remaining: 1 },
  ];

  expect(scoreGame({ prizeTiers, ageDays: 0 })).toEqual({
    total: 63,
    parts: { topPrizes: 2.5, value: 40, freshness: 20 },
  });
});

test('returns null when startDate is null', () => {
  expect(scoreGame({ startDate: null })).toBeNull();
});

test('does not depend on overallOdds', () => {
  expect(scoreGame({ overallOdds: null }).total).toBe(90);
});

test('the total of any game at any age is an integer from 0 to 100', () => {
  const ageDaysArbitrary = fc.integer({ min: -30, max: 3000 });
  const property = fc.property(gameArbitrary, ageDaysArbitrary, (game, ageDays) => {
    const { total } = calculateScore(game, addDays(game.startDate, ageDays));

    expect(Number.isInteger(total)).toBe(true);
    expect(total).toBeGreaterThanOrEqual(0);
    expect(total).toBeLessThanOrEqual(100);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
