import { createAlertRule } from '../../functions/src/alerts/alertRuleHandlers';
import { buildScoreConditions, createSubscriber, listUserDocuments } from '../support/alertData';
import { buildTopPrizeGame } from '../support/buildTopPrizeGame';
import { createFunctionCaller } from '../support/createFunctionCaller';
import { resetEmulators } from '../support/emulators';
import { seedGameData } from '../support/seedGameData';

const NEW_GAME = { type: 'newGame' };
const ruleId = 'newGame-any';

async function createCaller(options = {}) {
  const account = await createSubscriber(options);
  return {
    callFunction: await createFunctionCaller(account),
    listRules: () => listUserDocuments(account.userId, 'alertRules'),
  };
}

function expectErrorCode(call, code) {
  return expect(call).rejects.toMatchObject({ code: `functions/${code}` });
}

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({
    games: [
      buildTopPrizeGame(2),
      buildTopPrizeGame(0, { gameNumber: 1002 }),
      buildTopPrizeGame(2, { gameNumber: 1003, isPromotional: true }),
    ],
  });
});

test.each([
  { type: 'lastTopPrize', gameId: '1001' },
  { type: 'topPrizeClaimed', gameId: null },
  { type: 'scoreAbove', gameId: '1001', threshold: 80 },
  NEW_GAME,
])('creates, deactivates and deletes the rule %j', async (condition) => {
  const { callFunction, listRules } = await createCaller();

  const { id } = await callFunction('createAlertRule', condition);
  expect(await listRules()).toMatchObject([{ ...condition, id, active: true }]);

  await callFunction('setAlertRuleActive', { ruleId: id, active: false });
  expect(await listRules()).toMatchObject([{ active: false }]);

  await callFunction('deleteAlertRule', { ruleId: id });
  expect(await listRules()).toEqual([]);
});

// Calls the handler directly, because the emulator starts one process per concurrent request.
test('accepts exactly 25 of 30 concurrent requests', async () => {
  const { userId } = await createSubscriber();

  const results = await Promise.allSettled(
    buildScoreConditions(30).map((data) => createAlertRule({ auth: { uid: userId }, data })),
  );

  const errorCodes = results.flatMap(({ reason }) => reason?.code ?? []);
  expect(errorCodes).toEqual(Array(5).fill('resource-exhausted'));
  expect(await listUserDocuments(userId, 'alertRules')).toHaveLength(25);
});

test('a repeated condition activates the existing rule and keeps its lastFiredDate', async () => {
  const lastFiredDate = '2026-06-01';
  const { callFunction, listRules } = await createCaller({
    rules: [{ ...NEW_GAME, active: false, lastFiredDate }],
  });

  await callFunction('createAlertRule', NEW_GAME);

  expect(await listRules()).toMatchObject([{ active: true, lastFiredDate }]);
});

test.each([{ tier: 'gold' }, { tier: 'platinum', isExpired: true }])(
  'a caller with %j can delete a rule but not create or activate one',
  async (entitlement) => {
    const { callFunction, listRules } = await createCaller({ ...entitlement, rules: [NEW_GAME] });

    await expectErrorCode(callFunction('createAlertRule', NEW_GAME), 'permission-denied');
    await expectErrorCode(
      callFunction('setAlertRuleActive', { ruleId, active: true }),
      'permission-denied',
    );
    await callFunction('deleteAlertRule', { ruleId });

    expect(await listRules()).toEqual([]);
  },
);

test.each(['createAlertRule', 'setAlertRuleActive', 'deleteAlertRule'])(
  '%s rejects a signed-out caller',
  async (name) => {
    const callFunction = await createFunctionCaller();

    await expectErrorCode(
      callFunction(name, { ...NEW_GAME, ruleId, active: true }),
      'unauthenticated',
    );
  },
);

test.each([
  ['createAlertRule', null, 'invalid-argument'],
  ['createAlertRule', { type: 'scoreAbove', threshold: 100 }, 'invalid-argument'],
  ['createAlertRule', { type: 'lastTopPrize', gameId: '9999' }, 'not-found'],
  ['createAlertRule', { type: 'lastTopPrize', gameId: '1002' }, 'failed-precondition'],
  ['createAlertRule', { type: 'lastTopPrize', gameId: '1003' }, 'failed-precondition'],
  ['setAlertRuleActive', { ruleId, active: true }, 'not-found'],
  ['deleteAlertRule', { ruleId: 'a/b/c' }, 'invalid-argument'],
])('%s rejects %j with %s', async (name, data, code) => {
  const { callFunction, listRules } = await createCaller();

  await expectErrorCode(callFunction(name, data), code);

  expect(await listRules()).toEqual([]);
});

test("deleting a rule leaves another user's rule of the same id", async () => {
  const owner = await createCaller({ rules: [NEW_GAME] });
  const other = await createCaller();

  await other.callFunction('deleteAlertRule', { ruleId });

  expect(await owner.listRules()).toHaveLength(1);
});
