import { buildWordSet } from '../../text/phraseIndex';
import type { Token } from '../../text/token';
import { DOMAIN_TAGS } from '../terms/tagGroups';
import {
  createImpliedTerm,
  filterTerms,
  hasTag,
  hasText,
  isRemark,
  isTagged,
  omitTerms,
  type Tag,
  type Term,
} from '../terms/term';
import { isConstraint, isRestriction } from './isConstraint';
import { listClauses, type Clause } from './listClauses';
import { markPreferences } from './markPreferences';

const CONTINUATION_WORDS = buildWordSet('in among within at under over with and that but though');
const CONDITION_TAGS: Tag[] = ['quantity', 'gameName', 'games', 'location', 'closing', 'topPrize'];

export interface SplitQuestion {
  /** The terms of the clauses that ask, with a comma between two clauses. */
  askingTerms: Term[];
  /** The lead-in and the trailing remarks, one array per clause. */
  contextClauses: Term[][];
}

/** "How are you?" and "can you believe it?" */
function isSmallTalk({ terms }: Clause): boolean {
  const isConversational = hasTag(terms, 'unknown') || isTagged(terms[0], 'request', 'auxiliary');
  return (
    isConversational &&
    !hasTag(terms, ...DOMAIN_TAGS, 'followUp', 'where', 'most', 'fewest', 'highest', 'worst') &&
    !hasText(terms, 'explain', 'define')
  );
}

function isAskingFragment(fragment: Clause, clauses: readonly Clause[]): boolean {
  const { terms, firstWord, sentenceIndex } = fragment;
  const unknownCount = filterTerms(terms, 'unknown').length;
  const questions = clauses.filter(
    (clause) => clause.kind === 'question' && hasTag(clause.terms, ...DOMAIN_TAGS),
  );
  // Keywords alone: "cowboys odds".
  if (questions.length === 0) {
    return (
      unknownCount < Math.max(1, filterTerms(terms, ...DOMAIN_TAGS).length) || isConstraint(terms)
    );
  }

  const sentence = clauses.filter((clause) => clause.sentenceIndex === sentenceIndex);
  if (!sentence.some((clause) => questions.includes(clause))) {
    const isAside = unknownCount > 0 || sentence.some(({ kind }) => kind === 'narration');
    return isAside ? isRestriction(terms) : isConstraint(terms);
  }
  // "…, in the $50 bracket?" goes on with the question.
  const previousKind = sentence
    .slice(0, sentence.indexOf(fragment))
    .findLast(({ kind }) => kind !== 'fragment')?.kind;
  if (previousKind === 'narration' && unknownCount > 0) return isRestriction(terms);
  const isContinuation = previousKind === 'question' && CONTINUATION_WORDS.has(firstWord);
  return (isContinuation && hasTag(terms, ...CONDITION_TAGS)) || isConstraint(terms);
}

function isAsking(clause: Clause, clauses: readonly Clause[]): boolean {
  if (clause.kind === 'fragment') return isAskingFragment(clause, clauses);
  return clause.kind === 'question' && !isSmallTalk(clause);
}

export function joinClauses(clauses: readonly (readonly Term[])[]): Term[] {
  return clauses.flatMap((terms, index) =>
    index === 0 ? terms : [createImpliedTerm({ tag: 'comma' }), ...terms],
  );
}

/** Separates what is asked from the talk around it. With no asking clause, all of it is asked. */
export function splitClauses(terms: readonly Term[], tokens: readonly Token[]): SplitQuestion {
  const clauses = listClauses(terms, tokens);
  const askingTerms = joinClauses(
    clauses
      .filter((clause) => isAsking(clause, clauses))
      .map((clause) => clause.terms.filter((term) => !isRemark(term)))
      .filter((clauseTerms) => clauseTerms.length > 0),
  );
  if (!hasTag(askingTerms, ...DOMAIN_TAGS, 'followUp', 'which', 'howMany')) {
    const allTerms = omitTerms(joinClauses(clauses.map((clause) => clause.terms)), 'narration');
    const isOnTopic = hasTag(allTerms, ...DOMAIN_TAGS);
    return {
      askingTerms: allTerms.filter(
        (term) => !(isOnTopic && term.tag === 'unknown' && isRemark(term)),
      ),
      contextClauses: [],
    };
  }
  return {
    askingTerms,
    contextClauses: clauses
      .map((clause) => ({
        ...clause,
        terms: clause.terms.filter((term) => !askingTerms.includes(term)),
      }))
      .filter((clause) => clause.terms.length > 0)
      .map((clause) => markPreferences(clause, tokens)),
  };
}
