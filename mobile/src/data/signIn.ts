import type { IsoDate } from '@prizetally/domain/dates';
import type { CodeRequest, CodeSubmission, PlatformProviderId } from '@prizetally/domain/signIn';
import {
  AuthErrorCodes,
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import type { Services } from '../services/services';
import { callFunction, getFirebaseErrorCode } from './server';
import { readStoredUser } from './session';

const verificationSchema = z.object({ customToken: z.string() });

export async function requestSignInCode(
  firebase: FirebaseClient,
  request: CodeRequest,
): Promise<void> {
  await callFunction(firebase, 'requestSignInCode', request, z.null());
}

export async function signInWithCode(
  firebase: FirebaseClient,
  submission: CodeSubmission,
): Promise<void> {
  const result = await callFunction(firebase, 'verifySignInCode', submission, verificationSchema);
  await signInWithCustomToken(firebase.auth, result.customToken);
}

/** Resolves without signing in when the user cancels. */
export async function signInWithPlatform(
  { firebase, platformSignIn }: Services,
  providerId: PlatformProviderId,
  birthDate: IsoDate,
): Promise<void> {
  const credential = await platformSignIn.requestCredential(providerId);
  if (credential === null) return;
  await signInWithCredential(firebase.auth, new OAuthProvider(providerId).credential(credential));
  try {
    await callFunction(firebase, 'createPlatformAccount', { birthDate }, z.null());
  } catch (error) {
    // Unless the account has loaded, the user sees a failure, and a leftover session could later
    // open their account for the phone's next user.
    if ((await readStoredUser()) === null) await signOut(firebase.auth);
    throw error;
  }
}

/** Firebase links a provider to an existing account only when it trusts that provider's address. */
export function isUnlinkedProviderError(error: unknown): boolean {
  return getFirebaseErrorCode(error) === AuthErrorCodes.NEED_CONFIRMATION;
}

export async function readAccountEmail({ auth }: FirebaseClient): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.email ?? null;
}
