import { createLazyGetter, listEntries } from '../../collections';
import {
  buildPhraseIndex,
  buildWordSet,
  expandPhrases,
  findPhrases,
  selectLongestMatches,
  type PhraseMatch,
} from '../../text/phraseIndex';
import { isPunctuation, type Token } from '../../text/token';
import { WORDS_AFTER_NAME } from '../../vocabulary/names';
import * as vocabulary from '../../vocabulary/periods';
import { acceptsBound, applyBound } from './applyBound';
import * as ranges from './dateRanges';
import type { Calendar } from './dateRanges';
import { readDayCount } from './readDayCount';
import { readSeason } from './readSeason';
import { getWordAt, listSpans, type Span } from './spans';
import type { Candidate, Period } from './term';

type PeriodMatch = PhraseMatch<Period>;
type ResolvePeriod = (calendar: Calendar) => Period | null;

const MAX_DATE_TOKEN_COUNT = 5;
const YEAR = /^20[1-3]\d$/;
/** "The 1st" to "the 5th" are more often ranks. */
const DAY_OF_MONTH = /^([6-9]|[12]\d|3[01])$/;
const RANGE_CONNECTORS = buildWordSet('to through until and or');
const THEME_WORDS = buildWordSet('christmas xmas halloween');
const WORDS_BEFORE_MAY = buildWordSet('in of since after before during by until from last');

/** The sequences of token classes that chrono-node is given. Its own search reads "5 to 10" as a time. */
const DATE_SHAPES = new Set(
  expandPhrases(`date | {,last} weekday | month {,of} year | {,last} month | day {,of} month {,year}
    month {,the} day {,year,comma year} | ordinal {,of} month {,year} | month {,the} ordinal {,year,comma year}`).map(
    (shape) => shape.join(' '),
  ),
);

const getNamedPeriodIndex = createLazyGetter(() =>
  buildPhraseIndex<ResolvePeriod>([
    ...vocabulary.CALENDAR_PERIODS.map(([{ unit, offset }, phrases]): [ResolvePeriod, string] => [
      ({ today }) => ranges.createPeriod(ranges.getCalendarRange(unit, offset, today)),
      phrases,
    ]),
    ...vocabulary.ROLLING_PERIODS.map(([dayCount, phrases]): [ResolvePeriod, string] => [
      (calendar) => ranges.getRollingPeriod(dayCount, calendar),
      phrases,
    ]),
    ...Object.entries(vocabulary.HOLIDAYS).map(([text, phrases]): [ResolvePeriod, string] => [
      ({ today }) => ranges.parseCalendarText(text, today),
      phrases,
    ]),
    ...vocabulary.FLOATING_HOLIDAYS.map(([holiday, phrases]): [ResolvePeriod, string] => [
      ({ today }) => ranges.getFloatingHoliday(holiday, today),
      phrases,
    ]),
    [() => ranges.createPeriod({ startDate: null, endDate: null }), vocabulary.ALL_TIME_PHRASES],
  ]),
);
const getBoundIndex = createLazyGetter(() =>
  buildPhraseIndex(listEntries(vocabulary.PERIOD_BOUNDS)),
);
const getTrailingBoundIndex = createLazyGetter(() =>
  buildPhraseIndex(vocabulary.TRAILING_PERIOD_BOUNDS),
);

function classifyDateToken(token: Token): string {
  if (vocabulary.MONTH_WORDS.has(token.text)) return 'month';
  if (vocabulary.WEEKDAY_WORDS.has(token.text)) return 'weekday';
  if (YEAR.test(token.text)) return 'year';
  if (/^\d\d?$/.test(token.text)) return 'day';
  if (/^\d\d?th$/.test(token.text)) return 'ordinal';
  return ['of', 'the', 'last'].includes(token.text) ? token.text : token.kind;
}

