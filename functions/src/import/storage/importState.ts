import { isoDateSchema } from '@prizetally/domain/dates';
import type { GameDailySeries } from '@prizetally/domain/gameDaily';
import { z } from 'zod';
import type { SourceState } from '../download/downloadNextState';
import { previousDaySchema } from '../games/gameState';

export const CATALOG_PATH = 'catalog/current';
export const TRACKING_PATH = 'importState/current';

/** The data that a run loads, advances and publishes. */
export interface ImportState extends SourceState {
  sourceName: string;
  /** A daily run holds the series of the reported games only. */
  dailySeries: GameDailySeries[];
}

export interface PublishedState extends ImportState {
  importId: string;
  claimPageCount: number;
}

/** The server-only document importState/current. */
export const trackingSchema = z.object({
  missingSinceByGameId: z.record(z.string(), isoDateSchema),
  claimsDownloadDates: z.record(z.string(), isoDateSchema),
  previousDay: previousDaySchema.nullable(),
});

/**
 * The server-only document importClaimIds/{pageIndex}. The pages list the id of each claim in the
 * order of the claim pages, so a run knows every claim without reading the claims collection.
 */
export const claimIdPageSchema = z.object({
  pageIndex: z.number(),
  /** Separated by spaces. */
  claimIds: z.string(),
});
