import sharp from "sharp";

import type { Size } from "../../src/domain/fields";

export type Rgb = [red: number, green: number, blue: number];

export interface Pixels extends Size {
  /** Three bytes per pixel, row by row. */
  data: Uint8Array;
  getPixel: (x: number, y: number) => Rgb;
}

export async function readPixels(encodedImage: Uint8Array): Promise<Pixels> {
  const { data, info } = await sharp(Buffer.from(encodedImage))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    data,
    width: info.width,
    height: info.height,
    getPixel(x, y) {
      const offset = (y * info.width + x) * 3;
      return [data.readUInt8(offset), data.readUInt8(offset + 1), data.readUInt8(offset + 2)];
    },
  };
}

/** Returns the largest difference between corresponding channel values, from 0 to 255. */
export function getMaxDifference(left: Rgb | Uint8Array, right: Rgb | Uint8Array): number {
  return [...left].reduce(
    (max, value, index) => Math.max(max, Math.abs(value - (right[index] ?? 0))),
    0,
  );
}

/** Encodes a PNG of `size` from SVG elements. Undrawn areas are transparent. */
export async function drawPng({ width, height }: Size, svgElements: string): Promise<Uint8Array> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${svgElements}</svg>`;
  return new Uint8Array(await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer());
}
