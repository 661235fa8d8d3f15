import type { BrowserPhone } from '@tiedown/dev/testing/browser';
import { pressButton, pressExactButton } from '@tiedown/dev/testing/browser/interactions';
import { MAX_PHOTO_COUNT } from '@tiedown/domain';
import type { Page } from 'playwright-core';

export function waitForStorageFullToast(page: Page): Promise<void> {
  return page.getByText('so nothing was saved').waitFor();
}

export async function saveWithStalledStorage({ page, setStorageState }: BrowserPhone) {
  await setStorageState('stalled');
  await pressButton(page, /^Save/);
  await page.locator('[aria-busy="true"]').filter({ hasText: 'Save' }).waitFor();
}

export async function saveWithFullStorage({ page, setStorageState }: BrowserPhone) {
  await setStorageState('full');
  await pressButton(page, /^Save/);
  await page.getByText('This phone is out of space').waitFor();
}

export async function saveInvalidForm({ page }: BrowserPhone) {
  await pressButton(page, /^Save/);
  await page.getByText('Check the marked fields').waitFor();
}

export async function openDeniedCamera({ page, setPermission }: BrowserPhone) {
  await setPermission('camera', 'denied');
  await pressButton(page, 'Add photo');
  await page.getByText('Open Settings').waitFor();
}

/** The camera closes by itself at the limit. */
export async function takePhotosUpToLimit({ page }: BrowserPhone) {
  await pressButton(page, 'Add photo');
  for (let photoCount = 0; photoCount < MAX_PHOTO_COUNT; photoCount += 1) {
    await pressExactButton(page, 'Take photo');
  }
  await page
    .getByRole('button', { name: /^Photo taken at/ })
    .last()
    .scrollIntoViewIfNeeded();
}
