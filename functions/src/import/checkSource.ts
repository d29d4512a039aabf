import { statSync } from 'node:fs';
import type { IsoDate } from '@prizetally/domain/dates';
import {
  calculateValueRatio,
  estimatePercentSold,
  estimateProfitOdds,
  estimateRemainingTickets,
  estimateReturnPerDollar,
  estimateTopPrizeOdds,
  sumRemainingValue,
} from '@prizetally/domain/figures';
import { getClaimDeadline, type Game } from '@prizetally/domain/game';
import type { Score } from '@prizetally/domain/score';
import { calculateDailyScores } from '../scores/calculateDailyScores';
import { getTexasDate } from '../texasTime';
import { EMPTY_CLAIM_STATE, type ClaimState } from './claims/applyClaimsReports';
import { applyPrizeReport } from './games/applyPrizeReport';
import type { GameState } from './games/gameState';
import { loadSourceDirectory } from './loadSourceDirectory';
import { parsePrizeReport } from './parse/parsePrizeReport';
import { readSourceFile } from './readSourceDirectory';

type GameFigures = Record<string, string | number | null>;
type CheckedData = GameState & ClaimState & { warnings: string[] };

interface SourceCheck {
  asOfDate: IsoDate;
  games: GameFigures[];
  storeCount: number;
  claimCount: number;
  warnings: string[];
}

function roundFigure(value: number | null, maximumFractionDigits: number): number | null {
  if (value === null) return null;
  const options = { maximumFractionDigits, roundingMode: 'halfEven', useGrouping: false } as const;
  return Number(value.toLocaleString('en-US', options));
}

function buildGameFigures(game: Game, score: Score | undefined): GameFigures {
  return {
    gameNumber: game.gameNumber,
    name: game.name,
    price: game.price,
    status: game.status,
    overallOdds: game.overallOdds,
    startDate: game.startDate,
    closeDate: game.closeDate,
    claimDeadline: getClaimDeadline(game),
    topPrizeAmount: game.topPrizeAmount,
    topPrizesTotal: game.topPrizesTotal,
    topPrizesRemaining: game.topPrizesRemaining,
    totalRemainingValue: sumRemainingValue(game),
    remainingTickets: roundFigure(estimateRemainingTickets(game), 0),
    percentSold: roundFigure(estimatePercentSold(game), 2),
    returnPerDollar: roundFigure(estimateReturnPerDollar(game), 4),
    profitOdds: roundFigure(estimateProfitOdds(game), 2),
    topPrizeOdds: roundFigure(estimateTopPrizeOdds(game), 0),
    valueRatio: roundFigure(calculateValueRatio(game), 4),
    score: score?.total ?? null,
  };
}

async function loadReportFile(filePath: string, now: number): Promise<CheckedData> {
  const report = parsePrizeReport(await readSourceFile(filePath), getTexasDate(now));
  const result = applyPrizeReport(null, { report, gameList: null, gameDetails: [] });
  return { ...result.gameState, ...EMPTY_CLAIM_STATE, warnings: result.warnings };
}

/** Returns what an import of a directory, or of a single report, would publish. */
export async function checkSource(sourcePath: string, now: number): Promise<SourceCheck> {
  const isDirectory = statSync(sourcePath, { throwIfNoEntry: false })?.isDirectory();
  const data = isDirectory
    ? await loadSourceDirectory(sourcePath, { now })
    : await loadReportFile(sourcePath, now);
  const { scoresByGameId } = calculateDailyScores(data);
  return {
    asOfDate: data.asOfDate,
    games: data.games.map((game) => buildGameFigures(game, scoresByGameId[game.id])),
    storeCount: data.stores.length,
    claimCount: data.claims.length,
    warnings: data.warnings,
  };
}
