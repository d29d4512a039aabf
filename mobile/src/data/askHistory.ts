import {
  askMessageSchema,
  askTurnSchema,
  type AskMessage,
  type AskTurn,
} from '@prizetally/domain/ask';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import { fetchWithFallback, type FetchedList } from './offlineFallback';
import { fetchDocuments } from './server';
import { CACHE_PREFIX, getUserStorageKey, readStoredValue, writeOptionalValue } from './storage';

export const TURNS_PER_PAGE = 10;
const MESSAGES_PER_TURN = 2;

function getStorageKey(userId: string): string {
  return getUserStorageKey(userId, `${CACHE_PREFIX}askTurns`);
}

/** The two messages of a turn sort next to each other, so no page holds half a turn. */
function pairMessages(messages: AskMessage[]): AskTurn[] {
  const answers = messages.filter((message) => message.role === 'assistant');
  return messages
    .filter((message) => message.role === 'user')
    .flatMap((question) => {
      const answer = answers.find(({ requestId }) => requestId === question.requestId);
      return answer ? [{ question, answer }] : [];
    });
}

async function fetchTurns(
  { firestore }: FirebaseClient,
  userId: string,
  cursor?: AskMessage,
): Promise<AskTurn[]> {
  const pageQuery = query(
    collection(firestore, 'users', userId, 'askMessages'),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id)] : []),
    limit(TURNS_PER_PAGE * MESSAGES_PER_TURN),
  );
  return pairMessages(await fetchDocuments(pageQuery, askMessageSchema));
}

/** Returns the turns older than `cursor`, newest first. The device stores the first page. */
export async function fetchTurnPage(
  firebase: FirebaseClient,
  userId: string,
  cursor: AskTurn | null,
): Promise<FetchedList<AskTurn>> {
  if (cursor === null) {
    const storageKey = getStorageKey(userId);
    return fetchWithFallback(storageKey, askTurnSchema, () => fetchTurns(firebase, userId));
  }
  return { items: await fetchTurns(firebase, userId, cursor.answer), isFallback: false };
}

/** `turns` are newest first. A retry can return a turn that is already among them. */
export function prependTurn(turn: AskTurn, turns: readonly AskTurn[]): AskTurn[] {
  return [turn, ...turns.filter(({ answer }) => answer.id !== turn.answer.id)];
}

/** Adds `turn` to the device's copy of the first page. */
export async function storeTurn(userId: string, turn: AskTurn): Promise<void> {
  const storageKey = getStorageKey(userId);
  const storedTurns = (await readStoredValue(storageKey, askTurnSchema.array())) ?? [];
  await writeOptionalValue(storageKey, prependTurn(turn, storedTurns).slice(0, TURNS_PER_PAGE));
}
