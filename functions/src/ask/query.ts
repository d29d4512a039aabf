import type { IsoDate } from '@prizetally/domain/dates';
import type { Condition } from './metrics/condition';
import type { MetricId } from './metrics/metricTable';
import type { PrizeSelector } from './metrics/prizeSelector';
import type { FactId } from './vocabulary/facts';
import type { UnsupportedTopic } from './vocabulary/unsupportedTopics';

export interface Metric {
  id: MetricId;
  /** The prize tiers that a prize metric covers; every tier when absent. */
  prizes?: PrizeSelector;
}

export interface Filter {
  metric: Metric;
  condition: Condition;
  /** When set, the condition compares with this game's value: "better odds than Cowboys". */
  referenceGameId?: string;
}

export type SortDirection = 'ascending' | 'descending';

export interface Sort {
  metric: Metric;
  direction: SortDirection;
}

/** Both dates are inclusive; null is unbounded. */
export interface DateRange {
  startDate: IsoDate | null;
  endDate: IsoDate | null;
}

/** The games that share part of a name, such as "loteria". */
export interface NameFilter {
  text: string;
  gameIds: readonly string[];
  isExcluded: boolean;
}

export interface GameSelection {
  /** The games that the question names one by one, in its order. */
  namedGameIds: readonly string[];
  /** Keeps one of the named games that share a name: "the newer Mega Loteria". */
  edition?: 'newest' | 'oldest';
  /** Likewise, by a condition: "the Mega Loteria that is closing". */
  editionFilters?: readonly Filter[];
  nameFilters: readonly NameFilter[];
  filters: readonly Filter[];
  status: 'onSale' | 'closed' | 'any';
  isFavoritesOnly: boolean;
}

export interface Location {
  kind: 'city' | 'zipCode' | 'storeName';
  label: string;
  storeIds: readonly string[];
}

/** A lookup when selection names games; otherwise a list, ranking or aggregate. */
export interface GameQuery {
  subject: 'games';
  selection: GameSelection;
  metrics: readonly Metric[];
  sort: Sort | null;
  limit: number | null;
  aggregate: 'count' | 'sum' | 'average' | null;
  /** True when the question has a location, which no figure of a game depends on. */
  hasLocation: boolean;
}

export interface ClaimQuery {
  subject: 'claims';
  selection: GameSelection;
  locations: readonly Location[];
  amount: Condition | null;
  dateRange: DateRange | null;
  groupBy: 'store' | 'game' | Location['kind'] | null;
  /** Keeps the groups whose count of claims satisfies it. */
  groupSize: Condition | null;
  order: 'count' | 'total' | 'newest' | 'oldest' | 'largest' | null;
  limit: number | null;
}

export interface ChangeQuery {
  subject: 'changes';
  selection: GameSelection;
  view: 'claimed' | 'claimedByDay' | 'remaining' | 'latestClaim' | 'lastPrizeClaimed';
  amount: Condition | null;
  dateRange: DateRange | null;
  isRankedByCount: boolean;
}

export type TicketMeasure =
  'spent' | 'won' | 'net' | 'count' | 'pendingCount' | 'largestWin' | 'averageCost';

export interface TicketQuery {
  subject: 'tickets';
  selection: GameSelection;
  measure: TicketMeasure;
  /** When set, only the wins whose prize satisfies it count. */
  amount: Condition | null;
  dateRange: DateRange | null;
  /** When set, the answer ranks the games by measure. */
  gameOrder: SortDirection | null;
  /** When set, the answer lists the tickets of the last day with a purchase, or with a win. */
  latest: 'purchase' | 'win' | null;
}

export type DataQuery = GameQuery | ClaimQuery | ChangeQuery | TicketQuery;

export type Problem =
  | { kind: 'missingGame' | 'missingLocation' | 'missingMetric' | 'noHistory' }
  /** "The best ticket": a choice, since it names no figure. */
  | { kind: 'pickRequest' }
  | { kind: 'ambiguousGame'; gameIds: readonly string[] }
  | { kind: 'unknownGame' | 'unknownLocation' | 'unclearWords'; text: string }
  | { kind: 'unsupportedTopic'; topic: UnsupportedTopic };

interface UnansweredQuery {
  subject: 'unanswered';
  problem: Problem;
  /** The part that was understood. It decides whether the outcome is `locked` instead. */
  partialQuery: DataQuery | null;
}

export type Query = DataQuery | UnansweredQuery | { subject: 'fact'; factId: FactId };

export const GAMES_ON_SALE: GameSelection = {
  namedGameIds: [],
  nameFilters: [],
  filters: [],
  status: 'onSale',
  isFavoritesOnly: false,
};

export const UNFILTERED_CLAIM_QUERY: Omit<ClaimQuery, 'selection'> = {
  subject: 'claims',
  locations: [],
  amount: null,
  dateRange: null,
  groupBy: null,
  groupSize: null,
  order: null,
  limit: null,
};

export function rejectQuery(
  problem: Problem,
  partialQuery: DataQuery | null = null,
): UnansweredQuery {
  return { subject: 'unanswered', problem, partialQuery };
}

/** Returns the part of `query` that selects records, if it has one. */
export function getDataQuery(query: Query): DataQuery | null {
  if (query.subject === 'unanswered') return query.partialQuery;
  return 'selection' in query ? query : null;
}
