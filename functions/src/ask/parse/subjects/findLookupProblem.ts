import type { GameQuery, Problem } from '../../query';
import type { MetricMention } from '../games/findMetricMentions';
import { TRAILING_COMPARATORS } from '../terms/composeQuantities';
import { GAME_NOUNS, STORE_NOUNS, SUPERLATIVES } from '../terms/tagGroups';
import { areAdjacent, filterTerms, hasSequence, hasTag, isTagged, type Term } from '../terms/term';

const OMISSION =
  /not count|counting|includ|exclud|skip|leave out|without|minus|besides|other than|a(part|side) from/;

/** Returns the terms that could change the figure of `mention`, and that it does not account for. */
function findUnclearTerms({ terms, phrase, isFallback }: MetricMention): Term[] {
  const amounts = filterTerms(terms, 'prizeAmount');
  return [
    // With no word for a figure, the unknown word may be that word.
    ...filterTerms(isFallback && !hasTag(phrase, 'when', 'onSale') ? phrase : [], 'unknown'),
    // A comparison that did not attach to its amount would leave one prize tier for several.
    ...filterTerms(
      phrase,
      ...TRAILING_COMPARATORS,
      'atLeast',
      'above',
      'below',
      'more',
      'less',
    ).filter((term) => amounts.some((amount) => areAdjacent(amount, term))),
  ];
}

/** No figure for several prize tiers can omit one: "$1,000 or more, not counting the jackpot". */
function findOmittedTier(terms: readonly Term[], mentions: readonly MetricMention[]): Term[] {
  const coversSeveralTiers = mentions.some(({ metric: { id, prizes } }) =>
    prizes
      ? prizes.kind === 'amount' && prizes.condition.operator !== 'oneOf'
      : ['prizesRemaining', 'remainingValue', 'returnPerDollar'].includes(id),
  );
  return terms.filter(
    ({ text }, index) =>
      coversSeveralTiers && OMISSION.test(text) && isTagged(terms[index + 1], 'topPrize'),
  );
}

/** "Which $10 game has the best odds?" ranks several games, so a single name has another role in it. */
function findUnusedName({ selection }: GameQuery, terms: readonly Term[]): Term[] {
  const ranksGames =
    hasTag(terms, ...SUPERLATIVES) &&
    hasSequence(terms, ['which'], [...GAME_NOUNS, 'quantity', 'other', 'return']);
  return ranksGames && selection.namedGameIds.length === 1 ? filterTerms(terms, 'gameName') : [];
}

/** "Those prizes" needs an amount. */
function findUnresolvedPrize(terms: readonly Term[]): Term[] {
  const nouns = hasTag(terms, 'quantity', 'prizeAmount', 'topPrize') ? [] : terms;
  return filterTerms(nouns, 'prize').filter((noun) => /^(those|exact)$/.test(noun.previousWord));
}

/** "which stores have it", "how many packs", "is H-E-B sold out" */
function asksForStock(terms: readonly Term[]): boolean {
  return (
    hasSequence(terms, ['which', 'what'], STORE_NOUNS) ||
    hasSequence(terms, ['location'], ['soldOut']) ||
    filterTerms(terms, 'pack').some(
      ({ previousWord, text }) => ['many', 'which'].includes(previousWord) && text.endsWith('s'),
    )
  );
}

/** Returns the problem of a lookup whose figures may not be the ones asked for. */
export function findLookupProblem(
  query: GameQuery,
  terms: readonly Term[],
  mentions: readonly MetricMention[],
): Problem | null {
  if (asksForStock(terms)) return { kind: 'unsupportedTopic', topic: 'stock' };
  const [unclearTerm] = [
    ...mentions.flatMap(findUnclearTerms),
    ...findOmittedTier(terms, mentions),
    ...findUnusedName(query, terms),
    ...findUnresolvedPrize(terms),
  ];
  return unclearTerm ? { kind: 'unclearWords', text: unclearTerm.text } : null;
}
