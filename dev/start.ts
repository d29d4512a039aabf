import { program } from 'commander';
import { seedTestLogins } from './backEnd/seedTestLogins';
import { startBackEnd } from './backEnd/startBackEnd';
import { DEFAULT_EMULATOR_PORTS } from './emulators/emulatorPorts';
import { startExpoServer } from './expoServer';
import { assertPortsFree, LOOPBACK_HOST } from './ports';
import { printAddresses } from './printAddresses';
import { CommandError, runCommand } from './runCommand';
import type { InboxMessage } from './smtpInbox';

const ALL_INTERFACES_HOST = '0.0.0.0';
const EXPO_PORTS = { phone: 8081, preview: 8082 };

function printSignInCode({ recipients, signInCode }: InboxMessage): void {
  console.log(`Sign-in code for ${recipients.join(', ')}: ${signInCode}`);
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
  const outputStream = process.stdout;
  const [phone, preview] = await Promise.all([
    startExpoServer({ entryPoint: 'phone', port: EXPO_PORTS.phone, isLan, outputStream }),
    startExpoServer({ entryPoint: 'preview', port: EXPO_PORTS.preview, outputStream }),
  ]);
  printAddresses({ previewUrl: preview.url, phonePort: EXPO_PORTS.phone, isLan });

  const failureMessage = await Promise.race([
    emulators.exited.then(() => `The emulators stopped: see ${emulators.logFile}`),
    phone.exited.then(() => 'Expo stopped for dev/phone.'),
    preview.exited.then(() => 'Expo stopped for dev/preview.'),
  ]);
  throw new CommandError(failureMessage);
});
