import { createLazyGetter } from '../collections';
import { expandPhrases } from '../text/phraseIndex';
import { createRuleTest } from '../text/phraseRules';
import { BARE_HELP_REQUESTS, HARM_RULES } from '../vocabulary/harmRules';
import type { Classifier } from './classifier';
import { GAP, joinWords, listSafetyWords } from './safetyWords';
import { getClassifier } from './trainedClassifier';

/** Below 0, since a missed sign of harm costs more than a needless helpline. */
const MIN_HARM_SCORE = -0.15;

const matchesHarmRule = createRuleTest(HARM_RULES);
const getBareHelpRequests = createLazyGetter(
  () => new Set(expandPhrases(BARE_HELP_REQUESTS).map((phrase) => phrase.join(' '))),
);

export function showsHarm(question: string, classify: Classifier = getClassifier()): boolean {
  const words = listSafetyWords(question);
  return (
    getBareHelpRequests().has(joinWords(words.filter(({ text }) => text !== GAP))) ||
    matchesHarmRule(words) ||
    classify(words).harm >= MIN_HARM_SCORE
  );
}
