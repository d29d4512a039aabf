import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { setTimeout } from 'node:timers/promises';
import * as storage from '../../../mobile/src/data/storage';
import { openSetting, submitBirthDate } from '../../support/accountActions';
import { ADULT_BIRTH_DATE, listAuthUsers } from '../../support/accountData';
import { buildGame } from '../../support/buildGame';
import { callFunction, createCaller } from '../../support/callFunction';
import { adminAuth, adminFirestore, resetEmulators } from '../../support/emulators';
import { launchHub } from '../../support/playerActions';
import { queueTickets, REFUSED_TICKET } from '../../support/playerFixtures';
import { renderApp } from '../../support/renderApp';
import { seedGameData } from '../../support/seedGameData';
import { pressButton } from '../../support/userActions';

beforeEach(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function launchGames() {
  const account = await createCaller({ tier: 'gold' });
  const app = await renderApp({ account });
  await screen.findByText('Bluebonnet Bucks');
  return { account, app };
}

async function confirmDeletion() {
  await openSetting('Delete account');
  await pressButton('Delete my account');
}

async function launchFailedDeletion() {
  const { account, app } = await launchGames();
  app.setServerState('down');
  await pressButton(/to favorites/);
  await confirmDeletion();
  await screen.findByText('The deletion did not finish');
  app.setServerState('up');
  return { account, app };
}

async function revokeSession({ userId }) {
  // A revocation does not affect a token that was issued in the same second.
  await setTimeout(1000);
  await adminAuth.revokeRefreshTokens(userId);
}

test('leaves nothing of the user on the device after sign-out', async () => {
  await renderApp();
  await submitBirthDate();
  await pressButton('Continue with Google');
  await pressButton('Continue with Gold');
  await screen.findByText('Bluebonnet Bucks');
  const [{ uid }] = await listAuthUsers();

  await openSetting('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('Birth date')).toHaveDisplayValue('');
  await waitFor(async () => expect(await readDeviceStorage()).not.toContain(uid));
  expect(await readDeviceStorage()).not.toContain(ADULT_BIRTH_DATE);
});

test('warns of a pending change before sign-out', async () => {
  const { app } = await launchGames();
  await app.setAirplaneMode(true);
  await pressButton(/to favorites/);

  await openSetting('Sign out');

  expect(await screen.findByText(/1 change has not reached your account/)).toBeOnTheScreen();
});

test('does not promise to send a refused change after sign-out', async () => {
  const account = await createCaller({ tier: 'gold' });
  await queueTickets(account, [REFUSED_TICKET]);
  await launchHub(account);
  await screen.findByText('Not saved to your account');

  await openSetting('Sign out');

  await screen.findByText('Sign out anyway');
  expect(screen.getByRole('alert')).toHaveTextContent(/1 change .* will not be sent/);
});

test('warns of an unreadable change before sign-out', async () => {
  const account = await createCaller({ tier: 'gold' });
  await AsyncStorage.setItem(`users/${account.userId}/queue/tickets/ticket`, '{"formatVer');
  await launchHub(account);

  await openSetting('Sign out');

  expect(await screen.findByText(/1 change .* will not be sent/)).toBeOnTheScreen();
});

test('sends a pending change at the next sign-in', async () => {
  const { account, app } = await launchGames();
  await app.setAirplaneMode(true);
  await pressButton(/to favorites/);

  await openSetting('Sign out');
  await pressButton('Sign out anyway');
  await screen.findByLabelText('Birth date');
  await app.restart(() => app.setAirplaneMode(false));
  await signInWithCustomToken(app.services.firebase.auth, account.customToken);

  const favorite = adminFirestore.doc(`users/${account.userId}/favorites/1001`);
  await waitFor(async () => expect((await favorite.get()).exists).toBe(true));
});

test('deletes the account from the server and the device', async () => {
  const { account } = await launchGames();

  await confirmDeletion();
  await pressButton('Done');

  expect(await screen.findByLabelText('Birth date')).toBeOnTheScreen();
  expect(await listAuthUsers()).toEqual([]);
  expect(await readDeviceStorage()).not.toContain(account.userId);
});

test('retries a failed deletion, and discards the unsynced changes', async () => {
  const { account } = await launchFailedDeletion();

  await pressButton('Try again');
  await pressButton('Done');

  expect(await listAuthUsers()).toEqual([]);
  expect(await readDeviceStorage()).not.toContain(account.userId);
});

test('resumes a failed deletion after a restart', async () => {
  const { app } = await launchFailedDeletion();

  await app.restart();

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(await listAuthUsers()).toEqual([]);
});

test('reports a deletion as unconfirmed when its session was revoked', async () => {
  const { account, app } = await launchFailedDeletion();

  await app.restart(() => revokeSession(account));

  expect(await screen.findByText('Your account may still exist')).toBeOnTheScreen();
  expect(await listAuthUsers()).toHaveLength(1);
});

test('leads from an unconfirmed deletion to sign-in', async () => {
  const { account, app } = await launchFailedDeletion();
  await app.restart(() => revokeSession(account));

  await pressButton('Sign in again');

  expect(await screen.findByLabelText('Birth date')).toBeOnTheScreen();
});

test('clears the device when the server finished a deletion while the app was stopped', async () => {
  const { account, app } = await launchFailedDeletion();

  await app.restart(() => callFunction('deleteAccount', {}, account));

  await waitFor(async () => expect(await readDeviceStorage()).not.toContain('users/'));
});

test('reports a confirmed deletion when clearing the device needs a retry', async () => {
  await launchGames();
  jest.spyOn(storage, 'clearUserStorage').mockRejectedValueOnce(new Error('multiRemove failed'));
  await confirmDeletion();

  await pressButton('Try again');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});

test('does not resume a confirmed deletion after a restart', async () => {
  const { app } = await launchGames();
  await confirmDeletion();
  await screen.findByText('Your account is deleted');

  await app.restart();

  expect(await screen.findByLabelText('Birth date')).toBeOnTheScreen();
});

test('signs out and clears the device when another device deletes the account', async () => {
  const { account } = await launchGames();

  await callFunction('deleteAccount', {}, account);

  expect(await screen.findByLabelText('Birth date')).toBeOnTheScreen();
  await waitFor(async () => expect(await readDeviceStorage()).not.toContain('users/'));
});
