import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';

/** The reference of one of the demo carrier's moves, or a function that creates the scene's own. */
type MoveSource = string | ((carrier: Carrier) => Promise<{ id: string }>);

export type RunSteps = (phone: BrowserPhone) => Promise<unknown>;

export function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => {
      element.style.scrollMargin = '16px';
      element.scrollIntoView();
    });
}

/** Presses a button that opens the address search, and chooses `town` there. */
export async function pickTown(page: Page, buttonName: string, town: string): Promise<void> {
  await pressButton(page, buttonName);
  await page.getByLabel('Address, town or coordinates').fill(town);
  await pressButton(page, new RegExp(`^${town}`));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

function createMoveSceneFactory(screenName: 'MoveReview' | 'MoveForm') {
  return (name: string, source: MoveSource, runSteps?: RunSteps) =>
    defineScene({
      name,
      role: 'dispatcher',
      // Steps scroll or open something, which the change to a tablet's columns would undo.
      dependsOnWidth: runSteps !== undefined,
      createData: typeof source === 'string' ? undefined : source,
      async runSteps(context, createdMove) {
        const move =
          typeof source === 'string'
            ? (await context.getUser().pullChanges()).moves.find(
                ({ reference }) => reference === source,
              )
            : createdMove;
        if (!move) throw new Error(`The demo carrier has no move with reference ${String(source)}`);

        await context.navigate(screenName, { moveId: move.id });
        await runSteps?.(context);
      },
    });
}

export const defineReviewScene = createMoveSceneFactory('MoveReview');
export const defineEditScene = createMoveSceneFactory('MoveForm');
