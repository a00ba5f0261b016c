import type { DiskOptions, StoredFile } from "../../fakes/disk";

const CACHE_NAME = "phone-files";
const MODIFIED_AT_HEADER = "X-Modified-At";

/** Returns the URL that public/fileWorker.js serves a path of the fake phone at. */
export function getPhoneUrl(path: string): string {
  return `${window.location.origin}/phone/${path}`;
}

async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const hasController = new Promise((resolve) =>
    serviceWorker.addEventListener("controllerchange", resolve),
  );
  await serviceWorker.register("/fileWorker.js");
  (await serviceWorker.ready).active?.postMessage("claim");
  await hasController;
}

async function readEntry(cache: Cache, request: Request): Promise<[string, StoredFile]> {
  const response = (await cache.match(request)) ?? new Response();
  const bytes = new Uint8Array(await response.arrayBuffer());
  return [request.url, { bytes, modifiedAtMs: Number(response.headers.get(MODIFIED_AT_HEADER)) }];
}

/** A disk whose URIs are same-origin URLs, and whose files survive a reload. */
export async function openFileCache(): Promise<DiskOptions> {
  const [cache] = await Promise.all([caches.open(CACHE_NAME), startFileWorker()]);
  const requests = await cache.keys();
  return {
    roots: {
      document: getPhoneUrl("files/"),
      cache: getPhoneUrl("cache/"),
      shared: getPhoneUrl("storage/"),
      system: getPhoneUrl("system/"),
    },
    initialFiles: await Promise.all(requests.map((request) => readEntry(cache, request))),
    async mirrorFile(uri, file) {
      if (!file) {
        await cache.delete(uri);
        return;
      }
      const headers = { [MODIFIED_AT_HEADER]: String(file.modifiedAtMs) };
      await cache.put(uri, new Response(createBlob(file.bytes), { headers }));
    },
  };
}

export async function deleteFileCache(): Promise<void> {
  await caches.delete(CACHE_NAME);
}

export function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}
