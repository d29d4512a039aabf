import {
  getSilverPrices,
  hasFeature,
  isPriceUnlocked,
  REQUIRED_TIERS,
  resolveAccess,
} from './access';

describe('resolveAccess', () => {
  const EXPIRES_AT = Date.parse('2026-06-01T12:00:00Z');
  const NO_ACCESS = { tier: 'none', pricePoint: null };
  const entitlement = { tier: 'silver', pricePoint: 5, entitlementExpiresAt: EXPIRES_AT };

  test('keeps the tier and pricePoint until entitlementExpiresAt', () => {
    expect(resolveAccess(entitlement, EXPIRES_AT - 1)).toEqual({ tier: 'silver', pricePoint: 5 });
  });

  test('returns tier none at entitlementExpiresAt', () => {
    expect(resolveAccess(entitlement, EXPIRES_AT)).toEqual(NO_ACCESS);
  });

  test('returns tier none when entitlementExpiresAt is null', () => {
    expect(resolveAccess({ ...entitlement, entitlementExpiresAt: null }, 0)).toEqual(NO_ACCESS);
  });

  test('drops the pricePoint of a tier other than silver', () => {
    const access = resolveAccess({ ...entitlement, tier: 'gold' }, EXPIRES_AT - 1);

    expect(access).toEqual({ tier: 'gold', pricePoint: null });
  });
});

describe('hasFeature', () => {
  const SILVER_FEATURES = ['games', 'stores', 'snapshots', 'ask'];
  const GOLD_FEATURES = [
    ...SILVER_FEATURES,
    'allGames',
    'adFree',
    'map',
    'scanner',
    'notifications',
  ];

  test.each([
    ['none', []],
    ['silver', SILVER_FEATURES],
    ['gold', GOLD_FEATURES],
    ['platinum', [...GOLD_FEATURES, 'score', 'alerts']],
  ])('tier %s has exactly %j', (tier, expected) => {
    const features = Object.keys(REQUIRED_TIERS).filter((feature) => hasFeature({ tier }, feature));

    expect(new Set(features)).toEqual(new Set(expected));
  });
});

describe('isPriceUnlocked', () => {
  const ALL_PRICES = [1, 2, 3, 5, 10, 20, 30, 50, 100];

  test.each([
    ['none', null, []],
    ['silver', 10, [1, 10]],
    ['gold', null, ALL_PRICES],
    ['platinum', null, ALL_PRICES],
  ])('tier %s with pricePoint %p unlocks exactly %j', (tier, pricePoint, expected) => {
    const prices = ALL_PRICES.filter((price) => isPriceUnlocked({ tier, pricePoint }, price));

    expect(prices).toEqual(expected);
  });
});

test('getSilverPrices returns only the included price when pricePoint is null', () => {
  expect(getSilverPrices({ tier: 'silver', pricePoint: null })).toEqual([1]);
});
