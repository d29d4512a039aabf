import { z } from 'zod';
import { countDaysBetween, isoDateSchema, type IsoDate } from './dates';
import { calculatePercentTopPrizesRemaining, calculateValueRatio } from './figures';
import type { Game } from './game';
import { roundHalfUp } from './roundHalfUp';

export const MAX_SCORE = 100;
export const MAX_SCORE_PARTS = { topPrizes: 40, value: 40, freshness: 20 } as const;
export const MAX_SCORE_WITHOUT_TOP_PRIZES = 20;
const VALUE_RATIO_FOR_MAX_POINTS = 1.2;
const AGE_DAYS_FOR_ZERO_POINTS = 730;

export const scoreSchema = z.object({
  /** An integer from 0 to 100. */
  total: z.number(),
  /** Unrounded points. Their sum exceeds total when the game has no top prize remaining. */
  parts: z.object({ topPrizes: z.number(), value: z.number(), freshness: z.number() }),
});
export type Score = z.infer<typeof scoreSchema>;

/** The document scores/{date}. */
export const dailyScoresSchema = z.object({
  date: isoDateSchema,
  /** Has no entry for a game that is not on sale or has no score. */
  scoresByGameId: z.record(z.string(), scoreSchema),
});
export type DailyScores = z.infer<typeof dailyScoresSchema>;

/** Returns null when the game has no startDate. */
export function calculateScore(game: Game, asOfDate: IsoDate): Score | null {
  if (game.startDate === null) return null;

  const ageDays = Math.max(0, countDaysBetween(game.startDate, asOfDate));
  const valueRatio = calculateValueRatio(game) ?? 0;
  const parts = {
    topPrizes: (MAX_SCORE_PARTS.topPrizes * calculatePercentTopPrizesRemaining(game)) / 100,
    value: MAX_SCORE_PARTS.value * Math.min(1, valueRatio / VALUE_RATIO_FOR_MAX_POINTS),
    freshness: MAX_SCORE_PARTS.freshness * Math.max(0, 1 - ageDays / AGE_DAYS_FOR_ZERO_POINTS),
  };
  const sum = roundHalfUp(parts.topPrizes + parts.value + parts.freshness);
  const maxTotal = game.topPrizesRemaining === 0 ? MAX_SCORE_WITHOUT_TOP_PRIZES : MAX_SCORE;
  return { total: Math.min(sum, maxTotal), parts };
}
