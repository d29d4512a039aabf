import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { failStorageWrites } from '../support/failStorageWrites';
import {
  launchHub,
  openFirstTicket,
  openHub,
  saveTicket,
  startTicketByHand,
  waitForTotals,
} from '../support/playerActions';
import {
  queueTickets,
  REFUSED_TICKET,
  seedTickets,
  waitForServerDocuments,
} from '../support/playerFixtures';
import { renderApp } from '../support/renderApp';
import { seedGameData } from '../support/seedGameData';
import { openTab, pressButton, selectOption } from '../support/userActions';

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

async function launchWithGames() {
  const account = await createTestAccount({ tier: 'gold' });
  const app = await renderApp({ account });
  await screen.findByText('Bluebonnet Bucks');
  await openHub();
  return { app, account };
}

async function launchWithRefusedTicket() {
  const account = await createTestAccount({ tier: 'gold' });
  await queueTickets(account, [REFUSED_TICKET]);
  const app = await launchHub(account);
  await screen.findByText('Not saved to your account');
  return app;
}

test('a ticket logged offline shows at once, survives a restart and syncs once', async () => {
  const { app, account } = await launchWithGames();
  await app.setAirplaneMode(true);
  await startTicketByHand();
  await saveTicket();
  expect(screen.getByTestId('ticket-row')).toHaveTextContent(/Waiting to sync/);

  await app.restart();
  await openHub();
  expect(await screen.findByText(/1 change is saved on this phone/)).toBeOnTheScreen();
  await app.setAirplaneMode(false);

  await waitForServerDocuments(account, 'tickets', [{ gameId: '1001' }]);
  await waitFor(() => expect(screen.getByTestId('ticket-row')).not.toHaveTextContent(/Waiting/));
});

test('a favorite added offline survives a restart and syncs', async () => {
  const { app, account } = await launchWithGames();
  await app.setAirplaneMode(true);
  await openTab('Games');
  await pressButton('Add Bluebonnet Bucks to favorites');
  await screen.findByLabelText('Remove Bluebonnet Bucks from favorites');

  await app.restart();
  expect(await screen.findByLabelText('Remove Bluebonnet Bucks from favorites')).toBeOnTheScreen();
  await app.setAirplaneMode(false);

  await waitForServerDocuments(account, 'favorites', [{ gameId: '1001' }]);
});

test('an edit that follows a write with no response is the one that the server keeps', async () => {
  const { app, account } = await launchWithGames();
  app.setServerState('unresponsive');
  await startTicketByHand();
  await saveTicket();
  await openFirstTicket();
  await selectOption('Loss');
  await saveTicket();

  app.setServerState('up');
  await app.returnToForeground();

  await waitForServerDocuments(account, 'tickets', [{ result: 'loss' }]);
});

test('a synced ticket is still listed after an offline restart', async () => {
  const account = await createTestAccount({ tier: 'gold' });
  await seedTickets(account, [{ cost: 19.99 }]);
  const app = await launchHub(account);

  await app.setAirplaneMode(true);
  await app.restart();
  await openHub();

  await waitForTotals({ net: '−$19.99', spent: '$19.99', won: '$0.00', count: '1' });
});

test('with no stored tickets and no server, the Hub offers a retry and shows no totals', async () => {
  const { app } = await launchWithGames();
  app.setServerState('down');
  await app.restart(async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.includes('/cache/player/')));
  });

  await openTab('Hub');
  expect(await screen.findByText('Could not load your tickets and favorites.')).toBeOnTheScreen();
  expect(screen.queryByTestId('ticket-totals')).not.toBeOnTheScreen();

  app.setServerState('up');
  await pressButton('Try again');
  expect(await screen.findByTestId('ticket-totals')).toBeOnTheScreen();
});

test('a refused ticket stays visible with its reason after a restart', async () => {
  const app = await launchWithRefusedTicket();

  await app.restart();
  await openHub();

  expect(
    await screen.findByText(
      'Saving a ticket for Bluebonnet Bucks #1001: the server did not allow it.',
    ),
  ).toBeOnTheScreen();
});

test('a refused ticket can be discarded', async () => {
  await launchWithRefusedTicket();

  await pressButton('Discard');
  await pressButton('Discard for good');

  expect(await screen.findByText('Scan or add your first ticket.')).toBeOnTheScreen();
});

test('reports a corrupt queued change', async () => {
  const account = await createTestAccount({ tier: 'gold' });
  await AsyncStorage.setItem(`users/${account.userId}/queue/tickets/ticket`, '{"formatVer');

  await launchHub(account);

  expect(screen.getByText(/1 change on this phone is damaged/)).toBeOnTheScreen();
});

test('reports a favorite that could not be stored', async () => {
  await launchWithGames();
  await openTab('Games');
  failStorageWrites('/queue/');

  await pressButton('Add Bluebonnet Bucks to favorites');

  expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
});
