import type { IsoDate } from '@prizetally/domain/dates';
import {
  applyClaimsReports,
  EMPTY_CLAIM_STATE,
  type ClaimState,
} from '../claims/applyClaimsReports';
import {
  buildDownloadDates,
  selectClaimsDownloads,
  type ClaimsDownloadDates,
} from '../claims/selectClaimsDownloads';
import { applyPrizeReport } from '../games/applyPrizeReport';
import type { GameState } from '../games/gameState';
import { ImportError } from '../importErrors';
import type { GameEvent } from '../importEvents';
import type { Downloader } from './createDownloader';
import { downloadClaimsReports, downloadReportInput } from './downloadSourceFiles';

export interface SourceState extends GameState, ClaimState {
  claimsDownloadDates: ClaimsDownloadDates;
}

interface DownloadOptions {
  /** Null for the first import. */
  previous: SourceState | null;
  today: IsoDate;
  acceptedGameNumber?: number;
}

/** Downloads the report and the files that `previous` lacks, and applies them. */
export async function downloadNextState(
  downloader: Downloader,
  { previous, today, acceptedGameNumber }: DownloadOptions,
  warnings: string[],
): Promise<{ state: SourceState; events: GameEvent[] }> {
  const reportOptions = { storedGames: previous?.games ?? [], today, acceptedGameNumber };
  const input = await downloadReportInput(downloader, reportOptions, warnings);
  const gameNumbers = input.report.games.map((game) => game.gameNumber);
  if (acceptedGameNumber !== undefined && !gameNumbers.includes(acceptedGameNumber)) {
    throw new ImportError(`The report has no valid rows of game ${acceptedGameNumber} to accept`);
  }
  const result = applyPrizeReport(previous, input);
  const { gameState, events } = result;
  for (const warning of result.warnings) warnings.push(warning);

  const claimState = previous ?? EMPTY_CLAIM_STATE;
  const downloadDates = previous?.claimsDownloadDates ?? {};
  const games = selectClaimsDownloads(gameState, claimState.claims, downloadDates);
  const reports = await downloadClaimsReports(downloader, games, warnings);
  const state = {
    ...gameState,
    ...applyClaimsReports(claimState, reports),
    claimsDownloadDates: { ...downloadDates, ...buildDownloadDates(reports, gameState.asOfDate) },
  };
  return { state, events };
}
