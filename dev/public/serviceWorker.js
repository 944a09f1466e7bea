/* global caches, Response, self */

// An installed app starts with no connection. This network-first cache lets the preview do the same.
const CACHE_NAME = 'dewmark-preview';
const STATIC_PATHS = ['/', '/icon.svg', '/preview.css'];

async function cacheAssets() {
  const response = await fetch('/assets.json');
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll([...STATIC_PATHS, ...(await response.json())]);
}

async function fetchNetworkFirst(event, pathname) {
  const cache = await caches.open(CACHE_NAME);
  try {
    const response = await fetch(event.request);
    if (response.ok) {
      event.waitUntil(cache.put(pathname, response.clone()));
    }
    return response;
  } catch {
    return (await cache.match(pathname)) ?? Response.error();
  }
}

self.addEventListener('install', event => event.waitUntil(cacheAssets()));

self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', event => {
  const {origin, pathname} = new URL(event.request.url);
  if (origin === self.location.origin && !pathname.startsWith('/api/')) {
    event.respondWith(fetchNetworkFirst(event, pathname));
  }
});
