import { NAME_LIKE_WORDS } from '../vocabulary/names';
import { WEEKDAY_WORDS } from '../vocabulary/periods';
import { getQuantityRole } from './games/quantityRoles';
import { areAdjacent, isExactName, isTagged, type Term } from './terms/term';

/** Consecutive terms that could together be a name, and the terms on either side. */
export interface Run {
  terms: Term[];
  previous: Term | undefined;
  next: Term | undefined;
}

function isNamePart(term: Term): boolean {
  const isBareNumber =
    term.tag === 'quantity' && term.unit !== 'scaled' && /^\d+s?$/.test(term.text);
  return isBareNumber || isTagged(term, 'unknown', 'gameName') || NAME_LIKE_WORDS.has(term.text);
}

/** "all 3 Monaco games" */
function countsFamily(term: Term, terms: readonly Term[]): boolean {
  return (
    isTagged(terms[terms.indexOf(term) + 1], 'gameName') && getQuantityRole(term, terms) === 'limit'
  );
}

/** A small word can stand inside a name that starts with an unknown word: "Wheel of Fortune". */
function continuesName(lastTerm: Term | undefined, term: Term): boolean {
  const isLinked =
    term.previousWord === 'of' || (term.article === 'the' && term.tag !== 'gameName');
  const isWholeName = isExactName(term);
  return (
    areAdjacent(lastTerm, term) ||
    (lastTerm?.tag === 'unknown' && lastTerm.end + 1 === term.start && isLinked && !isWholeName)
  );
}

export function listRuns(terms: readonly Term[]): Run[] {
  const runs: Run[] = [];
  for (const [index, term] of terms.entries()) {
    // "Taco Tuesday Tripler"
    const isInnerWeekday =
      WEEKDAY_WORDS.has(term.text) &&
      isTagged(terms[index - 1], 'unknown') &&
      areAdjacent(terms[index - 1], term) &&
      isTagged(terms[index + 1], 'gameName') &&
      !isExactName(terms[index + 1]);
    if (!(isNamePart(term) || isInnerWeekday) || countsFamily(term, terms)) continue;
    const run = runs.at(-1);
    if (run && continuesName(run.terms.at(-1), term)) {
      run.terms.push(term);
      run.next = terms[index + 1];
    } else {
      runs.push({ terms: [term], previous: terms[index - 1], next: terms[index + 1] });
    }
  }
  return runs;
}
