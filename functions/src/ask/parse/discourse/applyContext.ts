import { getCommonWords } from '../../text/englishWords';
import { isListQuestion } from '../games/isListQuestion';
import { filterQuantities } from '../games/quantityRoles';
import { selectSubject } from '../selectSubject';
import {
  GAME_METRIC_TAGS,
  GAME_NOUNS,
  NEGATIONS,
  OWN_TICKET_TAGS,
  PRIZE_NOUNS,
  SUPERLATIVES,
  TOPIC_TAGS,
  UNSUPPORTED_TAGS,
} from '../terms/tagGroups';
import { filterTerms, hasTag, isLocative, isTagged, omitTerms, type Term } from '../terms/term';
import { inheritGoal, inheritPrize } from './inheritPrize';
import { markBudget, readPrices } from './readPrices';
import { removeNeutralWords } from './removeNeutralWords';
import { joinClauses, type SplitQuestion } from './splitClauses';

/** Returns the terms of one context clause that the asking terms lack and need. */
type ContextReader = (clause: Term[], askingTerms: Term[]) => Term[];

/** "which ones are like that?" takes its whole topic from the lead-in. */
const readTopic: ContextReader = (clause, askingTerms) => {
  const hasOwnTopic = hasTag(
    askingTerms,
    ...TOPIC_TAGS,
    ...SUPERLATIVES,
    ...UNSUPPORTED_TAGS,
    'unknown',
  );
  const hasOwnScope = hasTag(askingTerms, 'quantity', 'onSale', 'favorites');
  const refersBack = hasTag(askingTerms, 'likeThat');
  if (hasOwnTopic || (hasOwnScope && !refersBack)) return [];
  return hasTag(clause, ...TOPIC_TAGS, ...UNSUPPORTED_TAGS) ? clause : [];
};

/** In a story, "lucky" or "perfect" is a game only before a word such as "ticket". */
function isDeliberateName(term: Term, nextTerm: Term | undefined): boolean {
  if (term.tag !== 'gameName') return term.tag === 'unknownGameNumber';
  return (
    term.exactGames.length > 0 ||
    !getCommonWords().has(term.text) ||
    isTagged(nextTerm, ...GAME_NOUNS)
  );
}

const readGames: ContextReader = (clause, askingTerms) => {
  if (hasTag(askingTerms, 'gameName') && !hasTag(askingTerms, 'it')) return [];
  const needsGames =
    selectSubject(askingTerms) === 'games'
      ? !isListQuestion(askingTerms) || !hasTag(askingTerms, ...GAME_NOUNS, 'quantity', 'any')
      : !hasTag(
          askingTerms,
          'location',
          'nearMe',
          'total',
          'statewide',
          'games',
          ...OWN_TICKET_TAGS,
        );
  const refersBack = hasTag(askingTerms, 'it', 'those') || hasTag(clause, 'only');
  if (!needsGames && !refersBack) return [];

  const prices = filterQuantities(clause, 'price');
  return clause.flatMap((term, index) => {
    if (!isDeliberateName(term, clause[index + 1])) return [];
    const [previous, next] = [clause[index - 1], clause[index + 1]];
    return [
      ...prices.filter((price) => price === previous),
      term,
      ...(next?.tag === 'games' ? [next] : []),
    ];
  });
};

/** "I only like games with odds better than 1 in 4." */
const readPreferences: ContextReader = (clause, askingTerms) => {
  const start = clause.findIndex(
    (term, index) => term.tag === 'connector' && isTagged(clause[index - 1], 'games', 'tickets'),
  );
  const refersBack = hasTag([...clause, ...askingTerms], 'only', 'those', 'likeThat');
  return start > 0 && refersBack && isListQuestion(askingTerms)
    ? [...filterTerms(clause.slice(0, start), ...NEGATIONS), ...clause.slice(start - 1)]
    : [];
};

/** "Any big winners lately?" is about the user's area when the lead-in names one. */
function asksForWinners(terms: readonly Term[]): boolean {
  return (
    terms.some(({ text }) => /\b(winners?|won)\b/.test(text)) &&
    !hasTag(terms, ...GAME_METRIC_TAGS, ...GAME_NOUNS, ...OWN_TICKET_TAGS, 'left', 'redeem')
  );
}

