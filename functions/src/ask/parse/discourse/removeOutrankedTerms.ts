import { COMPARATIVES } from '../terms/tagGroups';
import { filterTerms, hasTag, isRemark, type Tag, type Term } from '../terms/term';

/** The terms of one group compete for the same role in a question. */
const COMPETING_TAGS: Tag[][] = [
  ['gameName', 'unknownGameNumber'],
  ['location'],
  ['period'],
  ['quantity'],
];
const MIN_RELEVANCE_RATIO = 4;

/** Removes Dallas from "I used to live in Dallas, but I am in Plano now". */
export function removeOutrankedTerms(
  clauses: readonly Term[][],
  askingTerms: readonly Term[],
): readonly Term[][] {
  const comparesSeveral = hasTag(askingTerms, 'than', 'those', ...COMPARATIVES);
  const isOutranked = (term: Term): boolean => {
    if (comparesSeveral && term.tag === 'gameName' && term.exactGames.length > 0) return false;
    const tags = COMPETING_TAGS.find((group) => group.includes(term.tag)) ?? [];
    return filterTerms(clauses.flat(), ...tags).some(
      ({ relevance }) => relevance > MIN_RELEVANCE_RATIO * term.relevance,
    );
  };
  return clauses.map((clause) => clause.filter((term) => !(isRemark(term) && isOutranked(term))));
}
