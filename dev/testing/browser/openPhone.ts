import { userSchema } from '@tiedown/domain';
import type { Browser, Page } from 'playwright-core';

import type { SignedInUser } from '../../api/apiUser';
import type { NetworkState } from '../../fakes/createFakeNetwork';
import { PHONE_PATH } from '../../preview/phoneWindow';
import type { PreviewPhone } from '../../preview/startPhone';
import { getBackendUrls } from '../backend/backendClient';
import { SCREENS, type ScreenWidth } from './screens';

/** The first load waits for Metro to compile the app. */
const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = Number(process.env.WAIT_TIMEOUT_MS ?? 30_000);

/** Icons are glyphs too, but a phone does not scale them. */
const LARGE_TEXT_STYLE = `
  * { text-size-adjust: 200% !important }
  [style*='material-community'] { text-size-adjust: 100% !important }`;

type Controls = PreviewPhone['controls'];

interface PhoneOptions {
  width?: ScreenWidth;
  /** Approximates the system's 200% text size. */
  hasLargeText?: boolean;
  /** Unless it is `online`, the app starts before its first pull. */
  networkState?: NetworkState;
  pixelRatio?: number;
  /** The default is the backend that all browser tests share. */
  apiUrl?: string;
}

export type BrowserPhone = Awaited<ReturnType<typeof openPhone>>;

function bindControl<Name extends keyof Controls>(page: Page, name: Name) {
  return (...args: Parameters<Controls[Name]>) =>
    page.evaluate<undefined>(`window.phone.controls.${name}(...${JSON.stringify(args)})`);
}

async function openPage(
  browser: Browser,
  { width = '390', pixelRatio = 1, apiUrl = getBackendUrls().apiUrl }: PhoneOptions,
) {
  const { viewport, insets } = SCREENS[width];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: pixelRatio,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Metro serves no other phone while it symbolicates a stack trace.
  await devTools.send('Network.enable', { maxTotalBufferSize: 0 });
  await devTools.send('Network.setBlockedURLs', { urls: ['*/symbolicate'] });
  await page.addInitScript(`window.testApiUrl = ${JSON.stringify(apiUrl)}`);
  // Metro's sockets would reload the app when a source file changes during the run.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

  return page;
}

/** Opens the app on a new browser phone, signed in as `user` with a first pull done, or signed out. */
export async function openPhone(
  browser: Browser,
  user: SignedInUser | null,
  options: PhoneOptions = {},
) {
  const { hasLargeText, networkState = 'online' } = options;
  const page = await openPage(browser, options);

  /** Uncaught exceptions and `console.error` calls. */
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // The browser's own report of a 4xx response has no arguments.
    if (message.type() === 'error' && message.args().length > 0) errors.push(message.text());
  });

  const waitForNavigator = () => page.waitForFunction('window.phone?.navigationRef.isReady()');
  const phone = {
    page,
    errors,
    navigate: bindControl(page, 'navigate'),
    goBack: bindControl(page, 'goBack'),
    syncNow: bindControl(page, 'syncNow'),
    setNetworkState: bindControl(page, 'setNetworkState'),
    setPermission: bindControl(page, 'setPermission'),
    foregroundApp: bindControl(page, 'foregroundApp'),
    setPosition: bindControl(page, 'setPosition'),
    showBarcode: bindControl(page, 'showBarcode'),
    setPhotoSubject: bindControl(page, 'setPhotoSubject'),
    tapLastNotification: bindControl(page, 'tapLastNotification'),

    /** Keeps the databases, the files and the token, and resets the other fakes. */
    async restartApp() {
      await page.reload();
      await waitForNavigator();
    },
  };

  await page.goto(`${String(process.env.PREVIEW_URL)}${PHONE_PATH}`);
  await waitForNavigator().catch((cause: unknown) => {
    throw new Error(`The app did not start: ${errors.join('; ')}`, { cause });
  });
  if (hasLargeText) await page.addStyleTag({ content: LARGE_TEXT_STYLE });

  await phone.setNetworkState(networkState);
  if (user) await bindControl(page, 'signIn')({ token: user.token, user: userSchema.parse(user) });
  if (networkState === 'online') await phone.syncNow();
  await waitForNavigator();

  return phone;
}
