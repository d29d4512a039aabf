import { getNextPricePointChangeAt } from '@prizetally/domain/pricePoint';
import { useAccount } from './useAccount';
import { useHasPassed } from './useHasPassed';

/** Returns the epoch milliseconds until which the price point is locked, or null when it is not. */
export function usePricePointLock(): number | null {
  const nextChangeAt = getNextPricePointChangeAt(useAccount().user);
  return useHasPassed(nextChangeAt) ? null : nextChangeAt;
}
