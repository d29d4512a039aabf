import { toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { parseISO } from 'date-fns/parseISO';
import { buildWordSet } from '../../text/phraseIndex';
import { joinTokens } from '../../text/token';
import { WORDS_AFTER_CITY } from '../../vocabulary/names';
import { SEASON_START_MONTHS } from '../../vocabulary/periods';
import { createPeriod, type Calendar } from './dateRanges';
import type { Span } from './spans';
import type { Period } from './term';

const MONTHS_PER_SEASON = 3;
const SEASON_PHRASE = /^(?:(this|last|past|this past|next) )?([a-z]+)(?: (?:of )?(20[1-3]\d))?$/;
/** Elsewhere, a lone "fall" is a verb and "Spring" a city. */
const WORDS_BEFORE_SEASON = buildWordSet('the since before after during until');

function getSeasonRange(
  year: number,
  startMonth: number,
): { startDate: IsoDate; endDate: IsoDate } {
  return {
    startDate: toIsoDate(new Date(year, startMonth, 1)),
    endDate: toIsoDate(new Date(year, startMonth + MONTHS_PER_SEASON, 0)),
  };
}

/** Reads "the fall", "last summer" and "spring of 2026" as three whole months. */
export function readSeason(
  { tokens, previousText, nextText }: Span,
  { today }: Calendar,
): Period | null {
  const [, modifier, name = '', year] = SEASON_PHRASE.exec(joinTokens(tokens)) ?? [];
  const startMonth = SEASON_START_MONTHS.get(modifier ? name.replace(/s$/, '') : name);
  if (startMonth === undefined) return null;
  if (year) return createPeriod(getSeasonRange(Number(year), startMonth));
  const standsAsSeason = WORDS_BEFORE_SEASON.has(previousText) && !WORDS_AFTER_CITY.has(nextText);
  if (!modifier && !standsAsSeason) return null;

  const currentYear = parseISO(today).getFullYear();
  const seasons = [-2, -1, 0, 1].map((offset) => getSeasonRange(currentYear + offset, startMonth));
  const pastRange = seasons.findLast(({ startDate, endDate }) =>
    modifier === 'last' ? endDate < today : startDate <= today,
  );
  const futureRange = seasons.find(({ startDate, endDate }) =>
    modifier === 'next' ? startDate > today : endDate >= today,
  );
  if (!pastRange || !futureRange) return null;
  if (modifier === 'next') return createPeriod(futureRange);
  const isPast = modifier !== undefined && modifier !== 'this';
  return isPast ? createPeriod(pastRange) : { ...createPeriod(pastRange), futureRange };
}
