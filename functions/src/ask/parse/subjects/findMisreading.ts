import { areContradictory } from '../../metrics/condition';
import { METRICS, type MetricId, type MetricUnit } from '../../metrics/metricTable';
import type { Filter, GameQuery, Problem } from '../../query';
import { filterQuantities } from '../games/quantityRoles';
import { CLOSE_TAGS, TOPIC_TAGS } from '../terms/tagGroups';
import {
  filterTerms,
  findTerm,
  hasSequence,
  hasTag,
  isTagged,
  omitTerms,
  type Term,
} from '../terms/term';
import { findUnknownTime } from './readClaimConditions';

/** Returns the term that shows `query` to be a misreading of `terms`. */
type Guard = (query: GameQuery, terms: readonly Term[]) => Term | undefined;

const CONTINUOUS_UNITS: MetricUnit[] = ['cents', 'ratio', 'percent'];
const PERCENT_BOUNDS = [0, 100];

/** A threshold outside its metric's range belongs to another figure, or to none. */
const PLAUSIBLE_RANGES: Partial<Record<MetricId, [number, number]>> = {
  overallOdds: [1, 10],
  returnPerDollar: [0.2, 2],
  score: [5, 100],
};

function measureSameFigure(first: Filter, second: Filter): boolean {
  return first.metric.id === second.metric.id && !first.metric.prizes && !second.metric.prizes;
}

/** No one asks for games that cost both $1 and $50, so one of the numbers means something else. */
const findContradiction: Guard = ({ selection }, terms) => {
  const filters = selection.filters.filter(({ referenceGameId }) => !referenceGameId);
  const isContradictory = filters.some((first) =>
    filters.some(
      (second) =>
        measureSameFigure(first, second) && areContradictory(first.condition, second.condition),
    ),
  );
  return isContradictory
    ? filterTerms(terms, 'quantity', 'period', 'topPrize', ...CLOSE_TAGS).at(-1)
    : undefined;
};

/** An exact value of the sorted figure, or of a continuous one, has lost its comparison. */
const findLostComparison: Guard = ({ selection, sort }, terms) => {
  const exactFilter = selection.filters.find(
    ({ metric, condition }) =>
      condition.operator === 'oneOf' &&
      condition.values.length === 1 &&
      !condition.isNegated &&
      (metric.id === sort?.metric.id ||
        (METRICS[metric.id].unit === 'odds' && metric.id !== 'overallOdds') ||
        (CONTINUOUS_UNITS.includes(METRICS[metric.id].unit) &&
          !condition.values.some((value) => PERCENT_BOUNDS.includes(value)))),
  );
  return exactFilter && filterTerms(terms, 'quantity').findLast(({ comparator }) => !comparator);
};

/** A metric that neither sorts nor filters implies an unrecognized superlative or comparison. */
const findLostOrder: Guard = ({ selection, metrics, sort, aggregate }, terms) => {
  const hasUnusedMetric = metrics.some(
    ({ id }) =>
      !['price', 'startDate'].includes(id) &&
      !selection.filters.some(
        ({ metric }) =>
          metric.id === id || [id, metric.id].every((name) => name.startsWith('topPrize')),
      ),
  );
  if (sort || aggregate || !hasUnusedMetric) return undefined;
  const asksForOne =
    hasSequence(omitTerms(terms, 'quantity'), ['which'], ['game', 'ticket']) &&
    !hasTag(terms, 'favorites');
  return findTerm(terms, 'unknown') ?? (asksForOne ? findTerm(terms, 'which') : undefined);
};

/** A query with a metric but no filter, sort or aggregate has lost a condition. */
const findLostCondition: Guard = ({ selection, metrics, sort, aggregate }, terms) => {
  const hasCondition =
    selection.filters.length + selection.nameFilters.length > 0 ||
    selection.isFavoritesOnly ||
    selection.status !== 'onSale';
  if (sort || aggregate || hasCondition || metrics.length === 0) return undefined;
  const asksForEveryGame = hasTag(terms, 'new', 'all', 'each', 'unlocked');
  return asksForEveryGame ? undefined : findTerm(terms, ...TOPIC_TAGS);
};

/** "Are the fifties better than the twenties?" compares two groups of games, and bounds no price. */
const findComparedPrice: Guard = (_, terms) =>
  filterQuantities(terms, 'price').find(
    ({ comparator }) => comparator === 'betterThan' || comparator === 'worseThan',
  );

/** "That or less" needs a bound among the filters. */
const findLostBound: Guard = ({ selection }, terms) =>
  selection.filters.some(({ condition }) => ['atLeast', 'atMost'].includes(condition.operator))
    ? undefined
    : filterTerms(terms, 'orMore', 'orLess').find(({ previousWord }) => previousWord === 'that');

/** "the zorkiest prize" */
const findUnknownSuperlative: Guard = ({ sort }, terms) =>
  terms.find(
    ({ tag, text }, index) =>
      !sort &&
      tag === 'unknown' &&
      text.endsWith('est') &&
      isTagged(terms[index + 1], ...TOPIC_TAGS),
  );

const findImplausibleThreshold: Guard = ({ selection }, terms) => {
  const isImplausible = selection.filters.some(({ metric, condition }) => {
    const [minimum, maximum] = PLAUSIBLE_RANGES[metric.id] ?? [-Infinity, Infinity];
    return condition.values.some((value) => value < minimum || value > maximum);
  });
  return isImplausible ? filterQuantities(terms, 'threshold').at(-1) : undefined;
};

/** A ranking or an aggregate has no groups: "the best odds at each price". */
const findPriceGrouping: Guard = ({ sort, aggregate }, terms) =>
  filterTerms(sort || aggregate ? terms : [], 'price').find(
    ({ previousWord, text }) =>
      ['each', 'every', 'per'].includes(previousWord) && !text.startsWith('cost'),
  );

const GUARDS: Guard[] = [
  findContradiction,
  findLostComparison,
  findLostOrder,
  findLostCondition,
  findComparedPrice,
  findLostBound,
  findImplausibleThreshold,
  findPriceGrouping,
  findUnknownSuperlative,
  (_, terms) => findUnknownTime(terms),
];

/** Returns the problem of a list query that is well formed, but that no user would ask for. */
export function findMisreading(query: GameQuery, terms: readonly Term[]): Problem | null {
  const term = GUARDS.map((applyGuard) => applyGuard(query, terms)).find(Boolean);
  return term ? { kind: 'unclearWords', text: term.text } : null;
}
