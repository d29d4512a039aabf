import { addDays, type IsoDate } from '@prizetally/domain/dates';
import type { ClaimRow, Retailer } from '../claimRow';
import { createRandom } from './createRandom';
import type { GameSimulation } from './gameSimulation';

/** The state names the lottery itself as the seller of a ticket that it gave away. */
const LOTTERY_SELLERS: Retailer[] = [
  {
    storeName: 'TLC PROMOTIONS-CENTRAL',
    address: '100 CAPITOL PLZ',
    city: 'AUSTIN',
    zipCode: '78701',
  },
  {
    storeName: 'TLC PROMOTIONS-GULF COAST',
    address: '200 HARBOR DR SUITE 5',
    city: 'HOUSTON',
    zipCode: '77002',
  },
];
const LOTTERY_SELLER_PERCENT = 0.5;

/** Returns one claim for each claimed top prize, dated the day on which the game's count fell. */
export function generateClaims(
  { definition, structure, topPrizeOffsets }: GameSimulation,
  retailers: Retailer[],
  asOfDate: IsoDate,
): ClaimRow[] {
  const { gameNumber, isPromotional } = definition;
  const random = createRandom(`claims/${gameNumber}`);
  // Each claim draws from its own range of packs, so (pack, ticket) is unique within a game.
  const packsPerClaim = Math.floor(
    structure.ticketsPrinted / structure.packSize / structure.topPrizesTotal,
  );
  return topPrizeOffsets.map((dayOffset, claimIndex) => {
    const isLotterySeller = isPromotional || random.bool({ likelihood: LOTTERY_SELLER_PERCENT });
    return {
      ...random.pickone(isLotterySeller ? LOTTERY_SELLERS : retailers),
      gameNumber,
      claimDate: addDays(asOfDate, dayOffset),
      packNumber: claimIndex * packsPerClaim + random.integer({ min: 1, max: packsPerClaim }),
      ticketNumber: random.integer({ min: 1, max: structure.packSize }),
    };
  });
}
