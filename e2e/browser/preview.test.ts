import { createCarrier, launchChromium, openPhone } from '@tiedown/dev/testing/browser';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import { beforeAll, expect, test } from 'vitest';

let browser;

beforeAll(async () => {
  browser = await launchChromium();

  return () => browser.close();
});

test('keeps the user signed in when the preview reloads', async () => {
  const { driver } = await createCarrier();
  const { page, errors, loadApp } = await openPhone(browser, driver);

  await loadApp();

  await page.getByRole('tab', { name: 'Today' }).waitFor();
  expect(errors).toEqual([]);
});

test("collects the app's console errors", async () => {
  const { page, errors } = await openPhone(browser, null);

  await page.evaluate('window.phone.services.reportError("disk is full")');

  await expect.poll(() => errors).toEqual(['disk is full']);
});

// The sheet library's Jest mock has no portal, so this runs on the real library.
test('hides a screen from screen readers for as long as a sheet is open', async () => {
  const { driver } = await createCarrier();
  const { page } = await openPhone(browser, driver);
  const moreTab = page.getByRole('tab', { name: 'More' });
  await moreTab.click();

  await pressButton(page, 'Sign out');
  await expect.poll(() => moreTab.count()).toBe(0);

  await pressButton(page, 'Cancel');
  await expect.poll(() => moreTab.count()).toBe(1);
});
