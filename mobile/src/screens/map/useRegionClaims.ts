import { useMemo, useState } from 'react';
import type { Region } from '../../services/mapView';
import type { MapClaim } from './mapClaims';
import { createRegionSelector, type RegionClaims } from './regionClaims';

const PAGE_SIZE = 30;

interface PagedRegionClaims extends RegionClaims {
  /** Changes with the list's content, but not when a move of the map leaves that as it is. */
  listKey: string;
  showMore: () => void;
}

/** Returns the region's claims one page at a time, and starts again when listKey changes. */
export function useRegionClaims(claims: readonly MapClaim[], region: Region): PagedRegionClaims {
  const selectClaims = useMemo(() => createRegionSelector(claims), [claims]);
  const firstPage = useMemo(() => selectClaims(region, PAGE_SIZE), [selectClaims, region]);
  const listKey = [firstPage.claimCount, ...firstPage.firstClaims.map(({ index }) => index)].join();
  const [paging, setPaging] = useState({ listKey, maxCount: PAGE_SIZE });
  if (paging.listKey !== listKey) setPaging({ listKey, maxCount: PAGE_SIZE });

  const isPastFirstPage = paging.listKey === listKey && paging.maxCount > PAGE_SIZE;
  const regionClaims = isPastFirstPage ? selectClaims(region, paging.maxCount) : firstPage;

  function showMore(): void {
    if (paging.maxCount < firstPage.claimCount)
      setPaging({ listKey, maxCount: paging.maxCount + PAGE_SIZE });
  }

  return { ...regionClaims, listKey, showMore };
}
