import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { changePricePoint, purchasePlan, restorePlan, type PlanChoice } from '../data/subscription';
import type { Offer } from '../services/billing';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Its data tells whether a plan was activated. */
export type PlanActivation = UseMutationResult<boolean, Error, PlanChoice | 'restore'>;

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers(), staleTime: 0 });
}

export function usePlanActivation(): PlanActivation {
  const services = useServices();
  const { user } = useAccount();
  return useMutation({
    mutationFn: (choice) =>
      choice === 'restore' ? restorePlan(services, user) : purchasePlan(services, user, choice),
  });
}

export function usePricePointChange(): UseMutationResult<void, Error, number> {
  const { firebase } = useServices();
  return useMutation({ mutationFn: (pricePoint) => changePricePoint(firebase, pricePoint) });
}
