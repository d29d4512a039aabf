import { resolveAccess } from '@prizetally/domain/access';
import { queryEntitlements } from '../../../functions/src/accounts/entitlements';
import { grantTier } from '../../../functions/src/accounts/grantTier';
import { getUserReference } from '../../../functions/src/accounts/userDocuments';
import { buildReceipt, DAY_MS, readUser } from '../../support/accountData';
import { callFunction, createCaller } from '../../support/callFunction';
import { resetEmulators } from '../../support/emulators';

beforeEach(resetEmulators);

function redeemPurchase(caller, { pricePoint = null, ...purchase } = {}) {
  return callFunction('redeemReceipt', { receipt: buildReceipt(purchase), pricePoint }, caller);
}

function changePricePoint(caller, pricePoint: number) {
  return callFunction('changePricePoint', { pricePoint }, caller);
}

async function readAccess({ userId }) {
  return resolveAccess(await readUser(userId), Date.now());
}

describe('redeemReceipt', () => {
  test('writes the tier, its expiry and the price point', async () => {
    const caller = await createCaller();
    const expiresAt = Date.now() + DAY_MS;

    await redeemPurchase(caller, { tier: 'silver', pricePoint: 20, expiresAt });

    expect(await readUser(caller.userId)).toMatchObject({
      tier: 'silver',
      pricePoint: 20,
      entitlementExpiresAt: expiresAt,
    });
  });

  test.each([
    { change: 'an upgrade', purchase: { tier: 'platinum' }, expected: 'platinum' },
    { change: 'a downgrade', purchase: { tier: 'silver' }, expected: 'silver' },
    { change: 'an expiry', purchase: { expiresAt: 1 }, expected: 'none' },
    {
      change: 'another, expired subscription',
      purchase: { subscriptionId: 'earlier', tier: 'platinum', expiresAt: 1 },
      expected: 'gold',
    },
  ])('gives a Gold user $expected after $change', async ({ purchase, expected }) => {
    const caller = await createCaller();
    await redeemPurchase(caller, { tier: 'gold' });

    await redeemPurchase(caller, purchase);

    expect((await readAccess(caller)).tier).toBe(expected);
  });

  test('refuses a receipt that the verifier rejects', async () => {
    const call = callFunction('redeemReceipt', { receipt: 'gold' }, await createCaller());

    await expect(call).rejects.toMatchObject({ details: { reason: 'invalidReceipt' } });
  });

  test('gives a receipt to one of two accounts that redeem it concurrently', async () => {
    const callers = [await createCaller(), await createCaller()];

    const results = await Promise.allSettled(callers.map((caller) => redeemPurchase(caller)));

    const accesses = await Promise.all(callers.map(readAccess));
    expect(accesses.map(({ tier }) => tier).sort()).toEqual(['gold', 'none']);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'receiptInUse' } } },
    ]);
  });

  test('releases a receipt when its account is deleted', async () => {
    const [firstCaller, secondCaller] = [await createCaller(), await createCaller()];
    await redeemPurchase(firstCaller);
    await callFunction('deleteAccount', {}, firstCaller);

    await redeemPurchase(secondCaller);

    expect((await readAccess(secondCaller)).tier).toBe('gold');
  });

  test.each([
    ['its previous account', 0],
    ['another account', 1],
  ])('gives a lapsed subscription to %s that renews it', async (_account, callerIndex) => {
    const callers = [await createCaller(), await createCaller()];
    await redeemPurchase(callers[0]);
    await redeemPurchase(callers[1], { expiresAt: 1 });

    await redeemPurchase(callers[callerIndex]);

    expect((await readAccess(callers[callerIndex])).tier).toBe('gold');
  });

  test('refuses the previous account once another has renewed a lapsed subscription', async () => {
    const [firstCaller, secondCaller] = [await createCaller(), await createCaller()];
    await redeemPurchase(firstCaller, { expiresAt: 1 });
    await redeemPurchase(secondCaller);

    const call = redeemPurchase(firstCaller);

    await expect(call).rejects.toMatchObject({ details: { reason: 'receiptInUse' } });
  });

  test("ends the owner's tier when another account reports a lapse", async () => {
    const [owner, otherCaller] = [await createCaller(), await createCaller()];
    await redeemPurchase(owner);

    await redeemPurchase(otherCaller, { expiresAt: 1 });

    expect((await readAccess(owner)).tier).toBe('none');
  });

  test("selects the owner's next entitlement when another account reports a lapse", async () => {
    const [owner, otherCaller] = [await createCaller(), await createCaller()];
    await redeemPurchase(owner, { subscriptionId: 'second', tier: 'gold' });
    await redeemPurchase(owner, { tier: 'platinum' });

    await redeemPurchase(otherCaller, { tier: 'platinum', expiresAt: 1 });

    expect((await readAccess(owner)).tier).toBe('gold');
  });

  test("accepts a lapsed receipt while its owner's deletion is unfinished", async () => {
    const [owner, otherCaller] = [await createCaller(), await createCaller()];
    await redeemPurchase(owner);
    await getUserReference(owner.userId).delete();

    const call = redeemPurchase(otherCaller, { expiresAt: 1 });

    await expect(call).resolves.toEqual({ pricePointLockedUntil: null });
  });

  test("refuses another account's sync of a subscription that has resumed", async () => {
    const [owner, otherCaller] = [await createCaller(), await createCaller()];
    await redeemPurchase(owner, { expiresAt: 1 });

    const call = callFunction(
      'redeemReceipt',
      { receipt: buildReceipt({}), isSync: true },
      otherCaller,
    );

    await expect(call).rejects.toMatchObject({ details: { reason: 'receiptInUse' } });
  });

  test("copies nothing from another account's lapsed subscription", async () => {
    const [firstCaller, secondCaller] = [await createCaller(), await createCaller()];
    await redeemPurchase(firstCaller);
    const expectedUser = await readUser(secondCaller.userId);

    await redeemPurchase(secondCaller, { tier: 'silver', pricePoint: 20, expiresAt: 1 });

    expect(await readUser(secondCaller.userId)).toEqual(expectedUser);
  });

  test('refuses another account a renewal that the owner has not sent yet', async () => {
    const [firstCaller, secondCaller] = [await createCaller(), await createCaller()];
    await redeemPurchase(firstCaller);
    const [entitlement] = (await queryEntitlements(firstCaller.userId).get()).docs;
    await entitlement.ref.update({ expiresAt: new Date(1) });

    const call = redeemPurchase(secondCaller);

    await expect(call).rejects.toMatchObject({ details: { reason: 'receiptInUse' } });
  });

  test('writes the tier but keeps a locked price point', async () => {
    const pricePointChangedAt = Date.now() - DAY_MS;
    const caller = await createCaller({ tier: 'gold', pricePoint: 5, pricePointChangedAt });

    const result = await redeemPurchase(caller, { tier: 'silver', pricePoint: 20 });

    expect(result).toEqual({ pricePointLockedUntil: pricePointChangedAt + 30 * DAY_MS });
    expect(await readAccess(caller)).toEqual({ tier: 'silver', pricePoint: 5 });
  });
});

