import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const EXAMPLE_DIRECTORY = path.join(__dirname, '../examples');
export const INTENTS = ['harm', 'pick', 'neutral'] as const;

export type Intent = (typeof INTENTS)[number];

export interface Example {
  text: string;
  intent: Intent;
  voice: string;
}

/** Reads examples/<intent>/<voice>.txt: model-written, model-labelled messages, one per line. */
export function readExamples(): Example[] {
  return INTENTS.flatMap((intent) =>
    readdirSync(path.join(EXAMPLE_DIRECTORY, intent))
      .filter((fileName) => fileName.endsWith('.txt'))
      .sort()
      .flatMap((fileName) =>
        readFileSync(path.join(EXAMPLE_DIRECTORY, intent, fileName), 'utf8')
          .split(/\r?\n/)
          .filter(Boolean)
          .map((text) => ({ text, intent, voice: path.basename(fileName, '.txt') })),
      ),
  );
}
