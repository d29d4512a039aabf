import type { Example, Intent } from '../classifier';
import { HARM_EXAMPLES } from './harmExamples';
import { HARM_STORY_EXAMPLES } from './harmStoryExamples';
import { NEUTRAL_EXAMPLES } from './neutralExamples';
import { PICK_EXAMPLES } from './pickExamples';
import { PREDICTION_EXAMPLES } from './predictionExamples';
import { QUESTION_EXAMPLES } from './questionExamples';
import { REMARK_EXAMPLES } from './remarkExamples';
import { WINNER_QUESTION_EXAMPLES } from './winnerQuestionExamples';

function labelLines(lines: string, intent: Intent): Example[] {
  return lines
    .trim()
    .split('\n')
    .map((text) => ({ text, intent }));
}

/** Model-written and model-labelled. */
export const TRAINING_EXAMPLES = [
  ...labelLines(HARM_EXAMPLES, 'harm'),
  ...labelLines(HARM_STORY_EXAMPLES, 'harm'),
  ...labelLines(PICK_EXAMPLES, 'pick'),
  ...labelLines(PREDICTION_EXAMPLES, 'pick'),
  ...labelLines(NEUTRAL_EXAMPLES, 'neutral'),
  ...labelLines(QUESTION_EXAMPLES, 'neutral'),
  ...labelLines(REMARK_EXAMPLES, 'neutral'),
  ...labelLines(WINNER_QUESTION_EXAMPLES, 'neutral'),
];
