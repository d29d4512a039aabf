import { buildWordSet } from '../../text/phraseIndex';
import type { Token } from '../../text/token';
import { INTERJECTIONS, NARRATION_OPENERS } from '../../vocabulary/fillerWords';
import { OWN_TICKET_TAGS, PUNCTUATION, QUESTION_WORDS } from '../terms/tagGroups';
import { hasTag, hasHighRelevance, isTagged, omitTerms, type Tag, type Term } from '../terms/term';

const INTERJECTION_WORDS = buildWordSet(INTERJECTIONS);
const NARRATION_OPENER_WORDS = buildWordSet(NARRATION_OPENERS);
const REQUEST_VERBS = buildWordSet('need want');
const WORDS_BEFORE_MAIN_VERB = buildWordSet('not never only i we they he she');

const CLAUSE_OPENERS: Tag[] = [...QUESTION_WORDS, 'narration', 'but'];
const QUESTION_OPENERS: Tag[] = [...QUESTION_WORDS, 'auxiliary', 'any', 'define', 'sortBy', 'than'];
const QUESTION_SUBJECTS: Tag[] = ['it', 'thisGame', 'those', 'there', 'any', 'gameName'];
/** Concepts whose own wording opens a question: "how long", "did I spend". */
const INTERROGATIVE_TEXT = /^(how|what|which|where|who|did|am|have (i|we)|is|can|could) /;

interface Segment {
  terms: Term[];
  /** The index of the first token, which may be a filler. */
  start: number;
}

export interface Clause extends Segment {
  kind: 'question' | 'narration' | 'fragment';
  firstWord: string;
  sentenceIndex: number;
}

function isQuestion({ terms }: Segment): boolean {
  const [firstTerm] = omitTerms(terms, 'and', 'but');
  return isTagged(firstTerm, ...QUESTION_OPENERS) || INTERROGATIVE_TEXT.test(firstTerm?.text ?? '');
}

function isNarration({ terms, start }: Segment, tokens: readonly Token[]): boolean {
  if (hasTag(terms, 'narration')) return true;
  const openerIndex = tokens.findIndex(
    ({ text }, index) => index >= start && !INTERJECTION_WORDS.has(text),
  );
  // "Need the $10 games that are closing" is a request.
  if (
    REQUEST_VERBS.has(tokens[openerIndex]?.text ?? '') &&
    terms.every(hasHighRelevance) &&
    !hasTag(terms, 'unknown')
  )
    return false;
  // "I want to know" and "my favorites" start with a pronoun too.
  const phrase = terms.find((term) => term.start === openerIndex && term.end - term.start > 1);
  return (
    NARRATION_OPENER_WORDS.has(tokens[openerIndex]?.text ?? '') &&
    (!phrase || isTagged(phrase, ...OWN_TICKET_TAGS, 'breakEven'))
  );
}

function opensClause(
  term: Term,
  next: Term | undefined,
  segment: Segment,
  tokens: readonly Token[],
): boolean {
  const isOpener = isTagged(term, ...CLAUSE_OPENERS) || INTERROGATIVE_TEXT.test(term.text);
  if (isNarration(segment, tokens)) {
    // "Do" is the main verb in "I do not do crosswords".
    const isAuxiliary = term.tag === 'auxiliary' && !WORDS_BEFORE_MAIN_VERB.has(term.previousWord);
    return isOpener || (isAuxiliary && isTagged(next, ...QUESTION_SUBJECTS));
  }
  const followsConjunction = segment.terms.length === 1 && hasTag(segment.terms, 'and', 'but');
  return isOpener && !followsConjunction;
}

function describeClause(segment: Segment, tokens: readonly Token[]): Clause {
  const isRequest = REQUEST_VERBS.has(tokens[segment.start]?.text ?? '');
  const spokenKind = isRequest || isQuestion(segment) ? 'question' : 'fragment';
  return {
    ...segment,
    kind: isNarration(segment, tokens) ? 'narration' : spokenKind,
    firstWord: tokens[segment.start]?.text ?? '',
    sentenceIndex: tokens.slice(0, segment.start).filter(({ kind }) => kind === 'stop').length,
  };
}

/** Splits at punctuation and, since dictation has none, wherever a question or a story starts. */
export function listClauses(terms: readonly Term[], tokens: readonly Token[]): Clause[] {
  let segment: Segment = { terms: [], start: 0 };
  const segments = [segment];
  for (const [index, term] of terms.entries()) {
    const isPunctuation = isTagged(term, ...PUNCTUATION);
    if (isPunctuation || opensClause(term, terms[index + 1], segment, tokens)) {
      segment = { terms: [], start: isPunctuation ? term.end : term.start };
      segments.push(segment);
    }
    if (!isPunctuation) segment.terms.push(term);
  }
  return segments
    .filter((candidate) => candidate.terms.length > 0)
    .map((candidate) => describeClause(candidate, tokens));
}
