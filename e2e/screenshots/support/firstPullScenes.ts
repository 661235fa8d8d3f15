import type { Role } from '@tiedown/domain';

import { defineScene, type Scene } from '../scene';

/** The loading and error states of a screen that waits for the first pull. */
export function defineFirstPullScenes(
  screenName: string,
  role: Role,
  openScreen?: Scene['runSteps'],
): Scene[] {
  const scene = { role, createData: () => null, runSteps: openScreen };

  return [
    defineScene({ ...scene, name: `${screenName}-loading`, networkState: 'stalled' }),
    defineScene({ ...scene, name: `${screenName}-error`, networkState: 'failing' }),
  ];
}
