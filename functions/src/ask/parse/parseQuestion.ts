import { rejectQuery, type Query } from '../query';
import type { NameIndexes } from '../records/indexRecords';
import { joinTokens } from '../text/token';
import { tokenizeText } from '../text/tokenize';
import { applyContext } from './discourse/applyContext';
import type { Conversation } from './discourse/conversation';
import { hasImpliedGame, resolveReferences } from './discourse/resolveReferences';
import { splitClauses } from './discourse/splitClauses';
import { parseDataQuery } from './parseDataQuery';
import { parseFixedAnswer } from './parseFixedAnswer';
import type { Calendar } from './terms/dateRanges';
import { DOMAIN_TAGS } from './terms/tagGroups';
import { tagTokens } from './terms/tagTokens';
import { filterTerms, hasTag, omitTerms, type Term } from './terms/term';

interface ParseContext {
  names: NameIndexes;
  calendar: Calendar;
  conversation: Conversation;
}

export interface ParsedQuestion {
  query: Query;
  /** The terms that `query` was read from, which a follow-up question builds on. */
  terms: Term[];
  /** The normalized question without its opening story. */
  requestText: string;
}

function isOffTopic(terms: readonly Term[]): boolean {
  const domainTerms = filterTerms(terms, ...DOMAIN_TAGS, 'it', 'thisGame');
  return hasTag(terms, 'unknown')
    ? omitTerms(domainTerms, 'quantity', 'selection', 'it', 'thisGame').length === 0
    : domainTerms.length === 0 &&
        !hasTag(terms, 'location', 'best', 'those', 'otherGame', 'howMuch', 'howMany');
}

export function parseQuestion(question: string, context: ParseContext): ParsedQuestion {
  const { names, calendar, conversation } = context;
  const tokens = tokenizeText(question, names.correctSpelling);
  const clauses = splitClauses(tagTokens(tokens, names, calendar), tokens);
  const requestText = joinTokens(tokens.slice(clauses.leadInEnd));
  const ownTerms = applyContext(clauses);
  const fixedQuery = parseFixedAnswer(tokens, ownTerms, hasImpliedGame(conversation));
  if (fixedQuery) return { query: fixedQuery, terms: ownTerms, requestText };

  const terms = resolveReferences(ownTerms, conversation);
  const query = isOffTopic(terms)
    ? rejectQuery({ kind: 'unsupportedTopic', topic: 'otherTopic' })
    : parseDataQuery(terms, calendar.today);
  return { query, terms, requestText };
}
