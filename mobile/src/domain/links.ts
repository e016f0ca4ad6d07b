/** A web address's origin, our own scheme, or Expo Go's address up to its `/--`. */
const ORIGIN = /^(https?:\/\/[^/]+|kapitaso:\/\/?(?=\/)|exps?:\/\/[^/]+\/--)/i;

/** The screen behind one of the server's addresses: a shared page, or the browser app's own. */
export function routeForLink(link: string): string {
  return link
    .replace(ORIGIN, '')
    .replace(/^\/app(\/|$|(?=[?#]))/, '/')
    .replace(/^\/d\/([^/?#]+).*/, '/dogs/$1');
}

/** An id in a link is whatever its writer typed. */
export const isRecordId = (text: string): boolean =>
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(text);

const TAB_LINK = /^\/(map(\?dog=[\w-]+)?|pets|alaala)$/;

/** Whether Start should lead on to a link, in place of the feed. */
export const isTabLink = (link: unknown): link is string =>
  typeof link === 'string' && TAB_LINK.test(link);
