import { z } from 'zod';
import { isoDateSchema } from './dates';
import { catalogGameSchema } from './game';

/** The sourceName of the state's own data. The app shows any other sourceName as a label. */
export const STATE_SOURCE_NAME = 'Texas Lottery';

/** The document catalog/current. */
export const catalogSchema = z.object({
  /** Changes on every publish. */
  importId: z.string(),
  asOfDate: isoDateSchema,
  /** Epoch milliseconds: 48 hours after the end of asOfDate in Texas. */
  staleAt: z.number(),
  sourceName: z.string(),
  /** Every game, closed ones included, sorted by gameNumber. */
  games: z.array(catalogGameSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;
