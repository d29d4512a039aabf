import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { loadSourceDirectory } from '@prizetally/functions/src/import/loadSourceDirectory';
import { buildClaimRow } from '../../tests/support/buildClaimRow';
import { buildGame } from '../../tests/support/buildGame';
import { withTemporaryDirectory } from '../../tests/support/withTemporaryDirectory';
import { getDetailFileName } from './formats/siteLayout';
import { writeSiteFiles } from './writeSiteFiles';

const AS_OF_DATE = '2026-06-01';
const NAME_WITH_SYMBOLS = '"Lotería", <b>Ca$h</b> & More®';

function writeAndRead(siteData, readDirectory) {
  return withTemporaryDirectory(async (outputDirectory) => {
    await writeSiteFiles({ outputDirectory, asOfDate: AS_OF_DATE, ...siteData });
    return readDirectory(outputDirectory);
  });
}

function writeAndReadFile(siteData, fileName) {
  return writeAndRead(siteData, (directory) => readFile(path.join(directory, fileName), 'utf8'));
}

test("writes scratchoff.csv with the state's quoting, order and empty zero", async () => {
  const games = [buildGame({ status: 'closing', closeDate: '2026-07-04' })];

  const text = await writeAndReadFile({ games }, 'scratchoff.csv');

  expect(text.split('\r\n')).toEqual([
    '"Scratch-Off Prizes as of 06/01/2026"',
    '"Game Number","Game Name","Game Close Date","Ticket Price","Prize Level","Total Prizes in Level","Prizes Claimed"',
    '1001,"Bluebonnet Bucks","07/04/2026",5,"5","200",100',
    '1001,"Bluebonnet Bucks","07/04/2026",5,"20","48",24',
    '1001,"Bluebonnet Bucks","07/04/2026",5,"500","2",',
    '1001,"Bluebonnet Bucks","07/04/2026",5,"TOTAL","250",124',
    '',
  ]);
});

test("writes a game's own claims to its file, newest first", async () => {
  const claims = [
    buildClaimRow({ claimDate: '2025-12-31', packNumber: 7 }),
    buildClaimRow({ gameNumber: 1002 }),
    buildClaimRow({ claimDate: '2026-01-02', packNumber: 8, storeName: 'OLD MILL, LLC' }),
  ];

  const text = await writeAndReadFile({ games: [], claims }, 'retailerswhosoldtopprizes1001.csv');

  expect(text.split('\r\n').slice(1)).toEqual([
    '"01/02/26","OLD MILL, LLC","100 MAIN ST","HOUSTON","77002",8,1',
    '"12/31/25","SUNRISE FOOD MART","100 MAIN ST","HOUSTON","77002",7,1',
    '',
  ]);
});

test.each(['all.html', getDetailFileName(1001)])('escapes a name in %s', async (fileName) => {
  const text = await writeAndReadFile(
    { games: [buildGame({ name: NAME_WITH_SYMBOLS })] },
    fileName,
  );

  expect(text).toContain('&lt;b&gt;Ca$h&lt;/b&gt; &amp; More®');
  expect(text).not.toContain('<b>');
});

test.each(['scratchoff.csv', 'all.html'])('omits a closed game from %s', async (fileName) => {
  const games = [buildGame({ status: 'closed', closeDate: AS_OF_DATE })];

  expect(await writeAndReadFile({ games }, fileName)).not.toContain('Bluebonnet Bucks');
});

test('writes no detail page or claims file for a promotional game without claims', async () => {
  const fileNames = await writeAndRead({ games: [buildGame({ isPromotional: true })] }, readdir);

  expect(fileNames.toSorted()).toEqual(['all.html', 'scratchoff.csv']);
});

test.each([
  { name: NAME_WITH_SYMBOLS },
  { status: 'closing', closeDate: '2026-07-04' },
  { startDate: null },
  { overallOdds: null, ticketsPrinted: null, packSize: null, packGuarantee: null },
])('the importer reads back a game with %j', async (overrides) => {
  const games = [buildGame({ asOfDate: AS_OF_DATE, ...overrides })];

  const sourceData = await writeAndRead({ games }, (directory) =>
    loadSourceDirectory(directory, { now: Date.parse('2026-06-02T12:00:00Z') }),
  );

  expect(sourceData.games).toEqual(games);
});
