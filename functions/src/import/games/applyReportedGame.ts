import type { IsoDate } from '@prizetally/domain/dates';
import { formatDollars } from '@prizetally/domain/format';
import type { Game, PrizeTier } from '@prizetally/domain/game';
import type { ReportedGame } from '../parse/parseReportedGame';

/** What decoding leaves of a byte that is not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const NEW_GAME_FIELDS = {
  status: 'active',
  isPromotional: false,
  startDate: null,
  overallOdds: null,
  ticketsPrinted: null,
  packSize: null,
  packGuarantee: null,
} satisfies Partial<Game>;

interface GameUpdate {
  previous: Game | undefined;
  reported: ReportedGame;
  asOfDate: IsoDate;
  /** True when the operator has confirmed the reported rows. */
  isAccepted: boolean;
}

function describeStructure({ price, prizeTiers }: ReportedGame): string {
  return `price ${price} with prize levels ${prizeTiers.map((tier) => tier.amount).join(', ')}`;
}

function rejectRisenTiers(update: GameUpdate, warnings: string[]): PrizeTier[] {
  const { previous, reported, asOfDate } = update;
  return reported.prizeTiers.map((tier) => {
    const previousTier = previous?.prizeTiers.find(({ amount }) => amount === tier.amount);
    if (!previousTier || tier.remaining <= previousTier.remaining) return tier;
    warnings.push(
      `Game ${reported.gameNumber} on ${asOfDate}: the remaining count of the ` +
        `${formatDollars(tier.amount)} tier rose from ${previousTier.remaining} to ` +
        `${tier.remaining}; kept the previous row`,
    );
    return previousTier;
  });
}

function resolveName({ previous, reported }: GameUpdate, warnings: string[]): string {
  if (!reported.name.includes(REPLACEMENT_CHARACTER)) return reported.name;
  const name = previous?.name ?? reported.name.replaceAll(REPLACEMENT_CHARACTER, '');
  warnings.push(`Game ${reported.gameNumber}: "Game Name" is not valid UTF-8; used "${name}"`);
  return name;
}

/** Returns the game with its reported rows applied. Appends to `warnings` what it rejects. */
export function applyReportedGame(update: GameUpdate, warnings: string[]): Game {
  const { previous, reported, asOfDate, isAccepted } = update;
  if (previous && !isAccepted && describeStructure(previous) !== describeStructure(reported)) {
    warnings.push(
      `Game ${previous.id} on ${asOfDate} was not updated: it changed from ` +
        `${describeStructure(previous)} to ${describeStructure(reported)}`,
    );
    return previous;
  }

  const prizeTiers = isAccepted ? reported.prizeTiers : rejectRisenTiers(update, warnings);
  const topTier = prizeTiers.reduce((top, tier) => (tier.amount > top.amount ? tier : top));
  return {
    ...(previous ?? NEW_GAME_FIELDS),
    ...reported,
    id: String(reported.gameNumber),
    name: resolveName(update, warnings),
    prizeTiers,
    topPrizeAmount: topTier.amount,
    topPrizesTotal: topTier.total,
    topPrizesRemaining: topTier.remaining,
    asOfDate,
  };
}
