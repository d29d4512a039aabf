import { listEntries, sumValues } from '../collections';
import type { FactId } from '../vocabulary/facts';
import type { UnsupportedTopic } from '../vocabulary/unsupportedTopics';
import { listFeatures } from './features';
import type { Word } from './words';

/** Adds to each vector's length, so that a message with few known features scores near the bias. */
const LENGTH_SMOOTHING = 20;
/** A bias or weight is stored as an integer multiple of this, which shortens the model file. */
export const WEIGHT_UNIT = 0.01;

export interface LinearFunction {
  bias: number;
  /** By feature index. A missing weight is 0. */
  weights: Record<number, number>;
}

export interface Model<Label extends string> {
  features: string[];
  /** Each feature's value in a message that has it, before the vector is normalized. */
  values: number[];
  functions: Record<Label, LinearFunction>;
}

export type Classifier<Label extends string> = (words: readonly Word[]) => Record<Label, number>;

/** Scores about 1 for a typical example, and -1 for a neutral message. */
export type Intent = 'harm' | 'pick';
/** Scores about 1 for a typical example, and 0 or less for another topic's. `records` asks for data. */
export type Topic = FactId | UnsupportedTopic | 'records';

/** Returns the normalized value of each feature in `indexes`. */
export function buildVector(
  indexes: readonly number[],
  values: readonly number[],
): [index: number, value: number][] {
  const length = Math.hypot(LENGTH_SMOOTHING, ...indexes.map((index) => values[index] ?? 0));
  return indexes.map((index) => [index, (values[index] ?? 0) / length]);
}

export function createClassifier<Label extends string>({
  features,
  values,
  functions,
}: Model<Label>): Classifier<Label> {
  const indexesByFeature = new Map<string, number>();
  features.forEach((feature, index) => indexesByFeature.set(feature, index));
  return (words) => {
    const indexes = listFeatures(words).flatMap((feature) => indexesByFeature.get(feature) ?? []);
    const vector = buildVector(indexes, values);
    const scores = listEntries(functions).map(([label, { bias, weights }]) => [
      label,
      WEIGHT_UNIT *
        (bias + sumValues(vector.map(([index, value]) => value * (weights[index] ?? 0)))),
    ]);
    return Object.fromEntries(scores);
  };
}
