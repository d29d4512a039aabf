import { EMULATOR_PROJECT_ID } from '../../dev/emulators/projectId';
import type { AccountOptions } from '../../dev/emulators/seedAccount';
import { createTestAccount } from './createTestAccount';

/** Rejects with the response's `error` fields, such as status and details. */
async function postJson(url: string, body: object, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    // The emulators close an idle connection, which would fail the request that reuses it.
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  const { error, ...result } = await response.json();
  if (error) throw Object.assign(new Error(), error);
  return result;
}

/** Calls a method of the Auth emulator's REST API, such as signInWithCustomToken. */
export function callAuthEmulator(method: string, body: object) {
  const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const url = `${origin}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`;
  return postJson(url, { ...body, returnSecureToken: true });
}

/** Calls a function in the emulator, signed out unless `caller` is given. */
export async function callFunction(name: string, data: unknown, caller?: { idToken: string }) {
  const origin = `http://127.0.0.1:${process.env.EXPO_PUBLIC_FUNCTIONS_PORT}`;
  const url = `${origin}/${EMULATOR_PROJECT_ID}/us-central1/${name}`;
  const headers = caller && { Authorization: `Bearer ${caller.idToken}` };
  return (await postJson(url, { data }, headers)).result;
}

export async function createCaller(options?: AccountOptions) {
  const account = await createTestAccount(options);
  const session = await callAuthEmulator('signInWithCustomToken', { token: account.customToken });
  return { ...account, idToken: session.idToken };
}

/** Creates an Auth user without an account, as a platform sign-in does. */
export function signInWithProvider(providerId = 'google.com') {
  const idToken = JSON.stringify({ sub: '1', email: 'maria@example.com', email_verified: true });
  return callAuthEmulator('signInWithIdp', {
    requestUri: 'http://localhost',
    postBody: new URLSearchParams({ providerId, id_token: idToken }).toString(),
  });
}
