/* global FILES, VERSION */
// The service worker that opens the browser app with no signal. The build defines FILES and VERSION.

const cacheName = `kapitaso-${VERSION}`;
const PAGE = 'index.html';
const PAGE_TIMEOUT_MS = 3000;

self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(cacheName).then((cache) => cache.addAll(FILES)));
});

self.addEventListener('activate', (event) => {
  const dropOlder = async () =>
    Promise.all(
      (await caches.keys()).filter((name) => name !== cacheName).map((name) => caches.delete(name)),
    );
  event.waitUntil(Promise.all([dropOlder(), self.clients.claim()]));
});

// The page comes from the network first, so that a new release shows at once. The other files
// carry a hash in their names and never change.
async function answer(request) {
  if (request.mode !== 'navigate')
    return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
  const fresh = await fetch(PAGE, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(
    () => null,
  );
  return fresh?.ok ? fresh : caches.match(PAGE, { ignoreVary: true });
}

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(self.registration.scope))
    event.respondWith(answer(event.request));
});
