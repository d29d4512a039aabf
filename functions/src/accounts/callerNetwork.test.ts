import { getCallerNetwork } from './callerNetwork';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  [undefined, 'unknown'],
])('reads X-Forwarded-For %j as %s', (header, expected) => {
  expect(getCallerNetwork(header)).toBe(expected);
});

test('groups IPv6 addresses by their /64 prefix', () => {
  const network = getCallerNetwork('2001:db8:0:1::1');

  expect(getCallerNetwork('2001:db8:0:1:a:b:c:d')).toBe(network);
  expect(getCallerNetwork('2001:db8:0:2::1')).not.toBe(network);
});
