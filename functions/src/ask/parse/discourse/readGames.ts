import { getCommonWords } from '../../text/englishWords';
import { buildWordSet } from '../../text/phraseIndex';
import { isListQuestion } from '../games/isListQuestion';
import { findNegation } from '../games/quantityConditions';
import { filterQuantities } from '../games/quantityRoles';
import { listRuns } from '../listRuns';
import { selectSubject } from '../selectSubject';
import {
  CLOSE_TAGS,
  COMPARATIVES,
  GAME_NOUNS,
  NEGATIONS,
  OWN_TICKET_TAGS,
} from '../terms/tagGroups';
import {
  areAdjacent,
  createImpliedTerm,
  filterTerms,
  hasHighRelevance,
  hasSequence,
  hasTag,
  isExactName,
  isTagged,
  omitTerms,
  type Term,
} from '../terms/term';

const WORDS_BEFORE_KIND = buildWordSet('like{,s} love{,s} prefer{,s} play{,s} want{,s} only');

/** In a story, "lucky" or "perfect" is a game only before a word such as "ticket". */
function isDeliberateName(term: Term, nextTerm: Term | undefined): boolean {
  if (term.tag !== 'gameName') return term.tag === 'unknownGameNumber';
  return (
    term.exactGames.length > 0 ||
    !getCommonWords().has(term.text) ||
    isTagged(nextTerm, ...GAME_NOUNS)
  );
}

/** "I do not play crosswords" and "I have tried Cowboys. What other game…?" */
function readExcludedGames(clause: Term[], askingTerms: Term[]): Term[] {
  const names = filterTerms(clause, 'gameName');
  const isExcluded =
    hasSequence(omitTerms(clause, 'any', 'games'), ['exclude'], ['gameName']) ||
    (hasTag(askingTerms, 'other') &&
      names.some(isExactName) &&
      !hasTag(askingTerms, 'it', 'than', ...COMPARATIVES));
  return isExcluded && isListQuestion(askingTerms) && !hasTag(askingTerms, 'gameName', 'those')
    ? [createImpliedTerm({ tag: 'exclude' }), ...names]
    : [];
}

/** "The odds on Mega Loteria? Mine is number 2748", or "the one that costs $10". */
export function readEdition(clause: Term[], askingTerms: Term[]): Term[] {
  const games = filterTerms(askingTerms, 'gameName').flatMap(({ familyGames }) => familyGames);
  if (games.length < 2) return [];
  const gameNumbers = filterTerms(clause, 'gameName').filter(({ text }) =>
    games.some(({ id }) => text.endsWith(id)),
  );
  return hasTag(clause, 'pronoun')
    ? [...gameNumbers, ...filterQuantities(clause, 'price')]
    : gameNumbers;
}

export function readGames(clause: Term[], askingTerms: Term[]): Term[] {
  const excludedGames = readExcludedGames(clause, askingTerms);
  if (excludedGames.length > 0) return excludedGames;
  if (hasTag(askingTerms, 'gameName') && !hasTag(askingTerms, 'it')) return [];
  const needsGames =
    selectSubject(askingTerms) === 'games'
      ? !isListQuestion(askingTerms) || !hasTag(askingTerms, ...GAME_NOUNS, 'quantity', 'any')
      : !hasTag(
          askingTerms,
          'location',
          'nearMe',
          'total',
          'statewide',
          'games',
          ...OWN_TICKET_TAGS,
        );
  const refersBack =
    hasTag(askingTerms, 'it', 'those') ||
    hasSequence(askingTerms, ['which'], ['auxiliary']) ||
    (hasTag(askingTerms, ...COMPARATIVES) && filterTerms(clause, 'gameName').length > 1) ||
    hasTag(clause, 'only');
  const takesName =
    !hasTag(askingTerms, 'games', 'location', 'nearMe', 'favorites') &&
    (selectSubject(askingTerms) !== 'games' || hasTag(askingTerms, 'howMany'));
  const hasRelevantName = takesName && filterTerms(clause, 'gameName').some(hasHighRelevance);
  if (!needsGames && !refersBack && !hasRelevantName) return [];

  const prices = filterQuantities(clause, 'price');
  return clause.flatMap((term, index) => {
    if (
      !isDeliberateName(term, clause[index + 1]) ||
      findNegation(term, clause)?.text === 'not the'
    )
      return [];
    const [previous, next] = [clause[index - 1], clause[index + 1]];
    return [
      ...prices.filter((price) => price === previous),
      term,
      ...(next?.tag === 'games' ? [next] : []),
    ];
  });
}

