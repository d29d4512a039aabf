import { isGameOnSale } from '@prizetally/domain/game';
import type { Concept } from '../../vocabulary/concepts';
import { MAX_TICKET_PRICE } from './composeQuantities';
import {
  GAME_NOUNS,
  PRIZE_NOUNS,
  PRIZE_STATES,
  STORE_NOUNS,
  SUPERLATIVES,
  TOPIC_TAGS,
} from './tagGroups';
import {
  areAdjacent,
  hasSequence,
  hasTag,
  hasText,
  isTagged,
  omitTerms,
  type Tag,
  type Term,
} from './term';

interface Neighbors {
  term: Term;
  previous: Term | undefined;
  next: Term | undefined;
  earlierTerms: readonly Term[];
  laterTerms: readonly Term[];
}

export interface SenseRule {
  /** Matches the whole text of the ambiguous term. */
  pattern: RegExp;
  tag: Concept;
  applies: (neighbors: Neighbors) => boolean;
}

const PAY_VERB = /^(pay|pays|paying)( out)?$/;
const SUBJECT_TAGS: Tag[] = [
  ...GAME_NOUNS,
  ...(['unknown', 'narration', 'auxiliary', 'it', 'thisGame', 'gameName', 'quantity'] as const),
  ...(['money', 'size', 'still', 'any'] as const),
];
const ODDS_QUALIFIERS: Tag[] = ['overall', 'printed', 'topPrize', 'profit'];

function isWinVerb(term: Term | undefined): boolean {
  return isTagged(term, 'win') || PAY_VERB.test(term?.text ?? '');
}

function isAmount(term: Term | undefined): boolean {
  return (
    term?.tag === 'quantity' &&
    term.unit !== 'cents' &&
    Math.min(...term.values) >= MAX_TICKET_PRICE
  );
}

function isPastTense({ earlierTerms, next }: Neighbors): boolean {
  return hasText(earlierTerms, 'did', 'has') || /^(this|last) /.test(next?.text ?? '');
}

