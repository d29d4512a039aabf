import { GAME_NOUNS } from '../tagGroups';
import { areAdjacent, hasTag, hasText, isTagged, omitTerms, type Tag, type Term } from '../term';
import { isAmount, type Neighbors, type SenseRule } from './senseRule';

const PAY_VERB = /^(pay|pays|paying)( out)?$/;
const SUBJECT_TAGS: Tag[] = [
  ...GAME_NOUNS,
  ...(['unknown', 'narration', 'auxiliary', 'it', 'thisGame', 'gameName', 'quantity'] as const),
  ...(['money', 'size', 'still', 'any'] as const),
];
const NOUN_MODIFIERS: Tag[] = [...GAME_NOUNS, 'period', 'overall', 'total', 'gameName', 'quantity'];

function isWinVerb(term: Term | undefined): boolean {
  return isTagged(term, 'win') || PAY_VERB.test(term?.text ?? '');
}

function isPastTense({ earlierTerms, next }: Neighbors): boolean {
  return hasText(earlierTerms, 'did', 'has') || /^(this|last) /.test(next?.text ?? '');
}

function isOwnedByUser({ term, earlierTerms }: Neighbors): boolean {
  const start = earlierTerms.findLastIndex((earlier) => !isTagged(earlier, ...NOUN_MODIFIERS)) + 1;
  return (
    areAdjacent(earlierTerms.at(-1), term) &&
    earlierTerms.slice(start).some(({ previousWord }) => previousWord === 'my')
  );
}

/** The words for paying and winning, by a game or by the user. */
export const PAYMENT_SENSE_RULES: SenseRule[] = [
  // "Did I win anything yesterday?" is about the user's log.
  {
    pattern: /^did i win \w+$/,
    tag: 'ownWinnings',
    applies: ({ next }) => isTagged(next, 'period'),
  },
  // "what is the most a ticket pays"
  {
    pattern: /^(most|highest|max|maximum)$/,
    tag: 'maxWin',
    applies: ({ term, previous, next, laterTerms }) =>
      (previous?.text === 'is' || (term.article === 'the' && isTagged(next, 'it'))) &&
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
  // "my November spending", "my lifetime ticket spend"
  {
    pattern: /^(spend|spending|expenses?|expenditures?)$/,
    tag: 'ownSpending',
    applies: isOwnedByUser,
  },
  // "my Cowboys entries"
  {
    pattern: /^(entries|purchases|losers|blanks|duds|ledger)$/,
    tag: 'ownTickets',
    applies: isOwnedByUser,
  },
  // "the odds to collect $500"
  {
    pattern: /^(cash|cashing|collect)$/,
    tag: 'win',
    applies: ({ term, previous }) =>
      isTagged(previous, 'odds') &&
      ['to', 'of'].includes(term.previousWord) &&
      term.tag === 'redeem',
  },
  // "the floor on a pack"
  {
    pattern: /^floor$/,
    tag: 'guarantee',
    applies: ({ earlierTerms, laterTerms }) => hasTag([...earlierTerms, ...laterTerms], 'pack'),
  },
];
