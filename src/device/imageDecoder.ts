import { nativeImageDecoder } from "../../modules/image-decoder";
import type { ImageDecoder } from "../services/images";

export const imageDecoder: ImageDecoder = {
  readHeaders: (uris) => nativeImageDecoder.readHeaders(uris),
  decode: (request) => nativeImageDecoder.decode(request),
};
