import type { Firestore } from 'firebase-admin/firestore';
import { getTexasDate } from '../texasTime';
import { createDownloader, type DownloadTimings } from './download/createDownloader';
import { downloadNextState } from './download/downloadNextState';
import { appendGameDailies } from './games/appendGameDailies';
import { loadDailySeries, loadPublishedState } from './storage/loadPublishedState';
import { publishImport } from './storage/publishImport';
import { recordRun, type RunProgress, type RunResult } from './storage/recordRun';

export interface ImportOptions {
  firestore: Firestore;
  baseUrl: string;
  sourceName: string;
  /** Epoch milliseconds. */
  now: number;
  /** The game whose reported rows the operator has confirmed, risen counts included. */
  acceptedGameNumber?: number;
  downloadTimings?: Partial<DownloadTimings>;
}

async function importReport(options: ImportOptions, progress: RunProgress): Promise<void> {
  const { firestore, sourceName, now, acceptedGameNumber } = options;
  const downloader = createDownloader(options.baseUrl, options.downloadTimings);
  const previous = await loadPublishedState(firestore);
  const { state, events } = await downloadNextState(
    downloader,
    { previous, today: getTexasDate(now), acceptedGameNumber },
    progress.warnings,
  ).finally(() => {
    progress.requestCount = downloader.getRequestCount();
  });
  progress.asOfDate = state.asOfDate;

  const storedSeries = await loadDailySeries(firestore, previous?.games ?? [], state);
  progress.writeCount = await publishImport(firestore, {
    importId: progress.importId,
    previous: previous && { ...previous, dailySeries: storedSeries },
    next: { ...state, sourceName, dailySeries: appendGameDailies(storedSeries, state) },
    earlierDays: [],
    events,
  });
}

/** Imports the source's current report. A run that throws leaves the previous import as it was. */
export function runImport(options: ImportOptions): Promise<RunResult> {
  return recordRun({ ...options, source: options.baseUrl }, (progress) =>
    importReport(options, progress),
  );
}
