import { exitWith, SetupError } from '@kapitaso/server/settings';

import { startExpo, warmBrowserBundle } from './expo';
import { launchApi, onInterrupt, readDevSettings } from './launch';
import { lanAddress } from './network';

async function main(): Promise<void> {
  const settings = readDevSettings();
  const dev = await launchApi(settings);
  onInterrupt(dev.stop);

  const lan = lanAddress();
  const appUrl = `http://localhost:${settings.EXPO_PORT}`;
  const expo = await startExpo({
    port: settings.EXPO_PORT,
    phoneApiUrl: `http://${lan}:${new URL(dev.url).port}`,
    browserApiUrl: dev.url,
  });
  expo.once('exit', (code) => {
    if (code) exitWith(new SetupError(`Expo stopped with code ${code}. Its reason is above.`));
  });

  console.log('Building the app for the browser…');
  await warmBrowserBundle(appUrl).catch((error: Error) =>
    console.warn(`The first visit will have to build it (${error.message}).`),
  );
  console.log(`
Kapitaso is running. Ctrl-C stops it.

  App         ${appUrl}
  Dev desk    ${dev.url}/dev  (test logins, mail, pushes, clock)
  On a phone  open exp://${lan}:${settings.EXPO_PORT} in Expo Go, on the same Wi-Fi
`);
}

main().catch(exitWith);
