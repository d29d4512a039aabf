import { buildWordSet } from '../../text/phraseIndex';
import type { Token } from '../../text/token';
import { INTERJECTIONS, NAME_PREPOSITIONS, NARRATION_OPENERS } from '../../vocabulary/fillerWords';
import {
  DOMAIN_TAGS,
  GAME_NOUNS,
  OWN_TICKET_TAGS,
  PUNCTUATION,
  QUESTION_WORDS,
} from '../terms/tagGroups';
import {
  areAdjacent,
  createImpliedTerm,
  filterTerms,
  hasTag,
  isTagged,
  omitTerms,
  type Tag,
  type Term,
} from '../terms/term';
import { isConstraint } from './isConstraint';

const INTERJECTION_WORDS = buildWordSet(INTERJECTIONS);
const NARRATION_OPENER_WORDS = buildWordSet(NARRATION_OPENERS);

const WORDS_BEFORE_OBJECT = buildWordSet(NAME_PREPOSITIONS);

const CONTINUATION_WORDS = buildWordSet('in among within at under over with and that but though');
const CLAUSE_OPENERS: Tag[] = [...QUESTION_WORDS, 'narration', 'but'];
const QUESTION_OPENERS: Tag[] = [...QUESTION_WORDS, 'auxiliary', 'any', 'define', 'sortBy', 'than'];
const QUESTION_SUBJECTS: Tag[] = ['it', 'thisGame', 'those', 'there', 'any', 'gameName'];
/** Concepts whose own wording can open a question: "how long", "did I spend". */
const INTERROGATIVE_TEXT = /^(how|what|which|where|who|did|am|have (i|we)|is|can|could) /;

interface Clause {
  terms: Term[];
  /** The index of the first token, which may be a filler. */
  start: number;
}

export interface SplitQuestion {
  /** The terms of the clauses that ask, with a comma between two clauses. */
  askingTerms: Term[];
  /** The lead-in and the trailing remarks, one array per clause. */
  contextClauses: Term[][];
  /** The index of the first token after the user's opening story. */
  leadInEnd: number;
}

function opensClause(term: Term, nextTerm: Term | undefined, isAfterNarration: boolean): boolean {
  const opensInversion = term.tag === 'auxiliary' && isTagged(nextTerm, ...QUESTION_SUBJECTS);
  return (
    isTagged(term, ...CLAUSE_OPENERS) ||
    INTERROGATIVE_TEXT.test(term.text) ||
    (isAfterNarration && opensInversion)
  );
}

function isQuestion({ terms }: Clause): boolean {
  const [firstTerm] = omitTerms(terms, 'and', 'but');
  return isTagged(firstTerm, ...QUESTION_OPENERS) || INTERROGATIVE_TEXT.test(firstTerm?.text ?? '');
}

function isNarration({ terms, start }: Clause, tokens: readonly Token[]): boolean {
  if (hasTag(terms, 'narration')) return true;
  const openerIndex = tokens.findIndex(
    ({ text }, index) => index >= start && !INTERJECTION_WORDS.has(text),
  );
  const openingTerm = terms.find((term) => term.start === openerIndex);
  const isOwnConcept = openingTerm !== undefined && openingTerm.end - openingTerm.start > 1;
  return (
    NARRATION_OPENER_WORDS.has(tokens[openerIndex]?.text ?? '') &&
    (!isOwnConcept || isTagged(openingTerm, ...OWN_TICKET_TAGS, 'breakEven'))
  );
}

function listClauses(terms: readonly Term[], tokens: readonly Token[]): Clause[] {
  let clause: Clause = { terms: [], start: 0 };
  const clauses = [clause];
  const openClause = (start: number): void => {
    clause = { terms: [], start };
    clauses.push(clause);
  };
  for (const [index, term] of terms.entries()) {
    if (isTagged(term, ...PUNCTUATION)) {
      openClause(term.end);
    } else if (term.text === 'that' && isDemonstrative(term, terms[index - 1])) {
      clause.terms.push({ ...term, tag: 'it' });
    } else if (term.text === 'where' && isRelativePronoun(terms, index)) {
      clause.terms.push({ ...term, tag: 'connector' });
    } else {
      const hasContent = omitTerms(clause.terms, 'and', 'but').length > 0;
      const isAfterConjunction =
        !hasContent && clause.terms.length > 0 && !isNarration(clause, tokens);
      if (!isAfterConjunction && opensClause(term, terms[index + 1], isNarration(clause, tokens)))
        openClause(term.start);
      clause.terms.push(term);
    }
  }
  return clauses.filter((candidate) => candidate.terms.length > 0);
}

