import { isDeepStrictEqual } from 'node:util';
import type { IsoDate } from '@prizetally/domain/dates';
import { GAMES_ON_SALE, rejectQuery, type Problem, type Query } from '../query';
import type { NameIndexes } from '../records/indexRecords';
import { tokenizeText } from '../text/tokenize';
import { applyContext } from './discourse/applyContext';
import type { Conversation } from './discourse/conversation';
import { replacePersons } from './discourse/replacePersons';
import { hasImpliedGame, resolveReferences } from './discourse/resolveReferences';
import { splitClauses } from './discourse/splitClauses';
import { parseDataQuery } from './parseDataQuery';
import { parseImpliedDefinition } from './parseDefinition';
import { parseFixedAnswer } from './parseFixedAnswer';
import type { Calendar } from './terms/dateRanges';
import { CLOSE_TAGS, DOMAIN_TAGS, SINGULAR_REFERENCES, STORE_NOUNS } from './terms/tagGroups';
import { tagTokens } from './terms/tagTokens';
import { filterTerms, hasTag, omitTerms, type Tag, type Term } from './terms/term';

const OFF_TOPIC_QUERY = rejectQuery({ kind: 'unsupportedTopic', topic: 'otherTopic' });

/** Concepts whose words are as frequent outside the lottery. */
const EVERYDAY_TAGS: Tag[] = [
  ...STORE_NOUNS,
  ...CLOSE_TAGS,
  'nearMe',
  'onSale',
  'still',
  'price',
  'cheapest',
  'size',
];

interface ParseContext {
  names: NameIndexes;
  calendar: Calendar;
  conversation: Conversation;
}

export interface ParsedQuestion {
  query: Query;
  /** The terms that `query` was read from, which a follow-up question builds on. */
  terms: Term[];
}

function isOffTopic(terms: readonly Term[]): boolean {
  const domainTerms = filterTerms(terms, ...DOMAIN_TAGS, 'it', 'thisGame');
  return hasTag(terms, 'unknown')
    ? omitTerms(domainTerms, 'quantity', 'selection', 'it', 'thisGame').length === 0
    : domainTerms.length === 0 &&
        !hasTag(terms, 'location', 'best', 'those', 'otherGame', 'howMuch', 'howMany');
}

function hasProblem(query: Query, ...kinds: Problem['kind'][]): boolean {
  return query.subject === 'unanswered' && kinds.includes(query.problem.kind);
}

function isUnconditionalList(query: Query): boolean {
  return (
    query.subject === 'games' &&
    !query.sort &&
    !query.aggregate &&
    isDeepStrictEqual(query.selection, GAMES_ON_SALE)
  );
}

/** The tokenizer drops the apostrophe of "a game's score". */
function namesGames(terms: readonly Term[]): boolean {
  return terms.some(({ tag, article }) => tag === 'games' && article !== 'a');
}

function parseRecordQuery(terms: readonly Term[], today: IsoDate): Query {
  if (isOffTopic(terms)) return OFF_TOPIC_QUERY;
  const query = parseDataQuery(terms, today);
  // No clarification would make "is a coffee place open nearby?" answerable.
  const isEverydayQuestion =
    hasTag(terms, 'unknown') &&
    !hasTag(omitTerms(terms, ...EVERYDAY_TAGS), ...DOMAIN_TAGS, ...SINGULAR_REFERENCES);
  return isEverydayQuestion && hasProblem(query, 'unclearWords', 'missingLocation', 'missingGame')
    ? OFF_TOPIC_QUERY
    : query;
}

export function parseQuestion(question: string, context: ParseContext): ParsedQuestion {
  const { names, calendar, conversation } = context;
  const tokens = replacePersons(tokenizeText(question, names.correctSpelling));
  const allTerms = tagTokens(tokens, names, calendar);
  const ownTerms = applyContext(splitClauses(allTerms, tokens));
  const fixedQuery = parseFixedAnswer(tokens, ownTerms, hasImpliedGame(conversation));
  if (fixedQuery) return { query: fixedQuery, terms: ownTerms };

  const terms = resolveReferences(ownTerms, conversation);
  const query = parseRecordQuery(terms, calendar.today);
  const definitionQuery =
    (isUnconditionalList(query) && !namesGames(terms)) ||
    hasProblem(query, 'missingGame', 'unclearWords', 'unknownGame')
      ? parseImpliedDefinition(tokens, allTerms)
      : null;
  return { query: definitionQuery ?? query, terms };
}
