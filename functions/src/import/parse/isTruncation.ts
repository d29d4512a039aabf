import type { InvalidRecordError } from '../importErrors';
import type { SourceFile } from '../sourceFiles';
import {
  IncompleteGameError,
  isTotalRow,
  MissingTierError,
  TierSumError,
  type ReportRow,
} from './parseReportedGame';
import { getCellText } from './readCsvTable';
import { parseInteger } from './sourceText';

/** Reports through 2026-04-11 list the tiers of this amount or more after the TOTAL row. */
const MIN_AMOUNT_AFTER_TOTAL = 1_000_000;

function isTotalAlwaysLast(rows: ReportRow[]): boolean {
  return rows.some((row, index) => {
    const nextRow = rows[index + 1];
    const amount = parseInteger(getCellText(row, 'Prize Level')) ?? 0;
    return amount >= MIN_AMOUNT_AFTER_TOTAL && nextRow !== undefined && isTotalRow(nextRow);
  });
}

/** True when a cut explains the last game's `error`: it removed rows, cells or final digits. */
export function isTruncation(
  error: InvalidRecordError,
  file: SourceFile,
  rows: ReportRow[],
): boolean {
  if (error instanceof IncompleteGameError) return true;
  if (error instanceof MissingTierError && !isTotalAlwaysLast(rows)) return true;

  const lastRow = rows.at(-1);
  if (!lastRow || /[\r\n]$/.test(file.text)) return false;
  return error instanceof TierSumError || getCellText(lastRow, 'Total Prizes in Level') === '';
}
