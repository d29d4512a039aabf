import { catalogSchema } from '@prizetally/domain/catalog';
import { claimPageSchema, unpackClaimPages, type ClaimPage } from '@prizetally/domain/claimPages';
import { gameSchema, type Game } from '@prizetally/domain/game';
import { gameDailySeriesSchema, type GameDailySeries } from '@prizetally/domain/gameDaily';
import { indexById } from '@prizetally/domain/indexById';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { ClaimState } from '../claims/applyClaimsReports';
import type { GameState } from '../games/gameState';
import {
  CATALOG_PATH,
  claimIdPageSchema,
  TRACKING_PATH,
  trackingSchema,
  type PublishedState,
} from './importState';

type StoredState = Omit<PublishedState, 'dailySeries'>;

function unpackClaimState(
  claimPages: ClaimPage[],
  idPages: z.infer<typeof claimIdPageSchema>[],
): ClaimState {
  const { stores, claims } = unpackClaimPages(claimPages);
  const claimIds = idPages
    .toSorted((first, second) => first.pageIndex - second.pageIndex)
    .flatMap((page) => page.claimIds.split(' '));
  return {
    stores,
    claims: claims.map((claim, index) => {
      const id = claimIds[index];
      if (!id) throw new Error(`importClaimIds has no id for the claim at index ${index}`);
      return { id, ...claim };
    }),
  };
}

async function readState(
  firestore: Firestore,
  transaction: Transaction,
): Promise<StoredState | null> {
  async function readCollection<Data>(name: string, schema: z.ZodType<Data>): Promise<Data[]> {
    const { docs } = await transaction.get(firestore.collection(name));
    return docs.map((document) => schema.parse(document.data()));
  }

  const catalog = await transaction.get(firestore.doc(CATALOG_PATH));
  if (!catalog.exists) return null;
  const { importId, asOfDate, sourceName } = catalogSchema.parse(catalog.data());
  const [tracking, games, claimPages, claimIdPages] = await Promise.all([
    transaction.get(firestore.doc(TRACKING_PATH)),
    readCollection('games', gameSchema),
    readCollection('claimPages', claimPageSchema),
    readCollection('importClaimIds', claimIdPageSchema),
  ]);
  return {
    importId,
    asOfDate,
    sourceName,
    games: games.sort((first, second) => first.gameNumber - second.gameNumber),
    claimPageCount: claimPages.length,
    ...trackingSchema.parse(tracking.data()),
    ...unpackClaimState(claimPages, claimIdPages),
  };
}

/** Reads one consistent state without taking locks. Returns null before the first import. */
export function loadPublishedState(firestore: Firestore): Promise<StoredState | null> {
  return firestore.runTransaction((transaction) => readState(firestore, transaction), {
    readOnly: true,
  });
}

/** Reads the series of each stored game that the report of `next` updated. */
export async function loadDailySeries(
  firestore: Firestore,
  storedGames: readonly Game[],
  next: GameState,
): Promise<GameDailySeries[]> {
  const storedGamesById = indexById(storedGames);
  const references = next.games
    .filter((game) => game.asOfDate === next.asOfDate && storedGamesById.has(game.id))
    .map((game) => firestore.doc(`gameDailies/${game.id}`));
  const documents = references.length > 0 ? await firestore.getAll(...references) : [];
  return documents
    .filter((document) => document.exists)
    .map((document) => gameDailySeriesSchema.parse(document.data()));
}
