import type { ClaimSummary } from '@prizetally/domain/claim';
import type { ClaimData } from '@prizetally/domain/claimPages';
import { compareNewestFirst } from '@prizetally/domain/claimLists';
import type { IsoDate } from '@prizetally/domain/dates';
import { indexById } from '@prizetally/domain/indexById';
import { getRecentClaimsStartDate } from '@prizetally/domain/recentClaims';
import type { Position, Store } from '@prizetally/domain/store';
import { sortByDistance } from './distance';

export const CLAIM_SORT_ORDERS = ['newest', 'largest', 'nearest'] as const;
export type ClaimSortOrder = (typeof CLAIM_SORT_ORDERS)[number];

export interface MapClaim extends Omit<ClaimSummary, 'storeId'> {
  /** The claim's index in ClaimData.claims. */
  index: number;
  store: Store;
}

export interface ClaimFilter {
  minAmount: number;
  /** When it is set, minAmount is ignored: all top prizes of a game have one amount. */
  gameId: string | null;
}

/** Returns the claims of the last 365 days that a store sold, newest first. */
export function buildMapClaims({ stores, claims }: ClaimData, asOfDate: IsoDate): MapClaim[] {
  const startDate = getRecentClaimsStartDate(asOfDate);
  const storesById = indexById(stores);
  const mapClaims: MapClaim[] = [];
  claims.forEach(({ gameId, storeId, amount, claimDate }, index) => {
    const store = storeId === null ? undefined : storesById.get(storeId);
    if (store && claimDate >= startDate && claimDate <= asOfDate) {
      mapClaims.push({ index, gameId, amount, claimDate, store });
    }
  });
  return mapClaims.sort(compareNewestFirst);
}

export function filterClaims(
  claims: readonly MapClaim[],
  { minAmount, gameId }: ClaimFilter,
): MapClaim[] {
  return claims.filter((claim) =>
    gameId === null ? claim.amount >= minAmount : claim.gameId === gameId,
  );
}

/** `claims` must be newest first, and ties keep that order. */
export function sortClaims(
  claims: readonly MapClaim[],
  sortOrder: ClaimSortOrder,
  userPosition: Position | null,
): readonly MapClaim[] {
  if (sortOrder === 'largest') {
    return [...claims].sort((first, second) => second.amount - first.amount);
  }
  if (sortOrder === 'nearest' && userPosition) return sortByDistance(claims, userPosition);
  return claims;
}
