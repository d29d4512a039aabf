import { addDays, type IsoDate } from './dates';

const RECENT_CLAIM_DAY_COUNT = 365;

/** Returns the first of "the last 365 days", which end on asOfDate and include it. */
export function getRecentClaimsStartDate(asOfDate: IsoDate): IsoDate {
  return addDays(asOfDate, 1 - RECENT_CLAIM_DAY_COUNT);
}
