import { isOpenGame, type CatalogGame } from '@prizetally/domain/game';
import type { LoggedTicket } from '@prizetally/domain/ticket';
import type { PlayerData } from '../../data/player/playerChange';

export type HubFilter = 'tickets' | 'pending' | 'favorites';
export type HubRow = LoggedTicket | CatalogGame;

/** Faster than localeCompare, which matters for thousands of tickets on a phone. */
function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareNewestFirst(first: LoggedTicket, second: LoggedTicket): number {
  return (
    compareCodeUnits(second.purchasedAt, first.purchasedAt) ||
    second.createdAt - first.createdAt ||
    compareCodeUnits(first.id, second.id)
  );
}

function compareOpenThenName(first: CatalogGame, second: CatalogGame): number {
  return (
    Number(isOpenGame(second)) - Number(isOpenGame(first)) || first.name.localeCompare(second.name)
  );
}

export function isPendingTicket(ticket: LoggedTicket): boolean {
  return ticket.result === 'pending';
}

export function buildHubRows(
  filter: HubFilter,
  { tickets, favoriteGameIds }: PlayerData,
  games: readonly CatalogGame[],
): HubRow[] {
  if (filter === 'favorites') {
    return games.filter((game) => favoriteGameIds.has(game.id)).sort(compareOpenThenName);
  }
  return tickets
    .filter((ticket) => filter === 'tickets' || isPendingTicket(ticket))
    .sort(compareNewestFirst);
}
