import { hasFeature } from '@prizetally/domain/access';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchStoreClaims, findStoreClaims, type StoreClaims } from '../data/storeClaims';
import { useAccount } from './useAccount';
import { useStoredClaimData } from './useClaimData';
import { useGameData } from './useGameData';
import { useServices } from './useServices';

interface StoreClaimsState {
  /** Undefined until it is loaded, and null when no such store exists. */
  storeClaims: StoreClaims | null | undefined;
  hasFetchFailed: boolean;
  refetchStore: () => unknown;
}

/** Uses the map's claim data where the device has it, and asks the server unless that is current. */
export function useStoreClaims(storeId: string): StoreClaimsState {
  const { firebase } = useServices();
  const { access } = useAccount();
  const { catalog, importQueryKey } = useGameData();
  const { claimData, isLoading } = useStoredClaimData();
  const storedClaims = useMemo(
    () => (claimData && findStoreClaims(claimData, storeId)) ?? undefined,
    [claimData, storeId],
  );
  const isStoredCurrent = storedClaims !== undefined && claimData?.importId === catalog?.importId;

  const fetched = useQuery({
    queryKey: [...importQueryKey, 'storeClaims', storeId],
    queryFn: catalog ? () => fetchStoreClaims(firebase, storeId, access, catalog) : skipToken,
    enabled: hasFeature(access, 'stores') && !isLoading && !isStoredCurrent,
  });

  return {
    storeClaims: fetched.isSuccess ? fetched.data : storedClaims,
    hasFetchFailed: fetched.isError && !isStoredCurrent,
    refetchStore: fetched.refetch,
  };
}
