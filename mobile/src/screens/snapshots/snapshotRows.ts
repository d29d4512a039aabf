import { addDays, type DateRange, type IsoDate } from '@prizetally/domain/dates';
import type { SnapshotDay } from '../../data/snapshotCache';

export type SnapshotRow =
  | { type: 'day'; key: string; day: SnapshotDay }
  | { type: 'missing'; key: string; range: DateRange };

/** Returns a row for the days after reportDate through endDate, or no row when there are none. */
function buildMissingRows(reportDate: IsoDate | null, endDate: IsoDate): SnapshotRow[] {
  if (reportDate === null || reportDate >= endDate) return [];
  return [{ type: 'missing', key: endDate, range: { startDate: addDays(reportDate, 1), endDate } }];
}

/**
 * Returns `days`, newest first, with a row for each run of days that have no report.
 * `days` holds every report through endDate; pass null when later reports may exist.
 */
export function buildSnapshotRows(
  days: readonly SnapshotDay[],
  endDate: IsoDate | null,
): SnapshotRow[] {
  const leadingRows = endDate === null ? [] : buildMissingRows(days[0]?.date ?? null, endDate);
  const dayRows = days.flatMap((day): SnapshotRow[] => [
    { type: 'day', key: day.date, day },
    ...buildMissingRows(day.previousDate, addDays(day.date, -1)),
  ]);
  return [...leadingRows, ...dayRows];
}
