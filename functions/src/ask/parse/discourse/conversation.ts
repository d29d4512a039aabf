import type { Query } from '../../query';
import type { Term } from '../terms/term';

/** What a follow-up question can refer to. */
export interface Turn {
  /** The terms of the question, with its own references resolved. */
  terms: readonly Term[];
  query: Query;
  citedGameIds: readonly string[];
  isRefused: boolean;
  previousTurn: Turn | null;
}

export interface Conversation {
  previousTurn: Turn | null;
  /** The game that Game Detail passed. */
  gameId: string | undefined;
}
