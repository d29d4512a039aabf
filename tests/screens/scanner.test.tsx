import { addDays } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore, resetEmulators } from '../support/emulators';
import { launchScanner, saveTicket, scanBarcode, waitForCamera } from '../support/playerActions';
import {
  seedTickets,
  TICKET_BARCODE,
  TICKET_NUMBER,
  VALIDATION_DIGITS,
  waitForServerDocuments,
} from '../support/playerFixtures';
import { getDefaultAsOfDate, seedGameData } from '../support/seedGameData';
import { enterText, pressButton, selectOption } from '../support/userActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const closeDate = addDays(getDefaultAsOfDate(), 30);
const pastCloseDate = addDays(getDefaultAsOfDate(), -10);

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({
    games: [
      buildGame(),
      buildGame({
        gameNumber: 2658,
        name: 'Mustang Money',
        status: 'closing',
        closeDate,
        prizeTiers: [
          { amount: 500, total: 2, remaining: 0 },
          { amount: 5, total: 248, remaining: 100 },
        ],
      }),
      buildGame({
        gameNumber: 1003,
        name: 'Sundown 7s',
        status: 'closed',
        closeDate: pastCloseDate,
      }),
    ],
  });
});

beforeEach(() => jest.mocked(notificationAsync).mockClear());

test('shows the figures of the game after an offline launch', async () => {
  const { app, camera } = await launchScanner();
  await waitForCamera(camera);
  await app.setAirplaneMode(true);
  await app.restart();
  await pressButton('Scan a ticket');

  await scanBarcode(camera, TICKET_BARCODE);

  expect(screen.getByTestId('game-1001')).toHaveTextContent(
    /1 in 4\.002 of 2 \$500 top prizes left/,
  );
  expect(screen.getByText('79¢ back')).toBeOnTheScreen();
  expect(screen.getByText(/does not check whether your ticket won/)).toBeOnTheScreen();
});

test('30 reads of one barcode give one card and one haptic', async () => {
  const { camera } = await launchScanner();
  await waitForCamera(camera);

  await act(async () => {
    for (let readIndex = 0; readIndex < 30; readIndex++) camera.emitBarcode(TICKET_BARCODE);
  });

  expect(screen.getAllByTestId('game-1001')).toHaveLength(1);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('the next ticket replaces the card', async () => {
  const { camera } = await launchScanner();

  await scanBarcode(camera, TICKET_BARCODE);
  await scanBarcode(camera, '26580000001001');

  expect(screen.getByTestId(/^game-/)).toHaveTextContent(/Mustang Money/);
  expect(notificationAsync).toHaveBeenCalledTimes(2);
});

test.each([
  {
    state: 'closing',
    barcode: '2658',
    expected: `This game closes on ${formatDate(closeDate)}. Claim prizes by ${formatDate(addDays(closeDate, 180))}.`,
  },
  {
    state: 'closed',
    barcode: '1003',
    expected: `This game closed on ${formatDate(pastCloseDate)}. Claim prizes by ${formatDate(addDays(pastCloseDate, 180))}.`,
  },
  {
    state: 'out of top prizes',
    barcode: '2658',
    expected: 'No top prizes left. Every $500 prize has been claimed.',
  },
])('shows a notice for a game that is $state', async ({ barcode, expected }) => {
  const { camera } = await launchScanner();

  await scanBarcode(camera, barcode);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  { text: '265800000005', format: 'retail', expected: /not the ticket's barcode/ },
  { text: '265', format: 'linear', expected: /read was too short/ },
] as const)('rejects the $format read $text', async ({ text, format, expected }) => {
  const { camera } = await launchScanner();

  await scanBarcode(camera, text, format);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('Mustang Money')).not.toBeOnTheScreen();
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('logs a loss in three taps and stores no validation digit', async () => {
  const { camera, account } = await launchScanner();
  await scanBarcode(camera, TICKET_BARCODE);

  await pressButton('Log ticket');
  await selectOption('Loss');
  await saveTicket();

  await waitForServerDocuments(account, 'tickets', [{ result: 'loss', barcode: TICKET_NUMBER }]);
  const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain(TICKET_NUMBER);
  expect(storedText).not.toContain(VALIDATION_DIGITS);
});

test('a ticket that is still in view after it was logged does not reopen the form', async () => {
  const { camera } = await launchScanner();
  await scanBarcode(camera, TICKET_BARCODE);
  await pressButton('Log ticket');
  await saveTicket();

  await scanBarcode(camera, TICKET_BARCODE);

  expect(screen.getByText('Saved to your Player Hub.')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a ticket that is already logged opens its entry', async () => {
  const account = await createTestAccount({ tier: 'gold' });
  await seedTickets(account, [{ barcode: TICKET_NUMBER }]);
  const { camera } = await launchScanner({ account });

  await scanBarcode(camera, TICKET_BARCODE);
  await selectOption('Loss');
  await saveTicket();

  expect(screen.getByText('You have already logged this ticket.')).toBeOnTheScreen();
  await waitForServerDocuments(account, 'tickets', [{ result: 'loss' }]);
});

test('reminds of the weekly limit after logging, and keeps scanning', async () => {
  const { camera } = await launchScanner({
    account: await createTestAccount({ tier: 'gold', weeklyLimit: 5 }),
  });
  await scanBarcode(camera, TICKET_BARCODE);

  await pressButton('Log ticket');
  await saveTicket();

  expect(screen.getByText(/reached your \$5 weekly limit/)).toBeOnTheScreen();
  expect(camera.viewProps).not.toBeNull();
});

test('manual entry names each error at the field, and then finds the game', async () => {
  await launchScanner();
  await pressButton('Enter game number');

  await enterText('Game number', '100');
  await pressButton('Find game');
  expect(await screen.findByText('Enter all 4 digits of the game number.')).toBeOnTheScreen();
  await enterText('Game number', '9999');
  expect(await screen.findByText('Game not found in current data.')).toBeOnTheScreen();
  await enterText('Game number', '#1001');
  await pressButton('Find game');

  expect(await screen.findByTestId('game-1001')).toBeOnTheScreen();
});

test('Silver gets the upgrade prompt and no camera', async () => {
  const { camera } = await launchScanner({ account: await createTestAccount({ tier: 'silver' }) });

  expect(await screen.findByText('Included in Gold')).toBeOnTheScreen();
  expect(camera.viewProps).toBeNull();
});

test('an entitlement that expires stops the camera', async () => {
  const { camera, account } = await launchScanner();
  await waitForCamera(camera);

  await act(() =>
    adminFirestore.doc(`users/${account.userId}`).update({ entitlementExpiresAt: new Date(0) }),
  );

  expect(await screen.findByText('Included in Gold')).toBeOnTheScreen();
  await waitFor(() => expect(camera.viewProps).toBeNull());
});
