import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { getEmulatorAdminApp } from '../../dev/emulators/adminApp';
import { EMULATOR_PROJECT_ID } from '../../dev/emulators/projectId';

export const adminAuth = getAuth(getEmulatorAdminApp());
export const adminFirestore = getFirestore(getEmulatorAdminApp());

async function sendDelete(url: string): Promise<void> {
  const response = await fetch(url, { method: 'DELETE' });
  const body = await response.text();
  if (!response.ok) throw new Error(`DELETE ${url} returned ${response.status}: ${body}`);
}

/** Deletes every Firestore document and every Auth user. */
export async function resetEmulators(): Promise<void> {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  const projectPath = `emulator/v1/projects/${EMULATOR_PROJECT_ID}`;
  await Promise.all([
    // The emulator answers 499 when it notifies a listener whose connection was just closed.
    pRetry(
      () =>
        sendDelete(
          `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
        ),
      { retries: 50, minTimeout: 20, factor: 1 },
    ),
    sendDelete(`http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`),
  ]);
}
