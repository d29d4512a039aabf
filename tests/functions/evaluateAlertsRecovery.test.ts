import { WriteBatch } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import {
  evaluateAlerts,
  MAX_CONCURRENT_SUBSCRIBERS,
} from '../../functions/src/alerts/evaluateAlerts';
import { SUBSCRIBER_PAGE_SIZE } from '../../functions/src/alerts/subscriberPages';
import { buildTopPrizeGame } from '../support/buildTopPrizeGame';
import { adminFirestore, resetEmulators } from '../support/emulators';
import { seedSubscribers } from '../support/seedSubscribers';

const importEvents = {
  importId: 'import-1',
  asOfDate: '2026-06-01',
  events: [{ type: 'lastTopPrize', game: buildTopPrizeGame(0) }],
};
const sendPush = jest.fn();

function runEvaluator(overrides = {}) {
  return evaluateAlerts({
    firestore: adminFirestore,
    pushSender: { sendPush },
    importEvents,
    now: Date.parse('2026-06-02T12:00:00Z'),
    ...overrides,
  });
}

function listPushedUserIds() {
  return sendPush.mock.calls.map(([message]) => message.userId).sort();
}

async function countNotifications() {
  return (await adminFirestore.collectionGroup('notifications').count().get()).data().count;
}

beforeEach(async () => {
  sendPush.mockReset();
  jest.spyOn(logger, 'error').mockImplementation(() => {});
  await resetEmulators();
});

afterEach(() => jest.restoreAllMocks());

test('a redelivered trigger sends nothing', async () => {
  const userIds = await seedSubscribers(3);

  await runEvaluator();
  await runEvaluator();

  expect(listPushedUserIds()).toEqual(userIds);
});

test('two concurrent deliveries send one push per user', async () => {
  const userIds = await seedSubscribers(10);

  await Promise.all([runEvaluator(), runEvaluator()]);

  expect(listPushedUserIds()).toEqual(userIds);
  expect(await countNotifications()).toBe(10);
});

test('a retry after a crash resumes at the unfinished page and sends nothing twice', async () => {
  const userIds = await seedSubscribers(SUBSCRIBER_PAGE_SIZE + 50);
  // From the second page on, no send returns, so the first run stops as a killed process would.
  await new Promise((reportCrash) => {
    sendPush.mockImplementation(() => {
      const stalledCount = sendPush.mock.calls.length - SUBSCRIBER_PAGE_SIZE;
      if (stalledCount === MAX_CONCURRENT_SUBSCRIBERS) reportCrash();
      return stalledCount > 0 ? new Promise(() => {}) : Promise.resolve();
    });
    void runEvaluator();
  });
  const checkpoint = await adminFirestore.doc('alertRuns/import-1').get();
  expect(checkpoint.get('lastUserId')).toBe(userIds[SUBSCRIBER_PAGE_SIZE - 1]);

  const retrySender = { sendPush: jest.fn() };
  await runEvaluator({ pushSender: retrySender });

  const retriedUserIds = retrySender.sendPush.mock.calls.map(([message]) => message.userId);
  expect([...listPushedUserIds(), ...retriedUserIds].sort()).toEqual(userIds);
  expect(await countNotifications()).toBe(userIds.length);
});

test('a failed push keeps its notification and does not stop the others', async () => {
  const userIds = await seedSubscribers(30);
  sendPush.mockRejectedValueOnce(new Error('The vendor returned 503'));

  await runEvaluator();

  expect(listPushedUserIds()).toEqual(userIds);
  expect(await countNotifications()).toBe(30);
  expect(logger.error).toHaveBeenCalledTimes(1);
});

test('a failed commit rejects after the other pages, and the retry completes it', async () => {
  const userIds = await seedSubscribers(SUBSCRIBER_PAGE_SIZE + 1);
  jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(new Error('UNAVAILABLE'));

  await expect(runEvaluator()).rejects.toThrow('failed for 1 subscriber');
  expect(sendPush).toHaveBeenCalledTimes(userIds.length - 1);
  await runEvaluator();

  expect(listPushedUserIds()).toEqual(userIds);
});

test('two concurrent imports fire a rule once and store both notifications', async () => {
  const userIds = await seedSubscribers(10);

  await Promise.all([
    runEvaluator(),
    runEvaluator({ importEvents: { ...importEvents, importId: 'import-2' } }),
  ]);

  expect(listPushedUserIds()).toEqual(userIds);
  expect(await countNotifications()).toBe(20);
});

test('writes nothing for a user who is deleted between the read and the commit', async () => {
  const [userId] = await seedSubscribers(1);
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function () {
    await adminFirestore.doc(`users/${userId}`).delete();
    return this.commit();
  });

  await runEvaluator();

  expect(await countNotifications()).toBe(0);
  expect(sendPush).not.toHaveBeenCalled();
});
