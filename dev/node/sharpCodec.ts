import sharp, { type Metadata, type Sharp } from "sharp";

import type { ImageCodec } from "../fakes/platform";

function getMimeType({ format, compression }: Metadata): string | null {
  if (format === "heif") return compression === "av1" ? "image/avif" : "image/heif";
  return ["jpeg", "png", "webp", "gif"].includes(format) ? `image/${format}` : null;
}

function openImage(bytes: Uint8Array): Sharp {
  return sharp(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {
    autoOrient: true,
    limitInputPixels: false,
  });
}

export const sharpCodec: ImageCodec = {
  async readHeader(bytes) {
    try {
      const metadata = await openImage(bytes).metadata();
      const mimeType = getMimeType(metadata);
      return mimeType ? { ...metadata.autoOrient, mimeType } : null;
    } catch {
      return null;
    }
  },
  async decode(bytes, { decodeSize, crop }) {
    const png = await openImage(bytes)
      .resize(decodeSize.width, decodeSize.height, { fit: "fill" })
      .extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height })
      .png({ compressionLevel: 0 })
      .toBuffer();
    return new Uint8Array(png);
  },
};
