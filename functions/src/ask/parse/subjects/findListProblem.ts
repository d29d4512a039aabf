import { countDaysBetween } from '@prizetally/domain/dates';
import { groupBy } from '../../collections';
import { METRICS } from '../../metrics/metricTable';
import type { Problem } from '../../query';
import type { MetricMention } from '../games/findMetricMentions';
import { isInclusion } from '../games/isInclusion';
import type { FilterContext, FilterMention } from '../games/parseFilters';
import type { SortMention } from '../games/parseSort';
import { CLOSE_TAGS, COMPARATIVES, NEGATIONS } from '../terms/tagGroups';
import { filterTerms, hasTag, hasText, isTagged, type Term } from '../terms/term';
import { hasPastPeriod } from './parseLookup';

/** "The best odds this week" asks for the current figures. */
const MAX_CURRENT_PERIOD_AGE_DAYS = 6;

/** "60%" and "2" do not bound one figure, so one of them belongs to a figure that was missed. */
function findMixedUnits(filters: readonly FilterMention[]): Term[] {
  return [...groupBy(filters, ({ mention }) => mention).values()].flatMap((group) => {
    const [first, ...others] = filterTerms(
      group.flatMap(({ usedTerms }) => usedTerms),
      'quantity',
    );
    return others.filter(({ unit }) => unit !== first?.unit);
  });
}

/** No filter compares two figures of one game: "jackpots claimed outnumber jackpots left". */
function findComparedFigures({ phrase }: MetricMention): Term[] {
  if (hasTag(phrase, 'quantity')) return [];
  const hasTwoStates = hasTag(phrase, 'claimed') && hasTag(phrase, 'left', 'printed');
  return filterTerms(phrase, hasTwoStates ? 'topPrize' : 'odds').slice(1);
}

function isSameOrder(sort: SortMention, other: SortMention | undefined): boolean {
  return sort.metric.id === other?.metric.id && sort.direction === other.direction;
}

/** Returns the terms that could change the list and that no filter or sort accounts for. */
function findUnclearTerms(
  { terms, mentions, today }: FilterContext,
  sorts: readonly SortMention[],
  filters: readonly FilterMention[],
  unusedTerms: readonly Term[],
): Term[] {
  const isStatusNegation = (term: Term): boolean =>
    isTagged(terms[terms.indexOf(term) + 1], 'onSale');
  const impliedPhrases = filters
    .filter(({ usedTerms }) => !hasTag(usedTerms, 'quantity', 'period'))
    .map(({ mention }) => mention.phrase)
    .filter((phrase) => !hasTag(phrase, 'left', 'gone', 'dead', 'claimed', ...CLOSE_TAGS))
    .flat();
  const idleMentions = mentions.filter(
    (mention) =>
      hasText(filterTerms(mention.phrase.slice(0, 1), 'connector'), 'that', 'where') &&
      !hasTag(mention.terms, 'new') &&
      !isInclusion(mention, terms) &&
      ![...filters, ...sorts].some((use) => use.mention?.phrase === mention.phrase),
  );
  return [
    ...filterTerms(unusedTerms, 'quantity', 'vaguePeriod', 'atLeast', ...COMPARATIVES),
    ...filterTerms(unusedTerms, ...NEGATIONS).filter((term) => !isStatusNegation(term)),
    ...filterTerms(unusedTerms, 'period').filter(
      ({ futureRange }) =>
        Math.abs(countDaysBetween(futureRange.startDate ?? today, today)) >
        MAX_CURRENT_PERIOD_AGE_DAYS,
    ),
    ...filterTerms(terms, 'prizeAmount', 'money', 'percent', 'redeem').filter(
      (term) =>
        !mentions.some(
          (mention) => mention.terms.includes(term) || METRICS[mention.metric.id].unit === term.tag,
        ),
    ),
    ...findMixedUnits(filters),
    ...(sorts.length === 0 ? mentions.flatMap(findComparedFigures) : []),
    // A list has one order, and its filters combine with "and" only.
    ...sorts.filter((sort) => !isSameOrder(sort, sorts[0])).map(({ term }) => term),
    ...filterTerms(filters.length > 1 ? terms : [], 'or'),
    // An unknown word may reverse an implied condition: "with the top prizes snaffled".
    ...filterTerms(impliedPhrases, 'unknown'),
    ...idleMentions.flatMap((mention) => mention.terms),
  ];
}

export function findListProblem(
  context: FilterContext,
  sorts: readonly SortMention[],
  filters: readonly FilterMention[],
): Problem | null {
  const { terms, isPastTense, today } = context;
  if (sorts.length === 0) {
    if (hasTag(terms, 'best', 'worst', 'better')) return { kind: 'pickRequest' };
    if (hasTag(terms, 'highest', 'lowest', 'most', 'fewest', 'sortBy'))
      return { kind: 'missingMetric' };
  }
  const usedTerms = [
    ...filters.flatMap((filter) => filter.usedTerms),
    ...sorts.map(({ term }) => term),
  ];
  const unusedTerms = terms.filter((term) => !usedTerms.includes(term));
  if (hasPastPeriod(unusedTerms, isPastTense, today)) return { kind: 'noHistory' };

  const [unclearTerm] = findUnclearTerms(context, sorts, filters, unusedTerms);
  return unclearTerm ? { kind: 'unclearWords', text: unclearTerm.text } : null;
}
