import { findFreeEmulatorPorts } from '../../dev/emulators/emulatorPorts';
import { startEmulators, type Emulators } from '../../dev/emulators/startEmulators';
import { findFreePort, LOOPBACK_HOST } from '../../dev/ports';

/**
 * Starts empty emulators on free ports. The functions send mail to SMTP_PORT and download from
 * SOURCE_SITE_PORT, where a test that needs either starts its own server.
 */
export async function startTestEmulators(logName: string): Promise<Emulators> {
  const smtpPort = await findFreePort();
  const sourceSitePort = await findFreePort();
  const emulators = await startEmulators(logName, {
    ports: await findFreeEmulatorPorts(),
    host: LOOPBACK_HOST,
    smtpPort,
    sourceBaseUrl: `http://${LOOPBACK_HOST}:${sourceSitePort}/export/sites/lottery/Games/Scratch_Offs/`,
    sourceName: 'Sample data',
  });
  const environment = {
    ...emulators.environment,
    SMTP_PORT: String(smtpPort),
    SOURCE_SITE_PORT: String(sourceSitePort),
  };
  return { ...emulators, environment };
}
