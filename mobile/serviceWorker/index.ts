// Lets the browser app start with no server, as a phone's does. It caches the app, and never data.

declare const self: ServiceWorkerGlobalScope;

/** Filled in by scripts/build.ts. */
declare const APP: { version: string; files: string[] };

const PAGE = '/';
const PAGE_TIMEOUT_MS = 4000;

async function cacheApp() {
  await (await caches.open(APP.version)).addAll([PAGE, ...APP.files]);
  await self.skipWaiting();
}

async function dropOtherVersions() {
  for (const name of await caches.keys()) if (name !== APP.version) await caches.delete(name);
}

const cachedOrFetched = async (path: string) =>
  (await caches.match(path, { ignoreVary: true })) ?? fetch(path);

/** The server's page comes first, so that a new release shows at the next reload. */
async function newestPage() {
  const fresh = await fetch(PAGE, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) }).catch(
    () => null,
  );
  return fresh?.ok ? fresh : cachedOrFetched(PAGE);
}

self.addEventListener('install', (event) => event.waitUntil(cacheApp()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherVersions()));
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (event.request.mode === 'navigate' && pathname === PAGE) event.respondWith(newestPage());
  else if (APP.files.includes(pathname)) event.respondWith(cachedOrFetched(pathname));
});
