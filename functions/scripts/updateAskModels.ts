import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { MODEL_TRAINERS } from '../src/ask/classifier/training/modelTrainers';
import { CORPORA, readExamples, readGameNames } from '../src/ask/classifier/training/readExamples';

const MODEL_FILE = path.join(__dirname, '../generated/askModels.json');

/** Covers the examples, and modelTrainers.ts with every module and vocabulary that it imports. */
async function hashInputs(): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: __dirname,
    entryPoints: ['../src/ask/classifier/training/modelTrainers.ts'],
    bundle: true,
    platform: 'node',
    minifyWhitespace: true,
    write: false,
  });
  const inputs = [CORPORA.map(readExamples), readGameNames(), outputFiles.map(({ text }) => text)];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

async function readStoredHash(): Promise<string | null> {
  return existsSync(MODEL_FILE) ? JSON.parse(await readFile(MODEL_FILE, 'utf8')).inputHash : null;
}

async function trainInChildProcess(
  modelName: string,
): Promise<[modelName: string, model: unknown]> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'printAskModel.ts', modelName],
    { cwd: __dirname, maxBuffer: Infinity },
  );
  return [modelName, JSON.parse(stdout)];
}

/** Trains Ask's classifiers into MODEL_FILE, unless that file was trained from the same inputs. */
export async function updateAskModels(): Promise<void> {
  const inputHash = await hashInputs();
  if (inputHash === (await readStoredHash())) return;

  // The standard output of ask:batch holds only answers.
  console.error("Training Ask's classifiers, which takes about a minute.");
  const models = await pLimit(availableParallelism()).map(
    MODEL_TRAINERS.keys(),
    trainInChildProcess,
  );
  const modelJson = JSON.stringify(Object.fromEntries(models));
  // The rename keeps a concurrent process from reading a partial file.
  const temporaryFile = `${MODEL_FILE}.${process.pid}`;
  await mkdir(path.dirname(MODEL_FILE), { recursive: true });
  await writeFile(temporaryFile, JSON.stringify({ inputHash, modelJson }));
  await rename(temporaryFile, MODEL_FILE);
}
