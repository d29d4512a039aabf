import { listWords, type Word } from '../classifier/words';
import { rejectQuery, type Query } from '../query';
import type { NameIndexes } from '../records/indexRecords';
import { tokenizeText } from '../text/tokenize';
import { applyContext } from './discourse/applyContext';
import type { Conversation } from './discourse/conversation';
import { replacePersons } from './discourse/replacePersons';
import { hasImpliedGame, resolveReferences } from './discourse/resolveReferences';
import { scoreRelevance } from './discourse/scoreRelevance';
import { splitClauses } from './discourse/splitClauses';
import { findIgnoredTerm } from './findIgnoredTerm';
import { parseDataQuery } from './parseDataQuery';
import type { Calendar } from './terms/dateRanges';
import { DOMAIN_TAGS } from './terms/tagGroups';
import { tagTokens } from './terms/tagTokens';
import { filterTerms, hasTag, omitTerms, type Term } from './terms/term';

const OFF_TOPIC_QUERY = rejectQuery({ kind: 'unsupportedTopic', topic: 'otherTopic' });

interface ParseContext {
  names: NameIndexes;
  calendar: Calendar;
  conversation: Conversation;
}

export interface ParsedQuestion {
  /** The question read as one about the records. parseFixedAnswer may overrule it. */
  query: Query;
  /** The terms that `query` was read from, which a follow-up question builds on. */
  terms: Term[];
  /** The terms without those that the conversation supplies. */
  ownTerms: Term[];
  /** The terms of the whole message, with its lead-in and remarks. */
  messageTerms: Term[];
  /** The whole message, as the classifiers read it. */
  words: Word[];
  /** The full game names in `words`. */
  gameNames: Word[][];
  hasImpliedGame: boolean;
  /** True when `terms` take more than games from the previous question: "and the $10 ones?" */
  isElliptical: boolean;
}

function isOffTopic(terms: readonly Term[]): boolean {
  const domainTerms = filterTerms(terms, ...DOMAIN_TAGS, 'it', 'thisGame');
  return hasTag(terms, 'unknown')
    ? omitTerms(domainTerms, 'quantity', 'selection', 'it', 'thisGame').length === 0
    : domainTerms.length === 0 &&
        !hasTag(terms, 'location', 'best', 'those', 'otherGame', 'howMuch', 'howMany');
}

function parseTerms(
  terms: readonly Term[],
  messageTerms: readonly Term[],
  { today }: Calendar,
): Query {
  if (isOffTopic(terms)) return OFF_TOPIC_QUERY;
  const query = parseDataQuery(terms, today);
  if (query.subject !== 'games') return query;
  const ignoredTerm = findIgnoredTerm(query, terms, messageTerms);
  return ignoredTerm ? rejectQuery({ kind: 'unclearWords', text: ignoredTerm.text }, query) : query;
}

export function parseQuestion(question: string, context: ParseContext): ParsedQuestion {
  const { names, calendar, conversation } = context;
  const tokens = replacePersons(tokenizeText(question, names.correctSpelling));
  const messageTerms = scoreRelevance(tagTokens(tokens, names, calendar), tokens);
  const ownTerms = applyContext(splitClauses(messageTerms, tokens));
  const terms = resolveReferences(ownTerms, conversation);
  const query = parseTerms(terms, messageTerms, calendar);
  const gameNames = filterTerms(messageTerms, 'gameName')
    .filter(({ exactGames }) => exactGames.length > 0)
    .map(({ start, end }) =>
      tokens
        .slice(start, end)
        .map(({ sourceText }) => sourceText)
        .join(' '),
    );
  return {
    query,
    terms,
    ownTerms,
    messageTerms,
    words: listWords(question),
    gameNames: gameNames.map(listWords),
    hasImpliedGame: hasImpliedGame(conversation),
    isElliptical: omitTerms(terms, 'selection', 'gameName').some(
      (term) => !ownTerms.includes(term),
    ),
  };
}
