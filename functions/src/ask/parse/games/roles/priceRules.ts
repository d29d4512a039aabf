import { TICKET_PRICES } from '../../terms/composeQuantities';
import { GAME_NOUNS, PRIZE_NOUNS, SUPERLATIVES } from '../../terms/tagGroups';
import { areAdjacent, filterTerms, hasTag, isTagged } from '../../terms/term';
import type { Surroundings } from '../quantitySurroundings';

/** The prices that exceed the row count of a list, and so are unlikely as its limit. */
const UNAMBIGUOUS_PRICES = TICKET_PRICES.filter((price) => price >= 10);
const LIMIT_WORDS = ['top', 'bottom', 'last', 'latest', '1th'];

function hasOtherPrice({ quantity, terms }: Surroundings): boolean {
  return filterTerms(terms, 'quantity').some(
    (other) =>
      other !== quantity &&
      !other.comparator &&
      ['dollars', 'plural'].includes(other.unit) &&
      other.values.every((value) => TICKET_PRICES.includes(value)),
  );
}

/** "the newest twenty", but not "the top twenty" or "the newest twenty games" */
export function isRankedPrice(surroundings: Surroundings): boolean {
  const { quantity, isBare, previous, noun } = surroundings;
  return (
    isBare &&
    quantity.values.every((value) => UNAMBIGUOUS_PRICES.includes(value)) &&
    isTagged(previous, ...SUPERLATIVES) &&
    !LIMIT_WORDS.includes(quantity.previousWord) &&
    !isTagged(noun, 'games', 'tickets', 'stores', 'city', 'quantity', ...PRIZE_NOUNS) &&
    !hasOtherPrice(surroundings)
  );
}

/** A price can stand for its ticket: "which fifty", "on a 20", "the highest scoring twenty". */
export function isPriceAsNoun({ quantity, isBare, previous, next, terms }: Surroundings): boolean {
  if (!isBare || !quantity.values.every((value) => TICKET_PRICES.includes(value))) return false;
  // "which ten most often pays"
  const precedesAdverb = next?.tag === 'most' && isTagged(terms[terms.indexOf(next) + 1], 'odds');
  const isCount =
    !precedesAdverb &&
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
  const followsRanking =
    isTagged(previous, 'return', 'score') &&
    areAdjacent(previous, quantity) &&
    isTagged(terms[terms.indexOf(quantity) - 2], ...SUPERLATIVES);
  return (
    followsRanking ||
    ['which', 'what'].includes(previousWord) ||
    (previousWord === 'any' &&
      !isTagged(next, 'left', 'still', 'claimed') &&
      !hasTag(terms, 'gameName')) ||
    (['scoring', 'rated', 'paying', 'recent'].includes(previousWord) &&
      hasTag(terms, ...SUPERLATIVES))
  );
}

/** "$5 games", "costs under $10". With a pack, "50 tickets" is its size. */
export function isStatedPrice({ isPriceSized, isMoney, noun, head, terms }: Surroundings): boolean {
  if (!isPriceSized) return false;
  const qualifiesGame = isTagged(noun, ...GAME_NOUNS, 'price');
  return hasTag(terms, 'pack')
    ? qualifiesGame && isMoney
    : qualifiesGame || isTagged(head, 'price', 'spend');
}

/** "under $10", "the 20s", "best odds 5", but not "5 minutes" */
export function isImpliedPrice(surroundings: Surroundings): boolean {
  const { quantity, isMoney, isBare, isPriceSized, head, noun } = surroundings;
  const { unit, values } = quantity;
  if (isMoney || unit === 'plural') return isPriceSized;
  if (noun?.tag === 'unknown' && noun.text.endsWith('s') && areAdjacent(quantity, noun))
    return false;
  const standsAlone =
    (isBare && quantity.previousWord !== 'than') ||
    (!head && Math.max(...values) > 1 && !hasOtherPrice(surroundings));
  return standsAlone && values.every((value) => TICKET_PRICES.includes(value));
}

/** "tickets under $2", "all the tens" */
export function isPriceOfGames({
  quantity,
  isMoney,
  isPriceSized,
  previous,
  terms,
}: Surroundings): boolean {
  if (!isPriceSized) return false;
  if (quantity.unit === 'plural')
    return quantity.article === 'the' && quantity.previousWord === 'all';
  return (
    isMoney &&
    isTagged(previous, 'tickets') &&
    areAdjacent(previous, quantity) &&
    !hasTag(terms, 'pack')
  );
}

/** "the $10 Mega Loteria" */
export function isPriceOfName({ quantity, isMoney, next }: Surroundings): boolean {
  if (!isMoney || quantity.article !== 'the' || next?.tag !== 'gameName') return false;
  return (
    areAdjacent(quantity, next) &&
    next.familyGames.some(({ price }) => quantity.values.includes(price))
  );
}
