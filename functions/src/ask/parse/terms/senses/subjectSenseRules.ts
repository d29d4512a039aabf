import { isGameOnSale } from '@prizetally/domain/game';
import {
  GAME_NOUNS,
  PRIZE_NOUNS,
  QUESTION_WORDS,
  STORE_NOUNS,
  SUPERLATIVES,
  TOPIC_TAGS,
} from '../tagGroups';
import { areAdjacent, hasSequence, hasTag, isTagged, omitTerms, type Term } from '../term';
import { isDirectlyAfter, type Neighbors, type SenseRule } from './senseRule';

function asksForGameFigure(terms: readonly Term[], laterTerms: readonly Term[]): boolean {
  return (
    hasTag(terms, 'gameName', 'thisGame') &&
    hasTag(laterTerms, 'odds', 'return', 'score') &&
    !hasTag(laterTerms, 'sold', 'claimed', 'onSale', ...STORE_NOUNS, ...QUESTION_WORDS)
  );
}

/** Returns true in a yes-or-no question whose games are all named before the term. */
function comparesNamedGames({ earlierTerms, laterTerms }: Neighbors): boolean {
  const sentence = earlierTerms.slice(earlierTerms.findLastIndex(({ tag }) => tag === 'stop') + 1);
  return (
    isTagged(sentence[0], 'auxiliary') &&
    hasTag(sentence, 'gameName') &&
    laterTerms[0]?.previousWord !== 'as'
  );
}

