import { emailSchema, parseTypedCode } from './signIn';

test.each([
  [' Maria@Example.COM\n', 'maria@example.com'],
  ["o'neil+lotto@mail.example.com", "o'neil+lotto@mail.example.com"],
])('reads the address %j as %s', (text, expected) => {
  expect(emailSchema.parse(text)).toBe(expected);
});

test.each([
  '',
  'maria',
  'maria@example',
  'maria@example.com,other@example.com',
  'maria@example.com; other@example.com',
  'maria@example.com\r\nBcc: other@example.com',
  'Maria <maria@example.com>',
])('refuses the address %j', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test('refuses an address of 255 characters', () => {
  expect(emailSchema.safeParse('@example.com'.padStart(255, 'a')).success).toBe(false);
});

test.each(['012345', ' 012 345 ', '012-345', 'Your code is 012345. It works for 10 minutes.'])(
  'reads the code in %j',
  (text) => {
    expect(parseTypedCode(text, '')).toBe('012345');
  },
);

test.each(['99', '012', '999999'])('a code that is pasted after %s replaces it', (previousCode) => {
  expect(parseTypedCode(`${previousCode}012345`, previousCode)).toBe('012345');
});

test('ignores a seventh digit', () => {
  expect(parseTypedCode('0123456', '012345')).toBe('012345');
});
