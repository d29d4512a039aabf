import { createLazyGetter, listEntries } from '../../collections';
import { buildPhraseIndex, findPhrases } from '../../text/phraseIndex';
import type { Token } from '../../text/token';
import { PREFERENCE_PHRASES } from '../../vocabulary/preferences';
import { createImpliedTerm, filterTerms, isExactName, type Term } from '../terms/term';
import type { Clause } from './listClauses';

const getPreferenceIndex = createLazyGetter(() =>
  buildPhraseIndex(listEntries(PREFERENCE_PHRASES)),
);

/** Returns the terms of a context clause, with "I prefer" as `only` and "I hate" as `exclude`. */
export function markPreferences({ terms, start }: Clause, tokens: readonly Token[]): Term[] {
  const match = findPhrases(getPreferenceIndex(), tokens.slice(start, terms.at(-1)?.end)).at(-1);
  // "I prefer Cowboys" does not limit a list to one game.
  const namesGame = filterTerms(terms, 'gameName').some(isExactName);
  if (!match || (namesGame && match.value === 'only')) return terms;
  return [
    ...terms.filter((term) => term.end <= start + match.start),
    createImpliedTerm({ tag: match.value }),
    ...terms.filter((term) => term.end > start + match.end),
  ];
}