function readDate({ tokens, previousText }: Span, { today }: Calendar): Period | null {
  const shape = tokens.map(classifyDateToken).join(' ');
  const text = tokens
    .filter((token) => !isPunctuation(token) && !['of', 'the'].includes(token.text))
    .map((token) => (token.kind === 'number' ? token.value : token.text))
    .join(' ');
  if (shape === 'year') return ranges.createPeriod(ranges.getYearRange(Number(text)));
  if (shape === 'ordinal' && previousText === 'the' && DAY_OF_MONTH.test(text))
    return ranges.getDayOfMonth(Number(text), today);
  if (!DATE_SHAPES.has(shape)) return null;
  if (
    ['month', 'day month'].includes(shape) &&
    text.endsWith('may') &&
    !WORDS_BEFORE_MAY.has(previousText)
  )
    return null;
  return ranges.parseCalendarText(`in ${text}`, today);
}

/** "Christmas games" names no date. */
function isTheme(tokens: readonly Token[], end: number): boolean {
  return (
    THEME_WORDS.has(getWordAt(tokens, end - 1)) && WORDS_AFTER_NAME.has(getWordAt(tokens, end))
  );
}

function findSimplePeriods(tokens: readonly Token[], calendar: Calendar): PeriodMatch[] {
  const matches = [
    ...findPhrases(getNamedPeriodIndex(), tokens).map((match) => ({
      ...match,
      value: match.value(calendar),
    })),
    ...listSpans(tokens, MAX_DATE_TOKEN_COUNT).map((span) => ({
      ...span,
      value: readDayCount(span, calendar) ?? readSeason(span, calendar) ?? readDate(span, calendar),
    })),
  ];
  return selectLongestMatches(
    matches.flatMap(({ value, start, end }) =>
      value && !isTheme(tokens, end) ? [{ value, start, end }] : [],
    ),
  );
}

/** Finds "November to December" and "between 12/1 and 12/15". */
function findJoinedPeriods(periods: PeriodMatch[], tokens: readonly Token[]): PeriodMatch[] {
  return periods.flatMap((first, index) => {
    const last = periods[index + 1];
    const gap = getWordAt(tokens, first.end + 1) === 'the' ? 2 : 1;
    if (
      !last ||
      last.start > first.end + gap ||
      !RANGE_CONNECTORS.has(getWordAt(tokens, first.end))
    ) {
      return [];
    }
    // "Dec 14 or Dec 20" leaves out the days between.
    if (getWordAt(tokens, first.end) === 'or' && !ranges.areConsecutive(first.value, last.value))
      return [];
    const start = getWordAt(tokens, first.start - 1) === 'between' ? first.start - 1 : first.start;
    const cycle = vocabulary.WEEKDAY_WORDS.has(getWordAt(tokens, first.end - 1)) ? 'week' : 'year';
    return [{ value: ranges.joinPeriods(first.value, last.value, cycle), start, end: last.end }];
  });
}

/** Finds "since November", "the week of Christmas" and "October or later". */
function findBoundedPeriods(periods: PeriodMatch[], tokens: readonly Token[]): PeriodMatch[] {
  const leadingBounds = findPhrases(getBoundIndex(), tokens);
  const trailingBounds = findPhrases(getTrailingBoundIndex(), tokens);
  return periods.flatMap((period) =>
    [
      ...leadingBounds.filter(({ end }) => end === period.start),
      ...trailingBounds.filter(({ start }) => start === period.end),
    ]
      .filter((bound) => acceptsBound(period.value, bound.value))
      .map((bound) => ({
        value: applyBound(period.value, bound.value),
        start: Math.min(bound.start, period.start),
        end: Math.max(bound.end, period.end),
      })),
  );
}

function isClosed({ value: { reportRange } }: PeriodMatch): boolean {
  return reportRange.startDate !== null && reportRange.endDate !== null;
}

export function findPeriods(tokens: readonly Token[], calendar: Calendar): Candidate[] {
  const periods = findSimplePeriods(tokens, calendar);
  const joinedPeriods = findJoinedPeriods(periods, tokens);
  const boundedPeriods = findBoundedPeriods(periods, tokens);
  // "since the week of Christmas"
  const nestedPeriods = findBoundedPeriods(boundedPeriods.filter(isClosed), tokens);
  return [...joinedPeriods, ...boundedPeriods, ...nestedPeriods, ...periods].map(
    ({ value, start, end }) => ({ meaning: { tag: 'period', ...value }, start, end }),
  );
}
