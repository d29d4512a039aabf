import type { Billing } from '../services/billing';

/** No billing vendor is configured, so tiers come from the operator's grant command. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: () => Promise.reject(new Error('No billing vendor is configured')),
  restore: async () => null,
  currentEntitlement: async () => null,
};
