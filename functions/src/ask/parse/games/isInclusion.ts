import { CLOSE_TAGS, GAME_NOUNS, NEGATIONS } from '../terms/tagGroups';
import { filterTerms, isTagged, type Term } from '../terms/term';
import type { MetricMention } from './findMetricMentions';

/** "Include the closing ones" widens a list, unlike "only include" and "do not include". */
export function isInclusion(mention: MetricMention, terms: readonly Term[]): boolean {
  return filterTerms(mention.terms, ...CLOSE_TAGS).some((term) => {
    const earlierTerms = terms.slice(0, terms.indexOf(term));
    const start = earlierTerms.findLastIndex(
      (earlier) => !isTagged(earlier, ...GAME_NOUNS, 'those', 'connector', 'auxiliary'),
    );
    const [first = term] = earlierTerms.slice(start + 1);
    return (
      [first, term].some(({ previousWord }) => previousWord.startsWith('includ')) &&
      !isTagged(terms[start], 'only', ...NEGATIONS)
    );
  });
}
