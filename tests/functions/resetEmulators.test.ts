import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, onSnapshot } from 'firebase/firestore';
import { EMULATOR_PROJECT_ID } from '../../dev/emulators/projectId';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore, resetEmulators } from '../support/emulators';

const FIRESTORE_PORT = Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT);

async function createStaleListener(path: string) {
  const { userId } = await createTestAccount({ tier: 'platinum' });
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, userId);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, '127.0.0.1', FIRESTORE_PORT, {
    mockUserToken: { sub: userId },
  });
  await new Promise((resolve, reject) => onSnapshot(doc(firestore, path), resolve, reject));
  await deleteApp(app);
}

beforeEach(resetEmulators);

test('removes the stale listeners of a document that existed', async () => {
  const reference = adminFirestore.doc('scores/2026-06-01');
  await reference.set({ version: 1 });
  await Promise.all([1, 2, 3].map(() => createStaleListener(reference.path)));

  await resetEmulators();

  await expect(reference.set({ version: 2 })).resolves.toBeDefined();
});

test('removes the stale listeners of a catalog that was never imported', async () => {
  const reference = adminFirestore.doc('catalog/current');
  await Promise.all([1, 2, 3].map(() => createStaleListener(reference.path)));

  await resetEmulators();

  await expect(reference.set({ version: 1 })).resolves.toBeDefined();
});
