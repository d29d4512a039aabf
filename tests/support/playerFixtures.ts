import type { LoggedTicket } from '@prizetally/domain/ticket';
import { ChangeQueue } from '@prizetally/mobile/src/data/player/changeQueue';
import { waitFor } from '@testing-library/react-native';
import { splitIntoChunks } from '../../functions/src/import/storage/splitIntoChunks';
import { buildLoggedTicket } from './buildLoggedTicket';
import type { TestAccount } from './createTestAccount';
import { adminFirestore } from './emulators';

const BATCH_SIZE = 500;

/** A ticket of buildGame's default game. */
export const TICKET_NUMBER = '10010012345007';
export const VALIDATION_DIGITS = '8675309421';
export const TICKET_BARCODE = TICKET_NUMBER + VALIDATION_DIGITS;
/** The rules refuse this cost. So does the form, so pass it to queueTickets. */
export const REFUSED_TICKET = { cost: 101 };

export async function seedTickets({ userId }: TestAccount, tickets: Partial<LoggedTicket>[]) {
  for (const chunk of splitIntoChunks([...tickets.entries()], BATCH_SIZE)) {
    const batch = adminFirestore.batch();
    for (const [index, overrides] of chunk) {
      const { id, ...fields } = buildLoggedTicket({ id: `ticket-${index}`, userId, ...overrides });
      batch.set(adminFirestore.doc(`users/${userId}/tickets/${id}`), fields);
    }
    await batch.commit();
  }
}

/** Stores `tickets` as pending changes, which the next launch sends. */
export async function queueTickets({ userId }: TestAccount, tickets: Partial<LoggedTicket>[]) {
  const queue = await ChangeQueue.open(userId);
  await queue.addChanges(
    tickets.map((overrides, index) => ({
      type: 'saveTicket',
      ticket: buildLoggedTicket({ id: `queued-${index}`, userId, ...overrides }),
    })),
  );
}

/** Waits until the collection holds one matching document for each of expectedDocuments, by id. */
export function waitForServerDocuments(
  { userId }: TestAccount,
  collectionId: 'tickets' | 'favorites',
  expectedDocuments: object[],
) {
  return waitFor(
    async () => {
      const { docs } = await adminFirestore.collection(`users/${userId}/${collectionId}`).get();
      expect(docs.map((document) => document.data())).toMatchObject(expectedDocuments);
    },
    { interval: 200 },
  );
}
