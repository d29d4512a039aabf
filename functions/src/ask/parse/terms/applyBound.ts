import { addDays, toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSunday } from 'date-fns/isSunday';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange } from '../../query';
import type { PeriodBound } from '../../vocabulary/periods';
import { DAYS_PER_WEEK, getCalendarRange, getDayRange } from './dateRanges';
import type { Period } from './term';

const DAYS_PER_YEAR = 365;
const MONTHS_PER_HALF_YEAR = 6;

type BoundRange = (range: DateRange) => DateRange;

/** Returns a function that applies deriveRange to a closed range, and keeps an open one. */
function requireDates(
  deriveRange: (startDate: IsoDate, endDate: IsoDate) => DateRange,
): BoundRange {
  return (range) =>
    range.startDate && range.endDate ? deriveRange(range.startDate, range.endDate) : range;
}

function getSevenDays(startDate: IsoDate): DateRange {
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the first day of a range's second half. A year is halved by months. */
function getMidpoint(startDate: IsoDate, endDate: IsoDate): IsoDate {
  const dayCount = differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
  return dayCount >= DAYS_PER_YEAR
    ? toIsoDate(addMonths(parseISO(startDate), MONTHS_PER_HALF_YEAR))
    : addDays(startDate, Math.floor(dayCount / 2));
}

const BOUNDED_RANGES: Record<PeriodBound, BoundRange> = {
  during: (range) => range,
  since: ({ startDate }) => ({ startDate, endDate: null }),
  after: ({ endDate }) => ({ startDate: endDate && addDays(endDate, 1), endDate: null }),
  before: ({ startDate }) => ({ startDate: null, endDate: startDate && addDays(startDate, -1) }),
  until: ({ endDate }) => ({ startDate: null, endDate }),
  firstDay: ({ startDate }) => getDayRange(startDate),
  lastDay: ({ endDate }) => getDayRange(endDate),
  dayBefore: requireDates((start) => getCalendarRange('day', -1, start)),
  dayAfter: requireDates((_, end) => getCalendarRange('day', 1, end)),
  // Whoever names a week by its Sunday starts it there.
  week: requireDates((start) =>
    isSunday(parseISO(start)) ? getSevenDays(start) : getCalendarRange('week', 0, start),
  ),
  // A Monday holiday belongs to the weekend before it.
  weekend: requireDates((start) => getCalendarRange('weekend', 0, addDays(start, -1))),
  weekBefore: requireDates((start) => getCalendarRange('week', -1, start)),
  weekAfter: requireDates((_, end) => getCalendarRange('week', 1, end)),
  firstWeek: requireDates(getSevenDays),
  secondWeek: requireDates((start) => getSevenDays(addDays(start, DAYS_PER_WEEK))),
  lastWeek: requireDates((_, end) => getSevenDays(addDays(end, 1 - DAYS_PER_WEEK))),
  firstHalf: requireDates((startDate, end) => ({
    startDate,
    endDate: addDays(getMidpoint(startDate, end), -1),
  })),
  secondHalf: requireDates((start, endDate) => ({
    startDate: getMidpoint(start, endDate),
    endDate,
  })),
};

export function applyBound(period: Period, bound: PeriodBound): Period {
  const boundRange = BOUNDED_RANGES[bound];
  return {
    reportRange: boundRange(period.reportRange),
    ticketRange: boundRange(period.ticketRange),
    futureRange: boundRange(period.futureRange),
  };
}

/** "The week of" needs one day: "each week of December" names no week. */
export function acceptsBound({ reportRange }: Period, bound: PeriodBound): boolean {
  return !['week', 'weekend'].includes(bound) || reportRange.startDate === reportRange.endDate;
}
