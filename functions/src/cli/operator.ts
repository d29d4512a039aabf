import { TIERS, type Tier } from '@prizetally/domain/access';
import { STATE_SOURCE_NAME } from '@prizetally/domain/catalog';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { grantTier } from '../accounts/grantTier';
import { runBackfill } from '../import/runBackfill';
import { runImport } from '../import/runImport';
import { STATE_BASE_URL } from '../import/sourceFiles';
import type { RunResult } from '../import/storage/recordRun';
import { printJson, runProgram } from './runProgram';

const DEFAULT_GRANT_DAYS = 30;

interface GrantOptions {
  days: number;
  pricePoint?: number;
}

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
function connectToProject(projectId: string, commandName: string): void {
  const emulatorVariables = ['FIRESTORE_EMULATOR_HOST'];
  if (commandName === 'grant-tier') emulatorVariables.push('FIREBASE_AUTH_EMULATOR_HOST');
  const needsCredentials = emulatorVariables.some((name) => !process.env[name]);
  if (needsCredentials && !process.env.GOOGLE_APPLICATION_CREDENTIALS) {
    throw new Error(
      'Set GOOGLE_APPLICATION_CREDENTIALS to a credentials file, ' +
        `or set ${emulatorVariables.join(' and ')}`,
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
  .hook('preAction', (root, command) => connectToProject(root.opts().project, command.name()));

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

program
  .command('grant-tier')
  .description("Grant a tier to an account. The tier none ends the account's grant.")
  .argument('<email>', "the account's e-mail address")
  .addArgument(new Argument('<tier>').choices(TIERS))
  .option('--days <count>', 'the length of the grant', parsePositiveInteger, DEFAULT_GRANT_DAYS)
  .option('--price-point <dollars>', 'the ticket price for silver', parsePositiveInteger)
  .action(async (email: string, tier: Tier, { days, pricePoint }: GrantOptions) => {
    const { userId, expiresAt } = await grantTier({ email, tier, dayCount: days, pricePoint });
    printJson({ userId, tier, expiresAt: new Date(expiresAt) });
  });

runProgram(program);
