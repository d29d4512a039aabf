import { removeDuplicates } from '../../collections';
import { rejectQuery, type ClaimQuery, type Location, type Query } from '../../query';
import { parseSelection } from '../games/parseSelection';
import { readCondition } from '../games/quantityConditions';
import { filterQuantities } from '../games/quantityRoles';
import { readLimit } from '../games/readAmounts';
import { PRIZE_NOUNS, SINGULAR_REFERENCES, SUPERLATIVES } from '../terms/tagGroups';
import {
  filterTerms,
  findTerm,
  hasSequence,
  hasTag,
  hasText,
  isLocative,
  isTagged,
  omitTerms,
  type Term,
} from '../terms/term';
import { readClaimConditions, rejectUnusedTerms } from './readClaimConditions';

function listLocationLabels(terms: readonly Term[], kind: Location['kind']): string[] {
  return removeDuplicates(
    filterTerms(terms, 'location').flatMap(({ location }) =>
      location.kind === kind ? location.label : [],
    ),
  );
}

function readOrder(terms: readonly Term[]): ClaimQuery['order'] {
  if (hasTag(terms, 'newest')) return 'newest';
  if (hasTag(terms, 'oldest', 'earliest')) return 'oldest';
  if (hasTag(terms, 'when')) return 'newest';
  if (
    hasSequence(omitTerms(terms, 'total', 'topPrize'), ['most', 'highest'], ['money']) &&
    hasTag(terms, 'most', 'total')
  )
    return 'total';
  if (hasTag(terms, 'highest') && !hasTag(terms, 'howMany')) return 'largest';
  if (hasTag(terms, 'most', 'best', 'highest', 'more', 'sortBy')) return 'count';
  // Only a list of single sales names the game of each.
  return hasSequence(terms, ['which', 'what'], ['game']) ? 'newest' : null;
}

/** Returns the kind of the locations that the question compares: "Kroger vs Randalls". */
function findComparedKind(terms: readonly Term[]): Location['kind'] | undefined {
  const kinds = ['city', 'zipCode', 'storeName'] as const;
  return hasTag(terms, 'stores') && !hasTag(terms, 'than')
    ? undefined
    : kinds.find((kind) => listLocationLabels(terms, kind).length > 1);
}

function readGrouping(terms: readonly Term[]): ClaimQuery['groupBy'] {
  const order = readOrder(terms);
  const isRanked = order === 'count' || order === 'total';
  if (order === 'largest' || hasTag(terms, 'newest', 'oldest')) return null;
  if (hasTag(terms, 'city') && isRanked) return 'city';
  const comparedKind = findComparedKind(terms);
  if (comparedKind) return comparedKind;
  // "which Houston ZIP code sold the most"
  const ranksZipCodes =
    isRanked &&
    listLocationLabels(terms, 'zipCode').length === 0 &&
    terms.some(({ previousWord }) => ['zip', 'code', 'zipcode'].includes(previousWord));
  if (hasTag(terms, 'zipCode') || ranksZipCodes) return 'zipCode';
  const asksForGames = hasSequence(
    terms,
    ['which', 'what'],
    isRanked ? ['game', 'games'] : ['games'],
  );
  const meansStores =
    hasText(terms, 'ones') &&
    (hasTag(terms, 'stores') || hasSequence(omitTerms(terms, 'there'), ['games'], ['sold']));
  if (asksForGames && !meansStores) return 'game';
  return isRanked ? 'store' : null;
}

/** Removes the location of "five Houston stores", so that the number reads as a count of stores. */
function removeCountedLocations(terms: readonly Term[]): Term[] {
  return terms.filter(
    (term, index) =>
      term.tag !== 'location' ||
      !isTagged(terms[index - 1], 'quantity') ||
      !isTagged(terms[index + 1], 'stores'),
  );
}

