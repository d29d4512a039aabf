import { FirebaseError } from 'firebase/app';
import {
  disableNetwork,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import type { z } from 'zod';
import type { FirebaseClient } from '../../firebase';

const READ_TIMEOUT_MILLISECONDS = 20_000;
const CALL_TIMEOUT_MILLISECONDS = 30_000;

const pendingReconnections = new WeakMap<Firestore, Promise<void>>();
const latestReconnections = new WeakMap<Firestore, Promise<void>>();

/** Returns a code such as "permission-denied" or "functions/deadline-exceeded", else null. */
export function getFirebaseErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code : null;
}

/** Concurrent callers share one reconnection, because a second would abort their reads. */
export function reconnectFirestore(firestore: Firestore): Promise<void> {
  const reconnection =
    pendingReconnections.get(firestore) ??
    disableNetwork(firestore)
      .then(() => enableNetwork(firestore))
      .finally(() => pendingReconnections.delete(firestore));
  pendingReconnections.set(firestore, reconnection);
  latestReconnections.set(firestore, reconnection);
  return reconnection;
}

/**
 * After a lost connection Firestore fails every read until its backoff of up to a minute ends,
 * so an "unavailable" read is repeated once on a new connection.
 */
async function readFromServer<Result>(
  firestore: Firestore,
  read: () => Promise<Result>,
): Promise<Result> {
  const reconnectionAtStart = latestReconnections.get(firestore);
  const result = read().catch(async (error: unknown) => {
    if (getFirebaseErrorCode(error) !== 'unavailable') throw error;
    // Concurrent reads fail one after another, and only the first may reconnect.
    const reconnection = latestReconnections.get(firestore);
    await (reconnection === reconnectionAtStart ? reconnectFirestore(firestore) : reconnection);
    return read();
  });
  return pTimeout(result, { milliseconds: READ_TIMEOUT_MILLISECONDS });
}

/** Returns null when the document does not exist. Rejects when offline. */
export async function fetchDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const snapshot = await readFromServer(reference.firestore, () => getDocFromServer(reference));
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

/** Rejects when offline, where getDocs would resolve empty. `schema` also receives the document id. */
export async function fetchDocuments<Value>(
  query: Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const snapshot = await readFromServer(query.firestore, () => getDocsFromServer(query));
  return snapshot.docs.map((result) => schema.parse({ id: result.id, ...result.data() }));
}

export async function callFunction<Value>(
  { functions }: FirebaseClient,
  name: string,
  requestData: unknown,
  responseSchema: z.ZodType<Value>,
): Promise<Value> {
  const callable = httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MILLISECONDS });
  const response = await callable(requestData);
  return responseSchema.parse(response.data);
}
