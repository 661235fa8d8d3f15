import type { Browser } from 'playwright-core';

import { getBackendUrls } from '../backend/backendClient';
import { SCREENS, type ScreenWidth } from './screens';

/** The first load waits for Metro to compile the app. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = Number(process.env.WAIT_TIMEOUT_MS ?? 30_000);

// Chromium omits a media query's change event if the page reads `matches` before the next frame.
// With one list per query, `setTheme` can dispatch the event itself.
const SHARE_MEDIA_QUERIES_SCRIPT = `{
  const createList = matchMedia;
  const listsByQuery = {};
  window.matchMedia = (query) => (listsByQuery[query] ??= createList(query));
}`;

// With these, React's development build records each element and render for the DevTools.
const DISABLE_REACT_TRACING_SCRIPT = 'console.createTask = console.timeStamp = undefined';

export interface DeviceOptions {
  width?: ScreenWidth;
  pixelRatio?: number;
  /** The default is the backend that all browser tests share. */
  apiUrl?: string;
}

export type BrowserDevice = Awaited<ReturnType<typeof openDevice>>;

function dispatchThemeChange(): void {
  const list = matchMedia('(prefers-color-scheme: dark)');
  list.dispatchEvent(new MediaQueryListEvent('change', { matches: list.matches }));
}

/** Opens an empty page that emulates a phone's screen. */
export async function openDevice(
  browser: Browser,
  { width = '390', pixelRatio = 1, apiUrl = getBackendUrls().apiUrl }: DeviceOptions,
) {
  const page = await browser.newPage({
    deviceScaleFactor: pixelRatio,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  const devTools = await page.context().newCDPSession(page);
  // Metro serves no other phone while it symbolicates a stack trace.
  await devTools.send('Network.enable', { maxTotalBufferSize: 0 });
  await devTools.send('Network.setBlockedURLs', { urls: ['*/symbolicate'] });
  await page.addInitScript(`window.testApiUrl = ${JSON.stringify(apiUrl)}`);
  await page.addInitScript(SHARE_MEDIA_QUERIES_SCRIPT);
  await page.addInitScript(DISABLE_REACT_TRACING_SCRIPT);
  // Metro's sockets would reload the app when a source file changes during the run.
  await page.context().routeWebSocket(/\/(hot|message)$/, () => undefined);

  /** Uncaught exceptions and `console.error` calls. */
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // The browser's own report of a 4xx response has no arguments.
    if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
  });

  async function setWidth(nextWidth: ScreenWidth): Promise<void> {
    const { viewport, insets } = SCREENS[nextWidth];
    if (page.viewportSize()?.width === viewport.width) return;

    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // A bottom sheet reads the insets at the resize, and the app receives them after a transition.
    await page.waitForFunction(
      '!document.getAnimations().some((item) => item instanceof CSSTransition)',
    );
    await page.evaluate(
      'new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }))',
    );
    await page.setViewportSize(viewport);
  }

  async function setTheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(dispatchThemeChange);
  }

  await setWidth(width);

  return { page, errors, setWidth, setTheme };
}
