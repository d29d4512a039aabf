import type { Game } from '@prizetally/domain/game';

const DEFAULT_PRIZE_TIERS = [
  { amount: 500, total: 2, remaining: 2 },
  { amount: 20, total: 48, remaining: 24 },
  { amount: 5, total: 200, remaining: 100 },
];

/** Returns a $5 game. id follows gameNumber, and the top prize fields follow prizeTiers. */
export function buildGame(overrides: Partial<Game> = {}): Game {
  const { gameNumber = 1001, prizeTiers = DEFAULT_PRIZE_TIERS } = overrides;
  return {
    id: String(gameNumber),
    gameNumber,
    name: 'Bluebonnet Bucks',
    price: 5,
    status: 'active',
    isPromotional: false,
    overallOdds: 4,
    startDate: '2025-06-01',
    closeDate: null,
    topPrizeAmount: prizeTiers[0].amount,
    topPrizesTotal: prizeTiers[0].total,
    topPrizesRemaining: prizeTiers[0].remaining,
    prizeTiers,
    ticketsPrinted: 1000,
    packSize: 75,
    packGuarantee: 150,
    asOfDate: '2026-06-01',
    ...overrides,
  };
}
