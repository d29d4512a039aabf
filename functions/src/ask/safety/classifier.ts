import { NeuralNetwork } from '@nlpjs/neural';
import { stem } from 'porter2';
import { createLazyGetter, listEntries } from '../collections';
import { buildPhraseIndex, findPhrases } from '../text/phraseIndex';
import { HARM_WORD_CLASSES, PICK_WORD_CLASSES } from '../vocabulary/wordClasses';
import { GAP, listSafetyWords, type Word } from './safetyWords';

export type Intent = 'harm' | 'pick' | 'neutral';

export interface Example {
  text: string;
  intent: Intent;
}

/** Returns a score per intent: near 1 for a typical wording, and 0 for an unrelated one. */
export type Classifier = (words: readonly Word[]) => Partial<Record<Intent, number>>;

const TRAINING_SETTINGS = { iterations: 30, learningRate: 1 };
const WORD_CLASS_WEIGHT = 1.5;
/** A prime stride mixes the intents, which online training needs, in a repeatable order. */
const SHUFFLE_STRIDE = 7919;

const getWordClassIndex = createLazyGetter(() =>
  buildPhraseIndex(listEntries({ ...HARM_WORD_CLASSES, ...PICK_WORD_CLASSES })),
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
  // Unit length keeps a long question from scoring high on its common words.
  const length = Math.hypot(...weights.values());
  return Object.fromEntries([...weights].map(([feature, weight]) => [feature, weight / length]));
}

export function trainClassifier(examples: readonly Example[]): Classifier {
  const corpus = examples
    .map(({ text, intent }, index) => ({
      input: extractFeatures(listSafetyWords(text)),
      output: { [intent]: 1 },
      order: (index * SHUFFLE_STRIDE) % examples.length,
    }))
    .sort((a, b) => a.order - b.order);
  const network = new NeuralNetwork({ ...TRAINING_SETTINGS });
  network.train(corpus);
  return (words) => ({ ...network.run(extractFeatures(words)) });
}
