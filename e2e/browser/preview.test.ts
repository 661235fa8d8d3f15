import { createCarrier, launchChromium, openPhone } from '@tiedown/dev/testing/browser';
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
