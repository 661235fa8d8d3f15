import type { Point } from '@tiedown/domain';
import type { Page } from 'playwright-core';

const SIGNATURE_POINTS: Point[] = [
  [10, 75],
  [18, 35],
  [25, 22],
  [25, 50],
  [22, 78],
  [33, 50],
  [36, 70],
  [45, 52],
  [49, 70],
  [58, 58],
  [65, 25],
  [62, 68],
  [72, 62],
  [90, 48],
];

/** Drags over the drawing surface with `label`. Points are percentages of its size. */
export async function drawStroke(page: Page, label: string, points: Point[]): Promise<void> {
  const surface = page.getByRole('img', { name: label });
  await surface.scrollIntoViewIfNeeded();
  const box = await surface.boundingBox();
  if (!box) throw new Error(`the surface with label "${label}" is not visible`);

  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + (box.width * x) / 100, box.y + (box.height * y) / 100);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export function drawSignature(page: Page): Promise<void> {
  return drawStroke(page, 'Signature pad', SIGNATURE_POINTS);
}

/** Takes one photo on the Exception form, and opens it in the annotation editor. */
export async function openAnnotationEditor(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Photo taken at/ }).click();
}
