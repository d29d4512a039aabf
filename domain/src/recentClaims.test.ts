import { getRecentClaimsStartDate } from './recentClaims';

test('counts asOfDate as the last of the 365 days', () => {
  expect(getRecentClaimsStartDate('2027-01-01')).toBe('2026-01-02');
});

test('counts a leap day as one of the 365 days', () => {
  expect(getRecentClaimsStartDate('2028-12-31')).toBe('2028-01-02');
});
