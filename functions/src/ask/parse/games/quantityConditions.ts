import { negateCondition, type Condition, type Operator } from '../../metrics/condition';
import type { Concept } from '../../vocabulary/concepts';
import { GAME_NOUNS, NEGATIONS } from '../terms/tagGroups';
import { isTagged, type Tag, type Term, type TermOf } from '../terms/term';

const OPERATORS: Partial<Record<Concept, Operator>> = {
  above: 'above',
  below: 'below',
  atLeast: 'atLeast',
  atMost: 'atMost',
  orMore: 'atLeast',
  orLess: 'atMost',
  between: 'between',
  betterThan: 'above',
  worseThan: 'below',
  orBetter: 'atLeast',
  orWorse: 'atMost',
};

/** "At least 1 in 4" asks for a chance of that size or more, so for an X of 4 or less. */
const ODDS_OPERATORS: Partial<Record<Concept, Operator>> = {
  ...OPERATORS,
  atLeast: 'atMost',
  betterThan: 'below',
  worseThan: 'above',
  orBetter: 'atMost',
  orWorse: 'atLeast',
};

/** The terms that can stand between a negation and its object: "won't pay more than $30". */
const TRANSPARENT_TAGS: Tag[] = [
  ...GAME_NOUNS,
  'auxiliary',
  'price',
  'spend',
  'any',
  'all',
  'overall',
  'connector',
];

/** Returns the negation that applies to `term`, which is an element of `terms`. */
export function findNegation(term: Term, terms: readonly Term[]): Term | undefined {
  const previous = terms
    .slice(0, terms.indexOf(term))
    .findLast((earlier) => !isTagged(earlier, ...TRANSPARENT_TAGS));
  return isTagged(previous, ...NEGATIONS) ? previous : undefined;
}

export function readCondition(
  quantity: TermOf<'quantity'>,
  terms: readonly Term[],
  { isOdds = false } = {},
): Condition {
  const { comparator, values } = quantity;
  const operator = (comparator && (isOdds ? ODDS_OPERATORS : OPERATORS)[comparator]) ?? 'oneOf';
  const condition = { operator, values };
  return findNegation(quantity, terms) ? negateCondition(condition) : condition;
}
