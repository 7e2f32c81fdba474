// Keeps the app's own files, so that it reloads without a server. Data is the app's to keep.
// The export puts `BUILD`, with this build's name and files, above.
/* global BUILD */

self.addEventListener('install', (event) => {
  const saved = caches.open(BUILD.name).then((cache) => cache.addAll(BUILD.files));
  event.waitUntil(saved.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

async function takeOver() {
  const old = (await caches.keys()).filter((name) => name !== BUILD.name);
  await Promise.all(old.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const saved = (path) => caches.match(path, { ignoreVary: true });

/** The server's page first, so that an update arrives with the next load. */
async function page(request) {
  const response = await fetch(request).catch(() => Response.error());
  const isDown = response.type === 'error' || response.status >= 502;
  return (isDown && (await saved('/index.html'))) || response;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.method !== 'GET' || /^\/(api|backoffice|healthz)\b/.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (BUILD.files.includes(pathname)) {
    event.respondWith(saved(pathname).then((response) => response ?? fetch(request)));
  }
});
