import sharp from "sharp";

import { ILLUSTRATION_SIZE, VIDEO_SIZE } from "../../src/features/help/media";
import { darkPalette, getScrimColor } from "../../src/ui/tokens";
import { PHONE_VIEWPORT } from "../driver/harness";
import type { Box } from "./types";

/** Screenshot pixels for each CSS pixel. Illustrations keep this scale. */
export const SCREENSHOT_SCALE = 2;

const { width: SCREEN_WIDTH, height: SCREEN_HEIGHT } = PHONE_VIEWPORT;
const CANVAS_WIDTH = ILLUSTRATION_SIZE.width / SCREENSHOT_SCALE;
const CANVAS_HEIGHT = ILLUSTRATION_SIZE.height / SCREENSHOT_SCALE;
const SCREEN_RADIUS = 36;
const BEZEL_WIDTH = 10;
/** Space between the screen and the edge of the canvas, at the visible end of the phone. */
const END_MARGIN = 44;
const HIGHLIGHT_PADDING = 4;
const HIGHLIGHT_RADIUS = 22;

function getHighlightAttributes({ x, y, width, height }: Box): string {
  const left = Math.max(x - HIGHLIGHT_PADDING, HIGHLIGHT_PADDING);
  const right = Math.min(x + width + HIGHLIGHT_PADDING, SCREEN_WIDTH - HIGHLIGHT_PADDING);
  const paddedHeight = height + 2 * HIGHLIGHT_PADDING;
  const cornerRadius = Math.min(HIGHLIGHT_RADIUS, paddedHeight / 2);
  return `x="${left}" y="${y - HIGHLIGHT_PADDING}" width="${right - left}" height="${paddedHeight}" rx="${cornerRadius}"`;
}

function drawRing(target: Box): string {
  const rectangle = `<rect ${getHighlightAttributes(target)} fill="none" stroke="${darkPalette.accent}"`;
  return `${rectangle} stroke-width="8" opacity="0.25"/>${rectangle} stroke-width="3"/>`;
}

function createSvg(size: typeof VIDEO_SIZE, viewBox: number[], content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
      viewBox="${viewBox.join(" ")}" preserveAspectRatio="none">${content}</svg>`,
  );
}

/** Returns RGB pixels of VIDEO_SIZE, with a ring around `target` if there is one. */
export function renderVideoPixels(screenshot: Buffer, target?: Box): Promise<Buffer> {
  const viewBox = [0, 0, SCREEN_WIDTH, SCREEN_HEIGHT];
  return sharp(screenshot)
    .resize({ ...VIDEO_SIZE, fit: "fill" })
    .composite(target ? [{ input: createSvg(VIDEO_SIZE, viewBox, drawRing(target)) }] : [])
    .removeAlpha()
    .raw()
    .toBuffer();
}

/** Returns a WebP of the end of the phone that holds `target`, with the rest dimmed. */
export function renderIllustration(screenshot: Buffer, target: Box): Promise<Buffer> {
  const fitsTopCrop = target.y + target.height < CANVAS_HEIGHT - 2 * END_MARGIN;
  const top = fitsTopCrop ? -END_MARGIN : SCREEN_HEIGHT + END_MARGIN - CANVAS_HEIGHT;
  const viewBox = [(SCREEN_WIDTH - CANVAS_WIDTH) / 2, top, CANVAS_WIDTH, CANVAS_HEIGHT];
  const screenSize = `width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"`;
  const content = `
    <clipPath id="screen"><rect ${screenSize} rx="${SCREEN_RADIUS}"/></clipPath>
    <mask id="dimmed">
      <rect ${screenSize} fill="white"/><rect ${getHighlightAttributes(target)} fill="black"/>
    </mask>
    <rect x="${-BEZEL_WIDTH}" y="${-BEZEL_WIDTH}" rx="${SCREEN_RADIUS + BEZEL_WIDTH}"
      width="${SCREEN_WIDTH + 2 * BEZEL_WIDTH}" height="${SCREEN_HEIGHT + 2 * BEZEL_WIDTH}"
      fill="black" stroke="${darkPalette.control}" stroke-width="3"/>
    <g clip-path="url(#screen)">
      <image ${screenSize} href="data:image/jpeg;base64,${screenshot.toString("base64")}"/>
      <rect ${screenSize} fill="${getScrimColor(0.3)}" mask="url(#dimmed)"/>
    </g>
    ${drawRing(target)}`;
  return sharp(createSvg(ILLUSTRATION_SIZE, viewBox, content))
    .webp({ quality: 72, smartSubsample: true })
    .toBuffer();
}
