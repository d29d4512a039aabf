import { listEntries } from '../../collections';
import { expandPhrases } from '../../text/phraseIndex';
import { DAYS_PER_UNIT, DURATION_PHRASES } from '../../vocabulary/periods';
import { applyBound } from './applyBound';
import { createPeriod, getCalendarRange, getRollingPeriod, type Calendar } from './dateRanges';
import type { Span } from './spans';
import type { Period } from './term';

const MAX_UNIT_COUNT = 1000;

function getDaysAgo(dayCount: number, { today }: Calendar): Period {
  return createPeriod(getCalendarRange('day', -dayCount, today));
}

const PERIOD_BUILDERS: Record<keyof typeof DURATION_PHRASES, typeof getDaysAgo> = {
  past: (dayCount, calendar) => getRollingPeriod(-dayCount, calendar),
  future: getRollingPeriod,
  ago: getDaysAgo,
  older: (dayCount, calendar) => applyBound(getDaysAgo(dayCount, calendar), 'before'),
};

const KINDS_BY_PHRASE = new Map(
  listEntries(DURATION_PHRASES).flatMap(([kind, phrases]) =>
    expandPhrases(phrases).map((words) => [words.join(' '), kind] as const),
  ),
);

/** Reads "last 30 days", "next 2 weeks", "3 days ago" and "older than a year". */
export function readDayCount({ tokens }: Span, calendar: Calendar): Period | null {
  const words = tokens.map((token) => token.text);
  const unitIndex = words.findIndex((word) => DAYS_PER_UNIT.has(word));
  if (unitIndex < 1) return null;

  const [count, unit = ''] = words.slice(unitIndex - 1);
  const unitCount = count === 'a' ? 1 : Number(count);
  const dayCount = Math.round(unitCount * (DAYS_PER_UNIT.get(unit) ?? 0));
  const kind = KINDS_BY_PHRASE.get(words.toSpliced(unitIndex - 1, 2, '#').join(' '));
  return kind && dayCount > 0 && unitCount <= MAX_UNIT_COUNT
    ? PERIOD_BUILDERS[kind](dayCount, calendar)
    : null;
}
