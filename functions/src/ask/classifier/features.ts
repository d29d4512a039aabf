import { stem } from 'porter2';
import { createLazyGetter, listEntries, removeDuplicates } from '../collections';
import { buildPhraseIndex, findPhrases } from '../text/phraseIndex';
import { WORD_CLASSES } from '../vocabulary/wordClasses';
import { GAP, joinWords, type Word } from './words';

/** A feature is its kind and its text, such as "pair:my rent". */
const KIND_WEIGHTS = {
  stem: 1,
  pair: 1,
  skip: 0.5,
  char: 0.5,
  class: 1,
  classPair: 0.7,
  classStem: 0.7,
};
const MAX_SKIPPED_WORD_COUNT = 3;
const CHARACTER_NGRAM_LENGTH = 4;

type FeatureKind = keyof typeof KIND_WEIGHTS;

const getWordClassIndex = createLazyGetter(() => buildPhraseIndex(listEntries(WORD_CLASSES)));

/** Pairs each item with those from minDistance to maxDistance positions after it. */
function listPairs(items: readonly string[], minDistance: number, maxDistance: number): string[] {
  return items.flatMap((first, index) =>
    items.slice(index + minDistance, index + maxDistance + 1).map((second) => `${first} ${second}`),
  );
}

function listCharacterNgrams(text: string): string[] {
  return Array.from({ length: text.length - CHARACTER_NGRAM_LENGTH + 1 }, (_, index) =>
    text.slice(index, index + CHARACTER_NGRAM_LENGTH),
  );
}

export function listFeatures(words: readonly Word[]): string[] {
  const stems = words.map(({ text }) => stem(text));
  const wordStems = stems.filter((text) => text !== GAP);
  const classMatches = findPhrases(getWordClassIndex(), words);
  const classes = removeDuplicates(classMatches.map(({ value }) => value)).sort();
  const textsByKind: Record<FeatureKind, string[]> = {
    stem: wordStems,
    pair: listPairs([GAP, ...stems, GAP], 1, 1),
    skip: listPairs(wordStems, 2, MAX_SKIPPED_WORD_COUNT + 1),
    char: listCharacterNgrams(` ${joinWords(words)} `),
    class: classes,
    classPair: listPairs(classes, 1, classes.length),
    classStem: classMatches.flatMap(({ value, start, end }) => [
      `${stems[start - 1] ?? GAP} @${value}`,
      `@${value} ${stems[end] ?? GAP}`,
    ]),
  };
  return removeDuplicates(
    listEntries(textsByKind).flatMap(([kind, texts]) => texts.map((text) => `${kind}:${text}`)),
  );
}

export function getKindWeight(feature: string): number {
  return KIND_WEIGHTS[feature.slice(0, feature.indexOf(':')) as FeatureKind];
}
