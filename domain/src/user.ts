import { z } from 'zod';
import { tierSchema } from './access';
import { isoDateSchema } from './dates';

/** The fields of users/{uid} that the owner may change. */
export const userSettingsSchema = z.object({
  /** Dollars; null when the user has set no limit. */
  weeklyLimit: z.number().nullable(),
  pushEnabled: z.boolean(),
  /** Whether a favorite that loses its last top prize creates a notification. */
  favoriteNotificationsEnabled: z.boolean(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

interface FirestoreTimestamp {
  toMillis(): number;
}

/** Reads epoch milliseconds from a number or from a Timestamp of either Firestore SDK. */
export const instantSchema = z.union([
  z.number(),
  z
    .custom<FirestoreTimestamp>(
      (value) => typeof value === 'object' && !!value && 'toMillis' in value,
    )
    .transform((timestamp) => timestamp.toMillis()),
]);

/** The document users/{uid}. Firestore stores each instant as a Timestamp. */
export const userSchema = userSettingsSchema.extend({
  /** The Firebase Authentication uid, which is also the document id. */
  authId: z.string(),
  birthDate: isoDateSchema,
  /** The last verified tier. resolveAccess applies the expiry. */
  tier: tierSchema,
  pricePoint: z.number().nullable(),
  pricePointChangedAt: instantSchema.nullable(),
  entitlementExpiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
