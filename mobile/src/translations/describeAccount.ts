import type { AccountRefusal } from '@prizetally/domain/accountRefusal';
import { toIsoDate } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import type { User } from '@prizetally/domain/user';
import { format } from 'date-fns/format';
import { translate } from './translate';

/** Returns the device's date at `instant`: "Feb 7, 2027" */
export function formatInstantDate(instant: number): string {
  return formatDate(toIsoDate(new Date(instant)));
}

/** "Feb 7, 2027 at 3:15 PM" */
export function formatInstant(instant: number): string {
  return translate('account.dateAndTime', {
    date: formatInstantDate(instant),
    time: format(instant, 'p'),
  });
}

export function describeRefusal(refusal: AccountRefusal): string {
  const key = `refusals.${refusal.reason}` as const;
  if ('retryAt' in refusal) return translate(key, { date: formatInstant(refusal.retryAt) });
  if (refusal.reason !== 'wrongCode') return translate(key);
  return translate(key, { count: refusal.remainingAttemptCount });
}

/** For a user without access. Returns null when the user has had no plan. */
export function describeEndedPlan({ tier, entitlementExpiresAt }: User): string | null {
  if (tier === 'none' || entitlementExpiresAt === null) return null;
  return translate('plans.ended', {
    tier: translate(`tiers.${tier}`),
    date: formatInstantDate(entitlementExpiresAt),
  });
}
