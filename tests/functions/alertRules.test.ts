import { createAlertRule } from '../../functions/src/alerts/alertRuleHandlers';
import { buildScoreConditions, createSubscriber, listUserDocuments } from '../support/alertData';
import { buildTopPrizeGame } from '../support/buildTopPrizeGame';
import { callFunction } from '../support/callFunction';
import { resetEmulators } from '../support/emulators';
import { seedGameData } from '../support/seedGameData';

const NEW_GAME = { type: 'newGame' };
const ruleId = 'newGame-any';

async function createRuleOwner(options = {}) {
  const account = await createSubscriber(options);
  return {
    callAsUser: (name, data) => callFunction(name, data, account),
    listRules: () => listUserDocuments(account.userId, 'alertRules'),
  };
}

function expectErrorStatus(call, status) {
  return expect(call).rejects.toMatchObject({ status });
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
  const { callAsUser, listRules } = await createRuleOwner();

  const { id } = await callAsUser('createAlertRule', condition);
  expect(await listRules()).toMatchObject([{ ...condition, id, active: true }]);

  await callAsUser('setAlertRuleActive', { ruleId: id, active: false });
  expect(await listRules()).toMatchObject([{ active: false }]);

  await callAsUser('deleteAlertRule', { ruleId: id });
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
  const { callAsUser, listRules } = await createRuleOwner({
    rules: [{ ...NEW_GAME, active: false, lastFiredDate }],
  });

  await callAsUser('createAlertRule', NEW_GAME);

  expect(await listRules()).toMatchObject([{ active: true, lastFiredDate }]);
});

test.each([{ tier: 'gold' }, { tier: 'platinum', isExpired: true }])(
  'a caller with %j can delete a rule but not create or activate one',
  async (entitlement) => {
    const { callAsUser, listRules } = await createRuleOwner({ ...entitlement, rules: [NEW_GAME] });

    await expectErrorStatus(callAsUser('createAlertRule', NEW_GAME), 'PERMISSION_DENIED');
    await expectErrorStatus(
      callAsUser('setAlertRuleActive', { ruleId, active: true }),
      'PERMISSION_DENIED',
    );
    await callAsUser('deleteAlertRule', { ruleId });

    expect(await listRules()).toEqual([]);
  },
);

test.each(['createAlertRule', 'setAlertRuleActive', 'deleteAlertRule'])(
  '%s rejects a signed-out caller',
  async (name) => {
    await expectErrorStatus(
      callFunction(name, { ...NEW_GAME, ruleId, active: true }),
      'UNAUTHENTICATED',
    );
  },
);

test.each([
  ['createAlertRule', null, 'INVALID_ARGUMENT'],
  ['createAlertRule', { type: 'scoreAbove', threshold: 100 }, 'INVALID_ARGUMENT'],
  ['createAlertRule', { type: 'lastTopPrize', gameId: '9999' }, 'NOT_FOUND'],
  ['createAlertRule', { type: 'lastTopPrize', gameId: '1002' }, 'FAILED_PRECONDITION'],
  ['createAlertRule', { type: 'lastTopPrize', gameId: '1003' }, 'FAILED_PRECONDITION'],
  ['setAlertRuleActive', { ruleId, active: true }, 'NOT_FOUND'],
  ['deleteAlertRule', { ruleId: 'a/b/c' }, 'INVALID_ARGUMENT'],
])('%s rejects %j with %s', async (name, data, status) => {
  const { callAsUser, listRules } = await createRuleOwner();

  await expectErrorStatus(callAsUser(name, data), status);

  expect(await listRules()).toEqual([]);
});

test("deleting a rule leaves another user's rule of the same id", async () => {
  const owner = await createRuleOwner({ rules: [NEW_GAME] });
  const other = await createRuleOwner();

  await other.callAsUser('deleteAlertRule', { ruleId });

  expect(await owner.listRules()).toHaveLength(1);
});
