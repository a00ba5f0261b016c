import * as graphics from "@shopify/react-native-skia";
import { Asset } from "expo-asset";
import initializeSqlJs from "sql.js";

import type { FakePlatform } from "../../fakes/platform";
import { canvasCodec } from "./canvasCodec";
import { getMd5 } from "./md5";
import { readVideoFrame } from "./video";

export async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export function readAsset(assetModule: number): Promise<Uint8Array> {
  return fetchBytes(Asset.fromModule(assetModule).uri);
}

/** Unlike a timer, a message is neither clamped to 4 ms nor throttled in a background tab. */
function waitForMacrotask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export async function loadBrowserPlatform(): Promise<FakePlatform> {
  return {
    graphics,
    imageCodec: canvasCodec,
    sqlJs: await initializeSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` }),
    getMd5,
    readAsset,
    readVideoFrame,
    waitForMacrotask,
  };
}
