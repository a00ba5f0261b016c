import { createHash } from "node:crypto";
import { setImmediate } from "node:timers/promises";

// The two halves of Skia's headless entry, which itself loads native code under jest-expo.
import * as skiaEnums from "@shopify/react-native-skia/lib/commonjs/skia/types";
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";
import initializeSqlJs from "sql.js";

import type { Graphics } from "../../src/services/images";
import type { FakePlatform } from "../fakes/platform";
import { readAssetModule } from "./assetModules";
import { createSampleImage } from "./sampleImage";
import { sharpCodec } from "./sharpCodec";

export async function loadNodePlatform(): Promise<FakePlatform> {
  const [sqlJs] = await Promise.all([initializeSqlJs(), LoadSkiaWeb()]);
  return {
    // The CommonJS build has its own copy of Skia's type declarations.
    graphics: { ...skiaEnums, Skia: JsiSkApi(CanvasKit) } as unknown as Graphics,
    imageCodec: sharpCodec,
    sqlJs,
    getMd5: (bytes) => createHash("md5").update(bytes).digest("hex"),
    readAsset: async (assetModule) => readAssetModule(assetModule),
    // Node has no video decoder, so every frame is a plain picture.
    readVideoFrame: (_videoUri, _timeMs, maxHeight) =>
      createSampleImage({ width: Math.ceil(maxHeight / 2), height: maxHeight }),
    waitForMacrotask: () => setImmediate(),
  };
}
