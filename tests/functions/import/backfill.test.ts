import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { renderPrizeReport } from '../../../dev/sample-site/formats/renderPrizeReport';
import { writeSiteFiles } from '../../../dev/sample-site/writeSiteFiles';
import { runBackfill } from '../../../functions/src/import/runBackfill';
import { runImport } from '../../../functions/src/import/runImport';
import { buildGameWithTopPrizes } from '../../support/applyReports';
import { buildClaimRow } from '../../support/buildClaimRow';
import { resetEmulators } from '../../support/emulators';
import { withTemporaryDirectory } from '../../support/withTemporaryDirectory';
import {
  COMMON_OPTIONS,
  interruptTransaction,
  readCollection,
  readComparableDocuments,
  serveSite,
} from './importFixture';

const claims = [buildClaimRow(), buildClaimRow()];
const DAYS = [
  { asOfDate: '2026-06-01', games: [buildGameWithTopPrizes(2)], claims },
  { asOfDate: '2026-06-02', games: [buildGameWithTopPrizes(1)], claims },
  { asOfDate: '2026-06-04', games: [buildGameWithTopPrizes(0)], claims },
];

function backfillDays(days, options = {}) {
  return withTemporaryDirectory(async (directory) => {
    await writeSiteFiles({ outputDirectory: directory, ...days.at(-1) });
    mkdirSync(path.join(directory, 'history'));
    for (const { asOfDate, games } of days.slice(0, -1)) {
      const reportPath = path.join(directory, `history/scratchoff-${asOfDate}.csv`);
      writeFileSync(reportPath, renderPrizeReport(games, asOfDate));
    }
    return runBackfill({ ...COMMON_OPTIONS, directory, ...options });
  });
}

async function crashBackfillAfterStaging() {
  interruptTransaction(2, () => Promise.reject(new Error('Simulated crash')));
  await expect(backfillDays(DAYS)).rejects.toThrow('Simulated crash');
  expect(await readCollection('snapshots')).toHaveLength(2);
}

beforeEach(resetEmulators);

test('writes the same documents as importing day by day', async () => {
  await backfillDays(DAYS);
  const backfilledDocuments = await readComparableDocuments();
  await resetEmulators();

  for (const day of DAYS) await runImport((await serveSite(day)).options);

  expect(backfilledDocuments).toEqual(await readComparableDocuments());
});

test('fires no event', async () => {
  await backfillDays(DAYS);

  expect(await readCollection('importEvents')).toEqual([]);
});

test('refuses a database that has data', async () => {
  await backfillDays(DAYS);

  await expect(backfillDays(DAYS)).rejects.toThrow('needs an empty database');
});

test('stops before the newest report with isHistoryOnly', async () => {
  expect(await backfillDays(DAYS, { isHistoryOnly: true })).toMatchObject({
    asOfDate: '2026-06-02',
  });
});

test('does nothing with isHistoryOnly and no history', async () => {
  expect(await backfillDays([DAYS[0]], { isHistoryOnly: true })).toMatchObject({
    outcome: 'unchanged',
  });
});

test('can be repeated after a crash', async () => {
  await crashBackfillAfterStaging();

  expect(await backfillDays(DAYS)).toMatchObject({ outcome: 'published' });
  expect(await readCollection('snapshots')).toHaveLength(3);
});

test('leaves no staged document when a first import follows its crash', async () => {
  await crashBackfillAfterStaging();

  await runImport((await serveSite(DAYS[2])).options);

  expect(await readCollection('snapshots')).toMatchObject([{ date: '2026-06-04' }]);
});
