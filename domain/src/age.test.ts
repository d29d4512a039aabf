import { isAdult } from './age';

test.each([
  ['2008-06-15', '2026-06-14', false],
  ['2008-06-15', '2026-06-15', true],
  ['2008-12-31', '2026-01-01', false],
  ['2007-12-31', '2026-01-01', true],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
  ['9999-01-01', '2026-01-01', false],
])('someone born on %s is an adult on %s: %s', (birthDate, today, expected) => {
  expect(isAdult(birthDate, today)).toBe(expected);
});
