import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { CommandError, runCommand } from '../../dev/runCommand';
import { createTemporaryDirectory } from '../../dev/temporaryDirectory';
import { JEST_SCRIPT, runNode } from './runNode';
import { startTestEmulators } from './startTestEmulators';

const JEST_COMMAND = [JEST_SCRIPT, ...process.argv.slice(2)];
const EMULATOR_PROJECTS = ['browser', 'ios', 'android', 'server'];
const UNIT_TEST_OPTIONS = ['--testPathIgnorePatterns=<rootDir>/tests/'];

interface TestCounts {
  passed: number;
  failed: number;
  skipped: number;
}

function listTestFiles(options: string[]): string[] {
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    [...JEST_COMMAND, ...options, '--listTests', '--json'],
    { encoding: 'utf8' },
  );
  if (status !== 0) throw new CommandError(stderr);
  return JSON.parse(stdout);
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

function getEmulatorTestOptions(project: string): string[] {
  const otherProjects = EMULATOR_PROJECTS.filter((name) => name !== project);
  return ['--testPathIgnorePatterns=<rootDir>/(?!tests/)', '--ignoreProjects', ...otherProjects];
}

/** Each project has its own emulators. Its files share that database, so they run serially. */
async function runEmulatorTests(project: string): Promise<TestCounts> {
  const emulators = await startTestEmulators(`test-${project}`);
  const counts = await runJest(
    [...getEmulatorTestOptions(project), '--maxWorkers=1'],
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
  const hasUnitTests = listTestFiles(UNIT_TEST_OPTIONS).length > 0;
  const projects = EMULATOR_PROJECTS.filter(
    (project) => listTestFiles(getEmulatorTestOptions(project)).length > 0,
  );
  if (!hasUnitTests && projects.length === 0) {
    throw new CommandError(`No test file matches "${process.argv.slice(2).join(' ')}".`);
  }
  const runs = hasUnitTests ? [await runJest(UNIT_TEST_OPTIONS)] : [];
  runs.push(...(await pLimit(availableParallelism()).map(projects, runEmulatorTests)));
  console.log(formatSummary(runs));
  return runs.some(({ failed }) => failed > 0) ? 1 : 0;
});
