import type { Firestore } from 'firebase-admin/firestore';
import { getTexasDate } from '../texasTime';
import { applyClaimsReports, EMPTY_CLAIM_STATE } from './claims/applyClaimsReports';
import { buildDownloadDates, selectClaimsDownloads } from './claims/selectClaimsDownloads';
import {
  createDownloader,
  type Downloader,
  type DownloadTimings,
} from './download/createDownloader';
import { downloadClaimsReports, downloadReportInput } from './download/downloadSourceFiles';
import { appendGameDailies } from './games/appendGameDailies';
import { applyPrizeReport } from './games/applyPrizeReport';
import type { GameState } from './games/gameState';
import { ImportError } from './importErrors';
import type { ImportState } from './storage/importState';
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

type ClaimFields = Pick<ImportState, 'stores' | 'claims' | 'claimsDownloadDates'>;

async function importClaims(
  downloader: Downloader,
  { stored, gameState }: { stored: ClaimFields | null; gameState: GameState },
  warnings: string[],
): Promise<ClaimFields> {
  const previous = stored ?? { ...EMPTY_CLAIM_STATE, claimsDownloadDates: {} };
  const games = selectClaimsDownloads(gameState, previous.claims, previous.claimsDownloadDates);
  const reports = await downloadClaimsReports(downloader, games, warnings);
  const downloadDates = buildDownloadDates(reports, gameState.asOfDate);
  return {
    ...applyClaimsReports(previous, reports),
    claimsDownloadDates: { ...previous.claimsDownloadDates, ...downloadDates },
  };
}

async function importReport(
  { firestore, sourceName, now, acceptedGameNumber }: ImportOptions,
  downloader: Downloader,
  progress: RunProgress,
): Promise<void> {
  const { importId, warnings } = progress;
  const stored = await loadPublishedState(firestore);
  const storedGames = stored?.games ?? [];
  const today = getTexasDate(now);
  const input = await downloadReportInput(downloader, { storedGames, today }, warnings);
  progress.asOfDate = input.report.asOfDate;
  const gameNumbers = input.report.games.map((game) => game.gameNumber);
  if (acceptedGameNumber !== undefined && !gameNumbers.includes(acceptedGameNumber)) {
    throw new ImportError(`The report has no valid rows of game ${acceptedGameNumber} to accept`);
  }

  const { gameState, events, ...result } = applyPrizeReport(stored, {
    ...input,
    acceptedGameNumber,
  });
  result.warnings.forEach((warning) => warnings.push(warning));
  const claimFields = await importClaims(downloader, { stored, gameState }, warnings);
  const storedSeries = stored ? await loadDailySeries(firestore, gameNumbers) : [];
  const dailySeries = appendGameDailies(storedSeries, gameState);

  progress.writeCount = await publishImport(firestore, {
    importId,
    previous: stored && { ...stored, dailySeries: storedSeries },
    next: { ...gameState, ...claimFields, dailySeries, sourceName },
    earlierDays: [],
    events,
  });
}

/** Imports the source's current report. A run that throws leaves the previous import as it was. */
export function runImport(options: ImportOptions): Promise<RunResult> {
  return recordRun({ ...options, source: options.baseUrl }, async (progress) => {
    const downloader = createDownloader(options.baseUrl, options.downloadTimings);
    try {
      await importReport(options, downloader, progress);
    } finally {
      progress.requestCount = downloader.getRequestCount();
    }
  });
}
