import { tierSchema } from '@prizetally/domain/access';
import {
  selectEntitlement,
  type Entitlement,
  type RedemptionResult,
} from '@prizetally/domain/entitlement';
import { instantSchema } from '@prizetally/domain/user';
import { getFirestore, Timestamp, type Query } from 'firebase-admin/firestore';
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
}

export function queryEntitlements(userId: string): Query {
  return getFirestore().collection(ENTITLEMENTS_PATH).where('userId', '==', userId);
}

/** Stores one entitlement, and gives the user the best of all that they hold. */
export function writeEntitlement(write: EntitlementWrite): Promise<RedemptionResult> {
  const { entitlementId, userId, tier, expiresAt, pricePoint } = write;
  const reference = getFirestore().collection(ENTITLEMENTS_PATH).doc(entitlementId);

  return getFirestore().runTransaction(async (transaction) => {
    const [user, stored, owned] = await Promise.all([
      readUser(transaction, userId),
      transaction.get(reference),
      transaction.get(queryEntitlements(userId)),
    ]);
    // Not the stored expiresAt, which has also passed when the owner has yet to send a renewal.
    const isLapsed = expiresAt <= Date.now();
    const hasOtherOwner = stored.exists && stored.get('userId') !== userId;
    if (hasOtherOwner && isLapsed) {
      transaction.update(reference, { isLapsed });
      return { pricePointLockedUntil: null };
    }
    if (hasOtherOwner && !stored.get('isLapsed')) {
      throw createRefusalError({ reason: 'receiptInUse' }, 'receipt belongs to another account');
    }
    const otherEntitlements = owned.docs
      .filter((snapshot) => snapshot.id !== entitlementId)
      .map((snapshot) => storedEntitlementSchema.parse(snapshot.data()));
    const selected = selectEntitlement([write, ...otherEntitlements], Date.now());

    transaction.set(reference, {
      userId,
      tier,
      expiresAt: Timestamp.fromMillis(expiresAt),
      isLapsed,
    });
    transaction.update(getUserReference(userId), {
      tier: selected.tier,
      entitlementExpiresAt: Timestamp.fromMillis(selected.expiresAt),
    });
    if (tier !== 'silver' || pricePoint === null) return { pricePointLockedUntil: null };
    return { pricePointLockedUntil: writePricePoint(transaction, user, pricePoint) };
  });
}
