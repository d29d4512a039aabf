import { addDays } from '@prizetally/domain/dates';
import { formatCount, formatDate, formatDollars } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import { groupBy, sumValues } from '../collections';
import {
  needsEarlierHistory,
  type ChangeResult,
  type PrizeChange,
} from '../execute/executeChangeQuery';
import { isUnrestricted } from '../execute/selectGames';
import type { RestrictedRecords } from '../records/restrictRecords';
import { describeMetric } from './describeMetric';
import { describeGames, describePlanLimit } from './describeSelection';
import { markBold, MAX_ROW_COUNT, type Draft } from './draft';
import { CHANGE_SUGGESTIONS } from './suggestions';
import * as wording from './wording';

type Content = Pick<Draft, 'lead' | 'leadGameIds' | 'rows' | 'notes'>;

function sumClaimed(changes: readonly PrizeChange[]): number {
  return sumValues(changes.map((change) => change.claimedCount));
}

function describeScope({ query, coveredRange }: ChangeResult, records: RestrictedRecords): string {
  const dates = coveredRange ? ` ${wording.describeDateRange(coveredRange)}` : '';
  return `${describeGames(query.selection, records)}${dates}`;
}

function formatClaimed(result: ChangeResult, records: RestrictedRecords): Content {
  const { query, changes, allGamesCount, namedGames } = result;
  const games = [...groupBy(changes, (change) => change.gameId)]
    .map(([gameId, group]) => ({
      gameId,
      count: sumClaimed(group),
      amount: group[0]?.topPrizeAmount ?? 0,
    }))
    .sort((a, b) => (query.isRankedByCount ? b.count - a.count : b.amount - a.amount));
  const count = sumClaimed(changes);
  const total = markBold(
    count === 0 ? 'No top prizes' : wording.formatNounCount(count, 'top prize'),
  );
  const summary = `${total}${wording.describeAmount(query.amount)} ${count === 1 ? 'was' : 'were'} claimed${describeScope(result, records)}`;
  const planLimit = namedGames.length === 0 && describePlanLimit(records);
  const onlyGame = namedGames.length === 1 ? namedGames[0] : undefined;
  const isAfterData = (query.dateRange?.startDate ?? '') > records.asOfDate;
  return {
    lead: `${summary}${games.length > MAX_ROW_COUNT ? `, in ${games.length} games` : ''}.`,
    leadGameIds: query.selection.namedGameIds,
    rows: games.map((game) => ({
      text: `${wording.formatGameId(game.gameId, records.names)}: ${markBold(formatCount(game.count))} × ${formatDollars(game.amount)}`,
      gameId: records.gamesById.get(game.gameId)?.id,
    })),
    notes: [
      isAfterData && 'That is the latest day the state has reported.',
      onlyGame !== undefined &&
        `It now ${describeMetric(onlyGame, { id: 'topPrizesRemaining' }, records)}.`,
      planLimit,
      planLimit &&
        isUnrestricted(query.selection) &&
        !query.amount &&
        `All games together had ${formatCount(allGamesCount)}.`,
    ],
  };
}

function formatClaimedByDay(result: ChangeResult, records: RestrictedRecords): Content {
  const { lead, ...content } = formatClaimed(result, records);
  const rows = [...groupBy(result.changes, ({ dateRange }) => wording.describeDateRange(dateRange))]
    .map(([dates, changes]) => ({ dates, count: sumClaimed(changes) }))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_ROW_COUNT)
    .map(({ dates, count }) => ({ text: `${markBold(formatCount(count))} ${dates}` }));
  return { ...content, lead: rows.length > 1 ? `${lead} Busiest days first:` : lead, rows };
}

function formatRemaining(
  { namedGames, changes, coveredRange }: ChangeResult,
  records: RestrictedRecords,
): Content {
  const date = coveredRange?.startDate ? addDays(coveredRange.startDate, -1) : records.asOfDate;
  const describeGame = (game: Game): string => {
    if (game.startDate && game.startDate > date)
      return `did not start until ${formatDate(game.startDate)}`;
    const laterCount = sumClaimed(changes.filter(({ gameId }) => gameId === game.id));
    const count = `${formatCount(game.topPrizesRemaining + laterCount)} of ${formatCount(game.topPrizesTotal)}`;
    return `had ${markBold(count)} ${formatDollars(game.topPrizeAmount)} top prizes left on ${formatDate(date)}, and has ${formatCount(game.topPrizesRemaining)} now`;
  };
  return {
    lead: '',
    rows: namedGames.map((game) => ({
      text: `${wording.formatGameName(game)} ${describeGame(game)}.`,
      gameId: game.id,
    })),
  };
}

