import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { EXPO_ENVIRONMENT } from '../../dev/expoServer';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { CommandError, runCommand } from '../../dev/runCommand';
import { createTemporaryDirectory } from '../../dev/temporaryDirectory';
import { runNode } from '../support/runNode';

const PLATFORMS = ['ios', 'android'];
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const FUNCTIONS_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/build');
const DEVELOPMENT_MODULE_PATTERN = /^(dev|tests|benchmarks)\//;
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

async function exportApp(): Promise<void> {
  const isSuccess = await runNode(
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      '--source-maps',
      APP_DIRECTORY,
    ],
    {
      ...EXPO_ENVIRONMENT,
      ...parseEnv(readFileSync(path.join(APP_DIRECTORY, '.env.example'), 'utf8')),
      // Metro caches inlined settings in TMPDIR, where a real build would reuse the placeholders.
      TMPDIR: createTemporaryDirectory(),
    },
  );
  if (!isSuccess) throw new CommandError('"expo export" of mobile/ failed.');
}

function readSources(sourceMapFile: string): string[] {
  return JSON.parse(readFileSync(sourceMapFile, 'utf8')).sources;
}

function listAppModules(platform: string): string[] {
  const bundleDirectory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => readSources(path.join(bundleDirectory, name)))
    .map((source) => source.replace(/^\//, ''));
}

function listFunctionsModules(): string[] {
  return readSources(path.join(FUNCTIONS_BUILD_DIRECTORY, 'index.js.map')).map((source) =>
    path.relative(ROOT_DIRECTORY, path.resolve(FUNCTIONS_BUILD_DIRECTORY, source)),
  );
}

/** `entryPoint` and `modules` are relative to the repository's root. */
function checkBundle(name: string, entryPoint: string, modules: string[]): void {
  if (!modules.includes(entryPoint)) {
    throw new CommandError(`The ${name} source map does not list its entry point, ${entryPoint}.`);
  }
  const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE_PATTERN.test(module));
  if (developmentModules.length > 0) {
    throw new CommandError(`The ${name} bundle contains ${developmentModules.join(', ')}.`);
  }
  console.log(`${name}: ${modules.length} modules, none from dev/, tests/ or benchmarks/`);
}

runCommand(async () => {
  checkBundle('functions', 'functions/src/index.ts', listFunctionsModules());
  await exportApp();
  for (const platform of PLATFORMS)
    checkBundle(platform, 'mobile/index.tsx', listAppModules(platform));
  return 0;
});
