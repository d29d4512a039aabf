import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addDays, toIsoDate, type DateRange, type IsoDate } from './dates';
import { toCents, toDollars } from './money';
import type { LoggedTicket } from './ticket';

export const TICKET_PERIODS = ['all', 'week', 'month', 'year'] as const;
export type TicketPeriod = (typeof TICKET_PERIODS)[number];

/** spent, won and net are in dollars. */
export interface TicketTotals {
  spent: number;
  won: number;
  net: number;
  ticketCount: number;
}

/** Sums in integer cents, so the totals carry no floating-point error. */
export function calculateTicketTotals(
  tickets: readonly Pick<LoggedTicket, 'cost' | 'prizeAmount'>[],
): TicketTotals {
  const spentCents = tickets.reduce((sum, ticket) => sum + toCents(ticket.cost), 0);
  const wonCents = tickets.reduce((sum, ticket) => sum + toCents(ticket.prizeAmount), 0);
  return {
    spent: toDollars(spentCents),
    won: toDollars(wonCents),
    net: toDollars(wonCents - spentCents),
    ticketCount: tickets.length,
  };
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const startDate = toIsoDate(startOfISOWeek(parseISO(date)));
  return { startDate, endDate: addDays(startDate, 6) };
}

/** Returns the tickets that were purchased in the calendar `period` that contains `today`. */
export function filterTicketsByPeriod<Ticket extends Pick<LoggedTicket, 'purchasedAt'>>(
  tickets: readonly Ticket[],
  period: TicketPeriod,
  today: IsoDate,
): readonly Ticket[] {
  if (period === 'all') return tickets;
  if (period === 'week') {
    const { startDate, endDate } = getWeekRange(today);
    return tickets.filter(({ purchasedAt }) => purchasedAt >= startDate && purchasedAt <= endDate);
  }
  const datePrefix = today.slice(0, period === 'month' ? 'YYYY-MM'.length : 'YYYY'.length);
  return tickets.filter(({ purchasedAt }) => purchasedAt.startsWith(datePrefix));
}
