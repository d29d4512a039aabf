import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `operation` with an empty directory, and deletes the directory afterward. */
export async function withTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'prizetally-test-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
