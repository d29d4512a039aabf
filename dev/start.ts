import { program } from 'commander';
import { networkInterfaces } from 'node:os';
import { seedTestLogins } from './backEnd/seedTestLogins';
import { startBackEnd } from './backEnd/startBackEnd';
import { DEFAULT_EMULATOR_PORTS } from './emulators/emulatorPorts';
import { startExpoServer } from './expoServer';
import { assertPortsFree, LOOPBACK_HOST } from './ports';
import { CommandError, runCommand } from './runCommand';
import type { InboxMessage } from './smtpInbox';
import { TEST_ACCOUNTS } from './testAccounts';

const ALL_INTERFACES_HOST = '0.0.0.0';
const EXPO_PORTS = { phone: 8081, preview: 8082 };

function printSignInCode({ recipients, signInCode }: InboxMessage): void {
  console.log(`Sign-in code for ${recipients.join(', ')}: ${signInCode}`);
}

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function printAddresses(previewUrl: string, isLan: boolean): void {
  const { auth, firestore, functions } = DEFAULT_EMULATOR_PORTS;
  const phoneHosts = isLan ? listLanAddresses() : [LOOPBACK_HOST];
  const phoneUrls = phoneHosts.map((host) => `exp://${host}:${EXPO_PORTS.phone}`);
  const phoneNote = isLan
    ? 'anyone on this network can reach the emulators'
    : 'a physical phone needs "npm run dev -- --lan"';
  console.log(`
PrizeTally is running. Ctrl-C stops everything.

  Browser preview  ${previewUrl}
  Expo Go          ${phoneUrls.join(' or ')} (${phoneNote})
  Emulator ports   Auth ${auth}, Firestore ${firestore}, Functions ${functions}
  Test logins      ${TEST_ACCOUNTS.map(({ label }) => label).join(', ')} (on the sign-in screen)
  Email sign-in    Use any address. Its code is printed here.
`);
}

runCommand(async () => {
  const { source, lan: isLan } = program
    .name('npm run dev --')
    .option('--source <directory>', `a directory of the state's files, or "live" for its site`)
    .option('--lan', 'open Expo, Auth, Firestore and Functions to the local network', false)
    .parse()
    .opts<{ source?: string; lan: boolean }>();
  const host = isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

  await assertPortsFree(host, { ...DEFAULT_EMULATOR_PORTS, ...EXPO_PORTS });
  const { emulators } = await startBackEnd({
    logName: 'dev',
    sourceOption: source,
    host,
    ports: DEFAULT_EMULATOR_PORTS,
    onMessage: printSignInCode,
  });
  await seedTestLogins();
  const [phone, preview] = await Promise.all([
    startExpoServer({ entryPoint: 'phone', port: EXPO_PORTS.phone, isLan, output: 'terminal' }),
    startExpoServer({ entryPoint: 'preview', port: EXPO_PORTS.preview, output: process.stdout }),
  ]);
  printAddresses(preview.url, isLan);

  const emulatorFailure = emulators.exited.then(() => {
    throw new CommandError(`The emulators stopped: see ${emulators.logFile}`);
  });
  // In a terminal, Ctrl-C reaches only the phone's Expo server, which owns the keyboard.
  await Promise.race([phone.exited, preview.exited, emulatorFailure]);
  await Promise.all([phone.stop(), preview.stop(), emulators.stop()]);
  return 0;
});
