import { rejectQuery, type ChangeQuery, type Query } from '../../query';
import type { ParsedSelection } from '../games/parseSelection';
import { SINGULAR_REFERENCES } from '../terms/tagGroups';
import { filterTerms, hasSequence, hasTag, hasText, omitTerms, type Term } from '../terms/term';
import { readClaimConditions, rejectUnusedTerms } from './readClaimConditions';

const DAY_QUESTIONS = ['which day', 'what day', 'which date', 'what date'];

function readView(terms: readonly Term[], hasNamedGames: boolean): ChangeQuery['view'] {
  const subjectTerms = terms.filter((_, index) => terms[index - 1]?.tag !== 'exclude');
  const isAboutLastPrize =
    hasTag(terms, 'dead') ||
    terms.some(({ tag, text }) => tag === 'gone' && text.includes('out')) ||
    ((hasTag(subjectTerms, 'game', 'games', 'tickets') || hasText(terms, 'anything')) &&
      !hasText(terms, 'latest', 'most recent', 'newest') &&
      hasSequence(omitTerms(terms, 'left'), ['newest', 'all'], ['topPrize']));
  if (isAboutLastPrize && !hasNamedGames) return 'lastPrizeClaimed';
  if (hasText(terms, ...DAY_QUESTIONS) && hasTag(terms, 'most')) return 'claimedByDay';
  if (!hasTag(terms, 'period')) return hasTag(terms, 'change') ? 'claimed' : 'latestClaim';
  const isAsOfDate =
    hasNamedGames &&
    !hasTag(terms, 'unknown', 'any', 'win', 'redeem') &&
    filterTerms(terms, 'period').some(({ previousWord }) => ['on', 'at'].includes(previousWord));
  const asksForCount =
    isAsOfDate || hasTag(terms, 'left', 'still') || hasText(terms, 'have', 'count');
  const asksForChange = hasTag(terms, 'change') && !hasText(terms, 'snapshot');
  return asksForCount && !asksForChange && !hasTag(terms, 'claimed', 'gone', 'sold')
    ? 'remaining'
    : 'claimed';
}

export function parseChangeQuery(
  terms: readonly Term[],
  { selection, remainingTerms }: ParsedSelection,
): Query {
  const { amount, period, usedTerms } = readClaimConditions(remainingTerms);
  const hasNamedGames = selection.namedGameIds.length > 0;
  const view = readView(terms, hasNamedGames);
  const query: ChangeQuery = {
    subject: 'changes',
    selection: { ...selection, status: view === 'lastPrizeClaimed' && !period ? 'onSale' : 'any' },
    view,
    amount,
    dateRange: period?.reportRange ?? null,
    isRankedByCount: hasTag(terms, 'most'),
  };
  if (view === 'remaining' && hasText(terms, 'will'))
    return rejectQuery({ kind: 'pickRequest' }, query);
  if (hasTag(terms, 'fewest', 'lowest', 'average'))
    return rejectQuery({ kind: 'unsupportedTopic', topic: 'otherStatistic' }, query);
  const needsGame =
    query.view === 'remaining' ||
    (hasTag(terms, ...SINGULAR_REFERENCES) && !hasTag(terms, 'game', 'games'));
  if (needsGame && !hasNamedGames) return rejectQuery({ kind: 'missingGame' }, query);
  return rejectUnusedTerms(query, remainingTerms, usedTerms);
}
