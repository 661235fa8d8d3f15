import { readFile } from 'node:fs/promises';

import { bundlePage } from '@tiedown/dev/scripts/map/bundlePage';
import { launchChromium } from '@tiedown/dev/testing/browser/launchChromium';
import { DARK_PALETTE, LIGHT_PALETTE } from '@tiedown/domain';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { fromGeojsonVt } from 'vt-pbf';

import { listMapCommands } from '../../apps/mobile/src/map/listMapCommands';

const PAGE_URL = new URL('../../apps/mobile/assets/map.html', import.meta.url);
const PAGE_SIZE = 400;
const POLL_OPTIONS = { timeout: 30_000 };
const MARKUP = '<img src=x onerror=alert(1)>';

const DALLAS = { lat: 32.7767, lon: -96.797 };
const NEVADA_DESERT = { lat: 37.3, lon: -116.3 };
const LAKE_MICHIGAN = { lat: 43, lon: -87 };
const GULF_OF_MEXICO = { lat: 26, lon: -90 };
const TEXAS_BOUNDS = { south: 26, west: -106, north: 36, east: -94 };
const DRIVER = { ...DALLAS, id: 'marcus', name: 'Marcus Reed', initials: 'MR', tone: 'active' };

const EMPTY_SCENE = {
  palette: LIGHT_PALETTE,
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
  streetBounds: null,
  fittedPoints: [DALLAS],
  stops: [],
  route: null,
  trail: [],
  pin: null,
  drivers: [],
  selectedDriverId: null,
};

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

