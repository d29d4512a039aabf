import fc from 'fast-check';
import { formatDollars } from './format';
import { formatTypedDollars, parseDollars, toDollars } from './money';

test.each([
  ['5', 5],
  ['$5', 5],
  [' $ 5 ', 5],
  ['5$', 5],
  ['5.', 5],
  ['5.00', 5],
  ['.5', 0.5],
  ['0', 0],
  ['1,000', 1000],
  ['$1,000,000.25', 1_000_000.25],
])('parses %p as %p', (text, expected) => {
  expect(parseDollars(text)).toBe(expected);
});

test.each([
  '',
  '$',
  '.',
  '-5',
  '5,00',
  '0,500',
  '1.000',
  '1.2.3',
  '1e2',
  '5 0',
  'five',
  '9'.repeat(400),
])('rejects %p', (text) => {
  expect(parseDollars(text)).toBeNull();
});

test.each([formatDollars, formatTypedDollars])('parses every result of %p', (formatAmount) => {
  fc.assert(
    fc.property(fc.nat().map(toDollars), (dollars) => {
      expect(parseDollars(formatAmount(dollars))).toBe(dollars);
    }),
    { seed: 1 },
  );
});
