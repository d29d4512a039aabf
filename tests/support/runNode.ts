import { spawn } from 'node:child_process';
import { once } from 'node:events';

export const JEST_SCRIPT = require.resolve('jest/bin/jest');

/** Runs Node with this process's standard streams. Returns whether it exited with code 0. */
export async function runNode(
  nodeArguments: string[],
  environment: Record<string, string> = {},
): Promise<boolean> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  const [exitCode] = await once(child, 'exit');
  process.off('exit', killChild);
  return exitCode === 0;
}
