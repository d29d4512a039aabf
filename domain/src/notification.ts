import { z } from 'zod';
import { ALERT_RULE_TYPES } from './alertRule';
import { isoDateSchema } from './dates';
import { catalogGameSchema } from './game';
import { instantSchema } from './user';

const notificationEntrySchema = z.object({
  type: z.enum(ALERT_RULE_TYPES),
  game: catalogGameSchema.pick({ id: true, gameNumber: true, name: true, price: true }),
  /** The text that the push and the app both show. */
  description: z.string(),
});
export type NotificationEntry = z.infer<typeof notificationEntrySchema>;

/** The document users/{uid}/notifications/{id}: every event of one import that matched. */
export const notificationSchema = z.object({
  /** The importId. */
  id: z.string(),
  asOfDate: isoDateSchema,
  createdAt: instantSchema,
  entries: z.array(notificationEntrySchema),
});
export type Notification = z.infer<typeof notificationSchema>;
