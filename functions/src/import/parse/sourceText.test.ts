import { parseInteger, quoteText } from './sourceText';

test.each([
  ['1000000', 1_000_000],
  ['$1,000,000', 1_000_000],
  ['$ 1,000.00', 1000],
  ['1 000', 1000],
  ['20,00', 20],
  ['0024297', 24_297],
  ['2.430E+03', 2430],
])('parses %j as %d', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each(['', '-5', '2.5', '1.000', '1,00,0', '1.75E+06', '$1,000/wk**', 'NaN', '9'.repeat(20)])(
  'refuses %j as an integer',
  (text) => {
    expect(parseInteger(text)).toBeNull();
  },
);

test('quotes only the start of a long text, on one line', () => {
  expect(quoteText(`a\n${'b'.repeat(1000)}`)).toBe(`"a\\n${'b'.repeat(58)}…"`);
});
