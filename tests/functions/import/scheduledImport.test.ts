import * as logger from 'firebase-functions/logger';
import { createImportFunctions } from '../../../functions/src/import/importFunctions';
import { runScheduledImport } from '../../../functions/src/import/runScheduledImport';
import { buildGame } from '../../support/buildGame';
import { resetEmulators } from '../../support/emulators';
import { readDocument, serveSite } from './importFixture';

jest.mock('firebase-functions/logger');

async function runAt(texasTime, asOfDate, listenersByFileName) {
  const site = await serveSite({ asOfDate, games: [buildGame()] }, listenersByFileName);
  await runScheduledImport({ ...site.options, now: Date.parse(`${texasTime}-05:00`) });
  return site.requestedFileNames;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await resetEmulators();
});

test('is scheduled hourly from 06:00 in Texas', () => {
  expect(createImportFunctions().importDaily.__endpoint.scheduleTrigger).toMatchObject({
    schedule: '0 6-23 * * *',
    timeZone: 'America/Chicago',
  });
});

test('imports a late report in a later hour', async () => {
  await runAt('2026-06-03T06:00', '2026-06-01');
  await runAt('2026-06-03T07:00', '2026-06-02');

  expect(await readDocument('catalog/current')).toMatchObject({ asOfDate: '2026-06-02' });
});

test("makes no request once yesterday's report is published, even after midnight UTC", async () => {
  await runAt('2026-06-03T06:00', '2026-06-02');

  expect(await runAt('2026-06-03T23:00', '2026-06-02')).toEqual([]);
});

test('logs the warnings of a run', async () => {
  await runAt('2026-06-03T06:00', '2026-06-02', { 'all.html': (_, response) => response.end() });

  expect(logger.write.mock.calls).toMatchObject([
    [
      {
        severity: 'WARNING',
        outcome: 'published',
        warnings: [expect.stringContaining('all.html')],
      },
    ],
  ]);
});

test('logs the cause of a failure, and rethrows it', async () => {
  await expect(runAt('2026-06-03T06:00', '2026-06-04')).rejects.toThrow('in the future');

  expect(logger.write.mock.calls).toMatchObject([
    [{ severity: 'ERROR', error: expect.stringContaining('in the future') }],
  ]);
});
