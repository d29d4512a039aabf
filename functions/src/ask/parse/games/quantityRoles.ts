import { TICKET_PRICES } from '../terms/composeQuantities';
import { GAME_NOUNS, PRIZE_NOUNS, STORE_NOUNS, SUPERLATIVES } from '../terms/tagGroups';
import {
  areAdjacent,
  filterTerms,
  hasTag,
  isTagged,
  omitTerms,
  type Term,
  type TermOf,
} from '../terms/term';
import {
  describeSurroundings,
  THRESHOLD_NOUNS,
  WIN_VERBS,
  type Surroundings,
} from './quantitySurroundings';

/** A `threshold` belongs to the nearest metric of its unit. */
type QuantityRole = 'price' | 'prizeAmount' | 'topPrizeAmount' | 'limit' | 'threshold';

const MAX_LIMIT = 25;

/** "1 in 4", "80%", "0.75" */
function hasMetricUnit({ quantity: { unit, values } }: Surroundings): boolean {
  return ['odds', 'percent', 'cents', 'ordinal'].includes(unit) || Math.max(...values) < 1;
}

/** A price can stand for its ticket: "which fifty", "on a 20", "the highest scoring twenty". */
function isTicketNickname({ quantity, isBare, terms }: Surroundings): boolean {
  if (!isBare || !quantity.values.every((value) => TICKET_PRICES.includes(value))) return false;
  const next = terms[terms.indexOf(quantity) + 1];
  const isCount =
    areAdjacent(quantity, next) &&
    (isTagged(
      next,
      'games',
      'tickets',
      'stores',
      'city',
      'quantity',
      'gameName',
      ...PRIZE_NOUNS,
      ...SUPERLATIVES,
    ) ||
      ['have', 'are', 'score'].includes(next?.text ?? ''));
  if (isCount) return false;
  const { article, previousWord } = quantity;
  if (article === 'a')
    return ['on', 'for'].includes(previousWord) && !hasTag(terms, 'gameName', 'selection');
  return (
    ['which', 'what'].includes(previousWord) ||
    (['scoring', 'rated', 'paying', 'recent'].includes(previousWord) &&
      hasTag(terms, ...SUPERLATIVES))
  );
}

/** "top 3", "the 3 newest", "show 3 games" */
function isResultCount({ quantity, isBare, previous, noun, terms }: Surroundings): boolean {
  if (!isBare || Math.max(...quantity.values) > MAX_LIMIT) return false;
  const followsSuperlative = isTagged(previous, ...SUPERLATIVES) && areAdjacent(previous, quantity);
  const precedesPrice =
    (quantity.article === 'the' || !previous) &&
    noun?.tag === 'quantity' &&
    noun.unit === 'dollars';
  const isRequested =
    isTagged(noun, 'games', 'tickets') &&
    (previous
      ? isTagged(previous, 'request', 'which', 'what', 'auxiliary')
      : hasTag(terms, ...SUPERLATIVES) && noun?.tag === 'games');
  return (
    followsSuperlative ||
    isRequested ||
    precedesPrice ||
    isTagged(noun, ...SUPERLATIVES, ...STORE_NOUNS, 'city')
  );
}

/** "a $200K top prize", "a jackpot over $1M", "jackpot odds of the $1M games" */
function isBesideTopPrize({ isMoney, isPriceSized, noun, head, terms }: Surroundings): boolean {
  if (!isMoney || isPriceSized || isTagged(noun, 'prize', 'money')) return false;
  const describesGame =
    hasTag(terms, 'topPrize') && (isTagged(noun, 'games') || head?.text === 'paying');
  return describesGame || isTagged(noun, 'topPrize') || isTagged(head, 'topPrize');
}

/** "$500 prizes", "500 winners" */
function isBeforePrize({ quantity, isMoney, isBare, noun }: Surroundings): boolean {
  return isTagged(noun, 'prize') && (isMoney || (isBare && Math.min(...quantity.values) > 1));
}

/** "how many 50s are left on it" */
function isCountedInGame({ previous, noun, terms }: Surroundings): boolean {
  if (
    !isTagged(previous, 'howMany') ||
    isTagged(noun, 'tickets', 'topPrize') ||
    noun?.text === 'games'
  )
    return false;
  return (
    hasTag(terms, 'gameName', 'selection', 'it', 'thisGame') &&
    hasTag(terms, 'left', 'still', 'claimed')
  );
}

/** "Cowboys $100 odds", where Cowboys does not cost $100 */
function isNotGamePrice({ quantity, isMoney, noun, head, terms }: Surroundings): boolean {
  const isAmount = isMoney || (quantity.comparator === 'orMore' && head?.tag === 'odds');
  if (!isAmount || isTagged(noun, ...GAME_NOUNS) || isTagged(head, 'price', 'spend')) return false;
  const prices = filterTerms(terms, 'gameName')
    .filter((name) => !areAdjacent(quantity, name))
    .flatMap(({ exactGames }) => exactGames.map((game) => game.price));
  const isOtherAmount =
    prices.length > 0 && !prices.some((price) => quantity.values.includes(price));
  return isOtherAmount && hasTag(terms, 'odds', 'left', 'howMany');
}

