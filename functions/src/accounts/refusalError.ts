import type { AccountRefusal } from '@prizetally/domain/accountRefusal';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<AccountRefusal['reason'], FunctionsErrorCode> = {
  underage: 'permission-denied',
  rateLimited: 'resource-exhausted',
  mailFailed: 'unavailable',
  wrongCode: 'permission-denied',
  codeVoid: 'permission-denied',
  invalidReceipt: 'permission-denied',
  receiptInUse: 'already-exists',
  pricePointLocked: 'failed-precondition',
};

/** The app words its own message from `refusal`; `message` is for developers. */
export function createRefusalError(refusal: AccountRefusal, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[refusal.reason], message, refusal);
}
