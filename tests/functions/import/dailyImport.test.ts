import { unpackClaimPages } from '@prizetally/domain/claimPages';
import { getDetailFileName } from '../../../dev/sample-site/formats/siteLayout';
import { runImport } from '../../../functions/src/import/runImport';
import { buildGameWithTopPrizes } from '../../support/applyReports';
import { buildClaimRow } from '../../support/buildClaimRow';
import { resetEmulators } from '../../support/emulators';
import { readCollection, readDocument, readImportDocuments, serveSite } from './importFixture';

const FIRST_DAY = {
  asOfDate: '2026-06-01',
  games: [buildGameWithTopPrizes(1)],
  claims: [buildClaimRow()],
};
const SECOND_DAY = {
  asOfDate: '2026-06-02',
  games: [buildGameWithTopPrizes(0)],
  claims: [...FIRST_DAY.claims, buildClaimRow({ claimDate: '2026-06-02', storeName: 'NEW NAME' })],
};

async function importSite(site, overrides = {}) {
  const { options, requestedFileNames } = await serveSite(site);
  return { ...(await runImport({ ...options, ...overrides })), requestedFileNames };
}

describe('the first import', () => {
  let result;

  beforeAll(async () => {
    await resetEmulators();
    result = await importSite(FIRST_DAY);
  });

  test('publishes the catalog, stale 48 hours after the end of its day in Texas', async () => {
    expect(await readDocument('catalog/current')).toEqual({
      importId: result.importId,
      asOfDate: '2026-06-01',
      staleAt: Date.parse('2026-06-04T00:00:00-05:00'),
      sourceName: 'Test source',
      games: [
        {
          id: '1001',
          gameNumber: 1001,
          name: 'Bluebonnet Bucks',
          price: 5,
          status: 'active',
          isPromotional: false,
        },
      ],
    });
  });

  test('combines the report, the list and the detail page into the game', async () => {
    expect(await readCollection('games')).toEqual(FIRST_DAY.games);
  });

  test("stores a claim with its game's price and its store's name", async () => {
    expect(await readCollection('claims')).toMatchObject([
      {
        gameId: '1001',
        amount: 500,
        price: 5,
        storeName: 'Sunrise Food Mart',
        storeCity: 'Houston',
      },
    ]);
  });

  test('packs the same stores and claims into the claim pages', async () => {
    const { stores, claims } = unpackClaimPages(await readCollection('claimPages'));

    expect(await readCollection('stores')).toEqual(stores);
    expect(await readCollection('claims')).toMatchObject(claims);
  });

  test('fires no event', async () => {
    expect(await readCollection('importEvents')).toEqual([]);
  });

  test('records the run', async () => {
    expect(await readDocument(`importRuns/${result.importId}`)).toMatchObject({
      outcome: 'published',
      asOfDate: '2026-06-01',
      requestCount: 4,
      warnings: [],
      error: null,
    });
  });
});

describe('a later import', () => {
  beforeEach(async () => {
    await resetEmulators();
    await importSite(FIRST_DAY);
  });

  test('commits its events under its importId', async () => {
    const { importId } = await importSite(SECOND_DAY);

    expect(await readDocument(`importEvents/${importId}`)).toMatchObject({
      importId,
      asOfDate: '2026-06-02',
      events: [{ type: 'topPrizeClaimed' }, { type: 'lastTopPrize' }],
    });
  });

  test("adds the day's daily, score and snapshot", async () => {
    await importSite(SECOND_DAY);

    expect(await readImportDocuments()).toMatchObject({
      'gameDailies/1001': { days: [{ topPrizesRemaining: 1 }, { topPrizesRemaining: 0 }] },
      'scores/2026-06-02': { scoresByGameId: { 1001: { total: 20 } } },
      'snapshots/2026-06-02': { previousDate: '2026-06-01', claimsCount: 1 },
      'snapshotDetails/2026-06-02': { claimedTopPrizes: [{ gameId: '1001', claimedCount: 1 }] },
    });
  });

  test('changes nothing when it runs twice', async () => {
    await importSite(SECOND_DAY);
    const documents = await readImportDocuments();

    expect(await importSite(SECOND_DAY)).toMatchObject({ outcome: 'unchanged', writeCount: 0 });
    expect(await readImportDocuments()).toEqual(documents);
    expect(await readCollection('importEvents')).toHaveLength(1);
  });

  test('downloads neither a known detail page nor a complete claims file', async () => {
    const { requestedFileNames } = await importSite({ ...FIRST_DAY, asOfDate: '2026-06-02' });

    expect(requestedFileNames).toEqual(['scratchoff.csv', 'all.html']);
  });

  test("downloads a new game's detail page", async () => {
    const games = [...FIRST_DAY.games, buildGameWithTopPrizes(2, { gameNumber: 1002 })];

    const { requestedFileNames } = await importSite({ asOfDate: '2026-06-02', games });

    expect(requestedFileNames).toEqual(['scratchoff.csv', 'all.html', getDetailFileName(1002)]);
  });

  test('renames a store on its earlier claims too', async () => {
    await importSite(SECOND_DAY);

    expect(await readCollection('stores')).toMatchObject([{ name: 'New Name', winnerCount: 2 }]);
    expect(await readCollection('claims')).toMatchObject(Array(2).fill({ storeName: 'New Name' }));
  });

  test('keeps the claims of a game that leaves the report', async () => {
    const games = [buildGameWithTopPrizes(2, { gameNumber: 1002 })];

    await importSite({ asOfDate: '2026-06-02', games });
    await importSite({ asOfDate: '2026-06-20', games });

    expect(await readDocument('games/1001')).toMatchObject({ status: 'closed' });
    expect(unpackClaimPages(await readCollection('claimPages')).claims).toHaveLength(1);
  });

  test("adds a closed game's late claim, and does not download its file again", async () => {
    const otherGame = buildGameWithTopPrizes(2, { gameNumber: 1002 });
    const lateSite = { ...SECOND_DAY, asOfDate: '2026-06-20', games: [otherGame] };
    await importSite({
      ...FIRST_DAY,
      games: [buildGameWithTopPrizes(1, { closeDate: '2026-06-02' })],
    });

    await importSite(lateSite);

    expect(await readCollection('claims')).toHaveLength(2);
    expect((await importSite(lateSite)).requestCount).toBe(2);
  });

  test('records the warning for a risen count', async () => {
    const { importId } = await importSite({ ...SECOND_DAY, games: [buildGameWithTopPrizes(2)] });

    expect(await readDocument('games/1001')).toMatchObject({ topPrizesRemaining: 1 });
    expect(await readDocument(`importRuns/${importId}`)).toMatchObject({
      warnings: [expect.stringContaining('rose from 1 to 2')],
    });
  });

  test('reads the detail page of an accepted reprint again', async () => {
    const details = { ticketsPrinted: 1033, overallOdds: 4.1 };
    const games = [buildGameWithTopPrizes(3, { total: 4, ...details })];

    await importSite({ ...FIRST_DAY, games }, { acceptedGameNumber: 1001 });

    expect(await readDocument('games/1001')).toMatchObject(details);
  });

  test('moves the claims and dailies to an accepted price, which the rules check', async () => {
    const games = [buildGameWithTopPrizes(1, { price: 10 })];

    await importSite({ ...FIRST_DAY, games }, { acceptedGameNumber: 1001 });

    expect(await readCollection('claims')).toMatchObject([{ price: 10 }]);
    expect(await readCollection('gameDailies')).toMatchObject([{ price: 10 }]);
  });
});
