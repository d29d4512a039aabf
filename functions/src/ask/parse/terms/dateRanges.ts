import { addDays, toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { getWeekRange } from '@prizetally/domain/ticketTotals';
import * as chrono from 'chrono-node';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { nextThursday } from 'date-fns/nextThursday';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { DateRange } from '../../query';
import type { CalendarUnit, PeriodBound } from '../../vocabulary/periods';
import type { Period } from './term';

const DAYS_PER_WEEK = 7;
const SATURDAY_OFFSET = 5;

export interface Calendar {
  today: IsoDate;
  asOfDate: IsoDate;
}

export function createPeriod(range: DateRange): Period {
  return { reportRange: range, ticketRange: range, futureRange: range };
}

function getDayRange(date: IsoDate | null): DateRange {
  return { startDate: date, endDate: date };
}

function getMonthRange(date: Date): DateRange {
  return { startDate: toIsoDate(startOfMonth(date)), endDate: toIsoDate(endOfMonth(date)) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getCalendarRange(unit: CalendarUnit, offset: number, today: IsoDate): DateRange {
  const date = parseISO(today);
  if (unit === 'day') return getDayRange(addDays(today, offset));
  if (unit === 'month') return getMonthRange(addMonths(date, offset));
  if (unit === 'year') return getYearRange(date.getFullYear() + offset);
  const week = getWeekRange(addDays(today, offset * DAYS_PER_WEEK));
  return unit === 'week' ? week : { ...week, startDate: addDays(week.startDate, SATURDAY_OFFSET) };
}

/** Returns the last of `dates` up to today, and the first from today. `dates` are in order. */
function selectNearestDays(dates: readonly Date[], today: IsoDate): Period {
  const days = dates.map(toIsoDate);
  return {
    ...createPeriod(getDayRange(days.findLast((day) => day <= today) ?? null)),
    futureRange: getDayRange(days.find((day) => day >= today) ?? null),
  };
}

/** The fourth Thursday of November is the first one after November 21. */
export function getThanksgiving({ today }: Calendar): Period {
  const year = parseISO(today).getFullYear();
  const dates = [-1, 0, 1].map((offset) => nextThursday(parseISO(`${year + offset}-11-21`)));
  return selectNearestDays(dates, today);
}

/** `day` is from 1 to 31. */
export function getDayOfMonth(day: number, today: IsoDate): Period {
  const dates = [-2, -1, 0, 1, 2].map((offset) => setDate(addMonths(parseISO(today), offset), day));
  return selectNearestDays(
    dates.filter((date) => date.getDate() === day),
    today,
  );
}

/** A negative dayCount gives the days that end now, and a positive one those that start now. */
export function getRollingPeriod(dayCount: number, { today, asOfDate }: Calendar): Period {
  if (dayCount > 0) return createPeriod({ startDate: today, endDate: addDays(today, dayCount) });
  return {
    ...createPeriod({ startDate: addDays(asOfDate, dayCount + 1), endDate: today }),
    ticketRange: { startDate: addDays(today, dayCount + 1), endDate: today },
  };
}

/** Reads a day, a weekday or a month. Returns null when `text` is no valid date. */
export function parseCalendarText(text: string, today: IsoDate): Period | null {
  const components = chrono.parse(text, parseISO(`${today}T12:00`))[0]?.start;
  if (!components) return null;

  const date = components.date();
  if (!components.isCertain('month')) {
    const weekday = toIsoDate(date);
    return {
      ...createPeriod(getDayRange(weekday > today ? addDays(weekday, -DAYS_PER_WEEK) : weekday)),
      futureRange: getDayRange(weekday < today ? addDays(weekday, DAYS_PER_WEEK) : weekday),
    };
  }

  const getRange = (yearOffset: number): DateRange => {
    const shiftedDate = addYears(date, components.isCertain('year') ? 0 : yearOffset);
    return components.isCertain('day')
      ? getDayRange(toIsoDate(shiftedDate))
      : getMonthRange(shiftedDate);
  };
  const { startDate, endDate } = getRange(0);
  return {
    ...createPeriod(getRange((startDate ?? today) > today ? -1 : 0)),
    futureRange: getRange((endDate ?? today) < today ? 1 : 0),
  };
}

const BOUNDED_RANGES: Record<PeriodBound, (range: DateRange) => DateRange> = {
  during: (range) => range,
  since: ({ startDate }) => ({ startDate, endDate: null }),
  after: ({ endDate }) => ({ startDate: endDate && addDays(endDate, 1), endDate: null }),
  before: ({ startDate }) => ({ startDate: null, endDate: startDate && addDays(startDate, -1) }),
  until: ({ endDate }) => ({ startDate: null, endDate }),
  firstDay: ({ startDate }) => getDayRange(startDate),
  lastDay: ({ endDate }) => getDayRange(endDate),
};

export function applyBound(period: Period, bound: PeriodBound): Period {
  const boundRange = BOUNDED_RANGES[bound];
  return {
    reportRange: boundRange(period.reportRange),
    ticketRange: boundRange(period.ticketRange),
    futureRange: boundRange(period.futureRange),
  };
}

/** In "January 1 to June 30, 2026", the start is the last January 1 before the end. */
function orderRange({ startDate, endDate }: DateRange, cycle: 'week' | 'year'): DateRange {
  if (!startDate || !endDate || startDate <= endDate) return { startDate, endDate };
  const earlierDate =
    cycle === 'week'
      ? addDays(startDate, -DAYS_PER_WEEK)
      : toIsoDate(addYears(parseISO(startDate), -1));
  return orderRange({ startDate: earlierDate, endDate }, cycle);
}

/** Returns the period from the start of `first`, which recurs every `cycle`, to the end of `last`. */
export function joinPeriods(first: Period, last: Period, cycle: 'week' | 'year'): Period {
  const joinRanges = (key: keyof Period): DateRange =>
    orderRange({ startDate: first[key].startDate, endDate: last[key].endDate }, cycle);
  return {
    reportRange: joinRanges('reportRange'),
    ticketRange: joinRanges('ticketRange'),
    futureRange: joinRanges('futureRange'),
  };
}
