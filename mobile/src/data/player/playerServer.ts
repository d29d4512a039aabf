import { favoriteSchema, loggedTicketSchema, type LoggedTicket } from '@prizetally/domain/ticket';
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  type Firestore,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { FirebaseClient } from '../../../firebase';
import { fetchDocuments, getFirebaseErrorCode, reconnectFirestore } from '../server';
import { getDocumentPath, type PlayerChange, type PlayerData } from './playerChange';

const WRITE_TIMEOUT_MILLISECONDS = 10_000;
/** Each page has its own read timeout, so a long log also loads on a slow connection. */
const TICKET_PAGE_SIZE = 500;

export interface PlayerServer {
  fetchPlayerData(): Promise<PlayerData>;
  /** refusalCode is null when the server accepts `change`. Rejects when the outcome is unknown. */
  sendChange(change: PlayerChange): Promise<{ refusalCode: string | null }>;
  /** Moves the unsettled writes, if any, to a new connection. */
  resumeWrites(): Promise<void>;
}

/** Generates the id on the device, with no request. */
export function createTicketId({ firestore }: FirebaseClient): string {
  return doc(collection(firestore, 'tickets')).id;
}

async function fetchTickets(
  firestore: Firestore,
  userId: string,
  lastTicketId?: string,
): Promise<LoggedTicket[]> {
  const cursor = lastTicketId ? [startAfter(lastTicketId)] : [];
  const pageQuery = query(
    collection(firestore, 'users', userId, 'tickets'),
    orderBy(documentId()),
    ...cursor,
    limit(TICKET_PAGE_SIZE),
  );
  const page = await fetchDocuments(pageQuery, loggedTicketSchema);
  if (page.length < TICKET_PAGE_SIZE) return page;
  return [...page, ...(await fetchTickets(firestore, userId, page.at(-1)?.id))];
}

function writeChange(firestore: Firestore, userId: string, change: PlayerChange): Promise<void> {
  const userDocument = doc(firestore, 'users', userId);
  if (change.type === 'saveTicket') {
    const { id, ...fields } = change.ticket;
    return setDoc(doc(userDocument, 'tickets', id), fields);
  }
  const reference = doc(userDocument, getDocumentPath(change));
  if (change.type === 'addFavorite') return setDoc(reference, { userId, gameId: change.gameId });
  return deleteDoc(reference);
}

export function createPlayerServer(
  { auth, firestore }: FirebaseClient,
  userId: string,
): PlayerServer {
  // Firestore keeps a write that timed out, and sends its writes in order once it is connected.
  // A retry therefore awaits the same write instead of starting a second one.
  const writesByChange = new WeakMap<PlayerChange, Promise<void>>();
  let unsettledWriteCount = 0;

  async function assertValidCredential({ forceRefresh }: { forceRefresh: boolean }): Promise<void> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) throw new Error(`User ${userId} is not signed in`);
    if (forceRefresh) await auth.currentUser.getIdToken(true);
  }

  function startWrite(change: PlayerChange): Promise<void> {
    const write = writeChange(firestore, userId, change).finally(() => (unsettledWriteCount -= 1));
    unsettledWriteCount += 1;
    writesByChange.set(change, write);
    return write;
  }

  async function awaitOutcome(change: PlayerChange): ReturnType<PlayerServer['sendChange']> {
    await assertValidCredential({ forceRefresh: false });
    try {
      await (writesByChange.get(change) ?? startWrite(change));
      return { refusalCode: null };
    } catch (error) {
      writesByChange.delete(change);
      // The rules also deny a write whose credential was revoked, which is not a refusal.
      await assertValidCredential({ forceRefresh: true });
      return { refusalCode: getFirebaseErrorCode(error) ?? 'unknown' };
    }
  }

  return {
    async fetchPlayerData() {
      const [tickets, favorites] = await Promise.all([
        fetchTickets(firestore, userId),
        fetchDocuments(collection(firestore, 'users', userId, 'favorites'), favoriteSchema),
      ]);
      return { tickets, favoriteGameIds: new Set(favorites.map(({ gameId }) => gameId)) };
    },
    sendChange: (change) =>
      pTimeout(awaitOutcome(change), { milliseconds: WRITE_TIMEOUT_MILLISECONDS }),
    async resumeWrites() {
      if (unsettledWriteCount > 0) await reconnectFirestore(firestore);
    },
  };
}