function describeLatestClaim(
  game: Game,
  { changes }: ChangeResult,
  records: RestrictedRecords,
): string {
  if (game.topPrizesRemaining === game.topPrizesTotal) return 'None has been claimed yet.';
  const change = changes.find(({ gameId }) => gameId === game.id);
  const claimDate = records.sales.find(({ claim }) => claim.gameId === game.id)?.claim.claimDate;
  const sellerNote =
    claimDate && claimDate !== change?.dateRange.endDate
      ? `The state’s list of sellers dates its latest claim ${formatDate(claimDate)}.`
      : '';
  if (!change) return sellerNote || 'The latest claim is older than the daily history I have.';
  const dates = markBold(wording.describeDateRange(change.dateRange));
  const prize = game.topPrizesRemaining === 0 ? 'last' : 'latest';
  return `The ${prize} one was counted as claimed ${dates}. ${sellerNote}`.trim();
}

function formatChangeList(
  changes: PrizeChange[],
  lead: string,
  records: RestrictedRecords,
): Content {
  return {
    lead,
    rows: changes
      .slice(0, MAX_ROW_COUNT)
      .map(({ gameId, claimedCount, topPrizeAmount, dateRange }) => ({
        text: `${wording.formatGameId(gameId, records.names)}: ${formatCount(claimedCount)} × ${formatDollars(topPrizeAmount)} ${markBold(wording.describeDateRange(dateRange))}`,
        gameId: records.gamesById.get(gameId)?.id,
      })),
    notes: [describePlanLimit(records)],
  };
}

function formatLatestClaim(result: ChangeResult, records: RestrictedRecords): Content {
  const { query, namedGames, changes } = result;
  if (namedGames.length === 0) {
    const lead = `The latest top prizes${wording.describeAmount(query.amount)} claimed${describeGames(query.selection, records)}:`;
    return changes.length > 0
      ? formatChangeList(changes, lead, records)
      : formatClaimed(result, records);
  }
  const rows = namedGames.map((game) => ({
    text: `${wording.formatGameName(game)} ${describeMetric(game, { id: 'topPrizesRemaining' }, records)}. ${describeLatestClaim(game, result, records)}`,
    gameId: game.id,
  }));
  return { lead: '', rows };
}

function formatLastPrizeClaimed(result: ChangeResult, records: RestrictedRecords): Content {
  const changes = result.changes.filter((change) => change.topPrizesRemaining === 0);
  const games = changes.length === 0 ? 'No game' : wording.formatNounCount(changes.length, 'game');
  const lead = `${markBold(games)} had the last top prize${wording.describeAmount(result.query.amount)} claimed${describeScope(result, records)}.`;
  return formatChangeList(changes, lead, records);
}

const VIEW_FORMATTERS = {
  claimed: formatClaimed,
  claimedByDay: formatClaimedByDay,
  remaining: formatRemaining,
  latestClaim: formatLatestClaim,
  lastPrizeClaimed: formatLastPrizeClaimed,
};

export function formatChanges(result: ChangeResult, records: RestrictedRecords): Draft {
  const { query, historyStartDate } = result;
  if (needsEarlierHistory(result)) {
    const lead = historyStartDate
      ? `My day-by-day counts only go back to ${formatDate(historyStartDate)}. For earlier dates, ask which stores sold top prizes.`
      : 'I have no day-by-day counts yet.';
    return {
      outcome: 'unsupported',
      lead,
      suggestions: historyStartDate ? CHANGE_SUGGESTIONS : [],
    };
  }
  const content = VIEW_FORMATTERS[query.view](result, records);
  return { outcome: 'answer', ...content, suggestions: CHANGE_SUGGESTIONS };
}
