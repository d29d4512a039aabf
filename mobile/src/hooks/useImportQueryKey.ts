import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getAccessKey } from '../data/games';
import { useAccount } from './useAccount';

/** Returns the query key prefix of imported data, and drops that data when the prefix changes. */
export function useImportQueryKey(importId: string | undefined): readonly string[] {
  const queryClient = useQueryClient();
  const accessKey = getAccessKey(useAccount().access);
  const queryKey = useMemo(() => ['import', accessKey, importId ?? ''], [accessKey, importId]);

  useEffect(() => () => queryClient.removeQueries({ queryKey }), [queryClient, queryKey]);

  return queryKey;
}
