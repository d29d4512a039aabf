import { insertDateSlashes, parseTypedDate } from './typedDate';

test.each([
  ['04091985', '04/09/1985'],
  ['491985', '4/9/1985'],
  ['12251985', '12/25/1985'],
  ['1/2/1985', '1/2/1985'],
])('shows the keystrokes %s as %s', (keystrokes, expected) => {
  const text = [...keystrokes].reduce((typed, key) => insertDateSlashes(typed + key), '');

  expect(text).toBe(expected);
});

test.each(['04', '04/', '04/09', '04/09/'])('lets a backspace leave %s', (text) => {
  expect(insertDateSlashes(text)).toBe(text);
});

test.each(['4/9/1985', ' 04-09-1985 ', '04.09.1985', '04091985', '1985-04-09'])(
  'reads %j',
  (text) => {
    expect(parseTypedDate(text)).toBe('1985-04-09');
  },
);

test.each(['', '04/09/85', '02/29/1985', '13/01/1985', '04/09/19855'])('refuses %j', (text) => {
  expect(parseTypedDate(text)).toBeNull();
});
