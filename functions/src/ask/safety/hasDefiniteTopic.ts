import type { MetricId } from '../metrics/metricTable';
import { filterTerms, hasSequence, hasTag, type Tag, type Term } from '../parse/terms/term';
import type { GameQuery, Query } from '../query';

/** "Which ticket wins?" and "find a winner" parse as these metrics without naming them. */
const IMPLIED_METRIC_IDS: MetricId[] = [
  'overallOdds',
  'prizesRemaining',
  'prizeLevels',
  'startDate',
  'packSize',
];
const FIGURE_TAGS: Tag[] = [
  'odds',
  'left',
  'price',
  'start',
  'size',
  'most',
  'fewest',
  'howMany',
  'summary',
  'onSale',
  'newest',
  'oldest',
  'cheapest',
  'priciest',
  'prizeTable',
  'favorites',
  'than',
];
const PAST_SALE_TAGS: Tag[] = ['sold', 'claimed', 'most', 'howMany', 'city', 'topPrize', 'stores'];
const PAST_SALE_WORDS = /\b(did|was|were|sold|had|winners)\b/;

function namesFigure({ metrics, selection }: GameQuery, terms: readonly Term[]): boolean {
  const checksPrice =
    selection.namedGameIds.length === 1 && terms[0]?.text === 'is' && hasTag(terms, 'quantity');
  const asksWhatIsNew =
    hasSequence(terms, ['what', 'auxiliary', 'any', 'request'], ['new']) &&
    !hasTag(terms, 'best', 'size');
  const hasStatedCondition =
    selection.filters.some(({ metric }) => metric.id === 'topPrizeAmount') ||
    filterTerms(terms, 'quantity').some(({ unit }) => unit === 'odds');
  const hasNamedMetric = metrics.some(
    ({ id, prizes }) => prizes ?? !IMPLIED_METRIC_IDS.includes(id),
  );
  return (
    checksPrice ||
    asksWhatIsNew ||
    hasStatedCondition ||
    hasNamedMetric ||
    hasTag(terms, ...FIGURE_TAGS)
  );
}

/** Returns true when the question asks for a figure, a fact or a known unsupported topic. */
export function hasDefiniteTopic(query: Query, terms: readonly Term[]): boolean {
  switch (query.subject) {
    case 'games':
      return namesFigure(query, terms);
    case 'claims':
      return (
        hasTag(terms, ...PAST_SALE_TAGS) || terms.some(({ text }) => PAST_SALE_WORDS.test(text))
      );
    case 'unanswered':
      if (hasTag(terms, 'best', 'better') && !hasTag(terms, 'odds', 'return', 'score', 'topPrize'))
        return false;
      if (query.partialQuery) return hasDefiniteTopic(query.partialQuery, terms);
      return (
        query.problem.kind === 'unsupportedTopic' && hasTag(terms, query.problem.topic, 'location')
      );
    default:
      return true;
  }
}