/** The words that can change what a question is about. */
export const SUBJECT_SENSE_RULES: SenseRule[] = [
  // "how many Cowboys scratchers are left"
  {
    pattern: /^scratch(ers| offs)$/,
    tag: 'tickets',
    applies: ({ previous }) =>
      previous?.tag === 'gameName' && previous.familyGames.filter(isGameOnSale).length === 1,
  },
  // "By what date must a prize be collected?"
  {
    pattern: /^(claimed|collected|cashed|redeemed)$/,
    tag: 'deadline',
    applies: ({ term, earlierTerms }) =>
      term.previousWord === 'be' && hasTag(earlierTerms, 'when', 'lastDay'),
  },
  // "The closing list" requests nothing.
  {
    pattern: /^list$/,
    tag: 'filler',
    applies: ({ term, previous }) =>
      isTagged(previous, ...TOPIC_TAGS) && areAdjacent(previous, term),
  },
  // "I like it when none are claimed" asks for no date.
  {
    pattern: /^when$/,
    tag: 'connector',
    applies: ({ term, next }) =>
      (term.previousWord !== '' && isTagged(next, 'there', 'not', 'all')) ||
      (/^(ticket|game)s?$/.test(term.previousWord) && isTagged(next, 'topPrize')),
  },
  // In "a fresh game, under 20% sold", the share defines the word.
  {
    pattern: /^fresh$/,
    tag: 'filler',
    applies: ({ laterTerms }) => hasSequence(laterTerms, ['quantity'], ['sold']),
  },
  // "how many are left to sell"
  {
    pattern: /^left to /,
    tag: 'tickets',
    impliedTag: 'left',
    applies: ({ earlierTerms }) =>
      hasTag(earlierTerms, 'howMany') && !hasTag(earlierTerms, 'tickets', 'pack', ...PRIZE_NOUNS),
  },
  // "I follow the $2 games" names no favorites.
  {
    pattern: /^i (follow|track)$/,
    tag: 'narration',
    applies: ({ term, next }) => term.previousWord === '' && isTagged(next, 'quantity', 'gameName'),
  },
  // "How late is the store open?"
  {
    pattern: /^how late$/,
    tag: 'storeDetail',
    applies: ({ laterTerms }) => hasTag(laterTerms, 'location', ...STORE_NOUNS),
  },
  // "Where are the odds shortest?" and "where did the count stand?" ask for no store.
  {
    pattern: /^where$/,
    tag: 'what',
    applies: ({ next, earlierTerms, laterTerms }) =>
      laterTerms.some(({ text }) => text === 'count') ||
      asksForGameFigure([...earlierTerms, ...laterTerms], laterTerms) ||
      (next?.text === 'does' &&
        isTagged(laterTerms[1], 'gameName', 'it', 'thisGame') &&
        !hasTag(laterTerms, 'sold', 'claimed', 'win')) ||
      (['is', 'are'].includes(next?.text ?? '') &&
        hasTag(laterTerms, 'odds', 'return') &&
        hasTag(laterTerms, ...SUPERLATIVES)),
  },
  // "Tickets per jackpot" are odds; "tickets per pack" are not.
  {
    pattern: /^(tickets?|cards) (per|for each|for every)$/,
    tag: 'tickets',
    applies: ({ next }) => !isTagged(next, ...PRIZE_NOUNS, 'win', 'left', 'quantity'),
  },
  // "where do the odds stand for Cowboys"
  {
    pattern: /^(stand for|work out)$/,
    tag: 'filler',
    applies: ({ next }) => isTagged(next, 'gameName', 'thisGame'),
  },
  // "which games fall in that range"
  {
    pattern: /^fall$/,
    tag: 'filler',
    applies: ({ term, next }) =>
      term.tag === 'vaguePeriod' &&
      (isTagged(next, 'above', 'below', 'between') ||
        ['in', 'into', 'within'].includes(next?.previousWord ?? '')),
  },
  // "In the $3 slots" names no game.
  {
    pattern: /^slots$/,
    tag: 'games',
    applies: (neighbors) =>
      isDirectlyAfter(neighbors, 'quantity') &&
      neighbors.earlierTerms.some(({ previousWord }) => previousWord === 'in'),
  },
  // "which games share that close date"
  {
    pattern: /^share$/,
    tag: 'filler',
    applies: (neighbors) =>
      isDirectlyAfter(neighbors, 'games') && neighbors.next?.previousWord !== 'of',
  },
  // "is leaving the most money on the table"
  {
    pattern: /^leaving$/,
    tag: 'filler',
    applies: ({ next }) => isTagged(next, 'most', 'fewest') && next?.previousWord === 'leaving',
  },
  // "which closer", but not "closer to"
  {
    pattern: /^closer$/,
    tag: 'closing',
    impliedTag: 'game',
    applies: ({ term, previous }) =>
      term.article === 'a' ||
      (isTagged(previous, 'which', 'what', 'any') && areAdjacent(previous, term)),
  },
  // "the December releases"
  {
    pattern: /^(releases|launches|drops|arrivals|additions|debuts|holdovers)$/,
    tag: 'start',
    impliedTag: 'games',
    applies: (neighbors) =>
      isDirectlyAfter(neighbors, 'period') ||
      (neighbors.term.tag === 'games' && isTagged(neighbors.next, 'period')),
  },
  // "Do both have the same odds?" is answered by the figure of each game.
  { pattern: /^(same|identical)$/, tag: 'filler', applies: comparesNamedGames },
  { pattern: /^the same price$/, tag: 'price', applies: comparesNamedGames },
  { pattern: /^the same (day|date)$/, tag: 'filler', applies: comparesNamedGames },
  // "games where I could win $500" tells no story.
  {
    pattern: /^where (i|we)$/,
    tag: 'connector',
    applies: ({ previous }) => isTagged(previous, ...GAME_NOUNS, 'quantity', 'orLess', 'orMore'),
  },
  // "Which ones sold the jackpots?" asks for stores.
  {
    pattern: /^ones$/,
    tag: 'stores',
    applies: ({ previous, next, laterTerms }) =>
      isTagged(previous, 'which') &&
      next?.text === 'sold' &&
      isTagged(omitTerms(laterTerms, 'gameName')[1], 'topPrize'),
  },
  // "which favorite has the best odds"
  {
    pattern: /^(favorite|fave?)$/,
    tag: 'favorites',
    applies: (neighbors) => isDirectlyAfter(neighbors, 'which'),
  },
];
