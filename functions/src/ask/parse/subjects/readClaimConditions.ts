import type { Condition } from '../../metrics/condition';
import { rejectQuery, type DataQuery, type Query } from '../../query';
import { findNegation, readCondition } from '../games/quantityConditions';
import { NEGATIONS } from '../terms/tagGroups';
import { filterTerms, type Term, type TermOf } from '../terms/term';

/** The smallest top prize is above this, so a smaller bare number is a count. */
const MAX_CLAIM_COUNT = 99;
const TIME_PREPOSITIONS = ['before', 'after', 'since', 'until', 'during'];

interface ClaimConditions {
  amount: Condition | null;
  period: TermOf<'period'> | undefined;
  usedTerms: (Term | undefined)[];
}

/** Reads the prize amount and the period, which claims and daily changes both filter by. */
export function readClaimConditions(terms: readonly Term[]): ClaimConditions {
  const quantity = filterTerms(terms, 'quantity').find(
    ({ unit, values }) => unit === 'dollars' || Math.min(...values) > MAX_CLAIM_COUNT,
  );
  const periods = filterTerms(terms, 'period');
  const period = periods.findLast(({ text }) => text !== 'today') ?? periods[0];
  const samePeriods = periods.filter(
    ({ text, reportRange }) =>
      text === 'today' || reportRange.startDate === period?.reportRange.startDate,
  );
  return {
    amount: quantity ? readCondition(quantity, terms) : null,
    period,
    usedTerms: [quantity, quantity && findNegation(quantity, terms), ...samePeriods],
  };
}

/** Returns an unknown word that stands where a date would: "before Juneteenth". */
export function findUnknownTime(terms: readonly Term[]): Term | undefined {
  return filterTerms(terms, 'unknown').find(
    ({ previousWord, text }) => TIME_PREPOSITIONS.includes(previousWord) && !text.endsWith('ing'),
  );
}

/** Returns `query`, unless a number, date or negation of `terms` is not among usedTerms. */
export function rejectUnusedTerms(
  query: DataQuery,
  terms: readonly Term[],
  usedTerms: readonly (Term | undefined)[],
): Query {
  const unclearTerm =
    filterTerms(terms, 'quantity', 'period', 'vaguePeriod', ...NEGATIONS).find(
      (term) => !usedTerms.includes(term),
    ) ?? findUnknownTime(terms);
  return unclearTerm ? rejectQuery({ kind: 'unclearWords', text: unclearTerm.text }, query) : query;
}
