import { screen } from '@testing-library/react-native';
import { launchAsk, sendQuestion, waitForQuota } from '../support/askActions';
import { seedAskData } from '../support/askFixtures';
import { createTestAccount } from '../support/createTestAccount';
import { openHub } from '../support/playerActions';
import { queueTickets, REFUSED_TICKET, seedTickets } from '../support/playerFixtures';
import { openTab, pressButton } from '../support/userActions';

beforeAll(seedAskData);

/** The server holds $5 of tickets. Two more, of $30 in total, are queued while Firestore is down. */
async function launchWithPendingTickets() {
  const account = await createTestAccount({ tier: 'gold' });
  await seedTickets(account, [{ cost: 5 }]);
  const app = await launchAsk(account);
  app.setFirestoreState('down');
  await app.restart(() => queueTickets(account, [{ cost: 10 }, { cost: 20 }]));
  await openHub();
  await screen.findByText(/2 changes are saved on this phone/, {}, { timeout: 30_000 });
  await openTab('Games');
  await pressButton('Ask');
  return app;
}

async function askForSpending() {
  await sendQuestion('How much have I spent?');
  await waitForQuota(19);
}

test('an answer includes the tickets that were pending', async () => {
  const app = await launchWithPendingTickets();
  app.setFirestoreState('up');

  await askForSpending();

  expect(await screen.findByText(/\$35 spent/)).toBeOnTheScreen();
  expect(screen.queryByText(/leave out/)).toBeNull();
});

test('warns of the changes that could not be sent before an answer', async () => {
  await launchWithPendingTickets();

  await askForSpending();

  expect(screen.getByText(/Answers leave out 2 changes/)).toBeOnTheScreen();
});

test('warns of a refused change', async () => {
  const account = await createTestAccount({ tier: 'gold' });
  await queueTickets(account, [REFUSED_TICKET]);
  await launchAsk(account);

  await askForSpending();

  expect(screen.getByText(/Answers leave out 1 change/)).toBeOnTheScreen();
});

test('still warns when the changes sync after the answer', async () => {
  const app = await launchWithPendingTickets();
  await askForSpending();

  app.setFirestoreState('up');
  await app.returnToForeground();

  expect(await screen.findByText(/The last answer may leave out/)).toBeOnTheScreen();
});

test("the device's copy of the history keeps an answer given while Firestore is down", async () => {
  const app = await launchWithPendingTickets();
  await askForSpending();
  await screen.findByText(/\$5 spent/);

  await app.restart();
  await pressButton('Ask');

  expect(await screen.findByText(/\$5 spent/)).toBeOnTheScreen();
});
