import { listRemarkFeatures } from '../../classifier/remarks/remarkFeatures';
import { getClassifiers } from '../../classifier/trainedClassifiers';
import type { Token } from '../../text/token';
import { filterTerms, type Term } from '../terms/term';

/** Sets the relevance of each term to that of its most relevant token. */
export function scoreRelevance(terms: readonly Term[], tokens: readonly Token[]): Term[] {
  const names = filterTerms(terms, 'gameName').filter(({ exactGames }) => exactGames.length > 0);
  const remarkProbabilities = getClassifiers().remark(listRemarkFeatures(tokens, names));
  return terms.map((term) =>
    term.start < 0
      ? term
      : { ...term, relevance: 1 - Math.min(...remarkProbabilities.slice(term.start, term.end)) },
  );
}
