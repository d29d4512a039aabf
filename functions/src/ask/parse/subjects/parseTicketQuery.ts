import { rejectQuery, type Query, type TicketMeasure, type TicketQuery } from '../../query';
import { parseSelection } from '../games/parseSelection';
import { readCondition } from '../games/quantityConditions';
import { GAME_NOUNS, NEGATIONS } from '../terms/tagGroups';
import {
  filterTerms,
  findTerm,
  hasTag,
  hasText,
  isTagged,
  omitTerms,
  type Term,
  type TermOf,
} from '../terms/term';
import { readClaimConditions, rejectUnusedTerms } from './readClaimConditions';

const LATEST_WORDING = /\b(last|latest|most recent)\b/;

/** Returns "minus" for "winnings minus spending". */
function findSubtraction(terms: readonly Term[]): Term | undefined {
  const wording = omitTerms(terms, 'comma', 'what');
  return wording.find(
    ({ text }, index) =>
      ['minus', 'subtracting'].includes(text) &&
      isTagged(wording[index + 1], 'ownSpending', 'spend', 'price'),
  );
}

/** A period's words are not searched: "last month". */
function findWording(terms: readonly Term[], pattern: RegExp): Term | undefined {
  return terms.find(({ tag, text }) => tag !== 'period' && pattern.test(text));
}

/** "My last win" selects wins, and "my last ticket, and did it win?" does not. */
function readLatest(terms: readonly Term[]): TicketQuery['latest'] {
  if (!findWording(terms, LATEST_WORDING)) return null;
  const end = terms.findIndex((term) => isTagged(term, 'and'));
  const isAboutWins = hasTag(end < 0 ? terms : terms.slice(0, end), 'ownWinnings', 'prize', 'win');
  // "Did my last ticket win?"
  const asksForResult =
    terms.some(({ text }) => /^((my )?(last|latest) )?ticket$/.test(text)) &&
    !hasText(terms, 'i won', 'that');
  return isAboutWins && !asksForResult ? 'win' : 'purchase';
}

/** "My last five tickets" and "my total since my last win" cover more than one day. */
function findLatestProblem(terms: readonly Term[]): Term | undefined {
  const latest = findWording(terms, LATEST_WORDING);
  const isRange =
    latest &&
    (['since', 'after', 'before'].includes(latest.previousWord) ||
      isTagged(terms[terms.indexOf(latest) + 1], 'quantity', 'tickets'));
  if (isRange) return latest;
  return (
    findTerm(terms, 'unknown', 'total', 'howMany', 'ownNet', 'ownBestWin', 'highest') ??
    findWording(terms, /\b(pending|los(t|ing|er|s))\b/)
  );
}

function readMeasure(terms: readonly Term[]): TicketMeasure {
  const isAboutWins = hasTag(terms, 'ownWinnings', 'prize', 'claimed', 'win');
  // "The most I have won" is one prize, unless games are ranked by it.
  const isSuperlative =
    hasTag(terms, 'highest', 'maxWin') ||
    (hasTag(terms, 'most', 'best') && !hasTag(terms, 'which', 'game', 'games'));
  if (hasTag(terms, 'ownBestWin') || (isAboutWins && isSuperlative)) return 'largestWin';
  if (
    hasText(terms, 'pending') &&
    !hasTag(terms, 'howMuch', 'money', 'ownSpending', 'ownNet', 'ownWinnings', ...NEGATIONS)
  )
    return 'pendingCount';
  const asksForCount = terms.some(
    ({ tag, text }) => tag === 'howMany' || /^(how many|ticket count)/.test(text),
  );
  if (asksForCount && !hasTag(terms, 'money')) return 'count';
  if (hasTag(terms, 'ownNet', 'profit', 'gone') || findSubtraction(terms)) return 'net';
  const isPerTicket = hasText(terms, 'per ticket') && !isAboutWins;
  if (hasTag(terms, 'ownSpending', 'spend', 'price')) return isPerTicket ? 'averageCost' : 'spent';
  if (isAboutWins) return 'won';
  return hasTag(terms, 'most') ? 'count' : 'net';
}

