export interface NumberRange {
  min: number;
  max: number;
}

/** The parameters of a prize structure. Amounts are in dollars, in ascending order. */
export interface PriceProfile {
  returnPerDollar: number;
  oddsRange: NumberRange;
  packSize: number;
  /** The prizes that make up nearly all winning tickets. */
  commonAmounts: readonly number[];
  rareAmounts: readonly number[];
  topPrizeAmount: number;
  topPrizeCountRange: NumberRange;
}

/** Typical values of the real games at each ticket price. */
export const PRICE_PROFILES = {
  1: {
    returnPerDollar: 0.59,
    oddsRange: { min: 4.45, max: 4.95 },
    packSize: 150,
    commonAmounts: [1, 2, 3, 5, 10, 20],
    rareAmounts: [50, 100],
    topPrizeAmount: 500,
    topPrizeCountRange: { min: 30, max: 60 },
  },
  2: {
    returnPerDollar: 0.645,
    oddsRange: { min: 3.95, max: 4.9 },
    packSize: 125,
    commonAmounts: [2, 4, 5, 10, 20, 50],
    rareAmounts: [200, 1000],
    topPrizeAmount: 30_000,
    topPrizeCountRange: { min: 5, max: 10 },
  },
  3: {
    returnPerDollar: 0.655,
    oddsRange: { min: 4.05, max: 4.4 },
    packSize: 125,
    commonAmounts: [3, 5, 10, 15, 20, 50],
    rareAmounts: [100, 500, 5000],
    topPrizeAmount: 50_000,
    topPrizeCountRange: { min: 6, max: 14 },
  },
  5: {
    returnPerDollar: 0.675,
    oddsRange: { min: 3.7, max: 4.3 },
    packSize: 75,
    commonAmounts: [5, 10, 15, 20, 50, 100],
    rareAmounts: [200, 500, 5000],
    topPrizeAmount: 100_000,
    topPrizeCountRange: { min: 4, max: 10 },
  },
  10: {
    returnPerDollar: 0.7,
    oddsRange: { min: 3.5, max: 4.1 },
    packSize: 50,
    commonAmounts: [10, 20, 30, 50, 100, 200],
    rareAmounts: [500, 1000, 10_000],
    topPrizeAmount: 250_000,
    topPrizeCountRange: { min: 4, max: 10 },
  },
  20: {
    returnPerDollar: 0.745,
    oddsRange: { min: 3.3, max: 3.95 },
    packSize: 25,
    commonAmounts: [20, 30, 40, 50, 100, 200],
    rareAmounts: [500, 2000, 20_000],
    topPrizeAmount: 1_000_000,
    topPrizeCountRange: { min: 4, max: 6 },
  },
  30: {
    returnPerDollar: 0.755,
    oddsRange: { min: 3.4, max: 3.7 },
    packSize: 25,
    commonAmounts: [30, 50, 75, 100, 200],
    rareAmounts: [500, 3000, 25_000],
    topPrizeAmount: 2_000_000,
    topPrizeCountRange: { min: 4, max: 5 },
  },
  50: {
    returnPerDollar: 0.785,
    oddsRange: { min: 3.2, max: 3.75 },
    packSize: 20,
    commonAmounts: [50, 75, 100, 150, 200, 500],
    rareAmounts: [1000, 5000, 25_000],
    topPrizeAmount: 3_000_000,
    topPrizeCountRange: { min: 4, max: 4 },
  },
  100: {
    returnPerDollar: 0.79,
    oddsRange: { min: 3.2, max: 3.9 },
    packSize: 15,
    commonAmounts: [100, 200, 300, 500, 1000],
    rareAmounts: [5000, 10_000, 100_000],
    topPrizeAmount: 5_000_000,
    topPrizeCountRange: { min: 4, max: 4 },
  },
} satisfies Record<number, PriceProfile>;

export type TicketPrice = keyof typeof PRICE_PROFILES;
