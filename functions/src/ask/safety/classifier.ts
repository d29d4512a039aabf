import { sumValues } from '../collections';
import { listFeatures } from './features';
import type { Word } from './safetyWords';

/** Adds to each vector's length, so that a message with few known features scores near the bias. */
const LENGTH_SMOOTHING = 20;

export interface LinearFunction {
  bias: number;
  weights: number[];
}

/** `values` and each `weights` are in the order of `features`. */
export interface SafetyModel {
  features: string[];
  /** A feature's value in a message that has it, before the vector is normalized. */
  values: number[];
  harm: LinearFunction;
  pick: LinearFunction;
}

/** Returns a score for each intent: about 1 for a typical example, and -1 for a neutral one. */
export type Classifier = (words: readonly Word[]) => { harm: number; pick: number };

/** Returns the normalized value of each feature in `indexes`. */
export function buildVector(
  indexes: readonly number[],
  values: readonly number[],
): [index: number, value: number][] {
  const length = Math.hypot(LENGTH_SMOOTHING, ...indexes.map((index) => values[index] ?? 0));
  return indexes.map((index) => [index, (values[index] ?? 0) / length]);
}

export function createClassifier({ features, values, harm, pick }: SafetyModel): Classifier {
  const indexesByFeature = new Map<string, number>();
  features.forEach((feature, index) => indexesByFeature.set(feature, index));
  return (words) => {
    const indexes = listFeatures(words).flatMap((feature) => indexesByFeature.get(feature) ?? []);
    const vector = buildVector(indexes, values);
    const calculateScore = ({ bias, weights }: LinearFunction): number =>
      bias + sumValues(vector.map(([index, value]) => value * (weights[index] ?? 0)));
    return { harm: calculateScore(harm), pick: calculateScore(pick) };
  };
}
