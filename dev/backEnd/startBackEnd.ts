import { getErrorMessage } from '@prizetally/functions/src/import/importErrors';
import type { EmulatorPorts } from '../emulators/emulatorPorts';
import { startEmulators, type Emulators } from '../emulators/startEmulators';
import { findFreePort } from '../ports';
import { CommandError } from '../runCommand';
import { startSmtpInbox, type InboxMessage, type SmtpInbox } from '../smtpInbox';
import { importDataSource, openDataSource } from './dataSource';

interface BackEndOptions {
  logName: string;
  /** The value of --source. */
  sourceOption: string | undefined;
  host: string;
  ports: EmulatorPorts;
  onMessage?: (message: InboxMessage) => void;
}

interface BackEnd {
  emulators: Emulators;
  inbox: SmtpInbox;
}

/**
 * Starts the source site, the SMTP inbox and the emulators, and imports the game data.
 * Adds the emulators' addresses to process.env, for the Admin SDK and for child processes.
 */
export async function startBackEnd({
  logName,
  sourceOption,
  host,
  ports,
  onMessage,
}: BackEndOptions): Promise<BackEnd> {
  const source = await openDataSource(sourceOption);
  const smtpPort = await findFreePort();
  const inbox = await startSmtpInbox({ port: smtpPort, onMessage });
  const emulators = await startEmulators(logName, {
    host,
    ports,
    smtpPort,
    sourceBaseUrl: source.baseUrl,
    sourceName: source.name,
  });
  Object.assign(process.env, emulators.environment);

  console.log(`Importing "${source.name}" from ${source.baseUrl}`);
  await importDataSource(source).catch((error: unknown) => {
    throw new CommandError(`The import failed: ${getErrorMessage(error)}`);
  });
  return { emulators, inbox };
}
