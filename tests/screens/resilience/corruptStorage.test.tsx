import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { createSubscriber } from '../../support/alertData';
import { sendQuestion, waitForQuota } from '../../support/askActions';
import { pressText, seedMapData } from '../../support/mapScenario';
import { openHub, saveTicket, startTicketByHand, waitForTotals } from '../../support/playerActions';
import { seedTickets, waitForServerDocuments } from '../../support/playerFixtures';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';

const QUESTION = 'odds of Bluebonnet Bucks';
const SESSION_KEY = 'firebase:authUser:emulator:[DEFAULT]';
const QUEUE_KEY_PATTERN = /\/queue\//;

let account;
let app;

beforeAll(seedMapData);

/** Starts and ends on Games. */
async function expectDataOnEveryScreen() {
  await screen.findByText('Bluebonnet Bucks');
  await screen.findByLabelText('Remove Bluebonnet Bucks from favorites');
  await pressText('Snapshots');
  await screen.findByTestId('snapshot-2026-06-01');
  await pressButton('Back');
  await pressText('Alerts');
  await screen.findByText('No notifications yet.');
  await pressText('My alerts');
  await screen.findByText('New game launched');
  await pressButton('Back');
  await pressButton('Ask');
  await screen.findByText(QUESTION);
  await pressButton('Back');
  await openTab('Map');
  await screen.findByText('5 top prizes in view');
  await openTab('Games');
}

/** Uses each feature that stores a value, and ends offline with one unsynced ticket. */
beforeEach(async () => {
  account = await createSubscriber({
    rules: [{ type: 'newGame' }],
    favoriteGameIds: ['1001'],
    tokens: [],
  });
  await seedTickets(account, [{ cost: 20 }]);
  app = await renderApp({ account });
  await pressButton('$5');
  await pressButton('Ask');
  await waitForQuota(20);
  await sendQuestion(QUESTION);
  await waitForQuota(19);
  await pressButton('Back');
  await expectDataOnEveryScreen();
  await openTab('Map');
  await pressButton('$10K+');
  await openHub();
  await app.setAirplaneMode(true);
  await startTicketByHand();
  await saveTicket();
});

function restartWithCorruptValues(corruptText, matchesKey) {
  return app.restart(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter(matchesKey);
    expect(keys).not.toEqual([]);
    const entries = await AsyncStorage.multiGet(keys);
    await AsyncStorage.multiSet(entries.map(([key, text]) => [key, corruptText(text)]));
  });
}

async function expectBothTickets() {
  await openHub();
  await waitForTotals({ net: '−$25.00', spent: '$25.00', won: '$0.00', count: '2' });
  await waitForServerDocuments(account, 'tickets', [{ gameId: '1001' }, { gameId: '1001' }]);
}

describe.each([
  ['truncated JSON', (text) => text.slice(0, text.length / 2)],
  ['JSON of the wrong shape', () => '{"formatVersion":1,"value":[{"id":7}]}'],
])('with %s', (_description, corruptText) => {
  test('in every value but the session and the queue, the server restores each screen', async () => {
    await restartWithCorruptValues(
      corruptText,
      (key) => key !== SESSION_KEY && !QUEUE_KEY_PATTERN.test(key),
    );

    await app.setAirplaneMode(false);

    await expectDataOnEveryScreen();
    await expectBothTickets();
  });

  test("in every cache but the games', each screen says offline what did not load", async () => {
    await restartWithCorruptValues(corruptText, (key) => /\/cache\/(?!games)/.test(key));

    await pressText('Snapshots');
    await screen.findByText('Could not load the snapshots.');
    await pressButton('Back');
    await pressText('Alerts');
    await screen.findByText('Could not load your notifications.');
    await pressText('My alerts');
    await screen.findByText('Could not load your alerts.');
    await pressButton('Back');
    await openTab('Map');
    await screen.findByText('Could not load the winning stores.');
    await openTab('Hub');
    expect(await screen.findByText(/these totals may be incomplete/)).toBeOnTheScreen();
  });

  test('in the queue, the Hub reports the damaged change and keeps the synced ticket', async () => {
    await restartWithCorruptValues(corruptText, (key) => QUEUE_KEY_PATTERN.test(key));

    await openHub();

    expect(screen.getByText(/1 change on this phone is damaged/)).toBeOnTheScreen();
    await waitForTotals({ net: '−$20.00', spent: '$20.00', won: '$0.00', count: '1' });
  });

  test('in the session, the user signs in again and keeps the unsynced ticket', async () => {
    // Firebase Auth logs the session that it cannot read.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await restartWithCorruptValues(corruptText, (key) => key === SESSION_KEY);
    await app.setAirplaneMode(false);
    await screen.findByLabelText('Birth date');

    await signInWithCustomToken(app.services.firebase.auth, account.customToken);

    await expectBothTickets();
  });
});
