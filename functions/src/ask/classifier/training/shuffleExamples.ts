import { createHash } from 'node:crypto';
import type { Example } from './readExamples';

/** Online training needs mixed labels. In hash order, a new example leaves the others in sequence. */
export function shuffleExamples(examples: readonly Example[]): Example[] {
  return examples
    .map((example) => ({
      example,
      hash: createHash('sha256').update(example.text).digest().readUInt32BE(),
    }))
    .sort((a, b) => a.hash - b.hash)
    .map(({ example }) => example);
}
