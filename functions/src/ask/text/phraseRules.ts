import { removeDuplicates } from '../collections';
import { buildPhraseIndex, findPhrases } from './phraseIndex';

/** Phrase groups in the notation of expandPhrases. A text must hold a phrase of every group. */
export type PhraseRule = readonly string[];

/** Returns a function that lists the values of the rules that a text satisfies, in rule order. */
export function compileRules<Value>(
  rules: readonly (readonly [Value, PhraseRule])[],
): (tokens: readonly { text: string }[]) => Value[] {
  const groups = removeDuplicates(rules.flatMap(([, rule]) => rule));
  const index = buildPhraseIndex(groups.map((group) => [group, group] as const));
  return (tokens) => {
    const matchedGroups = new Set(findPhrases(index, tokens).map(({ value }) => value));
    return rules
      .filter(([, rule]) => rule.every((group) => matchedGroups.has(group)))
      .map(([value]) => value);
  };
}
