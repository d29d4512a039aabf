import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { IsoDate } from './dates';
import { roundHalfUp } from './roundHalfUp';

/** A smaller amount reads "$0.00" and has no sign. */
const HALF_CENT = 0.005;

const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const TWO_DECIMAL_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

// Hermes on iOS does not implement Intl's compact notation.
const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** 1234.4 → "1,234" */
export function formatCount(count: number): string {
  return INTEGER_FORMAT.format(count);
}

/** 1000 → "$1,000.00"; -25 → "−$25.00" */
export function formatDollarsAndCents(dollars: number): string {
  const sign = dollars <= -HALF_CENT ? '−' : '';
  return `${sign}$${TWO_DECIMAL_FORMAT.format(Math.abs(dollars))}`;
}

/** 1000 → "$1,000"; 2.5 → "$2.50" */
export function formatDollars(dollars: number): string {
  return formatDollarsAndCents(dollars).replace(/\.00$/, '');
}

/** Abbreviates only when no digit is lost: 2500000 → "$2.5M", but 77777 → "$77,777". */
export function formatCompactDollars(dollars: number): string {
  const unit = COMPACT_UNITS.find(({ size }) => dollars >= size);
  if (!unit || dollars % (unit.size / 100) !== 0) return formatDollars(dollars);
  return `$${dollars / unit.size}${unit.suffix}`;
}

/** Keeps three significant digits: 49812345 → "$49.8M" */
export function formatRoundedDollars(dollars: number): string {
  return formatCompactDollars(Number(dollars.toPrecision(3)));
}

/** 3.8 → "1 in 3.80"; 1841064.2 → "1 in 1,841,064" */
export function formatOdds(odds: number): string {
  return `1 in ${odds < 100 ? TWO_DECIMAL_FORMAT.format(odds) : formatCount(odds)}`;
}

/** 0.6785 → "68¢", or "67.9¢" with a fractionDigitCount of 1 */
export function formatCents(dollars: number, fractionDigitCount = 0): string {
  return `${roundHalfUp(dollars * 100, fractionDigitCount).toFixed(fractionDigitCount)}¢`;
}

/** 79.6 → "80%". Only exactly 0 and 100 read as "0%" and "100%". */
export function formatPercent(percent: number): string {
  if (percent > 0 && percent < 0.5) return '<1%';
  if (percent >= 99.5 && percent < 100) return '>99%';
  return `${Math.round(percent)}%`;
}

/** "2027-01-28" → "Jan 28, 2027" */
export function formatDate(date: IsoDate): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** "2027-01-28" → "Jan 28" */
export function formatMonthAndDay(date: IsoDate): string {
  return format(parseISO(date), 'MMM d');
}

/** Omits the year when it is the year of referenceDate: "Jan 28" */
export function formatShortDate(date: IsoDate, referenceDate: IsoDate): string {
  const isSameYear = date.slice(0, 4) === referenceDate.slice(0, 4);
  return isSameYear ? formatMonthAndDay(date) : formatDate(date);
}
