import type { ParsedQuestion } from '../parse/parseQuestion';
import { hasTag, hasText, type Term } from '../parse/terms/term';
import { createRuleTest } from '../text/phraseRules';
import { NEUTRAL_PHRASES, PICK_RULES, WEAK_PICK_RULES } from '../vocabulary/pickRules';
import { PICK_WORD_CLASSES } from '../vocabulary/wordClasses';
import type { Classifier } from './classifier';
import { hasDefiniteTopic } from './hasDefiniteTopic';
import { createRuleTestExcept, listSafetyWords, type Word } from './safetyWords';
import { getClassifier } from './trainedClassifier';

const MIN_SCORE = 0.4;

export const matchesPickRule = createRuleTestExcept(PICK_RULES, NEUTRAL_PHRASES);
const matchesWeakPickRule = createRuleTest(WEAK_PICK_RULES);
const hasChoiceWord = createRuleTestExcept(
  [...Object.values(PICK_WORD_CLASSES), 'or | win | i | we | your'].map((group) => [group]),
  NEUTRAL_PHRASES,
);

export function isClassifiedAsPick(words: readonly Word[], classify: Classifier): boolean {
  const { pick = 0, neutral = 0 } = classify(words);
  return pick >= Math.max(MIN_SCORE, neutral);
}

/** The words of a name are no evidence: "Lady Luck", "The Perfect Gift". */
function removeGameNames(words: readonly Word[], { terms }: ParsedQuestion): Word[] {
  const nameWords = terms.flatMap((term) =>
    term.tag === 'gameName' && term.exactGames.length > 0 ? term.text.split(' ') : [],
  );
  return words.filter(({ text }) => !nameWords.includes(text));
}

/** "Pick 3 results" and "who will win the Super Bowl?" ask for no ticket. */
function isAboutAnotherContest(terms: readonly Term[]): boolean {
  const hasTicket = hasTag(terms, 'gameName', 'ticket', 'tickets', 'games', 'which', 'topPrize');
  return hasText(terms, 'pick 3', 'pick 4') || (hasTag(terms, 'otherTopic') && !hasTicket);
}

/** Weak evidence counts only in a question with no definite topic. */
export function isPickRequest(question: string, parsedQuestion: ParsedQuestion): boolean {
  const { query, terms, requestText } = parsedQuestion;
  if (query.subject === 'unanswered' && query.problem.kind === 'pickRequest') return true;
  if (isAboutAnotherContest(terms)) return false;
  // In "my friend recommended it, what are the odds?", the story asks for nothing.
  if (hasDefiniteTopic(query, terms)) return matchesPickRule(listSafetyWords(requestText));

  const allWords = listSafetyWords(question);
  if (matchesPickRule(allWords)) return true;

  const words = removeGameNames(allWords, parsedQuestion);
  const isUnexplained =
    query.subject === 'unanswered' ||
    hasChoiceWord(removeGameNames(listSafetyWords(requestText), parsedQuestion)) ||
    !hasTag(terms, 'games', 'tickets', 'gameName', 'quantity', 'selection', 'location');
  return (
    matchesWeakPickRule(words) || (isUnexplained && isClassifiedAsPick(words, getClassifier()))
  );
}
