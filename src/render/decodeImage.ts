import type { SkImage } from "@shopify/react-native-skia";

import type { Size } from "../domain/fields";
import type { Services } from "../services/services";
import { planDecode } from "./crop";
import { runWithDisposal } from "./disposal";
import { ImageDecodeError } from "./errors";

export type RenderServices = Pick<Services, "graphics" | "imageDecoder">;

/** An image file with its upright dimensions. */
export interface ImageSource extends Size {
  uri: string;
}

/** Decodes the part of `source` that covers `outputSize`. The caller disposes the image. */
export async function decodeImage(
  { graphics: { Skia }, imageDecoder }: RenderServices,
  source: ImageSource,
  outputSize: Size,
): Promise<SkImage> {
  const bytes = await imageDecoder
    .decode({ uri: source.uri, ...planDecode(source, outputSize) })
    .catch((cause: unknown) => {
      throw new ImageDecodeError(source.uri, cause);
    });
  const image = runWithDisposal((track) =>
    Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(bytes))),
  );
  if (!image) throw new ImageDecodeError(source.uri);
  return image;
}
