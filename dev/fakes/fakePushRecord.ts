import { z } from 'zod';

/** A subcollection of users/{uid}, so that account deletion removes it. */
export const FAKE_PUSH_COLLECTION = 'fakePushes';

/** What fakePushSender writes and the fake Push reads. */
export const fakePushRecordSchema = z.object({
  tokens: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  gameId: z.string().nullable(),
  /** Epoch milliseconds. */
  sentAt: z.number(),
});
export type FakePushRecord = z.infer<typeof fakePushRecordSchema>;
