import { getSilverPrices, hasFeature } from '@prizetally/domain/access';
import { formatDollars } from '@prizetally/domain/format';
import { removeDuplicates } from '../collections';
import { resolveCondition } from '../execute/selectGames';
import { IS_POSITIVE, IS_ZERO } from '../metrics/condition';
import { METRICS } from '../metrics/metricTable';
import type { Filter, GameSelection } from '../query';
import type { RestrictedRecords } from '../records/restrictRecords';
import { describeCondition, formatGameId, getMetricLabel, joinWithAnd } from './wording';

function describeFilter(filter: Filter, records: RestrictedRecords): string {
  const label = getMetricLabel(filter.metric);
  if (filter.condition === IS_POSITIVE) return `with ${label}`;
  if (filter.condition === IS_ZERO) return `no ${label}`;
  const { unit } = METRICS[filter.metric.id];
  return `${label} ${describeCondition(resolveCondition(filter, records), unit)}`;
}

/** Returns the conditions that were understood, as " (ticket price $5; no top prizes left)". */
export function describeConditions(selection: GameSelection, records: RestrictedRecords): string {
  const conditions = removeDuplicates([
    ...selection.nameFilters.map(
      ({ text, isExcluded }) => `${isExcluded ? 'except' : 'name has'} “${text}”`,
    ),
    ...selection.filters.map((filter) => describeFilter(filter, records)),
  ]);
  return conditions.length > 0 ? ` (${conditions.join('; ')})` : '';
}

/** Returns " for Cowboys (#2754)" or the like; empty when the selection covers every game. */
export function describeGames(selection: GameSelection, records: RestrictedRecords): string {
  const { namedGameIds, isFavoritesOnly, status } = selection;
  if (namedGameIds.length > 0) {
    return ` for ${joinWithAnd(namedGameIds.map((id) => formatGameId(id, records.names)))}`;
  }
  const conditions = describeConditions(selection, records);
  if (isFavoritesOnly) return ` for your favorites${conditions}`;
  if (status === 'onSale') return ` for games on sale${conditions}`;
  return conditions && ` for the matching games${conditions}`;
}

/** Tells a Silver user that a list or total leaves out the locked games. */
export function describePlanLimit({ access }: RestrictedRecords): string {
  if (hasFeature(access, 'allGames')) return '';
  return `This covers the ${joinWithAnd(getSilverPrices(access).map(formatDollars))} games in your plan.`;
}
