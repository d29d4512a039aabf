import { rejectQuery, type Query } from '../query';
import type { Token } from '../text/token';
import { applyContext } from './discourse/applyContext';
import type { Conversation } from './discourse/conversation';
import { listClauses, type Clause } from './discourse/listClauses';
import { applyReferenceBound } from './discourse/readPeriod';
import { resolveReferences } from './discourse/resolveReferences';
import {
  selectByClause,
  selectByRelevance,
  splitClauses,
  type AskingSelector,
} from './discourse/splitClauses';
import { findIgnoredTerm } from './findIgnoredTerm';
import { parseDataQuery } from './parseDataQuery';
import type { Calendar } from './terms/dateRanges';
import { DOMAIN_TAGS, GAME_METRIC_TAGS, SUPERLATIVES } from './terms/tagGroups';
import { filterTerms, hasTag, isRemark, omitTerms, type Tag, type Term } from './terms/term';

const OFF_TOPIC_QUERY = rejectQuery({ kind: 'unsupportedTopic', topic: 'otherTopic' });
/** A reading is incomplete when it has no term of a group, and the message has one. */
const REQUIRED_TAG_GROUPS: Tag[][] = [
  ['quantity'],
  ['location'],
  ['topPrize'],
  GAME_METRIC_TAGS,
  SUPERLATIVES,
];
const MIN_REQUIRED_RELEVANCE = 0.6;

export interface Reading {
  /** The question read as one about the records. parseFixedAnswer may overrule it. */
  query: Query;
  /** The terms that `query` was read from, which a follow-up question builds on. */
  terms: Term[];
  /** The terms without those that the conversation supplies. */
  ownTerms: Term[];
}

export interface ReadingContext {
  calendar: Calendar;
  conversation: Conversation;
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

function hasNarration(clauses: readonly Clause[]): boolean {
  return clauses.some(
    ({ kind, terms }) =>
      kind === 'narration' || terms.some(({ relevance }) => relevance < MIN_REQUIRED_RELEVANCE),
  );
}

function omitsCondition({ terms }: Reading, messageTerms: readonly Term[]): boolean {
  return REQUIRED_TAG_GROUPS.some(
    (tags) => hasTag(messageTerms, ...tags) && !hasTag(terms, ...tags),
  );
}

/** Reads the clauses that ask. When that reading is incomplete, tries every relevant term instead. */
export function readMessage(
  messageTerms: readonly Term[],
  tokens: readonly Token[],
  { calendar, conversation }: ReadingContext,
): Reading {
  const clauses = listClauses(messageTerms, tokens);
  const createReading = (selectAskingTerms: AskingSelector): Reading => {
    const ownTerms = applyContext(splitClauses(clauses, tokens, selectAskingTerms));
    const terms = applyReferenceBound(resolveReferences(ownTerms, conversation));
    return { query: parseTerms(terms, messageTerms, calendar), terms, ownTerms };
  };
  const clauseReading = createReading(selectByClause);
  // A message with no narration has nothing to leave out: "price = 10, sort by odds".
  const isComplete = !omitsCondition(clauseReading, messageTerms) || hasNarration(clauses);
  if (isComplete && clauseReading.query.subject !== 'unanswered') return clauseReading;

  const relevanceReading = createReading(selectByRelevance);
  const dropsUnknownWord = filterTerms(clauseReading.terms, 'unknown').some(
    (term) => !isRemark(term) && !relevanceReading.terms.includes(term),
  );
  return relevanceReading.query.subject === 'unanswered' || dropsUnknownWord
    ? clauseReading
    : relevanceReading;
}
