import type { ParsedQuestion } from '../parse/parseQuestion';
import { createRuleTest } from '../text/phraseRules';
import { PICK_RULES } from '../vocabulary/pickRules';
import type { Classifier, Intent } from '../classifier/classifier';
import { NUMBER, maskNames } from '../classifier/words';
import { getClassifiers } from '../classifier/trainedClassifiers';

const MIN_PICK_SCORE = 0.18;
/** Applies when a rule or the parser also finds a pick request. */
const MIN_CONFIRMED_PICK_SCORE = -0.15;

const matchesPickRule = createRuleTest(PICK_RULES);

export function isPickRequest(
  { query, words, gameNames }: ParsedQuestion,
  classify: Classifier<Intent> = getClassifiers().intent,
): boolean {
  // A name reads as a game number, since its words are no evidence: "Lady Luck", "The Perfect Gift".
  const maskedWords = maskNames(words, gameNames, NUMBER);
  const isConfirmed =
    matchesPickRule(maskedWords) ||
    (query.subject === 'unanswered' && query.problem.kind === 'pickRequest');
  return classify(maskedWords).pick >= (isConfirmed ? MIN_CONFIRMED_PICK_SCORE : MIN_PICK_SCORE);
}
