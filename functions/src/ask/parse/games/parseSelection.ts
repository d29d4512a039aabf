import { isGameOnSale, isOpenGame, type CatalogGame } from '@prizetally/domain/game';
import { removeDuplicates } from '../../collections';
import { satisfiesCondition, type Condition } from '../../metrics/condition';
import { GAMES_ON_SALE, type Filter, type GameSelection, type NameFilter } from '../../query';
import { hasWhereCondition, selectSubject } from '../selectSubject';
import { COMPARATIVES, NEGATIONS, SUPERLATIVES, TOPIC_TAGS } from '../terms/tagGroups';
import {
  areAdjacent,
  filterTerms,
  hasSequence,
  hasTag,
  hasText,
  isExactName,
  isTagged,
  omitTerms,
  type Term,
  type TermOf,
} from '../terms/term';
import { findNegation, readCondition } from './quantityConditions';
import { filterQuantities } from './quantityRoles';

type NameTerm = TermOf<'gameName'>;

const NAME_SUFFIX = / in \w+ (name|title)s?$/;

export interface ParsedSelection {
  selection: GameSelection;
  /** The choices for a partial name that fits several games. */
  ambiguousGameIds: string[];
  /** The terms that the selection does not account for. */
  remainingTerms: Term[];
}

/** Returns the games that satisfy isPreferred, or all of them when none does. */
function preferGames(
  games: readonly CatalogGame[],
  isPreferred: (game: CatalogGame) => boolean,
): readonly CatalogGame[] {
  return games.some(isPreferred) ? games.filter(isPreferred) : games;
}

/** A stated price wins over an exact name, which wins over a longer one; then open over closed. */
function resolveName(name: NameTerm, priceFilters: readonly Filter[]): readonly CatalogGame[] {
  const preferences: ((game: CatalogGame) => boolean)[] = [
    (game) =>
      (isOpenGame(game) || !name.exactGames.some(isOpenGame)) &&
      priceFilters.every(({ condition }) => satisfiesCondition(game.price, condition)),
    (game) => name.exactGames.includes(game),
    isOpenGame,
    isGameOnSale,
  ];
  return preferences.reduce(preferGames, name.familyGames);
}

/** "the Lucky 7s", where one game is named Lucky 7 */
function isPluralName({ article, exactGames, text }: NameTerm): boolean {
  const [game, ...editions] = exactGames.filter(isOpenGame);
  return article === 'the' && editions.length === 0 && text === `${game?.name.toLowerCase()}s`;
}

/** Returns true when `name` stands for every game that has it: "loteria games". */
function isFamilyName(name: NameTerm, terms: readonly Term[]): boolean {
  const nearbyTerms = omitTerms(terms, 'quantity', 'auxiliary', 'new', 'onSale', 'closed');
  const index = nearbyTerms.indexOf(name);
  const [previous, next] = [nearbyTerms[index - 1], nearbyTerms[index + 1]];
  const countsEditions = ['2', 'both'].includes(name.previousWord) && name.exactGames.length > 1;
  if (name.familyGames.length < 2 || countsEditions) return false;
  if (isTagged(next, 'games') && next?.text !== 'ones') return true;
  if (NAME_SUFFIX.test(name.text)) return true;
  if (name.familyGames.filter(isGameOnSale).length < 2) return false;
  if (isTagged(previous, 'which', 'all', 'each') || hasTag(terms, 'anyPrice')) return true;
  if (isPluralName(name)) return true;
  // Beside a whole name, a partial one is one game too: "Lucky 7 Doubler and Multiplier".
  const isListed =
    isTagged(previous, 'and', 'or') && filterTerms(terms, 'gameName').some(isExactName);
  if (isListed || name.exactGames.some(isOpenGame)) return false;
  return (
    // Claims and logged tickets add up over a family.
    (selectSubject(terms) !== 'games' && (name.exactGames.length === 0 || name.article === 'a')) ||
    isTagged(next, 'games', 'tickets', 'connector', 'not') ||
    hasWhereCondition(terms) ||
    isTagged(previous, 'any', 'howMany') ||
    filterQuantities(terms, 'threshold').some(({ comparator }) => comparator !== null) ||
    (name.text.endsWith('s') && !isTagged(next, 'pronoun', 'game', 'ticket')) ||
    hasTag(terms, 'which', 'games', 'sortBy', 'new', ...SUPERLATIVES)
  );
}

function listIds(games: readonly CatalogGame[]): string[] {
  return games.map((game) => game.id);
}

function createNameFilter(name: NameTerm, terms: readonly Term[]): NameFilter {
  const isExcluded = findNegation(name, terms) !== undefined;
  const isSingleGame = name.exactGames.some(isOpenGame) && !isFamilyName(name, terms);
  const gameIds = listIds(isSingleGame ? name.exactGames : name.familyGames);
  return { text: name.text.replace(NAME_SUFFIX, ''), gameIds, isExcluded };
}

