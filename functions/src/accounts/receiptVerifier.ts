import type { Entitlement } from '@prizetally/domain/entitlement';

export interface VerifiedPurchase extends Entitlement {
  /** Stays the same across the renewals, upgrades and downgrades of one subscription. */
  subscriptionId: string;
}

/** Checks a purchase with the billing vendor. */
export interface ReceiptVerifier {
  /**
   * Returns the current state of the subscription, however old `receipt` is.
   * Returns null when the vendor does not accept `receipt`.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
