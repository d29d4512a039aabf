import { packClaimPages } from '@prizetally/domain/claimPages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildStore } from '../../../tests/support/buildMapData';
import { readStoredClaimData, storeClaimPages } from './claimData';

/** The default storeName fills two pages. */
function buildPages(importId, storeName = 'a'.repeat(300_000)) {
  const claimData = { stores: [buildStore({ id: 'store', name: storeName })], claims: [] };
  return packClaimPages(claimData, { importId, asOfDate: '2026-06-01' });
}

afterEach(() => AsyncStorage.clear());

test('stores each page under its own key', async () => {
  await storeClaimPages('user', buildPages('first'));

  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
  expect((await readStoredClaimData('user')).importId).toBe('first');
});

test('drops the surplus pages of the previous import', async () => {
  await storeClaimPages('user', buildPages('first'));
  await storeClaimPages('user', buildPages('second', 'Short Name'));

  expect((await readStoredClaimData('user')).importId).toBe('second');
});

test("does not return another user's pages", async () => {
  await storeClaimPages('user', buildPages('first'));

  expect(await readStoredClaimData('otherUser')).toBeNull();
});

test("keeps only one user's pages on the device", async () => {
  await storeClaimPages('user', buildPages('first'));
  await storeClaimPages('otherUser', buildPages('first'));

  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

test.each([
  ['is missing', (key) => AsyncStorage.removeItem(key)],
  ['is truncated', (key) => AsyncStorage.setItem(key, '{"importId":"fi')],
  [
    'belongs to another import',
    (key) => AsyncStorage.setItem(key, JSON.stringify(buildPages('second')[0])),
  ],
])('returns null when a page %s', async (_description, corruptPage) => {
  await storeClaimPages('user', buildPages('first'));

  await corruptPage((await AsyncStorage.getAllKeys())[0]);

  expect(await readStoredClaimData('user')).toBeNull();
});

test('stores nothing above 2.5 MB, counted in bytes', async () => {
  await storeClaimPages('user', buildPages('first', 'ñ'.repeat(1_300_000)));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('keeps the other caches when storage is full', async () => {
  await AsyncStorage.setItem('users/user/cache/games', 'games');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await storeClaimPages('user', buildPages('first'));

  expect(await AsyncStorage.getAllKeys()).toEqual(['users/user/cache/games']);
});
