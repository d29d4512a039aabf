import { createTicketFormSchema } from './ticketForm';

function parseForm(overrides) {
  return createTicketFormSchema((error) => error).safeParse({
    gameId: '1001',
    result: 'win',
    prizeAmount: '1,000',
    cost: '$5',
    quantity: '2',
    purchasedAt: '2026-06-01',
    note: ' Corner store ',
    ...overrides,
  });
}

test('converts the typed fields', () => {
  expect(parseForm({}).data).toEqual({
    quantity: 2,
    fields: {
      gameId: '1001',
      result: 'win',
      prizeAmount: 1000,
      cost: 5,
      purchasedAt: '2026-06-01',
      note: 'Corner store',
    },
  });
});

test.each(['pending', 'loss'])('ignores the amount field when result is %s', (result) => {
  expect(parseForm({ result, prizeAmount: 'x' }).data?.fields.prizeAmount).toBe(0);
});

test.each([
  { field: 'gameId', text: '', expected: 'gameMissing' },
  { field: 'cost', text: '', expected: 'amountInvalid' },
  { field: 'cost', text: '0', expected: 'costOutOfRange' },
  { field: 'cost', text: '100.01', expected: 'costOutOfRange' },
  { field: 'prizeAmount', text: ' ', expected: 'prizeMissing' },
  { field: 'prizeAmount', text: '0', expected: 'prizeMissing' },
  { field: 'prizeAmount', text: '-5', expected: 'amountInvalid' },
  { field: 'prizeAmount', text: '100,000,001', expected: 'prizeTooLarge' },
  { field: 'quantity', text: '0', expected: 'quantityInvalid' },
  { field: 'quantity', text: '1.5', expected: 'quantityInvalid' },
  { field: 'quantity', text: '101', expected: 'quantityInvalid' },
  { field: 'note', text: '🎉'.repeat(201), expected: 'noteTooLong' },
])('reports $expected at $field (case $#)', ({ field, text, expected }) => {
  expect(parseForm({ [field]: text }).error?.issues).toMatchObject([
    { path: [field], message: expected },
  ]);
});
