import { groupBy } from '../../collections';
import { readExamples } from './readExamples';
import { trainModel } from './trainModel';

test('trains the same model from the same examples', () => {
  const examples = readExamples().filter((_, index) => index % 200 === 0);

  expect(trainModel(examples)).toEqual(trainModel(examples));
});

test('has no example twice, with the same intent or another', () => {
  const groups = groupBy(readExamples(), ({ text }) => text.toLowerCase());

  expect([...groups.values()].filter((group) => group.length > 1)).toEqual([]);
});
