import { sumValues } from '../../collections';
import { WEIGHT_UNIT } from '../classifier';

/** A linear-chain conditional random field with two labels, true and false. */
export interface SequenceModel {
  features: string[];
  /** By feature index: the evidence that an item's label is true. */
  labelWeights: number[];
  /** By feature index: the evidence that an item's label differs from the previous item's. */
  changeWeights: number[];
}

/** One value per item of a sequence, for its label and for a change of label before it. */
interface SequenceValues {
  label: number[];
  change: number[];
}

/** Returns the log odds that exactly one of two independent events occurs, given theirs. */
function combineLogOdds(first: number, second: number): number {
  return Math.log((Math.exp(first) + Math.exp(second)) / (1 + Math.exp(first + second)));
}

function toProbability(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

/** Returns each item's log odds, given that item and the earlier ones. */
function accumulateScores({ label, change }: SequenceValues): number[] {
  const logOdds: number[] = [];
  for (const [index, score] of label.entries()) {
    logOdds.push(score + combineLogOdds(logOdds[index - 1] ?? 0, change[index] ?? 0));
  }
  return logOdds;
}

/** Returns the marginal probabilities, by the forward-backward algorithm. */
export function computeProbabilities(
  featureIndexes: readonly number[][],
  { labelWeights, changeWeights }: SequenceModel,
): SequenceValues {
  const sumWeights = (weights: number[]): number[] =>
    featureIndexes.map(
      (indexes) => WEIGHT_UNIT * sumValues(indexes.map((index) => weights[index] ?? 0)),
    );
  const label = sumWeights(labelWeights);
  const change = sumWeights(changeWeights);
  const forward = accumulateScores({ label, change });
  const backward = accumulateScores({
    label: label.toReversed(),
    change: [0, ...change.toReversed()],
  }).reverse();
  return {
    label: label.map((score, index) =>
      toProbability((forward[index] ?? 0) + (backward[index] ?? 0) - score),
    ),
    change: change.map((score, index) =>
      index === 0
        ? 0
        : toProbability(score + combineLogOdds(forward[index - 1] ?? 0, backward[index] ?? 0)),
    ),
  };
}

/** Takes the features of each item, and returns the probability that its label is true. */
type SequenceTagger = (featureLists: readonly string[][]) => number[];

export function createSequenceTagger(model: SequenceModel): SequenceTagger {
  const indexesByFeature = new Map(model.features.map((feature, index) => [feature, index]));
  return (featureLists) => {
    const featureIndexes = featureLists.map((features) =>
      features.flatMap((feature) => indexesByFeature.get(feature) ?? []),
    );
    return computeProbabilities(featureIndexes, model).label;
  };
}
