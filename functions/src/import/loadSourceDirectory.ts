import path from 'node:path';
import type { IsoDate } from '@prizetally/domain/dates';
import type { GameDailySeries } from '@prizetally/domain/gameDaily';
import type { DailyScores } from '@prizetally/domain/score';
import type { Snapshot, SnapshotDetail } from '@prizetally/domain/snapshot';
import { calculateDailyScores } from '../scores/calculateDailyScores';
import { summarizeDay, type DaySummary } from '../scores/summarizeDay';
import { getTexasDate } from '../texasTime';
import {
  applyClaimsReports,
  EMPTY_CLAIM_STATE,
  type ClaimState,
} from './claims/applyClaimsReports';
import { buildDownloadDates, type ClaimsDownloadDates } from './claims/selectClaimsDownloads';
import { appendGameDailies } from './games/appendGameDailies';
import { applyPrizeReport, type ReportInput } from './games/applyPrizeReport';
import type { GameState } from './games/gameState';
import { ImportError } from './importErrors';
import type { GameEvent } from './importEvents';
import { parsePrizeReport } from './parse/parsePrizeReport';
import {
  listHistoryPaths,
  readClaimsReports,
  readGamePages,
  readSourceFile,
} from './readSourceDirectory';
import { PRIZE_REPORT_FILE_NAME } from './sourceFiles';

interface ReportSeries extends GameState {
  dailySeries: GameDailySeries[];
  /** One per as-of date, oldest first. */
  daySummaries: DaySummary[];
  /** The events of every report, as if each had been imported on its own day. */
  events: (GameEvent & { asOfDate: IsoDate })[];
  warnings: string[];
}

interface SourceData extends ReportSeries, ClaimState {
  /** The scores of asOfDate. */
  scoresByGameId: DailyScores['scoresByGameId'];
  snapshots: Snapshot[];
  snapshotDetails: SnapshotDetail[];
  claimsDownloadDates: ClaimsDownloadDates;
}

export interface LoadOptions {
  /** Epoch milliseconds. A report dated after this instant's day in Texas is refused. */
  now?: number;
  /** Stops before scratchoff.csv, which a daily import can then read. */
  isHistoryOnly?: boolean;
}

async function applyReportFiles(
  reportPaths: string[],
  gamePages: Omit<ReportInput, 'report'>,
  today: IsoDate,
): Promise<ReportSeries> {
  let gameState: GameState | null = null;
  let dailySeries: GameDailySeries[] = [];
  const summariesByDate = new Map<IsoDate, DaySummary>();
  const events: ReportSeries['events'] = [];
  const warnings: string[][] = [];

  for (const reportPath of reportPaths) {
    const report = parsePrizeReport(await readSourceFile(reportPath), today);
    const result = applyPrizeReport(gameState, { report, ...gamePages });
    gameState = result.gameState;
    dailySeries = appendGameDailies(dailySeries, gameState);
    summariesByDate.set(report.asOfDate, summarizeDay(gameState));
    events.push(...result.events.map((event) => ({ ...event, asOfDate: report.asOfDate })));
    warnings.push(result.warnings);
  }
  if (!gameState) throw new ImportError('The directory holds no report to apply');
  const daySummaries = [...summariesByDate.values()];
  return { ...gameState, dailySeries, daySummaries, events, warnings: warnings.flat() };
}

/** Imports a directory of the state's files in memory. Throws ImportError for an unusable report. */
export async function loadSourceDirectory(
  directory: string,
  { now = Date.now(), isHistoryOnly = false }: LoadOptions = {},
): Promise<SourceData> {
  const fileWarnings: string[] = [];
  const reportPaths = await listHistoryPaths(directory);
  if (!isHistoryOnly) reportPaths.push(path.join(directory, PRIZE_REPORT_FILE_NAME));
  const gamePages = await readGamePages(directory, fileWarnings);
  const series = await applyReportFiles(reportPaths, gamePages, getTexasDate(now));
  const claimsReports = await readClaimsReports(directory, series.games, fileWarnings);

  return {
    ...series,
    ...applyClaimsReports(EMPTY_CLAIM_STATE, claimsReports),
    scoresByGameId: calculateDailyScores(series).scoresByGameId,
    snapshots: series.daySummaries.map((day) => day.snapshot),
    snapshotDetails: series.daySummaries.map((day) => day.snapshotDetail),
    claimsDownloadDates: buildDownloadDates(claimsReports, series.asOfDate),
    warnings: [...new Set([...series.warnings, ...fileWarnings])],
  };
}
