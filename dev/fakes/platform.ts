import type { SqlJsStatic } from "sql.js";

import type { DecodeRequest, Graphics, ImageHeader } from "../../src/services/images";

export interface ImageCodec {
  /** Returns null unless the content is an image type that Android reads. */
  readHeader(bytes: Uint8Array): Promise<ImageHeader | null>;
  /** Returns PNG bytes of the upright, downsampled and cropped image. */
  decode(bytes: Uint8Array, request: Omit<DecodeRequest, "uri">): Promise<Uint8Array>;
}

/** The parts of the fake phone that Node and the browser each supply in their own way. */
export interface FakePlatform {
  graphics: Graphics;
  imageCodec: ImageCodec;
  sqlJs: SqlJsStatic;
  getMd5(bytes: Uint8Array): string;
  readAsset(assetModule: number): Promise<Uint8Array>;
  /** Returns JPEG bytes. */
  readVideoFrame(videoUri: string, timeMs: number, maxHeight: number): Promise<Uint8Array>;
  /** Resolves in a later macrotask, also under Jest's fake timers. */
  waitForMacrotask(): Promise<void>;
}
