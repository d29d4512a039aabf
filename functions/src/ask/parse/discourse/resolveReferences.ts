import { GAMES_ON_SALE, getDataQuery, type GameSelection } from '../../query';
import { isListQuestion } from '../games/isListQuestion';
import { filterQuantities } from '../games/quantityRoles';
import { selectSubject } from '../selectSubject';
import { COMPARATIVES, SINGULAR_REFERENCES, SUPERLATIVES, TOPIC_TAGS } from '../terms/tagGroups';
import {
  createImpliedTerm,
  filterTerms,
  hasSequence,
  hasTag,
  hasText,
  isTagged,
  type Term,
} from '../terms/term';
import { completeEllipsis, hasFollowUpMarker } from './completeEllipsis';
import type { Conversation, Turn } from './conversation';
import { inheritFromTurn } from './inheritFromTurn';

/** The index in the previous answer that each wording refers to. */
const RESULT_INDEXES = new Map(
  Object.entries({ top: 0, '1th': 0, '2th': 1, '3th': 2, '4th': 3, '5th': 4, last: -1 }),
);

function selectGames(gameIds: readonly (string | undefined)[]): GameSelection | null {
  const namedGameIds = gameIds.filter((gameId) => gameId !== undefined);
  return namedGameIds.length > 0 ? { ...GAMES_ON_SALE, namedGameIds } : null;
}

/** "It" is the named game, the leader of a ranking, or the only result. */
function getSingularAntecedent({ query, citedGameIds }: Turn): GameSelection | null {
  const hasLeader = citedGameIds.length === 1 || (query.subject === 'games' && query.sort !== null);
  return (
    selectGames(getDataQuery(query)?.selection.namedGameIds ?? []) ??
    selectGames(hasLeader ? citedGameIds.slice(0, 1) : [])
  );
}

/** "Those" are all the matches of a list, though its answer names only five. */
function getPluralAntecedent({ query, citedGameIds }: Turn): GameSelection | null {
  if (query.subject === 'games' && query.limit === null) return query.selection;
  return (
    selectGames(getDataQuery(query)?.selection.namedGameIds ?? []) ?? selectGames(citedGameIds)
  );
}

/** After "odds on Cowboys" and "and Texans?", "both" and "the two" are those games. */
function getPairAntecedent(turn: Turn): GameSelection | null {
  const gameIds = [turn.previousTurn, turn].flatMap(
    (candidate) => (candidate && getDataQuery(candidate.query)?.selection.namedGameIds) ?? [],
  );
  return gameIds.length === 2 && gameIds[0] !== gameIds[1] ? selectGames(gameIds) : null;
}

function selectSamePrice({ namedGameIds: [referenceGameId] }: GameSelection): GameSelection {
  const condition = { operator: 'oneOf', values: [] } as const;
  return { ...GAMES_ON_SALE, filters: [{ metric: { id: 'price' }, condition, referenceGameId }] };
}

/** On Game Detail, a name that several games share stands for that screen's game. */
function preferDetailGame(terms: readonly Term[], gameId: string | undefined): Term[] {
  return terms.map((term) => {
    if (
      term.tag !== 'gameName' ||
      hasTag(terms, 'games', 'those', 'other', 'than', ...SUPERLATIVES, ...COMPARATIVES)
    )
      return term;
    const games = term.exactGames.filter(({ id }) => id === gameId);
    return games.length > 0 ? { ...term, exactGames: games, familyGames: games } : term;
  });
}

function createSelectionTerm(selection: GameSelection): Term {
  return createImpliedTerm({ tag: 'selection', selection });
}

/** Replaces "the second one" by that game of the previous list. */
function resolveResultIndex(terms: readonly Term[], { query, citedGameIds }: Turn): Term[] {
  const index = terms.findIndex(
    (term, termIndex) =>
      RESULT_INDEXES.has(term.text) &&
      (isTagged(terms[termIndex + 1], 'pronoun', 'game') ||
        (term.tag === 'quantity' && term === terms.at(-1))),
  );
  const resultIndex = RESULT_INDEXES.get(terms[index]?.text ?? '');
  if (resultIndex === undefined || query.subject !== 'games' || citedGameIds.length < 2) {
    return [...terms];
  }
  const selection = selectGames([citedGameIds.at(resultIndex)]);
  return selection ? terms.toSpliced(index, 2, createSelectionTerm(selection)) : [...terms];
}

function isAboutOneGame(terms: readonly Term[]): boolean {
  const subject = selectSubject(terms);
  if (subject === 'games') return !isListQuestion([...terms, createSelectionTerm(GAMES_ON_SALE)]);
  if (hasTag(terms, 'games') || hasSequence(terms, ['which', 'what'], ['game'])) return false;
  if (filterTerms(terms, 'topPrize').some(({ article }) => article === 'the'))
    return !hasTag(terms, 'statewide', 'most');
  // "It" is the store in "a store in Waco won; which was it?"
  if (hasTag(terms, ...SINGULAR_REFERENCES))
    return !hasTag(terms, 'location') || !hasText(terms, 'it');
  return (
    subject !== 'tickets' && !hasTag(terms, 'location', 'nearMe', 'total', 'statewide', 'most')
  );
}

