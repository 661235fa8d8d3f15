import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // These load a hidden address bar page, which costs a second of CPU time per phone.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These use the network. Playwright disables them too, but this list replaces its own.
  'AimEnabled',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** Ends the process with a one-line error if `PATH` has no Chromium. */
export function findChromium(): string {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (executablePath) return executablePath;

  console.error(`Browser tests need Chromium: PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  process.exit(1);
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none', `--disable-features=${DISABLED_FEATURES.join()}`],
  });
}
