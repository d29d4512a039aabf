import { MAX_TICKET_PRICE } from '../composeQuantities';
import { PRIZE_NOUNS, PRIZE_STATES, PUNCTUATION, SUPERLATIVES } from '../tagGroups';
import {
  areAdjacent,
  hasSequence,
  hasTag,
  isTagged,
  omitTerms,
  type Tag,
  type Term,
} from '../term';
import {
  isAmount,
  isDirectlyAfter,
  isDirectlyBefore,
  type Neighbors,
  type SenseRule,
} from './senseRule';

const TOP_PRIZE_MODIFIERS: Tag[] = [
  'quantity',
  'orMore',
  'gameName',
  'newest',
  'exactly',
  'all',
  'it',
  'printed',
  'onSale',
  'highest',
  'lowest',
];

/** Returns true when `terms` end in a number that limits no ticket price: "zero", "$1M", "at least 2". */
function isNoPriceLimit(terms: readonly Term[]): boolean {
  const quantity = terms.at(-1);
  return (
    quantity?.tag === 'quantity' &&
    (quantity.values.every((value) => value === 0 || value > MAX_TICKET_PRICE) ||
      isTagged(terms.at(-2), 'atLeast', 'above', 'exactly'))
  );
}

/** Returns true when the term modifies no word after it. */
function endsPhrase(neighbors: Neighbors): boolean {
  return (
    !areAdjacent(neighbors.term, neighbors.next) ||
    isDirectlyBefore(neighbors, ...PUNCTUATION, 'auxiliary', 'and', 'or', 'only', 'period')
  );
}

/** "the latest jackpot claim", "the $1M claim in Waco" */
function isPastClaim(neighbors: Neighbors): boolean {
  const { earlierTerms, laterTerms } = neighbors;
  if (hasTag([...earlierTerms, ...laterTerms], 'deadline', 'lastDay')) return false;
  return (
    isDirectlyAfter(neighbors, 'topPrize') ||
    (isDirectlyAfter(neighbors, 'quantity', 'orMore') && hasTag(laterTerms, 'location', 'period'))
  );
}

