import type { ClaimSummary } from '@prizetally/domain/claim';
import { addDays, type IsoDate } from '@prizetally/domain/dates';
import type { Game } from '@prizetally/domain/game';
import type { Score } from '@prizetally/domain/score';
import type { SnapshotDetail } from '@prizetally/domain/snapshot';
import type { Store } from '@prizetally/domain/store';

/** Each day costs the callable one Firestore read on a cold start. */
const HISTORY_DAY_COUNT = 240;

/** One import's data, before any tier is applied. The arrays may be in any order. */
export interface AskRecords {
  asOfDate: IsoDate;
  /** May omit long-closed games; their claims are then reported by game number. */
  games: readonly Game[];
  scoresByGameId: Readonly<Record<string, Score>>;
  stores: readonly Store[];
  claims: readonly ClaimSummary[];
  /** Every document whose date is getHistoryStartDate(asOfDate) or later. */
  snapshotDetails: readonly SnapshotDetail[];
}

export function getHistoryStartDate(asOfDate: IsoDate): IsoDate {
  return addDays(asOfDate, 1 - HISTORY_DAY_COUNT);
}
