import type { ClaimSummary } from '@prizetally/domain/claim';
import type { ClaimData } from '@prizetally/domain/claimPages';
import { compareNewestFirst } from '@prizetally/domain/claimLists';
import type { IsoDate } from '@prizetally/domain/dates';
import { getRecentClaimsStartDate } from '@prizetally/domain/recentClaims';
import type { Position, Store } from '@prizetally/domain/store';
import type { Region } from '../../services/mapView';
import { sortByDistance } from './distance';
import { getRegionBounds, isInBounds } from './regions';
import { isTexasInBounds } from './texas';

export const CLAIM_SORT_ORDERS = ['newest', 'largest', 'nearest'] as const;
export type ClaimSortOrder = (typeof CLAIM_SORT_ORDERS)[number];

export interface MapClaim extends Omit<ClaimSummary, 'storeId'> {
  /** The claim's index in ClaimData.claims. */
  index: number;
  store: Store;
  /** The store's position, which every region change reads. */
  position: Position | null;
}

export interface ClaimFilter {
  minAmount: number;
  /** When it is set, minAmount is ignored: all top prizes of a game have one amount. */
  gameId: string | null;
}

/** Returns the claims of the last 365 days that a store sold, newest first. */
export function buildMapClaims({ stores, claims }: ClaimData, asOfDate: IsoDate): MapClaim[] {
  const startDate = getRecentClaimsStartDate(asOfDate);
  const storesById = new Map(stores.map((store) => [store.id, store]));
  const mapClaims: MapClaim[] = [];
  claims.forEach(({ gameId, storeId, amount, claimDate }, index) => {
    const store = storeId === null ? undefined : storesById.get(storeId);
    if (store && claimDate >= startDate && claimDate <= asOfDate) {
      mapClaims.push({ index, gameId, amount, claimDate, store, position: store.position });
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

/**
 * Returns a function that selects the claims in a region, testing each position only once.
 * A store with no position is somewhere in Texas, so it is in any region that shows the state.
 */
export function createRegionSelector(claims: readonly MapClaim[]): (region: Region) => MapClaim[] {
  const positions = [...new Set(claims.map((claim) => claim.position))];
  return (region) => {
    const bounds = getRegionBounds(region);
    const visiblePositions = new Set(
      positions.filter((position) =>
        position ? isInBounds(position, bounds) : isTexasInBounds(bounds),
      ),
    );
    return claims.filter((claim) => visiblePositions.has(claim.position));
  };
}
