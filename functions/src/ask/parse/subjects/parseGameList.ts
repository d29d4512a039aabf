import { addDays, countDaysBetween, type IsoDate } from '@prizetally/domain/dates';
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
import { applyNegations, parseImpliedFilters, parseStatedFilters } from '../games/parseFilters';
import { parseSorts, type SortMention } from '../games/parseSort';
import { readLimit, type Amounts } from '../games/readAmounts';
import { COMPARATIVES, GAME_NOUNS, NEGATIONS, PRIZE_NOUNS } from '../terms/tagGroups';
import { filterTerms, hasSequence, hasTag, isTagged, omitTerms, type Term } from '../terms/term';
import { hasPastPeriod, isPastAuxiliary } from './parseLookup';

const NEW_GAME_DAY_COUNT = 30;
/** "The best odds this week" asks for the current figures. */
const MAX_CURRENT_PERIOD_AGE_DAYS = 6;
const NEWEST_FIRST: Sort = { metric: { id: 'startDate' }, direction: 'descending' };

/** Returns true for "how many top prizes", which asks for the figure and states no condition. */
function isAskedFor({ terms, phrase }: MetricMention): boolean {
  const wording = omitTerms(phrase, 'total', 'those', 'selection', 'there');
  return wording.some((term, index) => {
    const next = wording[index + 1];
    const isCounted = isTagged(next, ...PRIZE_NOUNS, 'prizeAmount', 'money', 'tickets', 'left');
    return (
      term.tag === 'when' ||
      (isTagged(term, 'howMany', 'howMuch') && isCounted && terms.some((own) => own === next))
    );
  });
}

/** "Games with top prizes left" is a condition; "top prizes left in my favorites" is not. */
function isCondition(mention: MetricMention, terms: readonly Term[]): boolean {
  const start = terms.findIndex((term) => mention.terms.some((own) => own.start === term.start));
  const followsSubject = hasTag(
    terms.slice(0, start),
    ...GAME_NOUNS,
    ...(['which', 'what', 'any', 'favorites', 'selection', 'quantity', 'connector'] as const),
  );
  const isAdjective =
    METRICS[mention.metric.id].unit === 'date' ||
    hasTag(mention.phrase, 'dead', 'gone', 'still', ...NEGATIONS);
  return !isAskedFor(mention) && (followsSubject || isAdjective);
}

function readAggregate(terms: readonly Term[], mentions: MetricMention[]): GameQuery['aggregate'] {
  const [first] = mentions;
  if (hasTag(terms, 'average') && first && first.metric.id !== 'returnPerDollar') return 'average';
  const isSummed = mentions.some(
    (mention) =>
      METRICS[mention.metric.id].isAdditive &&
      (isAskedFor(mention) ||
        (hasTag(mention.phrase, 'total') && !hasTag(terms, 'howMany', 'which'))),
  );
  if (isSummed) return hasTag(terms, 'each') ? null : 'sum';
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

function findSecondSort([first, ...rest]: SortMention[]): Term[] {
  return rest.filter(({ metric }) => metric.id !== first?.metric.id).map(({ term }) => term);
}

export function parseGameList(
  question: readonly Term[],
  selection: GameSelection,
  { phrases, topPrizeFilters }: Amounts,
  today: IsoDate,
): Query {
  const terms = phrases.flat();
  const mentions = findMetricMentions(phrases, false);
  const isPastTense = hasTag(terms, 'closed') || question.some(isPastAuxiliary);
  const sorts = parseSorts(terms, mentions);
  const statedFilters = parseStatedFilters({ terms, mentions, isPastTense, today });
  const bareMentions = mentions.filter(
    (mention) => ![...statedFilters, ...sorts].some((use) => use.mention === mention),
  );
  const impliedFilters = parseImpliedFilters(
    mentions.filter((mention) =>
      bareMentions.includes(mention)
        ? isCondition(mention, question)
        : mention === sorts[0]?.mention && METRICS[mention.metric.id].unit === 'date',
    ),
    today,
  );
  const filterMentions = applyNegations([...statedFilters, ...impliedFilters], terms);
  const filters = [...topPrizeFilters, ...filterMentions.map(({ filter }) => filter)];

  const sort = sorts[0] ? { metric: sorts[0].metric, direction: sorts[0].direction } : null;
  const aggregate =
    sort && selection.namedGameIds.length === 0 ? null : readAggregate(terms, mentions);
  const asksForNewGames = bareMentions.some((mention) => hasTag(mention.terms, 'new'));
  if (asksForNewGames && (sort ?? aggregate ?? filters[0])) {
    const range = { startDate: addDays(today, -NEW_GAME_DAY_COUNT), endDate: null };
    filters.push({ metric: NEWEST_FIRST.metric, condition: toDateCondition(range) });
  }
  if (sort) filters.push(...selection.namedGameIds.map((id) => compareWithGame(sort, id)));

  const status = readStatus(terms, filters, isPastTense);
  const query: GameQuery = {
    subject: 'games',
    selection: {
      ...selection,
      namedGameIds: [],
      filters: [...selection.filters, ...filters],
      status: status ?? selection.status,
    },
    metrics: [...mentions.filter(isAskedFor), ...mentions].map(({ metric }) => metric),
    sort: sort ?? (asksForNewGames && !aggregate ? NEWEST_FIRST : null),
    limit: readLimit(question),
    aggregate,
    hasLocation: hasTag(terms, 'location', 'nearMe'),
  };

  const usedTerms = filterMentions.flatMap((mention) => mention.usedTerms);
  const unusedTerms = terms.filter((term) => !usedTerms.includes(term));
  // "Which ticket?" asks for one game by no figure.
  const asksForOne =
    mentions.length + filters.length === 0 &&
    isTagged(terms.at(-1), 'game', 'ticket', 'pronoun') &&
    hasTag(terms, 'which') &&
    !hasTag(question, 'quantity', 'gameName');
  if ((asksForOne || hasTag(terms, 'best', 'worst', 'better')) && !sort)
    return rejectQuery({ kind: 'pickRequest' }, query);
  if (hasTag(terms, 'highest', 'lowest', 'most', 'fewest', 'sortBy') && !sort) {
    return rejectQuery({ kind: 'missingMetric' }, query);
  }
  if (hasPastPeriod([...unusedTerms, ...question.filter(isPastAuxiliary)], today)) {
    return rejectQuery({ kind: 'noHistory' }, query);
  }
  const [unclearTerm] = [
    ...filterTerms(unusedTerms, 'quantity', 'vaguePeriod', ...(status ? [] : NEGATIONS)),
    ...filterTerms(terms, 'prizeAmount', 'money', 'percent', 'redeem').filter(
      (term) => !mentions.some((m) => m.terms.includes(term)),
    ),
    ...findSecondSort(sorts),
    ...filterTerms(unusedTerms, 'period').filter(
      ({ futureRange }) =>
        countDaysBetween(futureRange.startDate ?? today, today) > MAX_CURRENT_PERIOD_AGE_DAYS,
    ),
    ...filterTerms(terms, ...COMPARATIVES).filter(
      (term) => !sorts.some((use) => use.term === term),
    ),
  ];
  return unclearTerm ? rejectQuery({ kind: 'unclearWords', text: unclearTerm.text }, query) : query;
}