/** The records have no sales of losing tickets, no chains, and no stores without a top prize. */
function asksForOtherStatistic(terms: readonly Term[]): boolean {
  const isAboutTicketSales =
    hasText(terms, 'sales') &&
    hasTag(terms, 'ticket') &&
    !hasTag(terms, ...PRIZE_NOUNS, 'quantity');
  const ranksChains =
    hasText(terms, 'chain', 'chains') && listLocationLabels(terms, 'storeName').length === 0;
  return (
    isAboutTicketSales ||
    ranksChains ||
    hasTag(terms, 'fewest', 'lowest', 'worst', 'percent', 'average')
  );
}

/** A ZIP code narrows a city, so one query cannot cover "Dallas or 77002". */
function findCityOutsideZipCodes(locations: readonly Location[]): Location | undefined {
  const storeIds = locations.flatMap((location) =>
    location.kind === 'zipCode' ? location.storeIds : [],
  );
  return locations.find(
    (location) =>
      location.kind === 'city' &&
      storeIds.length > 0 &&
      !location.storeIds.some((id) => storeIds.includes(id)),
  );
}

export function parseClaimQuery(terms: readonly Term[]): Query {
  const selectionTerms = removeCountedLocations(terms);
  const { selection, remainingTerms } = parseSelection(selectionTerms);
  const { amount, period, usedTerms } = readClaimConditions(remainingTerms);
  const counts = filterTerms(remainingTerms, 'quantity').filter(
    (term) => term.unit === 'none' && !usedTerms.includes(term),
  );
  const groupSize = counts.find(({ comparator }) => comparator !== null);
  const query: ClaimQuery = {
    subject: 'claims',
    selection: { ...selection, status: hasTag(terms, 'onSale') ? 'onSale' : 'any' },
    locations: filterTerms(terms, 'location').map(({ location }) => location),
    amount,
    dateRange: period?.reportRange ?? null,
    groupBy: readGrouping(terms) ?? (groupSize ? 'store' : null),
    groupSize: groupSize ? readCondition(groupSize, [groupSize]) : null,
    order: readOrder(terms),
    limit: readLimit(selectionTerms),
  };

  const hasArea = query.locations.some(({ kind }) => kind !== 'storeName');
  const isVague =
    hasTag(terms, 'nearMe') || (terms.some(isLocative) && query.locations.length === 0);
  if (isVague && !hasArea) return rejectQuery({ kind: 'missingLocation' }, query);
  const hasScope = hasTag(
    terms,
    'gameName',
    'selection',
    'location',
    'quantity',
    'period',
    ...(hasText(terms, 'its') ? [] : SUPERLATIVES),
  );
  if (!hasScope && hasTag(terms, ...SINGULAR_REFERENCES, 'those'))
    return rejectQuery({ kind: 'missingGame' });
  // With no scope, an unknown word is likely to be the scope.
  const unknownTerm = !hasScope && findTerm(terms, 'unknown');
  if (unknownTerm) return rejectQuery({ kind: 'unclearWords', text: unknownTerm.text }, query);
  const omittedCity = findCityOutsideZipCodes(query.locations);
  if (omittedCity) return rejectQuery({ kind: 'unclearWords', text: omittedCity.label }, query);
  // One city cannot be ranked.
  const [city, ...otherCities] = listLocationLabels(terms, 'city');
  if (query.groupBy === 'city' && city && otherCities.length === 0)
    return rejectQuery({ kind: 'unclearWords', text: city }, query);
  if (asksForOtherStatistic(terms)) {
    return rejectQuery({ kind: 'unsupportedTopic', topic: 'otherStatistic' }, query);
  }
  // "Where were its 2 top prizes sold?" restates a count and sets no condition.
  const restatedCounts = selection.namedGameIds.length > 0 ? counts : [];
  const limits = filterQuantities(selectionTerms, 'limit');
  return rejectUnusedTerms(query, remainingTerms, [
    ...usedTerms,
    groupSize,
    ...limits,
    ...restatedCounts,
  ]);
}
