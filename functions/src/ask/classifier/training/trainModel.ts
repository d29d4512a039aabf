import { NeuralNetwork } from '@nlpjs/neural';
import { removeDuplicates } from '../../collections';
import {
  WEIGHT_UNIT,
  buildVector,
  type Intent,
  type LinearFunction,
  type Model,
} from '../classifier';
import { getKindWeight, listFeatures } from '../features';
import { GAME_NAME, listWords, maskNames, type Word } from '../words';
import type { Example } from './readExamples';
import { shuffleExamples } from './shuffleExamples';

type Outputs = Record<string, number>;
type FeatureTable = Omit<Model<string>, 'functions'>;

interface TrainingRow {
  words: Word[];
  output: Outputs;
}

interface TrainingSettings {
  iterations: number;
  learningRate: number;
}

const INTENT_SETTINGS = { iterations: 5, learningRate: 0.07 };
/** Each iteration passes over the examples once per label, so it takes fewer and longer steps. */
const MULTICLASS_SETTINGS = { iterations: 3, learningRate: 0.17 };
/** A feature of fewer examples is left out of the model. */
const MIN_EXAMPLE_COUNT = 3;
/** In units of WEIGHT_UNIT. A weight of smaller magnitude is left out of a multiclass model. */
const MIN_MULTICLASS_WEIGHT = 8;
const ACTIVATION_SLOPE = 0.07;
/**
 * A long vector with a low learning rate keeps the steps of the bias small beside those of the
 * weights. At length 1, the last few training examples shift every score.
 */
const VECTOR_LENGTH = 10;

/** Harm is scored against every other message, and a pick only against the neutral ones. */
const INTENT_OUTPUTS: Record<string, Outputs> = {
  harm: { harm: 1 },
  pick: { pick: 1, harmless: 1 },
  neutral: { neutral: 1, harmless: 1 },
};

function roundValue(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A feature's value is its inverse document frequency times the weight of its kind. */
function selectFeatures(featureLists: readonly string[][]): FeatureTable {
  const exampleCounts = new Map<string, number>();
  for (const features of featureLists) {
    for (const feature of features)
      exampleCounts.set(feature, (exampleCounts.get(feature) ?? 0) + 1);
  }
  const entries = [...exampleCounts].filter(([, count]) => count >= MIN_EXAMPLE_COUNT);
  return {
    features: entries.map(([feature]) => feature),
    values: entries.map(([feature, count]) =>
      roundValue(getKindWeight(feature) * Math.log(featureLists.length / count)),
    ),
  };
}

/** Deterministic: the same rows in the same order give the same functions. */
function trainNetwork(
  trainingRows: readonly TrainingRow[],
  settings: TrainingSettings,
): FeatureTable & { getFunction: (output: string) => LinearFunction } {
  const rows = trainingRows.map(({ words, output }) => ({ features: listFeatures(words), output }));
  const { features, values } = selectFeatures(rows.map((row) => row.features));
  const indexesByFeature = new Map(features.map((feature, index) => [feature, index]));

  const network = new NeuralNetwork({ ...settings, momentum: 0, alpha: ACTIVATION_SLOPE });
  network.train(
    rows.map((row) => {
      const indexes = row.features.flatMap((feature) => indexesByFeature.get(feature) ?? []);
      const entries = buildVector(indexes, values).map(([index, value]) => [
        index,
        value * VECTOR_LENGTH,
      ]);
      return { input: Object.fromEntries(entries), output: row.output };
    }),
  );

  const fullVector = Object.fromEntries(values.entries());
  const getFunction = (output: string): LinearFunction => {
    const { bias, weights } = network.explain(fullVector, output);
    const scale = ACTIVATION_SLOPE / WEIGHT_UNIT;
    return {
      bias: Math.round(scale * bias),
      weights: features.map((_, index) =>
        Math.round(scale * VECTOR_LENGTH * (weights[index] ?? 0)),
      ),
    };
  };
  return { features, values, getFunction };
}

export function trainIntentModel(examples: readonly Example[]): Model<Intent> {
  const rows = shuffleExamples(examples).map(({ text, label }) => ({
    words: listWords(text),
    output: INTENT_OUTPUTS[label] ?? {},
  }));
  const { getFunction, ...table } = trainNetwork(rows, INTENT_SETTINGS);
  const subtractOutputs = (positiveOutput: string, negativeOutput: string): LinearFunction => {
    const positive = getFunction(positiveOutput);
    const negative = getFunction(negativeOutput);
    return {
      bias: positive.bias - negative.bias,
      weights: table.features.map(
        (_, index) => (positive.weights[index] ?? 0) - (negative.weights[index] ?? 0),
      ),
    };
  };
  return {
    ...table,
    functions: {
      harm: subtractOutputs('harm', 'harmless'),
      pick: subtractOutputs('pick', 'neutral'),
    },
  };
}

function pruneWeights({ bias, weights }: LinearFunction): LinearFunction {
  const entries = Object.entries(weights).filter(
    ([, weight]) => Math.abs(weight) >= MIN_MULTICLASS_WEIGHT,
  );
  return { bias, weights: Object.fromEntries(entries) };
}

/** Trains a model that gives each message one of the examples' labels. */
export function trainMulticlassModel(
  examples: readonly Example[],
  gameNames: readonly string[],
): Model<string> {
  const names = gameNames.map(listWords);
  const rows = shuffleExamples(examples).map(({ text, label }) => ({
    words: maskNames(listWords(text), names, GAME_NAME),
    output: { [label]: 1 },
  }));
  const { getFunction, ...table } = trainNetwork(rows, MULTICLASS_SETTINGS);
  const labels = removeDuplicates(examples.map(({ label }) => label));
  const functions = labels.map((label) => [label, pruneWeights(getFunction(label))]);
  return { ...table, functions: Object.fromEntries(functions) };
}
