import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import functionsPackage from '../package.json';
import { updateAskModels } from './updateAskModels';

const DEPLOYED_NODE_VERSION = '22';
/** The emulator runs the bundle on the local Node, which may be older than the deployed one. */
const SYNTAX_TARGET = 'node20';
/** The Functions runtime loads these packages itself, so the bundle must share its copies. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

interface BundleOptions {
  entryPoint: string;
  outputDirectory: string;
}

/** Writes a deployable package: index.js, its source map and a package.json. */
export async function bundleFunctions({
  entryPoint,
  outputDirectory,
}: BundleOptions): Promise<void> {
  await updateAskModels();
  await build({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: SYNTAX_TARGET,
    external: [...EXTERNAL_PACKAGES],
    sourcemap: true,
  });
  const manifest = {
    name: 'prizetally-functions',
    private: true,
    main: 'index.js',
    engines: { node: DEPLOYED_NODE_VERSION },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, functionsPackage.dependencies[name]]),
    ),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
