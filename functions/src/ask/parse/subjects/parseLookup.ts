import type { IsoDate } from '@prizetally/domain/dates';
import { METRICS } from '../../metrics/metricTable';
import {
  rejectQuery,
  type GameQuery,
  type GameSelection,
  type Metric,
  type Query,
} from '../../query';
import { findMetricMentions, type MetricMention } from '../games/findMetricMentions';
import { parseEditionFilters } from '../games/parseEditionFilters';
import { parseSorts } from '../games/parseSort';
import type { Amounts } from '../games/readAmounts';
import { PAST_AUXILIARIES } from '../terms/tagGroups';
import { filterTerms, hasTag, hasText, isTagged, omitTerms, type Term } from '../terms/term';
import { findLookupProblem } from './findLookupProblem';

/** "$500 and $1,000 prizes" asks for two figures, not for their sum. */
function separateAmounts(metric: Metric): Metric[] {
  if (metric.prizes?.kind !== 'amount' || metric.prizes.condition.operator !== 'oneOf') {
    return [metric];
  }
  return metric.prizes.condition.values.map((value) => ({
    id: metric.id,
    prizes: { kind: 'amount', condition: { operator: 'oneOf', values: [value] } },
  }));
}

/** A "when" with no known verb gets both of the game's dates. */
function listReadings({ metric, phrase, isFallback }: MetricMention): Metric[] {
  const isUndecided = isFallback && metric.id === 'closeDate' && hasTag(phrase, 'when');
  return isUndecided ? [{ id: 'startDate' }, metric] : [metric];
}

/** "Cowboys versus the one next to it" compares one game with nothing that is known. */
function lacksSecondGame({ selection }: GameQuery, terms: readonly Term[]): boolean {
  if (selection.namedGameIds.length !== 1) return false;
  const wording = omitTerms(terms, 'those');
  const hasPeers = hasTag(terms, 'quantity', 'games');
  return wording.some((term, index) => {
    const [subject, object] = [wording[index - 1], wording[index + 1]];
    const isUnnamedGame = isTagged(object, 'pronoun', 'game') || object?.text === 'that 1';
    if (term.text === 'with' && hasText(terms, 'compare'))
      return isUnnamedGame || (isTagged(object, 'gameName') && !hasPeers);
    const isCutOff = !object && !hasPeers && term.text === 'vs' && isTagged(subject, 'gameName');
    return isTagged(term, 'than', 'betterThan', 'worseThan') && (isUnnamedGame || isCutOff);
  });
}

export function hasPastPeriod(
  terms: readonly Term[],
  isPastTense: boolean,
  today: IsoDate,
): boolean {
  return filterTerms(terms, 'period').some(
    ({ reportRange, futureRange }) =>
      ((isPastTense ? reportRange : futureRange).endDate ?? today) < today,
  );
}

/**
 * Parses a question about named games. A condition becomes a metric, so that "is it under $10?"
 * is answered with the price.
 */
export function parseLookup(
  terms: readonly Term[],
  selection: GameSelection,
  { phrases, topPrizeFilters }: Amounts,
  today: IsoDate,
): Query {
  const mentions = findMetricMentions(phrases, true);
  // A comma can part the words of one metric: "for the top prize, what are the odds?"
  const joinedMentions = findMetricMentions([phrases.flat()], true).filter(
    ({ metric }) =>
      METRICS[metric.id].unit === 'odds' ||
      metric.id === 'packCost' ||
      mentions.every(({ isFallback }) => isFallback),
  );
  const metrics = [...joinedMentions, ...mentions]
    .flatMap(listReadings)
    .concat(topPrizeFilters.map(({ metric }) => metric));
  const rank = parseSorts(phrases.flat(), mentions).find(
    ({ term }) =>
      selection.namedGameIds.length > 1 ||
      isTagged(term, 'best', 'worst', 'most', 'fewest', 'sortBy'),
  );
  const isSummed =
    selection.namedGameIds.length > 1 &&
    hasTag(terms, 'total') &&
    metrics.every(({ id }) => METRICS[id].isAdditive);
  const query: GameQuery = {
    subject: 'games',
    selection: { ...selection, editionFilters: parseEditionFilters(terms, phrases, today) },
    metrics: metrics.flatMap(separateAmounts),
    sort: rank ? { metric: rank.metric, direction: rank.direction } : null,
    limit: null,
    aggregate: isSummed ? 'sum' : null,
    hasLocation: hasTag(terms, 'location', 'nearMe'),
  };

  if (
    selection.namedGameIds.length === 0 ||
    hasTag(terms, 'otherGame') ||
    lacksSecondGame(query, terms)
  ) {
    return rejectQuery({ kind: 'missingGame' }, query);
  }
  // "Which games cost the same as Cowboys?" is not about Cowboys.
  const likeness =
    hasTag(terms, 'games') &&
    (selection.namedGameIds.length === 1 || hasTag(terms, 'which', 'what', 'other', 'any')) &&
    terms.find(({ text }) => /^(same|similar)/.test(text));
  if (likeness) return rejectQuery({ kind: 'unclearWords', text: likeness.text }, query);
  if (metrics.length === 0) {
    if (hasTag(terms, 'best', 'worst', 'better', 'betterThan', 'worse', 'worseThan')) {
      return rejectQuery({ kind: 'pickRequest' }, query);
    }
    if (hasTag(terms, 'unknown', 'vaguePeriod') || hasTag(phrases.flat(), 'quantity'))
      return rejectQuery({ kind: 'missingMetric' }, query);
  }
  const problem = findLookupProblem(query, terms, mentions);
  if (problem) return rejectQuery(problem, query);
  const hasDateMetric = metrics.some(({ id }) => METRICS[id].unit === 'date');
  const unansweredWord = terms.find(
    ({ tag }, index) =>
      (tag === 'when' && !hasDateMetric && isTagged(terms[index + 1], 'auxiliary')) ||
      (['where', 'vaguePeriod'].includes(tag) && hasText(terms, ...PAST_AUXILIARIES)),
  );
  if (unansweredWord)
    return rejectQuery({ kind: 'unclearWords', text: unansweredWord.text }, query);
  return !hasDateMetric && hasPastPeriod(terms, hasText(terms, ...PAST_AUXILIARIES), today)
    ? rejectQuery({ kind: 'noHistory' }, query)
    : query;
}
