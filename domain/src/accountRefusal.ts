import { z } from 'zod';

/** The `details` of an account function's error, when the user can act on its cause. */
export const accountRefusalSchema = z.discriminatedUnion('reason', [
  z.object({
    reason: z.enum(['underage', 'mailFailed', 'codeVoid', 'invalidReceipt', 'receiptInUse']),
  }),
  z.object({ reason: z.literal('wrongCode'), remainingAttemptCount: z.number() }),
  z.object({
    reason: z.enum(['rateLimited', 'pricePointLocked']),
    /** Epoch milliseconds. */
    retryAt: z.number(),
  }),
]);
export type AccountRefusal = z.infer<typeof accountRefusalSchema>;

const refusalErrorSchema = z.object({ details: accountRefusalSchema });

/** Returns null for any other error, such as a timeout. */
export function getAccountRefusal(error: unknown): AccountRefusal | null {
  return refusalErrorSchema.safeParse(error).data?.details ?? null;
}
