import assert from 'node:assert';
import { askTurnSchema, type AskCall, type AskQuota, type AskTurn } from '@prizetally/domain/ask';
import { userSchema, type User } from '@prizetally/domain/user';
import {
  getFirestore,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getUserReference } from '../../accounts/userDocuments';
import { CATALOG_PATH } from '../../import/storage/importState';
import type { AnswerContent } from './composeAnswer';
import { COUNTER_FIELDS, getCounterReference } from './quota';

export interface TurnRequest extends AskCall {
  userId: string;
  requestId: string;
  deadline: number;
}

export interface TurnState {
  user: User;
  /** The turn that an earlier call with the same requestId stored. */
  existingTurn: AskTurn | null;
  counter: DocumentSnapshot;
  /** Undefined before the first import. */
  importId: string | undefined;
}

function getMessageReference(
  { userId, requestId }: TurnRequest,
  part: keyof AskTurn,
): DocumentReference {
  return getUserReference(userId).collection('askMessages').doc(`${requestId}-${part}`);
}

/**
 * Locks the account, so that nothing is written after its deletion. It locks neither the counter
 * (see countQuestion) nor the catalog, which would delay an import.
 */
export async function readTurnState(
  transaction: Transaction,
  request: TurnRequest,
): Promise<TurnState> {
  const firestore = getFirestore();
  const [[user, question, answer], [counter, catalog]] = await Promise.all([
    transaction.getAll(
      getUserReference(request.userId),
      getMessageReference(request, 'question'),
      getMessageReference(request, 'answer'),
    ),
    firestore.getAll(getCounterReference(request.userId), firestore.doc(CATALOG_PATH), {
      fieldMask: [...COUNTER_FIELDS, 'importId'],
    }),
  ]);
  assert(user && question && answer && counter && catalog, 'getAll omitted a snapshot');
  if (!user.exists) throw new HttpsError('failed-precondition', `${user.ref.path} does not exist`);
  const messages = { question: question.data(), answer: answer.data() };
  return {
    user: userSchema.parse(user.data()),
    existingTurn: question.exists ? askTurnSchema.parse(messages) : null,
    counter,
    importId: catalog.get('importId'),
  };
}

export function writeMessages(
  transaction: Transaction,
  request: TurnRequest,
  content: AnswerContent,
  { date, serverTime }: AskQuota,
): AskTurn {
  const { userId, requestId, chatId = null, question: text } = request;
  const sharedFields = { userId, requestId, createdAt: Timestamp.fromMillis(serverTime) };

  function writeMessage(part: keyof AskTurn, fields: object): object {
    const reference = getMessageReference(request, part);
    const message = { id: reference.id, ...sharedFields, ...fields };
    transaction.create(reference, message);
    return message;
  }

  return askTurnSchema.parse({
    question: writeMessage('question', { role: 'user', text, citedGameIds: [], chatId, date }),
    answer: writeMessage('answer', { role: 'assistant', ...content }),
  });
}
