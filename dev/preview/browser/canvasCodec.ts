import type { Size } from "../../../src/domain/fields";
import type { ImageCodec } from "../../fakes/platform";
import { createBlob } from "./fileCache";

/** Each pattern matches the first bytes of a file, read as Latin-1. */
const SIGNATURES: [mimeType: string, pattern: RegExp][] = [
  ["image/jpeg", /^\xff\xd8\xff/],
  ["image/png", /^\x89PNG/],
  ["image/gif", /^GIF8/],
  ["image/webp", /^RIFF.{4}WEBP/s],
  ["image/avif", /^.{4}ftypavi[fs]/s],
  ["image/heif", /^.{4}ftyp(hei[cx]|mif1)/s],
];

export function detectImageType(bytes: Uint8Array): string | null {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

export async function drawImageFile(
  { width, height }: Size,
  mimeType: string,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${width}x${height} canvas`);
  context.imageSmoothingQuality = "high";
  draw(context);
  return new Uint8Array(await (await canvas.convertToBlob({ type: mimeType })).arrayBuffer());
}

/** The browser applies the EXIF orientation as it decodes. */
export const canvasCodec: ImageCodec = {
  async readHeader(bytes) {
    const mimeType = detectImageType(bytes);
    if (!mimeType) return null;
    const bitmap = await createImageBitmap(createBlob(bytes)).catch(() => null);
    const header = bitmap && { width: bitmap.width, height: bitmap.height, mimeType };
    bitmap?.close();
    return header;
  },
  async decode(bytes, { decodeSize, crop }) {
    const bitmap = await createImageBitmap(createBlob(bytes));
    return drawImageFile(crop, "image/png", (context) => {
      context.drawImage(bitmap, -crop.x, -crop.y, decodeSize.width, decodeSize.height);
      bitmap.close();
    });
  },
};
