import { isLowerBetter, METRICS } from '../../metrics/metricTable';
import type { Sort, SortDirection } from '../../query';
import { COMPARATIVES, SUPERLATIVES } from '../terms/tagGroups';
import { filterTerms, hasTag, isTagged, type Tag, type Term } from '../terms/term';
import { findNearestMention, type MetricMention } from './findMetricMentions';

/** Superlatives that name their own metric. */
const INTRINSIC_SORTS: Partial<Record<Tag, Sort>> = {
  newest: { metric: { id: 'startDate' }, direction: 'descending' },
  oldest: { metric: { id: 'startDate' }, direction: 'ascending' },
  cheapest: { metric: { id: 'price' }, direction: 'ascending' },
  priciest: { metric: { id: 'price' }, direction: 'descending' },
};

const DATE_SUPERLATIVES: Tag[] = ['newest', 'oldest', 'earliest'];
const UNFAVORABLE_TAGS: Tag[] = [
  'worst',
  'worse',
  'worseThan',
  'lowest',
  'fewest',
  'less',
  'smaller',
  'below',
];

const LOSS_WORDING = /\b(los(e|es|s|ing)|house|keeps?|unlikely)\b/;

export interface SortMention extends Sort {
  term: Term;
  mention: MetricMention | undefined;
}

/** "Lowest odds" is the smallest X in "1 in X"; "lowest chance" is the largest. */
function getDirection(term: Term, { metric, terms, phrase }: MetricMention): SortDirection {
  if (isTagged(term, 'oldest', 'earliest')) return 'ascending';
  // The smallest loss is the highest return.
  const isInverted =
    (metric.id === 'returnPerDollar' || isLowerBetter(metric.id)) &&
    !isTagged(term, 'best', 'worst', 'better', 'worse', 'sortBy') &&
    phrase.some(({ text }) => LOSS_WORDING.test(text));
  const isUnfavorable = isTagged(term, ...UNFAVORABLE_TAGS) !== isInverted;
  if (!isLowerBetter(metric.id)) return isUnfavorable ? 'ascending' : 'descending';
  const meansSmallestNumber =
    isTagged(term, 'lowest', 'smaller') && terms.some(({ text }) => /^(odds|1 in)/.test(text));
  return isUnfavorable && !meansSmallestNumber ? 'descending' : 'ascending';
}

/** Returns true for a figure that states no condition when it has no number. */
function isRankable({ metric, phrase }: MetricMention): boolean {
  const { unit } = METRICS[metric.id];
  return !['date', 'count'].includes(unit) && metric.id !== 'price' && !hasTag(phrase, 'quantity');
}

function readSort(term: Term, mentions: MetricMention[], terms: readonly Term[]): SortMention[] {
  const intrinsicSort = INTRINSIC_SORTS[term.text === 'cheaper than' ? 'cheapest' : term.tag];
  const candidates = mentions.filter(({ metric, phrase }) => {
    const isDate = METRICS[metric.id].unit === 'date';
    if (isTagged(term, ...DATE_SUPERLATIVES)) return isDate && phrase.includes(term);
    if (intrinsicSort) return metric.id === 'packCost';
    if (!isDate || term.tag === 'sortBy') return true;
    // In "the closing game with the most prize money", the date only selects the games.
    return (
      phrase.includes(term) &&
      !mentions.some((other) => other.phrase === phrase && isRankable(other))
    );
  });
  const mention = findNearestMention(term, candidates, terms);
  if (!mention) return intrinsicSort ? [{ ...intrinsicSort, term, mention }] : [];
  const direction = intrinsicSort?.direction ?? getDirection(term, mention);
  return [{ metric: mention.metric, direction, term, mention }];
}

/** Returns false for the end of "top to bottom", and for "their last top prize". */
function statesOrder(term: Term, terms: readonly Term[]): boolean {
  const index = terms.indexOf(term);
  const endsRange =
    term.previousWord === 'to' &&
    term.article === '' &&
    hasTag(terms.slice(0, index), ...SUPERLATIVES);
  return !endsRange && !(term.text === 'last' && isTagged(terms[index + 1], 'topPrize'));
}

/** Returns each ordering that the terms ask for, the most explicit first. */
export function parseSorts(terms: readonly Term[], mentions: MetricMention[]): SortMention[] {
  const orderTerms = terms.filter((term) => statesOrder(term, terms));
  const superlatives = filterTerms(orderTerms, ...SUPERLATIVES, 'maxWin');
  // "Top" yields to any other superlative: "the top 3 with the worst odds".
  const rankingTermsByStrength = [
    superlatives.filter((term) => term.text !== 'top'),
    superlatives,
    filterTerms(terms, ...COMPARATIVES),
    terms.filter(
      (term) =>
        term.previousWord === 'by' &&
        (term.tag === 'total' || mentions.some((m) => m.terms.includes(term))),
    ),
    filterTerms(terms, 'sortBy'),
    filterTerms(hasTag(terms, 'quantity', 'not') ? [] : terms, 'soldOut'),
  ];
  return (
    rankingTermsByStrength
      .map((rankingTerms) => rankingTerms.flatMap((term) => readSort(term, mentions, terms)))
      .find((sorts) => sorts.length > 0) ?? []
  );
}
