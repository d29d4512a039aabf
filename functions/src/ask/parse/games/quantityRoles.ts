import { PRICE_POINTS, SILVER_INCLUDED_PRICE } from '@prizetally/domain/access';
import { MAX_TICKET_PRICE } from '../terms/composeQuantities';
import { GAME_NOUNS, PRIZE_NOUNS, STORE_NOUNS, SUPERLATIVES } from '../terms/tagGroups';
import {
  areAdjacent,
  filterTerms,
  hasTag,
  isTagged,
  type Tag,
  type Term,
  type TermOf,
} from '../terms/term';

/** A `threshold` belongs to the nearest metric of its unit. */
export type QuantityRole = 'price' | 'prizeAmount' | 'topPrizeAmount' | 'limit' | 'threshold';

const TICKET_PRICES = [SILVER_INCLUDED_PRICE, ...PRICE_POINTS];
const MAX_LIMIT = 25;
/** No game has this many top prizes, so a larger number beside "top prize" is its amount. */
const MAX_TOP_PRIZE_COUNT = 19_999;

const THRESHOLD_NOUNS: Tag[] = ['money', 'return', 'score', 'valueRatio', 'pack', 'guarantee'];
const WIN_VERBS: Tag[] = ['win', 'claimed', 'maxWin', 'sold'];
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

interface Surroundings {
  quantity: TermOf<'quantity'>;
  isMoney: boolean;
  /** True when every value is one that a ticket could cost. */
  isPriceSized: boolean;
  /** True for a number with no unit and no comparator. */
  isBare: boolean;
  previous: Term | undefined;
  /** The noun that the quantity qualifies: "prizes" in "$500 Cowboys prizes". */
  noun: Term | undefined;
  /** The nearest earlier noun or verb of the same phrase: "jackpot" in "jackpot over $1M". */
  head: Term | undefined;
  terms: readonly Term[];
}

