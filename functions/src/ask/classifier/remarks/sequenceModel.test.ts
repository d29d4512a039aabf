import { trainSequenceModel } from '../training/trainSequenceModel';
import { computeProbabilities, createSequenceTagger } from './sequenceModel';

test('gives the marginal probabilities of the four labelings of two items', () => {
  const model = { features: ['a', 'b'], labelWeights: [100, -200], changeWeights: [0, -50] };
  const [onlyFirst, onlySecond, both] = [1 - 0.5, -2 - 0.5, 1 - 2].map(Math.exp);
  const total = 1 + onlyFirst + onlySecond + both;

  expect(computeProbabilities([[0], [1]], model)).toEqual({
    label: [
      expect.closeTo((onlyFirst + both) / total, 6),
      expect.closeTo((onlySecond + both) / total, 6),
    ],
    change: [0, expect.closeTo((onlyFirst + onlySecond) / total, 6)],
  });
});

test('labels an item with no evidence of its own like its neighbor', () => {
  const sequences = [
    { featureLists: [['story'], ['shared']], labels: [true, true] },
    { featureLists: [['question'], ['shared']], labels: [false, false] },
  ];
  const tagSequence = createSequenceTagger(trainSequenceModel(Array(500).fill(sequences).flat()));

  expect(tagSequence([['story'], ['shared']])[1]).toBeGreaterThan(0.9);
  expect(tagSequence([['question'], ['shared']])[1]).toBeLessThan(0.1);
});
