import * as recordCache from '../../../functions/src/ask/callable/recordCache';
import { HARM_QUESTION, seedAskData, setQuestionCount } from '../../support/askFixtures';
import { createTestAccount } from '../../support/createTestAccount';
import { callAsk, callGetAskQuota, listSubcollections, readMessages } from '../../support/askCalls';

/** The day on which daylight saving time starts. */
const TODAY = '2026-03-08';
const MIDNIGHT = Date.parse('2026-03-09T05:00:00Z');
const NOW = MIDNIGHT - 60_000;

let account;

function setClock(instant) {
  jest.spyOn(Date, 'now').mockReturnValue(instant);
}

beforeAll(seedAskData);
beforeEach(async () => {
  account = await createTestAccount({ tier: 'gold' });
  setClock(NOW);
});
afterEach(() => jest.restoreAllMocks());

test('reports the whole quota and the next Texas midnight before the first question', async () => {
  expect(await callGetAskQuota(account)).toEqual({
    date: TODAY,
    remainingCount: 20,
    resetsAt: MIDNIGHT,
    serverTime: NOW,
  });
});

test('answers exactly 20 of 30 concurrent questions', async () => {
  const results = await Promise.allSettled(Array.from({ length: 30 }, () => callAsk(account)));

  const errorCodes = results.flatMap((result) => result.reason?.code ?? []);
  expect(errorCodes).toEqual(Array(10).fill('resource-exhausted'));
  expect(await readMessages(account)).toHaveLength(40);
});

test('refuses question 21 with the instant of the reset', async () => {
  await setQuestionCount(account, 20);

  await expect(callAsk(account)).rejects.toMatchObject({
    code: 'resource-exhausted',
    details: { remainingCount: 0, resetsAt: MIDNIGHT },
  });
});

test('starts a new count at midnight in Texas', async () => {
  await setQuestionCount(account, 20);
  setClock(MIDNIGHT);

  expect((await callAsk(account)).quota.remainingCount).toBe(19);
});

test.each([
  ['below the limit', 'gold', 3],
  ['past the limit', 'gold', 20],
  ['without a plan', 'none', 0],
])('gives the helpline for free %s', async (_name, tier, questionCount) => {
  const caller = await createTestAccount({ tier });
  await setQuestionCount(caller, questionCount);

  expect((await callAsk(caller, { question: HARM_QUESTION })).outcome).toBe('helpline');
  expect((await callGetAskQuota(caller)).remainingCount).toBe(20 - questionCount);
});

test('returns the same answer to a retry of the last question of the day', async () => {
  await setQuestionCount(account, 19);
  const response = await callAsk(account, { requestId: 'a' });

  expect(await callAsk(account, { requestId: 'a' })).toEqual(response);
});

test('counts concurrent calls with one requestId once', async () => {
  await Promise.all([1, 2, 3].map(() => callAsk(account, { requestId: 'a' })));

  expect((await callGetAskQuota(account)).remainingCount).toBe(19);
});

test('rejects another question under a used requestId', async () => {
  await callAsk(account, { requestId: 'a' });

  await expect(callAsk(account, { requestId: 'a', question: 'new games' })).rejects.toMatchObject({
    code: 'already-exists',
  });
});

test.each([
  ["the caller's deadline", { deadline: NOW + 1000 }, 1000],
  ["the function's own deadline", {}, 55_000],
])('writes nothing when %s passes while the records load', async (_name, data, loadDuration) => {
  const { getRecords } = recordCache;
  jest.spyOn(recordCache, 'getRecords').mockImplementation((importId) => {
    setClock(NOW + loadDuration);
    return getRecords(importId);
  });

  await expect(callAsk(account, data)).rejects.toMatchObject({ code: 'deadline-exceeded' });
  expect(await listSubcollections(account)).toHaveLength(0);
});
