import { calculateTicketTotals, filterTicketsByDate, getWeekRange } from './ticketTotals';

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

test('a date range includes its first and last date', () => {
  const tickets = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'].map((purchasedAt) => ({
    purchasedAt,
  }));

  expect(filterTicketsByDate(tickets, getWeekRange('2027-01-08'))).toEqual(tickets.slice(1, 3));
});
