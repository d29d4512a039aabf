import type { IsoDate } from '@prizetally/domain/dates';
import { sumRemainingPrizes, sumTotalPrizes } from '@prizetally/domain/figures';
import { isOpenGame, type Game } from '@prizetally/domain/game';
import { formatSiteDate, renderCsv, type CsvRow } from './siteText';

const HEADERS = [
  'Game Number',
  'Game Name',
  'Game Close Date',
  'Ticket Price',
  'Prize Level',
  'Total Prizes in Level',
  'Prizes Claimed',
];

function buildGameRows(game: Game): CsvRow[] {
  const closeDate = game.closeDate === null ? null : formatSiteDate(game.closeDate, 'MM/dd/yyyy');
  const levels = [
    ...game.prizeTiers.toReversed(),
    { amount: 'TOTAL', total: sumTotalPrizes(game), remaining: sumRemainingPrizes(game) },
  ];
  return levels.map(({ amount, total, remaining }) => [
    game.gameNumber,
    game.name,
    closeDate,
    game.price,
    String(amount),
    String(total),
    remaining === total ? null : total - remaining,
  ]);
}

/** Returns scratchoff.csv, which holds the open games only. */
export function renderPrizeReport(games: readonly Game[], asOfDate: IsoDate): string {
  return renderCsv([
    [`Scratch-Off Prizes as of ${formatSiteDate(asOfDate, 'MM/dd/yyyy')}`],
    HEADERS,
    ...games
      .filter(isOpenGame)
      .sort((first, second) => first.gameNumber - second.gameNumber)
      .flatMap(buildGameRows),
  ]);
}
