import { signOut } from 'firebase/auth';
import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import { callFunction } from './server';
import { clearUserStorage } from './storage';

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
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
