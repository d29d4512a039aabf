import { listEntries } from '../../collections';
import { FIGURE_CONCEPTS } from '../../vocabulary/figureConcepts';
import { UNSUPPORTED_CONCEPTS } from '../../vocabulary/unsupportedTopics';
import type { Tag } from './term';

export const GAME_NOUNS: Tag[] = ['game', 'games', 'ticket', 'tickets', 'pronoun'];
export const PRIZE_NOUNS: Tag[] = ['topPrize', 'prize'];
export const STORE_NOUNS: Tag[] = ['store', 'stores'];
export const PRIZE_STATES: Tag[] = ['left', 'still', 'claimed', 'gone', 'sold', 'printed'];
export const CLOSE_TAGS: Tag[] = ['close', 'closing', 'closed'];
export const NEGATIONS: Tag[] = ['not', 'exclude'];
export const PUNCTUATION: Tag[] = ['comma', 'stop'];
export const SINGULAR_REFERENCES: Tag[] = ['it', 'thisGame'];

export const QUESTION_WORDS: Tag[] = [
  'howMany',
  'howMuch',
  'which',
  'what',
  'when',
  'where',
  'request',
  'followUp',
];

export const SUPERLATIVES: Tag[] = [
  'best',
  'worst',
  'highest',
  'lowest',
  'most',
  'fewest',
  'newest',
  'oldest',
  'earliest',
  'cheapest',
  'priciest',
];

export const COMPARATIVES: Tag[] = [
  'better',
  'worse',
  'more',
  'less',
  'larger',
  'smaller',
  'betterThan',
  'worseThan',
  'above',
  'below',
];

export const OWN_TICKET_TAGS: Tag[] = [
  'ownTickets',
  'ownSpending',
  'ownWinnings',
  'ownBestWin',
  'ownNet',
];

/** Metrics that only a game has: no store, day or logged ticket does. */
export const GAME_METRIC_TAGS: Tag[] = [
  'odds',
  'return',
  'valueRatio',
  'score',
  'pack',
  'guarantee',
  'maxWin',
  'prizeTable',
  'soldOut',
  'deadline',
  'lastDay',
  'start',
  ...CLOSE_TAGS,
];

export const UNSUPPORTED_TAGS = listEntries(UNSUPPORTED_CONCEPTS).map(([topic]) => topic);

const FIGURE_TAGS: Tag[] = listEntries(FIGURE_CONCEPTS).map(([concept]) => concept);
const GENERIC_TAGS: Tag[] = [...GAME_NOUNS, 'onSale', 'still', 'overall', 'spend', 'favorites'];

/** The tags that say what a question asks for, as opposed to which games it covers. */
export const TOPIC_TAGS = FIGURE_TAGS.filter((tag) => !GENERIC_TAGS.includes(tag));

/** A clause with none of these is small talk. */
export const DOMAIN_TAGS: Tag[] = [
  ...FIGURE_TAGS,
  ...UNSUPPORTED_TAGS,
  'gameName',
  'unknownGameNumber',
  'quantity',
  'selection',
  'newest',
  'oldest',
  'cheapest',
  'priciest',
];

export const PAST_AUXILIARIES = ['did', 'was', 'were'];
