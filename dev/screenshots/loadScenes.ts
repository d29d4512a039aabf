import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

// Synchronous, because Jest must know every test's name before it runs the first.
const requireSceneFile: (file: string) => { scenes: Scene[] } = createRequire(__filename);

/** Returns the scenes whose name or file name matches `pattern`, a regular expression. */
export function loadScenes(pattern = ''): Scene[] {
  const expression = new RegExp(pattern, 'i');
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('Scenes.ts'))
    .flatMap((fileName) => {
      const { scenes } = requireSceneFile(path.join(SCENE_DIRECTORY, fileName));
      return scenes.filter(({ name }) => expression.test(name) || expression.test(fileName));
    });
}
