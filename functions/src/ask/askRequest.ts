import type { IsoDate } from '@prizetally/domain/dates';
import type { LoggedTicket } from '@prizetally/domain/ticket';

/** The engine ignores earlier questions. */
export const MAX_PREVIOUS_QUESTION_COUNT = 4;

export type AskTicket = Pick<
  LoggedTicket,
  'gameId' | 'purchasedAt' | 'cost' | 'result' | 'prizeAmount'
>;

export interface AskQuestion {
  question: string;
  today: IsoDate;
  /** The game that Game Detail passed. */
  gameId?: string;
  /** The earlier questions of the same chat, oldest first. */
  previousQuestions: readonly string[];
}

export interface AskUserData {
  favoriteGameIds: readonly string[];
  tickets: readonly AskTicket[];
}

export type AskRequest = AskQuestion & AskUserData;
