import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

// Chromium spends over a second of CPU on each new window's address bar and spare process.
const UNUSED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
];
// Our list takes the place of Playwright's, so it repeats those that keep a run steady and offline.
const NOISY_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Options that make Playwright drive the installed browser; it downloads none. */
export function chromiumLaunchOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? [...onPath, ...USUAL_PLACES].find(existsSync);
  if (!executablePath) throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH to one.');
  const features = [...UNUSED_FEATURES, ...NOISY_FEATURES].join();
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${features}`],
  };
}
