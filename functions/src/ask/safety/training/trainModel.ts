import { NeuralNetwork } from '@nlpjs/neural';
import { buildVector, type LinearFunction, type SafetyModel } from '../classifier';
import { getKindWeight, listFeatures } from '../features';
import { listSafetyWords } from '../safetyWords';
import type { Example, Intent } from './readExamples';

const TRAINING_SETTINGS = { iterations: 8, learningRate: 0.05, momentum: 0, alpha: 0.07 };
/**
 * A long vector with a low learning rate keeps the steps of the bias small beside those of the
 * weights. At length 1, the last few training examples shift every score.
 */
const VECTOR_LENGTH = 10;
/** A feature of fewer examples is left out of the model. */
const MIN_EXAMPLE_COUNT = 2;
/** Online training needs mixed intents. This stride mixes them evenly for any example count. */
const SHUFFLE_STRIDE = (Math.sqrt(5) - 1) / 2;

/** Harm is scored against every other message, and a pick only against the neutral ones. */
const OUTPUTS: Record<Intent, Record<string, number>> = {
  harm: { harm: 1 },
  pick: { pick: 1, harmless: 1 },
  neutral: { neutral: 1, harmless: 1 },
};

function roundParameter(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A feature's value is its inverse document frequency times the weight of its kind. */
function selectFeatures(
  featureLists: readonly string[][],
): Pick<SafetyModel, 'features' | 'values'> {
  const exampleCounts = new Map<string, number>();
  for (const features of featureLists) {
    for (const feature of features)
      exampleCounts.set(feature, (exampleCounts.get(feature) ?? 0) + 1);
  }
  const entries = [...exampleCounts].filter(([, count]) => count >= MIN_EXAMPLE_COUNT);
  return {
    features: entries.map(([feature]) => feature),
    values: entries.map(([feature, count]) =>
      roundParameter(getKindWeight(feature) * Math.log(featureLists.length / count)),
    ),
  };
}

/** Deterministic: the same examples in the same order give the same model. */
export function trainModel(examples: readonly Example[]): SafetyModel {
  const rows = examples
    .map(({ text, intent }, index) => ({
      features: listFeatures(listSafetyWords(text)),
      intent,
      order: (index * SHUFFLE_STRIDE) % 1,
    }))
    .sort((a, b) => a.order - b.order);
  const { features, values } = selectFeatures(rows.map((row) => row.features));
  const indexesByFeature = new Map(features.map((feature, index) => [feature, index]));

  const network = new NeuralNetwork({ ...TRAINING_SETTINGS });
  network.train(
    rows.map((row) => {
      const indexes = row.features.flatMap((feature) => indexesByFeature.get(feature) ?? []);
      const entries = buildVector(indexes, values).map(([index, value]) => [
        index,
        value * VECTOR_LENGTH,
      ]);
      return { input: Object.fromEntries(entries), output: OUTPUTS[row.intent] };
    }),
  );

  const fullVector = Object.fromEntries(values.entries());
  const subtractOutputs = (positiveOutput: string, negativeOutput: string): LinearFunction => {
    const positive = network.explain(fullVector, positiveOutput);
    const negative = network.explain(fullVector, negativeOutput);
    const { alpha } = TRAINING_SETTINGS;
    return {
      bias: roundParameter(alpha * (positive.bias - negative.bias)),
      weights: features.map((_, index) => {
        const weight = (positive.weights[index] ?? 0) - (negative.weights[index] ?? 0);
        return roundParameter(alpha * VECTOR_LENGTH * weight);
      }),
    };
  };
  return {
    features,
    values,
    harm: subtractOutputs('harm', 'harmless'),
    pick: subtractOutputs('pick', 'neutral'),
  };
}
