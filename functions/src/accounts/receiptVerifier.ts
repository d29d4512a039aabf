import type { PaidTier } from '@prizetally/domain/access';

export interface VerifiedPurchase {
  /** Stays the same across the renewals of one subscription. */
  subscriptionId: string;
  tier: PaidTier;
  /** Epoch milliseconds. */
  expiresAt: number;
}

/** Checks a purchase with the billing vendor. */
export interface ReceiptVerifier {
  /** Returns null when the vendor does not accept `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
