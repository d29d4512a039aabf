import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { packClaimPages } from '@prizetally/domain/claimPages';
import { getDetailFileName } from '../../../dev/sample-site/formats/siteLayout';
import { writeSiteFiles } from '../../../dev/sample-site/writeSiteFiles';
import { buildClaimRow } from '../../../tests/support/buildClaimRow';
import { buildGame } from '../../../tests/support/buildGame';
import { describeWithLotteryData, getLotteryDataPath } from '../../../tests/support/lotteryData';
import { withTemporaryDirectory } from '../../../tests/support/withTemporaryDirectory';
import { loadSourceDirectory } from './loadSourceDirectory';

const now = Date.parse('2027-01-02T12:00:00Z');

test('warns of each optional file that it cannot use, and still reads the counts', async () => {
  const { games, warnings } = await withTemporaryDirectory(async (outputDirectory) => {
    const claims = [buildClaimRow({ gameNumber: 999 })];
    await writeSiteFiles({ outputDirectory, asOfDate: '2026-06-01', games: [buildGame()], claims });
    rmSync(path.join(outputDirectory, 'all.html'));
    writeFileSync(path.join(outputDirectory, getDetailFileName(1001)), '');
    return loadSourceDirectory(outputDirectory, { now });
  });

  expect(games).toMatchObject([{ topPrizesRemaining: 2, overallOdds: null, isPromotional: false }]);
  expect(warnings).toEqual([
    expect.stringContaining('all.html cannot be read'),
    expect.stringContaining('is not a detail page'),
    expect.stringContaining('retailerswhosoldtopprizes999.csv was skipped'),
  ]);
});

describeWithLotteryData("the state's files", () => {
  let data;

  beforeAll(async () => {
    data = await loadSourceDirectory(getLotteryDataPath('site'), { now });
  });

  test('give one snapshot for each of the 325 reports', () => {
    expect(data.snapshots).toHaveLength(325);
  });

  test.each([
    ['2026-06-28', { previousDate: '2026-06-26' }],
    ['2026-02-15', { launchedGameIds: expect.arrayContaining(['2720']) }],
    ['2026-12-16', { closedGameIds: expect.arrayContaining(['2744']) }],
  ])('give the expected snapshot on %s', (date, expected) => {
    expect(data.snapshots.find((snapshot) => snapshot.date === date)).toMatchObject(expected);
  });

  test('give 13 lastTopPrize events, promotional game 1878 aside', () => {
    const events = data.events.filter(
      ({ type, game }) => type === 'lastTopPrize' && game.id !== '1878',
    );

    expect(events).toHaveLength(13);
    expect(events.at(-1)).toMatchObject({ asOfDate: '2026-12-31', game: { id: '2659' } });
  });

  test('mark three games as promotional', () => {
    const games = data.games.filter((game) => game.isPromotional);

    expect(games.map((game) => game.id)).toEqual(['2124', '2424', '2673']);
  });

  test('give closed games their odds', () => {
    const games = data.games.filter((game) => game.overallOdds === null);

    expect(games.map((game) => game.id)).toEqual(['1878', '2124', '2424', '2673']);
  });

  // The files hold 12,066 upper-cased (address, city, ZIP code) values. Four are the lottery's own
  // offices, four differ from another in spacing alone, and one in its city alone.
  test('give 12,057 stores, each with a position', () => {
    expect(data.stores).toHaveLength(12_057);
    expect(data.stores.filter((store) => store.position === null)).toEqual([]);
  });

  test('give the claims and stores of the last 365 days', () => {
    const claims = data.claims.filter(
      ({ claimDate, storeId }) => storeId && claimDate > '2026-01-01',
    );

    expect(claims).toHaveLength(17_590);
    expect(new Set(claims.map((claim) => claim.storeId)).size).toBe(9876);
    expect(claims.filter((claim) => claim.amount >= 10_000)).toHaveLength(285);
  });

  test('fit in 8 claim pages and 2 MB', () => {
    const pages = packClaimPages(data, { importId: 'import-1', asOfDate: data.asOfDate });

    expect(pages.length).toBeLessThanOrEqual(8);
    expect(Buffer.byteLength(JSON.stringify(pages))).toBeLessThan(2_000_000);
  });
});
