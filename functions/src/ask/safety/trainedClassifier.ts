import modelFile from '../../../generated/safetyModel.json';
import { createLazyGetter } from '../collections';
import { createClassifier, type SafetyModel } from './classifier';

/** The model is stored as a string, so that the other Cloud Functions do not parse it. */
export const getClassifier = createLazyGetter(() =>
  createClassifier(JSON.parse(modelFile.modelJson) as SafetyModel),
);
