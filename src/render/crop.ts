import type { Size } from "../domain/fields";
import type { DecodeRequest } from "../services/images";

/** Returns the smallest scale at which `sourceSize` covers `outputSize`. */
export function getCoverScale(sourceSize: Size, outputSize: Size): number {
  return Math.max(outputSize.width / sourceSize.width, outputSize.height / sourceSize.height);
}

/** Plans a decode that is no larger than covering `outputSize` needs, cropped to its center. */
export function planDecode(sourceSize: Size, outputSize: Size): Omit<DecodeRequest, "uri"> {
  const coverScale = getCoverScale(sourceSize, outputSize);
  // A source smaller than the output is decoded at its own size and enlarged when it is drawn.
  const decodeScale = Math.min(1, coverScale);
  const drawScale = Math.max(1, coverScale);
  const decodeSize = {
    width: Math.round(sourceSize.width * decodeScale),
    height: Math.round(sourceSize.height * decodeScale),
  };
  const width = Math.min(decodeSize.width, Math.ceil(outputSize.width / drawScale));
  const height = Math.min(decodeSize.height, Math.ceil(outputSize.height / drawScale));
  const x = Math.floor((decodeSize.width - width) / 2);
  const y = Math.floor((decodeSize.height - height) / 2);
  return { decodeSize, crop: { x, y, width, height } };
}
