import {
  applyReports,
  buildGameWithTopPrizes,
  buildReportInput,
} from '../../../tests/support/applyReports';
import { buildGame } from '../../../tests/support/buildGame';
import { summarizeDay } from './summarizeDay';

/** Each day holds the arguments of buildReportInput. */
function summarizeLastDay(...days) {
  return summarizeDay(applyReports(...days.map((day) => buildReportInput(...day))).gameState);
}

function buildOneTierGame(gameNumber, amount, remaining) {
  return buildGame({ gameNumber, prizeTiers: [{ amount, total: 100, remaining }] });
}

test('the baseline launches, closes and claims nothing', () => {
  expect(summarizeLastDay(['2026-06-01', [buildGameWithTopPrizes(1)]]).snapshot).toEqual({
    date: '2026-06-01',
    previousDate: null,
    claimsCount: 0,
    launchedGameIds: [],
    closedGameIds: [],
    topGameIds: ['1001'],
  });
});

test('lists the claimed top prizes, largest first', () => {
  const { snapshot, snapshotDetail } = summarizeLastDay(
    ['2026-06-01', [buildOneTierGame(1001, 500, 50), buildOneTierGame(1002, 9000, 4)]],
    ['2026-06-02', [buildOneTierGame(1001, 500, 47), buildOneTierGame(1002, 9000, 3)]],
  );

  expect(snapshot.claimsCount).toBe(4);
  expect(snapshotDetail.claimedTopPrizes).toMatchObject([
    { gameId: '1002', topPrizeAmount: 9000, claimedCount: 1, topPrizesRemaining: 3 },
    { gameId: '1001', topPrizeAmount: 500, claimedCount: 3, topPrizesRemaining: 47 },
  ]);
});

test('names the previous date after a missing day', () => {
  const { snapshot } = summarizeLastDay(
    ['2026-06-01', [buildGame()]],
    ['2026-06-03', [buildGame()]],
  );

  expect(snapshot).toMatchObject({ date: '2026-06-03', previousDate: '2026-06-01' });
});

test('a corrected report of the same date covers the whole day', () => {
  const { snapshot } = summarizeLastDay(
    ['2026-06-01', [buildGameWithTopPrizes(2)]],
    ['2026-06-02', [buildGameWithTopPrizes(1)]],
    ['2026-06-02', [buildGameWithTopPrizes(0)]],
  );

  expect(snapshot).toMatchObject({ previousDate: '2026-06-01', claimsCount: 2 });
});

test('counts a claim on the day of an accepted reprint', () => {
  const { snapshot } = summarizeLastDay(
    ['2026-06-01', [buildGameWithTopPrizes(2)]],
    ['2026-06-02', [buildGameWithTopPrizes(5, { total: 6 })], { acceptedGameNumber: 1001 }],
  );

  expect(snapshot.claimsCount).toBe(1);
});

test.each([
  ['2026-06-02', 1],
  ['2026-01-05', 0],
])('the first report of a game with startDate %s adds %i to claimsCount', (startDate, expected) => {
  const { snapshot } = summarizeLastDay(
    ['2026-06-01', [buildGame()]],
    ['2026-06-02', [buildGame(), buildGameWithTopPrizes(1, { gameNumber: 900, startDate })]],
  );

  expect(snapshot.claimsCount).toBe(expected);
});

test('lists a launch and a closing on their own day only', () => {
  const newGames = [buildGame({ gameNumber: 900 })];
  const days = [
    ['2026-06-01', [buildGame({ closeDate: '2026-06-02' })]],
    ['2026-06-02', newGames],
  ];

  expect(summarizeLastDay(...days).snapshot).toMatchObject({
    launchedGameIds: ['900'],
    closedGameIds: ['1001'],
  });
  expect(summarizeLastDay(...days, ['2026-06-03', newGames]).snapshot).toMatchObject({
    launchedGameIds: [],
    closedGameIds: [],
  });
});

describe('the top five', () => {
  const games = [1, 9, 5, 9, 2, 7].map((count, index) =>
    buildOneTierGame(1001 + index, 500, count),
  );

  test('are ranked by count in snapshotDetail, with ties by game number', () => {
    const { topGames } = summarizeLastDay(['2026-06-01', games]).snapshotDetail;

    expect(topGames.map(({ gameId }) => gameId)).toEqual(['1002', '1004', '1006', '1003', '1005']);
  });

  test('have no rank in the snapshot, which Silver can read', () => {
    const { snapshot } = summarizeLastDay(['2026-06-01', games]);

    expect(snapshot.topGameIds).toEqual(['1002', '1003', '1004', '1005', '1006']);
  });
});

test('leaves a promotional game out of every count', () => {
  const isPromotional = true;
  const { snapshot } = summarizeLastDay(
    ['2026-06-01', [buildGameWithTopPrizes(2, { isPromotional })]],
    [
      '2026-06-02',
      [
        buildGameWithTopPrizes(1, { isPromotional }),
        buildGame({ gameNumber: 1002, isPromotional }),
      ],
    ],
  );

  expect(snapshot).toMatchObject({ claimsCount: 0, launchedGameIds: [], topGameIds: [] });
});

test('scores only the games on sale that have a start date', () => {
  const games = [
    buildGame(),
    buildGame({ gameNumber: 1002, startDate: null }),
    buildGame({ gameNumber: 1003, isPromotional: true }),
    buildGame({ gameNumber: 1004, closeDate: '2026-06-01' }),
  ];

  expect(summarizeLastDay(['2026-06-01', games]).scores.scoresByGameId).toEqual({
    1001: expect.objectContaining({ total: 90 }),
  });
});
