import type { Catalog } from '@prizetally/domain/catalog';
import type { Claim } from '@prizetally/domain/claim';
import { packClaimPages } from '@prizetally/domain/claimPages';
import { catalogGameSchema } from '@prizetally/domain/game';
import { indexById } from '@prizetally/domain/indexById';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { summarizeDay, type DaySummary } from '../../scores/summarizeDay';
import { getEndOfTexasDay } from '../../texasTime';
import { CATALOG_PATH, TRACKING_PATH, trackingSchema, type ImportState } from './importState';
import { splitIntoChunks } from './splitIntoChunks';

const HOURS_UNTIL_STALE = 48;
const CLAIM_IDS_PER_PAGE = 10_000;

export interface DocumentWrite {
  path: string;
  /** Null deletes the document. */
  data: object | null;
}

function buildClaims({ claims, stores, games }: ImportState): Claim[] {
  const storesById = indexById(stores);
  const gamesById = indexById(games);
  return claims.map(({ id, gameId, storeId, amount, claimDate }) => {
    const price = gamesById.get(gameId)?.price;
    if (price === undefined) throw new Error(`Claim ${id} refers to the unknown game ${gameId}`);
    const store = storeId === null ? undefined : storesById.get(storeId);
    const { name: storeName = null, city: storeCity = null } = store ?? {};
    return { id, gameId, storeId, amount, claimDate, price, storeName, storeCity };
  });
}

export function buildDayDocuments({
  scores,
  snapshot,
  snapshotDetail,
}: DaySummary): DocumentWrite[] {
  return [
    { path: `scores/${scores.date}`, data: scores },
    { path: `snapshots/${snapshot.date}`, data: snapshot },
    { path: `snapshotDetails/${snapshotDetail.date}`, data: snapshotDetail },
  ];
}

/** Returns the documents that hold no importId, so that equal states give equal documents. */
export function buildStateDocuments(state: ImportState): DocumentWrite[] {
  return [
    { path: TRACKING_PATH, data: trackingSchema.parse(state) },
    ...buildDayDocuments(summarizeDay(state)),
    ...state.games.map((data) => ({ path: `games/${data.id}`, data })),
    ...state.dailySeries.map((data) => ({ path: `gameDailies/${data.gameId}`, data })),
    ...state.stores.map((data) => ({ path: `stores/${data.id}`, data })),
    ...buildClaims(state).map((data) => ({ path: `claims/${data.id}`, data })),
    ...splitIntoChunks(state.claims, CLAIM_IDS_PER_PAGE).map((claims, pageIndex) => ({
      path: `importClaimIds/${pageIndex}`,
      data: { pageIndex, claimIds: claims.map((claim) => claim.id).join(' ') },
    })),
  ];
}

export function buildCatalogDocument(state: ImportState, importId: string): DocumentWrite {
  const catalog: Catalog = {
    importId,
    asOfDate: state.asOfDate,
    staleAt: getEndOfTexasDay(state.asOfDate) + hoursToMilliseconds(HOURS_UNTIL_STALE),
    sourceName: state.sourceName,
    games: state.games.map((game) => catalogGameSchema.parse(game)),
  };
  return { path: CATALOG_PATH, data: catalog };
}

/** Also deletes the stored pages beyond the new page count. */
export function buildClaimPageDocuments(
  state: ImportState,
  importId: string,
  storedPageCount: number,
): DocumentWrite[] {
  const pages = packClaimPages(state, { importId, asOfDate: state.asOfDate });
  return Array.from({ length: Math.max(pages.length, storedPageCount) }, (_, pageIndex) => ({
    path: `claimPages/${pageIndex}`,
    data: pages[pageIndex] ?? null,
  }));
}
