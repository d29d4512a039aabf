import { Readable } from 'node:stream';
import { renderDetailPage } from '../../../dev/sample-site/formats/renderDetailPage';
import { renderPrizeReport } from '../../../dev/sample-site/formats/renderPrizeReport';
import { getClaimsFileName, getDetailFileName } from '../../../dev/sample-site/formats/siteLayout';
import { runImport } from '../../../functions/src/import/runImport';
import { buildGameWithTopPrizes } from '../../support/applyReports';
import { buildClaimRow } from '../../support/buildClaimRow';
import { buildGame } from '../../support/buildGame';
import { resetEmulators } from '../../support/emulators';
import { startHttpServer } from '../../support/startHttpServer';
import { readCollection, readDocument, readImportDocuments, serveSite } from './importFixture';

const asOfDate = '2026-06-02';
const games = [buildGameWithTopPrizes(1, { asOfDate }), buildGame({ gameNumber: 1002, asOfDate })];
const SITE = { asOfDate, games, claims: [buildClaimRow()] };

const sendText = (text) => (_, response) => response.end(text);
const sendStatus = (status) => (_, response) => response.writeHead(status).end();

function send100Megabytes(_, response) {
  Readable.from(Array(100).fill(Buffer.alloc(1_000_000))).pipe(response);
}

async function redirectOffOrigin(_, response) {
  const otherUrl = await startHttpServer(sendText(renderPrizeReport(games, asOfDate)));
  response.writeHead(302, { Location: otherUrl }).end();
}

beforeEach(async () => {
  await resetEmulators();
  await runImport((await serveSite({ asOfDate: '2026-06-01', games: [buildGame()] })).options);
});

test.each([
  ['hangs', jest.fn(), 'timed out', { requestTimeout: 100 }],
  ['returns 500', sendStatus(500), 'HTTP status 500', {}],
  ['redirects off the origin', redirectOffOrigin, 'off the origin', {}],
  ['has 100 MB', send100Megabytes, 'exceeds the limit', {}],
  ['is an error page', sendText('<h1>Maintenance</h1>'), 'Maintenance', {}],
  ['is truncated', sendText(renderPrizeReport(games, asOfDate).slice(0, -20)), 'truncated', {}],
  ['is older', sendText(renderPrizeReport(games, '2026-05-31')), 'older than', {}],
  ['is from the future', sendText(renderPrizeReport(games, '2026-07-01')), 'in the future', {}],
])('a report that %s fails the run and changes nothing', async (_, listener, cause, timings) => {
  const documents = await readImportDocuments();
  const { options } = await serveSite(SITE, { 'scratchoff.csv': listener });
  const downloadTimings = { ...options.downloadTimings, ...timings };

  await expect(runImport({ ...options, downloadTimings })).rejects.toThrow(cause);

  expect(await readImportDocuments()).toEqual(documents);
  expect(await readCollection('importRuns')).toContainEqual(
    expect.objectContaining({ outcome: 'failed', error: expect.stringContaining(cause) }),
  );
});

describe.each([
  ['a list that returns 500', 'all.html', sendStatus(500)],
  ['a list that is an error page', 'all.html', sendText('<h1>Maintenance</h1>')],
  ['a detail page that returns 500', getDetailFileName(1002), sendStatus(500)],
  [
    "another game's detail page",
    getDetailFileName(1002),
    sendText(renderDetailPage(buildGame({ overallOdds: 9 }), asOfDate)),
  ],
  ['a claims file that returns 404', getClaimsFileName(1001), sendStatus(404)],
  ['a claims file that is an error page', getClaimsFileName(1001), sendText('<h1>Error</h1>')],
])('%s', (_, fileName, listener) => {
  let result;

  beforeEach(async () => {
    result = await runImport((await serveSite(SITE, { [fileName]: listener })).options);
  });

  test('does not block the counts, keeps the stored values and warns', async () => {
    expect(await readDocument('games/1001')).toEqual(games[0]);
    expect(result.warnings).toEqual([expect.stringContaining(fileName)]);
  });

  test('is made up for by the next run', async () => {
    await runImport((await serveSite(SITE)).options);

    expect(await readCollection('games')).toEqual(games);
    expect(await readCollection('claims')).toHaveLength(1);
    expect(await readDocument(`snapshots/${asOfDate}`)).toMatchObject({
      claimsCount: 1,
      launchedGameIds: ['1002'],
    });
  });
});
