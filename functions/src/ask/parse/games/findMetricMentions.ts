import { isLowerBetter } from '../../metrics/metricTable';
import type { Metric } from '../../query';
import { CLOSE_TAGS, PRIZE_NOUNS, SUPERLATIVES } from '../terms/tagGroups';
import {
  areAdjacent,
  createImpliedTerm,
  filterTerms,
  findTerm,
  hasSequence,
  hasTag,
  hasText,
  isTagged,
  type Meaning,
  type Quantity,
  type Term,
} from '../terms/term';
import { FALLBACK_METRIC_RULES } from './fallbackMetricRules';
import { METRIC_RULES, SHARED_TAGS, type MetricRule } from './metricRules';
import { statesAge } from './statesAge';

export interface MetricMention {
  metric: Metric;
  /** The terms that name the metric. */
  terms: Term[];
  phrase: readonly Term[];
  /** True when no word names the metric, which only a word such as "when" suggests. */
  isFallback?: boolean;
}

/** A threshold can name its metric by its unit alone: "better than 1 in 4". */
const UNIT_MEANINGS: Partial<Record<Quantity['unit'], Meaning>> = {
  odds: { tag: 'odds' },
  percent: { tag: 'percent' },
  cents: { tag: 'return' },
  none: { tag: 'count' },
  scaled: { tag: 'count' },
};

/** "Ranked by jackpot" and "how high do the prizes go" ask for an amount, not for a count. */
function listAmountMeanings(phrase: readonly Term[]): Meaning[] {
  if (
    phrase.some(
      ({ tag, text, previousWord }) =>
        tag === 'topPrize' && previousWord === 'by' && !text.endsWith('s'),
    )
  )
    return hasTag(phrase, 'odds', 'left') ? [] : [{ tag: 'size' }];
  return hasText(phrase, 'how high') && hasTag(phrase, 'prize') ? [{ tag: 'highest' }] : [];
}

/** "Packs under $300" bounds a price, and "over $10 million left" prize money. */
function listDollarMeanings(phrase: readonly Term[]): Meaning[] {
  const amount = filterTerms(phrase, 'quantity').find(({ unit }) => unit === 'dollars');
  if (!amount || hasTag(phrase, 'price', 'money', 'guarantee')) return [];
  if (hasTag(phrase, 'pack')) return [{ tag: 'price' }];
  return isTagged(phrase[phrase.indexOf(amount) + 1], 'left') ? [{ tag: 'money' }] : [];
}

/** "Jackpot odds" is one metric, whatever else the phrase says about the jackpot. */
function namesTopPrizeOdds(phrase: readonly Term[]): boolean {
  return phrase.some(
    (term, index) =>
      term.tag === 'topPrize' &&
      !term.text.endsWith('s') &&
      isTagged(phrase[index + 1], 'odds') &&
      areAdjacent(term, phrase[index + 1]),
  );
}

/** "How many are unsold?" */
function impliesTickets(phrase: readonly Term[]): boolean {
  return hasText(phrase, 'unsold', 'in circulation') && !hasTag(phrase, 'games', ...PRIZE_NOUNS);
}

/** "tickets left per top prize", "tickets for each remaining jackpot" */
function dividesTickets(phrase: readonly Term[]): boolean {
  const divisor = phrase.find(({ previousWord }) => /^(per|each|every)$/.test(previousWord));
  return hasTag(phrase, 'tickets') && isTagged(divisor, 'topPrize', 'prizeAmount', 'left');
}

function matchRule({ needs, unless = [], absorbs = [] }: MetricRule, terms: Term[]): Term[] | null {
  const neededTerms = needs.flatMap((tags) => findTerm(terms, ...[tags].flat()) ?? []);
  if (neededTerms.length < needs.length || hasTag(terms, ...unless)) return null;
  return [
    ...neededTerms.filter((term) => !isTagged(term, ...SHARED_TAGS)),
    ...filterTerms(terms, ...absorbs),
  ];
}

