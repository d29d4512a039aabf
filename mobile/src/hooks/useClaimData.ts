import { hasFeature } from '@prizetally/domain/access';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { readStoredClaimData, refreshClaimData, type ImportedClaimData } from '../data/claimData';
import { useAccount } from './useAccount';
import { useGameData } from './useGameData';
import { useServices } from './useServices';

const CLAIM_DATA_QUERY_KEY = ['claimData'];

interface StoredClaimDataState {
  /** The newest data on the device, which can belong to an earlier import than the catalog. */
  claimData: ImportedClaimData | null;
  isLoading: boolean;
}

interface ClaimDataState extends Pick<StoredClaimDataState, 'claimData'> {
  hasRefreshFailed: boolean;
  refreshClaims: () => unknown;
}

/** Reads nothing from the server. Below Gold it returns no data, even if the device still has some. */
export function useStoredClaimData(): StoredClaimDataState {
  const { userId, access } = useAccount();
  const isUnlocked = hasFeature(access, 'map');
  const { data = null, isLoading } = useQuery({
    queryKey: CLAIM_DATA_QUERY_KEY,
    queryFn: () => readStoredClaimData(userId),
    enabled: isUnlocked,
    // Comparing every claim with those of the previous import would block the screen.
    structuralSharing: false,
  });
  return { claimData: isUnlocked ? data : null, isLoading };
}

/** Returns the stored claim data at once, and fetches it when the catalog names another import. */
export function useClaimData(): ClaimDataState {
  const { firebase } = useServices();
  const { userId, access } = useAccount();
  const { catalog, importQueryKey } = useGameData();
  const queryClient = useQueryClient();
  const stored = useStoredClaimData();
  const isOutdated = catalog !== null && stored.claimData?.importId !== catalog.importId;

  const refresh = useQuery({
    queryKey: [...importQueryKey, 'claimDataRefresh'],
    queryFn: async ({ signal }) => {
      const claimData = await refreshClaimData(firebase, userId);
      // The signal is aborted when the import or the access changes during the refresh.
      if (!signal.aborted) queryClient.setQueryData(CLAIM_DATA_QUERY_KEY, claimData);
      return claimData.importId;
    },
    enabled: hasFeature(access, 'map') && !stored.isLoading && isOutdated,
  });

  return {
    claimData: stored.claimData,
    hasRefreshFailed: refresh.isError,
    refreshClaims: refresh.refetch,
  };
}
