import { signOut } from 'firebase/auth';
import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import { callFunction } from './server';
import { clearUserStorage, getUserStorageKey, removeStoredValues } from './storage';

/** Owns the values that are stored before a sign-in, so that the sign-in removes them. */
export const SIGNED_OUT_USER_ID = 'signedOut';

const USER_KEY_PATTERN = /^users\//;
const QUEUE_KEY_PATTERN = /^users\/[^/]+\/queue\//;

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}

/** Keeps each user's unsynced changes, which are sent at that user's next sign-in. */
export function clearOtherUsersStorage(currentUserId: string): Promise<void> {
  const currentPrefix = getUserStorageKey(currentUserId, '');
  return removeStoredValues(
    (key) =>
      USER_KEY_PATTERN.test(key) && !QUEUE_KEY_PATTERN.test(key) && !key.startsWith(currentPrefix),
  );
}

/** Safe to repeat after a failure at any step. */
export async function deleteAccount(firebase: FirebaseClient, userId: string): Promise<void> {
  const { auth } = firebase;
  await auth.authStateReady();
  // Firebase Auth ends the session itself when an earlier attempt has deleted its user.
  if (auth.currentUser?.uid === userId) {
    await callFunction(firebase, 'deleteAccount', {}, z.null());
    await signOut(auth);
  }
  await clearUserStorage(userId);
}
