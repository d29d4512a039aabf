import { TOPIC_TAGS } from '../terms/tagGroups';
import { areAdjacent, hasTag, isTagged, type Term } from '../terms/term';

/**
 * Returns true when a period is about the start date, with no word for it: "games from December",
 * "the December games", "under a month old", "was it out before May?"
 */
export function statesAge(terms: readonly Term[]): boolean {
  return terms.some((term, index) => {
    if (term.tag !== 'period') return false;
    const [previous, next] = [terms[index - 1], terms[index + 1]];
    const qualifiesGames =
      isTagged(next, 'games') &&
      areAdjacent(term, next) &&
      !/^(to(day|night)|this)/.test(term.text);
    const isOnlyPredicate =
      /^(before|by|since|after) /.test(term.text) &&
      isTagged(previous, 'games', 'gameName', 'it') &&
      !hasTag(terms, ...TOPIC_TAGS, 'change');
    return (
      term.previousWord === 'from' ||
      /\b(old|older|newer)\b/.test(term.text) ||
      qualifiesGames ||
      isOnlyPredicate
    );
  });
}
