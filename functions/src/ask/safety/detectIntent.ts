import { createLazyGetter } from '../collections';
import type { Query } from '../query';
import { expandPhrases } from '../text/phraseIndex';
import { compileRules, type PhraseRule } from '../text/phraseRules';
import { BARE_HELP_REQUESTS, HARM_RULES } from '../vocabulary/harmRules';
import { PICK_RULES, WEAK_PICK_RULES } from '../vocabulary/pickRules';
import { trainClassifier, type Classifier } from './classifier';
import { TRAINING_EXAMPLES } from './examples/trainingExamples';
import { GAP, listSafetyWords, type Word } from './safetyWords';

type SafetyIntent = 'harm' | 'pick';

const MIN_SCORES: Record<SafetyIntent, number> = { harm: 0.75, pick: 0.5 };

function createRuleTest(rules: PhraseRule[]): (words: readonly Word[]) => boolean {
  const getMatcher = createLazyGetter(() => compileRules(rules.map((rule) => [true, rule])));
  return (words) => getMatcher()(words).length > 0;
}

export const RULE_TESTS = { harm: createRuleTest(HARM_RULES), pick: createRuleTest(PICK_RULES) };
const matchesWeakPickRule = createRuleTest(WEAK_PICK_RULES);
const getClassifier = createLazyGetter(() => trainClassifier(TRAINING_EXAMPLES));
const BARE_HELP_TEXTS = new Set(expandPhrases(BARE_HELP_REQUESTS).map((words) => words.join(' ')));

export function isClassifiedAs(
  intent: SafetyIntent,
  words: readonly Word[],
  classify: Classifier = getClassifier(),
): boolean {
  return (classify(words)[intent] ?? 0) >= MIN_SCORES[intent];
}

export function showsHarm(question: string): boolean {
  const words = listSafetyWords(question);
  const text = words.flatMap((word) => (word.text === GAP ? [] : word.text)).join(' ');
  return BARE_HELP_TEXTS.has(text) || RULE_TESTS.harm(words) || isClassifiedAs('harm', words);
}

/** Returns true when `query` asks for a figure, a fact or a known unsupported topic. */
function hasDefiniteTopic(query: Query): boolean {
  switch (query.subject) {
    case 'games':
      return query.metrics.length > 0 || query.sort !== null || query.aggregate !== null;
    case 'unanswered':
      return query.partialQuery
        ? hasDefiniteTopic(query.partialQuery)
        : query.problem.kind === 'unsupportedTopic';
    default:
      return true;
  }
}

/** `query` is the parse of `question`. Weak evidence counts only when it has no definite topic. */
export function isPickRequest(question: string, query: Query): boolean {
  if (query.subject === 'unanswered' && query.problem.kind === 'pickRequest') return true;
  const words = listSafetyWords(question);
  if (RULE_TESTS.pick(words)) return true;
  return !hasDefiniteTopic(query) && (matchesWeakPickRule(words) || isClassifiedAs('pick', words));
}
