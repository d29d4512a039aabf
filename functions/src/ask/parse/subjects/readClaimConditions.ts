import type { Condition } from '../../metrics/condition';
import { rejectQuery, type DataQuery, type Query } from '../../query';
import { findNegation, readCondition } from '../games/quantityConditions';
import { NEGATIONS } from '../terms/tagGroups';
import { filterTerms, hasTag, isTagged, type Term, type TermOf } from '../terms/term';

/** The smallest top prize is above this, so a smaller bare number is a count. */
const MAX_CLAIM_COUNT = 99;
const TIME_PREPOSITIONS = ['before', 'after', 'since', 'until', 'during'];
const PERIOD_CHOICE = /^(which|what) | or (?!\d$|later|after|before|earlier)/;

interface ClaimConditions {
  amount: Condition | null;
  period: TermOf<'period'> | undefined;
  usedTerms: (Term | undefined)[];
}

/** Joins "at least $100,000 but under $1 million". Prizes are whole dollars, so the range is inclusive. */
function joinBounds(lower: Condition, upper: Condition): Condition | null {
  if (
    !['above', 'atLeast'].includes(lower.operator) ||
    !['below', 'atMost'].includes(upper.operator)
  )
    return null;
  const minimum = Math.min(...lower.values) + (lower.operator === 'above' ? 1 : 0);
  const maximum = Math.max(...upper.values) - (upper.operator === 'below' ? 1 : 0);
  return minimum <= maximum ? { operator: 'between', values: [minimum, maximum] } : null;
}

/** Reads the prize amount and the period, which claims and daily changes both filter by. */
export function readClaimConditions(terms: readonly Term[]): ClaimConditions {
  const [quantity, secondQuantity] = filterTerms(terms, 'quantity').filter(
    ({ unit, values }) => unit === 'dollars' || Math.min(...values) > MAX_CLAIM_COUNT,
  );
  const periods = filterTerms(terms, 'period');
  const period = periods.findLast(({ text }) => text !== 'today') ?? periods[0];
  const samePeriods = periods.filter(
    ({ text, reportRange }) =>
      text === 'today' || reportRange.startDate === period?.reportRange.startDate,
  );
  const amount = quantity ? readCondition(quantity, terms) : null;
  const range =
    amount && secondQuantity && joinBounds(amount, readCondition(secondQuantity, terms));
  const amountTerms = [quantity, range && secondQuantity].flatMap((term) =>
    term ? [term, findNegation(term, terms)] : [],
  );
  return {
    amount: range ?? amount,
    period,
    usedTerms: [
      ...amountTerms,
      ...terms.filter(({ text }) => text === 'at least 1'),
      ...samePeriods,
    ],
  };
}

/** Returns an unknown word that stands where a date would: "before Juneteenth". */
export function findUnknownTime(terms: readonly Term[]): Term | undefined {
  return filterTerms(terms, 'unknown').find(
    ({ previousWord, text }) => TIME_PREPOSITIONS.includes(previousWord) && !text.endsWith('ing'),
  );
}

/** Returns a term that compares periods: "which month had the most", "more in May or June". */
function findComparedPeriod(terms: readonly Term[]): Term | undefined {
  if (!hasTag(terms, 'most', 'fewest', 'more', 'less', 'better', 'worse')) return undefined;
  return filterTerms(terms, 'when', 'period').find(({ text }) => PERIOD_CHOICE.test(text));
}

/** Returns the conditions on games that only a game query applies: "new games", "closing games". */
function listGameStates(terms: readonly Term[]): Term[] {
  return terms.filter(
    (term, index) =>
      isTagged(term, 'new', 'closing', 'closed') && isTagged(terms[index + 1], 'games'),
  );
}

/** Returns `query`, unless a number, date, negation or other condition of `terms` is not among usedTerms. */
export function rejectUnusedTerms(
  query: DataQuery,
  terms: readonly Term[],
  usedTerms: readonly (Term | undefined)[],
): Query {
  const conditions = [
    ...filterTerms(terms, 'quantity', 'period', 'vaguePeriod', ...NEGATIONS),
    ...listGameStates(terms),
  ];
  const ranksDays = query.subject === 'changes' && query.view === 'claimedByDay';
  const unclearTerm =
    conditions.find((term) => !usedTerms.includes(term)) ??
    findUnknownTime(terms) ??
    (ranksDays ? undefined : findComparedPeriod(terms));
  return unclearTerm ? rejectQuery({ kind: 'unclearWords', text: unclearTerm.text }, query) : query;
}
