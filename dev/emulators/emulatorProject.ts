import { bundleFunctions } from '@prizetally/functions/scripts/bundleFunctions';
import { randomUUID } from 'node:crypto';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../paths';
import { LOOPBACK_HOST } from '../ports';
import type { EmulatorPorts } from './emulatorPorts';

const RULES_FILE = 'firestore.rules';
const FUNCTIONS_SOURCE = 'functions';

export interface EmulatorSettings {
  ports: EmulatorPorts;
  /** The address on which Auth, Firestore and Functions listen. The others stay on loopback. */
  host: string;
  smtpPort: number;
  sourceBaseUrl: string;
  sourceName: string;
}

function buildFirebaseConfig({ host, ports }: EmulatorSettings): object {
  return {
    firestore: { rules: RULES_FILE },
    functions: { source: FUNCTIONS_SOURCE },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function writeDotenvFile(file: string, variables: Record<string, string>): Promise<void> {
  const lines = Object.entries(variables).map(([name, value]) => `${name}="${value}"\n`);
  return writeFile(file, lines.join(''));
}

/** Supplies every param, so that the emulator neither prompts nor contacts Secret Manager. */
async function writeFunctionParams(directory: string, settings: EmulatorSettings): Promise<void> {
  await writeDotenvFile(path.join(directory, '.env.local'), {
    SOURCE_BASE_URL: settings.sourceBaseUrl,
    SOURCE_NAME: settings.sourceName,
    MAIL_FROM: 'PrizeTally <sign-in@prizetally.test>',
  });
  await writeDotenvFile(path.join(directory, '.secret.local'), {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${settings.smtpPort}`,
    SIGN_IN_CODE_KEY: randomUUID(),
  });
}

/** Writes a Firebase project into `directory`: firebase.json, the rules and the dev functions. */
export async function writeEmulatorProject(
  directory: string,
  settings: EmulatorSettings,
): Promise<void> {
  const outputDirectory = path.join(directory, FUNCTIONS_SOURCE);
  await bundleFunctions({
    entryPoint: path.join(ROOT_DIRECTORY, 'dev/functions.ts'),
    outputDirectory,
  });
  await writeFunctionParams(outputDirectory, settings);
  await copyFile(path.join(ROOT_DIRECTORY, RULES_FILE), path.join(directory, RULES_FILE));
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(buildFirebaseConfig(settings)),
  );
}
