import { writeSiteFiles } from '../../../dev/sample-site/writeSiteFiles';
import { runImport } from '../../../functions/src/import/runImport';
import { buildGameWithTopPrizes } from '../../support/applyReports';
import { createTestAccount } from '../../support/createTestAccount';
import { resetEmulators } from '../../support/emulators';
import { runNpmScript } from '../../support/runNpmScript';
import { withTemporaryDirectory } from '../../support/withTemporaryDirectory';
import { readDocument, serveSite } from './importFixture';

const SITE = { asOfDate: '2025-07-01', games: [buildGameWithTopPrizes(2)] };

const runOperator = (...commandArguments) => runNpmScript('operator', commandArguments);

beforeEach(resetEmulators);

test('import publishes the report and prints the run', async () => {
  const { options } = await serveSite(SITE);

  const { stdout, exitCode } = await runOperator('import', '--base-url', options.baseUrl);

  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({ outcome: 'published', asOfDate: SITE.asOfDate });
});

test('backfill fills the database from a directory', async () => {
  await withTemporaryDirectory(async (outputDirectory) => {
    await writeSiteFiles({ outputDirectory, ...SITE });
    await runOperator('backfill', outputDirectory, '--source-name', 'Saved files');
  });

  expect(await readDocument('catalog/current')).toMatchObject({ sourceName: 'Saved files' });
});

test('accept-rise publishes a reprint', async () => {
  await runImport((await serveSite(SITE)).options);
  const { options } = await serveSite({
    ...SITE,
    games: [buildGameWithTopPrizes(6, { total: 6 })],
  });

  await runOperator('accept-rise', '1001', '--base-url', options.baseUrl);

  expect(await readDocument('games/1001')).toMatchObject({ topPrizesRemaining: 6 });
});

test('accept-rise names a game that is not in the report', async () => {
  const { options } = await serveSite(SITE);

  expect(await runOperator('accept-rise', '9999', '--base-url', options.baseUrl)).toMatchObject({
    exitCode: 1,
    stderr: 'error: The report has no valid rows of game 9999 to accept\n',
  });
});

test('grant-tier gives an account a tier', async () => {
  const { userId, email } = await createTestAccount({ tier: 'none' });

  await runOperator('grant-tier', email, 'silver', '--days', '7', '--price-point', '10');

  expect(await readDocument(`users/${userId}`)).toMatchObject({ tier: 'silver', pricePoint: 10 });
});

test.each([
  [['backfill', 'saved-files'], 'FIRESTORE_EMULATOR_HOST'],
  [['grant-tier', 'not-an-address', 'gold'], 'FIREBASE_AUTH_EMULATOR_HOST'],
])('%j refuses to start without a credentials file or %s', async (commandArguments, variable) => {
  const environment = { [variable]: undefined, GOOGLE_APPLICATION_CREDENTIALS: undefined };

  const result = await runNpmScript('operator', commandArguments, environment);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(variable) });
});
