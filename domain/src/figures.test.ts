import fc from 'fast-check';
import { buildGame } from '../../tests/support/buildGame';
import { gameArbitrary } from '../../tests/support/gameArbitrary';
import {
  calculatePercentTopPrizesRemaining,
  calculatePrintedOdds,
  calculateValueRatio,
  estimateCurrentOdds,
  estimateOddsOfAtLeast,
  estimateOriginalTickets,
  estimatePercentSold,
  estimateProfitOdds,
  estimateRemainingTickets,
  estimateReturnPerDollar,
  estimateTopPrizeOdds,
  sumOriginalValue,
  sumRemainingPrizes,
  sumRemainingValue,
  sumTotalPrizes,
} from './figures';

const TOP_TIER = { amount: 500, total: 2, remaining: 2 };
const MIDDLE_TIER = { amount: 20, total: 48, remaining: 24 };
const BREAK_EVEN_TIER = { amount: 5, total: 200, remaining: 100 };
const PRIZE_TIERS = [TOP_TIER, MIDDLE_TIER, BREAK_EVEN_TIER];

describe('a $5 game with overall odds of 1 in 4', () => {
  const game = buildGame({ price: 5, overallOdds: 4, prizeTiers: PRIZE_TIERS });

  test.each([
    [sumTotalPrizes, 250],
    [sumRemainingPrizes, 126],
    [sumOriginalValue, 2960],
    [sumRemainingValue, 1980],
    [estimateOriginalTickets, 1000],
    [estimateRemainingTickets, 504],
    [estimatePercentSold, 49.6],
    [calculatePercentTopPrizesRemaining, 100],
    [estimateTopPrizeOdds, 252],
    [estimateReturnPerDollar, 0.7857],
    [calculateValueRatio, 1.3272],
  ])('%p returns %p', (calculateFigure, expected) => {
    expect(calculateFigure(game)).toBeCloseTo(expected, 4);
  });

  test('printed odds divide the original tickets by the total of the tier', () => {
    expect(calculatePrintedOdds(game, BREAK_EVEN_TIER)).toBe(5);
  });

  test('current odds divide the remaining tickets by the remaining prizes of the tier', () => {
    expect(estimateCurrentOdds(game, MIDDLE_TIER)).toBe(21);
  });

  test('profit odds exclude break-even prizes', () => {
    expect(estimateProfitOdds(game)).toBe(504 / 26);
  });

  test.each([
    [5, 4],
    [20, 504 / 26],
    [21, 252],
    [501, null],
  ])('the odds of %p dollars or more are %p', (minimumAmount, expected) => {
    expect(estimateOddsOfAtLeast(game, minimumAmount)).toBe(expected);
  });
});

describe('a game with no top prize remaining', () => {
  const claimedTopTier = { ...TOP_TIER, remaining: 0 };
  const game = buildGame({ prizeTiers: [claimedTopTier, MIDDLE_TIER, BREAK_EVEN_TIER] });

  test('has no current odds of the top prize', () => {
    expect(estimateTopPrizeOdds(game)).toBeNull();
    expect(estimateCurrentOdds(game, claimedTopTier)).toBeNull();
  });

  test('keeps the printed odds of the top prize', () => {
    expect(calculatePrintedOdds(game, claimedTopTier)).toBe(500);
  });

  test('has 0 percent of its top prizes remaining', () => {
    expect(calculatePercentTopPrizesRemaining(game)).toBe(0);
  });
});

describe('a game whose overallOdds is null', () => {
  const game = buildGame({ overallOdds: null, prizeTiers: PRIZE_TIERS });

  test.each([
    estimateOriginalTickets,
    estimateRemainingTickets,
    estimateTopPrizeOdds,
    estimateProfitOdds,
    estimateReturnPerDollar,
  ])('%p returns null', (calculateFigure) => {
    expect(calculateFigure(game)).toBeNull();
  });

  test('has no odds for a tier', () => {
    expect(calculatePrintedOdds(game, TOP_TIER)).toBeNull();
    expect(estimateCurrentOdds(game, TOP_TIER)).toBeNull();
  });

  test('keeps the figures in which overallOdds cancels', () => {
    expect(calculateValueRatio(game)).toBeCloseTo(1.3272, 4);
    expect(estimatePercentSold(game)).toBeCloseTo(49.6, 4);
  });
});

describe('a game with every prize claimed', () => {
  const game = buildGame({ prizeTiers: PRIZE_TIERS.map((tier) => ({ ...tier, remaining: 0 })) });

  test('is 100 percent sold', () => {
    expect(estimatePercentSold(game)).toBe(100);
  });

  test.each([estimateProfitOdds, estimateReturnPerDollar, calculateValueRatio])(
    '%p returns null',
    (calculateFigure) => {
      expect(calculateFigure(game)).toBeNull();
    },
  );
});

test('no figure of any game is NaN or Infinity', () => {
  const property = fc.property(gameArbitrary, (game) => {
    const figures = [
      estimateOriginalTickets(game),
      estimateRemainingTickets(game),
      estimatePercentSold(game),
      calculatePercentTopPrizesRemaining(game),
      estimateTopPrizeOdds(game),
      estimateProfitOdds(game),
      estimateReturnPerDollar(game),
      calculateValueRatio(game),
      ...game.prizeTiers.flatMap((tier) => [
        calculatePrintedOdds(game, tier),
        estimateCurrentOdds(game, tier),
        estimateOddsOfAtLeast(game, tier.amount),
      ]),
    ];

    expect(figures.filter((figure) => figure !== null && !Number.isFinite(figure))).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
