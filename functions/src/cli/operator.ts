import { STATE_SOURCE_NAME } from '@prizetally/domain/catalog';
import { Command, InvalidArgumentError, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { runBackfill } from '../import/runBackfill';
import { runImport } from '../import/runImport';
import { STATE_BASE_URL } from '../import/sourceFiles';
import type { RunResult } from '../import/storage/recordRun';
import { printJson, runProgram } from './runProgram';

interface SourceOptions {
  baseUrl: string;
  sourceName: string;
}

const projectOption = new Option('--project <id>', 'the Firebase project')
  .env('GCLOUD_PROJECT')
  .makeOptionMandatory();
const baseUrlOption = new Option('--base-url <url>', 'the directory that holds scratchoff.csv')
  .env('SOURCE_BASE_URL')
  .default(STATE_BASE_URL);
const sourceNameOption = new Option('--source-name <name>', 'the label of the data')
  .env('SOURCE_NAME')
  .default(STATE_SOURCE_NAME);

function parsePositiveInteger(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('It must be a positive integer.');
  return Number(text);
}

/** Requires an explicit credentials file, because the SDK's last fallback is a metadata server. */
function connectToProject(projectId: string): void {
  if (!process.env.GOOGLE_APPLICATION_CREDENTIALS && !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(
      'Set GOOGLE_APPLICATION_CREDENTIALS to a credentials file, or set FIRESTORE_EMULATOR_HOST',
    );
  }
  // The SDK probes for that server even when it connects to an emulator.
  process.env.METADATA_SERVER_DETECTION = 'none';
  initializeApp({ projectId });
}

async function importNow(options: SourceOptions, acceptedGameNumber?: number): Promise<void> {
  const firestore = getFirestore();
  printRunResult(await runImport({ ...options, firestore, acceptedGameNumber, now: Date.now() }));
}

function printRunResult(result: RunResult): void {
  printJson(result);
  if (result.outcome === 'superseded') {
    throw new Error('A concurrent import superseded this run. Run the command again.');
  }
}

const program = new Command('operator')
  .description('Commands for the data operator.')
  .addOption(projectOption)
  .hook('preAction', (command) => connectToProject(command.opts().project));

program
  .command('import')
  .description("Import the source's current report now.")
  .addOption(baseUrlOption)
  .addOption(sourceNameOption)
  .action((options: SourceOptions) => importNow(options));

program
  .command('backfill')
  .description("Fill an empty database from a directory of the state's files.")
  .argument('<directory>', 'holds scratchoff.csv, and earlier reports in history/')
  .addOption(sourceNameOption)
  .action(async (directory: string, { sourceName }: Pick<SourceOptions, 'sourceName'>) => {
    const firestore = getFirestore();
    printRunResult(await runBackfill({ firestore, directory, sourceName, now: Date.now() }));
  });

program
  .command('accept-rise')
  .description("Import now, and accept one game's rows as reported, risen counts included.")
  .argument('<gameNumber>', 'the game that the warning names', parsePositiveInteger)
  .addOption(baseUrlOption)
  .addOption(sourceNameOption)
  .action((gameNumber: number, options: SourceOptions) => importNow(options, gameNumber));

runProgram(program);