/** Opens the committed asset with the network blocked, and shows the scene as MapView would. */
async function openMap(overrides = {}) {
  const viewport = { width: PAGE_SIZE, height: PAGE_SIZE };
  const page = await browser.newPage({ viewport, offline: true });
  onTestFinished(() => page.close());

  const events = [];
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.exposeFunction('recordEvent', (message) => events.push(JSON.parse(message)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: recordEvent }');

  async function waitForEvent(type) {
    const findEvent = () => events.find((event) => event.type === type);
    await expect.poll(findEvent, POLL_OPTIONS).toBeDefined();
    return findEvent();
  }

  function sendCommand(command) {
    return page.evaluate((data) => globalThis.postMessage(data, '*'), JSON.stringify(command));
  }

  let scene = null;
  async function updateScene(changes) {
    const nextScene = { ...scene, ...changes };
    for (const command of listMapCommands(scene, nextScene)) await sendCommand(command);
    scene = nextScene;
  }

  await page.goto(PAGE_URL.href);
  await waitForEvent('ready');
  await updateScene({ ...EMPTY_SCENE, ...overrides });
  await waitForEvent('rendered');

  return { page, events, requestUrls, waitForEvent, sendCommand, updateScene };
}

function expectCenterColor(page, expectedColor) {
  async function readColor() {
    const clip = { x: PAGE_SIZE / 2, y: PAGE_SIZE / 2, width: 1, height: 1 };
    const pixel = await sharp(await page.screenshot({ clip }))
      .removeAlpha()
      .raw()
      .toBuffer();
    return `#${pixel.toString('hex').toUpperCase()}`;
  }

  return expect.poll(readColor, POLL_OPTIONS).toBe(expectedColor);
}

function expectTexts(locator, expectedTexts) {
  return expect.poll(() => locator.allTextContents(), POLL_OPTIONS).toEqual(expectedTexts);
}

test('the asset holds the current page (rebuild it with the build:map script)', async () => {
  const html = await readFile(PAGE_URL, 'utf8');

  expect(html.includes(await bundlePage('main.ts'))).toBe(true);
  expect(html.includes(await bundlePage('page.css'))).toBe(true);
});

test('the asset is at most 15 MB', async () => {
  expect((await readFile(PAGE_URL)).length).toBeLessThanOrEqual(15_000_000);
});

test('draws land, sea and the Great Lakes with the network blocked', async () => {
  const { page, requestUrls, updateScene } = await openMap({ fittedPoints: [LAKE_MICHIGAN] });
  await expectCenterColor(page, LIGHT_PALETTE.mapWater);

  await updateScene({ fittedPoints: [NEVADA_DESERT] });
  await expectCenterColor(page, LIGHT_PALETTE.mapLand);

  await updateScene({ fittedPoints: [GULF_OF_MEXICO] });
  await expectCenterColor(page, LIGHT_PALETTE.mapWater);
  expect(requestUrls).toEqual([PAGE_URL.href]);
});

test('its policy forbids even a request that needs no network', async () => {
  const { page } = await openMap();

  await expect(page.evaluate(() => fetch('data:,text'))).rejects.toThrow('Failed to fetch');
});

test('redraws its tiles when the theme changes', async () => {
  const { page, updateScene } = await openMap({ fittedPoints: [LAKE_MICHIGAN] });

  await updateScene({ palette: DARK_PALETTE });

  await expectCenterColor(page, DARK_PALETTE.mapWater);
});

test('centres its stop when its container is resized and the window is not', async () => {
  const { page } = await openMap({
    stops: [{ ...DALLAS, number: 1, title: 'Auction', state: 'next' }],
  });

  await page.addStyleTag({ content: '#map { width: 200px }' });

  async function getDiscCenterX() {
    const { x, width } = await page.locator('.stop .disc').boundingBox();
    return x + width / 2;
  }
  await expect.poll(getDiscCenterX, POLL_OPTIONS).toBe(100);
});

test('shows markup in the name of a stop or a driver as text', async () => {
  const { page } = await openMap({
    stops: [{ ...DALLAS, number: 1, title: MARKUP, state: 'next' }],
    drivers: [{ ...DRIVER, name: MARKUP, initials: MARKUP }],
    selectedDriverId: DRIVER.id,
  });

  await expectTexts(page.locator('.title'), [MARKUP, MARKUP]);
  expect(await page.locator('img').count()).toBe(0);
});

test('draws a stop that the next stop would cover as a dot with no number', async () => {
  const { page } = await openMap({
    stops: [
      { ...DALLAS, number: 1, title: 'Drop-off', state: 'visited' },
      { ...DALLAS, number: 2, title: 'Pick-up', state: 'next' },
    ],
  });

  await expectTexts(page.locator('.stop .disc'), ['2', '']);
});

test("moves a stop's title above its disc when a driver is below it", async () => {
  const { page } = await openMap({
    stops: [{ ...DALLAS, number: 1, title: 'Auction', state: 'next' }],
    drivers: [{ ...DRIVER, lat: DALLAS.lat - 0.04 }],
  });

  const { y, height } = await page.getByText('Auction').boundingBox();

  expect(y + height).toBeLessThan(PAGE_SIZE / 2);
});

test('hides a title that has no room on either side of its disc', async () => {
  const { page } = await openMap({
    stops: [{ ...DALLAS, number: 1, title: 'Auction', state: 'next' }],
    drivers: [
      { ...DRIVER, lat: DALLAS.lat - 0.04 },
      { ...DRIVER, id: 'ana', lat: DALLAS.lat + 0.04 },
    ],
  });

  expect(await page.getByText('Auction').isVisible()).toBe(false);
});

test("keeps the title of a stop at the map's edge in view", async () => {
  const title = 'Southeastern Exchanges';
  const { page } = await openMap({
    stops: [{ ...DALLAS, lon: DALLAS.lon + 0.25, number: 1, title, state: 'next' }],
  });

  const { x, width } = await page.getByText(title).boundingBox();

  expect(x + width).toBeLessThanOrEqual(PAGE_SIZE);
});

test('draws the travelled part of a route darker', async () => {
  const points = [-1, 1].map((offset) => ({ ...DALLAS, lon: DALLAS.lon + offset }));
  const route = { points, travelledPoints: [], isDashed: false };
  const { page, updateScene } = await openMap({ route });
  await expectCenterColor(page, LIGHT_PALETTE.accent);

  await updateScene({ route: { ...route, travelledPoints: points } });

  await expectCenterColor(page, LIGHT_PALETTE.gradientEnd);
});

test('fits its points into the part that the padding leaves', async () => {
  const { page, waitForEvent } = await openMap({
    padding: { ...EMPTY_SCENE.padding, bottom: 200 },
  });

  await page.mouse.click(200, 100);

  const { coordinates } = await waitForEvent('map_press');
  expect(coordinates).toEqual({ lat: expect.closeTo(DALLAS.lat), lon: expect.closeTo(DALLAS.lon) });
});

test('reports where the pin is dropped', async () => {
  const { page, waitForEvent } = await openMap({ pin: DALLAS });

  await page.locator('.pin').dragTo(page.locator('#map'), { targetPosition: { x: 300, y: 200 } });

  expect((await waitForEvent('map_press')).coordinates.lon).toBeGreaterThan(DALLAS.lon + 0.1);
});

test('reports a tap on a driver', async () => {
  const { page, waitForEvent } = await openMap({ drivers: [DRIVER] });

  await page.getByTitle(DRIVER.name).click();

  expect((await waitForEvent('driver_press')).driverId).toBe(DRIVER.id);
});

test('removes the marker of a driver who is no longer listed', async () => {
  const otherDriver = { ...DRIVER, id: 'ana', initials: 'AL', lon: DALLAS.lon + 0.2 };
  const { page, updateScene } = await openMap({ drivers: [DRIVER, otherDriver] });

  await updateScene({ drivers: [otherDriver] });

  await expectTexts(page.locator('.driver'), ['AL']);
});

test('clusters 10,000 drivers, except the selected one', async () => {
  const drivers = range(10_000).map((index) => ({
    ...DRIVER,
    id: String(index),
    lat: 30 + (index % 4) * 5,
    lon: -110 + (index % 5) * 7,
  }));

  const { page } = await openMap({ drivers, fittedPoints: drivers, selectedDriverId: '7' });

  const driverCounts = (await page.locator('.cluster').allTextContents()).map(Number);
  expect(driverCounts).toHaveLength(20);
  expect(sum(driverCounts)).toBe(9_999);
  expect(await page.locator('.driver.selected').count()).toBe(1);
});

test('draws the street tiles that it asks the app for', async () => {
  const { page, events, sendCommand } = await openMap({
    fittedPoints: [{ lat: 30.5, lon: -103 }],
    streetBounds: TEXAS_BOUNDS,
  });
  // Motorways so close together that they cover the tile.
  const geometry = range(0, 4_097, 8).map((y) => [0, 4_096].map((x) => [x, y]));
  const tile = fromGeojsonVt({
    edges: { features: [{ type: 2, geometry, tags: { road_class: 0 } }] },
  });

  for (const { requestId } of events.filter((event) => event.type === 'street_tile_request')) {
    await sendCommand({
      type: 'street_tile',
      requestId,
      base64: Buffer.from(tile).toString('base64'),
    });
  }

  await expectCenterColor(page, LIGHT_PALETTE.mapHighway);
});
