import { isoDateSchema, type IsoDate } from '@prizetally/domain/dates';
import { gameSchema, type Game } from '@prizetally/domain/game';
import { z } from 'zod';

/** The fields of the last report of an earlier date that a snapshot is measured against. */
export const previousDaySchema = z.object({
  asOfDate: isoDateSchema,
  games: z.array(
    gameSchema.pick({
      id: true,
      status: true,
      topPrizeAmount: true,
      topPrizesTotal: true,
      topPrizesRemaining: true,
    }),
  ),
});
type PreviousDay = z.infer<typeof previousDaySchema>;
export type PreviousGame = PreviousDay['games'][number];

/** Everything that one report passes on to the next. */
export interface GameState {
  asOfDate: IsoDate;
  /** Every game, closed ones included, sorted by gameNumber. */
  games: Game[];
  /** For each open game that the report lacks, the date of the first report without it. */
  missingSinceByGameId: Record<string, IsoDate>;
  /** Null for the baseline. A second report of the same date leaves it as it is. */
  previousDay: PreviousDay | null;
}

/** Compares claimed counts, not remaining ones, so that a reprint hides no claim. */
export function countNewTopPrizeClaims(
  previous: PreviousGame | undefined,
  game: Game,
  previousDate: IsoDate,
): number {
  // A new game's first report can already hold claims.
  if (!previous)
    return game.startDate && game.startDate >= previousDate ? countClaimedTopPrizes(game) : 0;
  if (previous.topPrizeAmount !== game.topPrizeAmount) return 0;
  return Math.max(0, countClaimedTopPrizes(game) - countClaimedTopPrizes(previous));
}

export function countClaimedTopPrizes(game: PreviousGame): number {
  return game.topPrizesTotal - game.topPrizesRemaining;
}
