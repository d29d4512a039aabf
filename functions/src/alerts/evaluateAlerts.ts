import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { ImportEvents } from '../import/importEvents';
import type { PushMessage, PushSender } from './pushSender';
import { retryOnConflict } from './retryOnConflict';
import { storeNotification } from './storeNotification';
import { readSubscriberPages } from './subscriberPages';

export const MAX_CONCURRENT_SUBSCRIBERS = 20;

/** The document alertRuns/{importId}. */
const checkpointSchema = z.object({
  /** Every subscriber up to this id is evaluated. */
  lastUserId: z.string().nullable().default(null),
  isComplete: z.boolean().default(false),
});

interface Evaluation {
  firestore: Firestore;
  pushSender: PushSender;
  importEvents: ImportEvents;
  /** Epoch milliseconds. */
  now: number;
}

/** A failed push is not retried, because the vendor may have delivered it. */
async function sendPushOnce(pushSender: PushSender, message: PushMessage): Promise<void> {
  try {
    await pushSender.sendPush(message);
  } catch (error) {
    const { userId, notificationId } = message;
    logger.error('Sending a push failed', error, { userId, notificationId });
  }
}

/** Returns false when the subscriber must be evaluated again. */
async function evaluateSubscriber(
  userReference: DocumentReference,
  { pushSender, importEvents, now }: Evaluation,
): Promise<boolean> {
  try {
    const message = await retryOnConflict(() =>
      storeNotification(userReference, importEvents, now),
    );
    if (message) await sendPushOnce(pushSender, message);
    return true;
  } catch (error) {
    const { importId } = importEvents;
    logger.error('Evaluating a subscriber failed', error, { userId: userReference.id, importId });
    return false;
  }
}

/**
 * Notifies every subscriber of one import's events. Safe to repeat and to run concurrently.
 * When a subscriber fails, it evaluates the rest and then rejects, so that the trigger is retried.
 */
export async function evaluateAlerts(evaluation: Evaluation): Promise<void> {
  const { firestore } = evaluation;
  const { importId, events } = evaluation.importEvents;
  const checkpointReference = firestore.doc(`alertRuns/${importId}`);
  const checkpoint = checkpointSchema.parse((await checkpointReference.get()).data() ?? {});
  if (checkpoint.isComplete) return;

  const limit = pLimit(MAX_CONCURRENT_SUBSCRIBERS);
  let failureCount = 0;
  for await (const page of readSubscriberPages(firestore, events, checkpoint.lastUserId)) {
    const results = await limit.map(page, (user) => evaluateSubscriber(user, evaluation));
    failureCount += results.filter((isEvaluated) => !isEvaluated).length;
    if (failureCount === 0) await checkpointReference.set({ lastUserId: page.at(-1)?.id });
  }
  if (failureCount > 0) {
    throw new Error(`Evaluating import ${importId} failed for ${failureCount} subscriber(s)`);
  }
  await checkpointReference.set({ isComplete: true });
}
