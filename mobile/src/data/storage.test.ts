import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { clearUserStorage, readStoredValue, writeStoredValue } from './storage';

const PINS_KEY = 'users/ana/cache/claimPages/0';
const GAMES_KEY = 'users/ana/cache/games';
const QUEUE_KEY = 'users/ana/queue/1';

beforeEach(() => AsyncStorage.clear());

function failNextWrites(failureCount) {
  for (let index = 0; index < failureCount; index += 1) {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  }
}

test('reads a value stored in format version 1', async () => {
  await AsyncStorage.setItem('key', '{"formatVersion":1,"value":7}');

  expect(await readStoredValue('key', z.number())).toBe(7);
});

test.each([
  '{"formatVersion":1,"val',
  '{"formatVersion":1,"value":"seven"}',
  '{"formatVersion":2,"value":7}',
  'null',
])('reads %s as no value', async (storedText) => {
  await AsyncStorage.setItem('key', storedText);

  expect(await readStoredValue('key', z.number())).toBeNull();
});

describe('when storage is full', () => {
  beforeEach(() =>
    Promise.all([PINS_KEY, GAMES_KEY, QUEUE_KEY].map((key) => writeStoredValue(key, 1))),
  );

  test('evicts the map pins first', async () => {
    failNextWrites(1);

    await writeStoredValue('newKey', 1);

    expect(await AsyncStorage.getAllKeys()).toEqual([GAMES_KEY, QUEUE_KEY, 'newKey']);
  });

  test('evicts the other caches next', async () => {
    failNextWrites(2);

    await writeStoredValue('newKey', 1);

    expect(await AsyncStorage.getAllKeys()).toEqual([QUEUE_KEY, 'newKey']);
  });

  test('rejects when no cache is left to evict', async () => {
    failNextWrites(3);

    await expect(writeStoredValue('newKey', 1)).rejects.toThrow('disk is full');
  });
});

test("clearUserStorage removes only that user's values", async () => {
  await Promise.all(
    [GAMES_KEY, 'users/anabel/cache/games', 'device/setting'].map((key) =>
      writeStoredValue(key, 1),
    ),
  );

  await clearUserStorage('ana');

  expect(await AsyncStorage.getAllKeys()).toEqual(['users/anabel/cache/games', 'device/setting']);
});
