// A service worker that serves the preview's files from Cache Storage, so that images and players can load their URIs.

async function serveFile(request) {
  const response = await self.caches.match(request.url);
  if (!response) return new Response(null, { status: 404 });
  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get('Range') ?? '');
  if (!range) return response;

  // Players can seek only when ranges are served.
  const blob = await response.blob();
  const start = Number(range[1]);
  const end = Math.min(range[2] ? Number(range[2]) : Infinity, blob.size - 1);
  const headers = { 'Content-Range': `bytes ${start}-${end}/${blob.size}` };
  return new Response(blob.slice(start, end + 1), { status: 206, headers });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${self.origin}/device/`)) event.respondWith(serveFile(event.request));
});
