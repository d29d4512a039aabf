import type { IsoDate } from '@prizetally/domain/dates';
import { InvalidRecordError, SourceFormatError } from '../importErrors';
import type { CsvRow } from './readCsvTable';
import { isDayFirstDate, parseDate } from './sourceDates';
import { parseInteger, quoteText } from './sourceText';

const MAX_TEXT_LENGTH = 200;

export function describeInvalidCell<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
  requirement: string,
): string {
  return (
    `${row.fileName} line ${row.lineNumber}: "${column}" must be ${requirement}, ` +
    `received ${quoteText(row.getText(column))}`
  );
}

export function readText<Column extends string>(row: CsvRow<Column>, column: Column): string {
  const text = row.getText(column);
  if (text !== '' && text.length <= MAX_TEXT_LENGTH) return text.normalize();
  throw new InvalidRecordError(
    describeInvalidCell(row, column, `1 to ${MAX_TEXT_LENGTH} characters long`),
  );
}

export function readInteger<Column extends string>(row: CsvRow<Column>, column: Column): number {
  const value = parseInteger(row.getText(column));
  if (value === null) throw new InvalidRecordError(describeInvalidCell(row, column, 'an integer'));
  return value;
}

export function readDollars<Column extends string>(row: CsvRow<Column>, column: Column): number {
  const value = parseInteger(row.getText(column));
  if (!value) throw new InvalidRecordError(describeInvalidCell(row, column, 'a dollar amount'));
  return value;
}

/** A day-first date fails the whole file, because its other dates would be misread silently. */
export function readDate<Column extends string>(row: CsvRow<Column>, column: Column): IsoDate {
  const text = row.getText(column);
  const date = parseDate(text);
  if (date !== null) return date;
  const message = describeInvalidCell(row, column, 'a date as MM/DD/YYYY');
  throw isDayFirstDate(text) ? new SourceFormatError(message) : new InvalidRecordError(message);
}
