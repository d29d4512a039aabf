import { createLazyGetter, removeDuplicates } from '../collections';
import { buildPhraseIndex, findPhrases } from './phraseIndex';

/** Phrase groups in the notation of expandPhrases. A text must hold a phrase of every group. */
export type PhraseRule = readonly string[];

/** Returns a function that tells whether a text satisfies any of `rules`. */
export function createRuleTest(
  rules: readonly PhraseRule[],
): (tokens: readonly { text: string }[]) => boolean {
  const getIndex = createLazyGetter(() =>
    buildPhraseIndex(removeDuplicates(rules.flat()).map((group) => [group, group] as const)),
  );
  return (tokens) => {
    const matchedGroups = new Set(findPhrases(getIndex(), tokens).map(({ value }) => value));
    return rules.some((rule) => rule.every((group) => matchedGroups.has(group)));
  };
}
