import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import pRetry from 'p-retry';
import { getEmulatorAdminApp } from '../../dev/emulators/adminApp';
import { EMULATOR_PROJECT_ID } from '../../dev/emulators/projectId';

export const adminAuth = getAuth(getEmulatorAdminApp());
export const adminFirestore = getFirestore(getEmulatorAdminApp());

/** The collections whose documents the app reads by id, and whose ids recur between tests. */
const WATCHED_COLLECTIONS = ['scores', 'gameDailies', 'stores'];
const RETRY_OPTIONS = { retries: 50, minTimeout: 20, factor: 1 };

async function sendDelete(url: string): Promise<void> {
  // fetch rejects with an error from outside Jest's sandbox, which p-retry would not retry.
  const response = await fetch(url, { method: 'DELETE' }).catch((cause) => {
    throw new Error(`DELETE ${url} failed`, { cause });
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`DELETE ${url} returned ${response.status}: ${body}`);
}

/**
 * The Firestore emulator keeps the listener of a read whose client has disconnected. Each one fails
 * one later commit to its document, which is then applied but fires no trigger.
 */
async function removeStaleListeners(): Promise<void> {
  const referenceLists = await Promise.all(
    WATCHED_COLLECTIONS.map((name) => adminFirestore.collection(name).listDocuments()),
  );
  const references = [adminFirestore.doc('catalog/current'), ...referenceLists.flat()];
  await pRetry(() => {
    const batch = adminFirestore.batch();
    references.forEach((reference) => batch.set(reference, { nonce: randomUUID() }));
    return batch.commit();
  }, RETRY_OPTIONS);
}

/** Deletes every Firestore document and every Auth user. */
export async function resetEmulators(): Promise<void> {
  await removeStaleListeners();
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  const projectPath = `emulator/v1/projects/${EMULATOR_PROJECT_ID}`;
  const urls = [
    `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ];
  // Firestore answers 499 when it notifies a listener whose connection was just closed, and Auth
  // closes a pooled connection that was idle while the test file loaded.
  await Promise.all(urls.map((url) => pRetry(() => sendDelete(url), RETRY_OPTIONS)));
}
