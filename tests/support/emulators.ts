import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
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
    sendDelete(`http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`),
    sendDelete(`http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`),
  ]);
}
