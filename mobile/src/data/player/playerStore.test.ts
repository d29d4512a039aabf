import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildLoggedTicket } from '../../../../tests/support/buildLoggedTicket';
import { applyChanges, type PlayerData } from './playerChange';
import { PlayerStore } from './playerStore';

const TICKET = buildLoggedTicket();
const EDITED_TICKET = buildLoggedTicket({ cost: 10 });

let serverData: PlayerData;
let server: ReturnType<typeof createMockServer>;

function createMockServer() {
  return {
    fetchPlayerData: jest.fn(async () => serverData),
    sendChange: jest.fn(async (change): Promise<{ refusalCode: string | null }> => {
      serverData = applyChanges(serverData, [change]);
      return { refusalCode: null };
    }),
    resumeWrites: jest.fn(),
  };
}

/** The next call takes effect at once, but responds only when the returned function is called. */
function delayNextResponse(request: jest.Mock) {
  const handleRequest = request.getMockImplementation();
  let respond;
  request.mockImplementationOnce((change) => {
    const response = handleRequest(change);
    return new Promise((resolve) => (respond = () => resolve(response)));
  });
  return () => {
    respond();
    return flushPromises();
  };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function launchStore() {
  const store = await PlayerStore.open('user', server);
  void store.resumeSync();
  await flushPromises();
  return store;
}

async function saveChange(
  store: PlayerStore,
  type: 'saveTicket' | 'deleteTicket',
  ticket = TICKET,
) {
  await store.saveChanges([{ type, ticket }]);
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  await AsyncStorage.clear();
  serverData = { tickets: [], favoriteGameIds: new Set() };
  server = createMockServer();
});

test('sends each change once, in order', async () => {
  const store = await launchStore();
  const changes = ['3', '1', '2'].map((gameId) => ({ type: 'addFavorite', gameId }) as const);

  await Promise.all([...changes.map((change) => store.saveChanges([change])), store.resumeSync()]);
  await flushPromises();
  await launchStore();

  expect(server.sendChange.mock.calls.flat()).toEqual(changes);
});

test('loads the server data once per launch', async () => {
  const store = await launchStore();

  await saveChange(store, 'saveTicket');
  await store.resumeSync();

  expect(server.fetchPlayerData).toHaveBeenCalledTimes(1);
});

test('retries after a timeout without any event', async () => {
  const store = await launchStore();
  server.sendChange.mockRejectedValueOnce(new Error('timeout'));
  await saveChange(store, 'saveTicket');
  expect(store.getState().hasSyncFailed).toBe(true);

  await jest.runOnlyPendingTimersAsync();

  expect(serverData.tickets).toEqual([TICKET]);
  expect(store.getState()).toMatchObject({ queueEntries: [], hasSyncFailed: false });
});

test('sends an edit that is made while the same ticket is being sent', async () => {
  const store = await launchStore();
  const respond = delayNextResponse(server.sendChange);
  await saveChange(store, 'saveTicket');

  await saveChange(store, 'saveTicket', EDITED_TICKET);
  await respond();

  expect(serverData.tickets).toEqual([EDITED_TICKET]);
});

test.each([
  { type: 'saveTicket', serverTickets: [], expected: [TICKET] },
  { type: 'deleteTicket', serverTickets: [TICKET], expected: [] },
] as const)('a slow load does not undo $type', async ({ type, serverTickets, expected }) => {
  serverData = { ...serverData, tickets: serverTickets };
  const respond = delayNextResponse(server.fetchPlayerData);
  const store = await launchStore();

  await saveChange(store, type);
  await respond();

  expect(store.getState()).toMatchObject({ tickets: expected, queueEntries: [] });
});

test("a crash before the server's response leaves one ticket", async () => {
  delayNextResponse(server.sendChange);
  await saveChange(await launchStore(), 'saveTicket');

  const store = await launchStore();

  expect(store.getState()).toMatchObject({ tickets: [TICKET], queueEntries: [] });
});

test('a confirmed ticket is in storage before the next load', async () => {
  await saveChange(await launchStore(), 'saveTicket');

  const store = await PlayerStore.open('user', server);

  expect(store.getState()).toMatchObject({ tickets: [TICKET], isComplete: true, queueEntries: [] });
});

test('a closed store writes no late response to storage', async () => {
  const respond = delayNextResponse(server.fetchPlayerData);
  const store = await launchStore();

  store.close();
  await respond();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('a refused edit', () => {
  let store: PlayerStore;

  beforeEach(async () => {
    serverData = { ...serverData, tickets: [TICKET] };
    store = await launchStore();
    server.sendChange.mockResolvedValueOnce({ refusalCode: 'permission-denied' });
    await saveChange(store, 'saveTicket', EDITED_TICKET);
  });

  test('stays visible after a reload', async () => {
    await store.reloadData();

    expect(store.getState()).toMatchObject({
      tickets: [EDITED_TICKET],
      queueEntries: [{ refusalCode: 'permission-denied' }],
    });
  });

  test('does not block other changes', async () => {
    await saveChange(store, 'saveTicket', buildLoggedTicket({ id: 'other' }));

    expect(serverData.tickets).toHaveLength(2);
  });

  test('can be retried', async () => {
    await store.retryRefusedChanges();

    expect(serverData.tickets).toEqual([EDITED_TICKET]);
  });

  test("can be discarded, which restores the server's ticket", async () => {
    await store.discardRefusedChanges();

    expect(store.getState()).toMatchObject({ tickets: [TICKET], queueEntries: [] });
  });

  test('cannot restore the ticket after its deletion', async () => {
    await saveChange(store, 'deleteTicket');

    await store.retryRefusedChanges();

    expect(serverData.tickets).toEqual([]);
  });
});

describe('flushQueue', () => {
  test('reports a pending change when resumeWrites rejects', async () => {
    const store = await launchStore();
    server.sendChange.mockRejectedValue(new Error('unavailable'));
    await saveChange(store, 'saveTicket');
    server.resumeWrites.mockRejectedValue(new Error('reconnection failed'));

    await expect(store.flushQueue()).resolves.toEqual({ hasPendingChanges: true });
  });

  test('does not report a refused change as pending', async () => {
    const store = await launchStore();
    server.sendChange.mockResolvedValue({ refusalCode: 'permission-denied' });
    await saveChange(store, 'saveTicket');

    await expect(store.flushQueue()).resolves.toEqual({ hasPendingChanges: false });
  });
});
