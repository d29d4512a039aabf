import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(parentDirectory: string = tmpdir()): string {
  mkdirSync(parentDirectory, { recursive: true });
  const directory = mkdtempSync(path.join(parentDirectory, 'prizetally-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
