import { addDays, type IsoDate } from '@prizetally/domain/dates';
import type { Game, GameStatus } from '@prizetally/domain/game';
import type { GameDefinition } from './gameDefinitions';
import { calculateSoldShare, getLastReportOffset, type GameSimulation } from './gameSimulation';

const CLOSE_NOTICE_DAYS = 60;
/** Some break-even prizes are never claimed, so a game's estimated return falls as it sells. */
const BREAK_EVEN_CLAIM_RATE = 0.98;

function getStatus({ closeOffset = Infinity }: GameDefinition, dayOffset: number): GameStatus {
  if (dayOffset >= closeOffset) return 'closed';
  return dayOffset >= closeOffset - CLOSE_NOTICE_DAYS ? 'closing' : 'active';
}

function countRemainingPrizes(
  simulation: GameSimulation,
  dayOffset: number,
): Pick<Game, 'topPrizesRemaining' | 'prizeTiers'> {
  const { definition, structure, topPrizeOffsets } = simulation;
  const soldShare = calculateSoldShare(simulation, dayOffset);
  const topPrizesRemaining =
    structure.topPrizesTotal - topPrizeOffsets.filter((offset) => offset <= dayOffset).length;
  const prizeTiers = structure.prizeTiers.map(({ amount, total }) => {
    if (amount === structure.topPrizeAmount)
      return { amount, total, remaining: topPrizesRemaining };
    const claimRate = amount === definition.price ? BREAK_EVEN_CLAIM_RATE : 1;
    return { amount, total, remaining: total - Math.round(total * soldShare * claimRate) };
  });
  return { topPrizesRemaining, prizeTiers };
}

function buildDailyGame(simulation: GameSimulation, asOfDate: IsoDate, dayOffset: number): Game {
  const { definition, structure } = simulation;
  const { gameNumber, name, price, startOffset, closeOffset, isPromotional = false } = definition;
  const status = getStatus(definition, dayOffset);
  const hasCloseDate = closeOffset !== undefined && status !== 'active';
  const reportOffset = Math.min(dayOffset, getLastReportOffset(definition));
  return {
    ...structure,
    ...countRemainingPrizes(simulation, reportOffset),
    id: String(gameNumber),
    gameNumber,
    name,
    price,
    status,
    isPromotional,
    startDate: addDays(asOfDate, startOffset),
    closeDate: hasCloseDate ? addDays(asOfDate, closeOffset) : null,
    asOfDate: addDays(asOfDate, reportOffset),
  };
}

/**
 * Returns the games as they stand dayOffset days from asOfDate, closed ones included.
 * The state reports a game from the day before its start date.
 */
export function buildDailyGames(
  simulations: readonly GameSimulation[],
  asOfDate: IsoDate,
  dayOffset: number,
): Game[] {
  return simulations
    .filter(({ definition }) => dayOffset >= definition.startOffset - 1)
    .map((simulation) => buildDailyGame(simulation, asOfDate, dayOffset));
}
