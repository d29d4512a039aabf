import { z } from 'zod';
import { parseDollars } from './money';

/** Dollars. firestore.rules enforces the same limit. */
export const MAX_WEEKLY_LIMIT = 10_000;

/** Reads a typed amount such as "$50". */
export const typedWeeklyLimitSchema = z
  .string()
  .transform(parseDollars)
  .pipe(z.number().positive().max(MAX_WEEKLY_LIMIT));
