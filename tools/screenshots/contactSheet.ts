import sharp, { type OverlayOptions } from "sharp";

import type { Size } from "../../src/domain/fields";

export interface Screenshot {
  label: string;
  png: Buffer;
}

export const MAX_SCREENSHOTS_PER_SHEET = 12;

const COLUMN_COUNT = 6;
const GAP = 10;
const LABEL_HEIGHT = 26;

function drawLabel(label: string, width: number): Buffer {
  const text = label.replace(/[<&]/g, (character) => `&#${character.charCodeAt(0)};`);
  return Buffer.from(`<svg width="${width}" height="${LABEL_HEIGHT}">
    <text y="18" font-family="sans-serif" font-size="16" fill="white">${text}</text></svg>`);
}

/** Writes the screenshots, each of `size`, as one labelled grid. */
export async function writeContactSheet(
  screenshots: readonly Screenshot[],
  size: Size,
  outputPath: string,
): Promise<void> {
  const cellWidth = size.width + GAP;
  const cellHeight = size.height + LABEL_HEIGHT + GAP;
  const overlays = screenshots.flatMap(({ label, png }, index): OverlayOptions[] => {
    const left = GAP + (index % COLUMN_COUNT) * cellWidth;
    const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
    return [
      { input: drawLabel(label, size.width), left, top },
      { input: png, left, top: top + LABEL_HEIGHT },
    ];
  });
  const width = GAP + Math.min(COLUMN_COUNT, screenshots.length) * cellWidth;
  const height = Math.ceil(screenshots.length / COLUMN_COUNT) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: "#55535c" } })
    .composite(overlays)
    .toFile(outputPath);
}
