import getPort, { portNumbers } from 'get-port';
import { randomInt } from 'node:crypto';
import { CommandError } from './runCommand';

export const LOOPBACK_HOST = '127.0.0.1';

// Below the ephemeral range: an outgoing connection could take an ephemeral port
// between its selection and the moment its server listens.
const MIN_FREE_PORT = 11_000;
const MAX_FREE_PORT = 32_000;
const CANDIDATE_COUNT = 100;

/** Starts from a random port, so that concurrent commands do not select the same one. */
export function findFreePort(): Promise<number> {
  const firstPort = randomInt(MIN_FREE_PORT, MAX_FREE_PORT - CANDIDATE_COUNT);
  return getPort({
    host: LOOPBACK_HOST,
    port: portNumbers(firstPort, firstPort + CANDIDATE_COUNT),
  });
}

/** `ports` maps each server's name to its port. Throws for the first port that is busy. */
export async function assertPortsFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ host, port })) !== port) {
      throw new CommandError(
        `Port ${port} (${name}) is busy: stop the program that listens on it.`,
      );
    }
  }
}
