import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const USUAL_PLACES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Options that make Playwright drive the installed browser; it downloads none. */
export function chromiumLaunchOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? [...onPath, ...USUAL_PLACES].find(existsSync);
  if (!executablePath) throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH to one.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
