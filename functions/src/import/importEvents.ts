import type { IsoDate } from '@prizetally/domain/dates';
import type { Game } from '@prizetally/domain/game';

/** The game as it stands after the import. */
export type EventGame = Pick<
  Game,
  | 'id'
  | 'gameNumber'
  | 'name'
  | 'price'
  | 'topPrizeAmount'
  | 'topPrizesTotal'
  | 'topPrizesRemaining'
>;

/**
 * A change to a game on sale between two reports.
 * The claim of a last top prize produces both topPrizeClaimed and lastTopPrize.
 */
export type GameEvent =
  | { type: 'topPrizeClaimed'; game: EventGame; claimedCount: number }
  | { type: 'lastTopPrize'; game: EventGame }
  | { type: 'newGame'; game: EventGame }
  | { type: 'scoreIncreased'; game: EventGame; previousScore: number | null; score: number };

/**
 * The document importEvents/{importId}. Its creation triggers the alert evaluator.
 * A baseline, a backfill and a publish without events create none.
 */
export interface ImportEvents {
  importId: string;
  asOfDate: IsoDate;
  events: GameEvent[];
}
