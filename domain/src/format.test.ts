import {
  formatCents,
  formatCompactDollars,
  formatCount,
  formatDate,
  formatDollars,
  formatDollarsAndCents,
  formatOdds,
  formatPercent,
  formatRoundedDollars,
  formatShortDate,
} from './format';

test.each([
  [0, '0'],
  [1234.4, '1,234'],
  [999_999.5, '1,000,000'],
])('formatCount(%p) returns %p', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [0, '$0.00'],
  [2.5, '$2.50'],
  [1000, '$1,000.00'],
  [-25, '−$25.00'],
  [-0.01, '−$0.01'],
  [0.3 - 0.1 - 0.2, '$0.00'],
])('formatDollarsAndCents(%p) returns %p', (dollars, expected) => {
  expect(formatDollarsAndCents(dollars)).toBe(expected);
});

test.each([
  [0, '$0'],
  [2.5, '$2.50'],
  [100, '$100'],
  [1_000_000, '$1,000,000'],
  [-20, '−$20'],
])('formatDollars(%p) returns %p', (dollars, expected) => {
  expect(formatDollars(dollars)).toBe(expected);
});

test.each([
  [500, '$500'],
  [1000, '$1K'],
  [77_777, '$77,777'],
  [250_000, '$250K'],
  [999_999, '$999,999'],
  [2_500_000, '$2.5M'],
  [1_250_000_000, '$1.25B'],
])('formatCompactDollars(%p) returns %p', (dollars, expected) => {
  expect(formatCompactDollars(dollars)).toBe(expected);
});

test.each([
  [0, '$0'],
  [82_402, '$82.4K'],
  [999_999, '$1M'],
  [49_812_345, '$49.8M'],
  [648_493_500, '$648M'],
])('formatRoundedDollars(%p) returns %p', (dollars, expected) => {
  expect(formatRoundedDollars(dollars)).toBe(expected);
});

test.each([
  [3.8, '1 in 3.80'],
  [99.99, '1 in 99.99'],
  [100.4, '1 in 100'],
  [1_841_064.2, '1 in 1,841,064'],
])('formatOdds(%p) returns %p', (odds, expected) => {
  expect(formatOdds(odds)).toBe(expected);
});

test.each([
  [0, '0%'],
  [0.4, '<1%'],
  [0.5, '1%'],
  [79.6, '80%'],
  [99.4, '99%'],
  [99.5, '>99%'],
  [100, '100%'],
])('formatPercent(%p) returns %p', (percent, expected) => {
  expect(formatPercent(percent)).toBe(expected);
});

test.each([
  ['2027-01-01', 'Jan 1, 2027'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formatDate(%p) returns %p', (date, expected) => {
  expect(formatDate(date)).toBe(expected);
});

test.each([
  [0.6785, undefined, '68¢'],
  [0.565, 0, '57¢'],
  [0.6785, 1, '67.9¢'],
  [0.7, 1, '70.0¢'],
])('formatCents(%p, %p) returns %p', (dollars, fractionDigitCount, expected) => {
  expect(formatCents(dollars, fractionDigitCount)).toBe(expected);
});

test.each([
  ['2027-01-28', 'Jan 28'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formatShortDate(%p) returns %p for a referenceDate in 2027', (date, expected) => {
  expect(formatShortDate(date, '2027-01-01')).toBe(expected);
});
