import { GAME_NOUNS, PRIZE_NOUNS, STORE_NOUNS, SUPERLATIVES } from '../../terms/tagGroups';
import { areAdjacent, hasTag, isTagged } from '../../terms/term';
import type { Surroundings } from '../quantitySurroundings';

const MAX_LIMIT = 25;

/** "top 3", "the 3 newest", "show 3 games" */
export function isResultCount({ quantity, isBare, previous, noun, terms }: Surroundings): boolean {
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

/** "3 top prizes", "1 million tickets", "2 of them" */
export function isItemCount({
  quantity: { unit, previousWord },
  isMoney,
  noun,
  previous,
}: Surroundings): boolean {
  if (isTagged(noun, 'tickets')) return unit !== 'dollars';
  // "any 5 better than 1 in 4"
  if (noun?.tag === 'quantity' && noun.unit === 'odds') return false;
  // "games of 20" states a price.
  if (previousWord === 'of' && isTagged(previous, ...GAME_NOUNS)) return false;
  return (
    unit === 'none' &&
    !isMoney &&
    isTagged(noun, ...PRIZE_NOUNS, 'quantity', 'left', 'still', 'those')
  );
}

/** "all 3 Monaco games", "the 2 thirties", "which 3 have the best odds", "limit 3" */
export function isGameCount({ quantity, isBare, next, terms }: Surroundings): boolean {
  const { article, previousWord, text, unit, values } = quantity;
  if (unit !== 'none' || Math.max(...values) > MAX_LIMIT) return false;
  const hasOtherPrice = terms.some((term) => term.text.startsWith('$'));
  if (text.startsWith('limit ')) return hasOtherPrice;
  const qualifiesNext = areAdjacent(quantity, next) || next?.previousWord === 'of';
  if (!isBare || values.length > 1 || !qualifiesNext) return false;
  const precedesPrice =
    next?.tag === 'quantity' && !next.comparator && ['plural', 'dollars'].includes(next.unit);
  if (previousWord === 'which')
    return (
      hasTag(terms, ...SUPERLATIVES) &&
      (precedesPrice || ['have', 'are'].includes(next?.text ?? ''))
    );
  if (article === 'the' && isTagged(next, 'games') && hasOtherPrice)
    return hasTag(terms, ...SUPERLATIVES);
  const precedesFamily = next?.tag === 'gameName' && next.familyGames.length >= Math.max(...values);
  return previousWord === 'all'
    ? precedesPrice || precedesFamily
    : article === 'the' &&
        (precedesPrice || (precedesFamily && isTagged(terms[terms.indexOf(next) + 1], 'games')));
}
