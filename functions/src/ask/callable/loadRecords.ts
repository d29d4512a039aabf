import { catalogSchema, type Catalog } from '@prizetally/domain/catalog';
import { claimPageSchema, unpackClaimPages } from '@prizetally/domain/claimPages';
import { gameSchema } from '@prizetally/domain/game';
import { indexById } from '@prizetally/domain/indexById';
import { dailyScoresSchema } from '@prizetally/domain/score';
import { snapshotDetailSchema } from '@prizetally/domain/snapshot';
import type { Store } from '@prizetally/domain/store';
import { getFirestore, type Query, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { CATALOG_PATH } from '../../import/storage/importState';
import { getHistoryStartDate } from '../records/askRecords';
import { indexRecords, type IndexedRecords } from '../records/indexRecords';

/** Bounds the reads of a cold start. It leaves out only games that closed years ago. */
const MAX_GAME_COUNT = 320;

export interface LoadedRecords {
  source: Pick<Catalog, 'asOfDate' | 'sourceName'>;
  indexedRecords: IndexedRecords;
  storesById: ReadonlyMap<string, Store>;
}

async function readRecords(transaction: Transaction): Promise<LoadedRecords> {
  async function readDocuments<Data>(query: Query, schema: z.ZodType<Data>): Promise<Data[]> {
    return (await transaction.get(query)).docs.map((document) => schema.parse(document.data()));
  }

  const firestore = getFirestore();
  const catalog = await transaction.get(firestore.doc(CATALOG_PATH));
  const { asOfDate, sourceName } = catalogSchema.parse(catalog.data());
  const gameQuery = firestore.collection('games').orderBy('asOfDate', 'desc').limit(MAX_GAME_COUNT);
  const historyQuery = firestore
    .collection('snapshotDetails')
    .where('date', '>=', getHistoryStartDate(asOfDate));
  const [games, snapshotDetails, claimPages, scores] = await Promise.all([
    readDocuments(gameQuery, gameSchema),
    readDocuments(historyQuery, snapshotDetailSchema),
    readDocuments(firestore.collection('claimPages'), claimPageSchema),
    transaction.get(firestore.collection('scores').doc(asOfDate)),
  ]);
  const { scoresByGameId } = dailyScoresSchema.parse(scores.data());
  const claimData = unpackClaimPages(claimPages);
  const records = { asOfDate, games, scoresByGameId, snapshotDetails, ...claimData };
  return {
    source: { asOfDate, sourceName },
    indexedRecords: indexRecords(records),
    storesById: indexById(claimData.stores),
  };
}

/** A read-only transaction sees one instant, so the records never mix two imports. */
export function loadRecords(): Promise<LoadedRecords> {
  return getFirestore().runTransaction(readRecords, { readOnly: true });
}
