import { filterQuantities } from '../games/quantityRoles';
import { COMPARATIVES, SINGULAR_REFERENCES } from '../terms/tagGroups';
import { filterTerms, hasSequence, hasTag, hasText, isTagged, type Term } from '../terms/term';

/** In "compare it with Cowboys", no earlier turn has replaced "it" by a game. */
function lacksComparedGame(terms: readonly Term[]): boolean {
  const [first, second, ...others] = filterTerms(
    terms,
    ...SINGULAR_REFERENCES,
    'gameName',
    'selection',
  );
  return (
    isTagged(first, ...SINGULAR_REFERENCES) &&
    second?.tag === 'gameName' &&
    others.length === 0 &&
    hasTag(terms, 'than', ...COMPARATIVES) &&
    ['with', 'to', 'than', 'against', 'vs', 'versus'].includes(second.previousWord)
  );
}

/** "Which of those" or "compare them", with no games in the message or in an earlier turn. */
function lacksChoices(terms: readonly Term[]): boolean {
  return (
    (hasSequence(terms, ['which', 'sortBy', 'odds'], ['those']) ||
      (hasText(terms, 'compare') && hasTag(terms, 'those'))) &&
    !hasTag(terms, 'gameName', 'selection', 'favorites', 'games', 'location') &&
    (hasText(terms, 'of the 2') || !hasTag(terms, 'tickets')) &&
    filterQuantities(terms, 'price').length === 0
  );
}

/** "Is Cowboys newer than the other?" and "compare it with the one I had" */
function lacksOtherGame(terms: readonly Term[]): boolean {
  const otherGame = terms.findLast(
    ({ tag, text, article }) => article === 'the' && (tag === 'pronoun' || text === 'other'),
  );
  const earlierTerms = otherGame ? terms.slice(0, terms.indexOf(otherGame)) : [];
  return (
    earlierTerms.some(({ text }) => /^compare$|than$/.test(text)) &&
    filterTerms(terms, 'gameName', 'selection', 'pronoun').filter((term) => term !== otherGame)
      .length === 1
  );
}

/** The question breaks off where a game was only described: "Cowboys versus", "the game that I had". */
function endsWithoutGame(terms: readonly Term[]): boolean {
  const [beforeLast, last] = terms.slice(-2);
  const isDescribed = [beforeLast, last].some(
    (term) => term?.tag === 'game' && term.article === 'the',
  );
  const gameCount = filterTerms(terms, 'gameName', 'selection').length;
  if (gameCount === 0) return isDescribed && last?.text === 'that';
  const isOpenComparison =
    ['vs', 'versus', 'than'].includes(last?.text ?? '') ||
    (isDescribed && hasText(terms, 'compare')) ||
    (isTagged(beforeLast, 'than', ...COMPARATIVES) && last?.text === 'that 1');
  // "At launch versus now" compares one game's figures.
  return gameCount === 1 && isOpenComparison && !hasTag(terms, 'printed');
}

/** "Does her game beat Cowboys?" */
function lacksOwnedGame(terms: readonly Term[]): boolean {
  const ownedIndex = terms.findIndex(
    (term) => isTagged(term, 'game', 'ticket') && ['his', 'her'].includes(term.previousWord),
  );
  return (
    ownedIndex >= 0 &&
    hasSequence(terms.slice(ownedIndex), ['than', ...COMPARATIVES], ['gameName']) &&
    filterTerms(terms, 'gameName', 'selection').length === 1
  );
}

/** Returns true when resolved terms still refer to a game that nothing names. */
export function lacksAntecedent(terms: readonly Term[]): boolean {
  return [lacksComparedGame, lacksChoices, lacksOtherGame, lacksOwnedGame, endsWithoutGame].some(
    (lacksGame) => lacksGame(terms),
  );
}
