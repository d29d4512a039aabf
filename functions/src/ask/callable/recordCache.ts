import { loadRecords, type LoadedRecords } from './loadRecords';

/** Holds the promise, so that concurrent calls share one load. */
let cacheEntry: { importId: string; records: Promise<LoadedRecords> } | null = null;

/** Returns the records of importId, or of an import published since. A failed load is not cached. */
export function getRecords(importId: string): Promise<LoadedRecords> {
  if (cacheEntry?.importId === importId) return cacheEntry.records;

  const records = loadRecords().catch((error: unknown) => {
    if (cacheEntry?.importId === importId) cacheEntry = null;
    throw error;
  });
  cacheEntry = { importId, records };
  return records;
}
