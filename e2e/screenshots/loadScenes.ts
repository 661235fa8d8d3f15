import fs from 'node:fs/promises';

import type { Scene } from './scene';

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);

/** Reads the default export of each file in scenes/. A broken file fails the run but no other scene. */
export async function loadScenes(): Promise<Scene[]> {
  const fileNames = await fs.readdir(SCENES_DIRECTORY);
  const scenes: Scene[] = [];

  for (const fileName of fileNames.filter((name) => name.endsWith('.ts'))) {
    try {
      const module = (await import(new URL(fileName, SCENES_DIRECTORY).href)) as {
        default: Scene[];
      };
      scenes.push(...module.default);
    } catch (error) {
      console.error(`scenes/${fileName} did not load: ${String(error)}`);
      process.exitCode = 1;
    }
  }

  return scenes;
}
