import { calculateTicketTotals } from '@prizetally/domain/ticketTotals';
import type { AskTicket } from '../askRequest';
import { groupBy } from '../collections';
import { isInDateRange, satisfiesCondition } from '../metrics/condition';
import type { GameSelection, TicketMeasure, TicketQuery } from '../query';
import { matchesNameFilters, type ExecutionContext } from './selectGames';

export interface TicketResult {
  subject: 'tickets';
  query: TicketQuery;
  tickets: AskTicket[];
  /** In the order of query.gameOrder; empty without one. */
  games: { gameId: string; value: number }[];
}

export function measureTickets(tickets: readonly AskTicket[], measure: TicketMeasure): number {
  if (measure === 'largestWin') {
    return tickets.reduce((largest, ticket) => Math.max(largest, ticket.prizeAmount), 0);
  }
  if (measure === 'pendingCount')
    return tickets.filter(({ result }) => result === 'pending').length;
  if (measure === 'averageCost') return calculateTicketTotals(tickets).spent / tickets.length;
  return measure === 'count' ? tickets.length : calculateTicketTotals(tickets)[measure];
}

/** Reads the catalog alone, because the user's own tickets include those of locked games. */
function isSelected(
  ticket: AskTicket,
  selection: GameSelection,
  context: ExecutionContext,
): boolean {
  const { namedGameIds, filters, isFavoritesOnly } = selection;
  const price = context.records.names.catalogGamesById.get(ticket.gameId)?.price ?? ticket.cost;
  return (
    (namedGameIds.length === 0 || namedGameIds.includes(ticket.gameId)) &&
    (!isFavoritesOnly || context.favoriteGameIds.includes(ticket.gameId)) &&
    matchesNameFilters(ticket.gameId, selection) &&
    filters.every(
      ({ metric, condition }) => metric.id !== 'price' || satisfiesCondition(price, condition),
    )
  );
}

function selectLatest(tickets: AskTicket[], latest: TicketQuery['latest']): AskTicket[] {
  if (!latest) return tickets;
  const candidates = tickets.filter(({ result }) => latest === 'purchase' || result === 'win');
  const latestDate = candidates
    .map(({ purchasedAt }) => purchasedAt)
    .sort()
    .at(-1);
  return candidates.filter(({ purchasedAt }) => purchasedAt === latestDate);
}

export function executeTicketQuery(query: TicketQuery, context: ExecutionContext): TicketResult {
  const { selection, amount, dateRange, measure, gameOrder } = query;
  const tickets = context.tickets.filter(
    (ticket) =>
      isSelected(ticket, selection, context) &&
      (!amount || (ticket.result === 'win' && satisfiesCondition(ticket.prizeAmount, amount))) &&
      (!dateRange || isInDateRange(ticket.purchasedAt, dateRange)),
  );
  const games = [...groupBy(gameOrder ? tickets : [], (ticket) => ticket.gameId)]
    .map(([gameId, gameTickets]) => ({ gameId, value: measureTickets(gameTickets, measure) }))
    .sort((a, b) => (gameOrder === 'ascending' ? a.value - b.value : b.value - a.value));
  return { subject: 'tickets', query, tickets: selectLatest(tickets, query.latest), games };
}