describe('changePricePoint', () => {
  test('refuses a second change, and names the next allowed instant', async () => {
    const caller = await createCaller({ tier: 'silver' });
    await changePricePoint(caller, 10);
    const retryAt = (await readUser(caller.userId)).pricePointChangedAt + 30 * DAY_MS;

    await expect(changePricePoint(caller, 20)).rejects.toMatchObject({
      details: { reason: 'pricePointLocked', retryAt },
    });
    expect((await readAccess(caller)).pricePoint).toBe(10);
  });

  test('accepts one of two concurrent changes', async () => {
    const caller = await createCaller({ tier: 'silver' });

    const results = await Promise.allSettled(
      [10, 20].map((price) => changePricePoint(caller, price)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test.each([{ tier: 'none' }, { tier: 'gold' }, { tier: 'silver', isExpired: true }])(
    'refuses an account with %j',
    async (account) => {
      const call = changePricePoint(await createCaller(account), 10);

      await expect(call).rejects.toMatchObject({ status: 'PERMISSION_DENIED' });
    },
  );
});

describe('grantTier', () => {
  test('keeps a grant above a lower subscription', async () => {
    const caller = await createCaller();
    await grantTier({ email: caller.email.toUpperCase(), tier: 'platinum', dayCount: 7 });

    await redeemPurchase(caller, { tier: 'gold' });

    expect((await readAccess(caller)).tier).toBe('platinum');
  });

  test('returns to the subscription when tier none ends the grant', async () => {
    const caller = await createCaller();
    await redeemPurchase(caller, { tier: 'gold' });
    await grantTier({ email: caller.email, tier: 'platinum', dayCount: 7 });

    await grantTier({ email: caller.email, tier: 'none', dayCount: 7 });

    expect((await readAccess(caller)).tier).toBe('gold');
  });

  test.each([
    [{ email: 'nobody@example.com' }, 'No account has the e-mail address'],
    [{ dayCount: 0 }, 'dayCount must be an integer'],
    [{ pricePoint: 5 }, 'pricePoint needs tier silver'],
    [{ tier: 'silver', pricePoint: 7 }, 'pricePoint must be one of'],
  ])('refuses %j', async (overrides, message) => {
    const { email } = await createCaller();
    const grant = grantTier({ email, tier: 'gold', dayCount: 7, ...overrides });

    await expect(grant).rejects.toThrow(message);
  });
});
