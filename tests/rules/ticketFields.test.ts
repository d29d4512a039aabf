import { MAX_PRIZE_AMOUNT } from '@prizetally/domain/ticket';
import { buildTicket } from './buildTicket';
import { CALLER_ID, createClient, isAllowed } from './rulesEnvironment';

async function createTicketReference() {
  return (await createClient('none')).doc(`users/${CALLER_ID}/tickets/ticket`);
}

test.each([
  { barcode: null },
  { barcode: '1001' },
  { purchasedAt: '2024-02-29' },
  { purchasedAt: '2026-09-08' },
  { cost: 0.01 },
  { cost: 0.07 },
  { cost: 19.99 },
  { cost: 100 },
  { result: 'loss' },
  { result: 'win', prizeAmount: 1.15 },
  { result: 'win', prizeAmount: 99_999_999.99 },
  { result: 'win', prizeAmount: MAX_PRIZE_AMOUNT },
])('accepts a ticket with %j', async (fields) => {
  const reference = await createTicketReference();

  expect(await isAllowed(reference.set(buildTicket(fields)))).toBe(true);
});

test.each([
  { userId: 'other' },
  { gameId: 1001 },
  { gameId: '' },
  { gameId: '1001/x' },
  { barcode: '100' },
  { barcode: '100112345670019' },
  { barcode: '1001-123' },
  { barcode: 1001 },
  { purchasedAt: '6/1/2026' },
  { purchasedAt: '2026-02-30' },
  { purchasedAt: '2026-13-01' },
  { purchasedAt: '2026-06-01T00:00' },
  { purchasedAt: 1_780_000_000_000 },
  { cost: 0 },
  { cost: -5 },
  { cost: 100.01 },
  { cost: 5.001 },
  { cost: '5' },
  { cost: NaN },
  { result: 'won' },
  { result: 'win', prizeAmount: null },
  { result: 'win', prizeAmount: 0 },
  { result: 'win', prizeAmount: -1 },
  { result: 'win', prizeAmount: 5.005 },
  { result: 'win', prizeAmount: '5' },
  { result: 'win', prizeAmount: MAX_PRIZE_AMOUNT + 1 },
  { result: 'win', prizeAmount: Infinity },
  { result: 'loss', prizeAmount: 5 },
  { result: 'pending', prizeAmount: 5 },
  { note: null },
  { note: ['text'] },
  { createdAt: '2026-06-01' },
  { createdAt: -1 },
  { createdAt: 1.5 },
  { isVerified: true },
])('denies a ticket with %p', async (fields) => {
  const reference = await createTicketReference();

  expect(await isAllowed(reference.set(buildTicket(fields)))).toBe(false);
});

test.each(Object.keys(buildTicket()))('denies a ticket without %s', async (fieldName) => {
  const reference = await createTicketReference();
  const entries = Object.entries(buildTicket()).filter(([name]) => name !== fieldName);

  expect(await isAllowed(reference.set(Object.fromEntries(entries)))).toBe(false);
});

test.each([
  { character: 'a', count: 200, expected: true },
  { character: 'ñ', count: 200, expected: true },
  { character: '🎉', count: 200, expected: true },
  { character: '\n', count: 200, expected: true },
  { character: 'a', count: 201, expected: false },
  { character: '🎉', count: 201, expected: false },
])(
  'a note of $count × $character is allowed: $expected',
  async ({ character, count, expected }) => {
    const reference = await createTicketReference();
    const ticket = buildTicket({ note: character.repeat(count) });

    expect(await isAllowed(reference.set(ticket))).toBe(expected);
  },
);

test('validates an update like a new ticket', async () => {
  const reference = await createTicketReference();
  await reference.set(buildTicket());

  expect(await isAllowed(reference.update({ cost: 0 }))).toBe(false);
});
