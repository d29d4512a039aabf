import { sumOriginalValue, sumTotalPrizes } from '@prizetally/domain/figures';
import type { PrizeTier } from '@prizetally/domain/game';
import type { Random } from './createRandom';
import type { GameDefinition } from './gameDefinitions';
import { PRICE_PROFILES } from './priceProfiles';

const TICKET_COUNT_RANGE = { min: 9_000_000, max: 16_000_000 };
const RETURN_DEVIATION_RANGE = { min: -0.008, max: 0.008 };
/** The share of the prize fund in one rare tier. */
const RARE_TIER_SHARE_RANGE = { min: 0.006, max: 0.01 };
/** The guaranteed payout of a pack as a share of its price. */
const PACK_GUARANTEE_SHARE_RANGE = { min: 0.45, max: 0.56 };
const MAX_EXPONENT = 8;
const BISECTION_STEP_COUNT = 30;

export interface PrizeStructure {
  overallOdds: number;
  ticketsPrinted: number;
  packSize: number;
  packGuarantee: number;
  topPrizeAmount: number;
  topPrizesTotal: number;
  /** Sorted by amount, descending. No prize is claimed. */
  prizeTiers: PrizeTier[];
}

function buildTier(amount: number, prizeCount: number): PrizeTier {
  const total = Math.round(prizeCount);
  return { amount, total, remaining: total };
}

/** Distributes prizeCount prizes in proportion to amount ** -exponent. */
function distributePrizes(
  amounts: readonly number[],
  prizeCount: number,
  exponent: number,
): PrizeTier[] {
  const weightSum = amounts.reduce((sum, amount) => sum + amount ** -exponent, 0);
  return amounts.map((amount) => buildTier(amount, (prizeCount * amount ** -exponent) / weightSum));
}

/** Finds by bisection the distribution of prizeCount prizes that is worth prizeFund dollars. */
function fitTiers(amounts: readonly number[], prizeCount: number, prizeFund: number): PrizeTier[] {
  let lowExponent = 0;
  let highExponent = MAX_EXPONENT;
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT; stepIndex++) {
    const exponent = (lowExponent + highExponent) / 2;
    const prizeTiers = distributePrizes(amounts, prizeCount, exponent);
    if (sumOriginalValue({ prizeTiers }) > prizeFund) lowExponent = exponent;
    else highExponent = exponent;
  }
  return distributePrizes(amounts, prizeCount, lowExponent);
}

export function generatePrizeStructure(
  { price, profileOverrides }: GameDefinition,
  random: Random,
): PrizeStructure {
  const profile = { ...PRICE_PROFILES[price], ...profileOverrides };
  const { packSize, topPrizeAmount } = profile;
  const overallOdds = random.floating({ ...profile.oddsRange, fixed: 2 });
  const ticketsPrinted = packSize * Math.round(random.integer(TICKET_COUNT_RANGE) / packSize);
  const returnPerDollar = profile.returnPerDollar + random.floating(RETURN_DEVIATION_RANGE);
  const prizeFund = ticketsPrinted * price * returnPerDollar;
  const topPrizesTotal = random.integer(profile.topPrizeCountRange);

  const upperTiers = [
    ...profile.rareAmounts.map((amount) =>
      buildTier(amount, (prizeFund * random.floating(RARE_TIER_SHARE_RANGE)) / amount),
    ),
    buildTier(topPrizeAmount, topPrizesTotal),
  ];
  const commonTiers = fitTiers(
    profile.commonAmounts,
    ticketsPrinted / overallOdds - sumTotalPrizes({ prizeTiers: upperTiers }),
    prizeFund - sumOriginalValue({ prizeTiers: upperTiers }),
  );

  return {
    overallOdds,
    ticketsPrinted,
    packSize,
    packGuarantee: price * Math.round(packSize * random.floating(PACK_GUARANTEE_SHARE_RANGE)),
    topPrizeAmount,
    topPrizesTotal,
    prizeTiers: [...commonTiers, ...upperTiers].reverse(),
  };
}
