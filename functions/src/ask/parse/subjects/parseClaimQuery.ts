import { rejectQuery, type ClaimQuery, type Query } from '../../query';
import type { ParsedSelection } from '../games/parseSelection';
import { readCondition } from '../games/quantityConditions';
import { filterQuantities } from '../games/quantityRoles';
import { readLimit } from '../games/readAmounts';
import { SINGULAR_REFERENCES, SUPERLATIVES } from '../terms/tagGroups';
import {
  filterTerms,
  findTerm,
  hasSequence,
  hasTag,
  hasText,
  isLocative,
  type Term,
} from '../terms/term';
import { readClaimConditions, rejectUnusedTerms } from './readClaimConditions';

function readOrder(terms: readonly Term[]): ClaimQuery['order'] {
  if (hasTag(terms, 'newest', 'when')) return 'newest';
  if (hasTag(terms, 'oldest', 'earliest')) return 'oldest';
  if (hasTag(terms, 'highest') && !hasTag(terms, 'howMany')) return 'largest';
  return hasTag(terms, 'most', 'best', 'highest', 'more', 'sortBy') ? 'count' : null;
}

function readGrouping(terms: readonly Term[]): ClaimQuery['groupBy'] {
  const cities = filterTerms(terms, 'location').filter(({ location }) => location.kind === 'city');
  const isRanked = readOrder(terms) === 'count';
  if ((hasTag(terms, 'city') && isRanked) || (cities.length > 1 && !hasTag(terms, 'stores'))) {
    return 'city';
  }
  if (hasTag(terms, 'zipCode')) return 'zipCode';
  const asksForGames = hasSequence(
    terms,
    ['which', 'what'],
    isRanked ? ['game', 'games'] : ['games'],
  );
  if (asksForGames && !(hasText(terms, 'ones') && hasTag(terms, 'stores'))) return 'game';
  return isRanked ? 'store' : null;
}

export function parseClaimQuery(
  terms: readonly Term[],
  { selection, remainingTerms }: ParsedSelection,
): Query {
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
    limit: readLimit(terms),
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
    ...SUPERLATIVES,
  );
  if (!hasScope && hasTag(terms, ...SINGULAR_REFERENCES, 'those'))
    return rejectQuery({ kind: 'missingGame' });
  // With no scope, an unknown word is likely to be the scope.
  const unknownTerm = !hasScope && findTerm(terms, 'unknown');
  if (unknownTerm) return rejectQuery({ kind: 'unclearWords', text: unknownTerm.text }, query);
  if (hasTag(terms, 'fewest', 'lowest', 'worst', 'percent', 'average')) {
    return rejectQuery({ kind: 'unsupportedTopic', topic: 'otherStatistic' }, query);
  }
  // "Where were its 2 top prizes sold?" restates a count and sets no condition.
  const restatedCounts = selection.namedGameIds.length > 0 ? counts : [];
  const limits = filterQuantities(terms, 'limit');
  return rejectUnusedTerms(query, remainingTerms, [
    ...usedTerms,
    groupSize,
    ...limits,
    ...restatedCounts,
  ]);
}
