import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@prizetally/domain/signIn';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

/** Applies to each phase, so that an unresponsive server fails before the app's call times out. */
const SMTP_TIMEOUT_MS = 8000;

export const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of sign-in codes, such as "PrizeTally <sign-in@example.com>".',
});

export async function sendSignInMail(email: string, code: string): Promise<void> {
  const transport = createTransport({
    url: smtpUrl.value(),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mailFrom.value(),
    to: email,
    subject: `${code} is your PrizeTally code`,
    text: [
      `Your PrizeTally sign-in code is ${code}.`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this message.",
    ].join('\n\n'),
  });
}
