import { z } from 'zod';

export const PAID_TIERS = ['silver', 'gold', 'platinum'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

/** In ascending order: each tier includes the ones before it. */
export const TIERS = ['none', ...PAID_TIERS] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;

/** Silver includes the games at this price whatever its price point. */
export const SILVER_INCLUDED_PRICE = 1;
export const PRICE_POINTS: readonly number[] = [2, 3, 5, 10, 20, 30, 50, 100];

export const REQUIRED_TIERS = {
  games: 'silver',
  stores: 'silver',
  snapshots: 'silver',
  ask: 'silver',
  allGames: 'gold',
  adFree: 'gold',
  map: 'gold',
  scanner: 'gold',
  notifications: 'gold',
  score: 'platinum',
  alerts: 'platinum',
} as const satisfies Record<string, PaidTier>;
export type Feature = keyof typeof REQUIRED_TIERS;

/** What a user may read at one instant. firestore.rules enforces the same limits. */
export interface Access {
  tier: Tier;
  /** Null unless tier is silver. */
  pricePoint: number | null;
}

export interface StoredEntitlement extends Access {
  /** Epoch milliseconds; null when the user has never had a paid tier. */
  entitlementExpiresAt: number | null;
}

export const NO_ACCESS: Access = { tier: 'none', pricePoint: null };

/** A user keeps the stored pricePoint on every tier, but it limits Silver alone. */
export function getUnexpiredAccess({ tier, pricePoint }: Access): Access {
  return { tier, pricePoint: tier === 'silver' ? pricePoint : null };
}

/** Returns tier none once entitlementExpiresAt is reached. `now` is in epoch milliseconds. */
export function resolveAccess(entitlement: StoredEntitlement, now: number): Access {
  const { entitlementExpiresAt } = entitlement;
  const isExpired = entitlementExpiresAt === null || entitlementExpiresAt <= now;
  return isExpired ? NO_ACCESS : getUnexpiredAccess(entitlement);
}

export function hasFeature({ tier }: Pick<Access, 'tier'>, feature: Feature): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(REQUIRED_TIERS[feature]);
}

/** Returns the ticket prices whose games Silver may read. */
export function getSilverPrices({ pricePoint }: Access): number[] {
  return pricePoint === null ? [SILVER_INCLUDED_PRICE] : [SILVER_INCLUDED_PRICE, pricePoint];
}

export function isPriceUnlocked(access: Access, price: number): boolean {
  if (access.tier === 'silver') return getSilverPrices(access).includes(price);
  return hasFeature(access, 'allGames');
}
