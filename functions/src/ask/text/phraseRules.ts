import { createLazyGetter, removeDuplicates } from '../collections';
import { buildPhraseIndex, findPhrases } from './phraseIndex';

/** Phrase groups in the notation of expandPhrases. A text must hold a phrase of every group. */
export type PhraseRule = readonly string[];

/** Returns a function that lists the values of the rules that a text satisfies, in rule order. */
export function compileRules<Value>(
  rules: readonly (readonly [Value, PhraseRule])[],
): (tokens: readonly { text: string }[]) => Value[] {
  const groups = removeDuplicates(rules.flatMap(([, rule]) => rule));
  const getIndex = createLazyGetter(() =>
    buildPhraseIndex(groups.map((group) => [group, group] as const)),
  );
  return (tokens) => {
    const matchedGroups = new Set(findPhrases(getIndex(), tokens).map(({ value }) => value));
    return rules
      .filter(([, rule]) => rule.every((group) => matchedGroups.has(group)))
      .map(([value]) => value);
  };
}

/** Returns a function that tells whether a text satisfies any of `rules`. */
export function createRuleTest(
  rules: readonly PhraseRule[],
): (tokens: readonly { text: string }[]) => boolean {
  const listMatches = compileRules(rules.map((rule) => [true, rule]));
  return (tokens) => listMatches(tokens).length > 0;
}
