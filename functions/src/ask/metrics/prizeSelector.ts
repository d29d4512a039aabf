import { sumRemainingPrizes, sumTotalPrizes } from '@prizetally/domain/figures';
import type { Game, PrizeTier } from '@prizetally/domain/game';
import { satisfiesCondition, type Condition } from './condition';

export type PrizeSelector =
  | { kind: 'amount'; condition: Condition }
  /** Rank 1 is the top prize. */
  | { kind: 'rank'; rank: number }
  /** The prizes of at least `multiple` times the ticket price. */
  | { kind: 'priceMultiple'; multiple: number };

export const TOP_PRIZE: PrizeSelector = { kind: 'rank', rank: 1 };

export function getAmountCondition(game: Game, selector: PrizeSelector): Condition {
  switch (selector.kind) {
    case 'amount':
      return selector.condition;
    case 'rank': {
      const tiers = game.prizeTiers.slice(selector.rank - 1, selector.rank);
      return { operator: 'oneOf', values: tiers.map((tier) => tier.amount) };
    }
    case 'priceMultiple':
      return { operator: 'atLeast', values: [game.price * selector.multiple] };
  }
}

/** Returns the selected tiers as one tier, whose amount is their largest. */
export function mergePrizeTiers(game: Game, selector: PrizeSelector | undefined): PrizeTier {
  const condition = selector && getAmountCondition(game, selector);
  const prizeTiers = game.prizeTiers.filter(
    (tier) => !condition || satisfiesCondition(tier.amount, condition),
  );
  return {
    amount: prizeTiers[0]?.amount ?? 0,
    total: sumTotalPrizes({ prizeTiers }),
    remaining: sumRemainingPrizes({ prizeTiers }),
  };
}
