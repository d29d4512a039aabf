import { SAMPLE_SOURCE_NAME } from '../../dev/backEnd/sampleSourceName';
import { findFreeEmulatorPorts } from '../../dev/emulators/emulatorPorts';
import { startEmulators, type Emulators } from '../../dev/emulators/startEmulators';
import { findFreePort, LOOPBACK_HOST } from '../../dev/ports';
import { SITE_PATH } from '../../dev/sample-site/formats/siteLayout';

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
    sourceBaseUrl: `http://${LOOPBACK_HOST}:${sourceSitePort}${SITE_PATH}`,
    sourceName: SAMPLE_SOURCE_NAME,
  });
  const environment = {
    ...emulators.environment,
    SMTP_PORT: String(smtpPort),
    SOURCE_SITE_PORT: String(sourceSitePort),
  };
  return { ...emulators, environment };
}
