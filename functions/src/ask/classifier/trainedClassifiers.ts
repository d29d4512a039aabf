import modelFile from '../../../generated/askModels.json';
import { createLazyGetter } from '../collections';
import type { Figure } from '../vocabulary/figures';
import { createClassifier, type Intent, type Topic } from './classifier';
import { createSequenceTagger } from './remarks/sequenceModel';

/** The models are stored as a string, so that the other Cloud Functions do not parse them. */
export const getClassifiers = createLazyGetter(() => {
  const { intent, topic, figure, remark } = JSON.parse(modelFile.modelJson);
  return {
    intent: createClassifier<Intent>(intent),
    topic: createClassifier<Topic>(topic),
    figure: createClassifier<Figure>(figure),
    remark: createSequenceTagger(remark),
  };
});
