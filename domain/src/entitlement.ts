import { z } from 'zod';
import { TIERS, type Tier } from './access';
import { pricePointSchema } from './pricePoint';

const MAX_RECEIPT_LENGTH = 100_000;

/** A subscription or an operator's grant. */
export interface Entitlement {
  tier: Tier;
  /** Epoch milliseconds. */
  expiresAt: number;
}

export const redemptionRequestSchema = z.object({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  /** Null keeps the account's price point. */
  pricePoint: pricePointSchema.nullable().default(null),
  /** True when no purchase or restore produced `receipt`. A sync never changes its owner. */
  isSync: z.boolean().optional(),
});
export type RedemptionRequest = z.infer<typeof redemptionRequestSchema>;

export const redemptionResultSchema = z.object({
  /** Epoch milliseconds. Null unless the tier was written without the requested price point. */
  pricePointLockedUntil: z.number().nullable(),
});
export type RedemptionResult = z.infer<typeof redemptionResultSchema>;

/** Returns the highest unexpired tier, else the entitlement that expired last. */
export function selectEntitlement(
  entitlements: readonly [Entitlement, ...Entitlement[]],
  now: number,
): Entitlement {
  const getRank = ({ tier, expiresAt }: Entitlement): number =>
    TIERS.indexOf(expiresAt > now ? tier : 'none');
  return entitlements.reduce((best, candidate) => {
    const difference = getRank(candidate) - getRank(best) || candidate.expiresAt - best.expiresAt;
    return difference > 0 ? candidate : best;
  });
}
