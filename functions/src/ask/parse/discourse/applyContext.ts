import { isListQuestion } from '../games/isListQuestion';
import { filterQuantities } from '../games/quantityRoles';
import { selectSubject } from '../selectSubject';
import {
  GAME_METRIC_TAGS,
  GAME_NOUNS,
  OWN_TICKET_TAGS,
  PRIZE_NOUNS,
  SUPERLATIVES,
  TOPIC_TAGS,
  UNSUPPORTED_TAGS,
} from '../terms/tagGroups';
import {
  filterTerms,
  hasSequence,
  hasTag,
  hasText,
  isLocative,
  hasHighRelevance,
  isRemark,
  omitTerms,
  type Term,
} from '../terms/term';
import { inheritGoal, inheritPrize } from './inheritPrize';
import {
  readEdition,
  readGames,
  readPreferences,
  readUnknownGames,
  resolveCountedGames,
} from './readGames';
import { readPeriod } from './readPeriod';
import { readPrices } from './readPrices';
import { removeNeutralWords } from './removeNeutralWords';
import { removeIrrelevantEntities } from './removeIrrelevantEntities';
import { nameExcludedGames, resolveExclusion } from './resolveExclusion';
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
    'overall',
    'unknown',
  );
  const hasOwnScope = hasTag(askingTerms, 'quantity', 'onSale', 'favorites');
  const refersBack =
    hasTag(askingTerms, 'likeThat') || hasSequence(askingTerms.slice(-2), ['auxiliary'], ['it']);
  if (hasOwnTopic || (hasOwnScope && !refersBack)) return [];
  const topics = filterTerms(clause, ...TOPIC_TAGS, ...UNSUPPORTED_TAGS);
  const needsTopic = refersBack || !hasTag(askingTerms, 'followUp', 'only');
  return topics.some((topic) => needsTopic || !isRemark(topic)) ? clause : [];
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
    (hasTag(askingTerms, 'followUp', 'howMany', 'sold', 'claimed', ...PRIZE_NOUNS) &&
      askingTerms.some(isLocative)) ||
    asksForWinners(askingTerms) ||
    (filterTerms(askingTerms, ...TOPIC_TAGS).every(({ tag }) => tag === 'topPrize') &&
      filterTerms(clause, 'location').some(hasHighRelevance));
  const hasOwnScope =
    hasTag(askingTerms, 'location', 'gameName', 'total', 'statewide') ||
    hasText(askingTerms, 'this 1', 'this game');
  const refersBack = hasTag(askingTerms, 'there', 'nearMe');
  if (!asksForStores || (hasOwnScope && !refersBack)) return [];
  return filterTerms(clause, 'location');
};

/** "Someone won a million last month. Which store sold it?" */
const readReportedWin: ContextReader = (clause, askingTerms) => {
  const asksForSeller = selectSubject(askingTerms) === 'claims';
  if (!asksForSeller || hasTag(askingTerms, ...PRIZE_NOUNS, 'quantity', 'period')) return [];
  const reportsWin =
    hasTag(clause, 'claimed', 'sold', ...PRIZE_NOUNS) ||
    filterQuantities(clause, 'prizeAmount').some((amount) => !isRemark(amount));
  return reportsWin ? filterTerms(clause, 'quantity', 'period') : [];
};

/** "How many were sold in Austin? I only care about the million dollar ones." */
const readClaimAmount: ContextReader = (clause, askingTerms) =>
  ['claims', 'changes'].includes(selectSubject(askingTerms)) &&
  hasTag(clause, 'only') &&
  !hasTag(askingTerms, 'quantity')
    ? filterQuantities(clause, 'prizeAmount', 'topPrizeAmount')
    : [];

/** "I play Powerball. What is the jackpot?" */
const readDrawGame: ContextReader = (clause, askingTerms) =>
  selectSubject(askingTerms) !== 'games' ||
  isListQuestion(askingTerms) ||
  hasTag(askingTerms, 'gameName', 'thisGame', 'define', ...GAME_NOUNS)
    ? []
    : filterTerms(clause, 'drawGame');

/** "If I buy a whole pack, what is the least I get back?" */
const readPack: ContextReader = (clause, askingTerms) =>
  hasTag(askingTerms, 'fewest', 'atLeast', 'price') ||
  (hasTag(askingTerms, 'howMany', 'howMuch') && !hasTag(askingTerms, ...TOPIC_TAGS))
    ? filterTerms(clause, 'pack')
    : [];

/** "I logged some in May. What did those cost?" and "I keep a log. How much went to Cowboys?" */
const readOwnTickets: ContextReader = (clause, askingTerms) => {
  const refersBack =
    hasTag(askingTerms, 'those') ||
    (hasTag(askingTerms, 'howMuch') && hasText(askingTerms, 'went'));
  return hasTag(clause, 'ownTickets') && refersBack
    ? filterTerms(clause, 'ownTickets', 'period')
    : [];
};

const readFavorites: ContextReader = (clause, askingTerms) =>
  filterTerms(clause, 'favorites').filter(
    (term) =>
      (hasTag(askingTerms, 'those') && term.text !== 'my favorite') ||
      (hasHighRelevance(term) && !hasTag(askingTerms, 'gameName', 'quantity')),
  );

/** "I matched three symbols. How much did I win?" is not about the logged tickets. */
const readTicketCheck: ContextReader = (clause, askingTerms) =>
  hasTag(askingTerms, 'ownWinnings') && !hasTag(askingTerms, 'period', 'total')
    ? filterTerms(clause, 'ticketCheck')
    : [];

/** "I am driving to Louisiana. Which of their games is best?" */
const readOtherState: ContextReader = (clause, askingTerms) =>
  hasTag(clause, 'only') ||
  (hasSequence(clause, ['otherState'], GAME_NOUNS) && hasTag(askingTerms, 'it')) ||
  askingTerms.some(
    (term) =>
      (isLocative(term) && term.text !== 'here') ||
      (term.previousWord === 'their' && term.tag !== 'topPrize'),
  )
    ? filterTerms(clause, 'otherState')
    : [];

const CONTEXT_READERS = [
  readTopic,
  readEdition,
  readGames,
  readPrices,
  readPreferences,
  readLocation,
  readReportedWin,
  readClaimAmount,
  readDrawGame,
  readPack,
  readOwnTickets,
  readFavorites,
  readPeriod,
  readTicketCheck,
  readOtherState,
];

function addContext(terms: Term[], clauses: readonly Term[][], readContext: ContextReader): Term[] {
  const additions = clauses
    .map((clause) => readContext(clause, terms).filter((term) => !terms.includes(term)))
    .filter((clause) => clause.length > 0);
  return joinClauses([...additions, terms]);
}

/** Adds to the asking terms the conditions of the other clauses, and ignores the rest of them. */
export function applyContext({ askingTerms, contextClauses }: SplitQuestion): Term[] {
  const clauses = removeIrrelevantEntities(contextClauses, askingTerms).map((clause) =>
    resolveExclusion(omitTerms(clause, 'narration', 'unknown', 'vaguePeriod'), askingTerms),
  );
  const ownTerms = inheritPrize(
    removeNeutralWords(
      nameExcludedGames(resolveCountedGames(askingTerms, clauses.flat()), clauses.flat()),
    ),
    clauses.flat(),
  );
  const terms = CONTEXT_READERS.reduce(
    (currentTerms, readContext) => addContext(currentTerms, clauses, readContext),
    inheritGoal(ownTerms, contextClauses),
  );
  return addContext(terms, contextClauses, readUnknownGames);
}
