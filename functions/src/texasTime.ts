import { tz, TZDate } from '@date-fns/tz';
import { addDays, toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { parseISO } from 'date-fns/parseISO';

export const TEXAS_TIME_ZONE = 'America/Chicago';

/** Returns the date in Texas at `instant`, which is in epoch milliseconds. */
export function getTexasDate(instant: number): IsoDate {
  return toIsoDate(new TZDate(instant, TEXAS_TIME_ZONE));
}

/** Returns the midnight in Texas that ends `date`, in epoch milliseconds. */
export function getEndOfTexasDay(date: IsoDate): number {
  return parseISO(addDays(date, 1), { in: tz(TEXAS_TIME_ZONE) }).getTime();
}
