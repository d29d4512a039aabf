import { deleteAccount } from '../../../functions/src/accounts/deleteAccount';
import { handleAsk } from '../../../functions/src/ask/callable/handleAsk';
import { HARM_QUESTION, ODDS_QUESTION, seedAskData } from '../../support/askFixtures';
import { buildLoggedTicket } from '../../support/buildLoggedTicket';
import { createTestAccount } from '../../support/createTestAccount';
import { adminFirestore } from '../../support/emulators';
import { callAsk, listSubcollections, readMessages } from '../../support/askCalls';

// deleteAccount hashes the account's address with this secret.
process.env.SIGN_IN_CODE_KEY = 'test-key';

let account;

beforeAll(seedAskData);
beforeEach(async () => {
  account = await createTestAccount({ tier: 'gold' });
});

test('answers from the imported data and stores both messages', async () => {
  const { text } = await callAsk(account);

  expect(text).toContain('1 in 4.00');
  expect(await readMessages(account)).toMatchObject([
    { userId: account.userId, role: 'assistant', text, citedGameIds: ['1001'] },
    { userId: account.userId, role: 'user', text: ODDS_QUESTION },
  ]);
});

test('lays out a ranking as game rows with their figures', async () => {
  const { blocks } = await callAsk(account, { question: 'Which games have the best odds?' });

  expect(blocks.filter((block) => block.type === 'game')).toMatchObject([
    { game: { id: '1002' }, spans: [{ text: '1 in 3.33', isBold: true }] },
    { game: { id: '1001' }, spans: [{ text: '1 in 4.00', isBold: true }] },
  ]);
});

test('lays out a claim as a store row with its amount', async () => {
  const { blocks } = await callAsk(account, {
    question: 'Which stores sold Armadillo Gold top prizes?',
  });

  const { store, spans } = blocks.find((block) => block.type === 'store');
  expect(store).toMatchObject({ name: 'Sunrise Food Mart', city: 'Houston' });
  expect(spans.map((span) => span.text).join('')).toContain('$9,000');
});

test("reads the caller's own tickets", async () => {
  const otherAccount = await createTestAccount({ tier: 'gold' });
  for (const [{ userId }, cost] of [
    [account, 7],
    [otherAccount, 50],
  ]) {
    await adminFirestore.doc(`users/${userId}/tickets/a`).set(buildLoggedTicket({ userId, cost }));
  }

  const { text } = await callAsk(account, { question: 'How much have I spent in total?' });

  expect(text).toContain('$7');
});

test("reads the caller's favorites", async () => {
  await adminFirestore.doc(`users/${account.userId}/favorites/1002`).set({ gameId: '1002' });

  const response = await callAsk(account, { question: 'Top prizes left on my favorites?' });

  expect(response.citedGameIds).toEqual(['1002']);
});

test.each([
  ['Silver at another price', { tier: 'silver', pricePoint: 5 }, 'odds on Armadillo Gold'],
  ['Gold on the score', { tier: 'gold' }, 'score of Armadillo Gold'],
  ['an expired plan', { tier: 'gold', isExpired: true }, 'odds on Armadillo Gold'],
  ['no plan', { tier: 'none' }, 'odds on Armadillo Gold'],
])('locks the answer for %s', async (_name, options, question) => {
  const response = await callAsk(await createTestAccount(options), { question, gameId: '1002' });

  expect(response).toMatchObject({ outcome: 'locked', blocks: [{ type: 'paragraph' }] });
  expect(response.text).not.toContain('3.33');
});

test('accepts 500 characters, counted as code points', async () => {
  const question = '🍀'.repeat(500);

  expect((await callAsk(account, { question })).question.text).toBe(question);
});

test.each([
  ['501 characters', { question: 'a'.repeat(501) }],
  ['a blank question', { question: ' \n' }],
  ['a requestId with a slash', { requestId: 'a/b' }],
  ['a gameId that is no number', { gameId: 'abc' }],
  ['21 previous questions', { previousQuestions: Array(21).fill('odds') }],
])('rejects %s and writes nothing', async (_name, data) => {
  await expect(callAsk(account, data)).rejects.toMatchObject({ code: 'invalid-argument' });
  expect(await listSubcollections(account)).toHaveLength(0);
});

test('rejects a caller who is not signed in', async () => {
  await expect(handleAsk({ data: { question: ODDS_QUESTION } })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test.each([ODDS_QUESTION, HARM_QUESTION])(
  'leaves nothing of a deleted account that asks "%s"',
  async (question) => {
    await callAsk(account);
    await deleteAccount(account.userId);

    await expect(callAsk(account, { question })).rejects.toMatchObject({
      code: 'failed-precondition',
    });
    expect(await listSubcollections(account)).toHaveLength(0);
  },
);
