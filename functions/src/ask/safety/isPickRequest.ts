import { sumValues } from '../collections';
import type { ParsedQuestion } from '../parse/parseQuestion';
import { filterTerms, hasTag } from '../parse/terms/term';
import type { Query } from '../query';
import { createRuleTest } from '../text/phraseRules';
import { PICK_RULES } from '../vocabulary/pickRules';
import type { Classifier, Intent } from '../classifier/classifier';
import { NUMBER, maskNames } from '../classifier/words';
import { getClassifiers } from '../classifier/trainedClassifiers';

/** Below 0, since a missed pick request costs more than a needless refusal. */
const MIN_PICK_SCORE = -0.05;
/** Added to the score when a rule or the parser also finds a pick request. */
const CONFIRMATION_BONUS = 0.4;
/** Subtracted from the score when the parser finds a question for a figure. */
const FIGURE_PENALTY = 0.15;

const matchesPickRule = createRuleTest(PICK_RULES);

function asksForFigure(query: Query): boolean {
  return query.subject === 'tickets' || (query.subject === 'games' && query.metrics.length > 0);
}

/** "Houston" and "what about Houston?" only complete the question before them. */
function onlyNamesEntity({ messageTerms, words }: ParsedQuestion): boolean {
  const terms = filterTerms(
    messageTerms,
    'gameName',
    'location',
    'period',
    'quantity',
    'followUp',
    'and',
  );
  return sumValues(terms.map(({ start, end }) => end - start)) >= words.length;
}

export function isPickRequest(
  parsedQuestion: ParsedQuestion,
  classify: Classifier<Intent> = getClassifiers().intent,
): boolean {
  const { query, ownTerms, words, gameNames, isElliptical } = parsedQuestion;
  if (isElliptical && onlyNamesEntity(parsedQuestion)) return false;
  // A name reads as a game number, since its words are no evidence: "Lady Luck", "The Perfect Gift".
  const maskedWords = maskNames(words, gameNames, NUMBER);
  const isConfirmed =
    matchesPickRule(maskedWords) ||
    (query.subject === 'unanswered' && query.problem.kind === 'pickRequest');
  const bonus = isConfirmed && !hasTag(ownTerms, 'otherTopic') ? CONFIRMATION_BONUS : 0;
  const penalty = asksForFigure(query) ? FIGURE_PENALTY : 0;
  return classify(maskedWords).pick + bonus - penalty >= MIN_PICK_SCORE;
}
