import { getClassifiers } from '../classifier/trainedClassifiers';
import { GAME_NAME, maskNames } from '../classifier/words';
import { listEntries } from '../collections';
import type { MetricId } from '../metrics/metricTable';
import {
  getDataQuery,
  rejectQuery,
  UNFILTERED_CLAIM_QUERY,
  type DataQuery,
  type Query,
} from '../query';
import { FIGURE_METRICS, SIMILAR_FIGURES, type Figure } from '../vocabulary/figures';
import { filterQuantities } from './games/quantityRoles';
import type { ParsedQuestion } from './parseQuestion';
import { hasTag, type Term } from './terms/term';

/** The lead over the parsed figures at which a lookup also gives the classifier's figure. */
const MIN_LEAD_TO_ADD = 0.3;
/** The lead at which the parsed query counts as a misreading. */
const MIN_LEAD_TO_OVERRULE = 0.6;
/** The lead over every other figure that answers a lookup that the parser could not read. */
const MIN_LEAD_TO_ANSWER = 0.4;

type Scores = Record<Figure, number>;

function needsAmount(figure: Figure): boolean {
  return figure === 'prizeOdds' || figure === 'prizesRemaining';
}

/** Beside a game's name, even a number that reads as a ticket price may be a prize amount. */
function mayHaveAmount(terms: readonly Term[]): boolean {
  return hasTag(terms, 'gameName')
    ? hasTag(terms, 'quantity')
    : filterQuantities(terms, 'prizeAmount').length > 0;
}

function isCompleteMetric(figure: Figure): figure is keyof typeof FIGURE_METRICS {
  return figure in FIGURE_METRICS && !needsAmount(figure);
}

function listParsedFigures(query: DataQuery): Figure[] {
  if (query.subject !== 'games') return [query.subject];
  const { metrics, sort, selection } = query;
  const conditions = sort ? [sort, ...selection.filters] : selection.filters;
  const metricIds = [...metrics, ...conditions.map(({ metric }) => metric)].map(({ id }) => id);
  // An answer with no metric of its own shows these two.
  if (metrics.length === 0 && !sort) metricIds.push('price', 'topPrizesRemaining');
  return listEntries<keyof typeof FIGURE_METRICS, MetricId[]>(FIGURE_METRICS)
    .filter(([, ids]) => ids.some((id) => metricIds.includes(id)))
    .map(([figure]) => figure);
}

function measureLead(figure: Figure, otherFigures: readonly Figure[], scores: Scores): number {
  return scores[figure] - Math.max(0, ...otherFigures.map((other) => scores[other]));
}

/** Asks for `figure` of the named games. Returns null when that could drop a condition of `terms`. */
function createLookup(
  figure: Figure,
  { selection }: DataQuery,
  terms: readonly Term[],
): Query | null {
  const hasCondition = hasTag(
    terms,
    'quantity',
    'period',
    'vaguePeriod',
    'location',
    'nearMe',
    'games',
    'exclude',
    'those',
  );
  if (hasCondition || selection.namedGameIds.length === 0) return null;
  if (figure === 'claims') return { ...UNFILTERED_CLAIM_QUERY, selection };
  if (!isCompleteMetric(figure)) return null;
  const metrics = [{ id: figure }];
  return {
    subject: 'games',
    selection,
    metrics,
    sort: null,
    limit: null,
    aggregate: null,
    hasLocation: false,
  };
}

/**
 * Compares the parsed query with the figure that a classifier reads from the whole message.
 * Returns that query, a corrected one, or a request for clarification.
 */
export function verifyFigure({
  query,
  terms,
  messageTerms,
  words,
  gameNames,
  isElliptical,
}: ParsedQuestion): Query {
  const dataQuery = getDataQuery(query);
  // The classifier does not see the words that a follow-up takes from the question before it.
  if (!dataQuery || isElliptical) return query;

  const scores = getClassifiers().figure(maskNames(words, gameNames, GAME_NAME));
  const [figure, ...otherFigures] = listEntries(scores)
    .sort(([, a], [, b]) => b - a)
    .map(([label]) => label)
    .filter((label) => !needsAmount(label) || mayHaveAmount(messageTerms));
  if (!figure) return query;

  if (query.subject === 'unanswered') {
    const isUnread = ['unclearWords', 'missingMetric', 'unsupportedTopic'].includes(
      query.problem.kind,
    );
    const isCertain = measureLead(figure, otherFigures, scores) >= MIN_LEAD_TO_ANSWER;
    return (isUnread && isCertain && createLookup(figure, dataQuery, terms)) || query;
  }

  const parsedFigures = listParsedFigures(dataQuery);
  const similarFigures = parsedFigures.flatMap((parsed) => SIMILAR_FIGURES[parsed] ?? []);
  const lead = measureLead(figure, [...parsedFigures, ...similarFigures], scores);
  const isLookup = dataQuery.subject === 'games' && dataQuery.selection.namedGameIds.length > 0;
  if (isLookup && dataQuery.metrics.length > 0 && isCompleteMetric(figure)) {
    if (lead < MIN_LEAD_TO_ADD) return query;
    return {
      ...dataQuery,
      metrics: [{ id: figure }, ...dataQuery.metrics],
      sort: null,
      aggregate: null,
    };
  }
  if (lead < MIN_LEAD_TO_OVERRULE) return query;
  return (
    createLookup(figure, dataQuery, terms) ??
    rejectQuery({ kind: 'unclearWords', text: '' }, dataQuery)
  );
}
