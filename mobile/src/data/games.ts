import { getSilverPrices, hasFeature, type Access } from '@prizetally/domain/access';
import { catalogSchema, type Catalog } from '@prizetally/domain/catalog';
import { gameSchema, type Game } from '@prizetally/domain/game';
import { dailyScoresSchema, type Score } from '@prizetally/domain/score';
import { collection, doc, query, where, type Firestore } from 'firebase/firestore';
import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import { fetchDocument, fetchDocuments } from './server';
import { CACHE_PREFIX, getUserStorageKey, readStoredValue, writeOptionalValue } from './storage';

const gameDataSchema = z.object({
  /** Identifies the Access that games and scoresByGameId were fetched with. */
  accessKey: z.string(),
  catalog: catalogSchema,
  games: z.array(gameSchema),
  scoresByGameId: dailyScoresSchema.shape.scoresByGameId,
});
export type GameData = z.infer<typeof gameDataSchema>;

export function getAccessKey({ tier, pricePoint }: Access): string {
  return pricePoint === null ? tier : `${tier}-${pricePoint}`;
}

function getStorageKey(userId: string): string {
  return getUserStorageKey(userId, `${CACHE_PREFIX}games`);
}

export function readStoredGameData(userId: string): Promise<GameData | null> {
  return readStoredValue(getStorageKey(userId), gameDataSchema);
}

async function fetchGames(firestore: Firestore, access: Access): Promise<Game[]> {
  if (!hasFeature(access, 'games')) return [];
  const filters = hasFeature(access, 'allGames')
    ? []
    : [where('price', 'in', getSilverPrices(access))];
  return fetchDocuments(query(collection(firestore, 'games'), ...filters), gameSchema);
}

async function fetchScores(
  firestore: Firestore,
  access: Access,
  catalog: Catalog,
): Promise<Record<string, Score>> {
  if (!hasFeature(access, 'score')) return {};
  const scores = await fetchDocument(doc(firestore, 'scores', catalog.asOfDate), dailyScoresSchema);
  return scores?.scoresByGameId ?? {};
}

/** An import was published between the catalog read and the games query. */
export class ImportChangedError extends Error {}

/**
 * Returns the current game data and stores it, or returns null before the first import.
 * Only the catalog is read while the stored data has the same import id and access.
 */
export async function refreshGameData(
  { firestore }: FirebaseClient,
  userId: string,
  access: Access,
): Promise<GameData | null> {
  const [catalog, storedData] = await Promise.all([
    fetchDocument(doc(firestore, 'catalog', 'current'), catalogSchema),
    readStoredGameData(userId),
  ]);
  if (catalog === null) return null;

  const accessKey = getAccessKey(access);
  if (storedData?.accessKey === accessKey && storedData.catalog.importId === catalog.importId) {
    return storedData;
  }

  const [games, scoresByGameId] = await Promise.all([
    fetchGames(firestore, access),
    fetchScores(firestore, access, catalog),
  ]);
  if (games.some((game) => game.asOfDate > catalog.asOfDate)) {
    throw new ImportChangedError(`The games are newer than import ${catalog.importId}`);
  }

  const gameData = { accessKey, catalog, games, scoresByGameId };
  await writeOptionalValue(getStorageKey(userId), gameData);
  return gameData;
}
