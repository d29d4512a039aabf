import type { LoggedTicket } from '@prizetally/domain/ticket';
import type { TicketFormValues } from '@prizetally/domain/ticketForm';
import { useState } from 'react';
import { createTicketId } from '../data/player/playerServer';
import { useAccount } from './useAccount';
import { usePlayerData } from './usePlayerData';
import { useServices } from './useServices';

/** Each action resolves once its change is in the device's storage, and rejects if that fails. */
interface TicketActions {
  /** A second call from the same component reuses the ids, so a double tap adds nothing. */
  addTickets: (values: TicketFormValues, barcode: string | null) => Promise<void>;
  updateTicket: (ticket: LoggedTicket, values: TicketFormValues) => Promise<void>;
  deleteTicket: (ticket: LoggedTicket) => Promise<void>;
}

export function useTicketActions(): TicketActions {
  const { firebase } = useServices();
  const { userId } = useAccount();
  const { store } = usePlayerData();
  const [idPrefix] = useState(() => createTicketId(firebase));

  function saveTickets(tickets: LoggedTicket[]): Promise<void> {
    return store.saveChanges(tickets.map((ticket) => ({ type: 'saveTicket', ticket })));
  }

  return {
    addTickets({ fields, quantity }, barcode) {
      const sharedFields = { ...fields, userId, barcode, createdAt: Date.now() };
      return saveTickets(
        Array.from({ length: quantity }, (_, index) => ({
          ...sharedFields,
          id: `${idPrefix}-${index}`,
        })),
      );
    },
    updateTicket: (ticket, { fields }) => saveTickets([{ ...ticket, ...fields }]),
    deleteTicket: (ticket) => store.saveChanges([{ type: 'deleteTicket', ticket }]),
  };
}
