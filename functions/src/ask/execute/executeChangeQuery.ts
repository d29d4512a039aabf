import { addDays, type IsoDate } from '@prizetally/domain/dates';
import type { Game } from '@prizetally/domain/game';
import { sumValues } from '../collections';
import { satisfiesCondition } from '../metrics/condition';
import type { ChangeQuery, DateRange } from '../query';
import type { DailyChange } from '../records/restrictRecords';
import { createGameIdFilter, selectGames, type ExecutionContext } from './selectGames';

/** The top prizes of one game that one report shows as newly claimed. */
export type PrizeChange = DailyChange['claimedTopPrizes'][number] & { dateRange: DateRange };

export interface ChangeResult {
  subject: 'changes';
  query: ChangeQuery;
  namedGames: Game[];
  /** The first day whose changes are known; null when there is no history. */
  historyStartDate: IsoDate | null;
  /** The days of the reports that were read. A report after a missing day covers both days. */
  coveredRange: DateRange | null;
  /** Newest first. For the view `remaining`, the changes after the requested date. */
  changes: PrizeChange[];
  /** Includes locked games, and ignores the query's filters. */
  allGamesCount: number;
}

function getFirstDate({ date, previousDate }: DailyChange): IsoDate {
  return addDays(previousDate ?? date, 1);
}

function getRequestedRange({ view, dateRange }: ChangeQuery, asOfDate: IsoDate): DateRange {
  const latestDay = { startDate: asOfDate, endDate: asOfDate };
  if (!dateRange) return view === 'claimed' ? latestDay : { startDate: null, endDate: null };
  if (view === 'remaining') {
    return { startDate: addDays(dateRange.endDate ?? asOfDate, 1), endDate: null };
  }
  return (dateRange.startDate ?? asOfDate) > asOfDate ? latestDay : dateRange;
}

export function executeChangeQuery(query: ChangeQuery, context: ExecutionContext): ChangeResult {
  const { selection, amount } = query;
  const { asOfDate, dailyChanges } = context.records;
  const history = dailyChanges.filter(({ previousDate }) => previousDate !== null);
  const { startDate, endDate } = getRequestedRange(query, asOfDate);
  const days = history.filter(
    (day) => day.date >= (startDate ?? day.date) && getFirstDate(day) <= (endDate ?? day.date),
  );
  const hasGameId = createGameIdFilter(selection, context);
  const changes = days.toReversed().flatMap((day) => {
    const dateRange = { startDate: getFirstDate(day), endDate: day.date };
    return day.claimedTopPrizes
      .filter(({ gameId }) => hasGameId(gameId))
      .filter(({ topPrizeAmount }) => !amount || satisfiesCondition(topPrizeAmount, amount))
      .map((change) => ({ ...change, dateRange }));
  });
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  return {
    subject: 'changes',
    query,
    namedGames: selection.namedGameIds.length > 0 ? selectGames(selection, context) : [],
    historyStartDate: history[0] ? getFirstDate(history[0]) : null,
    coveredRange:
      firstDay && lastDay ? { startDate: getFirstDate(firstDay), endDate: lastDay.date } : null,
    changes,
    allGamesCount: sumValues(days.map((day) => day.claimsCount)),
  };
}

/** Returns true when the answer would need days before the history, and so would be too low. */
export function needsEarlierHistory({
  query,
  historyStartDate,
  namedGames,
}: ChangeResult): boolean {
  if (query.view === 'latestClaim') return false;
  if (historyStartDate === null) return true;
  if (!query.dateRange) return false;
  const { startDate, endDate } = query.dateRange;
  const firstDate =
    query.view === 'remaining' ? addDays(endDate ?? historyStartDate, 1) : startDate;
  const areGamesNewer =
    namedGames.length > 0 && namedGames.every((game) => (game.startDate ?? '') > historyStartDate);
  return (firstDate ?? '') < historyStartDate && !(areGamesNewer && query.view === 'claimed');
}
