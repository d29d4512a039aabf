import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { CommandError, runCommand } from '../../dev/runCommand';
import { createTemporaryDirectory } from '../../dev/temporaryDirectory';
import { JEST_SCRIPT, runNode } from './runNode';
import { startTestEmulators } from './startTestEmulators';

const EMULATOR_TEST_DIRECTORY = path.join(ROOT_DIRECTORY, 'tests', path.sep);
const JEST_COMMAND = [JEST_SCRIPT, ...process.argv.slice(2)];

interface TestCounts {
  passed: number;
  failed: number;
  skipped: number;
}

function listTestFiles(): string[] {
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    [...JEST_COMMAND, '--listTests', '--json'],
    { encoding: 'utf8' },
  );
  if (status !== 0) throw new CommandError(stderr);
  return JSON.parse(stdout);
}

function isEmulatorTest(testFile: string): boolean {
  return testFile.startsWith(EMULATOR_TEST_DIRECTORY);
}

/** A file that fails to load, or a Jest process that crashes, counts as one failure. */
async function runJest(
  options: string[],
  environment?: Record<string, string>,
): Promise<TestCounts> {
  const outputFile = path.join(createTemporaryDirectory(), 'results.json');
  const isSuccess = await runNode(
    [...JEST_COMMAND, ...options, '--json', `--outputFile=${outputFile}`],
    environment,
  );
  if (!existsSync(outputFile)) return { passed: 0, failed: 1, skipped: 0 };
  const results = JSON.parse(readFileSync(outputFile, 'utf8'));
  return {
    passed: results.numPassedTests,
    failed: Math.max(results.numFailedTests + results.numRuntimeErrorTestSuites, isSuccess ? 0 : 1),
    skipped: results.numPendingTests,
  };
}

function runUnitTests(): Promise<TestCounts> {
  return runJest(['--testPathIgnorePatterns=<rootDir>/tests/']);
}

/** The files share one database, so they run serially. */
async function runEmulatorTests(): Promise<TestCounts> {
  const emulators = await startTestEmulators('test');
  const counts = await runJest(
    ['--testPathIgnorePatterns=<rootDir>/(?!tests/)', '--maxWorkers=1'],
    emulators.environment,
  );
  await emulators.stop();
  return counts;
}

function formatSummary(runs: TestCounts[]): string {
  const sumCounts = (key: keyof TestCounts) => runs.reduce((sum, counts) => sum + counts[key], 0);
  const summary = `${sumCounts('passed')} passed, ${sumCounts('failed')} failed`;
  return sumCounts('skipped') > 0 ? `${summary}, ${sumCounts('skipped')} skipped` : summary;
}

runCommand(async () => {
  const testFiles = listTestFiles();
  if (testFiles.length === 0) {
    throw new CommandError(`No test file matches "${process.argv.slice(2).join(' ')}".`);
  }
  const runs: TestCounts[] = [];
  if (!testFiles.every(isEmulatorTest)) runs.push(await runUnitTests());
  if (testFiles.some(isEmulatorTest)) runs.push(await runEmulatorTests());
  console.log(formatSummary(runs));
  return runs.some(({ failed }) => failed > 0) ? 1 : 0;
});