function applyRules(
  rules: MetricRule[],
  phrase: readonly Term[],
  isLookup: boolean,
): MetricMention[] {
  const impliedMeanings: Meaning[] = [
    ...filterTerms(phrase, 'quantity').flatMap(({ unit }) => UNIT_MEANINGS[unit] ?? []),
    ...(statesAge(phrase) && !hasTag(phrase, ...CLOSE_TAGS) ? [{ tag: 'start' } as const] : []),
    ...(namesTopPrizeOdds(phrase) ? [{ tag: 'win' } as const] : []),
    ...(impliesTickets(phrase) ? [{ tag: 'tickets' } as const] : []),
    ...(isLookup && dividesTickets(phrase) ? [{ tag: 'odds' } as const] : []),
    ...listAmountMeanings(phrase),
    ...listDollarMeanings(phrase),
    ...(phrase.some(({ previousWord }) => previousWord === 'by')
      ? [{ tag: 'sortBy' } as const]
      : []),
    ...(isLookup ? [{ tag: 'lookup' } as const] : []),
  ];
  let unusedTerms = [...phrase, ...impliedMeanings.map(createImpliedTerm)];
  const mentions: MetricMention[] = [];
  for (const rule of rules) {
    const terms = matchRule(rule, unusedTerms);
    if (!terms) continue;
    const prizes = filterTerms(terms, 'prizeAmount')[0]?.prizes;
    mentions.push({ metric: { id: rule.metricId, ...(prizes && { prizes }) }, terms, phrase });
    // The superlative of "highest return" cannot also make a "highest prize".
    unusedTerms = unusedTerms.filter(
      (term) =>
        !terms.some(
          (own) =>
            own === term || (isTagged(term, 'highest', 'lowest', 'best') && areAdjacent(term, own)),
        ),
    );
  }
  return mentions;
}

/** In "rank the jackpot odds, best chance first", the plain odds repeat the specific ones. */
function resolvePlainOdds(mention: MetricMention, mentions: MetricMention[]): MetricMention {
  if (mention.metric.id !== 'overallOdds' || hasTag(mention.terms, 'overall', 'win'))
    return mention;
  const antecedent = mentions.find(
    ({ metric, phrase }) =>
      metric.id !== 'overallOdds' &&
      isLowerBetter(metric.id) &&
      !hasTag(phrase, 'quantity', 'and', ...SUPERLATIVES),
  );
  return antecedent ? { ...mention, metric: antecedent.metric } : mention;
}

export function findMetricMentions(phrases: readonly Term[][], isLookup: boolean): MetricMention[] {
  const mentions = phrases.flatMap((phrase) => applyRules(METRIC_RULES, phrase, isLookup));
  const fallbackPhrases = phrases.filter(
    (phrase) =>
      mentions.length === 0 ||
      ((isLookup
        ? hasTag(phrase, 'howMuch', 'onSale') || hasSequence(phrase, ['howMany'], ['tickets'])
        : hasSequence(phrase, ['most', 'fewest'], ['sold', 'tickets'])) &&
        !mentions.some((m) => m.phrase === phrase)),
  );
  return [
    ...(isLookup ? mentions : mentions.map((mention) => resolvePlainOdds(mention, mentions))),
    ...fallbackPhrases.flatMap((phrase) =>
      applyRules(FALLBACK_METRIC_RULES, phrase, isLookup)
        .slice(0, 1)
        .map((mention) => ({ ...mention, isFallback: true })),
    ),
  ];
}

/** Returns the mention nearest to `term` in `terms`; a later one wins a tie. */
export function findNearestMention(
  term: Term,
  mentions: readonly MetricMention[],
  terms: readonly Term[],
): MetricMention | undefined {
  const index = terms.indexOf(term);
  const measureDistance = (mention: MetricMention): number => {
    const offsets = mention.terms
      .filter((mentionTerm) => terms.includes(mentionTerm))
      .map((mentionTerm) => Math.abs(terms.indexOf(mentionTerm) - index - 0.25));
    return Math.min(terms.length, ...offsets) + (mention.phrase.includes(term) ? 0 : terms.length);
  };
  return mentions.toSorted((a, b) => measureDistance(a) - measureDistance(b))[0];
}
