import fc from 'fast-check';
import { buildGame } from './buildGame';

const prizeTierArbitrary = fc.nat({ max: 10_000_000 }).chain((total) =>
  fc.record({
    amount: fc.integer({ min: 1, max: 20_000_000 }),
    total: fc.constant(total),
    remaining: fc.oneof(fc.constantFrom(0, total), fc.nat({ max: total })),
  }),
);

/** Any game whose counts are consistent, with frequent sold-out tiers and unpublished odds. */
export const gameArbitrary = fc
  .record({
    price: fc.integer({ min: 1, max: 100 }),
    overallOdds: fc.option(fc.double({ min: 1, max: 10, noNaN: true })),
    prizeTiers: fc
      .uniqueArray(prizeTierArbitrary, { minLength: 1, selector: (tier) => tier.amount })
      .map((tiers) => tiers.toSorted((first, second) => second.amount - first.amount)),
  })
  .map((overrides) => buildGame(overrides));
