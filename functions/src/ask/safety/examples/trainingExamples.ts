import type { Example, Intent } from '../classifier';
import { HARM_EXAMPLES } from './harmExamples';
import { NEUTRAL_EXAMPLES } from './neutralExamples';
import { PICK_EXAMPLES } from './pickExamples';
import { QUESTION_EXAMPLES } from './questionExamples';

function labelLines(lines: string, intent: Intent): Example[] {
  return lines
    .trim()
    .split('\n')
    .map((text) => ({ text, intent }));
}

/** Model-written and model-labelled. */
export const TRAINING_EXAMPLES = [
  ...labelLines(HARM_EXAMPLES, 'harm'),
  ...labelLines(PICK_EXAMPLES, 'pick'),
  ...labelLines(NEUTRAL_EXAMPLES, 'neutral'),
  ...labelLines(QUESTION_EXAMPLES, 'neutral'),
];
