// Runs in the service worker. exportWeb.ts appends it there, and fills in the two names.
declare const ON_DEMAND_CACHE: string
declare const VIEWER_URL: string

type InstallEvent = Event & { waitUntil(work: Promise<void>): void }

// Each release has a viewer of its own. A browser that has the last one gets the new one as part
// of the update, which fails whole without it, so that a kept form always opens offline.
self.addEventListener('install', event => (event as InstallEvent).waitUntil(renewViewer()))

async function renewViewer(): Promise<void> {
  const cache = await caches.open(ON_DEMAND_CACHE)
  const cached = (await cache.keys()).filter(request => request.url.includes('/PdfPages-'))
  if (!cached.length || (await cache.match(VIEWER_URL))) return
  await cache.add(VIEWER_URL)
  // The newest of them stays, for the tab that still runs the last release.
  await Promise.all(cached.slice(0, -1).map(request => cache.delete(request)))
}
