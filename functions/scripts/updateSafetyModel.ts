import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readExamples, type Example } from '../src/ask/safety/training/readExamples';
import { trainModel } from '../src/ask/safety/training/trainModel';

const MODEL_FILE = path.join(__dirname, '../generated/safetyModel.json');

/** Covers the examples, and trainModel with every module and vocabulary that it imports. */
async function hashInputs(examples: readonly Example[]): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: __dirname,
    entryPoints: ['../src/ask/safety/training/trainModel.ts'],
    bundle: true,
    platform: 'node',
    minifyWhitespace: true,
    write: false,
  });
  const inputs = [examples, outputFiles.map(({ text }) => text)];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

async function readStoredHash(): Promise<string | null> {
  return existsSync(MODEL_FILE) ? JSON.parse(await readFile(MODEL_FILE, 'utf8')).inputHash : null;
}

/** Trains Ask's classifier into MODEL_FILE, unless that file was trained from the same inputs. */
export async function updateSafetyModel(): Promise<void> {
  const examples = readExamples();
  const inputHash = await hashInputs(examples);
  if (inputHash === (await readStoredHash())) return;

  // The standard output of ask:batch holds only answers.
  console.error(`Training Ask's classifier on ${examples.length} examples.`);
  const modelJson = JSON.stringify(trainModel(examples));
  // The rename keeps a concurrent process from reading a partial file.
  const temporaryFile = `${MODEL_FILE}.${process.pid}`;
  await mkdir(path.dirname(MODEL_FILE), { recursive: true });
  await writeFile(temporaryFile, JSON.stringify({ inputHash, modelJson }));
  await rename(temporaryFile, MODEL_FILE);
}
