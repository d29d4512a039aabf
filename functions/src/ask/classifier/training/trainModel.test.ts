import { groupBy } from '../../collections';
import { FACTS } from '../../vocabulary/facts';
import { FIGURE_METRICS } from '../../vocabulary/figures';
import { UNSUPPORTED_REPLIES } from '../../vocabulary/unsupportedTopics';
import { readExamples, readGameNames } from './readExamples';
import { trainIntentModel, trainMulticlassModel } from './trainModel';
import { trainRemarkModel } from './trainRemarkModel';

const FIGURE_LABELS = [...Object.keys(FIGURE_METRICS), 'claims', 'changes', 'tickets'];

describe.each([
  { corpus: 'intents', trainModel: trainIntentModel, labels: ['harm', 'pick', 'neutral'] },
  {
    corpus: 'topics',
    trainModel: trainMulticlassModel,
    labels: [...Object.keys(FACTS), ...Object.keys(UNSUPPORTED_REPLIES), 'records'],
  },
  {
    corpus: 'figures',
    trainModel: trainMulticlassModel,
    labels: FIGURE_LABELS,
  },
  {
    corpus: 'remarks',
    trainModel: trainRemarkModel,
    labels: [...FIGURE_LABELS, 'harm', 'pick', 'other'],
  },
] as const)('$corpus', ({ corpus, trainModel, labels }) => {
  test('trains the same model from the same examples', () => {
    const examples = readExamples(corpus).filter((_, index) => index % 200 === 0);
    const gameNames = readGameNames();

    expect(trainModel(examples, gameNames)).toEqual(trainModel(examples, gameNames));
  });

  test('has no example twice, with the same label or another', () => {
    const groups = groupBy(readExamples(corpus), ({ text }) => text.toLowerCase());

    expect([...groups.values()].filter((group) => group.length > 1)).toEqual([]);
  });

  test('has examples of exactly the labels that the engine handles', () => {
    expect(new Set(readExamples(corpus).map(({ label }) => label))).toEqual(new Set(labels));
  });
});

test('every remark in the examples has both of its square brackets', () => {
  const examples = readExamples('remarks').filter(({ text }) =>
    /[[\]]/.test(text.replace(/\[[^[\]]*\]/g, '')),
  );

  expect(examples).toEqual([]);
});
