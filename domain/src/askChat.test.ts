import { listPreviousQuestions, selectChatTurns } from './askChat';

const CHAT = { chatId: null, date: '2026-06-02' };

function buildTurn(text, { outcome = 'answer', ...overrides } = {}) {
  return { question: { text, ...CHAT, ...overrides }, answer: { outcome } };
}

function listContext(turns, chat = CHAT) {
  return listPreviousQuestions(selectChatTurns(turns, chat));
}

test("lists the chat's questions oldest first", () => {
  expect(listContext([buildTurn('second'), buildTurn('first')])).toEqual(['first', 'second']);
});

test("omits yesterday's questions", () => {
  const turns = [buildTurn('today'), buildTurn('yesterday', { date: '2026-06-01' })];

  expect(listContext(turns)).toEqual(['today']);
});

test('starts a chat about a game with no context', () => {
  expect(listContext([buildTurn('general')], { ...CHAT, chatId: 'a' })).toEqual([]);
});

test('does not reach past a question of another chat', () => {
  expect(listContext([buildTurn('game', { chatId: 'a' }), buildTurn('general')])).toEqual([]);
});

test('omits a question that got the helpline', () => {
  const turns = [buildTurn('harm', { outcome: 'helpline' }), buildTurn('odds')];

  expect(listContext(turns)).toEqual(['odds']);
});
