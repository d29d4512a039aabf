import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchAskQuota, type ReceivedQuota } from '../data/askCalls';
import { useHasPassed } from './useHasPassed';
import { useServices } from './useServices';

interface AskQuotaState {
  /** Null until today's quota is known. */
  quota: ReceivedQuota | null;
  fetchQuota: () => Promise<ReceivedQuota>;
  /** Never rejects. */
  refreshQuota: () => Promise<unknown>;
  setQuota: (quota: ReceivedQuota) => Promise<void>;
}

export function useAskQuota(): AskQuotaState {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: ['askQuota'],
    queryFn: () => fetchAskQuota(firebase),
    staleTime: 0,
  });
  const { data, refetch } = useQuery(options);
  const hasReset = useHasPassed(data ? data.resetsAt - data.clockOffset : null);

  useEffect(() => {
    if (hasReset) void refetch();
  }, [hasReset, refetch]);

  return {
    quota: data && !hasReset ? data : null,
    fetchQuota: () => queryClient.fetchQuery(options),
    refreshQuota: refetch,
    async setQuota(quota) {
      await queryClient.cancelQueries({ queryKey: options.queryKey });
      queryClient.setQueryData(options.queryKey, quota);
    },
  };
}
