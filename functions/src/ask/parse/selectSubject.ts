import type { DataQuery } from '../query';
import { filterQuantities } from './games/quantityRoles';
import { statesAge } from './games/statesAge';
import {
  GAME_METRIC_TAGS,
  GAME_NOUNS,
  OWN_TICKET_TAGS,
  PRIZE_NOUNS,
  STORE_NOUNS,
  SUPERLATIVES,
} from './terms/tagGroups';
import {
  filterTerms,
  hasSequence,
  hasTag,
  hasText,
  isTagged,
  omitTerms,
  type Term,
} from './terms/term';

/** "Today" and "ever" add nothing to a question about the current figures. */
function hasSpecificPeriod(terms: readonly Term[]): boolean {
  return filterTerms(terms, 'period').some(
    ({ text, reportRange }) =>
      !/^to(day|night|morrow)/.test(text) &&
      (reportRange.startDate ?? reportRange.endDate) !== null,
  );
}

/** "lifetime spend", "November spending", "my ticket count" */
function namesOwnTotal(terms: readonly Term[]): boolean {
  const isSpending =
    hasText(terms, 'spend', 'spending') &&
    !hasText(terms, 'can', 'will') &&
    (hasSpecificPeriod(terms) || hasText(terms, 'lifetime', 'all time'));
  const isOwnCount = terms.some(
    ({ text, previousWord }) =>
      previousWord === 'my' &&
      (text === 'ticket count' || (text === 'win' && hasTag(terms, 'howMany', 'total'))),
  );
  return isOwnCount || (isSpending && !hasTag(terms, 'which', 'games', ...SUPERLATIVES));
}

function isAboutTickets(terms: readonly Term[]): boolean {
  return (
    (hasTag(terms, ...OWN_TICKET_TAGS) || namesOwnTotal(terms)) &&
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

/** "Loterias where the jackpots are all gone" asks for no location. */
export function hasWhereCondition(terms: readonly Term[]): boolean {
  return terms.some(
    ({ tag, previousWord }, index) =>
      tag === 'where' &&
      !['', 'me', 'know'].includes(previousWord) &&
      !isTagged(terms[index + 1], 'auxiliary') &&
      hasTag(terms.slice(index), 'gone', 'dead', 'price'),
  );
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
  if (hasTag(terms, ...STORE_NOUNS, 'city', 'zipCode')) return true;
  if (hasTag(terms, 'where') && !hasWhereCondition(terms)) return true;
  const hasClaimWord = hasTag(terms, ...PRIZE_NOUNS, 'sold', 'claimed', 'win');
  return (
    hasTag(terms, 'location', 'nearMe') &&
    (hasClaimWord || !hasTag(terms, ...GAME_NOUNS, 'gameName', 'selection'))
  );
}

/** "Which jackpots got claimed?" names no game, so it asks for the latest claims. */
function asksForClaimedPrizes(terms: readonly Term[]): boolean {
  const tags = omitTerms(terms, 'auxiliary').map(({ tag }) => tag);
  return /^(which|what) topPrize claimed$/.test(tags.join(' '));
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
    (hasText(terms, 'latest', 'most recent') && hasText(terms, 'to be claimed', 'to be won')) ||
    (hasTag(terms, 'gone', 'sold') && hasTag(terms, ...PRIZE_NOUNS, 'quantity'));
  // "Games from November" are chosen by their start date.
  const datesGames =
    hasSequence(terms, GAME_NOUNS, ['period']) || hasSequence(terms, ['period'], ['games']);
  if (!hasClaimWord && datesGames && statesAge(terms)) return false;
  const asksForDate =
    hasTag(terms, 'when') ||
    hasText(terms, 'most recently') ||
    hasSequence(
      omitTerms(terms, 'quantity', 'gameName', 'game'),
      ['newest'],
      [...PRIZE_NOUNS, 'claimed', 'gone'],
    );
  const isAboutToday =
    (hasSequence(terms, ['claimed'], ['period']) ||
      (hasClaimWord && hasText(terms, 'lose', 'lost'))) &&
    !hasTag(terms, 'not');
  return (
    hasTag(terms, 'change') ||
    asksForClaimedPrizes(terms) ||
    (asksForDate && (hasClaimWord || (hasTag(terms, 'when') && hasTag(terms, ...PRIZE_NOUNS)))) ||
    (hasSpecificPeriod(terms) && (hasClaimWord || hasTag(terms, ...PRIZE_NOUNS))) ||
    (isAboutToday && terms.some(({ text }) => text === 'today'))
  );
}

export function selectSubject(terms: readonly Term[]): DataQuery['subject'] {
  if (isAboutTickets(terms)) return 'tickets';
  if (isAboutClaims(terms)) return 'claims';
  if (!isAboutChanges(terms)) return 'games';
  // The first claim can be older than the daily changes.
  return hasSequence(omitTerms(terms, 'gameName', 'quantity'), ['earliest'], ['topPrize'])
    ? 'claims'
    : 'changes';
}
