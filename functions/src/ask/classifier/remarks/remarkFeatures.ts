import { removeDuplicates } from '../../collections';
import { buildWordSet } from '../../text/phraseIndex';
import type { Token } from '../../text/token';
import { FIGURE_CONCEPTS } from '../../vocabulary/figureConcepts';
import { listItems, type Item, type TokenRange } from './listItems';

const WINDOW_SIZE = 4;
const MAX_COUNT = 4;
const UNKNOWN_CLASSES = ['commonWord', 'rareWord', 'properNoun'];
/** Whether a question needs one of these depends on the rest of the message. */
const ENTITY_CLASS = /^(gameName|city|date|number )/;
const REFERRING_WORDS = buildWordSet('that those there here then town same it them');

function countWords(items: readonly Item[]): string {
  const figureCount = items.filter(({ wordClass }) => wordClass in FIGURE_CONCEPTS).length;
  const unknownCount = items.filter(({ wordClass }) => UNKNOWN_CLASSES.includes(wordClass)).length;
  return `${Math.min(figureCount, MAX_COUNT)} ${Math.min(unknownCount, MAX_COUNT)}`;
}

/** Ends a segment after each item of endClasses. */
function splitItems(items: readonly Item[], ...endClasses: string[]): Item[][] {
  const segments: Item[][] = [[]];
  for (const item of items) {
    segments.at(-1)?.push(item);
    if (endClasses.includes(item.wordClass)) segments.push([]);
  }
  return segments.filter((segment) => segment.length > 0);
}

function listNeighborFeatures(items: readonly Item[], index: number): string[] {
  const getText = (offset: number): string => items[index + offset]?.text ?? '';
  const getClass = (offset: number): string => items[index + offset]?.wordClass ?? '';
  const before = countWords(items.slice(Math.max(0, index - WINDOW_SIZE), index));
  const after = countWords(items.slice(index + 1, index + 1 + WINDOW_SIZE));
  return [
    ...[-2, -1, 0, 1, 2].flatMap((offset) => [getText(offset), getClass(offset)]),
    ...[-2, -1, 0, 1].map((offset) => `${getText(offset)} ${getText(offset + 1)}`),
    ...[-1, 0].flatMap((offset) => [
      `${getClass(offset)} ${getClass(offset + 1)}`,
      `${getText(offset)} ${getClass(offset + 1)}`,
      `${getClass(offset)} ${getText(offset + 1)}`,
    ]),
    `${getClass(-1)} ${getClass(0)} ${getClass(1)}`,
    `${before} ${after}`,
  ].map((text, featureIndex) => `${featureIndex}:${text}`);
}

/** Returns the features of each item that describe its segment. */
function listSegmentFeatures(segments: readonly Item[][], kind: string): string[][] {
  return segments.flatMap((segment, index) => {
    const ending = segment.at(-1)?.wordClass === 'stop' ? segment.at(-1)?.text : '';
    const others = segments.toSpliced(index, 1).flat();
    const hasOtherQuestion = others.some(({ text }) => text === '?');
    const features = [
      `${kind}Opener:${segment[0]?.text}`,
      `${kind}Position:${index === 0} ${index === segments.length - 1} ${ending} ${hasOtherQuestion}`,
      `${kind}Counts:${countWords(segment)} ${ending}`,
      `${kind}OtherCounts:${countWords(segment)} ${countWords(others)}`,
    ];
    return segment.map(({ wordClass }) => [
      ...features,
      `${kind}Ending:${wordClass} ${ending} ${hasOtherQuestion}`,
    ]);
  });
}

function listEntityFeatures(items: readonly Item[], index: number): string[] {
  const entityClass = items[index]?.wordClass ?? '';
  if (!ENTITY_CLASS.test(entityClass)) return [];
  const start = items.findLastIndex((item, at) => at < index && item.wordClass !== entityClass);
  const end = items.findIndex((item, at) => at > index && item.wordClass !== entityClass);
  const earlierItems = items.slice(0, start + 1);
  const laterItems = end < 0 ? [] : items.slice(end);
  const references = items.flatMap(({ text }, at) =>
    REFERRING_WORDS.has(text) ? [text, `${text} ${items[at + 1]?.text}`] : [],
  );
  const hasRival = [...earlierItems, ...laterItems].some((item) => item.wordClass === entityClass);
  return removeDuplicates([
    `rival:${entityClass} ${hasRival}`,
    ...references.map((reference) => `reference:${entityClass} ${reference}`),
    ...references.map((reference) => `rivalReference:${entityClass} ${hasRival} ${reference}`),
    ...earlierItems.map(({ wordClass }) => `earlier:${entityClass} ${wordClass}`),
    ...laterItems.map(({ wordClass }) => `later:${entityClass} ${wordClass}`),
    ...earlierItems.slice(-WINDOW_SIZE).map(({ text }) => `before:${entityClass} ${text}`),
    ...laterItems.slice(0, WINDOW_SIZE).map(({ text }) => `after:${entityClass} ${text}`),
  ]);
}

/** Returns the features of each token. `names` are the full game names among `tokens`. */
export function listRemarkFeatures(
  tokens: readonly Token[],
  names: readonly TokenRange[],
): string[][] {
  const items = listItems(tokens, names);
  const sentenceFeatures = listSegmentFeatures(splitItems(items, 'stop'), 'sentence');
  const clauseFeatures = listSegmentFeatures(splitItems(items, 'stop', 'comma'), 'clause');
  return items.map((_, index) => [
    ...listNeighborFeatures(items, index),
    ...(sentenceFeatures[index] ?? []),
    ...(clauseFeatures[index] ?? []),
    ...listEntityFeatures(items, index),
  ]);
}
