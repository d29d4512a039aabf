import type { AccountRefusal } from '@prizetally/domain/accountRefusal';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@prizetally/domain/signIn';
import { instantSchema } from '@prizetally/domain/user';
import { milliseconds } from 'date-fns/milliseconds';
import { getFirestore, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { randomInt, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { calculateKeyedHash } from './keyedHash';
import { createRefusalError } from './refusalError';

const MAX_ATTEMPT_COUNT = 3;

const storedCodeSchema = z.object({
  codeHash: z.string(),
  expiresAt: instantSchema,
  remainingAttemptCount: z.number(),
});

export function getCodeReference(email: string): DocumentReference {
  return getFirestore().collection('signInCodes').doc(calculateKeyedHash(email));
}

function hashCode(email: string, code: string): string {
  return calculateKeyedHash(`${email} ${code}`);
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Replaces any earlier code of `email`. */
export async function storeCode(email: string, code: string, now: number): Promise<void> {
  await getCodeReference(email).set({
    codeHash: hashCode(email, code),
    expiresAt: Timestamp.fromMillis(now + milliseconds({ minutes: SIGN_IN_CODE_LIFETIME_MINUTES })),
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
  });
}

/** Deletes the stored code when `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeCode(email: string, code: string, now: number): Promise<void> {
  const reference = getCodeReference(email);
  const submittedHash = Buffer.from(hashCode(email, code));

  // The transaction returns its refusal, because a throw would roll back the attempt count.
  const refusal = await getFirestore().runTransaction<AccountRefusal | null>(
    async (transaction) => {
      const stored = storedCodeSchema.optional().parse((await transaction.get(reference)).data());
      if (!stored || stored.expiresAt <= now) return { reason: 'codeVoid' };

      const isMatch = timingSafeEqual(Buffer.from(stored.codeHash), submittedHash);
      const remainingAttemptCount = stored.remainingAttemptCount - 1;
      if (isMatch || remainingAttemptCount === 0) {
        transaction.delete(reference);
        return isMatch ? null : { reason: 'codeVoid' };
      }
      transaction.update(reference, { remainingAttemptCount });
      return { reason: 'wrongCode', remainingAttemptCount };
    },
  );
  if (refusal) throw createRefusalError(refusal, 'code is not the current sign-in code of email');
}
