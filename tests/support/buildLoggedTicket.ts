import type { LoggedTicket } from '@prizetally/domain/ticket';

/** Returns a pending $5 ticket of buildGame's default game. */
export function buildLoggedTicket(overrides: Partial<LoggedTicket> = {}): LoggedTicket {
  return {
    id: 'ticket',
    userId: 'user',
    gameId: '1001',
    barcode: null,
    purchasedAt: '2020-06-01',
    cost: 5,
    result: 'pending',
    prizeAmount: 0,
    note: '',
    createdAt: 1_591_000_000_000,
    ...overrides,
  };
}
