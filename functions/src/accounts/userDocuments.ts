import { applyPricePoint } from '@prizetally/domain/pricePoint';
import { userSchema, type User } from '@prizetally/domain/user';
import {
  getFirestore,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

export function getUserReference(userId: string): DocumentReference {
  return getFirestore().collection('users').doc(userId);
}

/** Throws failed-precondition when the account does not exist. */
export function parseUserSnapshot(snapshot: DocumentSnapshot): User {
  if (snapshot.exists) return userSchema.parse(snapshot.data());
  throw new HttpsError('failed-precondition', `${snapshot.ref.path} does not exist`);
}

export async function readUser(transaction: Transaction, userId: string): Promise<User> {
  return parseUserSnapshot(await transaction.get(getUserReference(userId)));
}

/** Returns null, or the instant until which the user's previous price point stays in effect. */
export function writePricePoint(
  transaction: Transaction,
  user: User,
  requestedPricePoint: number,
): number | null {
  const result = applyPricePoint(user, requestedPricePoint, Date.now());
  const changedAt = result.pricePointChangedAt;
  transaction.update(getUserReference(user.authId), {
    pricePoint: result.pricePoint,
    pricePointChangedAt: changedAt === null ? null : Timestamp.fromMillis(changedAt),
  });
  return result.lockedUntil;
}