/** "is that better?" and "odds on that" refer back; "games that close" does not. */
function isDemonstrative(term: Term, previousTerm: Term | undefined): boolean {
  return (
    WORDS_BEFORE_OBJECT.has(term.previousWord) ||
    (isTagged(previousTerm, 'auxiliary', 'win', 'than') && areAdjacent(previousTerm, term))
  );
}

/** "games where the top prize is gone" asks for no store. */
function isRelativePronoun(terms: readonly Term[], index: number): boolean {
  return (
    isTagged(terms[index - 1], ...GAME_NOUNS, 'any', 'onSale') &&
    !isTagged(terms[index + 1], 'auxiliary')
  );
}

/** hasQuestion tells whether some clause is worded as a question; keywords alone are not. */
function isAsking(clause: Clause, tokens: readonly Token[], hasQuestion: boolean): boolean {
  const { terms } = clause;
  if (isNarration(clause, tokens)) return false;

  const unknownCount = filterTerms(terms, 'unknown').length;
  const domainCount = filterTerms(terms, ...DOMAIN_TAGS).length;
  if (isQuestion(clause)) {
    const isSmallTalk = unknownCount > 0 || isTagged(terms[0], 'request', 'auxiliary');
    return (
      domainCount > 0 || !isSmallTalk || hasTag(terms, 'followUp', 'most', 'fewest', 'highest')
    );
  }
  // A phrase that goes on with the question after a pause: "…, in the $50 bracket?"
  const isContinuation =
    clause.start > 0 &&
    tokens[clause.start - 1]?.kind !== 'stop' &&
    CONTINUATION_WORDS.has(tokens[clause.start]?.text ?? '');
  if (
    isContinuation &&
    hasTag(terms, 'quantity', 'gameName', 'games', 'location', 'closing', 'topPrize')
  )
    return true;
  return hasQuestion
    ? isConstraint(terms)
    : unknownCount === 0 || domainCount > unknownCount || isConstraint(terms);
}

export function joinClauses(clauses: readonly (readonly Term[])[]): Term[] {
  return clauses.flatMap((terms, index) =>
    index === 0 ? terms : [createImpliedTerm({ tag: 'comma' }), ...terms],
  );
}

/** Separates what is asked from the talk around it, with or without punctuation. */
export function splitClauses(terms: readonly Term[], tokens: readonly Token[]): SplitQuestion {
  const clauses = listClauses(terms, tokens);
  const hasQuestion = clauses.some(
    (clause) => isQuestion(clause) && hasTag(clause.terms, ...DOMAIN_TAGS),
  );
  const askingClauses = clauses.filter((clause) => isAsking(clause, tokens, hasQuestion));
  const askingTerms = joinClauses(askingClauses.map((clause) => clause.terms));
  if (!hasTag(askingTerms, ...DOMAIN_TAGS, 'followUp')) {
    const allTerms = joinClauses(clauses.map((clause) => clause.terms));
    return { askingTerms: omitTerms(allTerms, 'narration'), contextClauses: [], leadInEnd: 0 };
  }
  const contextClauses = clauses.filter((clause) => !askingClauses.includes(clause));
  const firstAddress = clauses.find(
    (clause) =>
      askingClauses.includes(clause) ||
      !isNarration(clause, tokens) ||
      tokens[clause.start]?.text === 'you',
  );
  return {
    askingTerms,
    contextClauses: contextClauses.map((clause) => clause.terms),
    leadInEnd: firstAddress === clauses[0] ? 0 : (firstAddress?.start ?? 0),
  };
}
