import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { runMain } from "../runMain";
import {
  BACKGROUND,
  createPathElements,
  FOREGROUND,
  ICON_GRID_SIZE,
  MARK_BOUNDS,
  MARK_PATHS,
} from "./artwork";

const OUTPUT_DIRECTORY = "assets/brand";
const PIXEL_SIZE = 1024;

const FULL_VIEW_BOX = `0 0 ${ICON_GRID_SIZE} ${ICON_GRID_SIZE}`;
/** The part of an adaptive icon that a launcher shows. */
const VISIBLE_VIEW_BOX = "18 18 72 72";

const ROUND_ICON = `
  <clipPath id="disc"><circle cx="54" cy="54" r="36"/></clipPath>
  <g clip-path="url(#disc)">${BACKGROUND}${FOREGROUND}</g>`;

const IMAGES = [
  { name: "icon", viewBox: VISIBLE_VIEW_BOX, content: BACKGROUND + FOREGROUND },
  { name: "adaptive-background", viewBox: FULL_VIEW_BOX, content: BACKGROUND },
  { name: "adaptive-foreground", viewBox: FULL_VIEW_BOX, content: FOREGROUND },
  {
    name: "adaptive-monochrome",
    viewBox: FULL_VIEW_BOX,
    content: createPathElements(MARK_PATHS, "#FFFFFF"),
  },
  { name: "splash", viewBox: VISIBLE_VIEW_BOX, content: ROUND_ICON },
];

/** Returns the white mark as an Android vector drawable, for notifications and the tile. */
function createVectorDrawable(): string {
  const { x, y, size } = MARK_BOUNDS;
  return [
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"`,
    `  android:width="24dp" android:height="24dp"`,
    `  android:viewportWidth="${size}" android:viewportHeight="${size}">`,
    `  <group android:translateX="${-x}" android:translateY="${-y}">`,
    ...MARK_PATHS.map(
      (data) => `    <path android:fillColor="#FFFFFFFF" android:pathData="${data}" />`,
    ),
    `  </group>`,
    `</vector>`,
    ``,
  ].join("\n");
}

async function buildBrandAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, viewBox, content } of IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PIXEL_SIZE}" height="${PIXEL_SIZE}" viewBox="${viewBox}">${content}</svg>`;
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
  await writeFile(path.join(OUTPUT_DIRECTORY, "ic_wallvane.xml"), createVectorDrawable());
  console.log(`Wrote ${IMAGES.length + 1} files to ${OUTPUT_DIRECTORY}.`);
}

runMain(buildBrandAssets);
