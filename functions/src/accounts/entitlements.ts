import { tierSchema } from '@prizetally/domain/access';
import {
  selectEntitlement,
  type Entitlement,
  type RedemptionResult,
} from '@prizetally/domain/entitlement';
import { instantSchema } from '@prizetally/domain/user';
import {
  getFirestore,
  Timestamp,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { createRefusalError } from './refusalError';
import { getUserReference, readUser, writePricePoint } from './userDocuments';

const ENTITLEMENTS_PATH = 'entitlements';

const storedEntitlementSchema = z.object({ tier: tierSchema, expiresAt: instantSchema });

interface EntitlementWrite extends Entitlement {
  /** Identifies the subscription or grant. The first user to write it owns it until it lapses. */
  entitlementId: string;
  userId: string;
  /** Applies to Silver alone. Null keeps the user's price point. */
  pricePoint: number | null;
  /** When true, the write never changes the owner. */
  isSync?: boolean;
}

function getEntitlementReference(entitlementId: string): DocumentReference {
  return getFirestore().collection(ENTITLEMENTS_PATH).doc(entitlementId);
}

export function queryEntitlements(userId: string): Query {
  return getFirestore().collection(ENTITLEMENTS_PATH).where('userId', '==', userId);
}

/** Runs a query, so call it before any other write of `transaction`. */
async function storeEntitlementAndTier(
  transaction: Transaction,
  write: EntitlementWrite,
  isLapsed: boolean,
): Promise<void> {
  const { entitlementId, userId, tier, expiresAt } = write;
  const owned = await transaction.get(queryEntitlements(userId));
  const otherEntitlements = owned.docs
    .filter((snapshot) => snapshot.id !== entitlementId)
    .map((snapshot) => storedEntitlementSchema.parse(snapshot.data()));
  const selected = selectEntitlement([write, ...otherEntitlements], Date.now());

  transaction.set(getEntitlementReference(entitlementId), {
    userId,
    tier,
    expiresAt: Timestamp.fromMillis(expiresAt),
    isLapsed,
  });
  transaction.update(getUserReference(userId), {
    tier: selected.tier,
    entitlementExpiresAt: Timestamp.fromMillis(selected.expiresAt),
  });
}

/** Stores one entitlement, and gives its owner the best of all that they hold. */
export function writeEntitlement(write: EntitlementWrite): Promise<RedemptionResult> {
  const { entitlementId, userId, tier, expiresAt, pricePoint, isSync = false } = write;

  return getFirestore().runTransaction(async (transaction) => {
    const [user, stored] = await Promise.all([
      readUser(transaction, userId),
      transaction.get(getEntitlementReference(entitlementId)),
    ]);
    // Uses the verified expiresAt, because the stored one also passes while a renewal is unsent.
    const isLapsed = expiresAt <= Date.now();
    const ownerId = stored.exists ? z.string().parse(stored.get('userId')) : userId;
    const hasOtherOwner = ownerId !== userId;
    if (hasOtherOwner && isLapsed) {
      // An account deletion removes the user document before the entitlements.
      const owner = await transaction.get(getUserReference(ownerId));
      if (owner.exists) {
        await storeEntitlementAndTier(transaction, { ...write, userId: ownerId }, isLapsed);
      }
      return { pricePointLockedUntil: null };
    }
    if (hasOtherOwner && (isSync || !stored.get('isLapsed'))) {
      throw createRefusalError({ reason: 'receiptInUse' }, 'receipt belongs to another account');
    }
    await storeEntitlementAndTier(transaction, write, isLapsed);
    if (tier !== 'silver' || pricePoint === null) return { pricePointLockedUntil: null };
    return { pricePointLockedUntil: writePricePoint(transaction, user, pricePoint) };
  });
}
