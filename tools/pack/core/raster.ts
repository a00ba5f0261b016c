import { createCanvas, ImageData } from "@napi-rs/canvas";
import type { Rgb } from "./color";
import { clamp, lerp, type Rect } from "./math";
import type { Stage } from "./stage";

/** Mutable output of a shader, reused between pixels to avoid allocation. */
export class Pixel {
  red = 0.5;
  green = 0.5;
  blue = 0.5;
  alpha = 0.5;

  set(color: Rgb, alpha = 1): void {
    this.red = color.red;
    this.green = color.green;
    this.blue = color.blue;
    this.alpha = alpha;
  }

  mix(color: Rgb, fraction: number): void {
    this.red += (color.red - this.red) * fraction;
    this.green += (color.green - this.green) * fraction;
    this.blue += (color.blue - this.blue) * fraction;
  }

  write(image: Uint8ClampedArray, offset: number): void {
    image[offset] = this.red;
    image[offset + 1] = this.green;
    image[offset + 2] = this.blue;
    image[offset + 3] = this.alpha * 255;
  }
}

/** A 2D array of numbers. Reads outside it return the nearest edge value. */
export class Grid {
  private readonly values: Float32Array;
  readonly columnCount: number;
  readonly rowCount: number;

  constructor(columnCount: number, rowCount: number) {
    this.columnCount = columnCount;
    this.rowCount = rowCount;
    this.values = new Float32Array(columnCount * rowCount);
  }

  get(column: number, row: number): number {
    const index =
      clamp(row, 0, this.rowCount - 1) * this.columnCount + clamp(column, 0, this.columnCount - 1);
    return this.values[index] ?? 0;
  }

  set(column: number, row: number, value: number): void {
    this.values[row * this.columnCount + column] = value;
  }

  /** Linear interpolation along `row`, at a fractional `column`. */
  sampleRow(column: number, row: number): number {
    const left = Math.floor(column);
    return lerp(this.get(left, row), this.get(left + 1, row), column - left);
  }

  /** Bilinear interpolation. */
  sample(column: number, row: number): number {
    const top = Math.floor(row);
    return lerp(this.sampleRow(column, top), this.sampleRow(column, top + 1), row - top);
  }
}

/** Composites RGBA `pixels`, `columnCount` wide, stretched over `bounds`. */
export function drawPixels(
  stage: Stage,
  pixels: Uint8ClampedArray,
  columnCount: number,
  bounds: Rect,
): void {
  const rowCount = pixels.length / 4 / columnCount;
  const layer = createCanvas(columnCount, rowCount);
  layer.getContext("2d").putImageData(new ImageData(pixels, columnCount, rowCount), 0, 0);
  stage.context.drawImage(layer, bounds.x, bounds.y, bounds.width, bounds.height);
}

/**
 * Composites the output of `shader` over `bounds`. `maxDensity` limits the samples per stage unit,
 * so that soft content costs less. A pixel that the shader does not set is transparent.
 */
export function drawShader(
  stage: Stage,
  bounds: Rect,
  maxDensity: number,
  shader: (x: number, y: number, pixel: Pixel) => void,
): void {
  const density = Math.min(stage.scale, maxDensity);
  const columnCount = Math.ceil(bounds.width * density);
  const rowCount = Math.ceil(bounds.height * density);
  const pixels = new Uint8ClampedArray(columnCount * rowCount * 4);
  const pixel = new Pixel();
  for (let row = 0; row < rowCount; row++) {
    const y = bounds.y + ((row + 0.5) / rowCount) * bounds.height;
    for (let column = 0; column < columnCount; column++) {
      pixel.alpha = 0;
      shader(bounds.x + ((column + 0.5) / columnCount) * bounds.width, y, pixel);
      if (pixel.alpha > 0) pixel.write(pixels, (row * columnCount + column) * 4);
    }
  }
  drawPixels(stage, pixels, columnCount, bounds);
}
