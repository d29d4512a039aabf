import type { ParsedQuestion } from '../parse/parseQuestion';
import { filterTerms, type Term } from '../parse/terms/term';
import { createRuleTest } from '../text/phraseRules';
import { PICK_RULES } from '../vocabulary/pickRules';
import type { Classifier } from './classifier';
import { NUMBER, joinWords, listSafetyWords, type Word } from './safetyWords';
import { getClassifier } from './trainedClassifier';

const MIN_PICK_SCORE = 0.15;
/** Applies when a rule or the parser also finds a pick request. */
const MIN_CONFIRMED_PICK_SCORE = -0.15;

const matchesPickRule = createRuleTest(PICK_RULES);

/** A name reads as a game number, since its words are no evidence: "Lady Luck", "The Perfect Gift". */
function maskGameNames(words: readonly Word[], terms: readonly Term[]): Word[] {
  return filterTerms(terms, 'gameName')
    .filter(({ exactGames }) => exactGames.length > 0)
    .map(({ text }) => joinWords(listSafetyWords(text)))
    .reduce((text, name) => text.replace(` ${name} `, ` ${NUMBER} `), ` ${joinWords(words)} `)
    .trim()
    .split(' ')
    .map((text) => ({ text }));
}

export function isPickRequest(
  question: string,
  { query, terms }: ParsedQuestion,
  classify: Classifier = getClassifier(),
): boolean {
  const words = maskGameNames(listSafetyWords(question), terms);
  const isConfirmed =
    matchesPickRule(words) ||
    (query.subject === 'unanswered' && query.problem.kind === 'pickRequest');
  return classify(words).pick >= (isConfirmed ? MIN_CONFIRMED_PICK_SCORE : MIN_PICK_SCORE);
}
