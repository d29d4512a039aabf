import { PRICE_POINTS, type Tier } from '@prizetally/domain/access';
import { emailSchema } from '@prizetally/domain/signIn';
import { milliseconds } from 'date-fns/milliseconds';
import { getAuth } from 'firebase-admin/auth';
import { ignoreMissingUser } from './authUsers';
import { writeEntitlement } from './entitlements';

const MAX_DAY_COUNT = 3660;

interface TierGrant {
  email: string;
  /** none ends the user's earlier grant. */
  tier: Tier;
  dayCount: number;
  /** For Silver. Without it, the user keeps their price point or picks one in Settings. */
  pricePoint?: number;
}

function validateGrant({ tier, dayCount, pricePoint }: TierGrant): void {
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_DAY_COUNT) {
    throw new Error(`dayCount must be an integer from 1 to ${MAX_DAY_COUNT}, received ${dayCount}`);
  }
  if (pricePoint === undefined) return;
  if (tier !== 'silver') throw new Error(`pricePoint needs tier silver, received ${tier}`);
  if (!PRICE_POINTS.includes(pricePoint)) {
    throw new Error(`pricePoint must be one of ${PRICE_POINTS.join(', ')}, received ${pricePoint}`);
  }
}

async function findUserId(emailText: string): Promise<string> {
  const email = emailSchema.safeParse(emailText).data;
  const authUser = email && (await ignoreMissingUser(getAuth().getUserByEmail(email)));
  if (!authUser) throw new Error(`No account has the e-mail address "${emailText}"`);
  return authUser.uid;
}

/** Replaces the user's earlier grant. A higher tier that the user pays for stays in effect. */
export async function grantTier(grant: TierGrant): Promise<{ userId: string; expiresAt: number }> {
  validateGrant(grant);
  const userId = await findUserId(grant.email);
  const expiresAt = Date.now() + milliseconds({ days: grant.tier === 'none' ? 0 : grant.dayCount });
  const { pricePointLockedUntil } = await writeEntitlement({
    entitlementId: `grant-${userId}`,
    userId,
    tier: grant.tier,
    expiresAt,
    pricePoint: grant.pricePoint ?? null,
  });
  if (pricePointLockedUntil !== null) {
    const date = new Date(pricePointLockedUntil).toISOString();
    throw new Error(`The tier was granted, but pricePoint cannot change before ${date}`);
  }
  return { userId, expiresAt };
}
