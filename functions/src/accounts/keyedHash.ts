import { defineSecret } from 'firebase-functions/params';
import { createHmac } from 'node:crypto';

export const signInCodeKey = defineSecret('SIGN_IN_CODE_KEY');

/** Without the key, a copy of the database reveals no code, e-mail address or IP address. */
export function calculateKeyedHash(text: string): string {
  return createHmac('sha256', signInCodeKey.value()).update(text).digest('hex');
}
