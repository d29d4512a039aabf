import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { EMULATOR_PROJECT_ID } from '../../dev/emulators/projectId';
import type { TestAccount } from './createTestAccount';

/** Returns a function that calls the emulator's callables as `account`, or signed out without one. */
export async function createFunctionCaller(account?: TestAccount) {
  const app = initializeApp({ apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID }, randomUUID());
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, '127.0.0.1', Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT));
  if (account) await signInWithCustomToken(auth, account.customToken);
  return async (name: string, data?: unknown) => (await httpsCallable(functions, name)(data)).data;
}
