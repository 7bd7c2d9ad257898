// Part of the service worker. A tab that was open during an upgrade still runs the build that it loaded, and
// may yet ask for one of that build's files, which the server and the precache no longer have.
const EARLIER = 'earlier-build-';
const BUILDS_KEPT = 3;

const isBuildFile = ({ url }) =>
  ['/_expo/', '/assets/'].some((folder) => url.startsWith(self.location.origin + folder));

async function setCurrentBuildAside() {
  const names = await caches.keys();
  const precacheName = names.find((name) => name.startsWith('workbox-precache'));
  if (!precacheName) return;
  const outdated = names.filter((name) => name.startsWith(EARLIER)).slice(0, 1 - BUILDS_KEPT);
  await Promise.all(outdated.map((name) => caches.delete(name)));
  const [precache, aside] = await Promise.all([caches.open(precacheName), caches.open(EARLIER + Date.now())]);
  for (const request of (await precache.keys()).filter(isBuildFile)) {
    await aside.put(request, await precache.match(request));
  }
}

self.addEventListener('install', (event) => {
  // A full disk must not stop the upgrade itself.
  if (self.registration.active) event.waitUntil(setCurrentBuildAside().catch(console.warn));
});

// These files' names hold a hash of their content, so a copy in any cache is the right one.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!isBuildFile(request)) return;
  event.respondWith(caches.match(request.url, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
});
