import fc from 'fast-check';
import {
  applyReports,
  buildGameList,
  buildGameWithTopPrizes,
  buildReportInput,
} from '../../../../tests/support/applyReports';
import { buildGame } from '../../../../tests/support/buildGame';
import { gameArbitrary } from '../../../../tests/support/gameArbitrary';

const BASELINE = buildReportInput('2026-06-01', [buildGameWithTopPrizes(1)]);

function applyNextDay(games, overrides) {
  return applyReports(BASELINE, buildReportInput('2026-06-02', games, overrides));
}

test('changes nothing and fires no event when a report is applied again', () => {
  const gamesArbitrary = fc.array(gameArbitrary, { maxLength: 1 });
  const property = fc.property(gamesArbitrary, gamesArbitrary, (firstGames, secondGames) => {
    const first = buildReportInput('2026-06-01', firstGames);
    const second = buildReportInput('2026-06-02', secondGames);

    const repeated = applyReports(first, second, second);

    expect(repeated.gameState).toEqual(applyReports(first, second).gameState);
    expect(repeated.events).toEqual([]);
  });

  fc.assert(property, { seed: 1 });
});

test('refuses a report that is older than the stored one', () => {
  expect(() => applyReports(BASELINE, buildReportInput('2026-05-31', []))).toThrow(
    '2026-05-31 is older than the stored date 2026-06-01',
  );
});

test('follows a rename', () => {
  expect(applyNextDay([buildGameWithTopPrizes(1, { name: 'Renamed' })]).game.name).toBe('Renamed');
});

test('keeps the previous data and as-of date of a game with invalid rows', () => {
  const { game, gameState } = applyNextDay([], { invalidGameNumbers: [1001], gameList: null });

  expect(game).toEqual(applyReports(BASELINE).game);
  expect(gameState.missingSinceByGameId).toEqual({});
});

describe('a remaining count that rises', () => {
  const prizeTiers = [
    { amount: 500, total: 4, remaining: 3 },
    { amount: 20, total: 48, remaining: 20 },
    { amount: 5, total: 200, remaining: 90 },
  ];

  test('keeps the previous row of that tier, and updates the others', () => {
    const { game } = applyNextDay([buildGame({ prizeTiers })]);

    expect(game).toMatchObject({
      prizeTiers: [{ amount: 500, total: 2, remaining: 1 }, prizeTiers[1], prizeTiers[2]],
      topPrizesTotal: 2,
      topPrizesRemaining: 1,
    });
  });

  test('warns with the game, the tier and both values', () => {
    expect(applyNextDay([buildGame({ prizeTiers })]).warnings).toEqual([
      expect.stringMatching(/Game 1001 .* \$500 tier rose from 1 to 3/),
    ]);
  });

  test.each([
    [1001, 3],
    [1002, 1],
  ])('with acceptedGameNumber %d leaves %d', (acceptedGameNumber, expected) => {
    const { game } = applyNextDay([buildGame({ prizeTiers })], { acceptedGameNumber });

    expect(game.topPrizesRemaining).toBe(expected);
  });
});

describe.each([
  ['price', { price: 10 }],
  ['set of prize levels', { prizeTiers: [{ amount: 5, total: 200, remaining: 90 }] }],
])('a changed %s', (_, change) => {
  test('keeps the previous data, with a warning', () => {
    const { game, warnings } = applyNextDay([buildGameWithTopPrizes(1, change)]);

    expect(game).toEqual(applyReports(BASELINE).game);
    expect(warnings).toEqual([expect.stringContaining('it changed from price 5')]);
  });

  test('is applied once the operator accepts it', () => {
    const { game } = applyNextDay([buildGameWithTopPrizes(1, change)], {
      acceptedGameNumber: 1001,
    });

    expect(game).toMatchObject(change);
  });
});

describe('a game with a close date', () => {
  const games = [buildGame({ closeDate: '2026-06-02' })];
  const lastOpenDay = buildReportInput('2026-06-01', games);

  test('is closing before that date', () => {
    expect(applyReports(lastOpenDay).game.status).toBe('closing');
  });

  test('is closed with its last counts and no warning when the report drops it', () => {
    const { game, warnings } = applyReports(lastOpenDay, buildReportInput('2026-06-02', []));

    expect(game).toEqual({ ...applyReports(lastOpenDay).game, status: 'closed' });
    expect(warnings).toEqual([]);
  });

  test('is closed, not promotional, when only the list drops it', () => {
    const gameList = buildGameList('2026-06-02', []);

    const { game } = applyReports(lastOpenDay, buildReportInput('2026-06-02', games, { gameList }));

    expect(game).toMatchObject({ status: 'closed', isPromotional: false });
  });
});

describe('a game that is missing before its close date', () => {
  const firstMissingDay = buildReportInput('2026-06-02', []);

  test('keeps its data and status, with a warning', () => {
    const { game, warnings } = applyReports(BASELINE, firstMissingDay);

    expect(game).toEqual(applyReports(BASELINE).game);
    expect(warnings).toEqual([expect.stringContaining('Game 1001 is missing')]);
  });

  test.each([
    ['2026-06-07', 'active'],
    ['2026-06-08', 'closed'],
  ])('on %s is %s', (date, status) => {
    const { game } = applyReports(BASELINE, firstMissingDay, buildReportInput(date, []));

    expect(game.status).toBe(status);
  });

  test('is not closed by the first report after a long outage', () => {
    expect(applyReports(BASELINE, buildReportInput('2026-06-20', [])).game.status).toBe('active');
  });

  test('reopens when it returns, and is not a new game', () => {
    const { game, events } = applyReports(
      BASELINE,
      firstMissingDay,
      buildReportInput('2026-06-08', []),
      buildReportInput('2026-06-09', [buildGameWithTopPrizes(1)]),
    );

    expect(game.status).toBe('active');
    expect(events.map((event) => event.type)).not.toContain('newGame');
  });
});
