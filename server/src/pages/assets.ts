import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

/** `npm run assets` fills the folder, and the build copies it beside the bundle. */
export function readAsset(name: string): Buffer {
  return readFileSync(new URL(`assets/${name}`, import.meta.url));
}

interface PublicAsset {
  /** Changes with the content, so a browser can keep the file for good. */
  url: string;
  type: string;
  bytes: Buffer;
}

function publish(name: string, type: string): PublicAsset {
  const bytes = readAsset(name);
  return { url: `/static/${hash('sha256', bytes).slice(0, 8)}/${name}`, type, bytes };
}

export const PUBLIC_ASSETS = {
  headings: publish('headings.woff2', 'font/woff2'),
  mark: publish('mark.svg', 'image/svg+xml'),
  lost: publish('lost.svg', 'image/svg+xml'),
  offline: publish('offline.svg', 'image/svg+xml'),
};
