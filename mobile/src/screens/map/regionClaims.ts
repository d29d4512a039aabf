import type { Position } from '@prizetally/domain/store';
import type { Region } from '../../services/mapView';
import type { MapClaim } from './mapClaims';
import { getRegionBounds, isInBounds } from './regions';
import { isTexasInBounds } from './texas';

export interface RegionClaims {
  claimCount: number;
  /** The first claims of the region, at most maxCount. */
  firstClaims: MapClaim[];
}

interface PositionEntry {
  position: Position | null;
  /** Ascending. */
  claimIndexes: number[];
}

/** The entries are in the order of their first claims. */
function indexByPosition(claims: readonly MapClaim[]): PositionEntry[] {
  const entries = new Map<Position | null, PositionEntry>();
  claims.forEach(({ store: { position } }, index) => {
    const entry = entries.get(position);
    if (entry) entry.claimIndexes.push(index);
    else entries.set(position, { position, claimIndexes: [index] });
  });
  return [...entries.values()];
}

/**
 * Returns a function that selects a region's claims in the order of `claims`. Its cost grows with
 * the count of positions, not of claims. A store with no position is somewhere in Texas, so it is
 * in any region that shows the whole state.
 */
export function createRegionSelector(
  claims: readonly MapClaim[],
): (region: Region, maxCount: number) => RegionClaims {
  const entries = indexByPosition(claims);
  return (region, maxCount) => {
    const bounds = getRegionBounds(region);
    const visibleEntries = entries.filter(({ position }) =>
      position ? isInBounds(position, bounds) : isTexasInBounds(bounds),
    );
    // Any other claim has maxCount claims before it: at earlier positions, or at its own.
    const candidateIndexes = visibleEntries
      .slice(0, maxCount)
      .flatMap(({ claimIndexes }) => claimIndexes.slice(0, maxCount));
    return {
      claimCount: visibleEntries.reduce((total, entry) => total + entry.claimIndexes.length, 0),
      firstClaims: candidateIndexes
        .sort((first, second) => first - second)
        .slice(0, maxCount)
        .flatMap((index) => claims[index] ?? []),
    };
  };
}
