import { getSilverPrices, hasFeature, type Access } from '@prizetally/domain/access';
import type { Catalog } from '@prizetally/domain/catalog';
import { claimSummarySchema, type ClaimSummary } from '@prizetally/domain/claim';
import type { IsoDate } from '@prizetally/domain/dates';
import { storeSchema, type Store } from '@prizetally/domain/store';
import { collection, doc, query, where } from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import type { ImportedClaimData } from './claimData';
import { fetchDocument, fetchDocuments } from './server';

export interface StoreClaims {
  store: Store;
  /** The claims through asOfDate, in the games that the user's tier unlocks. */
  claims: ClaimSummary[];
  /** The count of the store's claims in the other games. */
  lockedClaimCount: number;
  asOfDate: IsoDate;
}

/** Returns null when claimData has no such store. */
export function findStoreClaims(
  { stores, claims, asOfDate }: ImportedClaimData,
  storeId: string,
): StoreClaims | null {
  const store = stores.find(({ id }) => id === storeId);
  if (!store) return null;
  const storeClaims = claims.filter(
    (claim) => claim.storeId === storeId && claim.claimDate <= asOfDate,
  );
  return { store, claims: storeClaims, lockedClaimCount: 0, asOfDate };
}

/**
 * Returns null when the server has no such store. Omits the claims of days and games that
 * `catalog` lacks, which a later or unfinished import can already have written.
 */
export async function fetchStoreClaims(
  { firestore }: FirebaseClient,
  storeId: string,
  access: Access,
  { asOfDate, games }: Catalog,
): Promise<StoreClaims | null> {
  const store = await fetchDocument(doc(firestore, 'stores', storeId), storeSchema);
  if (!store) return null;

  const hasAllGames = hasFeature(access, 'allGames');
  const priceFilters = hasAllGames ? [] : [where('price', 'in', getSilverPrices(access))];
  const claims = await fetchDocuments(
    query(collection(firestore, 'claims'), where('storeId', '==', storeId), ...priceFilters),
    claimSummarySchema,
  );
  const gameIds = new Set(games.map((game) => game.id));
  return {
    store,
    claims: claims.filter((claim) => claim.claimDate <= asOfDate && gameIds.has(claim.gameId)),
    lockedClaimCount: hasAllGames ? 0 : Math.max(0, store.winnerCount - claims.length),
    asOfDate,
  };
}
