import { hasFeature } from '@prizetally/domain/access';
import type { Catalog } from '@prizetally/domain/catalog';
import type { IsoDate } from '@prizetally/domain/dates';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { mergePages, type FetchedList } from '../data/offlineFallback';
import type { SnapshotDay } from '../data/snapshotCache';
import { fetchFirstSnapshotDate, fetchSnapshotPage } from '../data/snapshots';
import { useAccount } from './useAccount';
import { useGameData } from './useGameData';
import { useServices } from './useServices';

/** Pages backward from endDate, which must not follow catalog.asOfDate. */
export function useSnapshots(
  { importId, asOfDate }: Catalog,
  endDate: IsoDate,
): UseInfiniteQueryResult<FetchedList<SnapshotDay>> {
  const { firebase } = useServices();
  const { userId, access } = useAccount();
  const { importQueryKey } = useGameData();
  const scope = { userId, hasDetails: hasFeature(access, 'allGames'), importId, asOfDate };

  return useInfiniteQuery({
    queryKey: [...importQueryKey, 'snapshots', endDate],
    queryFn: ({ pageParam }) => fetchSnapshotPage(firebase, scope, pageParam),
    initialPageParam: endDate,
    getNextPageParam: ({ items }) => items.at(-1)?.previousDate,
    select: mergePages,
    staleTime: ({ state }) => (state.data && mergePages(state.data).isFallback ? 0 : Infinity),
  });
}

/** Returns undefined until the date is known, as when offline. */
export function useFirstSnapshotDate({ isEnabled }: { isEnabled: boolean }): IsoDate | undefined {
  const { firebase } = useServices();
  const { importQueryKey } = useGameData();
  const { data } = useQuery({
    queryKey: [...importQueryKey, 'firstSnapshotDate'],
    queryFn: () => fetchFirstSnapshotDate(firebase),
    enabled: isEnabled,
  });
  return data ?? undefined;
}
