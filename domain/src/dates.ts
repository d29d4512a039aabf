import { addDays as addDaysToDate } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

const MILLISECONDS_PER_DAY = 86_400_000;

/** A calendar date as YYYY-MM-DD. String order is chronological order. */
export type IsoDate = string;

export const isoDateSchema = z.iso.date();

/** Includes both of its dates. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Returns the calendar date of `date` in its own time zone: the device's for a plain Date. */
export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDaysToDate(parseISO(date), dayCount));
}

/** Returns endDate minus startDate in days; negative when endDate is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
