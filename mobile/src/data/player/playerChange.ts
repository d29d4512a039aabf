import { indexById } from '@prizetally/domain/indexById';
import { loggedTicketSchema, type LoggedTicket } from '@prizetally/domain/ticket';
import { z } from 'zod';

export interface PlayerData {
  tickets: readonly LoggedTicket[];
  favoriteGameIds: ReadonlySet<string>;
}

/** Each change replaces or deletes one whole document, so applying it twice is harmless. */
export const playerChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['saveTicket', 'deleteTicket']), ticket: loggedTicketSchema }),
  z.object({ type: z.enum(['addFavorite', 'removeFavorite']), gameId: z.string() }),
]);
export type PlayerChange = z.infer<typeof playerChangeSchema>;

/** Returns the path of the changed document, relative to users/{uid}. */
export function getDocumentPath(change: PlayerChange): string {
  return 'ticket' in change ? `tickets/${change.ticket.id}` : `favorites/${change.gameId}`;
}

export function applyChanges(data: PlayerData, changes: readonly PlayerChange[]): PlayerData {
  const ticketsById = indexById(data.tickets);
  const favoriteGameIds = new Set(data.favoriteGameIds);
  for (const change of changes) {
    if (change.type === 'saveTicket') ticketsById.set(change.ticket.id, change.ticket);
    if (change.type === 'deleteTicket') ticketsById.delete(change.ticket.id);
    if (change.type === 'addFavorite') favoriteGameIds.add(change.gameId);
    if (change.type === 'removeFavorite') favoriteGameIds.delete(change.gameId);
  }
  return { tickets: [...ticketsById.values()], favoriteGameIds };
}
