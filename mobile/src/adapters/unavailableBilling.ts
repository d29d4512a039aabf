import type { Billing } from '../services/billing';

export const unavailableBilling: Billing = {};