/** "$5 games", "costs under $10". With a pack, "50 tickets" is its size. */
function isStatedPrice({ isPriceSized, isMoney, noun, head, terms }: Surroundings): boolean {
  if (!isPriceSized) return false;
  const qualifiesGame = isTagged(noun, ...GAME_NOUNS, 'price');
  return hasTag(terms, 'pack')
    ? qualifiesGame && isMoney
    : qualifiesGame || isTagged(head, 'price', 'spend');
}

/** "over $50M in prize money", "a score above 80" */
function isBesideMetric({ quantity, isMoney, isPriceSized, noun, head }: Surroundings): boolean {
  const isPriceWording =
    isMoney ||
    (quantity.unit === 'plural' && (quantity.previousWord !== 'in' || head?.tag !== 'score'));
  return (
    !(isPriceWording && isPriceSized) &&
    [noun, head].some((term) => isTagged(term, ...THRESHOLD_NOUNS))
  );
}

/** "3 top prizes", "1 million tickets", "2 of them" */
function isItemCount({
  quantity: { unit, previousWord },
  isMoney,
  noun,
  previous,
}: Surroundings): boolean {
  if (isTagged(noun, 'tickets')) return unit !== 'dollars';
  // "games of 20" states a price.
  if (previousWord === 'of' && isTagged(previous, ...GAME_NOUNS)) return false;
  return (
    unit === 'none' &&
    !isMoney &&
    isTagged(noun, ...PRIZE_NOUNS, 'quantity', 'left', 'still', 'those')
  );
}

/** "win $100", but not "win on $5" */
function isAmountWon({ quantity, head, terms }: Surroundings): boolean {
  const isObject =
    head?.text === 'hits' || !['for', 'on', 'at', 'off', 'from'].includes(quantity.previousWord);
  return isObject && isTagged(head, ...WIN_VERBS, 'prize') && !hasTag(terms, 'highest');
}

/** "odds of $50" and "a shot at $50", but not "best odds at $50" or "best odds of the $50s" */
function isObjectOfOdds({
  quantity: { previousWord, article },
  isMoney,
  isPriceSized,
  head,
  terms,
}: Surroundings): boolean {
  const isPricePoint = !isMoney || (article === 'the' && hasTag(terms, ...SUPERLATIVES));
  if (head?.tag !== 'odds' || (isPriceSized && isPricePoint)) return false;
  return previousWord === 'at'
    ? head.text !== 'odds'
    : ['of', 'get', 'getting', 'gives'].includes(previousWord);
}

/** "a million up for grabs" */
function isAboveEveryPrice({ quantity, isMoney, isBare, isPriceSized }: Surroundings): boolean {
  return !isPriceSized && (isMoney || isBare || quantity.unit === 'plural');
}

/** "under $10", "the 20s", "best odds 5", but not "5 minutes" */
function isImpliedPrice({
  quantity,
  isMoney,
  isBare,
  isPriceSized,
  head,
  noun,
}: Surroundings): boolean {
  const { unit, values } = quantity;
  if (isMoney || unit === 'plural') return isPriceSized;
  if (noun?.tag === 'unknown' && noun.text.endsWith('s') && areAdjacent(quantity, noun))
    return false;
  const standsAlone = isBare || (!head && Math.max(...values) > 1);
  return standsAlone && values.every((value) => TICKET_PRICES.includes(value));
}

/** The first rule that applies gives the role. */
const ROLE_RULES: [(surroundings: Surroundings) => boolean, QuantityRole][] = [
  [hasMetricUnit, 'threshold'],
  [isTicketNickname, 'price'],
  [isResultCount, 'limit'],
  [isBesideTopPrize, 'topPrizeAmount'],
  [isBeforePrize, 'prizeAmount'],
  [isCountedInGame, 'prizeAmount'],
  [isNotGamePrice, 'prizeAmount'],
  [isStatedPrice, 'price'],
  [isBesideMetric, 'threshold'],
  [isItemCount, 'threshold'],
  [isAmountWon, 'prizeAmount'],
  [isObjectOfOdds, 'prizeAmount'],
  [isAboveEveryPrice, 'prizeAmount'],
  [isImpliedPrice, 'price'],
];

/** `term` is an element of `terms`. */
export function getQuantityRole(term: Term, terms: readonly Term[]): QuantityRole {
  if (term.tag !== 'quantity') return 'threshold';
  // In "over 2 but under 6 top prizes", both bounds share the noun.
  const [conjunction, bound] = omitTerms(terms.slice(terms.indexOf(term) + 1), 'comma');
  const areBounds = [term, bound].every(
    (part) => part?.tag === 'quantity' && part.unit === 'none' && part.comparator,
  );
  const surroundings = describeSurroundings(term, terms);
  if (bound && areBounds && !surroundings.head && isTagged(conjunction, 'and', 'but'))
    return getQuantityRole(bound, terms);
  return ROLE_RULES.find(([applies]) => applies(surroundings))?.[1] ?? 'threshold';
}

export function filterQuantities(
  terms: readonly Term[],
  ...roles: QuantityRole[]
): TermOf<'quantity'>[] {
  return filterTerms(terms, 'quantity').filter((term) =>
    roles.includes(getQuantityRole(term, terms)),
  );
}
