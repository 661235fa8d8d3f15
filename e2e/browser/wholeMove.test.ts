import { allowPreviewOrigin } from '@tiedown/dev/start/allowPreviewOrigin';
import { launchChromium, openPhone } from '@tiedown/dev/testing/browser';
import { drawSignature } from '@tiedown/dev/testing/browser/capture';
import { pressButton } from '@tiedown/dev/testing/browser/interactions';
import { swipeToDepart } from '@tiedown/dev/testing/browser/swipeToDepart';
import { createTestOrganisation, startTestServer } from '@tiedown/dev/testing/server';
import { afterEach, beforeAll, expect, test } from 'vitest';

const VINS = ['1HGCM82633A004352', '5FNRL38488B411196'];
/** Most door labels carry a leading I. */
const BARCODES = [VINS[0], `I${VINS[1]}`];
/** A file is uploaded after its record, and a missing image is retried at most 20 s later. */
const IMAGE_TIMEOUT_MS = 60_000;

let server, browser;
const phones = [];

beforeAll(async () => {
  [server, browser] = await Promise.all([
    startTestServer({ configureApp: (app) => allowPreviewOrigin(app, process.env.PREVIEW_URL) }),
    launchChromium(),
  ]);

  return async () => {
    await browser.close();
    await server.close();
  };
});

// As in the app tests, an error in the console fails the test.
afterEach(() => {
  expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
});

async function signIn(user) {
  const phone = await openPhone(browser, user, { apiUrl: server.url });
  phones.push(phone);

  return phone;
}

async function pickAddress(page, label, town) {
  const searchField = page.getByLabel('Address, town or coordinates', { exact: true });

  await pressButton(page, label);
  await searchField.fill(town);
  await pressButton(page, town);
  await searchField.waitFor({ state: 'detached' });
}

async function createMove({ page }) {
  await pressButton(page, 'Create move');
  await page.getByLabel('Customer name').fill('Lakeside Auto Group');
  await pickAddress(page, 'Pick-up address', 'Dallas, TX');
  await pickAddress(page, 'Drop-off address', 'Atlanta, GA');
  for (const vin of VINS) {
    await pressButton(page, 'Add vehicle');
    await page.getByRole('textbox', { name: 'VIN', exact: true }).fill(vin);
  }
  await pressButton(page, /^Driver/);
  await pressButton(page, 'Luis Ortega');
  await pressButton(page, 'Save move');
  await page.getByText(/^TD-\d+/).waitFor();
}

/** Checks in, then scans each vehicle and saves its condition with one photo. */
async function inspectVehicles({ page, showBarcode }) {
  await pressButton(page, 'Check in');

  for (const barcode of BARCODES) {
    await pressButton(page, 'Scan next vehicle');
    await page.getByText('Point at the door label').waitFor();
    await showBarcode(barcode);
    await pressButton(page, 'Add photo: Front');
    await pressButton(page, 'Take photo');
    await pressButton(page, 'Done');
    await page.getByRole('button', { name: /Photo taken at/ }).waitFor();
    await pressButton(page, 'Save condition');
  }
}

async function startMoveOffline({ page, setNetworkState }) {
  await pressButton(page, 'Dallas, TX → Atlanta, GA');
  await setNetworkState('offline');
  await pressButton(page, 'Start move');
}

async function pickUpVehicles(phone) {
  await inspectVehicles(phone);
  await swipeToDepart(phone.page);
}

async function collectSignature({ page }) {
  await pressButton(page, 'Get customer signature');
  await page.getByLabel('Signer name').fill('Dana Whitfield');
  await drawSignature(page);
  await pressButton(page, /^Save$/);
}

async function deliverVehicles(phone) {
  await pressButton(phone.page, 'Continue to Atlanta');
  await inspectVehicles(phone);
  await collectSignature(phone);
  await swipeToDepart(phone.page);
}

async function expectLoadedImage(locator) {
  const getImageWidth = () =>
    locator.evaluate((element) => element.querySelector('img')?.naturalWidth ?? 0);

  // A browser loads an image only when it is near the viewport.
  await locator.scrollIntoViewIfNeeded();
  await expect.poll(getImageWidth, { timeout: IMAGE_TIMEOUT_MS, interval: 200 }).toBeGreaterThan(0);
}

async function expectProofOfDelivery({ page }) {
  const photos = page.getByRole('button', { name: /Photo taken at/ });

  await pressButton(page, /Dallas → Atlanta.*Completed/);

  await expectLoadedImage(page.getByRole('img', { name: 'Signature of Dana Whitfield' }));
  await expect.poll(() => photos.count()).toBe(4);
  for (const photo of await photos.all()) await expectLoadedImage(photo);
}

test('the dispatcher gets the proof of a move that was driven offline', async () => {
  const { dispatcher, driver } = await createTestOrganisation(server);
  const dispatcherPhone = await signIn(dispatcher);
  await createMove(dispatcherPhone);
  const driverPhone = await signIn(driver);

  await startMoveOffline(driverPhone);
  await pickUpVehicles(driverPhone);
  await deliverVehicles(driverPhone);
  await driverPhone.setNetworkState('online');

  await expectProofOfDelivery(dispatcherPhone);
});
