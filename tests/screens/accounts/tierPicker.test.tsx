import { unavailableBilling } from '@prizetally/mobile/src/adapters/unavailableBilling';
import { readStoredGameData } from '@prizetally/mobile/src/data/games';
import { readStoredUser } from '@prizetally/mobile/src/data/session';
import { screen, waitFor } from '@testing-library/react-native';
import { grantTier } from '../../../functions/src/accounts/grantTier';
import { openSetting } from '../../support/accountActions';
import { buildReceipt, readUser } from '../../support/accountData';
import { buildGame } from '../../support/buildGame';
import { callFunction, createCaller } from '../../support/callFunction';
import { createTestAccount } from '../../support/createTestAccount';
import { adminFirestore, resetEmulators } from '../../support/emulators';
import { renderApp } from '../../support/renderApp';
import { seedGameData } from '../../support/seedGameData';
import { pressButton, selectOption } from '../../support/userActions';

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({
    games: [1, 5, 10].map((price) => buildGame({ gameNumber: 1000 + price, price })),
  });
});

async function launchApp(accountOptions = {}, services = {}) {
  const account = await createTestAccount(accountOptions);
  const app = await renderApp({ account, services });
  return { ...account, app, billing: app.services.billing };
}

/** Waits until Games is open and the cache holds the games at exactly expectedPrices. */
async function expectUnlockedPrices(userId: string, expectedPrices: number[]) {
  await screen.findByText(/^Data as of/);
  await waitFor(async () => {
    const gameData = await readStoredGameData(userId);
    expect(gameData?.games.map((game) => game.price)).toEqual(expectedPrices);
  });
}

test('needs a price point for Silver', async () => {
  await launchApp();

  await selectOption(/Silver/);

  expect(screen.getByLabelText('Pick a price for Silver')).toBeDisabled();
});

test("unlocks Silver's price point", async () => {
  const { userId } = await launchApp();

  await selectOption(/Silver/);
  await pressButton('$10');
  await pressButton('Continue with Silver');

  await expectUnlockedPrices(userId, [1, 10]);
});

test('upgrades without a restart', async () => {
  const { userId } = await launchApp({ tier: 'silver' });
  await openSetting('Change plan');

  await selectOption(/Platinum/);
  await pressButton('Continue with Platinum');

  await expectUnlockedPrices(userId, [1, 5, 10]);
});

test('downgrades to the locked price point, and names the next allowed date', async () => {
  const account = { tier: 'gold', pricePoint: 5, pricePointChangedAt: Date.now() };
  const { userId } = await launchApp(account);
  await expectUnlockedPrices(userId, [1, 5, 10]);
  await openSetting('Change plan');

  await selectOption(/Silver/);
  expect(screen.getByText(/stays at \$5 for now. You can change it again on/)).toBeOnTheScreen();
  await pressButton('Continue with Silver');

  await expectUnlockedPrices(userId, [1, 5]);
});

test('shows a failed purchase, but not a canceled one', async () => {
  const { userId, billing } = await launchApp();
  await screen.findByText('$4.99 a month');

  billing.setOutcome('fail');
  await pressButton('Continue with Gold');
  const message = await screen.findByText(/The purchase did not finish/);
  billing.setOutcome('cancel');
  await pressButton('Continue with Gold');

  await waitFor(() => expect(message).not.toBeOnTheScreen());
  await waitFor(() => expect(screen.getByLabelText('Continue with Gold')).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
  expect((await readUser(userId)).tier).toBe('none');
});

test('completes a purchase that the server missed on the next return to the foreground', async () => {
  const { userId, app } = await launchApp();
  await screen.findByText('$4.99 a month');
  app.setServerState('down');
  await pressButton('Continue with Gold');
  await screen.findByText(/The purchase did not finish/);

  app.setServerState('up');
  await app.returnToForeground();

  await expectUnlockedPrices(userId, [1, 5, 10]);
});

test("restores a plan with the account's price point, not the purchase's", async () => {
  const { userId, billing } = await launchApp({ tier: 'silver', pricePoint: 10, isExpired: true });
  await pressButton('Restore purchase');
  await screen.findByText('Your app store account has no active plan.');

  billing.setSubscription({ tier: 'silver', pricePoint: 5 });
  await pressButton('Restore purchase');

  await expectUnlockedPrices(userId, [1, 10]);
});

test("refuses before any charge when the subscription is another account's", async () => {
  const receipt = buildReceipt({ subscriptionId: 'shared', tier: 'silver' });
  await callFunction('redeemReceipt', { receipt }, await createCaller());
  const { billing } = await launchApp();
  billing.setSubscription({ subscriptionId: 'shared', tier: 'silver' });

  await pressButton('Continue with Gold');

  expect(await screen.findByText(/belongs to another PrizeTally account/)).toBeOnTheScreen();
  expect(await billing.currentEntitlement()).toMatchObject({ tier: 'silver' });
});

test("sells a plan when another account's subscription has lapsed", async () => {
  const subscription = { subscriptionId: 'lapsed', tier: 'gold', expiresAt: 1 } as const;
  await callFunction(
    'redeemReceipt',
    { receipt: buildReceipt(subscription) },
    await createCaller(),
  );
  const { userId, billing } = await launchApp();
  billing.setSubscription(subscription);

  await pressButton('Continue with Gold');

  await expectUnlockedPrices(userId, [1, 5, 10]);
});

test("does not take another account's subscription that the app store has resumed", async () => {
  const receipt = buildReceipt({ subscriptionId: 'resumed', expiresAt: 1 });
  await callFunction('redeemReceipt', { receipt }, await createCaller());
  const { billing } = await launchApp();
  billing.setSubscription({ subscriptionId: 'resumed', tier: 'gold' });

  await pressButton('Continue with Gold');

  expect(await screen.findByText(/belongs to another PrizeTally account/)).toBeOnTheScreen();
});

test('locks the games and empties the cache when the subscription expires', async () => {
  const { userId, app, billing } = await launchApp();
  await pressButton('Continue with Gold');
  await expectUnlockedPrices(userId, [1, 5, 10]);

  billing.expireSubscription();
  await app.returnToForeground();

  expect(await screen.findByText('Included in every plan')).toBeOnTheScreen();
  await expectUnlockedPrices(userId, []);
});

test('falls back to an unexpired grant when a higher subscription expires', async () => {
  const { userId, email, app, billing } = await launchApp();
  await grantTier({ email, tier: 'silver', pricePoint: 5, dayCount: 30 });
  const expiresAt = Date.now();
  await adminFirestore
    .doc(`users/${userId}`)
    .update({ tier: 'gold', entitlementExpiresAt: new Date(expiresAt) });
  await waitFor(async () => expect(await readStoredUser()).toMatchObject({ tier: 'gold' }));
  billing.setSubscription({ tier: 'gold', expiresAt });

  await app.returnToForeground();

  await waitFor(async () => expect((await readUser(userId)).tier).toBe('silver'));
});

test('offers no purchase without a vendor', async () => {
  await launchApp({}, { billing: unavailableBilling });

  await screen.findByText('Purchases are not available yet.');
  expect(screen.getByLabelText('Continue with Gold')).toBeDisabled();
});

test("follows an operator's grant without a restart", async () => {
  const { userId, email } = await launchApp({}, { billing: unavailableBilling });
  await screen.findByText('Purchases are not available yet.');

  await grantTier({ email, tier: 'silver', pricePoint: 5, dayCount: 30 });

  await expectUnlockedPrices(userId, [1, 5]);
});
