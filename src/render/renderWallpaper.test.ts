import sharp from "sharp";

import {
  drawPng,
  getMaxDifference,
  type Pixels,
  readPixels,
  type Rgb,
} from "../../test/support/pixels";
import { createTestPhone, type TestPhone } from "../../test/support/testPhone";
import { type EffectSet, NEUTRAL_EFFECTS } from "../domain/effects";
import type { Size } from "../domain/fields";
import { decodeImage, type ImageSource } from "./decodeImage";
import { ImageDecodeError } from "./errors";
import { recordPreview } from "./recordPreview";
import { renderWallpaper } from "./renderWallpaper";

const SCREEN = { width: 100, height: 200 };
/** What JPEG compression may change in an even area. */
const JPEG_TOLERANCE = 4;
const RED: Rgb = [255, 0, 0];
const BLUE: Rgb = [0, 0, 255];
const WHITE: Rgb = [255, 255, 255];

const fill = (color: string): string => `<rect width="100%" height="100%" fill="${color}"/>`;
const BLACK_AND_WHITE_HALVES = `${fill("white")}<rect width="50%" height="100%" fill="black"/>`;

let testPhone: TestPhone;
beforeAll(async () => {
  testPhone = await createTestPhone();
});

async function storeSource(bytes: Uint8Array): Promise<ImageSource> {
  const { files, imageDecoder } = testPhone.services;
  const uri = `${files.documentDirectory}source`;
  await files.write(uri, bytes);
  const [header] = await imageDecoder.readHeaders([uri]);
  return { uri, width: header?.width ?? 1, height: header?.height ?? 1 };
}

async function renderImage(
  bytes: Uint8Array,
  effects: Partial<EffectSet> | null,
  outputSize: Size = SCREEN,
): Promise<Pixels> {
  const effectSet = effects && { ...NEUTRAL_EFFECTS, ...effects };
  return readPixels(
    await renderWallpaper(testPhone.services, await storeSource(bytes), outputSize, effectSet),
  );
}

async function renderColor(color: string, effects: Partial<EffectSet>): Promise<Rgb> {
  return (await renderImage(await drawPng(SCREEN, fill(color)), effects)).getPixel(50, 100);
}

function expectColor(actual: Rgb, expected: Rgb, tolerance = JPEG_TOLERANCE): void {
  expect(getMaxDifference(actual, expected)).toBeLessThanOrEqual(tolerance);
}

function getCorners({ getPixel, width, height }: Pixels): Rgb[] {
  return [
    getPixel(0, 0),
    getPixel(width - 1, 0),
    getPixel(0, height - 1),
    getPixel(width - 1, height - 1),
  ];
}

describe("effects", () => {
  test.each<[string, Partial<EffectSet>, Rgb]>([
    ["neutral effects change nothing", {}, [80, 60, 40]],
    ["brightness 1 multiplies by 2.5", { brightness: 1 }, [200, 150, 100]],
    ["brightness -1 divides by 2.5", { brightness: -1 }, [32, 24, 16]],
    ["contrast 1 doubles the distance from middle gray", { contrast: 1 }, [32, 0, 0]],
    ["contrast -1 halves the distance from middle gray", { contrast: -1 }, [104, 94, 84]],
    ["saturation 2 doubles the distance from the luma", { saturation: 2 }, [97, 57, 17]],
    ["saturation 0 leaves the luma", { saturation: 0 }, [63, 63, 63]],
    ["grayscale overrides saturation", { grayscale: true, saturation: 2 }, [63, 63, 63]],
  ])("%s", async (_name, effects, expected) => {
    expectColor(await renderColor("rgb(80,60,40)", effects), expected);
  });

  test("a tint moves gray towards its hue and keeps the luma", async () => {
    expectColor(await renderColor("rgb(128,128,128)", { tint: "#0000FF" }), [122, 122, 211]);
  });

  test("a vignette darkens the four corners and leaves the center", async () => {
    const pixels = await renderImage(await drawPng(SCREEN, fill("white")), { vignette: 1 });

    expectColor(pixels.getPixel(50, 100), WHITE);
    getCorners(pixels).forEach((corner) => expectColor(corner, [26, 26, 26]));
  });

  test("a blur mixes the two sides of an edge", async () => {
    const pixels = await renderImage(await drawPng(SCREEN, BLACK_AND_WHITE_HALVES), { blur: 25 });

    // One sigma from the edge, a Gaussian has gathered 16% of the other side.
    expectColor(pixels.getPixel(43, 100), [40, 40, 40], 8);
  });

  test("a blur looks the same at two output sizes", async () => {
    const image = await drawPng({ width: 300, height: 600 }, BLACK_AND_WHITE_HALVES);
    const small = await renderImage(image, { blur: 20 });
    const large = await renderImage(image, { blur: 20 }, { width: 300, height: 600 });

    for (let x = 30; x < 70; x += 2) {
      expectColor(small.getPixel(x, 100), large.getPixel(3 * x + 1, 301), 8);
    }
  });

  test("a blur does not fade the edges of the screen", async () => {
    const pixels = await renderImage(await drawPng(SCREEN, fill("blue")), { blur: 25 });

    getCorners(pixels).forEach((corner) => expectColor(corner, BLUE));
  });

  test.each(["png", "webp"] as const)(
    "a transparent %s with blur has no dark pixel",
    async (format) => {
      const png = await drawPng(SCREEN, '<circle cx="50" cy="100" r="30" fill="white"/>');
      const image = await sharp(Buffer.from(png)).toFormat(format, { lossless: true }).toBuffer();

      const pixels = await renderImage(image, { blur: 15 });

      expect(Math.min(...pixels.data)).toBeGreaterThanOrEqual(255 - JPEG_TOLERANCE);
    },
  );
});

