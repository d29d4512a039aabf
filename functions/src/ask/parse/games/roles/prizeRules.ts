import { GAME_NOUNS, SUPERLATIVES } from '../../terms/tagGroups';
import { areAdjacent, filterTerms, hasSequence, hasTag, isTagged } from '../../terms/term';
import { findNegation } from '../quantityConditions';
import { WIN_VERBS, type Surroundings } from '../quantitySurroundings';

/** "a $200K top prize", "a jackpot over $1M", "jackpot odds of the $1M games" */
export function isBesideTopPrize({
  quantity,
  isMoney,
  isPriceSized,
  previous,
  noun,
  head,
  terms,
}: Surroundings): boolean {
  if (!isMoney || isPriceSized || isTagged(noun, 'prize', 'money')) return false;
  if (noun?.text.startsWith('game') && areAdjacent(quantity, noun))
    return !hasTag(terms, 'pack', 'gameName');
  const describesGame =
    hasTag(terms, 'topPrize') &&
    (isTagged(noun, 'game', 'games') ||
      head?.text === 'paying' ||
      (previous?.text === 'ones' && areAdjacent(previous, quantity)));
  return describesGame || isTagged(noun, 'topPrize') || isTagged(head, 'topPrize');
}

/** "$500 prizes", "500 winners" */
export function isBeforePrize({ quantity, isMoney, isBare, noun }: Surroundings): boolean {
  return isTagged(noun, 'prize') && (isMoney || (isBare && Math.min(...quantity.values) > 1));
}

/** "how many prizes over 999", "the most $100s left" */
export function isCountedPrize(surroundings: Surroundings): boolean {
  const { quantity, isMoney, previous, next, terms } = surroundings;
  if (!areAdjacent(previous, quantity)) return false;
  if (isTagged(previous, 'most', 'fewest'))
    return (isMoney || quantity.unit === 'plural') && isTagged(next, 'left', 'still', 'claimed');
  return (
    isTagged(previous, 'prize') &&
    quantity.comparator !== null &&
    isTagged(terms[terms.indexOf(quantity) - 2], 'howMany', 'most', 'fewest', 'any')
  );
}

/** "how many 50s are left on it" */
export function isCountedInGame({ previous, noun, terms }: Surroundings): boolean {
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
export function isNotGamePrice({ quantity, isMoney, noun, head, terms }: Surroundings): boolean {
  const { article, comparator, unit } = quantity;
  const isList = hasTag(terms, 'which', 'games', ...SUPERLATIVES);
  const isAmount =
    isMoney ||
    (unit === 'plural' && article === '' && !isList) ||
    (comparator === 'orMore' && head?.tag === 'odds');
  if (!isAmount || isTagged(noun, ...GAME_NOUNS) || isTagged(head, 'price', 'spend')) return false;
  const prices = filterTerms(terms, 'gameName')
    .filter((name) => !areAdjacent(quantity, name) && !findNegation(name, terms))
    .flatMap(({ exactGames, familyGames }) =>
      exactGames.length > 0 || isList || comparator ? exactGames : familyGames,
    )
    .map((game) => game.price);
  const isOtherAmount =
    prices.length > 0 && !prices.some((price) => quantity.values.includes(price));
  return isOtherAmount && hasTag(terms, 'odds', 'left', 'howMany');
}

/** "win $100", but not "win on $5", "the least sold $10" or "the most a $30 can pay" */
export function isAmountWon({ quantity, isPriceSized, head, terms }: Surroundings): boolean {
  const isShareSold =
    head?.tag === 'sold' &&
    (hasTag(terms, 'percent') || hasSequence(terms, ['most', 'fewest'], ['sold']));
  if (isPriceSized && (isShareSold || ['most', 'among'].includes(quantity.previousWord)))
    return false;
  const isObject =
    head?.text === 'hits' || !['for', 'on', 'at', 'off', 'from'].includes(quantity.previousWord);
  return isObject && isTagged(head, ...WIN_VERBS, 'prize') && !hasTag(terms, 'highest');
}

/** "a million up for grabs" */
export function isAboveEveryPrice({
  quantity,
  isMoney,
  isBare,
  isPriceSized,
}: Surroundings): boolean {
  return !isPriceSized && (isMoney || isBare || quantity.unit === 'plural');
}
