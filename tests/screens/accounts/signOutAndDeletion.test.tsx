import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { openSetting, submitBirthDate } from '../../support/accountActions';
import { ADULT_BIRTH_DATE, listAuthUsers } from '../../support/accountData';
import { buildGame } from '../../support/buildGame';
import { callFunction, createCaller } from '../../support/callFunction';
import { adminFirestore, resetEmulators } from '../../support/emulators';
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

test('warns of an unsynced change, and sends it at the next sign-in', async () => {
  const { account, app } = await launchGames();
  await app.setAirplaneMode(true);
  await pressButton(/to favorites/);

  await openSetting('Sign out');
  await screen.findByText(/1 change has not reached your account/);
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

test('reports a deletion that the server finished while the app was stopped', async () => {
  const { account, app } = await launchFailedDeletion();

  await app.restart(() => callFunction('deleteAccount', {}, account));

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});

test('signs out and clears the device when another device deletes the account', async () => {
  const { account } = await launchGames();

  await callFunction('deleteAccount', {}, account);

  expect(await screen.findByLabelText('Birth date')).toBeOnTheScreen();
  await waitFor(async () => expect(await readDeviceStorage()).not.toContain('users/'));
});
