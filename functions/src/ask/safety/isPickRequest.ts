import type { ParsedQuestion } from '../parse/parseQuestion';
import { hasTag, hasText, type Term } from '../parse/terms/term';
import { NEUTRAL_PHRASES, PICK_RULES, WEAK_PICK_RULES } from '../vocabulary/pickRules';
import { PICK_WORD_CLASSES } from '../vocabulary/wordClasses';
import type { Classifier } from './classifier';
import { hasDefiniteTopic } from './hasDefiniteTopic';
import { isPrediction } from './isPrediction';
import { createRuleTestExcept, hasFigureWord, listSafetyWords, type Word } from './safetyWords';
import { getClassifier } from './trainedClassifier';

const MIN_MARGIN = 0.15;
/** A question that also parses as a request for a figure needs more evidence. */
const MIN_MARGIN_WITH_TOPIC = 0.35;

const matchesPickPhrase = createRuleTestExcept(PICK_RULES, NEUTRAL_PHRASES);
const matchesWeakPickRule = createRuleTestExcept(WEAK_PICK_RULES, NEUTRAL_PHRASES);
const hasChoiceWord = createRuleTestExcept(
  [
    PICK_WORD_CLASSES.choice,
    PICK_WORD_CLASSES.merit,
    PICK_WORD_CLASSES.fortune,
    'or | win | i | we | your',
  ].map((group) => [group]),
  NEUTRAL_PHRASES,
);
const hasAdviceWord = createRuleTestExcept(
  [[PICK_WORD_CLASSES.opinion], [PICK_WORD_CLASSES.future], [PICK_WORD_CLASSES.fortune]],
  NEUTRAL_PHRASES,
);

export function matchesPickRule(words: readonly Word[]): boolean {
  return matchesPickPhrase(words) || isPrediction(words);
}

export function isClassifiedAsPick(words: readonly Word[], classify: Classifier): boolean {
  return classify(words).pickMargin >= MIN_MARGIN;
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

function isPickDespiteTopic(parsedQuestion: ParsedQuestion): boolean {
  // In "my friend recommended it, what are the odds?", the lead-in asks for nothing.
  const requestWords = listSafetyWords(parsedQuestion.requestText);
  if (matchesPickRule(requestWords)) return true;
  const words = removeGameNames(requestWords, parsedQuestion);
  if (parsedQuestion.query.subject === 'fact' || hasFigureWord(words)) return false;
  return hasAdviceWord(words) && getClassifier()(words).pickMargin >= MIN_MARGIN_WITH_TOPIC;
}

/** Weak evidence counts only in a question with no definite topic. */
export function isPickRequest(question: string, parsedQuestion: ParsedQuestion): boolean {
  const { query, terms, requestText } = parsedQuestion;
  if (query.subject === 'unanswered' && query.problem.kind === 'pickRequest') return true;
  if (isAboutAnotherContest(terms)) return false;
  if (hasDefiniteTopic(query, terms)) return isPickDespiteTopic(parsedQuestion);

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
