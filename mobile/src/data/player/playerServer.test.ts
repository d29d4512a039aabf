import { FirebaseError, initializeApp } from 'firebase/app';
import { getFirestore, setDoc } from 'firebase/firestore';
import { createPlayerServer } from './playerServer';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  setDoc: jest.fn(),
}));

const CHANGE = { type: 'addFavorite', gameId: '1001' } as const;
const firestore = getFirestore(initializeApp({ projectId: 'demo-unit' }));

function createServer(currentUser: object | null = { uid: 'user', getIdToken: jest.fn() }) {
  return createPlayerServer(
    { firestore, auth: { currentUser, authStateReady: jest.fn() } },
    'user',
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(setDoc).mockReset().mockRejectedValue(new FirebaseError('permission-denied', ''));
});

test('a denied write with a valid credential is a refusal', async () => {
  expect(await createServer().sendChange(CHANGE)).toEqual({ refusalCode: 'permission-denied' });
});

test('a denied write with an expired credential is not a refusal', async () => {
  const error = new FirebaseError('auth/user-token-expired', '');
  const server = createServer({ uid: 'user', getIdToken: () => Promise.reject(error) });

  await expect(server.sendChange(CHANGE)).rejects.toBe(error);
});

test.each([null, { uid: 'other' }])('writes nothing when currentUser is %j', async (user) => {
  await expect(createServer(user).sendChange(CHANGE)).rejects.toThrow('not signed in');

  expect(setDoc).not.toHaveBeenCalled();
});

test('a retry after a timeout awaits the first write', async () => {
  let acknowledgeWrite;
  jest.mocked(setDoc).mockReturnValue(new Promise((resolve) => (acknowledgeWrite = resolve)));
  const server = createServer();
  await Promise.all([
    expect(server.sendChange(CHANGE)).rejects.toThrow('timed out'),
    jest.runAllTimersAsync(),
  ]);

  acknowledgeWrite();

  expect(await server.sendChange(CHANGE)).toEqual({ refusalCode: null });
  expect(setDoc).toHaveBeenCalledTimes(1);
});
