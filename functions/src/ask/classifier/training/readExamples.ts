import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { shuffleExamples } from './shuffleExamples';

const EXAMPLE_DIRECTORY = path.join(__dirname, '../examples');

/** The topic model trains once per label on each example, so it takes a sample of the data questions. */
const TOPIC_DATA_QUESTION_COUNT = 3000;
/** No example of these topics asks for a pick. */
const NEUTRAL_TOPICS = ['otherTopic', 'stock', 'ticketCheck', 'minimumAge'];

export const CORPORA = ['intents', 'topics', 'figures', 'remarks'] as const;

export interface Example {
  text: string;
  label: string;
  voice: string;
}

function readLines(file: string): string[] {
  return readFileSync(file, 'utf8').split(/\r?\n/).filter(Boolean);
}

/** Reads the names of the games that the examples mention. */
export function readGameNames(): string[] {
  return readLines(path.join(EXAMPLE_DIRECTORY, 'gameNames.txt'));
}

/** Reads examples/<corpus>/<label>/<voice>.txt: model-written, model-labelled messages, one per line. */
export function readExamples(corpus: (typeof CORPORA)[number]): Example[] {
  const directory = path.join(EXAMPLE_DIRECTORY, corpus);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.txt'))
    .sort()
    .flatMap((file) =>
      readLines(path.join(directory, file)).map((text) => ({
        text,
        label: path.dirname(file),
        voice: path.basename(file, '.txt'),
      })),
    );
}

/** Reads the `remarks` corpus without the square brackets that mark its remarks. */
function readUnmarkedExamples(): Example[] {
  return readExamples('remarks').map((example) => ({
    ...example,
    text: example.text.replace(/[[\]]/g, ''),
  }));
}

export function readIntentExamples(): Example[] {
  const unmarkedExamples = readUnmarkedExamples().map((example) =>
    ['harm', 'pick'].includes(example.label) ? example : { ...example, label: 'neutral' },
  );
  const unsupportedExamples = readExamples('topics')
    .filter(({ label }) => NEUTRAL_TOPICS.includes(label))
    .map((example) => ({ ...example, label: 'neutral' }));
  return [...readExamples('intents'), ...unmarkedExamples, ...unsupportedExamples];
}

function readDataQuestions(): Example[] {
  return readUnmarkedExamples().filter(({ label }) => !['harm', 'pick', 'other'].includes(label));
}

export function readFigureExamples(): Example[] {
  return [...readExamples('figures'), ...readDataQuestions()];
}

export function readTopicExamples(): Example[] {
  const dataQuestions = shuffleExamples(readDataQuestions()).slice(0, TOPIC_DATA_QUESTION_COUNT);
  return [
    ...readExamples('topics'),
    ...dataQuestions.map((example) => ({ ...example, label: 'records' })),
  ];
}
