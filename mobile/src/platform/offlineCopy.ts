import { Platform } from 'react-native';

/** Only a build for browsers is served under a base. */
const base = Platform.OS === 'web' && process.env.EXPO_BASE_URL;

/** Lets a browser open the app with no signal. */
export async function keepAppForOffline(): Promise<void> {
  if (base) await navigator.serviceWorker?.register(`${base}/offline.js`);
}

const scriptsOf = (page: Document): (string | null)[] =>
  [...page.scripts].map((script) => script.getAttribute('src'));

/** Reloads the page if the server now has another release, and so no longer has this one's parts. */
export async function reloadIfOutdated(): Promise<void> {
  if (!base) return;
  const served = await fetch(`${base}/`).then((reply) => reply.text());
  const running = scriptsOf(document);
  const latest = scriptsOf(new DOMParser().parseFromString(served, 'text/html'));
  if (!latest.every((script) => running.includes(script))) window.location.reload();
}
