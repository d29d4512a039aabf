import { buildWordSet } from '../../text/phraseIndex';
import { NAME_PREPOSITIONS } from '../../vocabulary/fillerWords';
import { GAME_NOUNS } from './tagGroups';
import { areAdjacent, isTagged, type Term } from './term';

const WORDS_BEFORE_OBJECT = buildWordSet(NAME_PREPOSITIONS);

/** In "that Cowboys ticket" and "them $5 games", the first word refers to nothing earlier. */
function isDeterminer(term: Term, [next, afterNext]: readonly Term[]): boolean {
  const isName =
    isTagged(next, 'gameName') ||
    (next?.tag === 'unknown' &&
      (next.isCapitalized ||
        (term.previousWord === 'on' &&
          areAdjacent(next, afterNext) &&
          isTagged(afterNext, 'unknown', 'redeem', 'money'))));
  return (
    ['that', 'them', 'those', 'these', 'this'].includes(term.text) &&
    isName &&
    areAdjacent(term, next)
  );
}

/** "Is that better?" and "odds on that" refer back; "games that close" does not. */
function isDemonstrative(term: Term, previous: Term | undefined): boolean {
  const followsVerb =
    isTagged(previous, 'auxiliary', 'win', 'than', 'exclude') && areAdjacent(previous, term);
  return (
    term.text === 'that' && (!previous || followsVerb || WORDS_BEFORE_OBJECT.has(term.previousWord))
  );
}

/** "Games where the top prize is gone" asks for no store. */
function isRelativePronoun(
  term: Term,
  previous: Term | undefined,
  next: Term | undefined,
): boolean {
  const followsGames =
    isTagged(previous, ...GAME_NOUNS, 'any', 'onSale', 'quantity', 'only') ||
    (previous?.tag === 'gameName' &&
      areAdjacent(previous, term) &&
      (next?.article === 'the' || isTagged(next, 'all')));
  return (
    term.text === 'where' &&
    (followsGames || isTagged(next, 'price', 'size')) &&
    !(isTagged(next, 'auxiliary') && areAdjacent(term, next))
  );
}

/** Retags the small words whose role depends on their neighbors. */
export function resolvePronouns(terms: readonly Term[]): Term[] {
  return terms.flatMap((term, index): Term[] => {
    const [previous, next] = [terms[index - 1], terms[index + 1]];
    if (isDeterminer(term, terms.slice(index + 1))) return [];
    if (isDemonstrative(term, previous)) return [{ ...term, tag: 'it' }];
    return [isRelativePronoun(term, previous, next) ? { ...term, tag: 'connector' } : term];
  });
}
