import { buildGameWithTopPrizes } from '../../../../tests/support/applyReports';
import { appendGameDailies } from './appendGameDailies';

const FIRST_DAY = { date: '2026-06-01', topPrizesRemaining: 2, totalRemainingValue: 1980 };
const SERIES = [{ gameId: '1001', price: 5, days: [FIRST_DAY] }];

function appendDay(asOfDate, gameAsOfDate = asOfDate) {
  const games = [buildGameWithTopPrizes(1, { asOfDate: gameAsOfDate })];
  return appendGameDailies(SERIES, { asOfDate, games })[0].days;
}

test('appends a new date', () => {
  expect(appendDay('2026-06-03')).toEqual([
    FIRST_DAY,
    { date: '2026-06-03', topPrizesRemaining: 1, totalRemainingValue: 1480 },
  ]);
});

test('replaces the entry of the same date', () => {
  expect(appendDay('2026-06-01')).toMatchObject([{ date: '2026-06-01', topPrizesRemaining: 1 }]);
});

test('adds no entry for a game that the report did not update', () => {
  expect(appendDay('2026-06-02', '2026-06-01')).toEqual([FIRST_DAY]);
});
