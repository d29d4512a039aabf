import { isEnglishWord } from '../../text/englishWords';
import { buildWordSet } from '../../text/phraseIndex';
import { ATTITUDE_WORDS, NEUTRAL_WORDS, RESTRICTIVE_LY_WORDS } from '../../vocabulary/neutralWords';
import { GAME_NOUNS, PUNCTUATION, STORE_NOUNS, SUPERLATIVES } from '../terms/tagGroups';
import { areAdjacent, hasTag, isTagged, type Term } from '../terms/term';
import { resolveFalseTopics } from './resolveFalseTopics';

const ATTITUDE_WORD_SET = buildWordSet(ATTITUDE_WORDS);
const NEUTRAL_WORD_SET = buildWordSet(NEUTRAL_WORDS);
const RESTRICTIVE_LY_WORD_SET = buildWordSet(RESTRICTIVE_LY_WORDS);
const RANK_WORDS = buildWordSet('penultimate previous prior former');
const POSSESSIVES = buildWordSet('my our his her');
const PURPOSE_PREPOSITIONS = buildWordSet('for as');

function isNeutralWord({ text }: Term, isModifier: boolean): boolean {
  const isAdverb = text.endsWith('ly') && isEnglishWord(text) && !RESTRICTIVE_LY_WORD_SET.has(text);
  return isAdverb || ATTITUDE_WORD_SET.has(text) || (!isModifier && NEUTRAL_WORD_SET.has(text));
}

/** Groups adjacent unknown terms; every other term is a group of one. */
function groupUnknownTerms(terms: readonly Term[]): [Term, ...Term[]][] {
  const groups: [Term, ...Term[]][] = [];
  for (const [index, term] of terms.entries()) {
    const previous = terms[index - 1];
    if (term.tag === 'unknown' && previous?.tag === 'unknown' && areAdjacent(previous, term)) {
      groups.at(-1)?.push(term);
    } else {
      groups.push([term]);
    }
  }
  return groups;
}

/** "for a birthday", "for my scrapbook" */
function opensPurpose({ previousWord, article }: Term): boolean {
  return (
    POSSESSIVES.has(previousWord) ||
    (PURPOSE_PREPOSITIONS.has(previousWord) && ['a', 'an'].includes(article))
  );
}

function isNeutralGroup(group: [Term, ...Term[]], terms: readonly Term[]): boolean {
  const [first] = group;
  if (first.tag !== 'unknown' || group.some((term) => term.isCapitalized)) return false;

  const earlierTerms = terms.slice(0, terms.indexOf(first));
  const previous = earlierTerms.at(-1);
  const next = terms[earlierTerms.length + group.length];
  const extendsName = [previous, next].some(
    (term) =>
      term?.tag === 'gameName' &&
      term.exactGames.length === 0 &&
      (areAdjacent(term, first) || areAdjacent(group.at(-1), term)),
  );
  const stressesSuperlative =
    first.article === 'the' &&
    !RANK_WORDS.has(first.text) &&
    isTagged(next, ...SUPERLATIVES) &&
    areAdjacent(first, next);
  const isTrailingPurpose =
    opensPurpose(first) &&
    hasTag(earlierTerms, ...GAME_NOUNS, 'gameName', 'thisGame', 'which') &&
    (!next || isTagged(next, ...PUNCTUATION));
  const isModifier =
    isTagged(next, ...GAME_NOUNS, ...STORE_NOUNS) && areAdjacent(group.at(-1), next);
  const hasNeutralClass = group.every((term) => isNeutralWord(term, isModifier));
  return !extendsName && (hasNeutralClass || stressesSuperlative || isTrailingPurpose);
}

/** Removes the words that cannot change the answer, by their class or their position. */
export function removeNeutralWords(terms: readonly Term[]): Term[] {
  return groupUnknownTerms(resolveFalseTopics(terms))
    .filter((group) => !isNeutralGroup(group, terms))
    .flat();
}
