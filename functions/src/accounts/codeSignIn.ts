import type { CodeRequest, CodeSubmission } from '@prizetally/domain/signIn';
import { getAuth } from 'firebase-admin/auth';
import { logger } from 'firebase-functions';
import { findOrCreateAuthUser } from './authUsers';
import { countCodeRequest, refundCodeRequest } from './codeRateLimits';
import { assertAdult, createAccountIfMissing } from './createAccount';
import { createRefusalError } from './refusalError';
import { consumeCode, generateCode, storeCode } from './signInCodes';
import { sendSignInMail } from './signInMail';

/** Reads no account, so neither its reply nor its duration tells whether `email` has one. */
export async function requestSignInCode(
  { email, birthDate }: CodeRequest,
  callerNetwork: string,
): Promise<void> {
  assertAdult(birthDate);
  const requestTime = Date.now();
  await countCodeRequest(email, callerNetwork, requestTime);

  const code = generateCode();
  try {
    await sendSignInMail(email, code);
  } catch (error) {
    // An SMTP reply can quote the recipient.
    const cause = String(error).replaceAll(email, '[email]');
    logger.error('Sending a sign-in code failed', { cause });
    await refundCodeRequest(email, requestTime);
    throw createRefusalError({ reason: 'mailFailed' }, 'The SMTP server did not accept the mail');
  }
  // Stored last, so that a failed resend leaves the previous code valid.
  await storeCode(email, code, Date.now());
}

export async function verifySignInCode({
  email,
  code,
  birthDate,
}: CodeSubmission): Promise<{ customToken: string }> {
  assertAdult(birthDate);
  await consumeCode(email, code, Date.now());
  const userId = await findOrCreateAuthUser(email);
  await createAccountIfMissing(userId, birthDate);
  return { customToken: await getAuth().createCustomToken(userId) };
}