/** The words that can name a prize or its state. */
export const PRIZE_SENSE_RULES: SenseRule[] = [
  // "3 tops left", but not "$10 tops" or "tops the list"
  {
    pattern: /^tops$/,
    tag: 'topPrize',
    applies: ({ term, previous, next, earlierTerms }) =>
      !(next?.article === 'the' && next.previousWord === 'tops') &&
      !isTagged(next, 'those') &&
      (!isTagged(previous, 'quantity') ||
        !areAdjacent(previous, term) ||
        isNoPriceLimit(earlierTerms) ||
        isTagged(next, ...PRIZE_STATES, 'atLeast')),
  },
  // "with a top still left", "lost a top on Monday"
  {
    pattern: /^top$/,
    tag: 'topPrize',
    applies: ({ term, previous, next }) =>
      isTagged(next, ...PRIZE_STATES) ||
      ['is', 'still out'].includes(next?.text ?? '') ||
      (!areAdjacent(term, next) && (term.article === 'a' || isTagged(previous, 'left'))),
  },
  // "its last top", "a $2M top", "the Cowboys top count"
  {
    pattern: /^top$/,
    tag: 'topPrize',
    applies: (neighbors) =>
      neighbors.next?.text === 'count' ||
      (endsPhrase(neighbors) &&
        (isDirectlyAfter(neighbors, ...TOP_PRIZE_MODIFIERS) ||
          (neighbors.term.article === 'the' && isTagged(neighbors.previous, 'odds', 'win')))),
  },
  // "odds of the grand", but not "Grand Canyon"
  {
    pattern: /^grand$/,
    tag: 'topPrize',
    applies: (neighbors) => !isDirectlyBefore(neighbors, 'unknown'),
  },
  // "the odds of the max win"
  {
    pattern: /^max(imum)? wins?$/,
    tag: 'topPrize',
    applies: ({ earlierTerms, next }) =>
      hasTag(earlierTerms, 'odds', 'howMany') || isTagged(next, 'odds'),
  },
  // "the biggest hit still left"
  { pattern: /^hit$/, tag: 'prize', applies: ({ previous }) => isTagged(previous, 'highest') },
  // "the big prizes are all used up"
  {
    pattern: /^(used up|finish|finished|sold out)$/,
    tag: 'gone',
    applies: ({ previous, earlierTerms }) =>
      isTagged(previous, 'auxiliary', 'all') &&
      isTagged(omitTerms(earlierTerms, 'auxiliary', 'all').at(-1), 'topPrize'),
  },
  // A game that gets pulled closes; a top prize that gets pulled is claimed.
  {
    pattern: /^g[eo]t pulled$/,
    tag: 'claimed',
    applies: ({ previous }) => isTagged(previous, 'topPrize'),
  },
  {
    pattern: /^pulled$/,
    tag: 'closed',
    applies: ({ previous, earlierTerms, laterTerms }) =>
      isTagged(previous, 'it', 'thisGame', 'gameName') &&
      !hasTag([...earlierTerms, ...laterTerms], ...PRIZE_NOUNS, 'quantity'),
  },
  // "count everything $5,000 and up"
  {
    pattern: /^everything$/,
    tag: 'prize',
    applies: ({ previous, next }) => isTagged(previous, 'howMany') && isAmount(next),
  },
  // "dropped a top prize"
  {
    pattern: /^(drop|drops|dropped|(used|sold|burned|ran|run) (up|out|through))$/,
    tag: 'gone',
    applies: ({ previous, laterTerms }) =>
      !isTagged(previous, 'quantity', ...SUPERLATIVES) &&
      (previous?.text === 'count' || isTagged(omitTerms(laterTerms, 'it', 'all')[0], 'topPrize')),
  },
  // "how much cash"
  { pattern: /^cash$/, tag: 'money', applies: ({ previous }) => isTagged(previous, 'howMuch') },
  // "the sum of the prizes left"
  {
    pattern: /^(sum|(add|adds) up)$/,
    tag: 'money',
    applies: ({ earlierTerms, laterTerms }) => {
      const terms = [...earlierTerms, ...laterTerms];
      return hasTag(terms, 'prize') && !hasSequence(terms, ['quantity'], ['prize']);
    },
  },
  // "$100 hits still unclaimed"
  {
    pattern: /^(hits|cashes)$/,
    tag: 'prize',
    applies: (neighbors) =>
      isDirectlyAfter(neighbors, 'quantity') &&
      isTagged(omitTerms(neighbors.laterTerms, 'auxiliary')[0], 'left', 'still'),
  },
  // "the highest amount remaining", but not "the highest amount of tickets"
  {
    pattern: /^amount$/,
    tag: 'prize',
    applies: ({ earlierTerms, next, laterTerms }) =>
      isTagged(omitTerms(earlierTerms, 'left').at(-1), 'highest') &&
      next?.previousWord !== 'of' &&
      !hasTag(laterTerms, 'money', 'return', ...PRIZE_NOUNS),
  },
  // "the biggest prize still out", "a live jackpot"
  {
    pattern: /^(still (out|around)|live|open)$/,
    tag: 'left',
    applies: (neighbors) =>
      isDirectlyBefore(neighbors, ...PRIZE_NOUNS) ||
      isTagged(
        omitTerms(neighbors.earlierTerms, 'auxiliary', 'connector', 'still').at(-1),
        ...PRIZE_NOUNS,
      ),
  },
  { pattern: /^claim$/, tag: 'claimed', applies: isPastClaim },
  // "did any jackpots fall on Monday"
  {
    pattern: /^fall$/,
    tag: 'claimed',
    applies: ({ term, earlierTerms, next }) =>
      term.tag === 'vaguePeriod' && hasTag(earlierTerms, 'topPrize') && isTagged(next, 'period'),
  },
  // "has the count moved"
  {
    pattern: /^(move|moved)$/,
    tag: 'change',
    applies: ({ previous }) => previous?.text === 'count',
  },
];
