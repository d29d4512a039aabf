import { rejectQuery, type Query, type TicketMeasure, type TicketQuery } from '../../query';
import type { ParsedSelection } from '../games/parseSelection';
import { GAME_NOUNS } from '../terms/tagGroups';
import { filterTerms, hasTag, type Term } from '../terms/term';
import { readClaimConditions, rejectUnusedTerms } from './readClaimConditions';

function readMeasure(terms: readonly Term[]): TicketMeasure {
  const isAboutWins = hasTag(terms, 'ownWinnings', 'prize', 'claimed', 'win');
  // "The most I have won" is one prize, unless games are ranked by it.
  const isSuperlative =
    hasTag(terms, 'highest', 'maxWin') ||
    (hasTag(terms, 'most', 'best') && !hasTag(terms, 'which', 'game', 'games'));
  if (hasTag(terms, 'ownBestWin') || (isAboutWins && isSuperlative)) return 'largestWin';
  const asksForCount = terms.some(
    ({ tag, text }) => tag === 'howMany' || /^(how many|pending)/.test(text),
  );
  if (asksForCount && !hasTag(terms, 'money')) return 'count';
  if (hasTag(terms, 'ownNet', 'profit', 'gone')) return 'net';
  if (hasTag(terms, 'ownSpending', 'spend', 'price')) return 'spent';
  if (isAboutWins) return 'won';
  return hasTag(terms, 'most') ? 'count' : 'net';
}

/** "My wins under $10" states no ticket price. */
function findAmountWon(terms: readonly Term[]): Term | undefined {
  return hasTag(terms, 'ownWinnings') && !hasTag(terms, ...GAME_NOUNS)
    ? filterTerms(terms, 'quantity').find(({ previousWord }) => previousWord !== 'on')
    : undefined;
}

export function parseTicketQuery(
  terms: readonly Term[],
  { selection, remainingTerms }: ParsedSelection,
): Query {
  if (terms.every(({ text }) => text === 'did i win')) {
    return rejectQuery({ kind: 'unsupportedTopic', topic: 'ticketCheck' });
  }
  const { period, usedTerms } = readClaimConditions(remainingTerms);
  const measure = readMeasure(terms);
  const ranksGames =
    measure === 'largestWin' ||
    hasTag(terms, 'each') ||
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
    dateRange: period?.ticketRange ?? null,
    gameOrder: ranksGames ? direction : null,
  };
  // No measure answers these.
  const unclearTerm =
    findAmountWon(terms) ??
    terms.find(
      ({ tag, text }) =>
        tag !== 'period' && /\b(average|last|latest|when|expensive|cheapest)\b/.test(text),
    );
  if (unclearTerm) return rejectQuery({ kind: 'unclearWords', text: unclearTerm.text }, query);
  return rejectUnusedTerms(
    query,
    remainingTerms,
    usedTerms.filter((term) => term?.tag === 'period'),
  );
}
