export type AskOutcome =
  'answer' | 'refusal' | 'helpline' | 'locked' | 'clarification' | 'unsupported';

/** The characters text.slice(start, end). */
export interface TextRange {
  start: number;
  end: number;
}

export interface AskAnswer {
  outcome: AskOutcome;
  /** Plain text of at most 700 characters. */
  text: string;
  /** Sorted by start; no two ranges overlap. */
  boldRanges: TextRange[];
  /** At most five, in the order of `text`. Never a locked game. */
  citedGameIds: string[];
  /** At most five, in the order of `text`. */
  citedStoreIds: string[];
  /** At most three follow-up questions or clarification choices, each sent as the next question. */
  suggestions: string[];
}
