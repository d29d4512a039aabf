import { z } from 'zod';

export const positionSchema = z.object({ latitude: z.number(), longitude: z.number() });
export type Position = z.infer<typeof positionSchema>;

/** The document stores/{storeId}. name, address and city are in readable case. */
export const storeSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  zipCode: z.string(),
  /** The centroid of zipCode, else of city; null when neither is known. */
  position: positionSchema.nullable(),
  /** The count of all stored claims of this store. */
  winnerCount: z.number(),
});
export type Store = z.infer<typeof storeSchema>;
