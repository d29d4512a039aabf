import { getCommonWords } from '../../text/englishWords';
import { COMPARATIVES, GAME_NOUNS, NEGATIONS, PUNCTUATION, SUPERLATIVES } from './tagGroups';
import { isTagged, type Tag, type Term } from './term';

const CORRECTION = /^(i meant|no wait|wait no|or rather|scratch that|make (it|that))$/;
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
      (term.previousWord === 'sorry' ||
        result.slice(index).some(({ text }) => CORRECTION.test(text)));
    return [...(isCorrected ? result.slice(0, index) : result), term];
  }, []);
}

/** Beside a whole name, a lone common word names no second game: "a lady asked about Cowboys". */
export function removeStrayNames(terms: readonly Term[]): Term[] {
  const hasWholeName = terms.some((term) => term.tag === 'gameName' && term.exactGames.length > 0);
  return terms.filter((term, index) => {
    const isCommonWord =
      term.tag === 'gameName' && term.exactGames.length === 0 && getCommonWords().has(term.text);
    const isListed = [terms[index - 1], terms[index + 1]].some((other) =>
      isTagged(other, ...NAME_NEIGHBORS),
    );
    return !hasWholeName || !isCommonWord || isListed;
  });
}
