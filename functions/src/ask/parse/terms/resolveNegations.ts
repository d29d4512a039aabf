import { GAME_NOUNS, NEGATIONS, PUNCTUATION, QUESTION_WORDS, SUPERLATIVES } from './tagGroups';
import { createImpliedTerm, hasTag, isTagged, type Tag, type Term } from './term';

/** A negation reaches no further than one of these. */
const SCOPE_BARRIERS: Tag[] = [
  ...PUNCTUATION,
  ...QUESTION_WORDS,
  ...SUPERLATIVES,
  'but',
  'sortBy',
  'only',
];
const EXCLUDED_ITEMS: Tag[] = [
  ...GAME_NOUNS,
  'any',
  'all',
  'those',
  'gameName',
  'quantity',
  'closing',
  'dead',
  'new',
];

/** "Don't have no jackpots" is one negation. */
function removeRepeatedNegations(terms: readonly Term[]): Term[] {
  return terms.filter((term, index) => {
    const previous = terms
      .slice(0, index)
      .findLast((earlier) => !isTagged(earlier, 'auxiliary', 'still', 'claimed'));
    const isEmphasis = term.text === 'no more' && hasTag(terms.slice(0, index), 'not');
    return term.tag !== 'not' || !(previous?.tag === 'not' || isEmphasis);
  });
}

/** "Except loterias and anything closing" excludes both; "not closing and under $5" negates one. */
function distributeExclusions(terms: readonly Term[]): Term[] {
  return terms.flatMap((term, index) => {
    if (!isTagged(term, 'and', 'or') || !isTagged(terms[index + 1], ...EXCLUDED_ITEMS))
      return [term];
    const negation = terms
      .slice(0, index)
      .findLast((earlier) => isTagged(earlier, ...NEGATIONS, ...SCOPE_BARRIERS));
    const isShared = negation?.tag === 'exclude' || (negation?.tag === 'not' && term.tag === 'or');
    return isShared ? [{ ...term, tag: 'and' }, createImpliedTerm({ tag: 'exclude' })] : [term];
  });
}

/** "Isn't one of those closing?" expects a yes. */
function removeRhetoricalNegations(terms: readonly Term[]): Term[] {
  return terms.filter((term, index) => {
    const verb = terms[index - 1];
    // ", are not closing" continues a list of conditions, and ", is not it?" does not.
    const isListItem =
      isTagged(terms[index - 2], 'comma') &&
      isTagged(terms[index + 1], ...EXCLUDED_ITEMS, 'close', 'onSale', 'soldOut');
    const isRhetorical =
      ['is', 'are'].includes(verb?.text ?? '') && !verb?.previousWord && !isListItem;
    return term.text !== 'not' || !isRhetorical;
  });
}

/** Reads "loteria games don't count" as "except loteria games". */
function moveTrailingExclusions(terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((result, term, index) => {
    const next = terms[index + 1];
    if (term.tag !== 'exclude' || (next && !isTagged(next, ...PUNCTUATION)))
      return [...result, term];
    const start =
      result.findLastIndex(
        (earlier) => earlier.text !== 'are' && !isTagged(earlier, ...EXCLUDED_ITEMS),
      ) + 1;
    return result.toSpliced(start, 0, term);
  }, []);
}

/** Leaves one negation directly before each thing that is negated. */
export function resolveNegations(terms: readonly Term[]): Term[] {
  const negatedTerms = removeRepeatedNegations(removeRhetoricalNegations(terms));
  return distributeExclusions(moveTrailingExclusions(negatedTerms));
}
