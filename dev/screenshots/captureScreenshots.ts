import { Option, program } from 'commander';
import path from 'node:path';
import type { ViewportSize } from 'playwright-core';
import { startBackEnd } from '../backEnd/startBackEnd';
import { findFreeEmulatorPorts } from '../emulators/emulatorPorts';
import { ROOT_DIRECTORY } from '../paths';
import { LOOPBACK_HOST } from '../ports';
import { CommandError, runCommand } from '../runCommand';
import { loadScenes } from './loadScenes';
import type { Scene } from './scene';
import { startSceneRunner, VIEWPORTS, type SceneRunner } from './sceneRunner';

/** Playwright can finish CSS animations, but not those that React Native drives from JavaScript. */
const ANIMATION_DURATION_MS = 600;
const WIDTH_CHOICES = VIEWPORTS.map(({ width }) => String(width));

interface Screenshot {
  scene: Scene;
  viewport: ViewportSize;
  isDark: boolean;
}

/** Prints the file's name and the scene's errors. Returns the count of errors. */
async function captureScreenshot(
  runner: SceneRunner,
  { scene, viewport, isDark }: Screenshot,
): Promise<number> {
  const file = `screenshots/${scene.name}${isDark ? '-dark' : ''}-${viewport.width}x${viewport.height}.png`;
  const colorScheme = isDark ? 'dark' : 'light';
  const errors = await runner.runScene(scene, { viewport, colorScheme }, async (page) => {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(ROOT_DIRECTORY, file), animations: 'disabled' });
  });
  console.log(file);
  errors.forEach((message) => console.error(`  ERROR ${message}`));
  return errors.length;
}

runCommand(async () => {
  const {
    source,
    width,
    dark: isDark,
  } = program
    .name('npm run screenshots --')
    .argument('[pattern]', 'a regular expression for the names of scenes or of their files')
    .option('--source <directory>', "a directory of the state's files")
    .option('--dark', 'use the dark color scheme', false)
    .addOption(new Option('--width <pixels>', 'capture one size only').choices(WIDTH_CHOICES))
    .parse()
    .opts<{ source?: string; width?: string; dark: boolean }>();
  const [pattern = ''] = program.args;
  const viewports = VIEWPORTS.filter((viewport) => !width || viewport.width === Number(width));
  const scenes = loadScenes(pattern);
  if (scenes.length === 0) throw new CommandError(`No scene matches "${pattern}".`);

  const { emulators, inbox } = await startBackEnd({
    logName: 'screenshots',
    sourceOption: source,
    host: LOOPBACK_HOST,
    ports: await findFreeEmulatorPorts(),
  });
  const runner = await startSceneRunner(inbox);
  let errorCount = 0;
  for (const scene of scenes) {
    for (const viewport of viewports) {
      errorCount += await captureScreenshot(runner, { scene, viewport, isDark });
    }
  }
  await Promise.all([runner.stop(), emulators.stop()]);
  return errorCount > 0 ? 1 : 0;
});
