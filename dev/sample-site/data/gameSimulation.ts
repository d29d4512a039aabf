import { createRandom, type Random } from './createRandom';
import type { GameDefinition } from './gameDefinitions';
import { generatePrizeStructure, type PrizeStructure } from './generatePrizeStructure';

const HALF_LIFE_DAYS_RANGE = { min: 95, max: 170 };
/** How far the count of claimed top prizes deviates from its expected value. */
const TOP_PRIZE_DEVIATION_RANGE = { min: -0.6, max: 1 };
const FRACTION_RANGE = { min: 0, max: 0.9999 };

/** A game's whole life up to the sample's as-of date. Its unsold tickets decay exponentially. */
export interface GameSimulation {
  definition: GameDefinition;
  structure: PrizeStructure;
  halfLifeDays: number;
  /** The day offset of each claimed top prize. */
  topPrizeOffsets: number[];
}

type SalesModel = Omit<GameSimulation, 'topPrizeOffsets'>;

/** The state reports a game until the day before its close date. */
export function getLastReportOffset({ closeOffset = Infinity }: GameDefinition): number {
  return Math.min(0, closeOffset - 1);
}

export function calculateSoldShare(
  { definition, halfLifeDays }: SalesModel,
  dayOffset: number,
): number {
  const salesDayCount = Math.max(0, dayOffset - definition.startOffset + 1);
  return 1 - 2 ** (-salesDayCount / halfLifeDays);
}

/** The inverse of calculateSoldShare. */
function findDayOffset({ definition, halfLifeDays }: SalesModel, soldShare: number): number {
  return definition.startOffset + Math.floor(-halfLifeDays * Math.log2(1 - soldShare));
}

function generateTopPrizeOffsets(model: SalesModel, random: Random): number[] {
  const { lastTopPrizeOffset } = model.definition;
  const { topPrizesTotal } = model.structure;
  const endOffset = lastTopPrizeOffset ?? getLastReportOffset(model.definition);
  const soldShare = calculateSoldShare(model, endOffset);
  const drawOffset = (): number =>
    findDayOffset(model, soldShare * random.floating(FRACTION_RANGE));

  if (lastTopPrizeOffset !== undefined) {
    return [...random.n(drawOffset, topPrizesTotal - 1), lastTopPrizeOffset];
  }
  const deviation = random.floating(TOP_PRIZE_DEVIATION_RANGE);
  const claimCount = Math.max(0, Math.round(topPrizesTotal * soldShare + deviation));
  return soldShare === 0 ? [] : random.n(drawOffset, Math.min(claimCount, topPrizesTotal - 1));
}

export function simulateGame(definition: GameDefinition): GameSimulation {
  const random = createRandom(`games/${definition.gameNumber}`);
  const model = {
    definition,
    structure: generatePrizeStructure(definition, random),
    halfLifeDays: random.integer(HALF_LIFE_DAYS_RANGE),
  };
  return { ...model, topPrizeOffsets: generateTopPrizeOffsets(model, random) };
}
