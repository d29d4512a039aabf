import { filterQuantities } from '../games/quantityRoles';
import { PRIZE_STATES, TOPIC_TAGS } from '../terms/tagGroups';
import { filterTerms, hasTag, isTagged, omitTerms, type Term } from '../terms/term';

/** "the odds of that" and "of hitting one" refer to a prize; "the odds on it" refers to a game. */
function isPrizePronoun(term: Term, previousTerm: Term | undefined): boolean {
  const isPronoun = isTagged(term, 'pronoun', 'those') || ['it', 'that'].includes(term.text);
  const followsVerb = ['of', 'getting', previousTerm?.text].includes(term.previousWord);
  return isPronoun && followsVerb && isTagged(previousTerm, 'odds', 'win');
}

/** Completes "how many are left?" with the prize that sourceTerms mention. */
export function inheritPrize(terms: readonly Term[], sourceTerms: readonly Term[]): Term[] {
  const amounts = filterQuantities(sourceTerms, 'prizeAmount');
  const prizeTerms = hasTag(sourceTerms, 'prize', 'odds')
    ? [...amounts, ...filterTerms(sourceTerms, amounts.length > 0 ? 'prize' : 'topPrize')]
    : filterTerms(sourceTerms, 'topPrize');

  const topics = omitTerms(filterTerms(terms, ...TOPIC_TAGS, 'tickets', 'games'), ...PRIZE_STATES);
  const index = terms.findIndex(
    (term, termIndex) =>
      (topics.length === 0 && isTagged(term, 'left', 'claimed', 'gone', 'printed')) ||
      (hasTag(terms, 'odds') && isPrizePronoun(term, terms[termIndex - 1])),
  );
  const hasOwnPrize = hasTag(terms, 'topPrize', 'quantity', 'overall', 'profit');
  return index < 0 || hasOwnPrize ? [...terms] : terms.toSpliced(index, 0, ...prizeTerms);
}
