import type { DataQuery } from '../query';
import { filterQuantities } from './games/quantityRoles';
import {
  GAME_METRIC_TAGS,
  GAME_NOUNS,
  OWN_TICKET_TAGS,
  PRIZE_NOUNS,
  STORE_NOUNS,
} from './terms/tagGroups';
import { filterTerms, hasSequence, hasTag, omitTerms, type Term } from './terms/term';

/** "Today" and "ever" add nothing to a question about the current figures. */
export function hasSpecificPeriod(terms: readonly Term[]): boolean {
  return filterTerms(terms, 'period').some(
    ({ text, reportRange }) =>
      !/^to(day|night|morrow)/.test(text) &&
      (reportRange.startDate ?? reportRange.endDate) !== null,
  );
}

function isAboutTickets(terms: readonly Term[]): boolean {
  return (
    hasTag(terms, ...OWN_TICKET_TAGS) &&
    !hasTag(terms, 'odds', 'topPrize', 'left', 'deadline', 'lastDay', 'redeem', 'score', 'close')
  );
}

/** A store sells a winner or a "million dollar ticket"; a game is "80% sold". */
function isPrizeSold(terms: readonly Term[]): boolean {
  if (hasTag(terms, 'gameName', 'selection', 'games', 'percent', 'it', 'thisGame', 'odds'))
    return false;
  const contentTerms = omitTerms(terms, 'auxiliary', 'quantity', 'comma', 'period');
  const hasAmount = filterQuantities(terms, 'prizeAmount').length > 0;
  return hasSequence(contentTerms, hasAmount ? [...PRIZE_NOUNS, 'tickets'] : PRIZE_NOUNS, ['sold']);
}

function isAboutClaims(terms: readonly Term[]): boolean {
  if (isPrizeSold(terms)) return true;
  if (hasTag(terms, ...GAME_METRIC_TAGS, 'left', 'sortBy') && !hasTag(terms, 'stores', 'city')) {
    return (
      hasTag(terms, 'store', 'where') && hasTag(terms, 'sold', 'location') && !hasTag(terms, 'odds')
    );
  }
  if (hasTag(terms, 'odds', 'left', 'return') || hasSequence(terms, ['lastDay'], STORE_NOUNS))
    return false;
  if (hasTag(terms, ...STORE_NOUNS, 'where', 'city', 'zipCode')) return true;
  const hasClaimWord = hasTag(terms, ...PRIZE_NOUNS, 'sold', 'claimed', 'win');
  return (
    hasTag(terms, 'location', 'nearMe') &&
    (hasClaimWord || !hasTag(terms, ...GAME_NOUNS, 'gameName', 'selection'))
  );
}

function isAboutChanges(terms: readonly Term[]): boolean {
  const countsTickets = hasTag(terms, 'tickets') && !hasTag(terms, 'topPrize');
  if (
    countsTickets ||
    hasTag(terms, ...GAME_METRIC_TAGS, 'new', 'money', 'percent') ||
    hasSequence(terms, ['redeem'], ['prize'])
  )
    return false;
  // Without a prize, "gone" and "sold" are about the game.
  const hasClaimWord =
    hasTag(terms, 'claimed', 'dead') ||
    (hasTag(terms, 'gone', 'sold') && hasTag(terms, ...PRIZE_NOUNS, 'quantity'));
  // "Games from November" are chosen by their start date.
  if (
    !hasClaimWord &&
    hasSequence(terms, GAME_NOUNS, ['period']) &&
    filterTerms(terms, 'period')[0]?.previousWord === 'from'
  )
    return false;
  const asksForDate =
    hasTag(terms, 'when') || hasSequence(terms, ['newest'], [...PRIZE_NOUNS, 'claimed', 'gone']);
  const isAboutToday = hasSequence(terms, ['claimed'], ['period']) && !hasTag(terms, 'not');
  return (
    hasTag(terms, 'change') ||
    (asksForDate && (hasClaimWord || (hasTag(terms, 'when') && hasTag(terms, ...PRIZE_NOUNS)))) ||
    (hasSpecificPeriod(terms) && (hasClaimWord || hasTag(terms, ...PRIZE_NOUNS))) ||
    (isAboutToday && terms.some(({ text }) => text === 'today'))
  );
}

export function selectSubject(terms: readonly Term[]): DataQuery['subject'] {
  if (isAboutTickets(terms)) return 'tickets';
  if (isAboutClaims(terms)) return 'claims';
  return isAboutChanges(terms) ? 'changes' : 'games';
}
