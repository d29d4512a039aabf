import type { IsoDate } from '@prizetally/domain/dates';
import { sumRemainingPrizes, sumTotalPrizes } from '@prizetally/domain/figures';
import type { Game, PrizeTier } from '@prizetally/domain/game';
import { InvalidRecordError } from '../importErrors';
import { describeInvalidCell, readDate, readDollars, readInteger, readText } from './readCells';
import { getCellText, type CsvRow } from './readCsvTable';

export const REPORT_COLUMNS = [
  'Game Number',
  'Game Name',
  'Game Close Date',
  'Ticket Price',
  'Prize Level',
  'Total Prizes in Level',
  'Prizes Claimed',
] as const;

export type ReportRow = CsvRow<(typeof REPORT_COLUMNS)[number]>;
export type GameRows = [ReportRow, ...ReportRow[]];
export type ReportedGame = Pick<Game, 'gameNumber' | 'name' | 'price' | 'closeDate' | 'prizeTiers'>;

/** The game has no TOTAL row, or no tier. */
export class IncompleteGameError extends InvalidRecordError {}

/** The tiers do not sum to the TOTAL row. */
export class TierSumError extends InvalidRecordError {}

/** The tiers sum to fewer printed prizes than the TOTAL row has. */
export class MissingTierError extends TierSumError {}

const ZERO_CLAIMED_PATTERN = /^-*$/;

export function isTotalRow(row: ReportRow): boolean {
  return /^total\W*$/i.test(getCellText(row, 'Prize Level'));
}

function readCounts(row: ReportRow): Omit<PrizeTier, 'amount'> {
  const total = readInteger(row, 'Total Prizes in Level');
  const isZeroClaimed = ZERO_CLAIMED_PATTERN.test(getCellText(row, 'Prizes Claimed'));
  const claimedCount = isZeroClaimed ? 0 : readInteger(row, 'Prizes Claimed');
  if (claimedCount > total) {
    throw new InvalidRecordError(
      describeInvalidCell(row, 'Prizes Claimed', `at most the ${total} printed`),
    );
  }
  return { total, remaining: total - claimedCount };
}

function assertTierSums(prizeTiers: PrizeTier[], totalRow: ReportRow): void {
  const expected = readCounts(totalRow);
  const total = sumTotalPrizes({ prizeTiers });
  const remaining = sumRemainingPrizes({ prizeTiers });
  if (total === expected.total && remaining === expected.remaining) return;

  const message =
    `its tiers sum to ${total} printed and ${total - remaining} claimed, but its TOTAL row ` +
    `has ${expected.total} and ${expected.total - expected.remaining}`;
  throw total < expected.total ? new MissingTierError(message) : new TierSumError(message);
}

function readPrizeTiers(rows: GameRows): PrizeTier[] {
  const totalRow = rows.findLast(isTotalRow);
  if (!totalRow) throw new IncompleteGameError('it has no TOTAL row');

  const prizeTiers = rows
    .filter((row) => row !== totalRow)
    .map((row) => ({ amount: readDollars(row, 'Prize Level'), ...readCounts(row) }))
    .sort((first, second) => second.amount - first.amount);
  if (prizeTiers.length === 0) throw new IncompleteGameError('it has no prize tier');
  const duplicate = prizeTiers.find((tier, index) => tier.amount === prizeTiers[index + 1]?.amount);
  if (duplicate) throw new InvalidRecordError(`it repeats the prize level ${duplicate.amount}`);
  assertTierSums(prizeTiers, totalRow);
  return prizeTiers;
}

function readPrice(rows: GameRows): number {
  const price = readDollars(rows[0], 'Ticket Price');
  const conflictingRow = rows.find((row) => readDollars(row, 'Ticket Price') !== price);
  if (!conflictingRow) return price;
  throw new InvalidRecordError(
    describeInvalidCell(conflictingRow, 'Ticket Price', `${price}, as in the game's first row`),
  );
}

function readCloseDate(rows: GameRows): IsoDate | null {
  const datedRows = rows.filter((row) => getCellText(row, 'Game Close Date') !== '');
  const closeDates = [...new Set(datedRows.map((row) => readDate(row, 'Game Close Date')))];
  if (closeDates.length <= 1) return closeDates[0] ?? null;
  throw new InvalidRecordError(`its rows have the close dates ${closeDates.join(' and ')}`);
}

/** Throws InvalidRecordError when `rows` are malformed or contradict each other. */
export function parseReportedGame(gameNumber: number, rows: GameRows): ReportedGame {
  return {
    gameNumber,
    prizeTiers: readPrizeTiers(rows),
    name: readText(rows[0], 'Game Name'),
    price: readPrice(rows),
    closeDate: readCloseDate(rows),
  };
}
