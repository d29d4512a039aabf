import concurrently from 'concurrently';
import path from 'node:path';
import type { Writable } from 'node:stream';
import pRetry from 'p-retry';
import { LOOPBACK_HOST } from './ports';
import { CommandError } from './runCommand';

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo writes a tsconfig.json beside each entry point; the root one covers them.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Otherwise Expo advertises itself over mDNS and downloads the DevTools desktop app.
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ExpoServerOptions {
  entryPoint: 'phone' | 'preview';
  port: number;
  /** Listens on every interface instead of loopback. */
  isLan?: boolean;
  outputStream: Writable;
}

export interface ExpoServer {
  url: string;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Resolves when the server answers. It stops on `stop`, or else when this process exits. */
export async function startExpoServer({
  entryPoint,
  port,
  isLan,
  outputStream,
}: ExpoServerOptions): Promise<ExpoServer> {
  // exec replaces the shell, so one synchronous signal stops Expo, even from an 'exit' listener.
  const command = `exec expo start --port ${port} --host ${isLan ? 'lan' : 'localhost'}`;
  const { commands, result } = concurrently(
    [{ name: entryPoint, command, env: EXPO_ENVIRONMENT }],
    {
      cwd: path.join(__dirname, entryPoint),
      kill: (pid, signal) => process.kill(pid, signal),
      outputStream,
    },
  );
  const exitController = new AbortController();
  const exited = Promise.allSettled([result]).then(() => exitController.abort());
  async function stop(): Promise<void> {
    commands.forEach((runningCommand) => runningCommand.kill());
    await exited;
  }
  process.once('exit', stop);

  const url = `http://${LOOPBACK_HOST}:${port}`;
  await pRetry(async () => (await fetch(`${url}/status`)).text(), {
    retries: START_TIMEOUT_MS / POLL_INTERVAL_MS,
    minTimeout: POLL_INTERVAL_MS,
    factor: 1,
    signal: exitController.signal,
  }).catch(() => {
    throw new CommandError(`Expo failed to start for dev/${entryPoint} on port ${port}.`);
  });
  return { url, exited, stop };
}
