import { DAILY_QUESTION_LIMIT, type AskQuota } from '@prizetally/domain/ask';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import pRetry from 'p-retry';
import { z } from 'zod';
import { getUserReference } from '../../accounts/userDocuments';
import { requireUserId } from '../../callableRequest';
import { getEndOfTexasDay, getTexasDate } from '../../texasTime';

/** Holds the count of the last day on which the user asked. */
const counterSchema = z.object({ date: z.string(), questionCount: z.number() });
export const COUNTER_FIELDS = counterSchema.keyof().options;

const conflictErrorSchema = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS]),
});

export function getCounterReference(userId: string): DocumentReference {
  return getUserReference(userId).collection('askCounters').doc('daily');
}

export function calculateQuota(counterSnapshot: DocumentSnapshot, now: number): AskQuota {
  const date = getTexasDate(now);
  const counter = counterSchema.optional().parse(counterSnapshot.data());
  const questionCount = counter?.date === date ? counter.questionCount : 0;
  return {
    date,
    remainingCount: Math.max(0, DAILY_QUESTION_LIMIT - questionCount),
    resetsAt: getEndOfTexasDay(date),
    serverTime: now,
  };
}

/**
 * Returns the quota after one more question. Throws resource-exhausted when none remains.
 * The write is conditional on counterSnapshot, which must be read outside the transaction:
 * concurrent transactions that each hold a read lock on the counter deadlock when they write it.
 */
export function countQuestion(
  transaction: Transaction,
  counterSnapshot: DocumentSnapshot,
  quota: AskQuota,
): AskQuota {
  if (quota.remainingCount === 0) {
    const message = `The caller has asked ${DAILY_QUESTION_LIMIT} questions on ${quota.date}`;
    throw new HttpsError('resource-exhausted', message, quota);
  }
  const remainingCount = quota.remainingCount - 1;
  const counter = { date: quota.date, questionCount: DAILY_QUESTION_LIMIT - remainingCount };
  const { ref, updateTime } = counterSnapshot;
  if (updateTime) transaction.update(ref, counter, { lastUpdateTime: updateTime });
  else transaction.create(ref, counter);
  return { ...quota, remainingCount };
}

/** Repeats runTransaction while another question of the same user changes the counter first. */
export function retryOnCounterConflict<Result>(
  runTransaction: () => Promise<Result>,
): Promise<Result> {
  return pRetry(runTransaction, {
    shouldRetry: ({ error }) => conflictErrorSchema.safeParse(error).success,
    // Each conflict means that one more question was counted.
    retries: DAILY_QUESTION_LIMIT,
    minTimeout: 100,
    factor: 1.3,
    randomize: true,
  });
}

export async function getAskQuota(request: CallableRequest): Promise<AskQuota> {
  const counterSnapshot = await getCounterReference(requireUserId(request)).get();
  return calculateQuota(counterSnapshot, Date.now());
}
