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

/** Leaves one negation directly before each thing that is negated. */
export function resolveNegations(terms: readonly Term[]): Term[] {
  return distributeExclusions(removeRepeatedNegations(terms));
}
