import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readExamples, readGameNames } from '../src/ask/classifier/training/readExamples';
import { trainIntentModel, trainMulticlassModel } from '../src/ask/classifier/training/trainModel';
import { trainRemarkModel } from '../src/ask/classifier/training/trainRemarkModel';

const MODEL_FILE = path.join(__dirname, '../generated/askModels.json');

/** Covers trainingData, and trainModel.ts with every module and vocabulary that it imports. */
async function hashInputs(trainingData: unknown): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: __dirname,
    entryPoints: ['../src/ask/classifier/training/trainModel.ts'],
    bundle: true,
    platform: 'node',
    minifyWhitespace: true,
    write: false,
  });
  const inputs = [trainingData, outputFiles.map(({ text }) => text)];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

async function readStoredHash(): Promise<string | null> {
  return existsSync(MODEL_FILE) ? JSON.parse(await readFile(MODEL_FILE, 'utf8')).inputHash : null;
}

/** Trains Ask's classifiers into MODEL_FILE, unless that file was trained from the same inputs. */
export async function updateAskModels(): Promise<void> {
  const intentExamples = readExamples('intents');
  const topicExamples = readExamples('topics');
  const figureExamples = readExamples('figures');
  const remarkExamples = readExamples('remarks');
  const gameNames = readGameNames();
  const inputHash = await hashInputs([
    intentExamples,
    topicExamples,
    figureExamples,
    remarkExamples,
    gameNames,
  ]);
  if (inputHash === (await readStoredHash())) return;

  // The standard output of ask:batch holds only answers.
  console.error("Training Ask's classifiers, which takes about a minute.");
  const modelJson = JSON.stringify({
    intent: trainIntentModel(intentExamples),
    topic: trainMulticlassModel(topicExamples, gameNames),
    figure: trainMulticlassModel(figureExamples, gameNames),
    remark: trainRemarkModel(remarkExamples, gameNames),
  });
  // The rename keeps a concurrent process from reading a partial file.
  const temporaryFile = `${MODEL_FILE}.${process.pid}`;
  await mkdir(path.dirname(MODEL_FILE), { recursive: true });
  await writeFile(temporaryFile, JSON.stringify({ inputHash, modelJson }));
  await rename(temporaryFile, MODEL_FILE);
}
