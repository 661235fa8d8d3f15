import {
  ACCORD,
  buildCapturedPhoto,
  buildCheckInItem,
  buildReportItem,
  buildScanItem,
  buildServiceRecordItem,
  buildSignatureItem,
  buildVisitItems,
  DALLAS_PICKUP,
  DROPOFF_STOP_ID,
  ODYSSEY,
  PICKUP_STOP_ID,
  VEHICLE_ID,
} from '@tiedown/dev/builders';
import { drawPhoto } from '@tiedown/dev/photos/drawPhoto';
import { renderJpeg, SIGNATURE_SVG } from '@tiedown/dev/seed/images';
import type { BrowserPhone, Carrier } from '@tiedown/dev/testing/browser';
import {
  drawSignature,
  drawStroke,
  openAnnotationEditor,
} from '@tiedown/dev/testing/browser/capture';
import { GUIDED_PHOTO_ANGLES, MAX_PHOTO_COUNT } from '@tiedown/domain';
import type { Page } from 'playwright-core';

import { defineScene } from '../scene';

const HOOD_SCRATCH = { zone: 'hood', type: 'scratch', severity: 'minor' } as const;
const DOOR_DENT = { zone: 'left_rear_door', type: 'dent', note: 'Below the handle' } as const;

type Dropoff = Awaited<ReturnType<typeof createDropoff>>;

/** Checks the driver in at the drop-off of two inspected cars, one of which has a new dent. */
async function createDropoff({ createMove, driver }: Carrier) {
  const move = await createMove({ vehicles: [ACCORD, ODYSSEY] });
  const key = { moveId: move.id, stopId: DROPOFF_STOP_ID, vehicleId: VEHICLE_ID };
  const photos = GUIDED_PHOTO_ANGLES.map((angle) =>
    buildCapturedPhoto({ angle, lat: DALLAS_PICKUP.lat, lon: DALLAS_PICKUP.lon }),
  );
  const photoIds = photos.map(({ id }) => id);
  const pickupDetails = {
    marks: [HOOD_SCRATCH],
    photos,
    photoIds,
    meterReading: 84211,
    meterUnit: 'mi' as const,
    fuelPct: 25,
  };

  await driver.applyItems([
    ...buildVisitItems(move, PICKUP_STOP_ID).map((item) =>
      item.entity === 'condition_report' && item.payload.vehicleId === VEHICLE_ID
        ? buildReportItem({ ...item.payload, ...pickupDetails })
        : item,
    ),
    buildCheckInItem(key),
    buildScanItem(key),
    buildReportItem({ ...key, marks: [HOOD_SCRATCH, DOOR_DENT] }),
    buildReportItem({ ...key, vehicleId: ODYSSEY.id }),
    buildServiceRecordItem({ ...key, confirmed: true }),
  ]);
  for (const { id, angle } of photos) {
    await driver.uploadFile({
      id,
      moveId: move.id,
      content: await renderJpeg(drawPhoto(angle ?? 'front')),
    });
  }

  return { key, photoIds, driver };
}

