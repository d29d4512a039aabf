import { addDays, toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { getWeekRange } from '@prizetally/domain/ticketTotals';
import * as chrono from 'chrono-node';
import { addMonths } from 'date-fns/addMonths';
import { addQuarters } from 'date-fns/addQuarters';
import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { nextDay } from 'date-fns/nextDay';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import type { DateRange } from '../../query';
import type { CalendarUnit, FloatingHoliday } from '../../vocabulary/periods';
import type { Period } from './term';

export const DAYS_PER_WEEK = 7;
const SATURDAY_OFFSET = 5;

export interface Calendar {
  today: IsoDate;
  asOfDate: IsoDate;
}

export function createPeriod(range: DateRange): Period {
  return { reportRange: range, ticketRange: range, futureRange: range };
}

export function getDayRange(date: IsoDate | null): DateRange {
  return { startDate: date, endDate: date };
}

function getMonthRange(date: Date): DateRange {
  return { startDate: toIsoDate(startOfMonth(date)), endDate: toIsoDate(endOfMonth(date)) };
}

function getQuarterRange(date: Date): DateRange {
  return { startDate: toIsoDate(startOfQuarter(date)), endDate: toIsoDate(endOfQuarter(date)) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getCalendarRange(unit: CalendarUnit, offset: number, today: IsoDate): DateRange {
  const date = parseISO(today);
  if (unit === 'day') return getDayRange(addDays(today, offset));
  if (unit === 'month') return getMonthRange(addMonths(date, offset));
  if (unit === 'quarter') return getQuarterRange(addQuarters(date, offset));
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

export function getFloatingHoliday(
  { weekday, earliestDay }: FloatingHoliday,
  today: IsoDate,
): Period {
  const year = parseISO(today).getFullYear();
  const dates = [-1, 0, 1].map((offset) => {
    const date = parseISO(`${year + offset}-${earliestDay}`);
    return date.getDay() === weekday ? date : nextDay(date, weekday);
  });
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
      // No report covers today.
      reportRange: getDayRange(weekday >= today ? addDays(weekday, -DAYS_PER_WEEK) : weekday),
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

export function areConsecutive(first: Period, last: Period): boolean {
  return (['reportRange', 'futureRange'] as const).some((key) => {
    const { endDate } = first[key];
    return endDate !== null && addDays(endDate, 1) === last[key].startDate;
  });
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
