import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { EMULATOR_PROJECT_ID } from './projectId';

/** Returns the default Admin SDK app. Throws unless the environment points it at the emulators. */
export function getEmulatorAdminApp(): App {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is unset: ' +
        '"npm test" starts the emulators only for files under tests/',
    );
  }
  return getApps()[0] ?? initializeApp({ projectId: EMULATOR_PROJECT_ID });
}
