import { calculateTicketTotals, filterTicketsByPeriod, getWeekRange } from './ticketTotals';

test('the totals of no tickets are 0', () => {
  expect(calculateTicketTotals([])).toEqual({ spent: 0, won: 0, net: 0, ticketCount: 0 });
});

test('the totals of 5,000 tickets are exact to the cent', () => {
  const tickets = Array(5000).fill({ cost: 19.99, prizeAmount: 0.07 });

  expect(calculateTicketTotals(tickets)).toEqual({
    spent: 99_950,
    won: 350,
    net: -99_600,
    ticketCount: 5000,
  });
});

test.each([
  ['2026-12-28', '2026-12-28', '2027-01-03'],
  ['2027-01-03', '2026-12-28', '2027-01-03'],
  ['2027-01-04', '2027-01-04', '2027-01-10'],
  ['2026-03-08', '2026-03-02', '2026-03-08'],
])('the week of %s is %s through %s', (date, startDate, endDate) => {
  expect(getWeekRange(date)).toEqual({ startDate, endDate });
});

test.each([
  ['week', ['2027-02-07', '2027-02-08', '2027-02-14', '2027-02-15']],
  ['month', ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01']],
  ['year', ['2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01']],
] as const)('a %s includes its first and last date, and no adjacent date', (period, dates) => {
  const tickets = dates.map((purchasedAt) => ({ purchasedAt }));

  expect(filterTicketsByPeriod(tickets, period, '2027-02-10')).toEqual(tickets.slice(1, 3));
});
