import { z } from 'zod';
import { isoDateSchema } from './dates';

/** The fields of a claimed top prize that the packed claim pages hold. */
export const claimSummarySchema = z.object({
  gameId: z.string(),
  /** Null when the lottery itself issued the ticket. */
  storeId: z.string().nullable(),
  /** The prize in dollars. */
  amount: z.number(),
  claimDate: isoDateSchema,
});
export type ClaimSummary = z.infer<typeof claimSummarySchema>;

/** The document claims/{claimId}. storeName and storeCity are null when storeId is. */
export const claimSchema = claimSummarySchema.extend({
  /** Derived from the game, pack and ticket numbers. */
  id: z.string(),
  /** The game's ticket price, which the Firestore rules compare with a Silver price point. */
  price: z.number(),
  storeName: z.string().nullable(),
  storeCity: z.string().nullable(),
});
export type Claim = z.infer<typeof claimSchema>;
