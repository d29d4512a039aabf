import { isAdult } from '@prizetally/domain/age';
import type { IsoDate } from '@prizetally/domain/dates';
import { PLATFORM_PROVIDER_IDS } from '@prizetally/domain/signIn';
import { getAuth, type UserRecord } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getTexasDate } from '../texasTime';
import { ignoreMissingUser } from './authUsers';
import { discardDeletedAccount } from './deleteAccount';
import { createRefusalError } from './refusalError';
import { getUserReference } from './userDocuments';

export function assertAdult(birthDate: IsoDate): void {
  if (!isAdult(birthDate, getTexasDate(Date.now()))) {
    throw createRefusalError({ reason: 'underage' }, 'birthDate is less than 18 years ago');
  }
}

/** Leaves an existing account unchanged, its birth date included. */
export async function createAccountIfMissing(userId: string, birthDate: IsoDate): Promise<void> {
  await discardDeletedAccount(userId);
  const reference = getUserReference(userId);
  await getFirestore().runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      authId: userId,
      birthDate,
      tier: 'none',
      pricePoint: null,
      pricePointChangedAt: null,
      entitlementExpiresAt: null,
      weeklyLimit: null,
      pushEnabled: false,
      favoriteNotificationsEnabled: true,
      createdAt: Timestamp.now(),
    });
  });
}

function assertPlatformProvider({ providerData }: UserRecord): void {
  const linkedIds = providerData.map((link) => link.providerId);
  if (!PLATFORM_PROVIDER_IDS.some((providerId) => linkedIds.includes(providerId))) {
    throw new HttpsError('permission-denied', 'The caller did not sign in with Apple or Google');
  }
}

/** A Google or Apple sign-in creates its Auth user first, so a refusal deletes that user. */
export async function createPlatformAccount(userId: string, birthDate: IsoDate): Promise<void> {
  if ((await getUserReference(userId).get()).exists) return;

  // An ID token stays valid for up to an hour after the deletion of its user.
  const authUser = await ignoreMissingUser(getAuth().getUser(userId));
  if (!authUser) throw new HttpsError('unauthenticated', `Auth user ${userId} does not exist`);
  try {
    assertAdult(birthDate);
    assertPlatformProvider(authUser);
  } catch (error) {
    await getAuth().deleteUser(userId);
    throw error;
  }
  await createAccountIfMissing(userId, birthDate);
}
