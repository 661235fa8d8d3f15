import type { Page } from 'playwright-core';

/** Drags the Depart control to its end. */
export async function dragDepartThumb(page: Page): Promise<void> {
  const rail = await page
    .getByRole('button', { name: 'Depart', exact: true, disabled: false })
    .boundingBox();
  if (!rail) throw new Error('The Depart control has no bounding box');

  await page.getByTestId('SwipeThumb').hover();
  await page.mouse.down();
  await page.mouse.move(rail.x + rail.width, rail.y + rail.height / 2, { steps: 4 });
  await page.mouse.up();
}

/** Departs, and waits for the confirmation. */
export async function swipeToDepart(page: Page): Promise<void> {
  await dragDepartThumb(page);
  await page.getByRole('button', { name: 'Close' }).waitFor();
}
