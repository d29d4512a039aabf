import type { GameQuery } from '../query';
import { filterQuantities } from './games/quantityRoles';
import { COMPARATIVES, NEGATIONS } from './terms/tagGroups';
import {
  areAdjacent,
  filterTerms,
  findTerm,
  hasSequence,
  hasTag,
  hasText,
  isClosedName,
  hasHighRelevance,
  isRemark,
  isTagged,
  type Term,
} from './terms/term';

/** `terms` are those that `query` was read from, and messageTerms those of the whole message. */
type Guard = (
  query: GameQuery,
  terms: readonly Term[],
  messageTerms: readonly Term[],
) => Term | undefined;

const findUnusedName: Guard = ({ selection }, _, messageTerms) => {
  if (selection.namedGameIds.length > 0) return undefined;
  const usedGameIds = [
    ...selection.nameFilters.flatMap(({ gameIds }) => gameIds),
    ...selection.filters.map(({ referenceGameId }) => referenceGameId),
  ];
  return filterTerms(messageTerms, 'gameName')
    .filter((name) => !isClosedName(name) || hasHighRelevance(name))
    .find(
      ({ exactGames, familyGames }) =>
        exactGames.length > 0 && !familyGames.some(({ id }) => usedGameIds.includes(id)),
    );
};

/** A list of every game cannot answer a message that mentions a top prize, a name or "that price". */
const findUnusedCondition: Guard = ({ selection, sort, aggregate }, terms, messageTerms) => {
  const { namedGameIds, nameFilters, filters, isFavoritesOnly } = selection;
  if (isFavoritesOnly || [...namedGameIds, ...nameFilters, ...filters].length > 0) return undefined;
  const isUnordered = !sort && (aggregate ?? 'count') === 'count';
  return (
    messageTerms.find(
      ({ text, previousWord }) =>
        text === 'that price' || (text === 'that' && previousWord === 'exactly'),
    ) ??
    terms.find(({ text }) => text === 'same') ??
    (isUnordered
      ? (findTerm(messageTerms, 'topPrize', 'gameName') ??
        filterQuantities(messageTerms, 'price').find(hasHighRelevance))
      : undefined)
  );
};

/** "Which of the two" and "whose odds are better" need more than one game. */
const findUnusedChoice: Guard = ({ selection }, terms) => {
  const isChoice = hasSequence(terms, ['which'], ['those']) || hasText(terms, 'whose');
  return isChoice && selection.namedGameIds.length === 1
    ? findTerm(terms, 'those', ...COMPARATIVES)
    : undefined;
};

/** A bare "two", or a bare number beside a stated price, is a count that was read as a price. */
const findMisreadCount: Guard = ({ selection }, terms) => {
  const prices = selection.namedGameIds.length === 0 ? filterQuantities(terms, 'price') : [];
  const hasExactPrice = prices.some(({ unit, comparator }) => unit === 'dollars' && !comparator);
  return prices.find((price) => {
    const isSingular =
      price.previousWord === 'which' && terms[terms.indexOf(price) + 1]?.text === 'has';
    const isCount =
      price.text === '2' && !isSingular && !/^(costs?|price)$/.test(price.previousWord);
    return price.unit === 'none' && (isCount || (hasExactPrice && !price.values.includes(1)));
  });
};

/** A list must reflect "of the closing games" and "no football tickets", wherever they stand. */
const findUnusedRestriction: Guard = ({ selection }, terms, messageTerms) => {
  if (selection.namedGameIds.length > 0) return undefined;
  return messageTerms.find((term, index) => {
    const [previous, next, afterNext] = [
      messageTerms[index - 1],
      messageTerms[index + 1],
      messageTerms[index + 2],
    ];
    const modifiesGames = isTagged(next, 'games', 'tickets') && areAdjacent(term, next);
    if (!modifiesGames || isRemark(term) || hasTag(terms, term.tag)) return false;
    return term.tag === 'unknown'
      ? isTagged(previous, ...NEGATIONS) || isTagged(afterNext, 'only')
      : term.tag === 'closing' && term.previousWord === 'of';
  });
};

/** Returns a term of the message that could change the answer, and that `query` does not reflect. */
export const findIgnoredTerm: Guard = (...parameters) =>
  [findUnusedName, findUnusedCondition, findUnusedRestriction, findUnusedChoice, findMisreadCount]
    .map((applyGuard) => applyGuard(...parameters))
    .find(Boolean);
