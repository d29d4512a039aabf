import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addDays, type IsoDate } from '@prizetally/domain/dates';
import { buildDailyGames } from './data/buildDailyGames';
import { GAME_DEFINITIONS } from './data/gameDefinitions';
import { simulateGame } from './data/gameSimulation';
import { generateClaims } from './data/generateClaims';
import { generateRetailers } from './data/generateRetailers';
import { renderPrizeReport } from './formats/renderPrizeReport';
import { writeSiteFiles } from './writeSiteFiles';

const HISTORY_DAY_COUNT = 183;

interface SampleSiteOptions {
  /** A new or empty directory: reports left from another asOfDate would contradict these. */
  outputDirectory: string;
  asOfDate: IsoDate;
}

async function createEmptyDirectory(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const fileNames = await readdir(outputDirectory);
  if (fileNames.length > 0) {
    throw new Error(`outputDirectory must be empty, received "${outputDirectory}"`);
  }
}

/**
 * Writes a source directory of invented games, with six months of earlier reports in history/.
 * Every asOfDate gives the same figures; only the dates shift.
 */
export async function generateSampleSite({
  outputDirectory,
  asOfDate,
}: SampleSiteOptions): Promise<void> {
  await createEmptyDirectory(outputDirectory);
  const simulations = GAME_DEFINITIONS.map(simulateGame);
  const retailers = generateRetailers();
  await writeSiteFiles({
    outputDirectory,
    asOfDate,
    games: buildDailyGames(simulations, asOfDate, 0),
    claims: simulations.flatMap((simulation) => generateClaims(simulation, retailers, asOfDate)),
  });

  const historyDirectory = path.join(outputDirectory, 'history');
  await mkdir(historyDirectory);
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset < 0; dayOffset++) {
    const reportDate = addDays(asOfDate, dayOffset);
    await writeFile(
      path.join(historyDirectory, `scratchoff-${reportDate}.csv`),
      renderPrizeReport(buildDailyGames(simulations, asOfDate, dayOffset), reportDate),
    );
  }
}
