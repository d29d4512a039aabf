import type { Game } from '@prizetally/domain/game';
import { buildGameWithTopPrizes } from './applyReports';

/** Returns buildGame's game with `remaining` of its 4 top prizes left. */
export function buildTopPrizeGame(remaining: number, overrides: Partial<Game> = {}): Game {
  return buildGameWithTopPrizes(remaining, {
    total: 4,
    amount: overrides.topPrizeAmount,
    ...overrides,
  });
}
