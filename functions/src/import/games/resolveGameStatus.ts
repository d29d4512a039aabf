import { countDaysBetween, type IsoDate } from '@prizetally/domain/dates';
import type { Game, GameStatus } from '@prizetally/domain/game';

const MISSING_DAYS_UNTIL_CLOSED = 7;

/** missingSince is the date of the first report without the game; omit it for a reported game. */
export function resolveGameStatus(
  { closeDate }: Pick<Game, 'closeDate'>,
  asOfDate: IsoDate,
  missingSince?: IsoDate,
): GameStatus {
  const missingDayCount = missingSince ? countDaysBetween(missingSince, asOfDate) + 1 : 0;
  if (missingDayCount >= MISSING_DAYS_UNTIL_CLOSED) return 'closed';
  if (closeDate === null) return 'active';
  return asOfDate >= closeDate ? 'closed' : 'closing';
}
