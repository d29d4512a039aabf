import type { IsoDate } from '@prizetally/domain/dates';

/** The engine ignores earlier questions. */
export const MAX_PREVIOUS_QUESTION_COUNT = 4;

/** The fields of a logged ticket that Ask reads. cost and prizeAmount are in dollars. */
export interface AskTicket {
  gameId: string;
  purchasedAt: IsoDate;
  cost: number;
  result: 'pending' | 'loss' | 'win';
  prizeAmount: number;
}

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
