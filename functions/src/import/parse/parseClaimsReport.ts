import type { IsoDate } from '@prizetally/domain/dates';
import type { Store } from '@prizetally/domain/store';
import { InvalidRecordError } from '../importErrors';
import type { SourceFile } from '../sourceFiles';
import { describeInvalidCell, readDate, readInteger, readText } from './readCells';
import { getCellText, readCsvTable, type CsvRow } from './readCsvTable';
import { parseInteger } from './sourceText';

const CLAIM_COLUMNS = [
  'Date Claimed',
  'Selling Retailer',
  'Selling Retailer Address',
  'Selling Retailer City',
  'Selling Retailer Zip Code',
  'Pack Number',
  'Ticket Number',
] as const;
type ClaimRow = CsvRow<(typeof CLAIM_COLUMNS)[number]>;

const LOTTERY_SELLER_PATTERN = /^TLC PROMOTIONS\b/i;

/** A store as the state spells it. */
export type Retailer = Pick<Store, 'name' | 'address' | 'city' | 'zipCode'>;

export interface ReportedClaim {
  claimDate: IsoDate;
  /** Null when the lottery itself issued the ticket. */
  retailer: Retailer | null;
  packNumber: number;
  ticketNumber: number;
}

function readZipCode(row: ClaimRow): string {
  const column = 'Selling Retailer Zip Code';
  const zipCode = String(parseInteger(getCellText(row, column).replace(/-\d{4}$/, '')));
  if (/^\d{5}$/.test(zipCode)) return zipCode;
  throw new InvalidRecordError(describeInvalidCell(row, column, 'five digits'));
}

function readRetailer(row: ClaimRow): Retailer | null {
  const name = readText(row, 'Selling Retailer');
  if (LOTTERY_SELLER_PATTERN.test(name)) return null;
  return {
    name,
    address: readText(row, 'Selling Retailer Address'),
    city: readText(row, 'Selling Retailer City'),
    zipCode: readZipCode(row),
  };
}

/** Skips each invalid row, and appends its cause to `warnings`. */
export function parseClaimsReport(file: SourceFile, warnings: string[]): ReportedClaim[] {
  return readCsvTable(file, CLAIM_COLUMNS).rows.flatMap((row) => {
    try {
      return {
        claimDate: readDate(row, 'Date Claimed'),
        retailer: readRetailer(row),
        packNumber: readInteger(row, 'Pack Number'),
        ticketNumber: readInteger(row, 'Ticket Number'),
      };
    } catch (error) {
      if (!(error instanceof InvalidRecordError)) throw error;
      warnings.push(`${error.message}; skipped the row`);
      return [];
    }
  });
}
