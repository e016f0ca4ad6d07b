import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const WEB_BUILD = resolve('.cache/web');

/** Builds the browser app that the tests drive. REUSE_BUILD=1 keeps the one from the last run. */
export default function buildApp() {
  if (process.env.REUSE_BUILD) return;
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildWeb.ts', WEB_BUILD], {
    stdio: 'pipe',
  });
}
