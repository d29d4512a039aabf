import { createLazyGetter } from '../collections';
import { trainClassifier } from './classifier';
import { TRAINING_EXAMPLES } from './examples/trainingExamples';

/** Trains on first use, so that no generated weights are kept beside the examples. */
export const getClassifier = createLazyGetter(() => trainClassifier(TRAINING_EXAMPLES));
