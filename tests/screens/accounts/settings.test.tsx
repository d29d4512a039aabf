import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openSetting } from '../../support/accountActions';
import { readUser } from '../../support/accountData';
import { createTestAccount } from '../../support/createTestAccount';
import { resetEmulators } from '../../support/emulators';
import { renderApp } from '../../support/renderApp';
import { enterText, pressButton } from '../../support/userActions';

jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

beforeEach(resetEmulators);

async function launchSetting(title: string, accountOptions = {}) {
  const account = await createTestAccount({ tier: 'silver', ...accountOptions });
  const app = await renderApp({ account });
  await openSetting(title);
  return { ...account, app };
}

async function saveWeeklyLimit(text: string) {
  await enterText('Dollars per week', text);
  await pressButton('Save limit');
}

test('saves a weekly limit as people type it', async () => {
  const { userId } = await launchSetting('Responsible play');

  await saveWeeklyLimit('$1,000.50');

  expect(await screen.findByText('Your weekly limit is $1,000.50.')).toBeOnTheScreen();
  expect((await readUser(userId)).weeklyLimit).toBe(1000.5);
});

test.each(['0', 'fifty'])('refuses a weekly limit of %s at the field', async (text) => {
  await launchSetting('Responsible play');

  await saveWeeklyLimit(text);

  expect(await screen.findByText('Enter an amount from $0.01 to $10,000.')).toBeOnTheScreen();
});

test('removes the weekly limit', async () => {
  const { userId } = await launchSetting('Responsible play', { weeklyLimit: 50 });

  await pressButton('Remove limit');

  expect(await screen.findByText('You have no weekly limit.')).toBeOnTheScreen();
  expect((await readUser(userId)).weeklyLimit).toBeNull();
});

test('keeps the typed limit when saving fails offline', async () => {
  const { app } = await launchSetting('Responsible play');
  await app.setAirplaneMode(true);

  await saveWeeklyLimit('50');

  expect(await screen.findByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Dollars per week')).toHaveDisplayValue('50');
});

test('asks before an unsaved weekly limit is discarded', async () => {
  await launchSetting('Responsible play');
  await enterText('Dollars per week', '50');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes without a question after the same limit is saved in another format', async () => {
  await launchSetting('Responsible play', { weeklyLimit: 50 });
  await saveWeeklyLimit('50.00');
  await screen.findByText('Your weekly limit is $50.');

  await pressButton('Back');

  expect(await screen.findByText('Helpline and your $50 weekly limit')).toBeOnTheScreen();
});

test('lets a user without a plan call the helpline', async () => {
  await renderApp({ account: await createTestAccount() });
  await pressButton('Not now');
  await openSetting('Responsible play');

  await pressButton('Call 1-800-522-4700');

  expect(openURL).toHaveBeenLastCalledWith('tel:1-800-522-4700');
});

test("opens the subscriptions page of the system's app store", async () => {
  const host = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';

  await launchSetting('Manage subscription');

  await waitFor(() => expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining(host)));
});

test('names the lottery, its regulator and the data sources', async () => {
  await launchSetting('About PrizeTally');

  expect(await screen.findByText('GeoNames')).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with the Texas Lottery/)).toHaveTextContent(
    /Texas Department of Licensing and Regulation. It does not sell tickets./,
  );
});
