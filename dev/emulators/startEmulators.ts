import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../paths';
import { LOOPBACK_HOST } from '../ports';
import { requireExecutable } from '../prerequisites';
import { CommandError } from '../runCommand';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { waitUntil } from '../waitUntil';
import type { EmulatorPorts } from './emulatorPorts';
import { writeEmulatorProject, type EmulatorSettings } from './emulatorProject';
import { EMULATOR_PROJECT_ID } from './projectId';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

const CLI_ENVIRONMENT = {
  NO_UPDATE_NOTIFIER: '1',
  // Otherwise each start asks the npm registry for the latest firebase-functions.
  npm_config_offline: 'true',
  // Otherwise the Admin SDK probes the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  // Otherwise function discovery listens on every interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // Seconds. The default of 10 is too short for a loaded machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

export interface Emulators {
  /** The variables that point the Admin SDK and the dev entry points at these emulators. */
  environment: Record<string, string>;
  logFile: string;
  /** Settles when the Firebase CLI has exited, for whatever reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

function buildClientEnvironment(ports: EmulatorPorts): Record<string, string> {
  return {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    METADATA_SERVER_DETECTION: CLI_ENVIRONMENT.METADATA_SERVER_DETECTION,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
    EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
    EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
  };
}

function spawnFirebaseCli(projectDirectory: string, logFile: string): ChildProcess {
  const logDescriptor = openSync(logFile, 'w');
  return spawn(
    requireExecutable('firebase'),
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', EMULATOR_PROJECT_ID],
    {
      cwd: projectDirectory,
      // Not a pipe: the CLI still logs its shutdown after this process has exited.
      stdio: ['ignore', logDescriptor, logDescriptor],
      // The hub's locator file in TMPDIR is keyed by project id, which concurrent runs share.
      env: { ...process.env, ...CLI_ENVIRONMENT, TMPDIR: createTemporaryDirectory() },
      // A second signal makes the CLI abandon its Java process, so Ctrl-C must not reach it.
      detached: true,
    },
  );
}

async function waitUntilReady(cli: ChildProcess, logFile: string): Promise<void> {
  const readLog = (): string => readFileSync(logFile, 'utf8');
  const isReady = await waitUntil(
    () => readLog().includes(READY_MESSAGE),
    () => cli.exitCode !== null || readLog().includes(LOAD_FAILURE_MESSAGE),
  );
  if (isReady) return;
  const [cause = 'no error logged'] = /\w*Error:.*/.exec(readLog()) ?? [];
  throw new CommandError(`The emulators failed to start (${cause}): see ${logFile}`);
}

/**
 * Builds dev/functions.ts and starts the Auth, Firestore and Functions emulators. Their output goes
 * to build/<logName>-emulators.log. They stop on `stop`, or else when this process exits.
 */
export async function startEmulators(
  logName: string,
  settings: EmulatorSettings,
): Promise<Emulators> {
  requireExecutable('java');
  // Inside the repository, so that the bundle resolves its external packages from node_modules.
  const projectDirectory = createTemporaryDirectory(BUILD_DIRECTORY);
  await writeEmulatorProject(projectDirectory, settings);

  const logFile = path.join(BUILD_DIRECTORY, `${logName}-emulators.log`);
  const cli = spawnFirebaseCli(projectDirectory, logFile);
  console.log(`Starting the emulators (log: ${path.relative('', logFile)})`);
  const exited = once(cli, 'exit');
  async function stop(): Promise<void> {
    if (!cli.killed) cli.kill('SIGINT');
    await exited;
  }
  process.prependOnceListener('exit', stop);

  await waitUntilReady(cli, logFile);
  return { environment: buildClientEnvironment(settings.ports), logFile, exited, stop };
}
