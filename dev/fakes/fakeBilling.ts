import type { PaidTier } from '@prizetally/domain/access';
import type { Billing, Offer, PurchasedEntitlement } from '@prizetally/mobile/src/services/billing';
import { getAuth } from 'firebase/auth';
import { formatFakeReceipt } from './fakeReceipt';

const BILLING_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

const OFFERS: Offer[] = [
  { tier: 'silver', displayPrice: '$1.99' },
  { tier: 'gold', displayPrice: '$4.99' },
  { tier: 'platinum', displayPrice: '$9.99' },
];

interface FakeSubscription {
  tier: PaidTier;
  pricePoint: number | null;
  expiresAt: number;
  subscriptionId: string;
}

/** "cancel" applies to purchase alone; "fail" rejects every method. */
type Outcome = 'succeed' | 'cancel' | 'fail';

export interface FakeBilling extends Billing {
  /** Simulates a change in the app store. The app notices it on its next return to the foreground. */
  setSubscription(subscription: Pick<FakeSubscription, 'tier'> & Partial<FakeSubscription>): void;
  expireSubscription(): void;
  setOutcome(outcome: Outcome): void;
}

/** Each user has their own app store account, so that every test login can make a purchase. */
function getStoreAccountId(): string {
  return `store-${getAuth().currentUser?.uid}`;
}

export function createFakeBilling(): FakeBilling {
  const subscriptions = new Map<string, FakeSubscription>();
  let outcome: Outcome = 'succeed';

  const setSubscription: FakeBilling['setSubscription'] = (subscription) => {
    subscriptions.set(getStoreAccountId(), {
      pricePoint: null,
      expiresAt: Date.now() + BILLING_PERIOD_MS,
      subscriptionId: getStoreAccountId(),
      ...subscription,
    });
  };

  function assertAvailable(): void {
    if (outcome === 'fail') throw new Error('The fake billing outcome is "fail"');
  }

  async function readEntitlement(): Promise<PurchasedEntitlement | null> {
    assertAvailable();
    const subscription = subscriptions.get(getStoreAccountId());
    return subscription ? { ...subscription, receipt: formatFakeReceipt(subscription) } : null;
  }

  return {
    async getOffers() {
      assertAvailable();
      return OFFERS;
    },
    async purchase(tier, pricePoint) {
      assertAvailable();
      if (outcome === 'cancel') return null;
      setSubscription({ tier, pricePoint: pricePoint ?? null });
      return readEntitlement();
    },
    restore: readEntitlement,
    currentEntitlement: readEntitlement,
    setSubscription,
    expireSubscription() {
      const subscription = subscriptions.get(getStoreAccountId());
      if (subscription) subscription.expiresAt = Date.now();
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
