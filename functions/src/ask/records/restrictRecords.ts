import { hasFeature, isPriceUnlocked, type Access } from '@prizetally/domain/access';
import type { IsoDate } from '@prizetally/domain/dates';
import type { Game } from '@prizetally/domain/game';
import type { Score } from '@prizetally/domain/score';
import type { Snapshot, SnapshotDetail } from '@prizetally/domain/snapshot';
import { getOrCreate, sumValues } from '../collections';
import type { IndexedRecords, NameIndexes, Sale } from './indexRecords';

/** claimsCount covers locked games too, as it does in the snapshots that every paid tier reads. */
export type DailyChange = Omit<SnapshotDetail, 'topGames'> & Pick<Snapshot, 'claimsCount'>;

/** The records that one Access may read. A locked game is in names.catalogGamesById alone. */
export interface RestrictedRecords {
  access: Access;
  asOfDate: IsoDate;
  names: NameIndexes;
  /** In the order of gameNumber. */
  gamesById: ReadonlyMap<string, Game>;
  scoresByGameId: Readonly<Record<string, Score>>;
  /** Newest first. */
  sales: readonly Sale[];
  /** Oldest first. */
  dailyChanges: readonly DailyChange[];
}

const cachesByRecords = new WeakMap<IndexedRecords, Map<string, RestrictedRecords>>();

function applyAccess(records: IndexedRecords, access: Access): RestrictedRecords {
  const games = records.games.filter((game) => isPriceUnlocked(access, game.price));
  const gamesById = new Map(games.map((game) => [game.id, game]));
  const hasAllGames = hasFeature(access, 'allGames');
  const isUnlocked = ({ gameId }: { gameId: string }): boolean =>
    hasAllGames || gamesById.has(gameId);
  return {
    access,
    asOfDate: records.asOfDate,
    names: records.names,
    gamesById,
    scoresByGameId: hasFeature(access, 'score') ? records.scoresByGameId : {},
    sales: records.sales.filter(({ claim }) => isUnlocked(claim)),
    dailyChanges: records.snapshotDetails.map(({ date, previousDate, claimedTopPrizes }) => ({
      date,
      previousDate,
      claimsCount: sumValues(claimedTopPrizes.map(({ claimedCount }) => claimedCount)),
      claimedTopPrizes: claimedTopPrizes.filter(isUnlocked),
    })),
  };
}

/** Memoized per tier and price point. */
export function restrictRecords(indexedRecords: IndexedRecords, access: Access): RestrictedRecords {
  const cache = cachesByRecords.get(indexedRecords) ?? new Map<string, RestrictedRecords>();
  cachesByRecords.set(indexedRecords, cache);
  const cacheKey = `${access.tier}/${access.pricePoint}`;
  return getOrCreate(cache, cacheKey, () => applyAccess(indexedRecords, access));
}
