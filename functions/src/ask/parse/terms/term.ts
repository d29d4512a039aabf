import { isOpenGame, type CatalogGame } from '@prizetally/domain/game';
import type { PrizeSelector } from '../../metrics/prizeSelector';
import type { DateRange, GameSelection, Location } from '../../query';
import type { NumberUnit } from '../../text/token';
import type { Concept } from '../../vocabulary/concepts';

const MAX_REMARK_RELEVANCE = 0.2;
const MIN_HIGH_RELEVANCE = 0.75;

/** One wording of a time has a different range for each kind of question. */
export interface Period {
  /** For the state's data: "July" is the last one, and "the last 7 days" end on asOfDate. */
  reportRange: DateRange;
  /** For the user's tickets: "the last 7 days" end today. */
  ticketRange: DateRange;
  /** For what has yet to happen: "July" is the next one. */
  futureRange: DateRange;
}

interface GameName {
  /** Empty when the question has only part of a name. */
  exactGames: readonly CatalogGame[];
  familyGames: readonly CatalogGame[];
}

export interface Quantity {
  values: readonly number[];
  unit: NumberUnit | 'odds';
  comparator: Concept | null;
}

export type Meaning =
  | { tag: Concept | 'comma' | 'stop' | 'unknown' | 'unknownGameNumber' | 'pronoun' }
  | ({ tag: 'gameName' } & GameName)
  | ({ tag: 'quantity' } & Quantity)
  | ({ tag: 'period' } & Period)
  | { tag: 'location'; location: Location }
  | { tag: 'prizeAmount'; prizes: PrizeSelector }
  /** Implied by a question about single games, and by a threshold on a count. */
  | { tag: 'lookup' | 'count' }
  /** The games of an earlier answer. */
  | { tag: 'selection'; selection: GameSelection };

export type Tag = Meaning['tag'];

/** A meaning for the tokens from start up to, not including, end. */
export interface Candidate {
  meaning: Meaning;
  start: number;
  end: number;
}

interface TermText {
  text: string;
  start: number;
  end: number;
  /** The nearest earlier word that is not an article; empty at the start of a clause. */
  previousWord: string;
  /** The article directly before the term, or an empty string. */
  article: string;
  isCapitalized: boolean;
  /** The probability that the answer depends on the term. It is near 0 in a narration or an aside. */
  relevance: number;
}

export type Term = Meaning & TermText;
export type TermOf<SelectedTag extends Tag> = Term & { tag: SelectedTag };

export function isTagged(term: Term | undefined, ...tags: readonly Tag[]): boolean {
  return term !== undefined && tags.includes(term.tag);
}

export function hasTag(terms: readonly Term[], ...tags: readonly Tag[]): boolean {
  return terms.some((term) => tags.includes(term.tag));
}

export function hasText(terms: readonly Term[], ...texts: readonly string[]): boolean {
  return terms.some((term) => texts.includes(term.text));
}

export function findTerm(terms: readonly Term[], ...tags: readonly Tag[]): Term | undefined {
  return terms.find((term) => tags.includes(term.tag));
}

export function filterTerms<SelectedTag extends Tag>(
  terms: readonly Term[],
  ...tags: readonly SelectedTag[]
): TermOf<SelectedTag>[] {
  return terms.filter((term): term is TermOf<SelectedTag> => isTagged(term, ...tags));
}

export function omitTerms(terms: readonly Term[], ...tags: readonly Tag[]): Term[] {
  return terms.filter((term) => !tags.includes(term.tag));
}

/** Returns true when a term of firstTags is directly followed by a term of secondTags. */
export function hasSequence(
  terms: readonly Term[],
  firstTags: readonly Tag[],
  secondTags: readonly Tag[],
): boolean {
  return terms.some(
    (term, index) => isTagged(term, ...firstTags) && isTagged(terms[index + 1], ...secondTags),
  );
}

/** Returns true when no word, not even a filler, stands between the two terms. */
export function areAdjacent(first: Term | undefined, second: Term | undefined): boolean {
  return first !== undefined && second !== undefined && first.end === second.start;
}

/** Returns a term that the question implies without a word for it. It is adjacent to none. */
export function createImpliedTerm(meaning: Meaning): Term {
  return {
    ...meaning,
    text: '',
    start: -1,
    end: -2,
    previousWord: '',
    article: '',
    isCapitalized: false,
    relevance: 1,
  };
}

/** Returns true for "sold there", and false for "are there". */
export function isLocative({ tag, previousWord }: Term): boolean {
  return tag === 'there' && !['', 'is', 'are', 'was', 'were', 'have', 'has'].includes(previousWord);
}

export function isRemark({ relevance }: Term): boolean {
  return relevance < MAX_REMARK_RELEVANCE;
}

export function hasHighRelevance({ relevance }: Term): boolean {
  return relevance >= MIN_HIGH_RELEVANCE;
}

export function isClosedName(term: Term): boolean {
  return term.tag === 'gameName' && !term.familyGames.some(isOpenGame);
}

/** Returns true for a game's whole name, and false for a part of one. */
export function isExactName(term: Term | undefined): boolean {
  return term?.tag === 'gameName' && term.exactGames.length > 0;
}
