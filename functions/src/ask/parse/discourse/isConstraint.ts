import {
  CLOSE_TAGS,
  GAME_METRIC_TAGS,
  GAME_NOUNS,
  NEGATIONS,
  PRIZE_NOUNS,
  SUPERLATIVES,
} from '../terms/tagGroups';
import {
  filterTerms,
  hasSequence,
  hasTag,
  isTagged,
  omitTerms,
  type Tag,
  type Term,
} from '../terms/term';

/** One of these makes a fragment part of the question. */
const CONSTRAINT_TAGS: Tag[] = [
  ...GAME_METRIC_TAGS,
  ...PRIZE_NOUNS,
  ...SUPERLATIVES.filter((tag) => tag !== 'newest' && tag !== 'earliest'),
  'gameName',
  'unknownGameNumber',
  'favorites',
  'games',
  'money',
  'profit',
  'breakEven',
  'printed',
  'left',
  'claimed',
  'onSale',
  'dead',
  'total',
  'each',
  'statewide',
  'anyPrice',
  'ownTickets',
  'those',
  'otherState',
  'drawGame',
];

function constrainsAnswer(term: Term, terms: readonly Term[]): boolean {
  switch (term.tag) {
    case 'quantity':
      return (
        term.comparator !== null ||
        !['none', 'ordinal'].includes(term.unit) ||
        (term.previousWord === 'of' && hasSequence(terms, GAME_NOUNS, ['quantity']))
      );
    case 'period':
    case 'vaguePeriod':
    case 'location':
    case 'nearMe':
      return term.previousWord !== '' || terms.length === 1;
    case 'thisGame':
      return terms.length === 1 || /page|screen/.test(term.text);
    default:
      return isTagged(term, ...CONSTRAINT_TAGS) || term.text === 'newest';
  }
}

/** A statement has a verb of its own: "the old ones are boring", but not "ones that are closing". */
function isStatement(terms: readonly Term[]): boolean {
  const verbIndex = terms.findIndex(
    (term) => isTagged(term, 'auxiliary', 'stock') || term.text === 'never',
  );
  return verbIndex >= 0 && !hasTag(terms.slice(0, verbIndex), 'connector');
}

/** Returns true for an explicit limit, such as "nothing over $10" or "no loterias". */
export function isRestriction(terms: readonly Term[]): boolean {
  const hasThreshold = filterTerms(terms, 'quantity').some(
    ({ comparator, unit }) => comparator !== null && (unit !== 'none' || !hasTag(terms, 'unknown')),
  );
  if (isStatement(terms)) {
    return (
      hasThreshold &&
      hasTag(terms, 'price', 'odds', 'topPrize', 'return', 'score', 'sold', 'left', 'money')
    );
  }
  const contentTerms = omitTerms(terms, ...GAME_NOUNS, 'connector', 'any', 'auxiliary');
  return (
    hasThreshold ||
    hasSequence(
      contentTerms,
      [...NEGATIONS, 'only'],
      ['gameName', 'quantity', 'new', 'it', ...CLOSE_TAGS],
    ) ||
    (hasTag(terms, 'only', ...NEGATIONS) &&
      hasSequence(terms, ['unknown', 'new', 'quantity'], ['games', 'tickets', 'only']))
  );
}

/**
 * Returns true for a clause without a question word that still belongs to the question, such as
 * "in Houston", and false for a remark such as "store closes in ten minutes".
 */
export function isConstraint(terms: readonly Term[]): boolean {
  const constraintCount = terms.filter((term) => constrainsAnswer(term, terms)).length;
  return (
    isRestriction(terms) ||
    (hasSequence(terms.slice(0, 2), ['but'], ['topPrize']) && !hasTag(terms, 'unknown')) ||
    (!isStatement(terms) && constraintCount > filterTerms(terms, 'unknown').length)
  );
}
