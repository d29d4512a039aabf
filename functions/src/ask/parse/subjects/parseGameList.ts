import { addDays, type IsoDate } from '@prizetally/domain/dates';
import { toDateCondition } from '../../metrics/condition';
import { METRICS } from '../../metrics/metricTable';
import {
  rejectQuery,
  type Filter,
  type GameQuery,
  type GameSelection,
  type Query,
  type Sort,
} from '../../query';
import { findMetricMentions, type MetricMention } from '../games/findMetricMentions';
import { isInclusion } from '../games/isInclusion';
import {
  applyNegations,
  parseImpliedFilters,
  parseStatedFilters,
  type FilterContext,
  type FilterMention,
} from '../games/parseFilters';
import { parseSorts, type SortMention } from '../games/parseSort';
import { readLimit, type Amounts } from '../games/readAmounts';
import { GAME_NOUNS, NEGATIONS, PAST_AUXILIARIES, PRIZE_NOUNS } from '../terms/tagGroups';
import { hasSequence, hasTag, hasText, isTagged, omitTerms, type Term } from '../terms/term';
import { findListProblem } from './findListProblem';
import { findMisreading } from './findMisreading';

const NEW_GAME_DAY_COUNT = 30;
const NEWEST_FIRST: Sort = { metric: { id: 'startDate' }, direction: 'descending' };

/** Returns true for "how many top prizes", which asks for the figure and states no condition. */
function isAskedFor({ terms, phrase }: MetricMention): boolean {
  const wording = omitTerms(phrase, 'total', 'those', 'selection', 'there');
  return wording.some((term, index) => {
    const next = wording[index + 1];
    const isCounted = isTagged(next, ...PRIZE_NOUNS, 'prizeAmount', 'money', 'tickets', 'left');
    return (
      // In "which are closing, and when?", the condition precedes the question.
      (term.tag === 'when' && wording.slice(index).some((later) => terms.includes(later))) ||
      (isTagged(term, 'howMany', 'howMuch') && isCounted && terms.some((own) => own === next))
    );
  });
}

/** "Games with top prizes left" is a condition; "top prizes left in my favorites" is not. */
function isCondition(mention: MetricMention, terms: readonly Term[]): boolean {
  const start = terms.findIndex((term) =>
    mention.terms.some((own) => own.start === term.start && own.text === term.text),
  );
  const followsSubject = hasTag(
    terms.slice(0, start),
    ...GAME_NOUNS,
    ...([
      'which',
      'what',
      'any',
      'favorites',
      'selection',
      'quantity',
      'connector',
      'anyPrice',
    ] as const),
  );
  const isAdjective =
    METRICS[mention.metric.id].unit === 'date' ||
    hasTag(mention.phrase, 'dead', 'gone', 'still', ...NEGATIONS);
  return (
    !isAskedFor(mention) &&
    !isInclusion(mention, terms) &&
    (followsSubject || isAdjective || hasTag(mention.terms, 'win'))
  );
}

function isSummed(mention: MetricMention, terms: readonly Term[]): boolean {
  const { metric, phrase } = mention;
  const namesTotal =
    hasTag(phrase, 'total') && !hasTag(phrase, 'quantity') && !hasTag(terms, 'howMany', 'which');
  return METRICS[metric.id].isAdditive === true && (isAskedFor(mention) || namesTotal);
}

function readAggregate(terms: readonly Term[], mentions: MetricMention[]): GameQuery['aggregate'] {
  const [first] = mentions;
  if (hasTag(terms, 'average') && first && first.metric.id !== 'returnPerDollar') return 'average';
  if (mentions.some((mention) => isSummed(mention, terms)))
    return hasTag(terms, 'each') ? null : 'sum';
  return hasTag(terms, 'howMany') && !mentions.some(({ metric }) => metric.id === 'packSize')
    ? 'count'
    : null;
}

