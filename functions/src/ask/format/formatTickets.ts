import { formatDate, formatDollars } from '@prizetally/domain/format';
import type { TicketResult as TicketOutcome } from '@prizetally/domain/ticket';
import { calculateTicketTotals } from '@prizetally/domain/ticketTotals';
import type { AskTicket } from '../askRequest';
import { measureTickets, type TicketResult } from '../execute/executeTicketQuery';
import type { TicketMeasure } from '../query';
import type { RestrictedRecords } from '../records/restrictRecords';
import { describeGames } from './describeSelection';
import { markBold, type Draft, type Row } from './draft';
import { TICKET_SUGGESTIONS } from './suggestions';
import {
  capitalizeText,
  describeAmount,
  describeDateRange,
  formatGameId,
  formatNounCount,
  formatValue,
} from './wording';

function describeNet(net: number): string {
  return net === 0 ? 'even, at $0' : `${net > 0 ? 'up' : 'down'} ${formatDollars(Math.abs(net))}`;
}

const MEASURE_WORDINGS: Record<TicketMeasure, (value: number) => string> = {
  spent: (value) => `you spent ${markBold(formatDollars(value))}`,
  won: (value) => `you won ${markBold(formatDollars(value))}`,
  net: (value) => `you are ${markBold(describeNet(value))}`,
  count: (value) => `you logged ${markBold(formatNounCount(value, 'ticket'))}`,
  pendingCount: (value) => `you have ${markBold(formatNounCount(value, 'pending ticket'))}`,
  averageCost: (value) =>
    `you spent ${markBold(formatValue(value, { id: 'price' }))} a ticket on average`,
  largestWin: (value) =>
    value > 0
      ? `your biggest win is ${markBold(formatDollars(value))}`
      : `you logged ${markBold('no win')}`,
};

function summarizeTickets(tickets: readonly AskTicket[]): string {
  const { spent, won, net, ticketCount } = calculateTicketTotals(tickets);
  const countResults = (result: TicketOutcome): number =>
    tickets.filter((ticket) => ticket.result === result).length;
  const results = `${countResults('win')} won, ${countResults('loss')} lost, ${countResults('pending')} pending`;
  return `${formatNounCount(ticketCount, 'logged ticket')} (${results}): ${formatDollars(spent)} spent, ${formatDollars(won)} in prizes, ${describeNet(net)}.`;
}

function formatTicketRow(
  { gameId, cost, result, prizeAmount }: AskTicket,
  records: RestrictedRecords,
): Row {
  const outcomes: Record<TicketOutcome, string> = {
    win: `won ${formatDollars(prizeAmount)}`,
    loss: 'lost',
    pending: 'pending',
  };
  return {
    text: `${formatGameId(gameId, records.names)}: ${formatDollars(cost)} ticket, ${outcomes[result]}`,
    gameId: records.gamesById.get(gameId)?.id,
  };
}

export function formatTickets(
  { query, tickets, games }: TicketResult,
  records: RestrictedRecords,
): Draft {
  const { selection, amount, dateRange, measure, latest } = query;
  const prize = amount ? ` with a prize${describeAmount(amount)}` : '';
  const scope = `${prize}${describeGames(selection, records)}${dateRange ? ` ${describeDateRange(dateRange)}` : ''}`;
  const draft = { outcome: 'answer', suggestions: TICKET_SUGGESTIONS } as const;
  const noun = latest === 'win' ? 'winning ticket' : 'ticket';
  if (!tickets[0]) return { ...draft, lead: `You have ${markBold(`no ${noun}s`)} logged${scope}.` };
  if (latest) {
    return {
      ...draft,
      lead: `Your last logged ${noun}${scope} is from ${markBold(formatDate(tickets[0].purchasedAt))}:`,
      rows: tickets.map((ticket) => formatTicketRow(ticket, records)),
      notes: [tickets.length > 1 && `That day has ${summarizeTickets(tickets)}`],
    };
  }

  const describeMeasure = MEASURE_WORDINGS[measure];
  const rows = games.map(({ gameId, value }): Row => ({
    text: `${formatGameId(gameId, records.names)}: ${measure === 'largestWin' ? formatDollars(value) : describeMeasure(value)}`,
    gameId: records.gamesById.get(gameId)?.id,
  }));
  return {
    ...draft,
    lead: `${capitalizeText(describeMeasure(measureTickets(tickets, measure)))}${scope}.`,
    leadGameIds: selection.namedGameIds.filter((gameId) => records.gamesById.has(gameId)),
    rows: measure === 'largestWin' ? rows.slice(0, games[0]?.value ? 1 : 0) : rows,
    notes: [summarizeTickets(tickets)],
  };
}
