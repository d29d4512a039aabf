import type { AlertCondition, AlertRule } from '@prizetally/domain/alertRule';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createAlertRule,
  deleteAlertRule,
  fetchAlertRules,
  setAlertRuleActive,
  storeAlertRules,
} from '../data/alertRules';
import type { FetchedList } from '../data/offlineFallback';
import { getFirebaseErrorCode } from '../data/server';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

const RULES_QUERY_KEY = ['alertRules'];

export function useAlertRules(): UseQueryResult<FetchedList<AlertRule>> {
  const { firebase } = useServices();
  const { userId } = useAccount();
  return useQuery({
    queryKey: RULES_QUERY_KEY,
    queryFn: () => fetchAlertRules(firebase, userId),
    staleTime: 0,
  });
}

/** Returns a function that applies a saved change to the query's data and to the device's copy. */
function useUpdateCachedRules(): (update: (rules: AlertRule[]) => AlertRule[]) => Promise<void> {
  const queryClient = useQueryClient();
  const { userId } = useAccount();
  return async (update) => {
    // A fetch that started before the change would overwrite it.
    await queryClient.cancelQueries({ queryKey: RULES_QUERY_KEY });
    const cached = queryClient.getQueryData<FetchedList<AlertRule>>(RULES_QUERY_KEY);
    if (!cached || cached.isFallback)
      return queryClient.invalidateQueries({ queryKey: RULES_QUERY_KEY });
    const items = update(cached.items);
    queryClient.setQueryData(RULES_QUERY_KEY, { ...cached, items });
    await storeAlertRules(userId, items);
  };
}

export function useCreateAlertRule(): UseMutationResult<AlertRule, Error, AlertCondition> & {
  errorCode: string | null;
} {
  const { firebase } = useServices();
  const updateCachedRules = useUpdateCachedRules();
  const mutation = useMutation({
    mutationFn: (condition: AlertCondition) => createAlertRule(firebase, condition),
    onSuccess: (rule) =>
      updateCachedRules((rules) => [rule, ...rules.filter(({ id }) => id !== rule.id)]),
  });
  return { ...mutation, errorCode: getFirebaseErrorCode(mutation.error) };
}

export function useSetAlertRuleActive(ruleId: string): UseMutationResult<null, Error, boolean> {
  const { firebase } = useServices();
  const updateCachedRules = useUpdateCachedRules();
  return useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: `alertRules/${ruleId}` },
    mutationFn: (active) => setAlertRuleActive(firebase, ruleId, active),
    onSuccess: (_result, active) =>
      updateCachedRules((rules) =>
        rules.map((rule) => (rule.id === ruleId ? { ...rule, active } : rule)),
      ),
  });
}

export function useDeleteAlertRule(ruleId: string): UseMutationResult<null, Error, void> {
  const { firebase } = useServices();
  const updateCachedRules = useUpdateCachedRules();
  return useMutation({
    mutationFn: () => deleteAlertRule(firebase, ruleId),
    onSuccess: () => updateCachedRules((rules) => rules.filter(({ id }) => id !== ruleId)),
  });
}
