/** The screen behind one of the server's addresses: a shared page, or the browser app's own. */
export function routeForLink(link: string): string {
  return link
    .replace(/^(https?:\/\/[^/]+)?\/app(\/|$)/, '/')
    .replace(/^(https?:\/\/[^/]+)?\/d\/([^/?#]+).*/, '/dogs/$2');
}
