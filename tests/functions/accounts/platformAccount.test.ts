import {
  ADULT_BIRTH_DATE,
  listAuthUsers,
  MINOR_BIRTH_DATE,
  readUser,
} from '../../support/accountData';
import { callAuthEmulator, callFunction, signInWithProvider } from '../../support/callFunction';
import { resetEmulators } from '../../support/emulators';

beforeEach(resetEmulators);

function createAccount(caller: { idToken: string }, birthDate = ADULT_BIRTH_DATE) {
  return callFunction('createPlatformAccount', { birthDate }, caller);
}

test.each(['google.com', 'apple.com'])('creates an account for %s', async (providerId) => {
  const caller = await signInWithProvider(providerId);

  await createAccount(caller);

  expect(await readUser(caller.localId)).toMatchObject({ authId: caller.localId, tier: 'none' });
});

test('deletes the Auth user of a minor', async () => {
  const creation = createAccount(await signInWithProvider(), MINOR_BIRTH_DATE);

  await expect(creation).rejects.toMatchObject({ details: { reason: 'underage' } });
  expect(await listAuthUsers()).toEqual([]);
});

test('deletes an anonymous Auth user', async () => {
  const creation = createAccount(await callAuthEmulator('signUp', {}));

  await expect(creation).rejects.toMatchObject({ status: 'PERMISSION_DENIED' });
  expect(await listAuthUsers()).toEqual([]);
});

test('keeps an existing account and its birth date', async () => {
  const caller = await signInWithProvider();
  await createAccount(caller);

  await createAccount(caller, MINOR_BIRTH_DATE);

  expect(await readUser(caller.localId)).toMatchObject({ birthDate: ADULT_BIRTH_DATE });
  expect(await listAuthUsers()).toHaveLength(1);
});

test("refuses a deleted account's ID token", async () => {
  const caller = await signInWithProvider();
  await createAccount(caller);
  await callFunction('deleteAccount', {}, caller);

  await expect(createAccount(caller)).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
});
