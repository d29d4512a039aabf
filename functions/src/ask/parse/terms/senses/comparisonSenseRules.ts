import { GAME_NOUNS } from '../tagGroups';
import { areAdjacent, hasTag, isTagged, omitTerms, type Tag } from '../term';
import { isDirectlyBefore, type SenseRule } from './senseRule';

const ODDS_QUALIFIERS: Tag[] = ['overall', 'printed', 'topPrize', 'profit'];

/** The words that can compare or exclude. */
export const COMPARISON_SENSE_RULES: SenseRule[] = [
  // "past 75% sold", "nothing can be over $2"
  {
    pattern: /^(past|passed|crossed|be over)$/,
    tag: 'above',
    applies: ({ next }) => isTagged(next, 'quantity'),
  },
  // "the longest overall odds"
  {
    pattern: /^longest$/,
    tag: 'worst',
    applies: ({ previous, laterTerms }) =>
      [previous, omitTerms(laterTerms, ...ODDS_QUALIFIERS)[0]].some((term) =>
        isTagged(term, 'odds'),
      ),
  },
  // "last by score"
  {
    pattern: /^last$/,
    tag: 'worst',
    applies: ({ term, next }) =>
      isTagged(next, 'score', 'odds', 'overall', 'return') && !areAdjacent(term, next),
  },
  // "tops the score chart" and "first by odds", but not "$10 tops"
  {
    pattern: /^(tops|1th)$/,
    tag: 'best',
    applies: ({ term, next }) =>
      isTagged(next, 'score', 'odds', 'overall', 'return', 'request', 'sortBy') &&
      !areAdjacent(term, next),
  },
  // "beat 1 in 4"
  {
    pattern: /^(beat|beats|beating)$/,
    tag: 'betterThan',
    applies: ({ next }) => isTagged(next, 'quantity'),
  },
  // "everything but the $1 games"
  {
    pattern: /^but$/,
    tag: 'exclude',
    applies: ({ earlierTerms, next }) =>
      isTagged(omitTerms(earlierTerms, ...GAME_NOUNS).at(-1), 'any', 'all', 'anyPrice') &&
      isTagged(next, 'quantity', 'gameName', 'closing'),
  },
  // "holiday games aside", but not "set $50 aside"
  {
    pattern: /^aside$/,
    tag: 'exclude',
    applies: ({ previous }) => isTagged(previous, 'games', 'tickets', 'gameName'),
  },
  // "leave Cowboys out", "I hate crosswords"
  {
    pattern: /^(leave|hate|hates|avoid|avoids|dislike|dislikes)$/,
    tag: 'exclude',
    applies: (neighbors) => isDirectlyBefore(neighbors, 'gameName', 'closing'),
  },
  // "the steepest ticket price"
  {
    pattern: /^(steepest|stiffest)$/,
    tag: 'highest',
    applies: ({ laterTerms }) => isTagged(omitTerms(laterTerms, 'ticket', 'pack')[0], 'price'),
  },
  // "Put the most sold at the top" names no top prize.
  {
    pattern: /^(at the|up) top$/,
    tag: 'filler',
    applies: ({ previous, earlierTerms }) =>
      isTagged(previous, 'earliest', 'newest', 'oldest', 'cheapest', 'priciest') ||
      earlierTerms.some(({ previousWord }) => previousWord === 'put'),
  },
  // "every one of the $1 games"
  {
    pattern: /^(every|each) .*1 of$/,
    tag: 'each',
    applies: ({ laterTerms }) =>
      isTagged(omitTerms(laterTerms, 'quantity', 'gameName')[0], 'games'),
  },
  // "maximum return"
  {
    pattern: /^max(imum)?$/,
    tag: 'highest',
    applies: ({ previous, next }) =>
      !isTagged(previous, 'quantity') && isTagged(next, 'return', 'score'),
  },
  // "the minimum prize"
  {
    pattern: /^(minimum|min)$/,
    tag: 'lowest',
    applies: ({ term, next }) => term.article === 'the' && isTagged(next, 'prize'),
  },
  // "the best prize left"
  {
    pattern: /^best$/,
    tag: 'highest',
    applies: ({ next, laterTerms }) => next?.text === 'prize' && !hasTag(laterTerms, 'odds'),
  },
  // "which games top 80%"
  {
    pattern: /^top$/,
    tag: 'above',
    applies: ({ previous, next }) =>
      isTagged(previous, ...GAME_NOUNS) &&
      next?.tag === 'quantity' &&
      ['percent', 'cents'].includes(next.unit),
  },
  // "min payback", but not "min payback 70%"
  {
    pattern: /^min(imum)?$/,
    tag: 'lowest',
    applies: ({ previous, next, laterTerms }) =>
      !previous &&
      isTagged(next, 'return', 'score') &&
      !isTagged(laterTerms[1], 'quantity') &&
      !hasTag(laterTerms, 'pack'),
  },
  // "its final top"
  {
    pattern: /^final$/,
    tag: 'newest',
    applies: ({ laterTerms }) => isTagged(omitTerms(laterTerms, 'gameName')[0], 'topPrize'),
  },
  // "not even closing", but not "not even 10% sold"
  { pattern: /^not even$/, tag: 'not', applies: ({ next }) => !isTagged(next, 'quantity') },
  // "either $1 or $3"
  {
    pattern: /^either$/,
    tag: 'filler',
    applies: ({ laterTerms }) => isTagged(laterTerms[1], 'or'),
  },
];
