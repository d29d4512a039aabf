import { MAX_TICKET_PRICE } from '../terms/composeQuantities';
import { PRIZE_NOUNS } from '../terms/tagGroups';
import { areAdjacent, isTagged, type Tag, type Term, type TermOf } from '../terms/term';

/** No game has this many top prizes, so a larger number beside "top prize" is its amount. */
const MAX_TOP_PRIZE_COUNT = 19_999;

export const THRESHOLD_NOUNS: Tag[] = [
  'money',
  'return',
  'score',
  'valueRatio',
  'pack',
  'guarantee',
];
export const WIN_VERBS: Tag[] = ['win', 'claimed', 'maxWin', 'sold'];
const HEAD_NOUNS: Tag[] = [
  ...THRESHOLD_NOUNS,
  ...PRIZE_NOUNS,
  ...WIN_VERBS,
  'odds',
  'price',
  'spend',
];
const HEAD_BARRIERS: Tag[] = [
  'comma',
  'and',
  'but',
  'which',
  'quantity',
  'game',
  'games',
  'ticket',
];

export interface Surroundings {
  quantity: TermOf<'quantity'>;
  isMoney: boolean;
  /** True when every value is one that a ticket could cost. */
  isPriceSized: boolean;
  /** True for a number with no unit and no comparator. */
  isBare: boolean;
  previous: Term | undefined;
  next: Term | undefined;
  /** The noun that the quantity qualifies: "prizes" in "$500 Cowboys prizes". */
  noun: Term | undefined;
  /** The nearest earlier noun or verb of the same phrase: "jackpot" in "jackpot over $1M". */
  head: Term | undefined;
  terms: readonly Term[];
}

function findNoun(quantity: Term, laterTerms: readonly Term[]): Term | undefined {
  const [next] = laterTerms;
  // "$100 on a ticket" and "$500 on Cowboys" qualify no noun.
  const isDetached =
    !areAdjacent(quantity, next) && ['on', 'for', 'from', 'off'].includes(next?.previousWord ?? '');
  return isDetached
    ? undefined
    : laterTerms.find((term) => !isTagged(term, 'gameName', 'new', 'total', 'overall'));
}

export function describeSurroundings(
  quantity: TermOf<'quantity'>,
  terms: readonly Term[],
): Surroundings {
  const index = terms.indexOf(quantity);
  const { values, unit, comparator } = quantity;
  const head = terms
    .slice(0, index)
    .findLast((term) => isTagged(term, ...HEAD_NOUNS, ...HEAD_BARRIERS));
  return {
    quantity,
    isMoney: unit === 'dollars' || unit === 'scaled' || Math.max(...values) > MAX_TOP_PRIZE_COUNT,
    isPriceSized: values.every((value) => value >= 1 && value <= MAX_TICKET_PRICE),
    isBare: unit === 'none' && comparator === null,
    previous: terms[index - 1],
    next: terms[index + 1],
    noun: findNoun(quantity, terms.slice(index + 1)),
    head: isTagged(head, ...HEAD_NOUNS) ? head : undefined,
    terms,
  };
}
