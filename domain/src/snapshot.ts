import { z } from 'zod';
import { isoDateSchema } from './dates';

/** The document snapshots/{date}. It holds no figure of a single game, so Silver may read it. */
export const snapshotSchema = z.object({
  date: isoDateSchema,
  /** The snapshot covers the days after previousDate through date. Null for the baseline. */
  previousDate: isoDateSchema.nullable(),
  /** The count of top prizes claimed. */
  claimsCount: z.number(),
  launchedGameIds: z.array(z.string()),
  closedGameIds: z.array(z.string()),
  /**
   * The five games on sale with the most top prizes remaining, sorted by game number: a locked
   * game's rank between two unlocked games would bound its count.
   */
  topGameIds: z.array(z.string()),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

const topPrizeCountsSchema = z.object({
  gameId: z.string(),
  topPrizeAmount: z.number(),
  topPrizesTotal: z.number(),
  topPrizesRemaining: z.number(),
});

/** The document snapshotDetails/{date}. */
export const snapshotDetailSchema = z.object({
  date: isoDateSchema,
  previousDate: isoDateSchema.nullable(),
  /** Sorted by topPrizeAmount, descending. */
  claimedTopPrizes: z.array(topPrizeCountsSchema.extend({ claimedCount: z.number() })),
  /** The games of Snapshot.topGameIds, sorted by topPrizesRemaining, descending. */
  topGames: z.array(topPrizeCountsSchema),
});
export type SnapshotDetail = z.infer<typeof snapshotDetailSchema>;
