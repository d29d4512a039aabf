import fc from 'fast-check';
import { buildLoggedTicket } from '../../tests/support/buildLoggedTicket';
import { findTicketByBarcode, parseBarcode, parseTypedBarcode } from './barcode';

test.each([
  ['2658', '2658', '2658'],
  ['26580012345007', '2658', '26580012345007'],
  ['265800123450078675309421', '2658', '26580012345007'],
  ['#2658-0012345-007', '2658', '26580012345007'],
  ['09870012345007', '987', '09870012345007'],
])('reads %s as game %s and barcode %s', (text, gameId, barcode) => {
  expect(parseBarcode({ format: 'linear', text })).toEqual({ gameId, barcode });
});

test.each(['', '265', '2-6-5', 'ticket'])('rejects %p as too short', (text) => {
  expect(parseBarcode({ format: 'linear', text })).toEqual({ rejection: 'tooShort' });
});

test.each([
  { format: 'retail', text: '265800000005' },
  { format: 'retail', text: '0265800000005' },
  { format: 'matrix', text: 'https://example.com/2658' },
] as const)('rejects the $format code $text', (read) => {
  expect(parseBarcode(read)).toEqual({ rejection: 'wrongBarcode' });
});

test('no text after the 14th digit affects the result', () => {
  fc.assert(
    fc.property(fc.string(), (suffix) => {
      expect(parseTypedBarcode(`26580012345007${suffix}`)).toEqual({
        gameId: '2658',
        barcode: '26580012345007',
      });
    }),
    { seed: 1 },
  );
});

test.each(['265800000005', '0 265800 000005'])('rejects the typed retail code %s', (text) => {
  expect(parseTypedBarcode(text)).toEqual({ rejection: 'wrongBarcode' });
});

test.each([
  ['26580012345007', '26580012345007', true],
  ['26580012345007', '26580012345008', false],
  ['2658', '2658', false],
])('a logged %s and a scanned %s are the same ticket: %p', (loggedBarcode, barcode, expected) => {
  const ticket = buildLoggedTicket({ barcode: loggedBarcode });

  expect(findTicketByBarcode([ticket], barcode) === ticket).toBe(expected);
});
