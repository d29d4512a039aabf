import {
  readExamples,
  readFigureExamples,
  readGameNames,
  readIntentExamples,
  readTopicExamples,
} from './readExamples';
import { trainIntentModel, trainMulticlassModel } from './trainModel';
import { trainRemarkModel } from './trainRemarkModel';

export const MODEL_TRAINERS = new Map<string, () => object>([
  ['intent', () => trainIntentModel(readIntentExamples())],
  ['topic', () => trainMulticlassModel(readTopicExamples(), readGameNames())],
  ['figure', () => trainMulticlassModel(readFigureExamples(), readGameNames())],
  ['remark', () => trainRemarkModel(readExamples('remarks'), readGameNames())],
]);
