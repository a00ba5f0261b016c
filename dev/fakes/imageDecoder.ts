import type { FileSystem } from "../../src/services/files";
import type { DecodeRequest, ImageDecoder, ImageHeader } from "../../src/services/images";
import type { FakeContext } from "./context";

export interface FakeImageDecoder {
  service: ImageDecoder;
  state: { decodeCount: number; headerCount: number; lastRequest: DecodeRequest | null };
}

export function createFakeImageDecoder(
  { platform, work }: FakeContext,
  files: FileSystem,
): FakeImageDecoder {
  const state: FakeImageDecoder["state"] = { decodeCount: 0, headerCount: 0, lastRequest: null };
  /** Lets a test import thousands of files that share one content. */
  const headersByContent = new WeakMap<Uint8Array, Promise<ImageHeader | null>>();

  async function readHeader(uri: string): Promise<ImageHeader | null> {
    state.headerCount += 1;
    const bytes = await files.readBytes(uri).catch(() => null);
    if (!bytes) return null;
    const header = headersByContent.get(bytes) ?? work.track(platform.imageCodec.readHeader(bytes));
    headersByContent.set(bytes, header);
    return header;
  }

  return {
    service: {
      readHeaders: (uris) => Promise.all(uris.map(readHeader)),
      async decode(request) {
        state.decodeCount += 1;
        state.lastRequest = request;
        const bytes = await files.readBytes(request.uri);
        return work.track(platform.imageCodec.decode(bytes, request));
      },
    },
    state,
  };
}
