import { getRecentClaimsStartDate } from '@prizetally/domain/recentClaims';
import { groupBy, sumValues } from '../collections';
import { isInDateRange, satisfiesCondition } from '../metrics/condition';
import type { ClaimQuery, DateRange, Location } from '../query';
import type { Sale } from '../records/indexRecords';
import { createGameIdFilter, type ExecutionContext } from './selectGames';

export interface ClaimResult {
  subject: 'claims';
  query: ClaimQuery;
  /** query.dateRange, or the last 365 days for a question that names no game. */
  dateRange: DateRange | null;
  sales: Sale[];
  /** The count of sales on any date. */
  allTimeCount: number;
  storeCount: number;
  groupBy: ClaimQuery['groupBy'];
  /** The sales per value of groupBy, largest group first. */
  groups: Sale[][];
}

/** An answer lists up to this many sales one by one, and groups more by store. */
const MAX_UNGROUPED_SALE_COUNT = 5;

/** Returns the store name of query.locations that the seller matches. */
export function findChainName({ store }: Sale, { locations }: ClaimQuery): string | undefined {
  return locations.find(({ kind, storeIds }) => kind === 'storeName' && storeIds.includes(store.id))
    ?.label;
}

const GROUP_KEYS: Record<
  NonNullable<ClaimQuery['groupBy']>,
  (sale: Sale, query: ClaimQuery) => unknown
> = {
  storeName: findChainName,
  store: ({ store }) => store,
  city: ({ store }) => store.city,
  zipCode: ({ store }) => store.zipCode,
  game: ({ claim }) => claim.gameId,
};

/** A store must be in one of the areas, and must have one of the names. */
function createStoreIdFilter(locations: readonly Location[]): (storeId: string) => boolean {
  const idSets = [...groupBy(locations, ({ kind }) => kind === 'storeName').values()].map(
    (alternatives) => {
      // In "Houston 77002", the ZIP code narrows the city.
      const zipCodes = alternatives.filter(({ kind }) => kind === 'zipCode');
      return new Set(
        (zipCodes.length > 0 ? zipCodes : alternatives).flatMap(({ storeIds }) => storeIds),
      );
    },
  );
  return (storeId) => idSets.every((ids) => ids.has(storeId));
}

function findSales(
  { selection, locations, amount }: ClaimQuery,
  context: ExecutionContext,
): Sale[] {
  const hasGameId = createGameIdFilter(selection, context);
  const hasStoreId = createStoreIdFilter(locations);
  return context.records.sales.filter(
    ({ claim, store }) =>
      (!amount || satisfiesCondition(claim.amount, amount)) &&
      hasGameId(claim.gameId) &&
      hasStoreId(store.id),
  );
}

export function sumAmounts(sales: readonly Sale[]): number {
  return sumValues(sales.map(({ claim }) => claim.amount));
}

function orderSales(newestFirst: Sale[], order: ClaimQuery['order']): Sale[] {
  if (order === 'largest') return newestFirst.toSorted((a, b) => b.claim.amount - a.claim.amount);
  return order === 'oldest' ? newestFirst.toReversed() : newestFirst;
}

export function executeClaimQuery(query: ClaimQuery, context: ExecutionContext): ClaimResult {
  const { asOfDate } = context.records;
  const recentRange = { startDate: getRecentClaimsStartDate(asOfDate), endDate: asOfDate };
  const dateRange =
    query.dateRange ?? (query.selection.namedGameIds.length > 0 ? null : recentRange);
  const allSales = findSales(query, context);
  const sales = allSales.filter(
    ({ claim }) => !dateRange || isInDateRange(claim.claimDate, dateRange),
  );

  const isLongList = query.order === null && sales.length > MAX_UNGROUPED_SALE_COUNT;
  const grouping = query.groupBy ?? (isLongList ? 'store' : null);
  const groups = grouping
    ? [...groupBy(sales, (sale) => GROUP_KEYS[grouping](sale, query)).values()]
    : [];
  return {
    subject: 'claims',
    query,
    dateRange,
    sales: orderSales(sales, query.order),
    allTimeCount: allSales.length,
    storeCount: new Set(sales.map(({ store }) => store)).size,
    groupBy: grouping,
    groups: groups
      .filter((group) => !query.groupSize || satisfiesCondition(group.length, query.groupSize))
      .sort((a, b) =>
        query.order === 'total' ? sumAmounts(b) - sumAmounts(a) : b.length - a.length,
      ),
  };
}
