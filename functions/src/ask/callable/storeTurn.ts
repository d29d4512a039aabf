import assert from 'node:assert';
import {
  askTurnSchema,
  DAILY_QUESTION_LIMIT,
  type AskQuota,
  type AskTurn,
} from '@prizetally/domain/ask';
import {
  getFirestore,
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import pRetry, { type Options } from 'p-retry';
import { z } from 'zod';
import { getUserReference, readUser } from '../../accounts/userDocuments';
import type { AnswerContent } from './composeAnswer';
import { calculateQuota, countQuestion, getCounterReference } from './quota';

/** A write's precondition failed, because another question of the same user committed first. */
const conflictErrorSchema = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS]),
});

const RETRY_OPTIONS: Options = {
  shouldRetry: ({ error }) => conflictErrorSchema.safeParse(error).success,
  // Each conflict on the counter means that one more question was counted.
  retries: DAILY_QUESTION_LIMIT,
  minTimeout: 100,
  factor: 1.3,
  randomize: true,
};

interface TurnDraft {
  userId: string;
  requestId: string;
  chatId: string | null;
  questionText: string;
  content: AnswerContent;
  /** Epoch milliseconds. */
  deadline: number;
}

interface StoredTurn extends AskTurn {
  quota: AskQuota;
}

function getMessageReference(draft: TurnDraft, part: keyof AskTurn): DocumentReference {
  return getUserReference(draft.userId).collection('askMessages').doc(`${draft.requestId}-${part}`);
}

async function readState(
  draft: TurnDraft,
): Promise<{ counter: DocumentSnapshot; existingTurn: AskTurn | null }> {
  const [counter, question, answer] = await getFirestore().getAll(
    getCounterReference(draft.userId),
    getMessageReference(draft, 'question'),
    getMessageReference(draft, 'answer'),
  );
  assert(counter && question && answer, 'getAll must return one snapshot per reference');
  const messages = { question: question.data(), answer: answer.data() };
  return { counter, existingTurn: question.exists ? askTurnSchema.parse(messages) : null };
}

function writeMessages(transaction: Transaction, draft: TurnDraft, quota: AskQuota): AskTurn {
  const { userId, requestId, chatId, questionText, content } = draft;
  const sharedFields = { userId, requestId, createdAt: Timestamp.fromMillis(quota.serverTime) };

  function writeMessage(part: keyof AskTurn, fields: object): object {
    const reference = getMessageReference(draft, part);
    const message = { id: reference.id, ...sharedFields, ...fields };
    transaction.create(reference, message);
    return message;
  }

  const questionFields = { text: questionText, citedGameIds: [], chatId, date: quota.date };
  return askTurnSchema.parse({
    question: writeMessage('question', { role: 'user', ...questionFields }),
    answer: writeMessage('answer', { role: 'assistant', ...content }),
  });
}

async function applyTurn(transaction: Transaction, draft: TurnDraft): Promise<StoredTurn> {
  const [{ counter, existingTurn }] = await Promise.all([
    readState(draft),
    // Locks the account, so that nothing is written after its deletion.
    readUser(transaction, draft.userId),
  ]);
  const quota = calculateQuota(counter, Date.now());
  if (existingTurn) {
    if (existingTurn.question.text === draft.questionText) return { ...existingTurn, quota };
    throw new HttpsError('already-exists', `requestId ${draft.requestId} has another question`);
  }
  if (quota.serverTime >= draft.deadline) {
    throw new HttpsError('deadline-exceeded', `The deadline of ${draft.deadline} has passed`);
  }
  const isFree = draft.content.outcome === 'helpline';
  const nextQuota = isFree ? quota : countQuestion(transaction, counter, quota);
  return { ...writeMessages(transaction, draft, quota), quota: nextQuota };
}

/** Counts the question and stores both messages atomically. Idempotent per requestId. */
export function storeTurn(draft: TurnDraft): Promise<StoredTurn> {
  return pRetry(
    () => getFirestore().runTransaction((transaction) => applyTurn(transaction, draft)),
    RETRY_OPTIONS,
  );
}
