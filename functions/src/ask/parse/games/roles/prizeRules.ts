import { GAME_NOUNS } from '../../terms/tagGroups';
import { areAdjacent, filterTerms, hasTag, isTagged } from '../../terms/term';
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
  const isAmount = isMoney || (quantity.comparator === 'orMore' && head?.tag === 'odds');
  if (!isAmount || isTagged(noun, ...GAME_NOUNS) || isTagged(head, 'price', 'spend')) return false;
  const prices = filterTerms(terms, 'gameName')
    .filter((name) => !areAdjacent(quantity, name) && !findNegation(name, terms))
    .flatMap(({ exactGames }) => exactGames.map((game) => game.price));
  const isOtherAmount =
    prices.length > 0 && !prices.some((price) => quantity.values.includes(price));
  return isOtherAmount && hasTag(terms, 'odds', 'left', 'howMany');
}

/** "win $100", but not "win on $5" */
export function isAmountWon({ quantity, head, terms }: Surroundings): boolean {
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
