import type { PaidTier } from '@prizetally/domain/access';
import type { Entitlement } from '@prizetally/domain/entitlement';

export interface Offer {
  tier: PaidTier;
  /** The monthly price as the app store formats it, such as "$4.99". */
  displayPrice: string;
}

/** The app store's record of a subscription. It unlocks nothing until the server accepts `receipt`. */
export interface PurchasedEntitlement extends Entitlement {
  receipt: string;
  /** The price point that was passed to `purchase`. */
  pricePoint: number | null;
}

export interface Billing {
  /** Resolves empty when purchases are not available. */
  getOffers(): Promise<Offer[]>;
  /** Starts, upgrades or downgrades the subscription. Resolves to null when the user cancels. */
  purchase(tier: PaidTier, pricePoint?: number): Promise<PurchasedEntitlement | null>;
  /** Like currentEntitlement, but it asks the app store, which may prompt the user. */
  restore(): Promise<PurchasedEntitlement | null>;
  /** Returns the latest subscription that the device knows of, even an expired one. */
  currentEntitlement(): Promise<PurchasedEntitlement | null>;
}
