import type { User } from '@prizetally/domain/user';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getEmulatorAdminApp } from './adminApp';

const ENTITLEMENT_DURATION_MS = 30 * 24 * 60 * 60 * 1000;
const DEFAULT_SILVER_PRICE_POINT = 5;

/** Instants are in epoch milliseconds. */
export interface AccountOptions extends Partial<Omit<User, 'authId'>> {
  userId?: string;
  email?: string;
  /** Moves the default entitlementExpiresAt into the past. */
  isExpired?: boolean;
}

function buildUser(authId: string, { tier = 'none', isExpired, ...fields }: AccountOptions): User {
  const now = Date.now();
  const expiresAt = isExpired ? now - ENTITLEMENT_DURATION_MS : now + ENTITLEMENT_DURATION_MS;
  return {
    authId,
    birthDate: '1990-01-15',
    tier,
    pricePoint: tier === 'silver' ? DEFAULT_SILVER_PRICE_POINT : null,
    pricePointChangedAt: null,
    entitlementExpiresAt: tier === 'none' ? null : expiresAt,
    createdAt: now,
    weeklyLimit: null,
    pushEnabled: true,
    favoriteNotificationsEnabled: true,
    ...fields,
  };
}

function toTimestamp(instant: number | null): Timestamp | null {
  return instant === null ? null : Timestamp.fromMillis(instant);
}

/** Creates an Auth user and its users/{uid} document in the emulators. */
export async function seedAccount({
  userId = randomUUID(),
  email = `${userId}@example.com`,
  ...options
}: AccountOptions): Promise<{ userId: string; email: string }> {
  const app = getEmulatorAdminApp();
  const user = buildUser(userId, options);
  await getAuth(app).createUser({ uid: userId, email, emailVerified: true });
  await getFirestore(app)
    .doc(`users/${userId}`)
    .set({
      ...user,
      pricePointChangedAt: toTimestamp(user.pricePointChangedAt),
      entitlementExpiresAt: toTimestamp(user.entitlementExpiresAt),
      createdAt: toTimestamp(user.createdAt),
    });
  return { userId, email };
}
