import { buildWordSet } from '../../text/phraseIndex';
import type { Token } from '../../text/token';
import { filterQuantities } from '../games/quantityRoles';
import { DOMAIN_TAGS, GAME_NOUNS, SUPERLATIVES } from '../terms/tagGroups';
import {
  createImpliedTerm,
  filterTerms,
  hasSequence,
  hasTag,
  hasText,
  isRemark,
  isTagged,
  omitTerms,
  type Tag,
  type Term,
} from '../terms/term';
import { isConstraint, isRestriction } from './isConstraint';
import type { Clause } from './listClauses';
import { markPreferences } from './markPreferences';

const CONTINUATION_WORDS = buildWordSet('in among within at under over with and that but though');
/** A fragment outside the question's sentence needs a term of this relevance. */
const MIN_FRAGMENT_RELEVANCE = 0.5;
const CONDITION_TAGS: Tag[] = [
  'quantity',
  'gameName',
  'games',
  'location',
  'closing',
  'close',
  'topPrize',
];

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
    const isAside =
      unknownCount > 0 ||
      terms.every(
        ({ tag, relevance }) => tag !== 'topPrize' && relevance < MIN_FRAGMENT_RELEVANCE,
      ) ||
      sentence.some(({ kind }) => kind === 'narration');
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

function joinSelectedTerms(
  clauses: readonly Clause[],
  isSelected: (term: Term) => boolean,
): Term[] {
  return joinClauses(
    clauses
      .map((clause) => omitTerms(clause.terms, 'narration').filter(isSelected))
      .filter((terms) => terms.length > 0),
  );
}

/** Selects the terms that ask. */
export type AskingSelector = (clauses: readonly Clause[]) => Term[];

/** Selects the clauses that ask, without their remarks. With no such clause, all of them ask. */
export const selectByClause: AskingSelector = (clauses) => {
  const askingClauses = clauses.filter((clause) => isAsking(clause, clauses));
  const askingTerms = joinSelectedTerms(askingClauses, (term) => !isRemark(term));
  if (hasTag(askingTerms, ...DOMAIN_TAGS, 'followUp', 'which', 'howMany')) return askingTerms;
  const relevantTerms = joinSelectedTerms(clauses, (term) => !isRemark(term));
  return hasTag(relevantTerms, ...DOMAIN_TAGS, 'where')
    ? relevantTerms
    : joinSelectedTerms(clauses, () => true);
};

/** Selects every term that is no remark, except for the unknown words of a narration. */
export const selectByRelevance: AskingSelector = (clauses) => {
  const askingTerms = selectByClause(clauses);
  // A game in the narration cannot be the subject of "which game…?"
  const seeksGame =
    hasSequence(omitTerms(askingTerms, 'quantity'), ['which', 'what'], GAME_NOUNS) ||
    (hasTag(askingTerms, ...SUPERLATIVES) && filterQuantities(askingTerms, 'price').length > 0);
  const narrationTags: Tag[] = seeksGame ? ['unknown', 'gameName'] : ['unknown', 'games'];
  return joinSelectedTerms(
    clauses,
    (term) => !isRemark(term) && (askingTerms.includes(term) || !isTagged(term, ...narrationTags)),
  );
};

/** Separates what is asked from the context around it. */
export function splitClauses(
  clauses: readonly Clause[],
  tokens: readonly Token[],
  selectAskingTerms: AskingSelector,
): SplitQuestion {
  const askingTerms = selectAskingTerms(clauses);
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
