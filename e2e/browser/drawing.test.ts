import { buildCheckInItem, PICKUP_STOP_ID } from '@tiedown/dev/builders';
import { createCarrier, launchChromium, openPhone } from '@tiedown/dev/testing/browser';
import { drawStroke, openAnnotationEditor } from '@tiedown/dev/testing/browser/capture';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

/** A line through the centre, in percentages of the surface. */
const DIAGONAL = [
  [20, 80],
  [40, 60],
  [60, 40],
  [80, 20],
];
const CENTRE = [0.5, 0.5];
const TOP_LEFT = [0.1, 0.1];

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function readPixel(image, [x, y]) {
  const { width, height } = await sharp(image).metadata();
  const area = { left: Math.round(x * width), top: Math.round(y * height), width: 1, height: 1 };

  return [...(await sharp(image).extract(area).ensureAlpha().raw().toBuffer())];
}

/** Matches each channel to within 50, which allows for JPEG compression. */
function matchColour(channels) {
  return channels.map((channel) => expect.closeTo(channel, -2));
}

/** Returns the bytes of the image that `locator` shows. */
async function readShownImage(locator) {
  const bytes = await locator
    .locator('img')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);

  return Buffer.from(bytes);
}

test('a drawn arrow is in the pixels that the dispatcher loads, and not in the original', async () => {
  const { driver, dispatcher, createMove } = await createCarrier();
  const { id: moveId } = await createMove();
  const { page, navigate } = await openPhone(browser, driver, { pixelRatio: 2 });
  await navigate('Exception', { moveId, type: 'damage' });
  await openAnnotationEditor(page);

  await drawStroke(page, 'Photo to draw on', DIAGONAL);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save exception' }).click();
  await page.getByText('Exception saved').waitFor();
  await page.getByText(/waiting to sync/).waitFor({ state: 'hidden' });

  const dispatcherPhone = await openPhone(browser, dispatcher);
  await dispatcherPhone.navigate('MoveReview', { moveId });
  await dispatcherPhone.page.getByRole('button', { name: /^Photo taken at/ }).click();
  await dispatcherPhone.page.getByRole('button', { name: 'Show original' }).waitFor();
  const shownImage = await readShownImage(dispatcherPhone.page.getByTestId('child-0'));

  const [photo] = (await dispatcher.getMove(moveId)).photos;
  const { data: original } = await dispatcher.api.get(`/files/${photo.id}`, {
    responseType: 'arraybuffer',
  });
  const red = matchColour([255, 45, 32, 255]);
  expect(await readPixel(shownImage, CENTRE)).toEqual(red);
  expect(await readPixel(original, CENTRE)).not.toEqual(red);
  expect(await readPixel(shownImage, TOP_LEFT)).toEqual(
    matchColour(await readPixel(original, TOP_LEFT)),
  );
});

test('a signature drawn in the dark theme is dark ink on opaque white', async () => {
  const { driver, createMove } = await createCarrier();
  const params = { moveId: (await createMove()).id, stopId: PICKUP_STOP_ID, signerRole: 'driver' };
  await driver.applyItems([buildCheckInItem(params)]);
  const { page, navigate } = await openPhone(browser, driver, { pixelRatio: 2 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await navigate('Signature', params);

  await drawStroke(page, 'Signature pad', DIAGONAL);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await navigate('Signature', params);

  const image = await readShownImage(page.getByRole('img', { name: /^Signature of/ }));
  expect(await readPixel(image, CENTRE)).toEqual(matchColour([17, 24, 28, 255]));
  expect(await readPixel(image, TOP_LEFT)).toEqual([255, 255, 255, 255]);
});
