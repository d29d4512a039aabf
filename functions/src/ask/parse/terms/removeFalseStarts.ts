import { getCommonWords } from '../../text/englishWords';
import { CORRECTION_FILLERS } from '../../vocabulary/fillerWords';
import { COMPARATIVES, GAME_NOUNS, NEGATIONS, PUNCTUATION, SUPERLATIVES } from './tagGroups';
import { areAdjacent, filterTerms, isExactName, isTagged, type Tag, type Term } from './term';

const CORRECTION =
  /^(i meant|no (wait|sorry|actually)|(wait|actually) no|correction|or rather|scratch that|make (it|that))$/;
const NAME_NEIGHBORS: Tag[] = [
  ...GAME_NOUNS,
  ...NEGATIONS,
  ...COMPARATIVES,
  'and',
  'or',
  'than',
  'comma',
  'gameName',
];

/** "No" corrects only before a pause: "Texans, no, Cowboys", but not "crosswords, no loterias". */
function hasCorrection(terms: readonly Term[]): boolean {
  return terms.some(
    ({ text }, index) =>
      CORRECTION.test(text) || (text === 'no' && isTagged(terms[index + 1], 'comma')),
  );
}

/** In "Texans, no wait, Cowboys", the second name replaces the first. */
export function applyCorrections(terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((result, term) => {
    const index = result.findLastIndex(
      (earlier) => !isTagged(earlier, 'followUp', 'not', ...PUNCTUATION, ...GAME_NOUNS),
    );
    const isSameKind =
      result[index]?.tag === term.tag ||
      [result[index], term].every((part) => isTagged(part, ...SUPERLATIVES));
    const isCorrected =
      isSameKind &&
      (CORRECTION_FILLERS.includes(term.previousWord) || hasCorrection(result.slice(index)));
    return [...(isCorrected ? result.slice(0, index) : result), term];
  }, []);
}

/** "a lady asked", "at the holiday lunch", "bingo at the VFW, so Bingo Times 20" */
function isCommonWord(term: Term, terms: readonly Term[]): boolean {
  if (term.tag !== 'gameName' || term.exactGames.length > 0) return false;
  const next = terms[terms.indexOf(term) + 1];
  const modifiesNoun =
    next?.tag === 'unknown' &&
    !next.isCapitalized &&
    !term.isCapitalized &&
    areAdjacent(term, next);
  const isInLaterName = filterTerms(terms, 'gameName').some(
    ({ start, exactGames }) =>
      start > term.start && exactGames.some((game) => term.familyGames.includes(game)),
  );
  return (
    getCommonWords().has(term.text) || modifiesNoun || (isInLaterName && isTagged(next, 'unknown'))
  );
}

/** Beside a whole name, a lone everyday word names no second game. */
export function removeStrayNames(terms: readonly Term[]): Term[] {
  const hasWholeName = terms.some(isExactName);
  return terms.filter((term, index) => {
    const isListed = [terms[index - 1], terms[index + 1]].some((other) =>
      isTagged(other, ...NAME_NEIGHBORS),
    );
    return !hasWholeName || isListed || !isCommonWord(term, terms);
  });
}
