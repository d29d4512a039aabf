import { z } from 'zod';
import { birthDateSchema } from './age';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

export const PLATFORM_PROVIDER_IDS = ['apple.com', 'google.com'] as const;
export type PlatformProviderId = (typeof PLATFORM_PROVIDER_IDS)[number];

/** Gives one bare address in lower case, so it can add neither a mail header nor a recipient. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const accountCreationSchema = z.object({ birthDate: birthDateSchema });

export const codeRequestSchema = accountCreationSchema.extend({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeSubmissionSchema = codeRequestSchema.extend({
  code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/**
 * Returns the digits of a typed or pasted code: "Your code is 123 456." → "123456".
 * Paste and autofill append to the field, so a whole code after previousCode replaces it.
 */
export function parseTypedCode(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const appendedDigits = extractCodeDigits(appendedText);
  return appendedDigits.length === SIGN_IN_CODE_LENGTH ? appendedDigits : extractCodeDigits(text);
}