function readStatus(
  terms: readonly Term[],
  filters: readonly Filter[],
  isPastTense: boolean,
): GameSelection['status'] | null {
  const hasFilter = (metricId: string): boolean =>
    filters.some(({ metric, condition }) => metric.id === metricId && !condition.isNegated);
  if (hasSequence(terms, NEGATIONS, ['onSale'])) return 'closed';
  if (hasTag(terms, 'onSale') || hasSequence(terms, NEGATIONS, ['closed'])) return null;
  if (
    terms.some(({ tag, previousWord }) => tag === 'closed' && previousWord.startsWith('includ'))
  ) {
    return 'any';
  }
  if (hasTag(terms, 'closed') || (isPastTense && hasFilter('closeDate'))) return 'closed';
  return hasFilter('claimDeadline') && !hasTag(terms, 'closing') ? 'any' : null;
}

/** "Better odds than Cowboys" filters by that game's value. */
function compareWithGame({ metric, direction }: Sort, referenceGameId: string): Filter {
  const operator = direction === 'ascending' ? 'below' : 'above';
  return { metric, condition: { operator, values: [] }, referenceGameId };
}

/** Returns the filters that the mentions state or imply. A sort by a date implies that date too. */
function parseFilters(
  context: FilterContext,
  sorts: readonly SortMention[],
  question: readonly Term[],
): FilterMention[] {
  const statedFilters = parseStatedFilters(context);
  const impliedMentions = context.mentions.filter((mention) =>
    [...statedFilters, ...sorts].some((use) => use.mention === mention)
      ? mention === sorts[0]?.mention && METRICS[mention.metric.id].unit === 'date'
      : isCondition(mention, question),
  );
  const impliedFilters = parseImpliedFilters(impliedMentions, context.today);
  return applyNegations([...statedFilters, ...impliedFilters], context.terms);
}

/** "New games" alone are the newest first. Beside another order or condition, they are the recent ones. */
function restrictToNewGames(query: GameQuery, hasFilters: boolean, today: IsoDate): GameQuery {
  if (!query.sort && !query.aggregate && !hasFilters) return { ...query, sort: NEWEST_FIRST };
  const condition = toDateCondition({
    startDate: addDays(today, -NEW_GAME_DAY_COUNT),
    endDate: null,
  });
  const filters = [...query.selection.filters, { metric: NEWEST_FIRST.metric, condition }];
  return { ...query, selection: { ...query.selection, filters } };
}

export function parseGameList(
  question: readonly Term[],
  selection: GameSelection,
  { phrases, topPrizeFilters }: Amounts,
  today: IsoDate,
): Query {
  const terms = phrases.flat();
  const mentions = findMetricMentions(phrases, false);
  const isPastTense = hasTag(terms, 'closed') || hasText(question, ...PAST_AUXILIARIES);
  const context = { terms, mentions, isPastTense, today };
  const sorts = parseSorts(terms, mentions);
  const sort = sorts[0] ? { metric: sorts[0].metric, direction: sorts[0].direction } : null;
  const filterMentions = parseFilters(context, sorts, question);
  const filters = [
    ...topPrizeFilters,
    ...filterMentions.map(({ filter }) => filter),
    ...(sort ? selection.namedGameIds.map((id) => compareWithGame(sort, id)) : []),
  ];
  const status = readStatus(terms, filters, isPastTense);
  const aggregate = sort ? null : readAggregate(terms, mentions);
  const askedMentions = mentions.filter(
    aggregate === 'sum' ? (mention) => isSummed(mention, terms) : isAskedFor,
  );
  const query: GameQuery = {
    subject: 'games',
    selection: {
      ...selection,
      namedGameIds: [],
      filters: [...selection.filters, ...filters],
      status: status ?? selection.status,
    },
    metrics: [...askedMentions, ...mentions].map(({ metric }) => metric),
    sort,
    limit: readLimit(question),
    aggregate,
    hasLocation: hasTag(terms, 'location', 'nearMe'),
  };

  const problem =
    findListProblem(context, sorts, filterMentions) ?? findMisreading(query, question);
  if (problem) return rejectQuery(problem, query);
  const hasStartDate = [...filters, ...sorts].some(({ metric }) => metric.id === 'startDate');
  return hasTag(terms, 'new') && !hasStartDate
    ? restrictToNewGames(query, filters.length > 0, today)
    : query;
}
