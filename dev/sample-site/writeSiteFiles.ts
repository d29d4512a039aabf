import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { IsoDate } from '@prizetally/domain/dates';
import type { Game } from '@prizetally/domain/game';
import type { ClaimRow } from './claimRow';
import { renderClaimsReport } from './formats/renderClaimsReport';
import { renderDetailPage } from './formats/renderDetailPage';
import { renderGameList } from './formats/renderGameList';
import { renderPrizeReport } from './formats/renderPrizeReport';
import { getClaimsFileName, getDetailFileName } from './formats/siteLayout';

interface SiteFilesOptions {
  outputDirectory: string;
  asOfDate: IsoDate;
  games: readonly Game[];
  claims?: readonly ClaimRow[];
}

/**
 * Writes one day of the state's site, replacing files of the same name. As on that site, a closed
 * game keeps only its detail page and claims file, a promotional game has neither a list row nor a
 * detail page, and a game without claims has no claims file.
 */
export async function writeSiteFiles({
  outputDirectory,
  asOfDate,
  games,
  claims = [],
}: SiteFilesOptions): Promise<void> {
  const textByFileName = new Map([
    ['scratchoff.csv', renderPrizeReport(games, asOfDate)],
    ['all.html', renderGameList(games, asOfDate)],
  ]);
  for (const game of games.filter(({ isPromotional }) => !isPromotional)) {
    textByFileName.set(getDetailFileName(game.gameNumber), renderDetailPage(game, asOfDate));
  }
  for (const gameNumber of new Set(claims.map((claim) => claim.gameNumber))) {
    const gameClaims = claims.filter((claim) => claim.gameNumber === gameNumber);
    textByFileName.set(getClaimsFileName(gameNumber), renderClaimsReport(gameClaims));
  }

  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, text] of textByFileName) {
    await writeFile(path.join(outputDirectory, fileName), text);
  }
}
