import { CALLER_ID } from './rulesEnvironment';

export function buildTicket(overrides: object = {}) {
  return {
    userId: CALLER_ID,
    gameId: '1001',
    barcode: '10011234567001',
    purchasedAt: '2026-06-01',
    cost: 5,
    result: 'pending',
    prizeAmount: 0,
    note: '',
    createdAt: 1_780_000_000_000,
    ...overrides,
  };
}