function defineDropoffScene(
  name: string,
  route: 'Condition' | 'Signature' | 'Exception' | 'ServiceRecord',
  runSteps?: (phone: BrowserPhone, dropoff: Dropoff) => Promise<unknown>,
) {
  return defineScene({
    name,
    role: 'driver',
    createData: createDropoff,
    async runSteps(phone, dropoff) {
      await phone.navigate(route, dropoff.key);
      await runSteps?.(phone, dropoff);
    },
  });
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

async function takeGuidedPhotos(page: Page) {
  await pressButton(page, 'Add photo: Front');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Take photo');
  await page.getByText('2 of 20 photos').waitFor();
}

async function annotatePhoto({ page, setPhotoSubject }: BrowserPhone) {
  await setPhotoSubject('left');
  await openAnnotationEditor(page);
  await drawStroke(page, 'Photo to draw on', [
    [30, 88],
    [40, 78],
    [50, 68],
  ]);
  await chooseOption(page, 'Yellow');
  await chooseOption(page, 'Circle');
  await drawStroke(page, 'Photo to draw on', [
    [50, 50],
    [58, 60],
    [66, 68],
  ]);
  await chooseOption(page, 'Text');
  await drawStroke(page, 'Photo to draw on', [[55, 85]]);
  await page.getByLabel('Text on the photo').fill('New dent');
  await pressButton(page, 'Finish text');
}

export default [
  ...(['car', 'truck', 'boat', 'aircraft', 'other'] as const).map((vehicleClass) =>
    defineScene({
      name: `condition-${vehicleClass}`,
      role: 'driver',
      createData: ({ createMove }) =>
        createMove({ vehicles: [{ ...ACCORD, class: vehicleClass, make: null, model: null }] }),
      runSteps: ({ navigate }, move) =>
        navigate('Condition', { moveId: move.id, stopId: PICKUP_STOP_ID, vehicleId: VEHICLE_ID }),
    }),
  ),
  defineDropoffScene('condition-dropoff', 'Condition', async ({ page }) => {
    await pressButton(page, /^Zones/);
    await pressButton(page, 'Windshield');
    await pressButton(page, 'Crack');
    await page.getByText('Type of damage').waitFor({ state: 'hidden' });
  }),
  defineDropoffScene('condition-new-mark', 'Condition', async ({ page }) => {
    await page.getByRole('img', { name: /^Vehicle diagram/ }).click();
    await chooseOption(page, 'Minor');
  }),
  defineDropoffScene('condition-zone-list', 'Condition', async ({ page }) => {
    await pressButton(page, /^Zones/);
    await page.getByText('Front bumper').hover();
  }),
  defineDropoffScene('condition-edit-mark', 'Condition', ({ page }) => pressButton(page, /^Dent/)),
  defineDropoffScene('condition-camera', 'Condition', ({ page }) => takeGuidedPhotos(page)),
  defineDropoffScene('condition-camera-denied', 'Condition', async ({ page, setPermission }) => {
    await setPermission('camera', 'denied');
    await pressButton(page, 'Add photo: Front');
  }),
  defineDropoffScene(
    'condition-restored-draft',
    'Condition',
    async ({ page, navigate, goBack }, { key }) => {
      await page.getByLabel('Odometer').fill('8,421');
      await chooseOption(page, '¼');
      await takeGuidedPhotos(page);
      await pressButton(page, 'Done');
      await goBack();
      await navigate('Condition', key);
      await page.getByLabel('Notes').scrollIntoViewIfNeeded();
    },
  ),
  defineDropoffScene('condition-long', 'Condition', async ({ page }) => {
    await pressButton(page, 'Add photo: Front');
    for (let count = 0; count < MAX_PHOTO_COUNT; count += 1) await pressButton(page, 'Take photo');
    await pressButton(page, 'Done');
    await page
      .getByRole('button', { name: /^Photo taken at/ })
      .last()
      .scrollIntoViewIfNeeded();
  }),
  defineDropoffScene('condition-locked', 'Condition', ({ navigate }, { key }) =>
    navigate('Condition', { ...key, stopId: PICKUP_STOP_ID }),
  ),
  defineDropoffScene(
    'condition-uploading',
    'Condition',
    async ({ page, navigate, syncNow }, { key, driver }) => {
      const photos = GUIDED_PHOTO_ANGLES.map((angle) => buildCapturedPhoto({ angle }));
      const otherKey = { ...key, vehicleId: ODYSSEY.id };
      await driver.applyItems([
        buildReportItem({ ...otherKey, photos, photoIds: photos.map(({ id }) => id) }),
      ]);
      await syncNow();
      await navigate('Condition', otherKey);
      await page.getByText('Uploading').first().waitFor();

      for (const { id } of photos.slice(0, 1)) {
        await driver.uploadFile({ ...key, id, content: await renderJpeg(drawPhoto('front')) });
      }
      await page
        .getByRole('button', { name: /: Front$/ })
        .locator('img')
        .waitFor();
    },
  ),
  {
    dependsOnWidth: true,
    ...defineDropoffScene(
      'photo-viewer-zoomed',
      'Condition',
      async ({ page, navigate }, { key, photoIds }) => {
        await navigate('PhotoViewer', { moveId: key.moveId, photoIds, index: 1 });
        await page.getByTestId('child-1').locator('img').dblclick({ force: true });
      },
    ),
  },
  defineDropoffScene('photo-viewer', 'Condition', async ({ page, navigate }, { key, photoIds }) => {
    await navigate('PhotoViewer', { moveId: key.moveId, photoIds, index: 0 });
    await pressButton(page, 'Next photo');
    await page.getByRole('heading', { name: 'Left' }).waitFor();
  }),

  defineDropoffScene('signature-empty', 'Signature'),
  defineDropoffScene('signature', 'Signature', async ({ page }) => {
    await page.getByLabel('Signer name').fill('Dana Whitfield');
    await drawSignature(page);
  }),
  defineDropoffScene('signature-signed', 'Signature', async ({ page }, { key, driver }) => {
    const item = buildSignatureItem(key);
    await driver.uploadFile({
      ...key,
      id: item.payload.imageFileId,
      content: await renderJpeg(SIGNATURE_SVG),
    });
    await driver.applyItems([item]);
    await page
      .getByRole('img', { name: /^Signature of/ })
      .locator('img')
      .waitFor();
    await pressButton(page, /no new damage/);
  }),
  defineScene({
    name: 'signature-uninspected',
    role: 'driver',
    createData: ({ createMove }) => createMove(),
    runSteps: ({ navigate }, move) =>
      navigate('Signature', { moveId: move.id, stopId: PICKUP_STOP_ID }),
  }),

  defineDropoffScene('exception', 'Exception', async (phone) => {
    await chooseOption(phone.page, 'Damage');
    await phone.page
      .getByLabel('Description')
      .fill('A strap hook caught the left rear door while unloading.');
    await annotatePhoto(phone);
    await pressButton(phone.page, 'Done');
    await phone.page.getByRole('button', { name: 'Save exception' }).waitFor();
  }),
  defineDropoffScene('exception-annotation', 'Exception', annotatePhoto),
  defineDropoffScene('exception-customer-unavailable', 'Exception', async ({ page }) => {
    await chooseOption(page, 'Customer unavailable');
    await pressButton(page, 'Save exception');
  }),
  defineDropoffScene('exception-delivery-refused', 'Exception', async ({ page }) => {
    await page.getByRole('switch', { name: 'Delivery refused' }).click();
    await pressButton(page, 'Save exception');
    await page.getByRole('button', { name: 'Report delivery refused' }).hover();
  }),

  defineDropoffScene('service-record-invalid', 'ServiceRecord', ({ page }) =>
    pressButton(page, 'Save service record'),
  ),
  defineDropoffScene('service-record', 'ServiceRecord', async ({ page }) => {
    await page.getByLabel('Description').fill('Charged the battery and topped up the tyres.');
    await page.getByRole('switch', { name: 'Confirmed completed' }).click();
  }),
];
