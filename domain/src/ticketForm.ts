import { z } from 'zod';
import { isoDateSchema, type IsoDate } from './dates';
import { parseDollars } from './money';
import {
  MAX_NOTE_LENGTH,
  MAX_PRIZE_AMOUNT,
  MAX_TICKET_COST,
  type LoggedTicket,
  type TicketResult,
} from './ticket';

const MAX_QUANTITY = 100;

/** The form's fields as the user typed them. */
export interface TicketFormInput {
  gameId: string;
  result: TicketResult;
  prizeAmount: string;
  cost: string;
  quantity: string;
  purchasedAt: IsoDate;
  note: string;
}

export interface TicketFormValues {
  fields: Omit<LoggedTicket, 'id' | 'userId' | 'barcode' | 'createdAt'>;
  quantity: number;
}

type TicketFormError =
  | 'gameMissing'
  | 'amountInvalid'
  | 'costOutOfRange'
  | 'prizeMissing'
  | 'prizeTooLarge'
  | 'quantityInvalid'
  | 'noteTooLong';

/** Returns null unless `text` is an integer from 1 to MAX_QUANTITY. */
export function parseQuantity(text: string): number | null {
  const quantity = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

export function createTicketFormSchema(
  describeError: (error: TicketFormError) => string,
): z.ZodType<TicketFormValues, TicketFormInput> {
  const amountSchema = z.number(describeError('amountInvalid'));
  const costMessage = describeError('costOutOfRange');
  const costSchema = amountSchema.positive(costMessage).max(MAX_TICKET_COST, costMessage);
  const prizeSchema = amountSchema
    .positive(describeError('prizeMissing'))
    .max(MAX_PRIZE_AMOUNT, describeError('prizeTooLarge'));

  const baseSchema = z.object({
    gameId: z.string().min(1, describeError('gameMissing')),
    cost: z.string().transform(parseDollars).pipe(costSchema),
    quantity: z
      .string()
      .transform(parseQuantity)
      .pipe(z.number(describeError('quantityInvalid'))),
    purchasedAt: isoDateSchema,
    note: z.string().trim().max(MAX_NOTE_LENGTH, describeError('noteTooLong')),
  });
  const winSchema = baseSchema.extend({
    result: z.literal('win'),
    prizeAmount: z
      .string()
      .trim()
      .min(1, describeError('prizeMissing'))
      .transform(parseDollars)
      .pipe(prizeSchema),
  });
  // The amount field is hidden for these results, so any text left in it is ignored.
  const noPrizeSchema = baseSchema.extend({
    result: z.enum(['pending', 'loss']),
    prizeAmount: z.string().transform(() => 0),
  });

  return z
    .discriminatedUnion('result', [winSchema, noPrizeSchema])
    .transform(({ quantity, ...fields }) => ({ fields, quantity }));
}