const readLocation: ContextReader = (clause, askingTerms) => {
  const asksForStores =
    selectSubject(askingTerms) === 'claims' ||
    (hasTag(askingTerms, 'sold', 'claimed', ...PRIZE_NOUNS) && askingTerms.some(isLocative)) ||
    asksForWinners(askingTerms);
  const refersBack = hasTag(askingTerms, 'there', 'nearMe');
  if (
    !asksForStores ||
    (hasTag(askingTerms, 'location', 'gameName', 'total', 'statewide') && !refersBack)
  ) {
    return [];
  }
  return filterTerms(clause, 'location');
};

/** "Someone won a million last month. Which store sold it?" */
const readReportedWin: ContextReader = (clause, askingTerms) => {
  const asksForSeller = selectSubject(askingTerms) === 'claims';
  if (!asksForSeller || hasTag(askingTerms, ...PRIZE_NOUNS, 'quantity', 'period')) return [];
  return hasTag(clause, 'claimed', 'sold', ...PRIZE_NOUNS)
    ? filterTerms(clause, 'quantity', 'period')
    : [];
};

/** "If I buy a whole pack, what is the least I get back?" */
const readPack: ContextReader = (clause, askingTerms) =>
  hasTag(askingTerms, 'fewest', 'atLeast', 'price') ||
  (hasTag(askingTerms, 'howMany', 'howMuch') && !hasTag(askingTerms, ...TOPIC_TAGS))
    ? filterTerms(clause, 'pack')
    : [];

/** "I was away yesterday. What was claimed that day?" and "I have been away since May. What is new?" */
const readPeriod: ContextReader = (clause, askingTerms) => {
  const periods = filterTerms(clause, 'period');
  if (hasTag(askingTerms, 'thatTime')) return periods;
  const lacksPeriod =
    hasTag(askingTerms, 'start', 'new', 'change', 'claimed', ...OWN_TICKET_TAGS) &&
    !hasTag(askingTerms, 'period', 'vaguePeriod', 'when', 'gameName', 'left', 'all', 'total');
  return periods.filter(
    ({ text, previousWord }) =>
      lacksPeriod &&
      (text.startsWith('since') || previousWord === 'about' || hasTag(clause, 'only')),
  );
};

/** "I logged some in May. What did those cost?" */
const readOwnTickets: ContextReader = (clause, askingTerms) =>
  hasTag(clause, 'ownTickets') && hasTag(askingTerms, 'those')
    ? filterTerms(clause, 'ownTickets', 'period')
    : [];

/** "I matched three symbols. How much did I win?" is not about the logged tickets. */
const readTicketCheck: ContextReader = (clause, askingTerms) =>
  hasTag(askingTerms, 'ownWinnings') && !hasTag(askingTerms, 'period', 'total')
    ? filterTerms(clause, 'ticketCheck')
    : [];

const readOtherState: ContextReader = (clause, askingTerms) =>
  askingTerms.some((term) => isLocative(term) && term.text !== 'here')
    ? filterTerms(clause, 'otherState')
    : [];

const CONTEXT_READERS = [
  readTopic,
  readGames,
  readPrices,
  readPreferences,
  readLocation,
  readReportedWin,
  readPack,
  readOwnTickets,
  readPeriod,
  readTicketCheck,
  readOtherState,
];

/** Adds to the asking terms what they leave to the lead-in, and ignores the rest of it. */
export function applyContext({ askingTerms, contextClauses }: SplitQuestion): Term[] {
  const clauses = contextClauses.map((clause) =>
    omitTerms(markBudget(clause), 'narration', 'unknown', 'vaguePeriod'),
  );
  const ownTerms = inheritGoal(
    inheritPrize(removeNeutralWords(askingTerms), clauses.flat()),
    contextClauses,
  );
  return CONTEXT_READERS.reduce((currentTerms, readContext) => {
    const additions = clauses
      .map((clause) =>
        readContext(clause, currentTerms).filter((term) => !currentTerms.includes(term)),
      )
      .filter((clause) => clause.length > 0);
    return joinClauses([...additions, currentTerms]);
  }, ownTerms);
}