/** "I only like games with odds better than 1 in 4" and "I avoid closing games". */
export function readPreferences(clause: Term[], askingTerms: Term[]): Term[] {
  if (!isListQuestion(askingTerms)) return [];
  const start = clause.findIndex(
    (term, index) => term.tag === 'connector' && isTagged(clause[index - 1], 'games', 'tickets'),
  );
  const refersBack =
    hasTag([...clause, ...askingTerms], 'only', 'those', 'likeThat') || hasTag(clause, 'exclude');
  if (start > 0 && refersBack) {
    return [...filterTerms(clause.slice(0, start), ...NEGATIONS), ...clause.slice(start - 1)];
  }
  // "Closing games do not interest me."
  const closingTerms = filterTerms(clause, 'closing').filter(hasHighRelevance);
  if (
    closingTerms.length > 0 &&
    hasTag(clause, ...NEGATIONS) &&
    !hasTag(askingTerms, 'those', ...CLOSE_TAGS)
  )
    return [createImpliedTerm({ tag: 'exclude' }), ...closingTerms];
  const statesStatus =
    hasSequence(clause, ['only', ...NEGATIONS], ['new', 'closing', 'dead']) ||
    (hasTag(clause.slice(0, 2), 'only') &&
      hasTag(clause, 'topPrize') &&
      hasTag(clause, 'left', 'still'));
  return statesStatus ? clause : [];
}

/** "I like the Christmas games. Which…?" and "I got a Golden Unicorn ticket. What are the odds?" */
export function readUnknownGames(clause: Term[], askingTerms: Term[]): Term[] {
  const hasOwnScope =
    selectSubject(askingTerms) !== 'games' ||
    askingTerms.some(
      (term) => term.tag === 'gameName' && (isExactName(term) || !clause.includes(term)),
    ) ||
    hasTag(askingTerms, 'quantity', 'game', 'games', 'favorites', 'define');
  if (hasOwnScope) return [];
  return listRuns(clause).flatMap(({ terms, next }) => {
    const isModifier = isTagged(next, ...GAME_NOUNS) && areAdjacent(terms.at(-1), next);
    const namesKind =
      hasTag(askingTerms, 'which') && WORDS_BEFORE_KIND.has(terms[0]?.previousWord ?? '');
    const namesGame =
      !isListQuestion(askingTerms) && terms.filter((term) => term.isCapitalized).length > 1;
    const isCalled = ['called', 'named'].includes(terms[0]?.previousWord ?? '');
    if (isCalled && namesGame) return terms;
    return next && isModifier && hasTag(terms, 'unknown') && (namesKind || namesGame)
      ? [...terms, next]
      : [];
  });
}

/** After two names, "the two" refers to those games, and after three, "all three" does. */
export function resolveCountedGames(
  askingTerms: readonly Term[],
  contextTerms: readonly Term[],
): Term[] {
  const nameCount = filterTerms(contextTerms, 'gameName').length;
  return askingTerms.map((term) => {
    const isDefinite = term.article === 'the' || term.previousWord === 'all';
    return nameCount > 1 && term.text === String(nameCount) && isDefinite
      ? { ...term, tag: 'those' }
      : term;
  });
}
