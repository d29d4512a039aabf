import type { Firestore } from 'firebase-admin/firestore';
import { ImportError } from './importErrors';
import { loadSourceDirectory, type LoadOptions } from './loadSourceDirectory';
import { listHistoryPaths } from './readSourceDirectory';
import { CATALOG_PATH } from './storage/importState';
import { publishImport } from './storage/publishImport';
import { recordRun, type RunResult } from './storage/recordRun';

interface BackfillOptions extends LoadOptions {
  firestore: Firestore;
  directory: string;
  sourceName: string;
  now: number;
}

/** Fills an empty database from a directory of the state's files. Fires no alert. */
export function runBackfill(options: BackfillOptions): Promise<RunResult> {
  const { firestore, directory, sourceName, isHistoryOnly } = options;
  return recordRun({ ...options, source: directory }, async (progress) => {
    const catalog = await firestore.doc(CATALOG_PATH).get();
    if (catalog.exists) {
      throw new ImportError(
        `A backfill needs an empty database, but it has data as of ${catalog.get('asOfDate')}`,
      );
    }
    if (isHistoryOnly && (await listHistoryPaths(directory)).length === 0) return;

    const sourceData = await loadSourceDirectory(directory, options);
    progress.asOfDate = sourceData.asOfDate;
    progress.warnings = sourceData.warnings;
    progress.writeCount = await publishImport(firestore, {
      importId: progress.importId,
      previous: null,
      next: { ...sourceData, sourceName },
      earlierDays: sourceData.daySummaries.slice(0, -1),
      events: [],
    });
  });
}
