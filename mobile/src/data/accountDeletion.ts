import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import { callFunction } from './server';
import { signOutUser } from './signOut';
import { clearUserStorage, readStoredValue, writeOptionalValue } from './storage';

export const DELETING_USER_ID_KEY = 'device/deletingUserId';
/** Set from the server's confirmation until the device is cleared. */
const DELETED_USER_ID_KEY = 'device/deletedUserId';

/** "unconfirmed" means that the session ended before the server reported the deletion. */
export type DeletionOutcome = 'deleted' | 'unconfirmed';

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
    await writeOptionalValue(DELETED_USER_ID_KEY, userId);
    await signOutUser(firebase);
  }
  await clearUserStorage(userId);
  const isConfirmed =
    hasSession || (await readStoredValue(DELETED_USER_ID_KEY, z.string())) === userId;
  if (!isConfirmed) return 'unconfirmed';
  // In this order, a restart cannot resume the deletion and report it as unconfirmed.
  await writeOptionalValue(DELETING_USER_ID_KEY, null);
  await writeOptionalValue(DELETED_USER_ID_KEY, null);
  return 'deleted';
}
