import { signOut } from 'firebase/auth';
import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import { callFunction } from './server';
import { clearUserStorage, writeOptionalValue } from './storage';

export const DELETING_USER_ID_KEY = 'device/deletingUserId';

/** "unconfirmed" means that the session ended before the server reported the deletion. */
export type DeletionOutcome = 'deleted' | 'unconfirmed';

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

/** Safe to repeat after a failure at any step. */
export async function deleteAccount(
  firebase: FirebaseClient,
  userId: string,
): Promise<DeletionOutcome> {
  const { auth } = firebase;
  await auth.authStateReady();
  // Firebase Auth ends a session when its user is deleted, but also when it is revoked.
  const hasSession = auth.currentUser?.uid === userId;
  if (hasSession) {
    await callFunction(firebase, 'deleteAccount', {}, z.null());
    await signOut(auth);
  }
  await clearUserStorage(userId);
  if (!hasSession) return 'unconfirmed';
  // Otherwise a restart would resume the deletion and report it as unconfirmed.
  await writeOptionalValue(DELETING_USER_ID_KEY, null);
  return 'deleted';
}