/** The first rule that applies gives the role. Each comment is an example. */
const ROLE_RULES: [QuantityRole, (surroundings: Surroundings) => boolean][] = [
  // 1 in 4; 80%; 0.75
  [
    'threshold',
    ({ quantity }) =>
      ['odds', 'percent', 'cents', 'ordinal'].includes(quantity.unit) ||
      Math.max(...quantity.values) < 1,
  ],
  // top 3; the 3 newest; 3 stores
  [
    'limit',
    ({ quantity, isBare, previous, noun }) =>
      isBare &&
      Math.max(...quantity.values) <= MAX_LIMIT &&
      ((isTagged(previous, ...SUPERLATIVES) && areAdjacent(previous, quantity)) ||
        isTagged(noun, ...SUPERLATIVES, ...STORE_NOUNS, 'city') ||
        (isTagged(noun, 'games', 'tickets') &&
          isTagged(previous, 'request', 'which', 'auxiliary'))),
  ],
  // a $200K top prize; a jackpot over $1M
  [
    'topPrizeAmount',
    ({ isMoney, isPriceSized, noun, head }) =>
      isMoney &&
      !isPriceSized &&
      (isTagged(noun, 'topPrize') ||
        (isTagged(head, 'topPrize') && !isTagged(noun, 'prize', 'money'))),
  ],
  // $500 prizes; how many 500s; how many $50 ones on Cowboys
  [
    'prizeAmount',
    ({ quantity, isMoney, isBare, previous, noun, terms }) =>
      (isTagged(noun, 'prize') && (isMoney || (isBare && Math.min(...quantity.values) > 1))) ||
      (isTagged(previous, 'howMany') &&
        hasTag(terms, 'gameName', 'selection', 'it', 'thisGame') &&
        hasTag(terms, 'left', 'claimed') &&
        !isTagged(noun, 'tickets', 'topPrize') &&
        noun?.text !== 'games'),
  ],
  // Cowboys $100 odds, where Cowboys does not cost $100
  [
    'prizeAmount',
    ({ quantity, isMoney, noun, head, terms }) =>
      isMoney &&
      hasTag(terms, 'odds', 'left', 'howMany') &&
      !isTagged(noun, ...GAME_NOUNS) &&
      !isTagged(head, 'price', 'spend') &&
      filterTerms(terms, 'gameName').some(
        (name) =>
          !areAdjacent(quantity, name) &&
          name.exactGames.length > 0 &&
          name.exactGames.every(({ price }) => !quantity.values.includes(price)),
      ),
  ],
  // $5 games; costs under $10
  [
    'price',
    ({ isPriceSized, isMoney, noun, head, terms }) =>
      (isPriceSized &&
        isTagged(noun, ...GAME_NOUNS, 'price') &&
        (isMoney || !hasTag(terms, 'pack'))) ||
      (isTagged(head, 'price', 'spend') && !hasTag(terms, 'pack') && isPriceSized),
  ],
  // over $50M in prize money; a score above 80; 3 top prizes; 1 million tickets
  [
    'threshold',
    ({ quantity, isMoney, isPriceSized, noun, head }) =>
      (isTagged(noun, 'tickets') && quantity.unit !== 'dollars') ||
      ((isTagged(noun, ...THRESHOLD_NOUNS) || isTagged(head, ...THRESHOLD_NOUNS)) &&
        !(isMoney && isPriceSized)) ||
      (quantity.unit === 'none' && !isMoney && isTagged(noun, ...PRIZE_NOUNS, 'quantity', 'left')),
  ],
  // win $100 or more; odds of $50; a million up for grabs
  [
    'prizeAmount',
    ({ quantity, isMoney, isBare, isPriceSized, head, terms }) =>
      (isTagged(head, ...WIN_VERBS, 'prize') &&
        !['for', 'on', 'at'].includes(quantity.previousWord) &&
        !hasTag(terms, 'highest')) ||
      (isTagged(head, 'odds') &&
        (isMoney || !isPriceSized) &&
        (/^(of|get|getting)$/.test(quantity.previousWord) ||
          (quantity.previousWord === 'at' && head?.text !== 'odds'))) ||
      (!isPriceSized && (isMoney || isBare || quantity.unit === 'plural')),
  ],
  // under $10; the 20s; best odds 5
  [
    'price',
    ({ quantity, isMoney, isBare, isPriceSized, head }) =>
      isPriceSized &&
      (isMoney ||
        quantity.unit === 'plural' ||
        ((isBare || (!head && Math.max(...quantity.values) > 1)) &&
          quantity.values.every((value) => TICKET_PRICES.includes(value)))),
  ],
];

function findNoun(quantity: Term, laterTerms: readonly Term[]): Term | undefined {
  const [next] = laterTerms;
  // "$100 on a ticket" and "$500 on Cowboys" qualify no noun.
  const isDetached =
    !areAdjacent(quantity, next) && ['on', 'for'].includes(next?.previousWord ?? '');
  return isDetached
    ? undefined
    : laterTerms.find((term) => !isTagged(term, 'gameName', 'new', 'total', 'overall'));
}

function describeSurroundings(quantity: TermOf<'quantity'>, terms: readonly Term[]): Surroundings {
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
    noun: findNoun(quantity, terms.slice(index + 1)),
    head: isTagged(head, ...HEAD_NOUNS) ? head : undefined,
    terms,
  };
}

/** `term` is an element of `terms`. */
export function getQuantityRole(term: Term, terms: readonly Term[]): QuantityRole {
  if (term.tag !== 'quantity') return 'threshold';
  const surroundings = describeSurroundings(term, terms);
  return ROLE_RULES.find(([, applies]) => applies(surroundings))?.[0] ?? 'threshold';
}

export function filterQuantities(
  terms: readonly Term[],
  ...roles: QuantityRole[]
): TermOf<'quantity'>[] {
  return filterTerms(terms, 'quantity').filter((term) =>
    roles.includes(getQuantityRole(term, terms)),
  );
}
