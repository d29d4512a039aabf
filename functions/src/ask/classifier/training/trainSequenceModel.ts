import { getOrCreate } from '../../collections';
import { WEIGHT_UNIT } from '../classifier';
import { computeProbabilities, type SequenceModel } from '../remarks/sequenceModel';

const EPOCH_COUNT = 6;
const LEARNING_RATE = 0.05;
/** In units of WEIGHT_UNIT. A feature whose weights are both smaller is left out of the model. */
const MIN_WEIGHT = 6;

export interface LabeledSequence {
  featureLists: string[][];
  labels: boolean[];
}

/** Returns a function that moves the weights at `indexes` by one AdaGrad step. */
function createOptimizer(weights: number[]): (indexes: number[], gradient: number) => void {
  const squaredGradients = weights.map(() => 1);
  return (indexes, gradient) => {
    for (const index of indexes) {
      const sum = (squaredGradients[index] ?? 0) + gradient ** 2;
      squaredGradients[index] = sum;
      weights[index] =
        (weights[index] ?? 0) + (LEARNING_RATE * gradient) / Math.sqrt(sum) / WEIGHT_UNIT;
    }
  };
}

function pruneModel({ features, labelWeights, changeWeights }: SequenceModel): SequenceModel {
  const isKept = (_: unknown, index: number): boolean =>
    [labelWeights, changeWeights].some((weights) => Math.abs(weights[index] ?? 0) >= MIN_WEIGHT);
  return {
    features: features.filter(isKept),
    labelWeights: labelWeights.filter(isKept).map(Math.round),
    changeWeights: changeWeights.filter(isKept).map(Math.round),
  };
}

/** Deterministic: the same sequences in the same order give the same model. */
export function trainSequenceModel(sequences: Iterable<LabeledSequence>): SequenceModel {
  const indexesByFeature = new Map<string, number>();
  const getIndex = (feature: string): number =>
    getOrCreate(indexesByFeature, feature, () => indexesByFeature.size);
  const rows = Array.from(sequences, ({ featureLists, labels }) => ({
    featureIndexes: featureLists.map((features) => features.map(getIndex)),
    labels,
  }));
  const features = [...indexesByFeature.keys()];
  const model = {
    features,
    labelWeights: features.map(() => 0),
    changeWeights: features.map(() => 0),
  };
  const updateLabelWeights = createOptimizer(model.labelWeights);
  const updateChangeWeights = createOptimizer(model.changeWeights);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { featureIndexes, labels } of rows) {
      const { label, change } = computeProbabilities(featureIndexes, model);
      featureIndexes.forEach((indexes, index) => {
        const isChange = index > 0 && labels[index] !== labels[index - 1];
        updateLabelWeights(indexes, Number(labels[index]) - (label[index] ?? 0));
        updateChangeWeights(indexes, Number(isChange) - (change[index] ?? 0));
      });
    }
  }
  return pruneModel(model);
}
