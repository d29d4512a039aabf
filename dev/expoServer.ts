import concurrently from 'concurrently';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { LOOPBACK_HOST } from './ports';
import { CommandError } from './runCommand';
import { waitUntil } from './waitUntil';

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

function isServing(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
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
  // Under Jest, NODE_ENV is "test", which Expo would keep.
  const env = { ...EXPO_ENVIRONMENT, NODE_ENV: 'development' };
  const { commands, result } = concurrently([{ name: entryPoint, command, env }], {
    cwd: path.join(__dirname, entryPoint),
    kill: (pid, signal) => process.kill(pid, signal),
    outputStream,
  });
  let hasExited = false;
  const exited = Promise.allSettled([result]).then(() => (hasExited = true));
  async function stop(): Promise<void> {
    commands.forEach((runningCommand) => runningCommand.kill());
    await exited;
  }
  process.once('exit', stop);

  const url = `http://${LOOPBACK_HOST}:${port}`;
  if (
    !(await waitUntil(
      () => isServing(url),
      () => hasExited,
    ))
  ) {
    await stop();
    throw new CommandError(`Expo failed to start for dev/${entryPoint} on port ${port}.`);
  }
  return { url, exited, stop };
}
