import { STATE_SOURCE_NAME } from '@prizetally/domain/catalog';
import { addDays, type IsoDate } from '@prizetally/domain/dates';
import { isOpenGame, type Game } from '@prizetally/domain/game';
import type { ClaimRow } from '../../dev/sample-site/claimRow';
import { startSiteServer } from '../../dev/sample-site/siteServer';
import { writeSiteFiles } from '../../dev/sample-site/writeSiteFiles';
import { countClaimedTopPrizes } from '../../functions/src/import/games/gameState';
import { runImport } from '../../functions/src/import/runImport';
import type { RunResult } from '../../functions/src/import/storage/recordRun';
import { getEndOfTexasDay, getTexasDate } from '../../functions/src/texasTime';
import { adminFirestore } from './emulators';
import { withTemporaryDirectory } from './withTemporaryDirectory';

export { buildClaimRow } from './buildClaimRow';

interface GameData {
  games: readonly Game[];
  claims?: readonly ClaimRow[];
  asOfDate?: IsoDate;
}

/** Returns yesterday's date in Texas. */
export function getDefaultAsOfDate(): IsoDate {
  return addDays(getTexasDate(Date.now()), -1);
}

/** The importer downloads claims only for claimed top prizes, so surplus rows could be skipped. */
function assertClaimsAreCounted(games: readonly Game[], claims: readonly ClaimRow[]): void {
  for (const gameNumber of new Set(claims.map((claim) => claim.gameNumber))) {
    const game = games.find((candidate) => candidate.gameNumber === gameNumber);
    const claimedCount = game ? countClaimedTopPrizes(game) : 0;
    const rowCount = claims.filter((claim) => claim.gameNumber === gameNumber).length;
    if (rowCount > claimedCount) {
      throw new Error(
        `Game ${gameNumber}: the row count in claims (${rowCount}) must not exceed ` +
          `total - remaining of its top tier in games (${claimedCount})`,
      );
    }
  }
}

function importSite(gameData: Required<GameData>): Promise<RunResult> {
  return withTemporaryDirectory(async (directory) => {
    await writeSiteFiles({ outputDirectory: directory, ...gameData });
    const server = await startSiteServer({ directory });
    return runImport({
      firestore: adminFirestore,
      baseUrl: server.baseUrl,
      sourceName: STATE_SOURCE_NAME,
      now: getEndOfTexasDay(gameData.asOfDate),
    }).finally(server.close);
  });
}

/** The importer knows a closed game only from a report that precedes its closeDate. */
async function importBaselineForClosedGames(
  games: readonly Game[],
  claims: readonly ClaimRow[],
): Promise<void> {
  const closedGames = games.filter((game) => !isOpenGame(game));
  if (closedGames.length === 0) return;
  if ((await adminFirestore.doc('catalog/current').get()).exists) return;

  const [firstCloseDate] = closedGames.map(getRequiredCloseDate).sort();
  await importSite({
    games: games.map((game) => ({ ...game, status: 'active' })),
    claims,
    asOfDate: addDays(firstCloseDate, -1),
  });
}

function getRequiredCloseDate({ gameNumber, closeDate }: Game): IsoDate {
  if (closeDate === null) throw new Error(`Game ${gameNumber}: status "closed" needs a closeDate`);
  return closeDate;
}

/**
 * Serves `games` and `claims` in the state's formats and runs the real importer on the emulator.
 * The first call is the baseline; a call with a later asOfDate imports that day, with its events.
 * A first call with a closed game also imports the day before the earliest closeDate.
 */
export async function seedGameData({
  games,
  claims = [],
  asOfDate = getDefaultAsOfDate(),
}: GameData): Promise<RunResult> {
  assertClaimsAreCounted(games, claims);
  await importBaselineForClosedGames(games, claims);
  return importSite({ games, claims, asOfDate });
}
