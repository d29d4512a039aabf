import { partitionEntries, type QueueEntry } from '../data/player/changeQueue';
import { useIsOnline } from './useIsOnline';
import { usePlayerData } from './usePlayerData';

export type TicketSyncStatus = 'waiting' | 'refused' | null;

interface SyncStatus {
  isDisconnected: boolean;
  pendingEntries: QueueEntry[];
  /** Empty while connected, because a change then syncs before a label could be read. */
  waitingEntries: QueueEntry[];
  refusedEntries: QueueEntry[];
  getTicketSyncStatus: (ticketId: string) => TicketSyncStatus;
}

function hasTicket(entries: readonly QueueEntry[], ticketId: string): boolean {
  return entries.some(({ change }) => 'ticket' in change && change.ticket.id === ticketId);
}

export function useSyncStatus(): SyncStatus {
  const { queueEntries, hasSyncFailed } = usePlayerData();
  const isDisconnected = !useIsOnline() || hasSyncFailed;
  const { pendingEntries, refusedEntries } = partitionEntries(queueEntries);
  const waitingEntries = isDisconnected ? pendingEntries : [];

  function getTicketSyncStatus(ticketId: string): TicketSyncStatus {
    if (hasTicket(refusedEntries, ticketId)) return 'refused';
    return hasTicket(waitingEntries, ticketId) ? 'waiting' : null;
  }

  return { isDisconnected, pendingEntries, waitingEntries, refusedEntries, getTicketSyncStatus };
}