/** Applied in order, each to the result of the one before. */
export const SENSE_RULES: SenseRule[] = [
  // "3 tops left", but not "$10 tops" or "tops the list"
  {
    pattern: /^tops$/,
    tag: 'topPrize',
    applies: ({ term, previous, next }) =>
      next?.article !== 'the' &&
      !isTagged(next, 'those') &&
      (!isTagged(previous, 'quantity') ||
        !areAdjacent(previous, term) ||
        isTagged(next, ...PRIZE_STATES)),
  },
  // "with a top still left", "lost a top on Monday"
  {
    pattern: /^top$/,
    tag: 'topPrize',
    applies: ({ term, previous, next }) =>
      isTagged(next, ...PRIZE_STATES) ||
      next?.text === 'is' ||
      (!areAdjacent(term, next) && (term.article === 'a' || isTagged(previous, 'left'))),
  },
  // "the odds of the max win"
  {
    pattern: /^max(imum)? wins?$/,
    tag: 'topPrize',
    applies: ({ earlierTerms, next }) =>
      hasTag(earlierTerms, 'odds', 'howMany') || isTagged(next, 'odds'),
  },
  // "the biggest hit still left"
  { pattern: /^hit$/, tag: 'prize', applies: ({ previous }) => isTagged(previous, 'highest') },
  // "the big prizes are all used up"
  {
    pattern: /^(used up|finish|finished|sold out)$/,
    tag: 'gone',
    applies: ({ previous, earlierTerms }) =>
      isTagged(previous, 'auxiliary', 'all') &&
      isTagged(omitTerms(earlierTerms, 'auxiliary', 'all').at(-1), 'topPrize'),
  },
  // A game that gets pulled closes; a top prize that gets pulled is claimed.
  {
    pattern: /^g[eo]t pulled$/,
    tag: 'claimed',
    applies: ({ previous }) => isTagged(previous, 'topPrize'),
  },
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
  // "Did I win anything yesterday?" is about the user's log.
  {
    pattern: /^did i win \w+$/,
    tag: 'ownWinnings',
    applies: ({ next }) => isTagged(next, 'period'),
  },
  // "count everything $5,000 and up"
  {
    pattern: /^everything$/,
    tag: 'prize',
    applies: ({ previous, next }) => isTagged(previous, 'howMany') && isAmount(next),
  },
  // "past 75% sold"
  { pattern: /^past$/, tag: 'above', applies: ({ next }) => isTagged(next, 'quantity') },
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
    applies: ({ term, next }) => term.previousWord !== '' && isTagged(next, 'there', 'not', 'all'),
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
  // "what is the most a ticket pays"
  {
    pattern: /^(most|highest|max|maximum)$/,
    tag: 'maxWin',
    applies: ({ term, previous, next, laterTerms }) =>
      previous?.text === 'is' &&
      !(isWinVerb(next) && areAdjacent(term, next)) &&
      isWinVerb(omitTerms(laterTerms, ...SUBJECT_TAGS)[0]),
  },
  // "likely to pay $100"; "pays a million"
  {
    pattern: PAY_VERB,
    tag: 'win',
    applies: ({ term, earlierTerms, laterTerms }) =>
      hasTag(earlierTerms, 'maxWin') ||
      (term.previousWord === 'of' && hasTag(earlierTerms, 'odds')) ||
      (isAmount(omitTerms(laterTerms, 'atLeast', 'above')[0]) &&
        !['on', 'for', 'at', 'per'].includes(laterTerms[0]?.previousWord ?? '') &&
        (term.tag === 'return' || hasTag(earlierTerms, 'odds'))),
  },
  // "money still to pay out"
  {
    pattern: /^pay( out)?$/,
    tag: 'left',
    applies: ({ term, earlierTerms }) =>
      term.previousWord === 'to' && hasTag(earlierTerms, 'still', 'left'),
  },
  // "The biggest payout" is a prize; "the best payout" is a return.
  {
    pattern: /^payout$/,
    tag: 'prize',
    applies: ({ previous, laterTerms }) =>
      isTagged(previous, 'highest') && !hasTag(laterTerms, 'return', 'pack', 'percent'),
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
  // "dropped a top prize"
  {
    pattern: /^(drop|drops|dropped|(used|sold|burned|ran|run) (up|out|through))$/,
    tag: 'gone',
    applies: ({ previous, laterTerms }) =>
      !isTagged(previous, 'quantity', ...SUPERLATIVES) &&
      (previous?.text === 'count' || isTagged(omitTerms(laterTerms, 'it', 'all')[0], 'topPrize')),
  },
  // "What did it cost me?" is about the user's log, and "what will it cost me?" is not.
  {
    pattern: /^(cost me|run me|set me back)$/,
    tag: 'ownSpending',
    applies: isPastTense,
  },
  { pattern: /^pay me$/, tag: 'ownWinnings', applies: isPastTense },
  // "how much does Cowboys pay?"
  {
    pattern: /^pay$/,
    tag: 'maxWin',
    applies: ({ term, earlierTerms, next }) =>
      term.tag === 'spend' &&
      !['i', 'we', 'you', 'to'].includes(term.previousWord) &&
      !isTagged(next, 'quantity') &&
      isTagged(omitTerms(earlierTerms, ...GAME_NOUNS).at(-1), 'gameName', 'it', 'thisGame'),
  },
  // "everything but the $1 games"
  {
    pattern: /^but$/,
    tag: 'exclude',
    applies: ({ earlierTerms, next }) =>
      isTagged(omitTerms(earlierTerms, ...GAME_NOUNS).at(-1), 'any', 'all', 'anyPrice') &&
      isTagged(next, 'quantity', 'gameName', 'closing'),
  },
  // "how much cash"
  { pattern: /^cash$/, tag: 'money', applies: ({ previous }) => isTagged(previous, 'howMuch') },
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
  // "the sum of the prizes left"
  {
    pattern: /^(sum|(add|adds) up)$/,
    tag: 'money',
    applies: ({ earlierTerms, laterTerms }) => {
      const terms = [...earlierTerms, ...laterTerms];
      return hasTag(terms, 'prize') && !hasSequence(terms, ['quantity'], ['prize']);
    },
  },
  // "Where are the odds shortest?" and "where did the count stand?" ask for no store.
  {
    pattern: /^where$/,
    tag: 'what',
    applies: ({ next, laterTerms }) =>
      laterTerms.some(({ text }) => text === 'count') ||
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
];
