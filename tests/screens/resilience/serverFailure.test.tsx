import { screen } from '@testing-library/react-native';
import { submitBirthDate, submitEmail } from '../../support/accountActions';
import { createSubscriber, listUserDocuments } from '../../support/alertData';
import { pressText, seedMapData } from '../../support/mapScenario';
import { saveTicket, scanBarcode } from '../../support/playerActions';
import { TICKET_BARCODE, waitForServerDocuments } from '../../support/playerFixtures';
import { renderApp } from '../../support/renderApp';
import { enterText, openGame, pressButton } from '../../support/userActions';

beforeAll(seedMapData);

async function launchGames() {
  const account = await createSubscriber({ rules: [{ type: 'newGame' }] });
  const app = await renderApp({ account });
  await screen.findByText('Bluebonnet Bucks');
  return { app, account };
}

async function launchRuleList() {
  const { app, account } = await launchGames();
  await pressText('Alerts');
  await pressText('My alerts');
  await screen.findByText('New game launched');
  return { app, listRules: () => listUserDocuments(account.userId, 'alertRules') };
}

test.each([
  [['Snapshots'], 'Could not load the snapshots.', /Our records start on this day/],
  [['Alerts'], 'Could not load your notifications.', 'No notifications yet.'],
  [['Alerts', 'My alerts'], 'Could not load your alerts.', 'New game launched'],
])('%j shows "%s", and loads on a retry', async (linkTexts, errorText, expectedText) => {
  const { app } = await launchGames();
  app.setServerState('down');
  for (const linkText of linkTexts) await pressText(linkText);
  await screen.findByText(errorText);

  app.setServerState('up');
  await pressButton('Try again');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Game Detail names each card that failed, and loads it on a retry', async () => {
  const { app } = await launchGames();
  app.setServerState('down');
  await openGame('Bluebonnet Bucks');
  await screen.findByText(/Could not load the history/);
  await screen.findByText(/Could not load the stores/);

  app.setServerState('up');
  await pressText('Try again');
  await screen.findByText('The chart appears once we have two days of counts.');
  await pressText('Try again');

  expect(await screen.findByText('Capitol Mart')).toBeOnTheScreen();
});

test('Rankings keeps its rows', async () => {
  const { app } = await launchGames();
  await pressText('Rankings');

  app.setServerState('down');
  await app.returnToForeground();

  await screen.findByText("You're offline. Showing saved data.");
  expect(screen.getByTestId('ranking-1001')).toHaveTextContent(/\$3\.5K$/);
});

test('a scanned ticket syncs when the server returns', async () => {
  const { app, account } = await launchGames();
  await pressButton('Scan a ticket');
  await scanBarcode(app.services.camera, TICKET_BARCODE);
  app.setServerState('down');
  await pressButton('Log ticket');
  await saveTicket();

  app.setServerState('up');

  await waitForServerDocuments(account, 'tickets', [{ gameId: '1001' }]);
});

test('a new alert keeps its fields, and is saved on a retry', async () => {
  const { app, listRules } = await launchRuleList();
  await pressButton('New alert');
  await pressText('A score rises above a number');
  await enterText('Score above', '85');
  app.setServerState('down');
  await pressButton('Save alert');
  await screen.findByText('Could not save. Check your connection and try again.');

  app.setServerState('up');
  await pressButton('Save alert');

  await screen.findByText('Score rises above 85');
  expect(await listRules()).toMatchObject([{ type: 'newGame' }, { threshold: 85 }]);
});

test('a failed deletion of an alert is reported, and succeeds on a retry', async () => {
  const { app, listRules } = await launchRuleList();
  await pressButton('Delete alert: New game launched · Any game');
  app.setServerState('down');
  await pressButton('Delete alert');
  await screen.findByText(/Could not delete the alert/);

  app.setServerState('up');
  await pressButton('Delete alert');

  await screen.findByText('You have no alerts yet.');
  expect(await listRules()).toEqual([]);
});

test('sign-in reports the failure and keeps the address', async () => {
  const app = await renderApp();
  await submitBirthDate();
  app.setServerState('down');

  await submitEmail('player@example.com');

  await screen.findByText('Could not send the code, try again.');
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('player@example.com');
});
