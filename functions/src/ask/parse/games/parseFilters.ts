import type { IsoDate } from '@prizetally/domain/dates';
import * as conditions from '../../metrics/condition';
import type { Condition } from '../../metrics/condition';
import { isLowerBetter, METRICS, type MetricUnit } from '../../metrics/metricTable';
import type { Filter } from '../../query';
import { MAX_TICKET_PRICE } from '../terms/composeQuantities';
import { NEGATIONS } from '../terms/tagGroups';
import {
  areAdjacent,
  filterTerms,
  hasSequence,
  hasTag,
  hasText,
  omitTerms,
  type Quantity,
  type Term,
  type TermOf,
} from '../terms/term';
import { findNearestMention, type MetricMention } from './findMetricMentions';
import { findNegation, readCondition } from './quantityConditions';

/** A filter, the mention that it constrains, and the terms that it accounts for. */
export interface FilterMention {
  filter: Filter;
  mention: MetricMention;
  usedTerms: Term[];
}

export interface FilterContext {
  terms: readonly Term[];
  mentions: readonly MetricMention[];
  isPastTense: boolean;
  today: IsoDate;
}

const COMPATIBLE_UNITS: Record<Quantity['unit'], MetricUnit[]> = {
  none: ['count', 'odds', 'ratio', 'cents', 'percent', 'dollars'],
  scaled: ['count', 'odds', 'dollars'],
  dollars: ['dollars', 'cents'],
  percent: ['percent', 'cents'],
  cents: ['cents'],
  odds: ['odds'],
  ordinal: [],
  plural: [],
};

/** A return of "70", "70%" or "70 cents" is 0.7 dollars. */
const MAX_RETURN_IN_DOLLARS = 2;

function isCompatible({ unit, values }: Quantity, metricUnit: MetricUnit): boolean {
  const isSmallCount = unit === 'none' && Math.max(...values) < MAX_TICKET_PRICE;
  return COMPATIBLE_UNITS[unit].includes(metricUnit) && !(isSmallCount && metricUnit === 'dollars');
}

function readThreshold(quantity: TermOf<'quantity'>, context: FilterContext): FilterMention[] {
  const { terms, mentions } = context;
  const candidates = mentions.filter(({ metric }) =>
    isCompatible(quantity, METRICS[metric.id].unit),
  );
  // In "score over 80 return over 70", the figure after the first number has a number of its own.
  const index = terms.indexOf(quantity);
  const [previous, afterNext] = [terms[index - 1], terms[index + 2]];
  const followsFigure =
    previous &&
    afterNext?.tag === 'quantity' &&
    candidates.some((candidate) => candidate.terms.includes(previous)) &&
    areAdjacent(previous, quantity) &&
    quantity.comparator !== null;
  const mention = findNearestMention(followsFigure ? previous : quantity, candidates, terms);
  if (!mention) return [];

  const { metric } = mention;
  const condition = readCondition(quantity, terms, { isOdds: isLowerBetter(metric.id) });
  const values = condition.values.map((value) =>
    METRICS[metric.id].unit === 'cents' && value > MAX_RETURN_IN_DOLLARS ? value / 100 : value,
  );
  const usedTerms = [quantity, findNegation(quantity, terms) ?? quantity];
  return [{ filter: { metric, condition: { ...condition, values } }, mention, usedTerms }];
}

function readDateFilter(period: TermOf<'period'>, context: FilterContext): FilterMention[] {
  const candidates = context.mentions.filter(({ metric }) => METRICS[metric.id].unit === 'date');
  const mention = findNearestMention(period, candidates, context.terms);
  if (!mention || (period.text === 'today' && !mention.phrase.includes(period))) return [];

  const { metric } = mention;
  const isPast = metric.id === 'startDate' || context.isPastTense;
  const condition = conditions.toDateCondition(isPast ? period.reportRange : period.futureRange);
  return [{ filter: { metric, condition }, mention, usedTerms: [period] }];
}

/** Reads the condition that a bare mention states: "with top prizes left", "closing". */
function readImpliedFilter({ metric, phrase }: MetricMention, today: IsoDate): Filter | null {
  const predicate = phrase.slice(phrase.findIndex(({ tag }) => tag === 'topPrize'));
  const coversAll =
    hasTag(phrase, 'untouched') ||
    hasSequence(
      omitTerms(phrase, 'it', 'printed'),
      ['all', 'newest'],
      ['topPrize', 'claimed', 'left', 'gone'],
    ) ||
    // "the jackpots are all still there", but not "they all still have jackpots"
    hasSequence(predicate, ['all'], ['still']);
  const hasLostOne = phrase.some(
    ({ article, previousWord, text }) =>
      previousWord === 'lost' && (article === 'a' || ['no', 'any'].includes(text)),
  );
  const createFilter = (condition: Condition, id = metric.id): Filter => ({
    metric: { ...metric, id },
    condition,
  });
  switch (metric.id) {
    case 'topPrizesRemaining':
      if (hasLostOne) return createFilter(conditions.IS_POSITIVE, 'topPrizesClaimed');
      if (hasTag(phrase, 'gone', 'dead')) return createFilter(conditions.IS_ZERO);
      if (hasTag(phrase, 'exactly') || hasText(phrase, 'last'))
        return createFilter({ operator: 'oneOf', values: [1] });
      return coversAll
        ? createFilter(conditions.IS_ZERO, 'topPrizesClaimed')
        : createFilter(conditions.IS_POSITIVE);
    case 'topPrizesClaimed':
      return coversAll
        ? createFilter(conditions.IS_ZERO, 'topPrizesRemaining')
        : createFilter(conditions.IS_POSITIVE);
    case 'prizesRemaining':
    case 'prizesClaimed':
    case 'prizesTotal':
      return createFilter(conditions.IS_POSITIVE);
    case 'closeDate':
      return createFilter(conditions.IS_KNOWN);
    case 'claimDeadline':
      return createFilter(conditions.toDateCondition({ startDate: today, endDate: null }));
    default:
      return null;
  }
}

/** Returns the filters that a number or a date states. */
export function parseStatedFilters(context: FilterContext): FilterMention[] {
  return [
    ...filterTerms(context.terms, 'quantity').flatMap((term) => readThreshold(term, context)),
    ...filterTerms(context.terms, 'period').flatMap((term) => readDateFilter(term, context)),
  ];
}

export function parseImpliedFilters(
  mentions: readonly MetricMention[],
  today: IsoDate,
): FilterMention[] {
  return mentions.flatMap((mention) => {
    const filter = readImpliedFilter(mention, today);
    return filter ? [{ filter, mention, usedTerms: [] }] : [];
  });
}

/** Applies each unused negation to the nearest filter of its phrase. */
export function applyNegations(filters: FilterMention[], terms: readonly Term[]): FilterMention[] {
  return filterTerms(terms, ...NEGATIONS).reduce((currentFilters, negation) => {
    if (currentFilters.some(({ usedTerms }) => usedTerms.includes(negation))) return currentFilters;
    const candidates = currentFilters
      // "Nor" opens another condition, and never cancels a negation.
      .filter(({ usedTerms }) => negation.text !== 'nor' || !hasTag(usedTerms, ...NEGATIONS))
      .map(({ mention }) => mention)
      .filter(({ phrase }) => phrase.includes(negation));
    const target = findNearestMention(negation, candidates, terms);
    return currentFilters.map(({ filter, mention, usedTerms }) =>
      mention === target
        ? {
            filter: { ...filter, condition: conditions.negateCondition(filter.condition) },
            mention,
            usedTerms: [...usedTerms, negation],
          }
        : { filter, mention, usedTerms },
    );
  }, filters);
}
