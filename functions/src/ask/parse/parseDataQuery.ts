import type { IsoDate } from '@prizetally/domain/dates';
import { getDataQuery, rejectQuery, type GameSelection, type Problem, type Query } from '../query';
import { lacksAntecedent } from './discourse/lacksAntecedent';
import { findUnknownWords } from './findUnknownWords';
import { isListQuestion } from './games/isListQuestion';
import { parseSelection, type ParsedSelection } from './games/parseSelection';
import { readAmounts } from './games/readAmounts';
import { selectSubject } from './selectSubject';
import { parseChangeQuery } from './subjects/parseChangeQuery';
import { parseClaimQuery } from './subjects/parseClaimQuery';
import { parseGameList } from './subjects/parseGameList';
import { parseLookup } from './subjects/parseLookup';
import { parseTicketQuery } from './subjects/parseTicketQuery';
import { COMPARATIVES, STORE_NOUNS, SUPERLATIVES, TOPIC_TAGS } from './terms/tagGroups';
import {
  filterTerms,
  findTerm,
  hasSequence,
  hasTag,
  hasText,
  isTagged,
  type Term,
} from './terms/term';

const SUBJECT_PARSERS = {
  claims: parseClaimQuery,
  changes: parseChangeQuery,
  tickets: parseTicketQuery,
};

function isGameList(terms: readonly Term[], selection: GameSelection): boolean {
  if (selection.namedGameIds.length === 0) {
    return selection.nameFilters.length > 0 || hasTag(terms, 'selection') || isListQuestion(terms);
  }
  // "Which games have better odds than Cowboys?"
  return (
    filterTerms(terms, 'gameName', 'selection').length === 1 &&
    hasTag(terms, 'which', 'games', 'any', 'other') &&
    hasSequence(terms, ['than', ...COMPARATIVES], ['gameName', 'selection'])
  );
}

function parseGameQuery(terms: readonly Term[], parsed: ParsedSelection, today: IsoDate): Query {
  const { selection, remainingTerms } = parsed;
  // No one knows which store holds a remaining prize.
  const seeksPrize = hasTag(terms, 'where') || hasSequence(terms, ['which', 'what'], STORE_NOUNS);
  // "Which ticket?" asks for one game by no figure.
  const asksForOne =
    hasTag(terms, 'which') &&
    isTagged(terms.at(-1), 'which', 'game', 'ticket') &&
    !hasTag(terms, 'auxiliary') &&
    !hasTag(terms, ...TOPIC_TAGS, ...SUPERLATIVES, 'games', 'tickets', 'gameName', 'period');
  // "Where are the odds best?" ranks games, unless it names stores.
  const ranksGames =
    hasTag(terms, 'odds') &&
    hasTag(terms, 'best', 'worst') &&
    hasTag(terms, 'games', 'quantity') &&
    !hasTag(terms, ...STORE_NOUNS, 'location', 'nearMe') &&
    hasText(terms, 'is', 'are');
  // "Where do its jackpot odds stand?"
  const looksUpOdds =
    selection.namedGameIds.length > 0 &&
    hasTag(terms, 'odds') &&
    !hasTag(terms, ...STORE_NOUNS, 'location', 'nearMe', 'onSale', ...SUPERLATIVES) &&
    (selection.namedGameIds.length > 1 || !hasTag(terms, ...COMPARATIVES));
  const parse = isGameList(terms, selection) ? parseGameList : parseLookup;
  const query = parse(terms, selection, readAmounts(terms, remainingTerms), today);
  return asksForOne || (seeksPrize && !ranksGames && !looksUpOdds && hasTag(terms, 'left', 'odds'))
    ? rejectQuery({ kind: 'pickRequest' }, getDataQuery(query))
    : query;
}

/** A list names a metric to sort or filter by it, so an unknown word may be the missing order. */
function findUnknownOrder(query: Query, terms: readonly Term[]): Problem | null {
  const unknownTerm = findTerm(terms, 'unknown');
  if (!unknownTerm || query.subject !== 'games' || query.sort || query.aggregate) return null;
  const { namedGameIds, filters } = query.selection;
  const hasIdleMetric = query.metrics.some(
    ({ id }) => !filters.some(({ metric }) => metric.id === id),
  );
  return hasIdleMetric && namedGameIds.length === 0
    ? { kind: 'unclearWords', text: unknownTerm.text }
    : null;
}

function findWordProblem(terms: readonly Term[], parsed: ParsedSelection): Problem | null {
  const unknownNumber = findTerm(terms, 'unknownGameNumber');
  if (unknownNumber) return { kind: 'unknownGame', text: unknownNumber.text };

  if (lacksAntecedent(terms)) return { kind: 'missingGame' };

  const { namedGameIds, nameFilters } = parsed.selection;
  const samePrice = findTerm(terms, 'samePrice');
  if (samePrice && namedGameIds.length < 2 && nameFilters.length === 0)
    return { kind: 'unclearWords', text: samePrice.text };

  const time = findTerm(terms, 'thatTime');
  if (time && !hasTag(terms, 'period')) return { kind: 'unclearWords', text: time.text };

  const subject = selectSubject(terms);
  const isList = subject !== 'games' || isGameList(terms, parsed.selection);
  const gameIds = parsed.ambiguousGameIds;
  return (
    findUnknownWords(terms, subject, isList) ??
    (gameIds.length > 0 ? { kind: 'ambiguousGame', gameIds } : null)
  );
}

export function parseDataQuery(terms: readonly Term[], today: IsoDate): Query {
  const parsedSelection = parseSelection(terms);
  const subject = selectSubject(terms);
  const query =
    subject === 'games'
      ? parseGameQuery(terms, parsedSelection, today)
      : SUBJECT_PARSERS[subject](terms, parsedSelection);
  const problem = findWordProblem(terms, parsedSelection) ?? findUnknownOrder(query, terms);
  return problem ? rejectQuery(problem, getDataQuery(query)) : query;
}
