import type { Concept } from '../../../vocabulary/concepts';
import { MAX_TICKET_PRICE } from '../composeQuantities';
import { areAdjacent, isTagged, type Tag, type Term } from '../term';

export interface Neighbors {
  term: Term;
  previous: Term | undefined;
  next: Term | undefined;
  earlierTerms: readonly Term[];
  laterTerms: readonly Term[];
}

export interface SenseRule {
  /** Matches the whole text of the ambiguous term. */
  pattern: RegExp;
  tag: Concept;
  /** The second concept of a word that has two: "releases" are games, and their start. */
  impliedTag?: Concept;
  applies: (neighbors: Neighbors) => boolean;
}

export function isAmount(term: Term | undefined): boolean {
  return (
    term?.tag === 'quantity' &&
    term.unit !== 'cents' &&
    Math.min(...term.values) >= MAX_TICKET_PRICE
  );
}

export function isDirectlyAfter({ term, previous }: Neighbors, ...tags: Tag[]): boolean {
  return isTagged(previous, ...tags) && areAdjacent(previous, term);
}

export function isDirectlyBefore({ term, next }: Neighbors, ...tags: Tag[]): boolean {
  return isTagged(next, ...tags) && areAdjacent(term, next);
}
