import { Transaction } from 'firebase-admin/firestore';
import * as loader from '../../../functions/src/ask/callable/loadRecords';
import { HARM_QUESTION } from '../../support/askFixtures';
import { buildGame } from '../../support/buildGame';
import { createTestAccount } from '../../support/createTestAccount';
import { resetEmulators } from '../../support/emulators';
import { seedGameData } from '../../support/seedGameData';
import { callAsk, listSubcollections } from '../../support/askCalls';

const TOP_PRIZE_CALL = { question: 'Top prizes left on Bluebonnet Bucks?' };

let account;

function importDay(asOfDate, remaining) {
  const [topTier, ...otherTiers] = buildGame().prizeTiers;
  const prizeTiers = [{ ...topTier, remaining }, ...otherTiers];
  return seedGameData({ games: [buildGame({ prizeTiers })], asOfDate });
}

beforeEach(async () => {
  await resetEmulators();
  account = await createTestAccount({ tier: 'gold' });
});
afterEach(() => jest.restoreAllMocks());

test('loads the records once for concurrent and later calls', async () => {
  await importDay('2026-06-01', 2);
  const otherAccount = await createTestAccount({ tier: 'silver' });
  const loadRecords = jest.spyOn(loader, 'loadRecords');

  await Promise.all([callAsk(account), callAsk(otherAccount)]);
  await callAsk(account);

  expect(loadRecords).toHaveBeenCalledTimes(1);
});

test('answers from a new import at once', async () => {
  await importDay('2026-06-01', 2);
  await callAsk(account);
  await importDay('2026-06-02', 1);

  expect(await callAsk(account, TOP_PRIZE_CALL)).toMatchObject({
    text: expect.stringContaining('1 of 2'),
    source: { asOfDate: '2026-06-02' },
  });
});

test('does not mix in an import that is published during the load', async () => {
  await importDay('2026-06-01', 2);
  const { get } = Transaction.prototype;
  jest.spyOn(Transaction.prototype, 'get').mockImplementationOnce(async function (reference) {
    const catalog = await get.call(this, reference);
    await importDay('2026-06-02', 1);
    return catalog;
  });

  expect(await callAsk(account, TOP_PRIZE_CALL)).toMatchObject({
    text: expect.stringContaining('2 of 2'),
    source: { asOfDate: '2026-06-01' },
  });
});

test('neither counts nor caches a failed load', async () => {
  await importDay('2026-06-01', 2);
  jest.spyOn(loader, 'loadRecords').mockRejectedValueOnce(new Error('Read failed'));

  await expect(callAsk(account)).rejects.toThrow('Read failed');

  expect((await callAsk(account)).quota.remainingCount).toBe(19);
});

test('is unavailable before the first import', async () => {
  await expect(callAsk(account)).rejects.toMatchObject({ code: 'unavailable' });
  expect(await listSubcollections(account)).toHaveLength(0);
});

test('gives the helpline before the first import', async () => {
  expect((await callAsk(account, { question: HARM_QUESTION })).outcome).toBe('helpline');
});
