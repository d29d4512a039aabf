import { redemptionRequestSchema } from '@prizetally/domain/entitlement';
import { pricePointSchema } from '@prizetally/domain/pricePoint';
import {
  accountCreationSchema,
  codeRequestSchema,
  codeSubmissionSchema,
} from '@prizetally/domain/signIn';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { parseRequestData, requireUserId } from '../callableRequest';
import { getCallerNetwork } from './callerNetwork';
import { changePricePoint } from './changePricePoint';
import { requestSignInCode, verifySignInCode } from './codeSignIn';
import { createPlatformAccount } from './createAccount';
import { deleteAccount, finishPendingDeletions } from './deleteAccount';
import { signInCodeKey } from './keyedHash';
import type { ReceiptVerifier } from './receiptVerifier';
import { redeemReceipt } from './redeemReceipt';
import { smtpUrl } from './signInMail';

const DELETION_OPTIONS = { secrets: [signInCodeKey], timeoutSeconds: 540 };

const pricePointChangeSchema = z.object({ pricePoint: pricePointSchema });
/** Strict, so that a request that names another user is refused and does not delete the caller. */
const deletionRequestSchema = z.strictObject({}).nullable();

export function createAccountFunctions(receiptVerifier: ReceiptVerifier): Record<string, unknown> {
  return {
    requestSignInCode: onCall({ secrets: [signInCodeKey, smtpUrl] }, (request) =>
      requestSignInCode(
        parseRequestData(request, codeRequestSchema),
        getCallerNetwork(request.rawRequest.get('X-Forwarded-For')),
      ),
    ),
    verifySignInCode: onCall({ secrets: [signInCodeKey] }, (request) =>
      verifySignInCode(parseRequestData(request, codeSubmissionSchema)),
    ),
    createPlatformAccount: onCall((request) =>
      createPlatformAccount(
        requireUserId(request),
        parseRequestData(request, accountCreationSchema).birthDate,
      ),
    ),
    redeemReceipt: onCall((request) =>
      redeemReceipt(
        receiptVerifier,
        requireUserId(request),
        parseRequestData(request, redemptionRequestSchema),
      ),
    ),
    changePricePoint: onCall((request) =>
      changePricePoint(
        requireUserId(request),
        parseRequestData(request, pricePointChangeSchema).pricePoint,
      ),
    ),
    deleteAccount: onCall(DELETION_OPTIONS, (request) => {
      const userId = requireUserId(request);
      parseRequestData(request, deletionRequestSchema);
      return deleteAccount(userId);
    }),
    finishPendingDeletions: onSchedule(
      { ...DELETION_OPTIONS, schedule: 'every 60 minutes' },
      finishPendingDeletions,
    ),
  };
}
