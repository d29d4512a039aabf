import { z } from 'zod';
import { isoDateSchema } from './dates';

export const gameDailySchema = z.object({
  date: isoDateSchema,
  topPrizesRemaining: z.number(),
  totalRemainingValue: z.number(),
});
export type GameDaily = z.infer<typeof gameDailySchema>;

/** The document gameDailies/{gameId}. */
export const gameDailySeriesSchema = z.object({
  gameId: z.string(),
  /** The game's ticket price, which the Firestore rules compare with a Silver price point. */
  price: z.number(),
  /** One entry per report that held the game, sorted by date. */
  days: z.array(gameDailySchema),
});
export type GameDailySeries = z.infer<typeof gameDailySeriesSchema>;
