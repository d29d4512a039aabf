import { deleteField, Timestamp } from 'firebase/firestore';
import { seedAccount } from '../../dev/emulators/seedAccount';
import { adminFirestore } from '../support/emulators';
import { buildTicket } from './buildTicket';
import {
  ACCOUNT_CALLERS,
  ALL_CALLERS,
  CALLER_ID,
  createClient,
  isAllowed,
  listAllowedOperations,
} from './rulesEnvironment';

const USER_PATH = `users/${CALLER_ID}`;
const READ_OPERATIONS = ['get', 'list'];
const ALL_OPERATIONS = [...READ_OPERATIONS, 'create', 'update', 'delete'];
const SETTINGS = { weeklyLimit: 50, pushEnabled: false, favoriteNotificationsEnabled: false };

describe('users/{userId}', () => {
  test.each(ACCOUNT_CALLERS)('allows only get and a settings update for %s', async (caller) => {
    const client = await createClient(caller);

    expect(await listAllowedOperations(client, USER_PATH, SETTINGS)).toEqual(['get', 'update']);
  });

  test.each(ALL_CALLERS)("denies every operation on another user's for %s", async (caller) => {
    const client = await createClient(caller);

    expect(await listAllowedOperations(client, 'users/other', SETTINGS)).toEqual([]);
  });

  test('reports a missing account to its owner, who cannot create it', async () => {
    const reference = (await createClient('no account')).doc(USER_PATH);

    expect((await reference.get()).exists).toBe(false);
    expect(await isAllowed(reference.set(SETTINGS))).toBe(false);
  });

  test.each([null, 0.01, 19.99, 10_000])('accepts a weeklyLimit of %p', async (weeklyLimit) => {
    const reference = (await createClient('none')).doc(USER_PATH);

    expect(await isAllowed(reference.update({ weeklyLimit }))).toBe(true);
  });

  test.each([
    { tier: 'platinum' },
    { entitlementExpiresAt: Timestamp.fromDate(new Date('2999-01-01')) },
    { pricePoint: 10 },
    { pricePointChangedAt: deleteField() },
    { birthDate: '1980-01-01' },
    { authId: 'other' },
    { createdAt: 0 },
    { isOperator: true },
    { weeklyLimit: 50, tier: 'gold' },
    { weeklyLimit: 0 },
    { weeklyLimit: 10_000.01 },
    { weeklyLimit: 5.001 },
    { weeklyLimit: '50' },
    { weeklyLimit: deleteField() },
    { pushEnabled: 'yes' },
    { favoriteNotificationsEnabled: null },
  ])('denies the update %j', async (changes) => {
    const reference = (await createClient('silver')).doc(USER_PATH);

    expect(await isAllowed(reference.update(changes))).toBe(false);
  });
});

function buildDocument(collectionId: string, userId: string) {
  const documents = {
    tickets: buildTicket({ userId }),
    favorites: { userId, gameId: '1001' },
    pushTokens: { token: 'token' },
  };
  return documents[collectionId] ?? { userId };
}

describe.each([
  { collectionId: 'tickets', operations: ALL_OPERATIONS },
  { collectionId: 'favorites', operations: ALL_OPERATIONS },
  { collectionId: 'pushTokens', operations: ALL_OPERATIONS },
  { collectionId: 'alertRules', operations: READ_OPERATIONS },
  { collectionId: 'askMessages', operations: READ_OPERATIONS },
  { collectionId: 'notifications', operations: READ_OPERATIONS },
])('users/{userId}/$collectionId', ({ collectionId, operations }) => {
  async function listOperations(caller: string, ownerId: string) {
    const path = `users/${ownerId}/${collectionId}/1001`;
    const client = await createClient(caller);
    return listAllowedOperations(client, path, buildDocument(collectionId, ownerId));
  }

  test.each(ACCOUNT_CALLERS)(
    `allows ${operations.join(', ')} for an owner with %s`,
    async (caller) => {
      expect(await listOperations(caller, CALLER_ID)).toEqual(operations);
    },
  );

  test('denies every write for an owner without an account', async () => {
    expect(await listOperations('no account', CALLER_ID)).toEqual(READ_OPERATIONS);
  });

  test.each(ALL_CALLERS)("denies every operation on another user's for %s", async (caller) => {
    await seedAccount({ userId: 'other', tier: 'platinum' });

    expect(await listOperations(caller, 'other')).toEqual([]);
  });

  test('denies a collection group query', async () => {
    const client = await createClient('platinum');

    expect(await isAllowed(client.collectionGroup(collectionId).get())).toBe(false);
  });
});

test.each([
  ['favorites/1001', { userId: 'other', gameId: '1001' }],
  ['favorites/1001', { userId: CALLER_ID, gameId: '1002' }],
  ['favorites/1001', { userId: CALLER_ID }],
  ['favorites/1001', { userId: CALLER_ID, gameId: '1001', note: '' }],
  ['favorites/game', { userId: CALLER_ID, gameId: 'game' }],
  ['pushTokens/token', { token: '' }],
  ['pushTokens/token', { token: ['token'] }],
  ['pushTokens/token', { token: 'token', platform: 'ios' }],
])('denies %s with %j', async (path, data) => {
  const client = await createClient('gold');

  expect(await isAllowed(client.doc(`${USER_PATH}/${path}`).set(data))).toBe(false);
});

test('applies a change of tier to the next read', async () => {
  const client = await createClient('platinum');
  await adminFirestore.doc(USER_PATH).update({ tier: 'gold' });

  expect(await isAllowed(client.doc('scores/2026-06-01').get())).toBe(false);
});