/** In "Cowboys, game 2754", the name adds nothing to the number; nor does "Lucky 7" in "Tripler Lucky 7". */
function isRedundant(name: NameTerm, terms: readonly Term[]): boolean {
  const listsGames = hasTag(
    terms,
    'and',
    'or',
    'than',
    'each',
    'those',
    ...NEGATIONS,
    ...COMPARATIVES,
  );
  const names = filterTerms(terms, 'gameName');
  // "The Word Search version of 30X The Cash"
  const isApposition =
    !listsGames &&
    names.length === 2 &&
    (name.previousWord === 'of' || isTagged(terms[terms.indexOf(name) + 1], 'pronoun'));
  return names.some((other) => {
    const [game, ...otherGames] = other.familyGames;
    if (!game || other.text === name.text || !name.familyGames.includes(game)) return false;
    const isNarrower = otherGames.length === 0 && name.familyGames.length > 1;
    return (
      other.text.endsWith(game.id) ||
      (isNarrower &&
        other.exactGames.length === 0 &&
        (isApposition || areAdjacent(name, other) || areAdjacent(other, name)))
    );
  });
}

/** "Is the new Mega Loteria better than the old one?" */
function comparesEditions(terms: readonly Term[]): boolean {
  const namesOtherEdition =
    terms.some(({ text }) => text.endsWith('than 1')) ||
    hasSequence(omitTerms(terms, 'only'), ['than', 'or'], ['pronoun', 'new', 'newest', 'oldest']);
  return namesOtherEdition && filterTerms(terms, 'gameName', 'selection').length === 1;
}

function readEdition(terms: readonly Term[]): GameSelection['edition'] {
  if (comparesEditions(terms)) return undefined;
  const adjective = terms.find(
    (term, index) =>
      /^(new|newer|newest|latest|older|oldest)$/.test(term.text) &&
      term.article === 'the' &&
      !isTagged(terms[index + 1], ...TOPIC_TAGS),
  );
  return adjective && (adjective.tag === 'oldest' ? 'oldest' : 'newest');
}

/** A later word can make the only number a maximum: "$2 each at most", "$7, what can I afford?" */
function readPrice(price: TermOf<'quantity'>, terms: readonly Term[]): Condition {
  const laterTerms = terms.slice(terms.indexOf(price));
  const hasBound = hasTag(laterTerms, 'atMost', 'orLess') || hasText(laterTerms, 'afford');
  const isOnlyOperand =
    !price.comparator && filterTerms(terms, 'quantity', ...NEGATIONS).length === 1;
  if (hasBound && isOnlyOperand) return { operator: 'atMost', values: price.values };
  return readCondition(price, terms);
}

/** A game has one price, so "$5 games and $10 games" are alternatives. */
function readPriceFilters(prices: readonly TermOf<'quantity'>[], terms: readonly Term[]): Filter[] {
  const conditions = prices.map((price) => readPrice(price, terms));
  const areAlternatives =
    conditions.length > 1 &&
    hasTag(terms, 'and', 'or') &&
    conditions.every(({ operator, isNegated }) => operator === 'oneOf' && !isNegated);
  const union: Condition = {
    operator: 'oneOf',
    values: removeDuplicates(conditions.flatMap(({ values }) => values)),
  };
  return (areAlternatives ? [union] : conditions).map((condition) => ({
    metric: { id: 'price' },
    condition,
  }));
}

/** Reads which games a question covers: names, prices, favorites, and an earlier selection. */
export function parseSelection(terms: readonly Term[]): ParsedSelection {
  const prices = filterQuantities(terms, 'price');
  const priceFilters = readPriceFilters(prices, terms);

  const allNames = filterTerms(terms, 'gameName');
  const names = allNames.filter((name) => !isRedundant(name, terms));
  // In "which crossword or Cashword game", the whole name filters the list too.
  const hasFamily = names.some((name) => !findNegation(name, terms) && isFamilyName(name, terms));
  const filterNames = names.filter(
    (name) =>
      findNegation(name, terms) ??
      (isFamilyName(name, terms) || (hasFamily && name.previousWord === 'or')),
  );
  const singleNames = names.filter((name) => !filterNames.includes(name));
  const ambiguousGames = singleNames
    .filter((name) => name.exactGames.length === 0)
    .map((name) => resolveName(name, priceFilters))
    .find((games) => new Set(games.map((game) => game.name.toLowerCase())).size > 1);

  const earlier = filterTerms(terms, 'selection')[0]?.selection ?? GAMES_ON_SALE;
  const namedGameIds = terms.flatMap((term) => {
    if (term.tag === 'selection') return term.selection.namedGameIds;
    const name = singleNames.find((candidate) => candidate === term);
    return name ? listIds(resolveName(name, priceFilters)) : [];
  });
  const priceNouns = terms.filter(
    (term, index) =>
      term.tag === 'price' &&
      !isTagged(terms[index - 1], 'pack') &&
      prices.some((price) => Math.abs(terms.indexOf(price) - index) === 1),
  );
  const usedTerms = [...prices, ...allNames].flatMap((term) => [term, findNegation(term, terms)]);
  return {
    selection: {
      namedGameIds: removeDuplicates(namedGameIds),
      edition: readEdition(terms) ?? earlier.edition,
      nameFilters: [
        ...earlier.nameFilters,
        ...filterNames.map((name) => createNameFilter(name, terms)),
      ],
      filters: [...earlier.filters, ...priceFilters],
      status: earlier.status,
      isFavoritesOnly: earlier.isFavoritesOnly || hasTag(terms, 'favorites'),
    },
    ambiguousGameIds: listIds(ambiguousGames ?? []),
    remainingTerms: terms.filter((term) => !usedTerms.includes(term) && !priceNouns.includes(term)),
  };
}
