import AsyncStorage from '@react-native-async-storage/async-storage';
import { failStorageWrites } from '../../../../tests/support/failStorageWrites';
import { ChangeQueue } from './changeQueue';

const FIRST_CHANGE = { type: 'addFavorite', gameId: '1001' } as const;
const SECOND_CHANGE = { type: 'addFavorite', gameId: '1002' } as const;
const REPLACING_CHANGE = { type: 'removeFavorite', gameId: '1001' } as const;

afterEach(() => AsyncStorage.clear());

async function readStoredChanges(userId = 'user') {
  return (await ChangeQueue.open(userId)).getEntries().map((entry) => entry.change);
}

test('keeps the last change of each document, in order, across launches', async () => {
  for (const change of [FIRST_CHANGE, SECOND_CHANGE, REPLACING_CHANGE]) {
    await (await ChangeQueue.open('user')).addChanges([change]);
  }

  expect(await readStoredChanges()).toEqual([SECOND_CHANGE, REPLACING_CHANGE]);
});

test("does not read another user's changes", async () => {
  await (await ChangeQueue.open('user2')).addChanges([FIRST_CHANGE]);

  expect(await readStoredChanges('user')).toEqual([]);
});

test('removing an entry keeps the change that replaced it', async () => {
  const queue = await ChangeQueue.open('user');
  await queue.addChanges([FIRST_CHANGE]);
  const [sentEntry] = queue.getEntries();

  await Promise.all([queue.addChanges([REPLACING_CHANGE]), queue.removeEntry(sentEntry)]);

  expect(await readStoredChanges()).toEqual([REPLACING_CHANGE]);
});

test('stores none of the changes when one write fails', async () => {
  const queue = await ChangeQueue.open('user');
  failStorageWrites('1002');

  await expect(queue.addChanges([FIRST_CHANGE, SECOND_CHANGE])).rejects.toThrow('disk is full');

  expect(queue.getEntries()).toEqual([]);
  expect(await readStoredChanges()).toEqual([]);
});

test.each(['{"formatVer', '{"formatVersion":2,"value":{}}'])(
  'reports and keeps the value %s, and reads the other changes',
  async (text) => {
    const key = 'users/user/queue/tickets/unreadable';
    await AsyncStorage.setItem(key, text);
    const queue = await ChangeQueue.open('user');

    await queue.addChanges([FIRST_CHANGE]);

    expect(queue.getUnreadableKeys()).toEqual([key]);
    expect(await AsyncStorage.getItem(key)).toBe(text);
    expect(await readStoredChanges()).toEqual([FIRST_CHANGE]);
  },
);
