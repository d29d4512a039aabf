import { NeuralNetwork } from '@nlpjs/neural';
import { stem } from 'porter2';
import { createLazyGetter, listEntries } from '../collections';
import { buildPhraseIndex, findPhrases } from '../text/phraseIndex';
import {
  FIGURE_WORD_CLASSES,
  HARM_WORD_CLASSES,
  PICK_WORD_CLASSES,
} from '../vocabulary/wordClasses';
import { GAP, listSafetyWords, type Word } from './safetyWords';

export type Intent = 'harm' | 'pick' | 'neutral';

export interface Example {
  text: string;
  intent: Intent;
}

/** Returns each intent's score minus the neutral score: from about -1 to about 1. */
export type Classifier = (words: readonly Word[]) => { harmMargin: number; pickMargin: number };

const TRAINING_SETTINGS = { iterations: 20, learningRate: 0.02 };
/**
 * A long vector with a low learning rate keeps the steps of the bias small beside those of the
 * weights. At length 1, the last few training examples shift every score.
 */
const VECTOR_LENGTH = 5;
const WORD_CLASS_WEIGHT = 1.5;
/** Online training needs mixed intents. This stride mixes them evenly for any example count. */
const SHUFFLE_STRIDE = (Math.sqrt(5) - 1) / 2;

const getWordClassIndex = createLazyGetter(() =>
  buildPhraseIndex(
    listEntries({ ...HARM_WORD_CLASSES, ...PICK_WORD_CLASSES, ...FIGURE_WORD_CLASSES }),
  ),
);

/** The features are the stems, the pairs of consecutive stems, and the word classes. */
function extractFeatures(words: readonly Word[]): Record<string, number> {
  const stems = words.filter(({ text }) => text !== GAP).map(({ text }) => stem(text));
  const weights = new Map([
    ...stems.map((first) => [`stem:${first}`, 1] as const),
    ...stems.slice(1).map((second, index) => [`pair:${stems[index]} ${second}`, 1] as const),
    ...findPhrases(getWordClassIndex(), words).map(
      ({ value }) => [`class:${value}`, WORD_CLASS_WEIGHT] as const,
    ),
  ]);
  // A fixed length keeps a long question from scoring high on its common words.
  const scale = VECTOR_LENGTH / Math.hypot(...weights.values());
  return Object.fromEntries([...weights].map(([feature, weight]) => [feature, weight * scale]));
}

export function trainClassifier(examples: readonly Example[]): Classifier {
  const corpus = examples
    .map(({ text, intent }, index) => ({
      input: extractFeatures(listSafetyWords(text)),
      output: { [intent]: 1 },
      order: (index * SHUFFLE_STRIDE) % 1,
    }))
    .sort((a, b) => a.order - b.order);
  const network = new NeuralNetwork({ ...TRAINING_SETTINGS });
  network.train(corpus);
  return (words) => {
    const { harm = 0, pick = 0, neutral = 0 } = network.run(extractFeatures(words));
    return { harmMargin: harm - neutral, pickMargin: pick - neutral };
  };
}
