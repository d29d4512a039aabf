import { negateCondition, type Condition, type Operator } from '../../metrics/condition';
import type { Concept } from '../../vocabulary/concepts';
import { MAX_TICKET_PRICE } from '../terms/composeQuantities';
import { GAME_NOUNS, NEGATIONS } from '../terms/tagGroups';
import { isTagged, omitTerms, type Tag, type Term, type TermOf } from '../terms/term';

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

/** Returns "skip" for the amount of "skip games where the top prize is only $500". */
function findTopPrizeExclusion(
  term: Term,
  earlierTerms: readonly Term[],
  terms: readonly Term[],
): Term | undefined {
  const [exclusion, noun] = omitTerms(earlierTerms, 'only').slice(-2);
  const isAmount =
    term.tag === 'quantity' &&
    Math.min(...term.values) > MAX_TICKET_PRICE &&
    !isTagged(terms[terms.indexOf(term) + 1], 'prize');
  return isAmount && exclusion?.tag === 'exclude' && noun?.tag === 'topPrize'
    ? exclusion
    : undefined;
}

/** Returns the negation that applies to `term`, which is an element of `terms`. */
export function findNegation(term: Term, terms: readonly Term[]): Term | undefined {
  const earlierTerms = omitTerms(terms.slice(0, terms.indexOf(term)), ...TRANSPARENT_TAGS);
  const previous = earlierTerms.at(-1);
  // "except Cowboys and Cashword"
  if (term.tag === 'gameName' && previous?.tag === 'gameName' && term.previousWord === 'and')
    return findNegation(previous, terms);
  return isTagged(previous, ...NEGATIONS)
    ? previous
    : findTopPrizeExclusion(term, earlierTerms, terms);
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
