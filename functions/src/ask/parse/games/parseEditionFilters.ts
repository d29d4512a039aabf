import type { IsoDate } from '@prizetally/domain/dates';
import type { Filter } from '../../query';
import { GAME_NOUNS } from '../terms/tagGroups';
import { isTagged, type Term } from '../terms/term';
import { findMetricMentions } from './findMetricMentions';
import { applyNegations, parseImpliedFilters, parseStatedFilters } from './parseFilters';

/** Reads the relative clauses that describe a named game: "the Mega Loteria that is not closing". */
export function parseEditionFilters(
  question: readonly Term[],
  phrases: readonly Term[][],
  today: IsoDate,
): Filter[] {
  const clauses = phrases.filter(
    ([opener]) =>
      opener?.tag === 'connector' &&
      isTagged(question[question.indexOf(opener) - 1], 'gameName', ...GAME_NOUNS),
  );
  const terms = clauses.flat();
  const mentions = findMetricMentions(clauses, false);
  const statedFilters = parseStatedFilters({ terms, mentions, isPastTense: false, today });
  const filters = statedFilters.length > 0 ? statedFilters : parseImpliedFilters(mentions, today);
  return applyNegations(filters, terms).map(({ filter }) => filter);
}
