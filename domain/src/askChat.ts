import type { AskTurn } from './ask';

/**
 * Returns the turns that a follow-up can refer to: the newest ones, up to the first of another
 * chat or another Texas day. Both arrays are newest first.
 */
export function selectChatTurns(
  turns: readonly AskTurn[],
  { chatId, date }: Pick<AskTurn['question'], 'chatId' | 'date'>,
): readonly AskTurn[] {
  const endIndex = turns.findIndex(
    ({ question }) => question.chatId !== chatId || question.date !== date,
  );
  return endIndex === -1 ? turns : turns.slice(0, endIndex);
}

/** Returns the counted questions of chatTurns, oldest first. */
export function listPreviousQuestions(chatTurns: readonly AskTurn[]): string[] {
  return chatTurns
    .filter(({ answer }) => answer.outcome !== 'helpline')
    .map(({ question }) => question.text)
    .reverse();
}
