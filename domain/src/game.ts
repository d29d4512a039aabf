import { z } from 'zod';
import { addDays, isoDateSchema, type IsoDate } from './dates';

export const CLAIM_PERIOD_DAYS = 180;

/** firestore.rules has the same pattern. */
export const gameIdSchema = z.string().regex(/^\d{1,6}$/, 'gameId must be a game number');

export const prizeTierSchema = z.object({
  /** The prize in dollars. */
  amount: z.number(),
  total: z.number(),
  remaining: z.number(),
});
export type PrizeTier = z.infer<typeof prizeTierSchema>;

/** The fields of a game that every account may read, whatever its tier. */
export const catalogGameSchema = z.object({
  /** gameNumber as a string. */
  id: z.string(),
  gameNumber: z.number(),
  name: z.string(),
  /** The ticket price in dollars. */
  price: z.number(),
  status: z.enum(['active', 'closing', 'closed']),
  /** True for a game in the prize report that is absent from the state's list of games on sale. */
  isPromotional: z.boolean(),
});
export type CatalogGame = z.infer<typeof catalogGameSchema>;
export type GameStatus = CatalogGame['status'];

/** The document games/{gameId}. A null field is one that the state has not published. */
export const gameSchema = catalogGameSchema.extend({
  /** X in "1 in X". */
  overallOdds: z.number().nullable(),
  startDate: isoDateSchema.nullable(),
  closeDate: isoDateSchema.nullable(),
  topPrizeAmount: z.number(),
  topPrizesTotal: z.number(),
  topPrizesRemaining: z.number(),
  /** Sorted by amount, descending. */
  prizeTiers: z.array(prizeTierSchema),
  ticketsPrinted: z.number().nullable(),
  packSize: z.number().nullable(),
  /** The guaranteed total payout of one pack, in dollars. */
  packGuarantee: z.number().nullable(),
  /** The date of the report that supplied prizeTiers. It can be earlier than the catalog's. */
  asOfDate: isoDateSchema,
});
export type Game = z.infer<typeof gameSchema>;

/** An open game is active or closing. */
export function isOpenGame(game: CatalogGame): boolean {
  return game.status !== 'closed';
}

/** Rankings, counts and alerts cover only the games on sale. */
export function isGameOnSale(game: CatalogGame): boolean {
  return isOpenGame(game) && !game.isPromotional;
}

/** Returns the last day to claim a prize, or null when the game has no closeDate. */
export function getClaimDeadline({ closeDate }: Pick<Game, 'closeDate'>): IsoDate | null {
  return closeDate === null ? null : addDays(closeDate, CLAIM_PERIOD_DAYS);
}
