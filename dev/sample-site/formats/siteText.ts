import type { IsoDate } from '@prizetally/domain/dates';
import { formatCount, formatDollars } from '@prizetally/domain/format';
import type { PrizeTier } from '@prizetally/domain/game';
import { stringify } from 'csv-stringify/sync';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import escapeHtml from 'escape-html';

export type CsvRow = (string | number | null)[];
type DatePattern = 'MM/dd/yy' | 'MM/dd/yyyy' | 'MMMM d, yyyy';

export function formatSiteDate(date: IsoDate, pattern: DatePattern): string {
  return format(parseISO(date), pattern);
}

/** Quotes each string, leaves each number bare and writes null as an empty cell. */
export function renderCsv(rows: CsvRow[]): string {
  return stringify(rows, { quoted_string: true, record_delimiter: 'windows' });
}

export function renderTextElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

export function renderCells(cellTexts: readonly string[]): string {
  return cellTexts.map((text) => renderTextElement('td', text)).join('');
}

/** Returns the amount, printed and claimed cells. The state writes a claimed count of 0 as "---". */
export function renderTierCells({ amount, total, remaining }: PrizeTier): string {
  const claimedText = remaining === total ? '---' : formatCount(total - remaining);
  return renderCells([formatDollars(amount), formatCount(total), claimedText]);
}

/** Each element of rowMarkups is the markup of one row's cells. */
export function renderTable(headers: readonly string[], rowMarkups: readonly string[]): string {
  return [
    '<table>',
    `<thead><tr>${headers.map((header) => renderTextElement('th', header)).join('')}</tr></thead>`,
    '<tbody>',
    ...rowMarkups.map((rowMarkup) => `<tr>${rowMarkup}</tr>`),
    '</tbody>',
    '</table>',
  ].join('\n');
}

export function renderPage(title: string, bodyMarkups: readonly string[]): string {
  return [
    '<!DOCTYPE html>',
    '<html lang="en">',
    `<head><meta charset="utf-8">${renderTextElement('title', title)}</head>`,
    '<body>',
    renderTextElement('h1', title),
    ...bodyMarkups,
    '</body>',
    '</html>\n',
  ].join('\n');
}
