import type { FirebaseClient } from '@prizetally/mobile/firebase';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collectionGroup,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';
import { CLIENT_PORTS } from '../app/emulatorClient';
import { FAKE_PUSH_COLLECTION, fakePushRecordSchema, type FakePushRecord } from './fakePushRecord';

/** The Firestore emulator's administrator token. firestore.rules lets no user read the records. */
const EMULATOR_ADMIN_TOKEN = 'owner';

/** Reports each push that fakePushSender records from now on. Returns a function that unsubscribes. */
export function watchFakePushes(
  { auth }: FirebaseClient,
  onRecord: (record: FakePushRecord) => void,
): () => void {
  if (!auth.emulatorConfig)
    throw new Error('The Firebase client is not connected to the emulators');
  const app = initializeApp(auth.app.options, FAKE_PUSH_COLLECTION);
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, auth.emulatorConfig.host, CLIENT_PORTS.firestore, {
    mockUserToken: EMULATOR_ADMIN_TOKEN,
  });

  const unsubscribe = onSnapshot(
    query(collectionGroup(firestore, FAKE_PUSH_COLLECTION), where('sentAt', '>=', Date.now())),
    (snapshot) => {
      const additions = snapshot.docChanges().filter(({ type }) => type === 'added');
      additions.forEach(({ doc }) => onRecord(fakePushRecordSchema.parse(doc.data())));
    },
  );
  return () => {
    unsubscribe();
    void deleteApp(app);
  };
}
