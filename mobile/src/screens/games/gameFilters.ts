import { z } from 'zod';
import { SORT_ORDER_NAMES } from './gameSortOrders';

export const gameFiltersSchema = z.object({
  /** Null selects every price. */
  price: z.number().nullable(),
  requiresTopPrizes: z.boolean(),
  sortOrder: z.enum(SORT_ORDER_NAMES),
});
export type GameFilters = z.infer<typeof gameFiltersSchema>;

export const DEFAULT_GAME_FILTERS: GameFilters = {
  price: null,
  requiresTopPrizes: false,
  sortOrder: 'topPrizeShare',
};
