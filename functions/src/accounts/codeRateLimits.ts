import { milliseconds } from 'date-fns/milliseconds';
import {
  FieldValue,
  getFirestore,
  Timestamp,
  type DocumentReference,
} from 'firebase-admin/firestore';
import { calculateKeyedHash } from './keyedHash';
import { createRefusalError } from './refusalError';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

const HOUR_MS = milliseconds({ hours: 1 });
const LONGEST_WINDOW_MS = milliseconds({ days: 1 });

const EMAIL_LIMITS: RateLimit[] = [
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: LONGEST_WINDOW_MS },
];
/** Higher, because a mobile carrier puts many phones behind one IP address. */
const CALLER_LIMITS: RateLimit[] = [{ maxCount: 30, windowMs: HOUR_MS }];

/** `subject` is an e-mail address or a caller's network. */
export function getRateLimitReference(subject: string): DocumentReference {
  return getFirestore().collection('rateLimits').doc(calculateKeyedHash(subject));
}

/** Returns the instant from which every limit admits a request. requestTimes is ascending. */
function getNextAllowedTime(requestTimes: number[], limits: RateLimit[]): number {
  return Math.max(
    ...limits.map(({ maxCount, windowMs }) => (requestTimes.at(-maxCount) ?? -Infinity) + windowMs),
  );
}

function buildRateLimitDocument(requestTimes: number[], now: number): object {
  return {
    requestTimes: [...requestTimes.filter((time) => time > now - LONGEST_WINDOW_MS), now],
    expiresAt: Timestamp.fromMillis(now + LONGEST_WINDOW_MS),
  };
}

/** Counts a request against `email` and callerNetwork, or refuses it and counts neither. */
export function countCodeRequest(email: string, callerNetwork: string, now: number): Promise<void> {
  const emailReference = getRateLimitReference(email);
  const callerReference = getRateLimitReference(callerNetwork);

  return getFirestore().runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(emailReference, callerReference);
    const [emailTimes = [], callerTimes = []] = snapshots.map((snapshot): number[] | undefined =>
      snapshot.get('requestTimes'),
    );
    const retryAt = Math.max(
      getNextAllowedTime(emailTimes, EMAIL_LIMITS),
      getNextAllowedTime(callerTimes, CALLER_LIMITS),
    );
    if (retryAt > now) {
      throw createRefusalError({ reason: 'rateLimited', retryAt }, 'Too many code requests');
    }
    transaction.set(emailReference, buildRateLimitDocument(emailTimes, now));
    transaction.set(callerReference, buildRateLimitDocument(callerTimes, now));
  });
}

/** Keeps an SMTP outage from using up the limits of `email`. The caller's count stays. */
export async function refundCodeRequest(email: string, requestTime: number): Promise<void> {
  await getRateLimitReference(email).update({ requestTimes: FieldValue.arrayRemove(requestTime) });
}
