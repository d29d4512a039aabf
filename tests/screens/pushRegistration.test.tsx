import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { importTopPrizeCounts, pressText, waitForTokenCount } from '../support/alertActions';
import { listUserDocuments } from '../support/alertData';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore, resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

let app;
let userId;
let token;

async function signOut() {
  await pressText('Sign out');
  await pressButton('Yes, sign out');
  await waitFor(() => expect(app.services.firebase.auth.currentUser).toBeNull());
}

beforeAll(async () => {
  await resetEmulators();
  await importTopPrizeCounts('2026-06-01', 1);
});

beforeEach(async () => {
  const account = await createTestAccount({ tier: 'gold' });
  userId = account.userId;
  app = await renderApp({ account });
  await openTab('Settings');
  await pressText('Push notifications');
  await waitForTokenCount(userId, 1);
  token = await app.services.push.getToken();
});

test.each([
  ['Push notifications', 'pushEnabled'],
  ['Favorite games', 'favoriteNotificationsEnabled'],
])('turning "%s" off saves %s', async (label, fieldName) => {
  await pressText(label);

  const user = adminFirestore.doc(`users/${userId}`);
  await waitFor(async () => expect((await user.get()).get(fieldName)).toBe(false));
});

test('a revoked permission removes the token and links to the system settings', async () => {
  await app.services.push.setPermission('denied');

  await app.returnToForeground();

  expect(await screen.findByText('Open phone settings')).toBeOnTheScreen();
  await waitForTokenCount(userId, 0);
});

test('a rotated token replaces the stored one', async () => {
  await app.services.push.deleteToken();
  const rotatedToken = await app.services.push.getToken();

  await app.restart();

  await waitFor(async () =>
    expect(await listUserDocuments(userId, 'pushTokens')).toEqual([{ token: rotatedToken }]),
  );
});

test('sign-out deletes the token from the server', async () => {
  await signOut();

  await waitForTokenCount(userId, 0);
});

test('sign-out offline completes and invalidates the token', async () => {
  await app.setAirplaneMode(true);

  await signOut();

  expect(await app.services.push.getToken()).not.toBe(token);
});

test('the next user gets a new token when the last one did not unregister', async () => {
  const nextAccount = await createTestAccount({ tier: 'gold' });

  await signInWithCustomToken(app.services.firebase.auth, nextAccount.customToken);

  await waitForTokenCount(nextAccount.userId, 1);
  expect(await app.services.push.getToken()).not.toBe(token);
});

test('the next user gets a new token when the stored registration is corrupt', async () => {
  const nextAccount = await createTestAccount({ tier: 'gold' });
  const key = 'device/pushRegistration';
  await waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(token));
  await AsyncStorage.setItem(key, '{"formatVer');

  await signInWithCustomToken(app.services.firebase.auth, nextAccount.customToken);

  await waitForTokenCount(nextAccount.userId, 1);
  expect(await app.services.push.getToken()).not.toBe(token);
});
