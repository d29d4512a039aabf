import type { IsoDate } from '@prizetally/domain/dates';
import { InvalidRecordError, SourceFormatError } from '../importErrors';
import { getCellText, type CsvRow } from './readCsvTable';
import { isDayFirstDate, parseDate } from './sourceDates';
import { parseInteger, quoteText } from './sourceText';

const MAX_TEXT_LENGTH = 200;

export function describeInvalidCell<Column extends string>(
  row: CsvRow<Column>,
  column: NoInfer<Column>,
  requirement: string,
): string {
  return (
    `${row.fileName} line ${row.lineNumber}: "${column}" must be ${requirement}, ` +
    `received ${quoteText(getCellText(row, column))}`
  );
}

export function readText<Column extends string>(
  row: CsvRow<Column>,
  column: NoInfer<Column>,
): string {
  const text = getCellText(row, column);
  if (text !== '' && text.length <= MAX_TEXT_LENGTH) return text.normalize();
  throw new InvalidRecordError(
    describeInvalidCell(row, column, `1 to ${MAX_TEXT_LENGTH} characters long`),
  );
}

export function readInteger<Column extends string>(
  row: CsvRow<Column>,
  column: NoInfer<Column>,
): number {
  const value = parseInteger(getCellText(row, column));
  if (value === null) throw new InvalidRecordError(describeInvalidCell(row, column, 'an integer'));
  return value;
}

export function readDollars<Column extends string>(
  row: CsvRow<Column>,
  column: NoInfer<Column>,
): number {
  const value = parseInteger(getCellText(row, column));
  if (!value) throw new InvalidRecordError(describeInvalidCell(row, column, 'a dollar amount'));
  return value;
}

/** A day-first date fails the whole file, because its other dates would be misread silently. */
export function readDate<Column extends string>(
  row: CsvRow<Column>,
  column: NoInfer<Column>,
): IsoDate {
  const text = getCellText(row, column);
  const date = parseDate(text);
  if (date !== null) return date;
  const message = describeInvalidCell(row, column, 'a date as MM/DD/YYYY');
  throw isDayFirstDate(text) ? new SourceFormatError(message) : new InvalidRecordError(message);
}
