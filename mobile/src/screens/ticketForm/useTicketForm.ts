import { zodResolver } from '@hookform/resolvers/zod';
import type { IsoDate } from '@prizetally/domain/dates';
import type { CatalogGame } from '@prizetally/domain/game';
import { formatTypedDollars } from '@prizetally/domain/money';
import type { LoggedTicket } from '@prizetally/domain/ticket';
import {
  createTicketFormSchema,
  type TicketFormInput,
  type TicketFormValues,
} from '@prizetally/domain/ticketForm';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../translations/translate';

export type TicketForm = UseFormReturn<TicketFormInput, unknown, TicketFormValues>;

const ticketFormSchema = createTicketFormSchema((error) => translate(`ticketForm.errors.${error}`));

function buildNewInput(game: CatalogGame | undefined, today: IsoDate): TicketFormInput {
  return {
    gameId: game?.id ?? '',
    result: 'pending',
    prizeAmount: '',
    cost: game ? formatTypedDollars(game.price) : '',
    quantity: '1',
    purchasedAt: today,
    note: '',
  };
}

function buildEditInput({
  gameId,
  result,
  prizeAmount,
  cost,
  purchasedAt,
  note,
}: LoggedTicket): TicketFormInput {
  return {
    gameId,
    result,
    prizeAmount: result === 'win' ? formatTypedDollars(prizeAmount) : '',
    cost: formatTypedDollars(cost),
    quantity: '1',
    purchasedAt,
    note,
  };
}

/** Starts from `ticket` when editing, and otherwise from `game`, if any. */
export function useTicketForm(
  ticket: LoggedTicket | undefined,
  game: CatalogGame | undefined,
): TicketForm {
  const today = useToday();
  return useForm({
    resolver: zodResolver(ticketFormSchema),
    defaultValues: ticket ? buildEditInput(ticket) : buildNewInput(game, today),
  });
}
