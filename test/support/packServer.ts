import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

import { PACK_VERSION, type PackBlob, type PackManifest } from "../../src/domain/pack";

export const FIXTURE_CATEGORY_IDS = ["dusk", "rain", "night"];
export const FIXTURE_FILE_COUNT = 4;

/** Answers one request in place of the server. `bytes` is the file's correct content. */
export type Responder = (response: ServerResponse, bytes: Buffer) => void;

export interface PackServer {
  baseUrl: string;
  manifest: PackManifest;
  requestedPaths: string[];
  /** Hands the next request for `path`, such as "dusk/lake-2.webp", to `responder`. */
  interceptOnce(path: string, responder: Responder): void;
  /** Leaves the next request for `path` unanswered, and resolves when it has arrived. */
  stallOnce(path: string): Promise<void>;
  close(): Promise<void>;
}

function describeBlob(name: string, bytes: Buffer): PackBlob {
  return { name, byteSize: bytes.length, md5: createHash("md5").update(bytes).digest("hex") };
}

/** Every file of a category is its cover, named lake-1.webp, lake-2.webp and so on. */
function readFixtureImage(categoryId: string): Buffer {
  return readFileSync(`assets/covers/${categoryId}.webp`);
}

function createFixtureManifest(): PackManifest {
  const categories = FIXTURE_CATEGORY_IDS.map((categoryId) => {
    const bytes = readFixtureImage(categoryId);
    const files = Array.from({ length: FIXTURE_FILE_COUNT }, (_, index) => ({
      ...describeBlob(`lake-${index + 1}.webp`, bytes),
      thumbnail: describeBlob(`lake-${index + 1}.thumb.webp`, bytes),
      title: `Lake ${index + 1}`,
      width: 288,
      height: 640,
    }));
    return { categoryId, files };
  });
  return { version: PACK_VERSION, categories };
}

/** Serves a small generated pack on a free loopback port. */
export async function startPackServer(): Promise<PackServer> {
  const manifest = createFixtureManifest();
  const responders = new Map<string, Responder>();
  const requestedPaths: string[] = [];

  const server = createServer((request, response) => {
    const path = (request.url ?? "").replace(`/v${PACK_VERSION}/`, "");
    const categoryId = FIXTURE_CATEGORY_IDS.find((id) => path.startsWith(`${id}/`));
    const responder = responders.get(path);
    responders.delete(path);
    requestedPaths.push(path);
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (!categoryId && path !== "manifest.json") {
      response.writeHead(404).end();
      return;
    }
    const bytes = categoryId ? readFixtureImage(categoryId) : Buffer.from(JSON.stringify(manifest));
    if (responder) responder(response, bytes);
    else response.end(bytes);
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    manifest,
    requestedPaths,
    interceptOnce(path, responder) {
      responders.set(path, responder);
    },
    stallOnce: (path) => new Promise((resolve) => responders.set(path, () => resolve())),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
