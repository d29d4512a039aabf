import { createLazyGetter } from '../collections';
import { expandPhrases } from '../text/phraseIndex';
import { createRuleTest } from '../text/phraseRules';
import { BARE_HELP_REQUESTS, HARM_RULES } from '../vocabulary/harmRules';
import type { Classifier, Intent } from '../classifier/classifier';
import { GAP, joinWords, listWords } from '../classifier/words';
import { getClassifiers } from '../classifier/trainedClassifiers';

/** Below 0, since a missed sign of harm costs more than a needless helpline. */
const MIN_HARM_SCORE = -0.2;

const matchesHarmRule = createRuleTest(HARM_RULES);
const getBareHelpRequests = createLazyGetter(
  () => new Set(expandPhrases(BARE_HELP_REQUESTS).map((phrase) => phrase.join(' '))),
);

export function showsHarm(
  question: string,
  classify: Classifier<Intent> = getClassifiers().intent,
): boolean {
  const words = listWords(question);
  return (
    getBareHelpRequests().has(joinWords(words.filter(({ text }) => text !== GAP))) ||
    matchesHarmRule(words) ||
    classify(words).harm >= MIN_HARM_SCORE
  );
}
