/** A web address's origin, our own scheme, or Expo Go's address up to its `/--`. */
const ORIGIN = /^(https?:\/\/[^/]+|kapitaso:\/\/?(?=\/)|exps?:\/\/[^/]+\/--)/i;

/** The screen behind one of the server's addresses: a shared page, or the browser app's own. */
export function routeForLink(link: string): string {
  return link
    .replace(ORIGIN, '')
    .replace(/^\/app(\/|$|(?=[?#]))/, '/')
    .replace(/^\/d\/([^/?#]+).*/, '/dogs/$1');
}
