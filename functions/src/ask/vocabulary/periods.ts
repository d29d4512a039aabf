import type { Day } from 'date-fns';
import { buildWordSet, expandPhrases } from '../text/phraseIndex';

export type CalendarUnit = 'day' | 'weekend' | 'week' | 'month' | 'quarter' | 'year';

/** A calendar unit, and its offset from the one that contains today. */
export const CALENDAR_PERIODS: [period: { unit: CalendarUnit; offset: number }, string][] = [
  [{ unit: 'day', offset: 0 }, 'today{,s} | tonight | this {morning,afternoon,evening}'],
  [
    { unit: 'day', offset: -1 },
    'yesterday{,s} | last night{,s} | overnight | {last,past} 24 hours',
  ],
  [{ unit: 'day', offset: -2 }, 'day before yesterday'],
  [{ unit: 'day', offset: 1 }, 'tomorrow{,s}'],
  [{ unit: 'weekend', offset: 0 }, 'this weekend'],
  [{ unit: 'weekend', offset: -1 }, '{last,this past,over the} weekend'],
  [{ unit: 'weekend', offset: 1 }, 'next weekend'],
  [{ unit: 'week', offset: 0 }, '{this,current} week{,s} | for the week | week to date'],
  [{ unit: 'week', offset: -1 }, '{last,previous,prior} week{,s}'],
  [{ unit: 'week', offset: -2 }, '{,the} week before last'],
  [{ unit: 'week', offset: 1 }, 'next week'],
  [{ unit: 'month', offset: 0 }, '{this,current} month{,s} | the month | month to date | mtd'],
  [{ unit: 'month', offset: -1 }, '{last,previous,prior} {,calendar} month{,s}'],
  [{ unit: 'month', offset: -2 }, '{,the} month before last'],
  [{ unit: 'month', offset: 1 }, 'next month'],
  [{ unit: 'quarter', offset: 0 }, '{this,current} quarter | quarter to date | qtd'],
  [{ unit: 'quarter', offset: -1 }, '{last,previous,prior} quarter'],
  [{ unit: 'quarter', offset: 1 }, 'next quarter'],
  [
    { unit: 'year', offset: 0 },
    '{this,current} {,calendar} year{,s} | year to date | ytd | the year',
  ],
  [{ unit: 'year', offset: -1 }, '{last,previous,prior} {,calendar} year{,s}'],
  [{ unit: 'year', offset: 1 }, 'next year'],
];

/** A count of days that end (negative) or start (positive) now. */
export const ROLLING_PERIODS: [dayCount: number, string][] = [
  [-2, '{last,past} day or 2 | {last,past} couple {,of} days'],
  [-7, '{past,the last,this past,this last} week | {last,past} {few,several} days'],
  [-14, '{last,past} couple {,of} weeks | {last,past} week or 2'],
  [-30, '{past,the last,this past,this last} month | recent{,ly} | lately | {last,past} few weeks'],
  [-60, '{last,past} couple {,of} months | {last,past} month or 2'],
  [-90, '{last,past} {few,several} months'],
  [-365, '{past,the last,this past,this last,trailing} year | {past,last} 365'],
  [7, '{the next,within a,the coming} week | next few days | the coming days'],
  [14, 'next couple {,of} weeks'],
  [30, '{the next,within a,the coming} month | next few weeks | the coming weeks'],
  [60, 'next couple {,of} months'],
  [90, 'next few months | the coming months'],
];

export const ALL_TIME_PHRASES = `ever | {,of} all time | on {record,file} | lifetime | in history | historically
  any {time,date} | {since,from} the {start,beginning} | all dates | to date`;

/** Days that chrono-node does not know, in a wording that it does. */
export const HOLIDAYS: Record<string, string> = {
  'december 24': '{christmas,xmas} eve',
  'december 25': '{christmas,xmas} {,day,morning,night}',
  'december 31': 'new years eve | nye',
  'january 1': 'new years {,day} | the new year | {start,beginning,1th} of {the,this} year',
  'february 14': 'valentines {,day}',
  'july 4': 'independence day',
  'october 31': 'halloween',
  'march 17': '{st,saint} patricks day',
  'june 19': 'juneteenth',
  'november 11': 'veterans day',
};

/** The first `weekday` (0 is Sunday) on or after earliestDay ("MM-dd"). */
export interface FloatingHoliday {
  weekday: Day;
  earliestDay: string;
}

