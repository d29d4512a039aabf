import { readFileSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { writeSiteFiles } from '../../../dev/sample-site/writeSiteFiles';
import { buildGameWithTopPrizes } from '../../../tests/support/applyReports';
import { describeWithLotteryData, getLotteryDataPath } from '../../../tests/support/lotteryData';
import { runNpmScript } from '../../../tests/support/runNpmScript';
import { withTemporaryDirectory } from '../../../tests/support/withTemporaryDirectory';

/** Writes a site whose one game is 365 days old, and checks the path that getSourcePath returns. */
function checkSite(topPrizesRemaining, getSourcePath = (directory) => directory) {
  const games = [buildGameWithTopPrizes(topPrizesRemaining, { startDate: '2024-06-01' })];
  return withTemporaryDirectory(async (outputDirectory) => {
    await writeSiteFiles({ outputDirectory, asOfDate: '2025-06-01', games });
    return runNpmScript('import:check', [getSourcePath(outputDirectory)]);
  });
}

test("prints a directory's figures", async () => {
  const { stdout } = await checkSite(2);

  expect(JSON.parse(stdout)).toMatchObject({
    asOfDate: '2025-06-01',
    games: [{ remainingTickets: 504, valueRatio: 1.3272, returnPerDollar: 0.7857, score: 90 }],
    storeCount: 0,
    claimCount: 0,
    warnings: [],
  });
});

test('prints a capped score and no top prize odds when no top prize remains', async () => {
  const { stdout } = await checkSite(0);

  expect(JSON.parse(stdout).games).toMatchObject([
    { topPrizesTotal: 2, topPrizeOdds: null, score: 20 },
  ]);
});

test('prints null for the figures that a single report cannot give', async () => {
  const { stdout } = await checkSite(2, (directory) => path.join(directory, 'scratchoff.csv'));

  expect(JSON.parse(stdout).games).toMatchObject([
    { valueRatio: 1.3272, overallOdds: null, remainingTickets: null, score: null },
  ]);
});

test.each([
  [200, 'scratchoff.csv is truncated'],
  [100_000_000, 'exceeds the limit'],
])('fails with the cause for a report resized to %d bytes', async (byteCount, expectedCause) => {
  const result = await checkSite(2, (directory) => {
    truncateSync(path.join(directory, 'scratchoff.csv'), byteCount);
    return directory;
  });

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedCause),
  });
});

test('fails with the cause for a path that does not exist', async () => {
  const result = await checkSite(2, (directory) => path.join(directory, 'absent'));

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no such file') });
});

describeWithLotteryData("on the state's files", () => {
  let output;

  beforeAll(async () => {
    output = JSON.parse((await runNpmScript('import:check', [getLotteryDataPath('site')])).stdout);
  });

  test('matches every cell of the 77 independently calculated rows', () => {
    const expectedGames = parse(readFileSync(getLotteryDataPath('expected-figures.csv')), {
      columns: true,
      cast: (text, { column }) => {
        if (text === '') return null;
        return column === 'name' || Number.isNaN(Number(text)) ? text : Number(text);
      },
    });

    expect(expectedGames).toHaveLength(77);
    expect(output.games.filter((game) => game.status !== 'closed')).toEqual(expectedGames);
  });

  test('reads every claim without a warning', () => {
    expect(output).toMatchObject({ asOfDate: '2027-01-01', claimCount: 26_740, warnings: [] });
  });
});
