import type { Game } from '@prizetally/domain/game';
import { satisfiesCondition } from '../metrics/condition';
import {
  getDataQuery,
  UNFILTERED_CLAIM_QUERY,
  type ChangeQuery,
  type ClaimQuery,
  type DataQuery,
  type Query,
} from '../query';
import { executeChangeQuery, needsEarlierHistory, type ChangeResult } from './executeChangeQuery';
import { executeClaimQuery, type ClaimResult } from './executeClaimQuery';
import { executeGameQuery, type GameResult } from './executeGameQuery';
import { executeTicketQuery, type TicketResult } from './executeTicketQuery';
import { findLock, type Lock } from './findLock';
import { selectGames, type ExecutionContext } from './selectGames';

export type QueryResult =
  | GameResult
  | ClaimResult
  | ChangeResult
  | TicketResult
  | { subject: 'locked'; lock: Lock }
  /** The question asks where or when a prize below the top prize of `game` was won. */
  | { subject: 'lowerPrize'; game: Game }
  | Exclude<Query, DataQuery>;

function findLowerPrize(
  query: ClaimQuery | ChangeQuery,
  context: ExecutionContext,
): QueryResult | null {
  const { selection, amount } = query;
  if (!amount || selection.namedGameIds.length === 0) return null;
  const games = selectGames(selection, context);
  const hasTopPrize = games.some((game) => satisfiesCondition(game.topPrizeAmount, amount));
  return games[0] && !hasTopPrize ? { subject: 'lowerPrize', game: games[0] } : null;
}

/** The list of sellers reaches further back than the daily counts, so it answers for earlier dates. */
function findChanges(query: ChangeQuery, context: ExecutionContext): QueryResult {
  const result = executeChangeQuery(query, context);
  if (query.view !== 'claimed' || !query.dateRange || !needsEarlierHistory(result)) return result;
  const { selection, amount, dateRange } = query;
  return executeClaimQuery(
    { ...UNFILTERED_CLAIM_QUERY, selection, amount, dateRange, groupBy: 'game' },
    context,
  );
}

export function executeQuery(query: Query, context: ExecutionContext): QueryResult {
  const dataQuery = getDataQuery(query);
  const lock = dataQuery && findLock(dataQuery, context.records);
  if (lock) return { subject: 'locked', lock };

  switch (query.subject) {
    case 'games':
      return executeGameQuery(query, context);
    case 'claims':
      return findLowerPrize(query, context) ?? executeClaimQuery(query, context);
    case 'changes':
      return findLowerPrize(query, context) ?? findChanges(query, context);
    case 'tickets':
      return executeTicketQuery(query, context);
    default:
      return query;
  }
}
