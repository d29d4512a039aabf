import { buildGameList } from '../../../../tests/support/applyReports';
import { buildGame } from '../../../../tests/support/buildGame';
import { applyGameDetails, applyGameList } from './applyGamePages';

describe('applyGameList', () => {
  test.each([
    ['2026-06-01', true],
    ['2026-05-31', false],
    ['2026-06-02', false],
    [null, false],
  ])('a list of %s without the game sets isPromotional to %s', (listDate, expected) => {
    const game = applyGameList(buildGame(), buildGameList(listDate, []), '2026-06-01');

    expect(game).toEqual(buildGame({ isPromotional: expected }));
  });

  test.each(['2026-06-01', '2026-05-31'])(
    'a list of %s with the game clears isPromotional',
    (listDate) => {
      const game = buildGame({ isPromotional: true, startDate: null });
      const gameList = buildGameList(listDate, [buildGame()]);

      expect(applyGameList(game, gameList, '2026-06-01')).toEqual(buildGame());
    },
  );

  test('keeps the stored values without a list', () => {
    const game = buildGame({ isPromotional: true });

    expect(applyGameList(game, null, '2026-06-01')).toEqual(game);
  });
});

describe('applyGameDetails', () => {
  test.each([
    [{ ticketsPrinted: 1050 }, []],
    [{ ticketsPrinted: 1051 }, [expect.stringMatching(/Game 1001: 1051 tickets .* is 1000/)]],
    [{ ticketsPrinted: 949 }, [expect.stringContaining('over 5% away')]],
    [{ overallOdds: null }, [expect.stringContaining('states no overall odds')]],
  ])('checks %j against 250 prizes at 1 in 4', (details, expectedWarnings) => {
    const warnings = [];

    applyGameDetails(buildGame(), details, warnings);

    expect(warnings).toEqual(expectedWarnings);
  });
});
