import { formatCount, formatDate, formatDollars } from '@prizetally/domain/format';
import { sumValues } from '../collections';
import { findChainName, sumAmounts, type ClaimResult } from '../execute/executeClaimQuery';
import type { ClaimQuery, Location } from '../query';
import type { Sale } from '../records/indexRecords';
import type { RestrictedRecords } from '../records/restrictRecords';
import { describeGames, describePlanLimit } from './describeSelection';
import { markBold, MAX_ROW_COUNT, type Draft, type Row } from './draft';
import { suggestForGame } from './suggestions';
import * as wording from './wording';

const MAX_SALE_COUNT_WITH_ADDRESS = 2;
const PAST_WINS_NOTE = 'Past wins say nothing about the next ticket.';

const LOCATION_PREFIXES: Record<Location['kind'], string> = {
  storeName: 'named',
  city: 'in',
  zipCode: 'in ZIP code',
};

const ORDER_LABELS: Record<NonNullable<ClaimQuery['order']>, string> = {
  count: 'Most first',
  total: 'Most money first',
  newest: 'Latest first',
  oldest: 'Earliest first',
  largest: 'Largest first',
};

function describeLead(result: ClaimResult, records: RestrictedRecords): string {
  const { query, sales, storeCount, dateRange, groupBy, groups } = result;
  const prizes = `${wording.describeAmount(query.amount)}${describeGames(query.selection, records)}`;
  const locations = query.locations
    .map(({ kind, label }, index) =>
      query.locations[index - 1]?.kind === kind
        ? ` or ${label}`
        : ` ${LOCATION_PREFIXES[kind]} ${label}`,
    )
    .join('');
  const dates = dateRange ? `, claimed ${wording.describeDateRange(dateRange)}` : '';
  if (sales.length === 0) {
    return `The state lists ${markBold('no store')}${locations} that sold a top prize${prizes}${dates}.`;
  }

  const stores = markBold(wording.formatNounCount(storeCount, 'store'));
  const count = markBold(wording.formatNounCount(sales.length, 'top prize'));
  const summary = `${stores}${locations} sold ${count}${prizes}${dates}`;
  if (query.groupSize) {
    const size = wording.describeCondition(query.groupSize, 'count');
    return `${summary}. ${markBold(formatCount(groups.length))} sold ${size}.`;
  }
  const order = groupBy && query.order !== 'total' ? 'count' : (query.order ?? 'newest');
  return sales.length > 1 ? `${summary}. ${ORDER_LABELS[order]}:` : `${summary}:`;
}

function formatSaleRow(
  { claim, store }: Sale,
  { query, sales }: ClaimResult,
  records: RestrictedRecords,
): Row {
  const address = sales.length <= MAX_SALE_COUNT_WITH_ADDRESS ? `${store.address}, ` : '';
  const hasOneGame = query.selection.namedGameIds.length === 1;
  const game = hasOneGame ? '' : ` on ${wording.formatGameId(claim.gameId, records.names)}`;
  return {
    text: `${markBold(store.name)}, ${address}${store.city}: ${formatDollars(claim.amount)}${game}, ${formatDate(claim.claimDate)}`,
    storeId: store.id,
    gameId: records.gamesById.get(claim.gameId)?.id,
  };
}

function formatGroupRow(
  group: Sale[],
  { groupBy, query }: ClaimResult,
  records: RestrictedRecords,
): Row[] {
  const [sale] = group;
  if (!sale) return [];
  const { claim, store } = sale;
  const totalAmount = formatDollars(sumAmounts(group));
  const figures = `${markBold(formatCount(group.length))}, worth ${totalAmount}`;
  if (groupBy === 'game') {
    const text = `${wording.formatGameId(claim.gameId, records.names)}: ${figures}`;
    return [{ text, gameId: records.gamesById.get(claim.gameId)?.id }];
  }
  if (groupBy === 'storeName')
    return [{ text: `${findChainName(sale, query) ?? store.name}: ${figures}` }];
  if (groupBy === 'store')
    return [{ text: `${store.name}, ${store.city}: ${figures}`, storeId: store.id }];
  return [
    { text: `${groupBy === 'zipCode' ? `${store.zipCode}, ` : ''}${store.city}: ${figures}` },
  ];
}

/** The state's list of sellers has only fully processed claims, so it can lag behind the counts. */
function describeLag({ query, allTimeCount }: ClaimResult, records: RestrictedRecords): string {
  if (query.locations.length > 0 || query.amount) return '';
  const games = query.selection.namedGameIds.flatMap((id) => records.gamesById.get(id) ?? []);
  const claimedCount = sumValues(
    games.map((game) => game.topPrizesTotal - game.topPrizesRemaining),
  );
  return claimedCount > allTimeCount
    ? `The seller of ${formatCount(claimedCount - allTimeCount)} more is not listed.`
    : '';
}

export function formatClaims(result: ClaimResult, records: RestrictedRecords): Draft {
  const { query, sales, groups, groupBy, allTimeCount } = result;
  const { namedGameIds } = query.selection;
  const rowCount = Math.min(query.limit ?? MAX_ROW_COUNT, MAX_ROW_COUNT);
  const hasEarlierSales = query.dateRange === null && allTimeCount > sales.length;
  return {
    outcome: 'answer',
    lead: describeLead(result, records),
    leadGameIds: namedGameIds,
    rows: groupBy
      ? groups.slice(0, rowCount).flatMap((group) => formatGroupRow(group, result, records))
      : sales.slice(0, rowCount).map((sale) => formatSaleRow(sale, result, records)),
    notes: [
      hasEarlierSales && `With earlier dates, the count is ${formatCount(allTimeCount)}.`,
      describeLag(result, records),
      namedGameIds.length === 0 && describePlanLimit(records),
      groupBy !== null && PAST_WINS_NOTE,
    ],
    suggestions: suggestForGame(records.gamesById.get(namedGameIds[0] ?? ''), []).filter(
      (suggestion) => !suggestion.startsWith('Which stores'),
    ),
  };
}
