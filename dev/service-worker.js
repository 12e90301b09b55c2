// Lets the development app start offline. It always asks the network first, so edits show at
// once; the built app has a worker of its own, which precaches.
const CACHE = 'coached-dev';

async function cacheApp() {
  const cache = await caches.open(CACHE);
  await cache.add('/');
  const page = await (await cache.match('/')).text();
  await cache.addAll([...page.matchAll(/<script src="([^"]+)"/g)].map(([, source]) => source));
}

async function networkFirst(event) {
  const key = event.request.mode === 'navigate' ? '/' : event.request;
  const cache = await caches.open(CACHE);
  try {
    const response = await fetch(event.request);
    if (response.status === 200) event.waitUntil(cache.put(key, response.clone()));
    return response;
  } catch {
    return (await cache.match(key)) ?? Response.error();
  }
}

self.addEventListener('install', (event) =>
  event.waitUntil(cacheApp().then(() => self.skipWaiting())),
);
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const isServers = /^\/(api\/|\.well-known\/|dev(\/[^.]*)?$)/.test(
    new URL(event.request.url).pathname,
  );
  if (event.request.method === 'GET' && !isServers) event.respondWith(networkFirst(event));
});
