import { z } from 'zod';
import { isoDateSchema } from './dates';

export const TICKET_RESULTS = ['pending', 'loss', 'win'] as const;
export type TicketResult = (typeof TICKET_RESULTS)[number];

// The ticket form and firestore.rules both enforce these limits.
export const MAX_TICKET_COST = 100;
export const MAX_PRIZE_AMOUNT = 100_000_000;
/** In Unicode code points. */
export const MAX_NOTE_LENGTH = 200;

/** The document users/{uid}/tickets/{id}, with its id, which the document does not store. */
export const loggedTicketSchema = z.object({
  id: z.string(),
  userId: z.string(),
  gameId: z.string(),
  /** 4 to 14 digits; null for a ticket that was added by hand. */
  barcode: z.string().nullable(),
  purchasedAt: isoDateSchema,
  /** Dollars. */
  cost: z.number(),
  result: z.enum(TICKET_RESULTS),
  /** Dollars; above 0 when result is win, else 0. */
  prizeAmount: z.number(),
  note: z.string(),
  /** Epoch milliseconds on the device's clock. */
  createdAt: z.number(),
});
export type LoggedTicket = z.infer<typeof loggedTicketSchema>;

/** The document users/{uid}/favorites/{gameId}. */
export const favoriteSchema = z.object({ userId: z.string(), gameId: z.string() });