/** "My wins under $10" states no ticket price. */
function findAmountWon(terms: readonly Term[]): Term | undefined {
  return hasTag(terms, 'ownWinnings') && !hasTag(terms, ...GAME_NOUNS)
    ? filterTerms(terms, 'quantity').find(({ previousWord }) => previousWord !== 'on')
    : undefined;
}

/** Returns the bound of "how many of my wins were over $50". */
function findPrizeBound(terms: readonly Term[]): TermOf<'quantity'> | undefined {
  const wording = omitTerms(terms, 'auxiliary');
  return filterTerms(hasTag(terms, 'howMany', 'any') ? wording : [], 'quantity').find(
    (quantity) => {
      const index = wording.indexOf(quantity);
      return (
        quantity.comparator !== null &&
        quantity.previousWord !== 'on' &&
        isTagged(wording[index - 1], 'ownWinnings', 'claimed', 'win', 'prize') &&
        !isTagged(wording[index + 1], ...GAME_NOUNS)
      );
    },
  );
}

/** "I logged 2 more" states no ticket price. */
function findAddedCount(terms: readonly Term[]): Term | undefined {
  return terms.find((term, index) => term.tag === 'quantity' && isTagged(terms[index + 1], 'more'));
}

/** Returns the term of "at HEB", "which price point" or "my first ticket", which no query selects by. */
function findUnsupportedSelector(terms: readonly Term[]): Term | undefined {
  return terms.find(
    ({ tag, previousWord }) =>
      (tag === 'location' && previousWord === 'at') ||
      (tag === 'price' && ['which', 'by', 'each'].includes(previousWord)) ||
      (tag === 'earliest' && ['my', 'was', 'i'].includes(previousWord)),
  );
}

export function parseTicketQuery(question: readonly Term[]): Query {
  const prizeBound = findPrizeBound(question);
  const terms = question.filter((term) => term !== prizeBound);
  const { selection, remainingTerms } = parseSelection(terms);
  if (terms.every(({ text }) => text === 'did i win')) {
    return rejectQuery({ kind: 'unsupportedTopic', topic: 'ticketCheck' });
  }
  const { period, usedTerms } = readClaimConditions(remainingTerms);
  const measure = readMeasure(terms);
  const ranksGames =
    measure === 'largestWin' ||
    hasTag(terms, 'each') ||
    selection.namedGameIds.length > 1 ||
    (hasTag(terms, 'which', 'what') &&
      hasTag(terms, 'game', 'games') &&
      selection.namedGameIds.length === 0);
  const isAboutLosses = terms.some(({ text }) => /\blos(e|t|s|ses|ing)\b/.test(text));
  const isAscending = hasTag(terms, 'fewest', 'lowest', 'worst') || isAboutLosses;
  const direction = isAscending ? 'ascending' : 'descending';
  const query: TicketQuery = {
    subject: 'tickets',
    selection: { ...selection, status: 'any' },
    measure,
    amount: prizeBound ? readCondition(prizeBound, question) : null,
    dateRange: period?.ticketRange ?? null,
    gameOrder: ranksGames ? direction : null,
    latest: readLatest(terms),
  };
  // No measure answers these.
  const unclearTerm =
    findAmountWon(terms) ??
    findAddedCount(terms) ??
    findUnsupportedSelector(terms) ??
    findWording(terms, /\b(expensive|cheapest|smallest|oldest|earliest)\b/) ??
    (measure === 'averageCost' ? undefined : findWording(terms, /\baverage\b/)) ??
    (query.latest ? findLatestProblem(terms) : findWording(terms, /\bwhen\b/));
  if (unclearTerm) return rejectQuery({ kind: 'unclearWords', text: unclearTerm.text }, query);
  return rejectUnusedTerms(query, remainingTerms, [
    findSubtraction(terms),
    ...usedTerms.filter((term) => term?.tag === 'period'),
  ]);
}
