import { userSchema } from '@prizetally/domain/user';
import { milliseconds } from 'date-fns/milliseconds';
import { formatFakeReceipt } from '../../dev/fakes/fakeReceipt';
import type { VerifiedPurchase } from '../../functions/src/accounts/receiptVerifier';
import { adminAuth, adminFirestore } from './emulators';

export const DAY_MS = milliseconds({ days: 1 });
export const ADULT_BIRTH_DATE = '1985-04-09';
/** Gives an age of 17 on every day of the current year. */
export const MINOR_BIRTH_DATE = `${new Date().getFullYear() - 17}-01-01`;

export async function readUser(userId: string) {
  return userSchema.parse((await adminFirestore.doc(`users/${userId}`).get()).data());
}

export async function listAuthUsers() {
  return (await adminAuth.listUsers()).users;
}

export function buildReceipt(overrides: Partial<VerifiedPurchase> = {}) {
  return formatFakeReceipt({
    subscriptionId: 'subscription/1',
    tier: 'gold',
    expiresAt: Date.now() + 30 * DAY_MS,
    ...overrides,
  });
}
