import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildLoggedTicket } from '../../../../tests/support/buildLoggedTicket';
import { readPlayerCache, writePlayerCache } from './playerCache';

afterEach(() => AsyncStorage.clear());

function writeTickets(ticketCount: number) {
  const tickets = Array.from({ length: ticketCount }, (_, index) =>
    buildLoggedTicket({ id: `ticket-${index}`, note: '🎉'.repeat(200) }),
  );
  return writePlayerCache('user', { tickets, favoriteGameIds: new Set(), isComplete: true });
}

test('5,000 tickets with the longest notes need no value of 600 KB', async () => {
  await writeTickets(5000);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...entries.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(600_000);
  expect((await readPlayerCache('user')).tickets).toHaveLength(5000);
});

test('a lost page makes the cache incomplete', async () => {
  await writeTickets(100);
  expect((await readPlayerCache('user')).isComplete).toBe(true);

  await AsyncStorage.removeItem('users/user/cache/player/3');

  expect((await readPlayerCache('user')).isComplete).toBe(false);
});