test("the preview, replayed at a pixel density of 2, equals the output", async () => {
  const { services } = testPhone;
  const { Skia } = services.graphics;
  const effects = {
    brightness: 0.2,
    contrast: 0.3,
    saturation: 1.4,
    blur: 12,
    vignette: 0.6,
    tint: "#FFA63D",
    grayscale: false,
  };
  const png = await drawPng(SCREEN, `${fill("teal")}<circle cx="20" cy="60" r="40" fill="tan"/>`);
  const image = await decodeImage(services, await storeSource(png), SCREEN);
  const surface = Skia.Surface.Make(SCREEN.width, SCREEN.height);
  if (!surface) throw new Error("Cannot allocate the test surface");

  surface.getCanvas().scale(2, 2);
  surface
    .getCanvas()
    .drawPicture(
      recordPreview(services.graphics, { image, size: { width: 50, height: 100 }, effects }),
    );
  const preview = await readPixels(
    surface.makeImageSnapshot().encodeToBytes(services.graphics.ImageFormat.JPEG, 95),
  );

  const output = await renderImage(png, effects);
  expect(getMaxDifference(preview.data, output.data)).toBeLessThanOrEqual(1);
});

describe("crop", () => {
  test("an image of the screen's size keeps its 1 px border", async () => {
    const image = await drawPng(
      SCREEN,
      `${fill("black")}<rect x="1" y="1" width="98" height="198" fill="white"/>`,
    );

    const { getPixel } = await renderImage(image, null);

    const border = [getPixel(0, 100), getPixel(99, 100), getPixel(50, 0), getPixel(50, 199)];
    const inside = [getPixel(1, 100), getPixel(98, 100), getPixel(50, 1), getPixel(50, 198)];
    border.forEach((pixel) => expectColor(pixel, [0, 0, 0], 8));
    inside.forEach((pixel) => expectColor(pixel, WHITE, 8));
  });

  test.each([
    { width: 300, height: 200 },
    { width: 12000, height: 2000 },
  ])("a $width x $height source is centered and covers the screen", async (size) => {
    const outputSize = { width: 200, height: 400 };
    const image = await drawPng(
      size,
      `${fill("blue")}<rect width="50%" height="100%" fill="red"/>`,
    );

    const pixels = await renderImage(image, null, outputSize);

    expect(pixels).toMatchObject(outputSize);
    const [topLeft, topRight, bottomLeft, bottomRight] = getCorners(pixels);
    [topLeft, bottomLeft, pixels.getPixel(94, 200)].forEach((pixel) => expectColor(pixel, RED, 8));
    [topRight, bottomRight, pixels.getPixel(105, 200)].forEach((pixel) =>
      expectColor(pixel, BLUE, 8),
    );
  });

  test("a large source is decoded no larger than covering the screen needs", async () => {
    await renderImage(await drawPng({ width: 1600, height: 1200 }, fill("red")), null, {
      width: 150,
      height: 300,
    });

    expect(testPhone.phone.decoder.state.lastRequest).toMatchObject({
      decodeSize: { width: 400, height: 300 },
      crop: { x: 125, y: 0, width: 150, height: 300 },
    });
  });

  // The index is that of the upright corner, in the order of getCorners, where the stored top left lands.
  test.each([
    [1, 0],
    [2, 1],
    [3, 3],
    [4, 2],
    [5, 0],
    [6, 1],
    [7, 3],
    [8, 2],
  ])("EXIF orientation %i is drawn upright", async (orientation, cornerIndex) => {
    const storedSize = orientation <= 4 ? SCREEN : { width: SCREEN.height, height: SCREEN.width };
    const png = await drawPng(
      storedSize,
      `${fill("blue")}<rect width="32" height="32" fill="red"/>`,
    );
    const image = await sharp(Buffer.from(png)).withMetadata({ orientation }).jpeg().toBuffer();

    const corners = getCorners(await renderImage(image, null));

    expect(corners.findIndex(([red]) => red > 200)).toBe(cornerIndex);
  });
});

test("a file that is not an image rejects with an ImageDecodeError", async () => {
  await expect(renderImage(new TextEncoder().encode("notes"), null)).rejects.toThrow(
    ImageDecodeError,
  );
});
