import { addDays, countDaysBetween, type IsoDate } from '@prizetally/domain/dates';
import type { DateRange } from '../query';

const EPOCH_DATE = '1970-01-01';
const OPERAND_MARGIN = 1e-4;

type Predicate = (value: number, operands: readonly number[]) => boolean;

const PREDICATES = {
  known: () => true,
  oneOf: (value, operands) => operands.includes(value),
  above: (value, operands) => value > Math.max(...operands),
  below: (value, operands) => value < Math.min(...operands),
  atLeast: (value, operands) => value >= Math.min(...operands),
  atMost: (value, operands) => value <= Math.max(...operands),
  between: (value, operands) => value >= Math.min(...operands) && value <= Math.max(...operands),
} satisfies Record<string, Predicate>;

export type Operator = keyof typeof PREDICATES;

export interface Condition {
  operator: Operator;
  values: readonly number[];
  isNegated?: boolean;
}

const OPPOSITE_OPERATORS: Partial<Record<Operator, Operator>> = {
  above: 'atMost',
  below: 'atLeast',
  atLeast: 'below',
  atMost: 'above',
};

export const IS_KNOWN: Condition = { operator: 'known', values: [] };
export const IS_POSITIVE: Condition = { operator: 'atLeast', values: [1] };
export const IS_ZERO: Condition = { operator: 'oneOf', values: [0] };

/** A null value satisfies only a negated condition. */
export function satisfiesCondition(value: number | null, condition: Condition): boolean {
  const { operator, values, isNegated = false } = condition;
  return (value !== null && PREDICATES[operator](value, values)) !== isNegated;
}

/** Returns true when no value satisfies both. Any value that does lies at or beside an operand. */
export function areContradictory(first: Condition, second: Condition): boolean {
  const candidates = [0, ...first.values, ...second.values].flatMap((value) => [
    value - OPERAND_MARGIN,
    value,
    value + OPERAND_MARGIN,
  ]);
  return ![null, ...candidates].some(
    (value) => satisfiesCondition(value, first) && satisfiesCondition(value, second),
  );
}

export function negateCondition(condition: Condition): Condition {
  if (condition === IS_POSITIVE) return IS_ZERO;
  if (condition === IS_ZERO) return IS_POSITIVE;
  const operator = OPPOSITE_OPERATORS[condition.operator];
  return operator ? { ...condition, operator } : { ...condition, isNegated: !condition.isNegated };
}

/** Date metrics are day numbers, so that they filter and sort like any other metric. */
export function toDayNumber(date: IsoDate): number {
  return countDaysBetween(EPOCH_DATE, date);
}

export function fromDayNumber(dayNumber: number): IsoDate {
  return addDays(EPOCH_DATE, dayNumber);
}

export function toDateCondition({ startDate, endDate }: DateRange): Condition {
  const values = [startDate, endDate].filter((date) => date !== null).map(toDayNumber);
  if (startDate === null) return endDate === null ? IS_KNOWN : { operator: 'atMost', values };
  if (endDate === null) return { operator: 'atLeast', values };
  return startDate === endDate
    ? { operator: 'oneOf', values: values.slice(1) }
    : { operator: 'between', values };
}

export function isInDateRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return (startDate === null || date >= startDate) && (endDate === null || date <= endDate);
}
