import { filterTerms, hasTag, isTagged, omitTerms, type Term, type TermOf } from '../terms/term';
import { describeSurroundings, THRESHOLD_NOUNS, type Surroundings } from './quantitySurroundings';
import { isGameCount, isItemCount, isResultCount } from './roles/countRules';
import { isAmountPaidOut, isObjectOfOdds, isPrizeOfOdds } from './roles/oddsRules';
import {
  isImpliedPrice,
  isPriceOfGames,
  isPriceOfName,
  isRankedPrice,
  isStatedPrice,
  isPriceAsNoun,
} from './roles/priceRules';
import {
  isAboveEveryPrice,
  isAmountWon,
  isBeforePrize,
  isBesideTopPrize,
  isCountedInGame,
  isCountedPrize,
  isNotGamePrice,
} from './roles/prizeRules';

/** A `threshold` belongs to the nearest metric of its unit. */
type QuantityRole = 'price' | 'prizeAmount' | 'topPrizeAmount' | 'limit' | 'rateUnit' | 'threshold';

/** No prize is larger, so a bound of this size is on prize money. */
const MIN_UNAMBIGUOUS_TOTAL = 10_000_000;

/** "1 in 4", "80%", "0.75" */
function hasMetricUnit({ quantity: { unit, values } }: Surroundings): boolean {
  return ['odds', 'percent', 'cents', 'ordinal'].includes(unit) || Math.max(...values) < 1;
}

/** "over $50M in prize money", "a score above 80", "a return above $1" */
function isBesideMetric({ quantity, isMoney, isPriceSized, noun, head }: Surroundings): boolean {
  const exceedsOneDollar = quantity.comparator === 'above' && Math.max(...quantity.values) === 1;
  if (exceedsOneDollar && head?.tag === 'return' && head.end === quantity.start) return true;
  const isPriceWording =
    isMoney ||
    (quantity.unit === 'plural' && (quantity.previousWord !== 'in' || head?.tag !== 'score'));
  return (
    !(isPriceWording && isPriceSized) &&
    [noun, head].some((term) => isTagged(term, ...THRESHOLD_NOUNS))
  );
}

/** "75 cents a dollar", "return/dollar" */
function isRateUnit({ quantity, previous, noun }: Surroundings): boolean {
  if (!/^(\$1|dollar)$/.test(quantity.text) || isTagged(noun, 'game', 'games', 'ticket', 'tickets'))
    return false;
  if (previous?.tag === 'quantity') return previous.unit === 'cents';
  return previous?.tag === 'return' && quantity.text === 'dollar' && quantity.article === '';
}

/** "over $75M unclaimed in total", "over $30M in unclaimed prizes", "under 4 million unsold" */
function isGameTotal({ quantity, isPriceSized, next, head, terms }: Surroundings): boolean {
  if (isPriceSized || !quantity.comparator) return false;
  const isSum =
    isTagged(next, 'total', 'left') && hasTag(terms, 'total') && !hasTag(terms, 'howMany', 'prize');
  const isValue =
    quantity.unit === 'dollars' &&
    next?.tag === 'left' &&
    (next.previousWord === 'in' ||
      (!head && Math.min(...quantity.values) >= MIN_UNAMBIGUOUS_TOTAL));
  return isSum || isValue || (next?.text === 'unsold' && quantity.unit !== 'dollars');
}

/** "the biggest prize left is under $10,000", "a bigger prize than $5 million" */
function boundsLargestPrize({ quantity, isPriceSized, head, terms }: Surroundings): boolean {
  if (isPriceSized || head?.tag !== 'prize' || !['is', 'than'].includes(quantity.previousWord))
    return false;
  return isTagged(
    omitTerms(terms.slice(0, terms.indexOf(head)), 'left').at(-1),
    'highest',
    'larger',
  );
}

/** The first rule that applies gives the role. */
const ROLE_RULES: [(surroundings: Surroundings) => boolean, QuantityRole][] = [
  [hasMetricUnit, 'threshold'],
  [isRateUnit, 'rateUnit'],
  [isGameCount, 'limit'],
  [isPriceAsNoun, 'price'],
  [isRankedPrice, 'price'],
  [isResultCount, 'limit'],
  [isBesideTopPrize, 'topPrizeAmount'],
  [isBeforePrize, 'prizeAmount'],
  [isCountedPrize, 'prizeAmount'],
  [isPriceOfName, 'price'],
  [isCountedInGame, 'prizeAmount'],
  [isNotGamePrice, 'prizeAmount'],
  [isAmountPaidOut, 'prizeAmount'],
  [isPrizeOfOdds, 'prizeAmount'],
  [isStatedPrice, 'price'],
  [isPriceOfGames, 'price'],
  [isGameTotal, 'threshold'],
  [boundsLargestPrize, 'threshold'],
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
