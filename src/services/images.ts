import type { Rectangle, Size } from "../domain/fields";

/** The dimensions are upright: EXIF orientation is already applied. */
export interface ImageHeader extends Size {
  mimeType: string;
}

export interface DecodeRequest {
  uri: string;
  /** The size that the upright image is downsampled to; never larger than the image. */
  decodeSize: Size;
  /** The part to keep, in the coordinates of `decodeSize`. */
  crop: Rectangle;
}

export interface ImageDecoder {
  /** Reads no pixels. An entry is null where the file is not an image that the phone can read. */
  readHeaders(uris: string[]): Promise<(ImageHeader | null)[]>;
  /** Returns the crop as PNG bytes, alpha included. Rejects if the file cannot be decoded. */
  decode(request: DecodeRequest): Promise<Uint8Array>;
}

/** The part of React Native Skia that drawing uses; Node supplies it from the headless entry. */
export type Graphics = Pick<
  typeof import("@shopify/react-native-skia"),
  "Skia" | "BlendMode" | "FilterMode" | "ImageFormat" | "MipmapMode" | "TileMode"
>;
