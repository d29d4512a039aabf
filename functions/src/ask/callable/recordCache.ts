import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { CATALOG_PATH } from '../../import/storage/importState';
import { loadRecords, type LoadedRecords } from './loadRecords';

/** Holds the promise, so that concurrent calls share one load. */
let cacheEntry: { importId: string; records: Promise<LoadedRecords> } | null = null;

async function readImportId(): Promise<string> {
  const firestore = getFirestore();
  const [catalog] = await firestore.getAll(firestore.doc(CATALOG_PATH), {
    fieldMask: ['importId'],
  });
  if (!catalog?.exists) throw new HttpsError('unavailable', `${CATALOG_PATH} does not exist`);
  return catalog.get('importId');
}

/** Costs one read while the published import is the cached one. A failed load is not cached. */
export async function getCurrentRecords(): Promise<LoadedRecords> {
  const importId = await readImportId();
  if (cacheEntry?.importId === importId) return cacheEntry.records;

  const records = loadRecords().catch((error: unknown) => {
    if (cacheEntry?.importId === importId) cacheEntry = null;
    throw error;
  });
  cacheEntry = { importId, records };
  return records;
}
