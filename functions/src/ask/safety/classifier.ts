import { NeuralNetwork } from '@nlpjs/neural';
import { stem } from 'porter2';
import { GAP, listSafetyWords, type Word } from './safetyWords';

export type Intent = 'harm' | 'pick' | 'neutral';

export interface Example {
  text: string;
  intent: Intent;
}

/** Returns a score per intent: near 1 for a typical wording, and 0 for an unrelated one. */
export type Classifier = (words: readonly Word[]) => Partial<Record<Intent, number>>;

const TRAINING_SETTINGS = { iterations: 20, learningRate: 1 };

/** The features are the stems and the pairs of consecutive stems. */
function extractFeatures(words: readonly Word[]): Record<string, number> {
  const stems = words.filter(({ text }) => text !== GAP).map(({ text }) => stem(text));
  const pairs = stems.slice(1).map((second, index) => `${stems[index]} ${second}`);
  const features = new Set([...stems, ...pairs]);
  // Unit length keeps a long question from scoring high on its common words.
  const weight = 1 / Math.sqrt(features.size);
  // The prefix keeps a word such as "constructor" from naming a property of Object.prototype.
  return Object.fromEntries([...features].map((feature) => [`:${feature}`, weight]));
}

/** Training is deterministic. */
export function trainClassifier(examples: readonly Example[]): Classifier {
  const network = new NeuralNetwork({ ...TRAINING_SETTINGS });
  // Alphabetical order mixes the intents, which online training needs.
  const corpus = examples
    .toSorted((a, b) => a.text.slice(1).localeCompare(b.text.slice(1), 'en'))
    .map(({ text, intent }) => ({
      input: extractFeatures(listSafetyWords(text)),
      output: { [intent]: 1 },
    }));
  network.train(corpus);
  return (words) => ({ ...network.run(extractFeatures(words)) });
}
