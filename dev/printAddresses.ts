import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { DEFAULT_EMULATOR_PORTS } from './emulators/emulatorPorts';
import { LOOPBACK_HOST } from './ports';
import { TEST_ACCOUNTS } from './testAccounts';

interface Addresses {
  previewUrl: string;
  phonePort: number;
  isLan: boolean;
}

function listLanHosts(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

export function printAddresses({ previewUrl, phonePort, isLan }: Addresses): void {
  const { auth, firestore, functions } = DEFAULT_EMULATOR_PORTS;
  const phoneHosts = isLan ? listLanHosts() : [LOOPBACK_HOST];
  const phoneUrls = phoneHosts.map((host) => `exp://${host}:${phonePort}`);
  const phoneNote = isLan
    ? 'anyone on this network can reach the emulators'
    : 'a physical phone needs "npm run dev -- --lan"';
  if (isLan) phoneUrls.forEach((url) => console.log(`\n${url}\n${renderUnicodeCompact(url)}`));
  console.log(`
PrizeTally is running. Ctrl-C stops everything.

  Browser preview  ${previewUrl}
  Expo Go          ${phoneUrls.join(' or ')} (${phoneNote})
  Emulator ports   Auth ${auth}, Firestore ${firestore}, Functions ${functions}
  Test logins      ${TEST_ACCOUNTS.map(({ label }) => label).join(', ')} (on the first screen)
  Email sign-in    Use any address. Its code is printed here.
`);
}
