import * as server from '@prizetally/mobile/src/data/server';
import { screen, waitFor } from '@testing-library/react-native';
import { requestCode, submitBirthDate, submitEmail } from '../../support/accountActions';
import { listAuthUsers } from '../../support/accountData';
import { buildGame } from '../../support/buildGame';
import { createTestAccount } from '../../support/createTestAccount';
import { resetEmulators } from '../../support/emulators';
import { renderApp } from '../../support/renderApp';
import { seedGameData } from '../../support/seedGameData';
import { registerTestInbox } from '../../support/testInbox';
import { enterText, pressButton } from '../../support/userActions';

const EMAIL = 'maria@example.com';

const inbox = registerTestInbox();
beforeEach(resetEmulators);

test('goes from a fresh install to Games, and starts there offline after a restart', async () => {
  await seedGameData({ games: [buildGame({ overallOdds: 3.21 })] });
  const app = await renderApp();

  await requestCode(' Maria@Example.com ');
  await enterText('6-digit code', `Your code is ${inbox.getLastCode()}.`);
  await pressButton('Continue with Gold');
  expect(await screen.findByText(/1 in 3\.21/)).toBeOnTheScreen();

  await app.setAirplaneMode(true);
  await app.restart();
  expect(await screen.findByText(/1 in 3\.21/)).toBeOnTheScreen();
});

test('opens Games for an account with a plan, after one wrong code', async () => {
  await createTestAccount({ email: EMAIL, tier: 'gold' });
  await renderApp();
  await requestCode(EMAIL);

  await enterText('6-digit code', inbox.getWrongCode());
  await screen.findByText('That code is not right. You have 2 tries left.');
  await enterText('6-digit code', inbox.getLastCode());

  expect(await screen.findByLabelText('Games tab')).toBeOnTheScreen();
});

test('empties the field after a wrong code', async () => {
  await renderApp();
  await requestCode(EMAIL);

  await enterText('6-digit code', inbox.getWrongCode());

  await screen.findByText(/That code is not right/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('keeps the code for a retry when the server is unreachable', async () => {
  const app = await renderApp();
  await requestCode(EMAIL);
  app.setServerState('down');
  await enterText('6-digit code', inbox.getLastCode());
  await screen.findByText('Could not sign in. Try again.');

  app.setServerState('up');
  await pressButton('Sign in');

  expect(await screen.findByText('Choose your plan')).toBeOnTheScreen();
});

test('refuses two addresses at the field', async () => {
  await renderApp();
  await submitBirthDate();

  await submitEmail(`${EMAIL}, other@example.com`);

  expect(await screen.findByText(/Enter one email address/)).toBeOnTheScreen();
});

test('keeps the address when the SMTP server is unreachable', async () => {
  await inbox.stop();
  await renderApp();
  await submitBirthDate();

  await submitEmail(EMAIL);

  expect(await screen.findByText('Could not send the code, try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('offers a new code only after the countdown', async () => {
  await renderApp();
  await requestCode(EMAIL);
  expect(screen.getByText(/Get a new code in \d+ seconds/)).toBeOnTheScreen();

  const clock = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 30_000);
  await pressButton('Send a new code').finally(() => clock.mockRestore());

  expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
  expect(inbox.getMessages()).toHaveLength(2);
});

test.each([
  ['Apple', 'apple.com'],
  ['Google', 'google.com'],
])('creates an account with %s', async (providerName, providerId) => {
  await renderApp();
  await submitBirthDate();

  await pressButton(`Continue with ${providerName}`);

  expect(await screen.findByText('Choose your plan')).toBeOnTheScreen();
  expect(await listAuthUsers()).toMatchObject([{ providerData: [{ providerId }] }]);
});

test("shows a failure of the provider's dialog, but not a cancellation", async () => {
  const requestCredential = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(null);
  await renderApp({ services: { platformSignIn: { AppleButton: null, requestCredential } } });
  await submitBirthDate();

  await pressButton('Continue with Google');
  const message = await screen.findByText('Could not sign in. Try again.');
  await pressButton('Continue with Google');
  await waitFor(() => expect(message).not.toBeOnTheScreen());

  await screen.findByLabelText('Continue with Google');
  expect(screen.queryByText(/Could not sign in/)).toBeNull();
});

test('leaves no session when the account could not be created', async () => {
  const app = await renderApp();
  await submitBirthDate();
  jest.spyOn(server, 'callFunction').mockRejectedValueOnce(new Error('Timeout'));

  await pressButton('Continue with Google');

  await screen.findByText('Could not sign in. Try again.');
  expect(app.services.firebase.auth.currentUser).toBeNull();
});

test("points to the e-mailed code when Firebase will not link the provider's address", async () => {
  await createTestAccount({ email: EMAIL });
  const idToken = JSON.stringify({ sub: 'maria', email: EMAIL, email_verified: false });
  const requestCredential = async () => ({ idToken });
  await renderApp({ services: { platformSignIn: { AppleButton: null, requestCredential } } });
  await submitBirthDate();

  await pressButton('Continue with Google');

  expect(await screen.findByText(/Enter it above to sign in with a code/)).toBeOnTheScreen();
});
