import {
  applyReports,
  buildGameWithTopPrizes,
  buildReportInput,
} from '../../../../tests/support/applyReports';
import { buildGame } from '../../../../tests/support/buildGame';

function findEvents(previousGames, games) {
  return applyReports(
    buildReportInput('2026-06-01', previousGames),
    buildReportInput('2026-06-02', games),
  ).events;
}

test('fires no event for the baseline, even when a second run completes it', () => {
  const incompleteInput = buildReportInput('2026-06-01', [buildGame()], { gameList: null });
  const completeInput = buildReportInput('2026-06-01', [buildGame()]);

  expect(applyReports(completeInput).events).toEqual([]);
  expect(applyReports(incompleteInput, completeInput).events).toEqual([]);
});

test('fires no event for an unchanged game', () => {
  expect(findEvents([buildGameWithTopPrizes(0)], [buildGameWithTopPrizes(0)])).toEqual([]);
});

test('fires topPrizeClaimed with the game as it now stands', () => {
  expect(findEvents([buildGameWithTopPrizes(2)], [buildGameWithTopPrizes(1)])).toMatchObject([
    { type: 'topPrizeClaimed', claimedCount: 1, game: { id: '1001', topPrizesRemaining: 1 } },
  ]);
});

test('fires lastTopPrize too when none remains', () => {
  expect(findEvents([buildGameWithTopPrizes(2)], [buildGameWithTopPrizes(0)])).toMatchObject([
    { type: 'topPrizeClaimed', claimedCount: 2 },
    { type: 'lastTopPrize' },
  ]);
});

test('fires newGame and a first score on the day before the start date', () => {
  const prizeTiers = [{ amount: 500, total: 2, remaining: 2 }];

  expect(findEvents([], [buildGame({ startDate: '2026-06-03', prizeTiers })])).toMatchObject([
    { type: 'newGame' },
    { type: 'scoreIncreased', previousScore: null, score: 93 },
  ]);
});

test('fires scoreIncreased with both scores', () => {
  const prizeTiers = buildGame().prizeTiers.map((tier) => ({ ...tier, remaining: tier.total }));

  expect(findEvents([buildGame({ prizeTiers })], [buildGame()])).toMatchObject([
    { type: 'scoreIncreased', previousScore: 83, score: 90 },
  ]);
});

test('fires no event for a promotional game', () => {
  const games = [
    buildGameWithTopPrizes(0, { isPromotional: true }),
    buildGame({ gameNumber: 1002, isPromotional: true }),
  ];

  expect(findEvents([buildGameWithTopPrizes(1, { isPromotional: true })], games)).toEqual([]);
});
