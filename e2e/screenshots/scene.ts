import type { ApiUser } from '@tiedown/dev/api/apiUser';
import type { NetworkState } from '@tiedown/dev/fakes/createFakeNetwork';
import type { BrowserPhone, Carrier, ScreenWidth } from '@tiedown/dev/testing/browser';
import type { OrganisationSettings, Role } from '@tiedown/domain';

interface SceneContext extends BrowserPhone {
  /** The width at which the steps run. */
  width: ScreenWidth;
  /** The signed-in user, whose `pullChanges` finds the demo carrier's moves. */
  getUser: () => ApiUser;
}

export interface Scene<Data = unknown> {
  /** Unique and in kebab case, starting with the screen: `today-offline`. */
  name: string;
  /** Null for a signed-out app. */
  role: Role | null;
  /** The state from the start, so that the first pull does not succeed. */
  networkState?: NetworkState;
  /**
   * Fills the scene's own organisation, and returns what `runSteps` needs. Without it the scene
   * shows the demo carrier, which all such scenes share and therefore must not change.
   */
  createData?: (carrier: Carrier) => Data | Promise<Data>;
  /** Runs the steps at each width. By default they run once, and the screen is then resized. */
  dependsOnWidth?: boolean;
  /** The steps leave the app for a page of the server, which is captured at its full height. */
  isWebPage?: boolean;
  /** The settings of the organisation that `createData` receives. */
  settings?: Partial<OrganisationSettings>;
  /** Brings the app to the state to capture, and waits until that is on screen. */
  runSteps?(context: SceneContext, data: Data): Promise<unknown>;
}

/** One start of the app. The scene's steps run at the first of `widths`. */
export interface SceneRun {
  scene: Scene;
  widths: ScreenWidth[];
}

export function defineScene<Data>(scene: Scene<Data>): Scene {
  return scene;
}

/** Defines the scene `<base>-<suffix>`, which runs `runSteps` after the steps of `base`. */
export function extendScene(
  base: Scene,
  suffix: string,
  runSteps: (context: SceneContext) => Promise<unknown>,
): Scene {
  return {
    ...base,
    name: `${base.name}-${suffix}`,
    async runSteps(context, data) {
      await base.runSteps?.(context, data);
      await runSteps(context);
    },
  };
}
