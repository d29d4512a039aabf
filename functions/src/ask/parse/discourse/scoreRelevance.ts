import { listRemarkFeatures } from '../../classifier/remarks/remarkFeatures';
import { getClassifiers } from '../../classifier/trainedClassifiers';
import { isPunctuation, type Token } from '../../text/token';
import { listRuns } from '../listRuns';
import { filterTerms, isExactName, type Term } from '../terms/term';

/** A shorter message has a remark only where punctuation sets one apart. */
const MIN_TOKEN_COUNT = 12;

/**
 * Sets the relevance of each term to that of its most relevant token. An unknown word that may be
 * part of a name, as in "Lucky Dragon 7s", gets the relevance of that whole name.
 */
export function scoreRelevance(terms: readonly Term[], tokens: readonly Token[]): Term[] {
  if (tokens.length < MIN_TOKEN_COUNT && !tokens.slice(0, -1).some(isPunctuation))
    return [...terms];
  const names: Term[] = filterTerms(terms, 'gameName').filter(isExactName);
  const remarkProbabilities = getClassifiers().remark(listRemarkFeatures(tokens, names));
  const runs = listRuns(terms);
  const listScoredTerms = (term: Term): Term[] => {
    const run = runs.find((candidate) => candidate.terms.includes(term))?.terms ?? [];
    const mayBeName = term.isCapitalized || !run.some((part) => names.includes(part));
    return term.tag === 'unknown' && mayBeName ? run : [term];
  };
  return terms.map((term) => {
    const probabilities = listScoredTerms(term).flatMap(({ start, end }) =>
      remarkProbabilities.slice(start, end),
    );
    return probabilities.length > 0 ? { ...term, relevance: 1 - Math.min(...probabilities) } : term;
  });
}
