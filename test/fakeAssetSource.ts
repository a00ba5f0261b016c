import { readFileSync } from "node:fs";
import path from "node:path";

import type { AssetSource } from "../src/services/assetSource";
import type { FileSystem } from "../src/services/files";
import { createHttpAssetSource } from "../src/services/httpAssetSource";
import type { Services } from "../src/services/services";

const BASE_URL = "https://pack.invalid/";

export interface FakeAssetSource {
  state: {
    /** The local directory that contains `v1/`. */
    directory: string;
    /** Requests fail or stall once `afterRequestCount` of them have been made. */
    fault: { type: "fail" | "stall"; afterRequestCount: number } | null;
    requestCount: number;
  };
  createService: (services: Pick<Services, "clock" | "files">) => AssetSource;
}

/** The real asset source, with each request answered from a local directory. */
export function createFakeAssetSource(
  directory = path.resolve(__dirname, "../pack"),
): FakeAssetSource {
  const state: FakeAssetSource["state"] = { directory, fault: null, requestCount: 0 };

  return {
    state,
    createService({ clock, files }) {
      const download: FileSystem["download"] = async (url, destinationUri, signal) => {
        state.requestCount += 1;
        if (state.fault && state.requestCount > state.fault.afterRequestCount) {
          if (state.fault.type === "fail") throw new Error(`Unable to download ${url}: status 503`);
          return rejectOnAbort(signal);
        }
        const bytes = readFileSync(path.join(state.directory, url.slice(BASE_URL.length)));
        await files.write(destinationUri, new Uint8Array(bytes));
      };
      return createHttpAssetSource({ clock, files: { ...files, download }, baseUrl: BASE_URL });
    },
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The download was aborted")));
  });
}
