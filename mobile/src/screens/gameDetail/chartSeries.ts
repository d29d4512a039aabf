import { addDays, countDaysBetween, type IsoDate } from '@prizetally/domain/dates';
import type { GameDaily } from '@prizetally/domain/gameDaily';

const MAX_POINT_COUNT = 120;

export interface ChartSeries {
  /** Top prizes remaining at equal intervals from the first day to the last. */
  values: number[];
  /** An even number, so that the axis label at half of it is a whole count. */
  axisMaximum: number;
  firstDay: GameDaily;
  lastDay: GameDaily;
}

/** Returns null for fewer than two days. A date with no report repeats the previous count. */
export function buildChartSeries(days: readonly GameDaily[]): ChartSeries | null {
  const firstDay = days[0];
  const lastDay = days.at(-1);
  if (!firstDay || !lastDay || firstDay === lastDay) return null;

  const getCountOn = (date: IsoDate): number =>
    (days.findLast((day) => day.date <= date) ?? firstDay).topPrizesRemaining;
  const dayCount = countDaysBetween(firstDay.date, lastDay.date);
  const intervalCount = Math.min(dayCount, MAX_POINT_COUNT - 1);
  const values = Array.from({ length: intervalCount + 1 }, (_, index) =>
    getCountOn(addDays(firstDay.date, Math.round((index * dayCount) / intervalCount))),
  );
  return { values, axisMaximum: 2 * Math.ceil(Math.max(1, ...values) / 2), firstDay, lastDay };
}
