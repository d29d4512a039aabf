import { importDataSource, openDataSource } from '../../dev/backEnd/dataSource';
import { loadScenes } from '../../dev/screenshots/loadScenes';
import {
  PAGE_LOAD_TIMEOUT_MS,
  startSceneRunner,
  VIEWPORTS,
} from '../../dev/screenshots/sceneRunner';
import { startSmtpInbox } from '../../dev/smtpInbox';
import { resetEmulators } from '../support/emulators';

jest.setTimeout(PAGE_LOAD_TIMEOUT_MS);

let inbox;
let runner;

beforeAll(async () => {
  await resetEmulators();
  const sampleSource = await openDataSource();
  await importDataSource(sampleSource).finally(sampleSource.close);
  inbox = await startSmtpInbox({ port: Number(process.env.SMTP_PORT) });
  runner = await startSceneRunner(inbox);
});

afterAll(() => Promise.all([runner?.stop(), inbox?.stop()]));

test.each(loadScenes())('shows $name in the preview without an error', async (scene) => {
  const errors = await runner.runScene(scene, { viewport: VIEWPORTS[0] });

  expect(errors).toEqual([]);
});