export const FLOATING_HOLIDAYS: [FloatingHoliday, string][] = [
  [{ weekday: 0, earliestDay: '05-08' }, 'mothers day'],
  [{ weekday: 1, earliestDay: '05-25' }, 'memorial day'],
  [{ weekday: 0, earliestDay: '06-15' }, 'fathers day'],
  [{ weekday: 1, earliestDay: '09-01' }, 'labor day'],
  [{ weekday: 4, earliestDay: '11-22' }, 'thanksgiving {,day} | turkey day'],
  [{ weekday: 5, earliestDay: '11-23' }, 'black friday'],
];

/** The first of a season's three months (0 is January). */
export const SEASON_START_MONTHS = new Map(
  Object.entries({ spring: 2, summer: 5, fall: 8, autumn: 8, winter: 11 }),
);

export type PeriodBound =
  | 'during'
  | 'since'
  | 'after'
  | 'before'
  | 'until'
  | 'lastDay'
  | 'firstDay'
  | 'dayBefore'
  | 'dayAfter'
  | 'week'
  | 'weekend'
  | 'weekBefore'
  | 'weekAfter'
  | 'firstWeek'
  | 'secondWeek'
  | 'lastWeek'
  | 'firstHalf'
  | 'secondHalf';

export const PERIOD_BOUNDS: Record<PeriodBound, string> = {
  during: 'this past | over the | {the,calendar,the calendar} year {,of} | the month of',
  since: '{since,starting,on or after} {,the,from,in,on,the start of,the beginning of}',
  after: '{after,later than,newer than,past,not until after} {,the}',
  before: '{before,prior to,earlier than,older than} {,the}',
  until:
    '{until,through,by,on or before,up to,no later than,between now and} {,the} | {by,before,through,until} {,the} end of',
  lastDay: '{,the} {end,last day} of',
  firstDay: '{,the} {start,beginning,1th day} of',
  dayBefore: '{,the} {day,night} before',
  dayAfter: '{,the} {day,morning} after',
  week: '{,the,for the} week of {,the}',
  weekend: '{,the} weekend of {,the}',
  weekBefore: '{,the} week before',
  weekAfter: '{,the} week after',
  firstWeek: '1th {week,7 days} {of,in}',
  secondWeek: '2th week {of,in}',
  lastWeek: '{,the} {last,final} {week,7 days} of',
  firstHalf: '1th half of',
  secondHalf: '2th half of',
};

/** The bounds that follow their period: "October or later". */
export const TRAILING_PERIOD_BOUNDS: [PeriodBound, string][] = [
  ['since', 'or {later,after,newer} | and later | onward{,s}'],
  ['until', 'or {earlier,before,sooner} | and earlier'],
  ['week', 'week'],
  ['weekend', 'weekend'],
];

export const DAYS_PER_UNIT = new Map(
  Object.entries({ hour: 1 / 24, day: 1, week: 7, month: 365 / 12, year: 365 }).flatMap(
    ([unit, dayCount]) => [
      [unit, dayCount],
      [`${unit}s`, dayCount],
    ],
  ),
);

/** "#" stands for a duration such as "30 days". */
export const DURATION_PHRASES = {
  past: '{last,past,previous,prior,trailing,newer than} # | {less than,fewer than,under} # {old,ago}',
  future: '{next,coming,within} # | in {less than,fewer than,under} #',
  ago: '# ago',
  older: '{older than,longer than,more than,over} # {,old,ago}',
};

export const MONTH_WORDS =
  buildWordSet(`jan{,uary} feb{,ruary} mar{,ch} apr{,il} may jun{,e} jul{,y}
  aug{,ust} sep{,t,tember} oct{,ober} nov{,ember} dec{,ember}`);
export const WEEKDAY_WORDS = buildWordSet('{mon,tues,wednes,thurs,fri,satur,sun}day');

/** Words for a time that Ask cannot turn into dates. */
export const VAGUE_PERIOD_PHRASES = `summer | winter | autumn | fall | easter
  the holidays | season | quarter | weekends | weekdays
  week | weeks | month | months | year | years | days | early | late | mid | weekly | monthly | yearly | annual
  {,the} {day,week,month,year} {before,after}`;

export const PERIOD_WORDS = [
  ...MONTH_WORDS,
  ...WEEKDAY_WORDS,
  ...[
    ...CALENDAR_PERIODS,
    ...ROLLING_PERIODS,
    ...FLOATING_HOLIDAYS,
    ...Object.entries(HOLIDAYS),
  ].flatMap(([, phrases]) => expandPhrases(phrases).flat()),
];
