import * as format from '@prizetally/domain/format';
import type { CatalogGame } from '@prizetally/domain/game';
import {
  fromDayNumber,
  toDateCondition,
  type Condition,
  type Operator,
} from '../metrics/condition';
import { METRICS, type MetricUnit } from '../metrics/metricTable';
import type { PrizeSelector } from '../metrics/prizeSelector';
import type { DateRange, Metric, Sort, SortDirection } from '../query';
import type { NameIndexes } from '../records/indexRecords';

const SIGNIFICANT_DIGITS_FORMAT = new Intl.NumberFormat('en-US', { maximumSignificantDigits: 3 });
const CONJUNCTION_FORMAT = new Intl.ListFormat('en-US');
const DISJUNCTION_FORMAT = new Intl.ListFormat('en-US', { type: 'disjunction' });

const VALUE_FORMATS: Record<MetricUnit, (value: number) => string> = {
  count: format.formatCount,
  dollars: format.formatDollars,
  odds: format.formatOdds,
  percent: (percent) => `${SIGNIFICANT_DIGITS_FORMAT.format(percent)}%`,
  cents: (dollars) => format.formatCents(dollars, 1),
  ratio: (ratio) => SIGNIFICANT_DIGITS_FORMAT.format(ratio),
  date: (dayNumber) => format.formatDate(fromDayNumber(dayNumber)),
};

const OPERATOR_TEMPLATES: Record<Operator, string> = {
  known: 'announced',
  oneOf: '{}',
  above: 'over {}',
  below: 'under {}',
  atLeast: '{} or more',
  atMost: '{} or less',
  between: 'from {}',
};

const UNIT_TEMPLATES: Partial<Record<MetricUnit, Partial<Record<Operator, string>>>> = {
  odds: {
    above: 'worse than {}',
    below: 'better than {}',
    atLeast: '{} or worse',
    atMost: '{} or better',
  },
  date: {
    oneOf: 'on {}',
    above: 'after {}',
    below: 'before {}',
    atLeast: 'on or after {}',
    atMost: 'by {}',
  },
};

export function joinWithAnd(items: readonly string[]): string {
  return CONJUNCTION_FORMAT.format(items);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** formatNounCount(2, 'store') → "2 stores" */
export function formatNounCount(count: number, noun: string): string {
  return `${format.formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatGameName({ name, gameNumber }: CatalogGame): string {
  return `${name} (#${gameNumber})`;
}

export function formatGameId(gameId: string, { catalogGamesById }: NameIndexes): string {
  const game = catalogGamesById.get(gameId);
  return game ? formatGameName(game) : `Game #${gameId}`;
}

export function formatValue(value: number, { id }: Metric): string {
  return VALUE_FORMATS[METRICS[id].unit](value);
}

export function describeCondition(condition: Condition, unit: MetricUnit): string {
  const { operator, values, isNegated } = condition;
  const texts = values.map(VALUE_FORMATS[unit]);
  const operands = operator === 'between' ? texts.join(' to ') : DISJUNCTION_FORMAT.format(texts);
  const template = UNIT_TEMPLATES[unit]?.[operator] ?? OPERATOR_TEMPLATES[operator];
  return `${isNegated ? 'not ' : ''}${template.replace('{}', () => operands)}`;
}

export function describeDateRange(dateRange: DateRange): string {
  const condition = toDateCondition(dateRange);
  return condition.operator === 'known' ? 'on any date' : describeCondition(condition, 'date');
}

export function describePrizes(prizes: PrizeSelector | undefined): string {
  if (!prizes) return 'prizes';
  if (prizes.kind === 'rank') return `level ${prizes.rank} prizes`;
  if (prizes.kind === 'priceMultiple')
    return `prizes of ${prizes.multiple} times the price or more`;
  const amounts = describeCondition(prizes.condition, 'dollars');
  if (prizes.condition.operator === 'oneOf') return `${amounts} prizes`;
  return amounts.startsWith('$') ? `prizes of ${amounts}` : `prizes ${amounts}`;
}

export function getMetricLabel({ id, prizes }: Metric): string {
  return METRICS[id].label.replace('{prizes}', () => describePrizes(prizes));
}

/** "3 top prizes of $1,000,000 or more" has the ending " of $1,000,000 or more". */
export function describeAmount(amount: Condition | null): string {
  if (!amount) return '';
  const text = describeCondition(amount, 'dollars');
  return text.startsWith('$') ? ` of ${text}` : ` ${text}`;
}

const SUPERLATIVES: Partial<Record<MetricUnit, Record<SortDirection, string>>> = {
  odds: { ascending: 'Best', descending: 'Worst' },
  date: { ascending: 'Earliest', descending: 'Latest' },
};

/** Returns "Best overall odds" or the like. */
export function describeSort({ metric, direction }: Sort): string {
  const { unit, isAdditive } = METRICS[metric.id];
  const superlatives =
    SUPERLATIVES[unit] ??
    (isAdditive
      ? { ascending: unit === 'count' ? 'Fewest' : 'Least', descending: 'Most' }
      : { ascending: 'Lowest', descending: 'Highest' });
  return `${superlatives[direction]} ${getMetricLabel(metric)}`;
}
