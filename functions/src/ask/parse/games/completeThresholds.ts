import type { Concept } from '../../vocabulary/concepts';
import { PRIZE_NOUNS } from '../terms/tagGroups';
import { areAdjacent, hasTag, isTagged, type Tag, type Term } from '../terms/term';

/** Returns the replacement of `term`, or null when the rule does not apply. */
type Rule = (term: Term, earlierTerms: readonly Term[], terms: readonly Term[]) => Term | null;

const COMPARATORS: Partial<Record<Tag, Concept>> = {
  better: 'betterThan',
  worse: 'worseThan',
  more: 'above',
  larger: 'above',
  less: 'below',
  smaller: 'below',
};
const DECADE_SIZE = 10;

/** "a score in the 80s" */
const expandDecade: Rule = (term, _, terms) => {
  if (
    term.tag !== 'quantity' ||
    term.unit !== 'plural' ||
    term.previousWord !== 'in' ||
    !hasTag(terms, 'score')
  )
    return null;
  const values = [Math.min(...term.values), Math.max(...term.values) + DECADE_SIZE - 1];
  return { ...term, unit: 'none', comparator: 'between', values };
};

/** "80% sold" is a figure by itself, whatever else its phrase names. So is "80% gone", with no prize. */
const markPercentSold: Rule = (term, earlierTerms, terms) => {
  const previous = earlierTerms.at(-1);
  const followsPercent =
    previous?.tag === 'quantity' && previous.unit === 'percent' && areAdjacent(previous, term);
  const isSold =
    term.tag === 'sold' || (term.tag === 'gone' && !hasTag(terms, ...PRIZE_NOUNS, 'money'));
  return followsPercent && isSold ? { ...term, tag: 'soldOut' } : null;
};

const RULES = [expandDecade, markPercentSold];

/** Moves the comparative of "better odds than 1 in 4" to the number. */
function attachComparative(terms: Term[]): Term[] {
  const index = terms.findIndex(
    (term, termIndex) => term.text === 'than' && isTagged(terms[termIndex + 1], 'quantity'),
  );
  const quantity = terms[index + 1];
  const comparative = terms.slice(0, Math.max(index, 0)).findLast(({ tag }) => tag in COMPARATORS);
  if (!comparative || quantity?.tag !== 'quantity' || quantity.comparator) return terms;
  // "A bigger prize" also names the figure.
  const namesFigure =
    comparative.tag === 'larger' && isTagged(terms[terms.indexOf(comparative) + 1], 'prize');
  return terms
    .with(index + 1, { ...quantity, comparator: COMPARATORS[comparative.tag] ?? null })
    .filter((term) => (term !== comparative || namesFigure) && term !== terms[index]);
}

/**
 * Gives each threshold the comparison and the figure that its wording implies.
 * Every quantity of `terms` is a threshold.
 */
export function completeThresholds(terms: readonly Term[]): Term[] {
  return attachComparative(
    terms.map(
      (term, index) =>
        RULES.map((applyRule) => applyRule(term, terms.slice(0, index), terms)).find(Boolean) ??
        term,
    ),
  );
}
