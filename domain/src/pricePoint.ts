import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';
import { PRICE_POINTS } from './access';
import type { User } from './user';

export const PRICE_POINT_LOCK_DAYS = 30;

export const pricePointSchema = z.literal(PRICE_POINTS);

export type PricePointState = Pick<User, 'pricePoint' | 'pricePointChangedAt'>;

/** Returns the epoch milliseconds from which a change is allowed, or null before the first change. */
export function getNextPricePointChangeAt({ pricePointChangedAt }: PricePointState): number | null {
  if (pricePointChangedAt === null) return null;
  return pricePointChangedAt + milliseconds({ days: PRICE_POINT_LOCK_DAYS });
}

export interface PricePointResult extends PricePointState {
  /** Epoch milliseconds. Null unless the requested price point was refused. */
  lockedUntil: number | null;
}

/** Neither the first choice nor a repetition of the current one counts as a change. */
export function applyPricePoint(
  state: PricePointState,
  requestedPricePoint: number,
  now: number,
): PricePointResult {
  const { pricePoint, pricePointChangedAt } = state;
  if (pricePoint === null || pricePoint === requestedPricePoint) {
    return { pricePoint: requestedPricePoint, pricePointChangedAt, lockedUntil: null };
  }
  const nextChangeAt = getNextPricePointChangeAt(state);
  if (nextChangeAt !== null && now < nextChangeAt) {
    return { pricePoint, pricePointChangedAt, lockedUntil: nextChangeAt };
  }
  return { pricePoint: requestedPricePoint, pricePointChangedAt: now, lockedUntil: null };
}
