import { resolveAccess } from '@prizetally/domain/access';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createRefusalError } from './refusalError';
import { readUser, writePricePoint } from './userDocuments';

export function changePricePoint(userId: string, pricePoint: number): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const user = await readUser(transaction, userId);
    const { tier } = resolveAccess(user, Date.now());
    if (tier !== 'silver') {
      throw new HttpsError('permission-denied', `pricePoint needs tier silver, received ${tier}`);
    }
    const retryAt = writePricePoint(transaction, user, pricePoint);
    if (retryAt !== null) {
      throw createRefusalError(
        { reason: 'pricePointLocked', retryAt },
        `pricePoint cannot change before ${new Date(retryAt).toISOString()}`,
      );
    }
  });
}
