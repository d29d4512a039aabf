import type { Game } from '@prizetally/domain/game';
import { buildGame } from './buildGame';

/** Returns buildGame's game with `remaining` of its 4 top prizes left. */
export function buildTopPrizeGame(remaining: number, overrides: Partial<Game> = {}): Game {
  const [topTier, ...lowerTiers] = buildGame().prizeTiers;
  const amount = overrides.topPrizeAmount ?? topTier.amount;
  return buildGame({ prizeTiers: [{ amount, total: 4, remaining }, ...lowerTiers], ...overrides });
}
