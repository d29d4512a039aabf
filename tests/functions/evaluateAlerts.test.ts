import { evaluateAlerts } from '../../functions/src/alerts/evaluateAlerts';
import { getEndOfTexasDay } from '../../functions/src/texasTime';
import { createSubscriber, listUserDocuments } from '../support/alertData';
import { buildTopPrizeGame } from '../support/buildTopPrizeGame';
import { adminFirestore, resetEmulators } from '../support/emulators';

const MIDNIGHT = getEndOfTexasDay('2026-06-02');
const MORNING = Date.parse('2026-06-02T06:00:00-05:00');
const LAST_PRIZE = { type: 'lastTopPrize', game: buildTopPrizeGame(0) };
const OTHER_LAST_PRIZE = { type: 'lastTopPrize', game: buildTopPrizeGame(0, { gameNumber: 1002 }) };
const NEW_GAME = { type: 'newGame', game: buildTopPrizeGame(4, { gameNumber: 1003 }) };
const rules = [{ type: 'lastTopPrize' }];
const favoriteGameIds = ['1001'];

const sendPush = jest.fn();

function evaluateEvents(events, { importId = 'import-1', now = MORNING } = {}) {
  const importEvents = { importId, asOfDate: '2026-06-01', events };
  return evaluateAlerts({ firestore: adminFirestore, pushSender: { sendPush }, importEvents, now });
}

beforeEach(async () => {
  sendPush.mockReset();
  await resetEmulators();
});

test('sends one push, which lists every matched event, to all tokens of a user', async () => {
  const { userId } = await createSubscriber({
    rules: [...rules, { type: 'newGame' }],
    favoriteGameIds,
    tokens: ['phone', 'tablet'],
  });

  await evaluateEvents([LAST_PRIZE, NEW_GAME]);

  expect(sendPush.mock.calls).toEqual([
    [
      {
        userId,
        tokens: ['phone', 'tablet'],
        notificationId: 'import-1',
        title: 'Updates on 2 games',
        body: expect.stringMatching(/#1001: The last .*\n.*#1003: New \$5 game/),
        gameId: null,
      },
    ],
  ]);
});

test.each([
  ['Gold with the favorite', { tier: 'gold', favoriteGameIds }, 1, 1],
  ['Platinum with only the favorite', { favoriteGameIds }, 1, 1],
  ['a user with pushEnabled off', { rules, pushEnabled: false }, 1, 0],
  ['a user without a token', { rules, tokens: [] }, 1, 0],
  ['Gold with another favorite', { tier: 'gold', favoriteGameIds: ['1002'] }, 0, 0],
  [
    'Gold with favorite notifications off',
    { tier: 'gold', favoriteGameIds, favoriteNotificationsEnabled: false },
    0,
    0,
  ],
  ['Gold with rules from an earlier Platinum', { tier: 'gold', rules }, 0, 0],
  ['Silver', { tier: 'silver', rules, favoriteGameIds }, 0, 0],
  [
    'Platinum at the instant of expiry',
    { rules, favoriteGameIds, entitlementExpiresAt: MORNING },
    0,
    0,
  ],
  ['a user whose rule is inactive', { rules: [{ type: 'lastTopPrize', active: false }] }, 0, 0],
])('honors the tier and settings of %s', async (_name, options, notificationCount, pushCount) => {
  const { userId } = await createSubscriber(options);

  await evaluateEvents([LAST_PRIZE]);

  expect(await listUserDocuments(userId, 'notifications')).toHaveLength(notificationCount);
  expect(sendPush).toHaveBeenCalledTimes(pushCount);
});

describe('a second import', () => {
  let userId;

  beforeEach(async () => {
    ({ userId } = await createSubscriber({ rules: [...rules, { type: 'newGame' }] }));
    await evaluateEvents([LAST_PRIZE]);
  });

  test('on the same Texas day stores the event of a fired rule without a push', async () => {
    await evaluateEvents([OTHER_LAST_PRIZE], { importId: 'import-2', now: MIDNIGHT - 1 });

    const notifications = await listUserDocuments(userId, 'notifications');
    expect(notifications.map(({ entries }) => entries[0].game.id)).toEqual(['1001', '1002']);
    expect(sendPush).toHaveBeenCalledTimes(1);
  });

  test('on the same Texas day fires a rule that has not fired', async () => {
    await evaluateEvents([NEW_GAME], { importId: 'import-2', now: MIDNIGHT - 1 });

    expect(sendPush).toHaveBeenCalledTimes(2);
  });

  test('after midnight in Texas fires the same rule again', async () => {
    await evaluateEvents([OTHER_LAST_PRIZE], { importId: 'import-2', now: MIDNIGHT });

    expect(sendPush).toHaveBeenCalledTimes(2);
  });
});
