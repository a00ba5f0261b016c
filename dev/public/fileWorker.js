// Serves the fake phone's files from Cache Storage, so that <img> and <video> can load their URIs.
// dev/preview/browser/fileCache.ts writes them.

async function serveFile(request) {
  const response = await caches.match(request.url);
  if (!response) return new Response(null, { status: 404 });

  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get("Range") ?? "");
  if (!range) return response;
  const blob = await response.blob();
  const start = Number(range[1]);
  const end = Math.min(Number(range[2] || Infinity), blob.size - 1);
  return new Response(blob.slice(start, end + 1), {
    status: 206,
    headers: { "Accept-Ranges": "bytes", "Content-Range": `bytes ${start}-${end}/${blob.size}` },
  });
}

self.addEventListener("install", () => self.skipWaiting());

// A first visit and a hard reload both start without a controller, and the page then asks for one.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  if (event.request.url.startsWith(`${self.location.origin}/phone/`)) {
    event.respondWith(serveFile(event.request));
  }
});