/** "How many top prizes were claimed yesterday?" is whole, whatever was asked before it. */
function findClaimAntecedent(
  terms: readonly Term[],
  game: GameSelection | null,
  detailGame: GameSelection | null,
): GameSelection | null {
  const isWhole =
    hasTag(terms, 'period', 'quantity') && hasTag(terms, 'topPrize', 'prize', 'change');
  return isWhole && !hasFollowUpMarker(terms) ? detailGame : game;
}

function findAntecedent(terms: readonly Term[], conversation: Conversation): GameSelection | null {
  const { previousTurn, gameId } = conversation;
  const detailGame = selectGames([gameId]);
  const previousGame = previousTurn && getSingularAntecedent(previousTurn);
  const game = hasTag(terms, 'thisGame')
    ? (detailGame ?? previousGame)
    : (previousGame ?? detailGame);
  if (hasTag(terms, 'selection', 'unknownGameNumber')) return null;
  if (hasTag(terms, 'samePrice') && !hasTag(terms, 'gameName', 'than', 'those'))
    return game && selectSamePrice(game);
  if (hasTag(terms, 'statewide') && hasTag(terms, ...SUPERLATIVES)) return null;
  if (hasTag(terms, 'gameName')) {
    const comparesWithName = hasTag(terms, 'than', 'or', ...COMPARATIVES);
    const nameCount = terms.filter((term) => term.tag === 'gameName').length;
    return comparesWithName &&
      nameCount === 1 &&
      (hasTag(terms, ...SINGULAR_REFERENCES) ||
        hasText(terms, 'of the 2') ||
        hasSequence(terms, ['than'], ['gameName']))
      ? game
      : null;
  }

  const pair = previousTurn && hasTag(terms, 'those', 'which') && getPairAntecedent(previousTurn);
  const games = pair || (previousTurn && getPluralAntecedent(previousTurn));
  const hasOwnScope = hasTag(terms, 'favorites') || filterQuantities(terms, 'price').length > 0;
  if (hasSequence(terms, ['than', ...COMPARATIVES], SINGULAR_REFERENCES)) return game;
  // "How many is that in all?"
  if (
    hasTag(terms, 'howMany') &&
    hasTag(terms, 'it') &&
    !hasTag(terms, ...TOPIC_TAGS, 'tickets', 'quantity')
  )
    return games ?? game;
  // In "how many of those are under $10?", the price narrows the earlier list.
  const termsBeforeThose = terms.slice(0, terms.findIndex(({ tag }) => tag === 'those') + 1);
  const narrowsList =
    termsBeforeThose.length === 2 && hasTag(termsBeforeThose, 'howMany', 'which', 'any');
  if (hasTag(terms, 'those') && (narrowsList || !hasOwnScope)) return games ?? detailGame;
  if (isAboutOneGame(terms)) {
    if (hasTag(terms, ...SINGULAR_REFERENCES)) return game;
    if (selectSubject(terms) !== 'games')
      return hasOwnScope ? null : findClaimAntecedent(terms, game, detailGame);
    return hasTag(terms, 'followUp', ...SUPERLATIVES) ? (games ?? game) : (game ?? games);
  }
  const choosesAmongEarlier =
    hasTag(terms, 'which') &&
    (hasText(terms, 'ones') || !hasTag(terms, 'game', 'games', 'ticket', 'anyPrice'));
  return selectSubject(terms) === 'games' &&
    !hasOwnScope &&
    (choosesAmongEarlier || hasFollowUpMarker(terms))
    ? games
    : null;
}

export function hasImpliedGame({ gameId, previousTurn }: Conversation): boolean {
  return Boolean(gameId ?? (previousTurn && getSingularAntecedent(previousTurn)));
}

/** Returns terms that stand without the conversation, as far as it explains them. */
export function resolveReferences(question: readonly Term[], conversation: Conversation): Term[] {
  const { previousTurn } = conversation;
  const namedTerms = preferDetailGame(question, conversation.gameId);
  const ownTerms = previousTurn ? resolveResultIndex(namedTerms, previousTurn) : namedTerms;
  const completedTerms = previousTurn && completeEllipsis(ownTerms, previousTurn);
  if (completedTerms) return completedTerms;

  const terms = previousTurn ? inheritFromTurn(ownTerms, previousTurn) : ownTerms;
  const selection = findAntecedent(terms, conversation);
  if (!selection) return terms;

  const index = terms.findIndex(
    (term) =>
      isTagged(term, ...SINGULAR_REFERENCES, 'those') ||
      (term.tag === 'samePrice' && selection.filters.length > 0),
  );
  const selectionTerm = createSelectionTerm(selection);
  return index < 0 ? [...terms, selectionTerm] : terms.with(index, selectionTerm);
}
