/** Keeps the web build's files, so that every screen opens while the backend is unreachable. */

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/lib/finishWebBuild.ts. */
declare const BUILD: { id: string; files: string[]; routeRoots: string[] };

const PAGE = '/index.html';
const PAGE_TIMEOUT_MS = 1500;

self.addEventListener('install', (event) => {
  event.waitUntil(keepFiles());
});

self.addEventListener('activate', (event) => {
  event.waitUntil(Promise.all([self.clients.claim(), dropOldBuilds()]));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;

  const root = pathname.split('/')[1] ?? '';
  if (request.mode === 'navigate') {
    // The backend's own pages, such as sign-in and shared defects, are left to the network.
    if (BUILD.routeRoots.includes(root)) event.respondWith(newestPage(request));
  } else if (root === '_expo' || root === 'assets' || BUILD.files.includes(pathname)) {
    event.respondWith(keptFile(request));
  }
});

async function keepFiles(): Promise<void> {
  const cache = await caches.open(BUILD.id);
  await cache.addAll(BUILD.files);
  await self.skipWaiting();
}

/** The build before this one stays, because an open page may still load its screens. */
async function dropOldBuilds(): Promise<void> {
  const older = (await caches.keys()).filter((id) => id !== BUILD.id);
  await Promise.all(older.slice(0, -1).map((id) => caches.delete(id)));
}

/** The network comes first, so a new release shows the next time that the app is opened. */
async function newestPage(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const tooSlow = new Promise<undefined>((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const response = await Promise.race([fresh.catch(() => undefined), tooSlow]);
  if (response && response.status < 500) return response;
  return (await caches.match(PAGE, { cacheName: BUILD.id, ignoreVary: true })) ?? fresh;
}

/** Scripts and assets have their content's hash in their names, so a kept one is never stale. */
async function keptFile(request: Request): Promise<Response> {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

export {};
