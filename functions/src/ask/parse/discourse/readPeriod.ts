import type { PeriodBound } from '../../vocabulary/periods';
import { selectSubject } from '../selectSubject';
import { applyBound } from '../terms/applyBound';
import { OWN_TICKET_TAGS } from '../terms/tagGroups';
import {
  filterTerms,
  findTerm,
  hasSequence,
  hasTag,
  hasHighRelevance,
  type Term,
} from '../terms/term';

const BOUNDS_BY_WORD = new Map<string, PeriodBound>([
  ['since', 'since'],
  ['after', 'after'],
  ['before', 'before'],
  ['until', 'until'],
  ['by', 'until'],
]);

/** Gives each period the bound of the reference to it: "since then", "before that day". */
export function applyReferenceBound(terms: readonly Term[]): Term[] {
  const reference = findTerm(terms, 'thatTime');
  const bound =
    BOUNDS_BY_WORD.get(reference?.text.split(' ')[0] ?? '') ??
    BOUNDS_BY_WORD.get(reference?.previousWord ?? '');
  return terms.map((term) =>
    bound && term.tag === 'period' && term.reportRange.startDate && term.reportRange.endDate
      ? { ...term, ...applyBound(term, bound) }
      : term,
  );
}

/** "I was away yesterday. What was claimed that day?" and "I have been away since May. What is new?" */
export function readPeriod(clause: Term[], askingTerms: Term[]): Term[] {
  const periods = filterTerms(clause, 'period');
  if (hasTag(askingTerms, 'thatTime')) return periods;
  if (hasTag(askingTerms, 'period')) return [];
  if (hasSequence(clause, ['only'], ['period'])) return periods;
  const lacksPeriod =
    (selectSubject(askingTerms) !== 'games' ||
      hasTag(askingTerms, 'start', 'new', 'claimed', ...OWN_TICKET_TAGS)) &&
    !hasTag(askingTerms, 'vaguePeriod', 'when', 'gameName', 'left', 'all', 'newest');
  const relevantPeriods = periods.filter(
    (period) =>
      lacksPeriod &&
      (hasHighRelevance(period) ||
        period.text.startsWith('since') ||
        period.previousWord === 'about' ||
        hasTag(clause, 'only')),
  );
  return relevantPeriods.flatMap((period) => [...filterTerms(clause, 'exclude'), period]);
}
