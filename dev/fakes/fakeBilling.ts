import type { Billing } from '@prizetally/mobile/src/services/billing';

export function createFakeBilling(): Billing {
  return {};
}
