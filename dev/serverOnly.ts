import { exitWith } from '@kapitaso/server/settings';

import { launchApi, onInterrupt, readDevSettings } from './launch';

async function main(): Promise<void> {
  const dev = await launchApi(readDevSettings());
  onInterrupt(dev.stop);
  console.log(`
Kapitaso's API is running.

  API       ${dev.url}
  Dev desk  ${dev.url}/dev  (test logins, mail, pushes, clock)
`);
}

main().catch(exitWith);
