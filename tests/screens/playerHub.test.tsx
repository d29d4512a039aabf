import { addDays, toIsoDate } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import { getWeekRange } from '@prizetally/domain/ticketTotals';
import * as games from '@prizetally/mobile/src/data/games';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore, resetEmulators } from '../support/emulators';
import {
  launchHub,
  openHub,
  saveTicket,
  startTicketByHand,
  waitForTotals,
} from '../support/playerActions';
import { seedTickets, waitForServerDocuments } from '../support/playerFixtures';
import { seedGameData } from '../support/seedGameData';
import { pressButton, selectOption } from '../support/userActions';

const today = toIsoDate(new Date());
const closeDate = addDays(today, 30);

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({
    games: [
      buildGame(),
      buildGame({
        gameNumber: 1002,
        name: 'Mustang Money',
        price: 10,
        status: 'closing',
        closeDate,
      }),
    ],
  });
});

async function launchWithTickets(tickets, accountOptions = {}) {
  const account = await createTestAccount({ tier: 'gold', ...accountOptions });
  await seedTickets(account, tickets);
  await launchHub(account);
  return account;
}

async function launchWithLockedFavorite() {
  const account = await createTestAccount({ tier: 'silver', pricePoint: 5 });
  await adminFirestore
    .doc(`users/${account.userId}/favorites/1002`)
    .set({ userId: account.userId, gameId: '1002' });
  await launchHub(account);
  await selectOption('Favorites');
  await screen.findByText(/Unlock with Gold/);
  return account;
}

test('lists the newest purchase first', async () => {
  await launchWithTickets([{ purchasedAt: '2020-06-01' }, { purchasedAt: '2020-06-02' }]);

  expect(screen.getAllByTestId('ticket-row')[0]).toHaveTextContent(/Jun 2, 2020/);
});

test.each(['This week', 'This month', 'This year'])(
  '"%s" leaves older tickets out of the totals',
  async (period) => {
    await launchWithTickets([
      { purchasedAt: today, cost: 19.99 },
      { purchasedAt: addDays(today, -366) },
    ]);

    await pressButton('All time');
    await selectOption(period);

    await waitForTotals({ net: '−$19.99', spent: '$19.99', won: '$0.00', count: '1' });
  },
);

test('filters the pending tickets', async () => {
  await launchWithTickets([{ result: 'loss' }, { result: 'pending' }]);

  await pressButton('Pending (1)');

  expect(screen.getByTestId('ticket-row')).toHaveTextContent(/Pending/);
});

test('shows the claim deadline of a closing game on pending and winning tickets only', async () => {
  await launchWithTickets([
    { gameId: '1002', result: 'pending' },
    { gameId: '1002', result: 'win', prizeAmount: 20 },
    { gameId: '1002', result: 'loss' },
    { gameId: '1001', result: 'pending' },
  ]);

  expect(
    await screen.findAllByText(`Claim by ${formatDate(addDays(closeDate, 180))}`),
  ).toHaveLength(2);
});

test('counts only this week against the limit', async () => {
  const previousSunday = addDays(getWeekRange(today).startDate, -1);

  await launchWithTickets([{ purchasedAt: today }, { purchasedAt: previousSunday }], {
    weeklyLimit: 10,
  });

  expect(screen.getByText('$5 of your $10 limit')).toBeOnTheScreen();
  expect(screen.queryByText(/reached your/)).not.toBeOnTheScreen();
});

test('the weekly-limit reminder shows the helpline and does not block logging', async () => {
  await launchWithTickets([{ purchasedAt: today }], { weeklyLimit: 5 });
  expect(screen.getByText(/reached your \$5 weekly limit/)).toBeOnTheScreen();
  expect(screen.getByText('Call 1-800-522-4700')).toBeOnTheScreen();

  await startTicketByHand();
  await saveTicket();

  expect(screen.getByText('$10 of your $5 limit')).toBeOnTheScreen();
});

test('an expired account reads and adds tickets', async () => {
  const account = await launchWithTickets([{ gameId: '1002', cost: 10 }]);
  await act(() =>
    adminFirestore.doc(`users/${account.userId}`).update({ entitlementExpiresAt: new Date(0) }),
  );
  expect(await screen.findByText("Check this game's last day to claim")).toBeOnTheScreen();

  await startTicketByHand('Mustang Money');
  await saveTicket();

  await waitForServerDocuments(account, 'tickets', Array(2).fill({ gameId: '1002', cost: 10 }));
});

test('a game starred in Games is listed with its top prizes left', async () => {
  const account = await launchWithTickets([]);
  await selectOption('Favorites');
  await pressButton('See games');

  await pressButton('Add Bluebonnet Bucks to favorites');
  await openHub();

  expect(await screen.findByTestId('game-1001')).toHaveTextContent(/2 of 2 \$500 top prizes left/);
  await waitForServerDocuments(account, 'favorites', [{ gameId: '1001' }]);
});

test('a favorite of a locked game shows no figure', async () => {
  await launchWithLockedFavorite();

  expect(screen.getByTestId('game-1002')).not.toHaveTextContent(/top prizes/);
});

test('a favorite of a locked game can be removed', async () => {
  const account = await launchWithLockedFavorite();

  await pressButton('Remove Mustang Money from favorites');

  await waitForServerDocuments(account, 'favorites', []);
});

test.each([
  ['is pending', () => new Promise<never>(() => {}), '#1002 · Loading'],
  ['fails', () => Promise.reject(new Error('unavailable')), '#1002 · Could not load'],
])(
  'an upgrade unlocks a favorite when the game refresh %s',
  async (_outcome, refreshGameData, expectedText) => {
    const { userId } = await launchWithLockedFavorite();
    jest.spyOn(games, 'refreshGameData').mockImplementationOnce(refreshGameData);

    await adminFirestore.doc(`users/${userId}`).update({ tier: 'gold' });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('pulling to refresh loads a ticket from another device', async () => {
  const account = await launchWithTickets([]);
  await act(() => seedTickets(account, [{ note: 'From the tablet' }]));

  fireEvent(screen.getByTestId('hub-list'), 'refresh');

  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});
