import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

process.once('exit', () => {
  for (const directory of directories) rmSync(directory, { recursive: true, force: true });
});

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(parentDirectory: string = tmpdir()): string {
  mkdirSync(parentDirectory, { recursive: true });
  const directory = mkdtempSync(path.join(parentDirectory, 'prizetally-'));
  directories.push(directory);
  return directory;
}
