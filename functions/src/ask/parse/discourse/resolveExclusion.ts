import { NEGATIONS } from '../terms/tagGroups';
import { filterTerms, hasTag, isTagged, type Term } from '../terms/term';

/**
 * Removes the opening negation of `clause` when the question asks for the excluded games, as in
 * "I never play the $50 games. How many of those are there?" A limit ("not over $3") keeps it.
 */
export function resolveExclusion(clause: Term[], askingTerms: readonly Term[]): Term[] {
  const asksForExcluded =
    hasTag(askingTerms, 'those', 'likeThat') &&
    !hasTag(askingTerms, 'exclude') &&
    !filterTerms(clause, 'quantity').some(({ comparator }) => comparator !== null);
  return asksForExcluded &&
    isTagged(clause[0], ...NEGATIONS) &&
    hasTag(clause, 'games', 'tickets', 'quantity')
    ? clause.slice(1)
    : clause;
}

/** "They are out of Cowboys. What has the best odds apart from it?" */
export function nameExcludedGames(
  askingTerms: readonly Term[],
  contextTerms: readonly Term[],
): Term[] {
  const names = filterTerms(contextTerms, 'gameName');
  return askingTerms.flatMap((term, index) =>
    names.length === 1 &&
    isTagged(term, 'it', 'those') &&
    isTagged(askingTerms[index - 1], 'exclude')
      ? names
      : term,
  );
}
