/** The file at `uri` is missing, unreadable or not an image. */
export class ImageDecodeError extends Error {
  override name = "ImageDecodeError";

  constructor(uri: string, cause?: unknown) {
    super(`Cannot decode the image at ${uri}`, { cause });
  }
}
