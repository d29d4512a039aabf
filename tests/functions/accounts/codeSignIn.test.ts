import { Timestamp } from 'firebase-admin/firestore';
import {
  ADULT_BIRTH_DATE,
  DAY_MS,
  listAuthUsers,
  MINOR_BIRTH_DATE,
  readUser,
} from '../../support/accountData';
import { callAuthEmulator, callFunction } from '../../support/callFunction';
import { createTestAccount } from '../../support/createTestAccount';
import { adminAuth, adminFirestore, resetEmulators } from '../../support/emulators';
import { registerTestInbox } from '../../support/testInbox';

const EMAIL = 'maria@example.com';
const REQUEST = { email: EMAIL, birthDate: ADULT_BIRTH_DATE };

const inbox = registerTestInbox();
beforeEach(resetEmulators);

function requestCode(overrides = {}) {
  return callFunction('requestSignInCode', { ...REQUEST, ...overrides });
}

function submitCode(code: string, overrides = {}) {
  return callFunction('verifySignInCode', { ...REQUEST, code, ...overrides });
}

function getOutcome(call: Promise<unknown>) {
  return call.then(
    () => 'accepted',
    (error) => error.details?.reason ?? error.status,
  );
}

async function signIn(overrides = {}) {
  await requestCode(overrides);
  const { customToken } = await submitCode(inbox.getLastCode(), overrides);
  const { idToken } = await callAuthEmulator('signInWithCustomToken', { token: customToken });
  return (await adminAuth.verifyIdToken(idToken)).uid;
}

async function readCodeDocument() {
  return (await adminFirestore.collection('signInCodes').get()).docs[0];
}

describe('accounts', () => {
  test('creates an account without a tier for a new address', async () => {
    const userId = await signIn();

    expect(await readUser(userId)).toMatchObject({ birthDate: ADULT_BIRTH_DATE, tier: 'none' });
  });

  test('finds an account whatever the case and spaces, and leaves it unchanged', async () => {
    const { userId } = await createTestAccount({ email: EMAIL, tier: 'gold' });
    const user = await readUser(userId);

    expect(await signIn({ email: '  Maria@Example.COM ' })).toBe(userId);
    expect(inbox.getMessages()).toMatchObject([{ recipients: [EMAIL] }]);
    expect(await readUser(userId)).toEqual(user);
  });

  test('replies alike whether or not the address has an account', async () => {
    const { email } = await createTestAccount();

    expect(await requestCode({ email })).toEqual(await requestCode());
  });

  test('sends no code to a minor', async () => {
    expect(await getOutcome(requestCode({ birthDate: MINOR_BIRTH_DATE }))).toBe('underage');
    expect(inbox.getMessages()).toEqual([]);
  });

  test('creates no Auth user for a minor with a valid code', async () => {
    await requestCode();
    const submission = submitCode(inbox.getLastCode(), { birthDate: MINOR_BIRTH_DATE });

    expect(await getOutcome(submission)).toBe('underage');
    expect(await listAuthUsers()).toEqual([]);
  });

  test('removes a password that was registered without proof of the address', async () => {
    const credentials = { email: EMAIL, password: 'unverified' };
    await adminAuth.createUser(credentials);

    const userId = await signIn();

    expect(await adminAuth.getUser(userId)).toMatchObject({ email: EMAIL, emailVerified: true });
    await expect(callAuthEmulator('signInWithPassword', credentials)).rejects.toThrow('INVALID');
  });
});

describe('codes', () => {
  test('stores neither the code nor the address', async () => {
    await requestCode();
    const document = await readCodeDocument();

    expect(document.id).toMatch(/^[0-9a-f]{64}$/);
    expect(document.data()).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      expiresAt: expect.any(Timestamp),
      remainingAttemptCount: 3,
    });
  });

  test('expires a code 10 minutes after its request', async () => {
    const startTime = Date.now();
    await requestCode();
    const document = await readCodeDocument();
    const issuedAt = document.get('expiresAt').toMillis() - 600_000;
    await document.ref.update({ expiresAt: Timestamp.fromMillis(issuedAt) });

    expect(issuedAt).toBeGreaterThanOrEqual(startTime);
    expect(await getOutcome(submitCode(inbox.getLastCode()))).toBe('codeVoid');
  });

  test('accepts one of two concurrent submissions of a code', async () => {
    await requestCode();
    const calls = [1, 2].map(() => getOutcome(submitCode(inbox.getLastCode())));

    expect((await Promise.all(calls)).sort()).toEqual(['accepted', 'codeVoid']);
  });

  test('accepts the code on the third attempt', async () => {
    await requestCode();
    await getOutcome(submitCode(inbox.getWrongCode()));
    await getOutcome(submitCode(inbox.getWrongCode()));

    expect(await getOutcome(submitCode(inbox.getLastCode()))).toBe('accepted');
  });

  test('voids the code on the third of four concurrent wrong attempts', async () => {
    await requestCode();
    const calls = [1, 2, 3, 4].map(() => getOutcome(submitCode(inbox.getWrongCode())));

    const outcomes = (await Promise.all(calls)).sort();

    expect(outcomes).toEqual(['codeVoid', 'codeVoid', 'wrongCode', 'wrongCode']);
    expect(await getOutcome(submitCode(inbox.getLastCode()))).toBe('codeVoid');
    expect(await listAuthUsers()).toEqual([]);
  });

  test("refuses another address's code", async () => {
    await requestCode({ email: 'other@example.com' });

    expect(await getOutcome(submitCode(inbox.getLastCode()))).toBe('codeVoid');
  });

  test('keeps the previous code when a resend fails', async () => {
    await requestCode();
    await inbox.stop();

    expect(await getOutcome(requestCode())).toBe('mailFailed');
    expect(await getOutcome(submitCode(inbox.getLastCode()))).toBe('accepted');
  });
});

describe('rate limits', () => {
  test('refuses the sixth request in an hour for one address', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode();

    expect(await getOutcome(requestCode())).toBe('rateLimited');
    expect(await getOutcome(requestCode({ email: 'other@example.com' }))).toBe('accepted');
  });

  test('refuses the 11th request in a day until the first is a day old', async () => {
    await requestCode();
    const firstTime = Date.now() - DAY_MS / 2;
    const requestTimes = Array.from({ length: 10 }, (_, index) => firstTime + index);
    for (const reference of await adminFirestore.collection('rateLimits').listDocuments()) {
      await reference.update({ requestTimes });
    }

    await expect(requestCode()).rejects.toMatchObject({ details: { retryAt: firstTime + DAY_MS } });
  });

  test('refuses the 31st request in an hour from one caller', async () => {
    for (let index = 0; index < 30; index += 1) await requestCode({ email: `${index}${EMAIL}` });

    expect(await getOutcome(requestCode())).toBe('rateLimited');
  });

  test('does not count a failed mail against the address', async () => {
    await inbox.stop();
    for (let index = 0; index < 5; index += 1) await getOutcome(requestCode());
    await inbox.start();

    expect(await getOutcome(requestCode())).toBe('accepted');
  });
});
