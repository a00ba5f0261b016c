import { MAX_IMAGE_BYTE_SIZE, MAX_IMAGE_PIXEL_COUNT } from "../../domain/limits";
import { MINUTE_MS } from "../../domain/time";
import { withTimeout } from "../../services/clock";
import type { ImageHeader } from "../../services/images";
import type { Services } from "../../services/services";
import type { SkipReason } from "./importResult";

const HEADER_TIMEOUT_MS = MINUTE_MS;

export type Inspection<File> =
  | { file: File; header: ImageHeader; skipReason: null }
  | { file: File; header: null; skipReason: SkipReason };

function inspectImage<File extends { byteSize: number }>(
  file: File,
  header: ImageHeader | null,
): Inspection<File> {
  const skip = (skipReason: SkipReason): Inspection<File> => ({ file, header: null, skipReason });
  if (!header) return skip(file.byteSize === 0 ? "empty" : "notImage");
  if (file.byteSize > MAX_IMAGE_BYTE_SIZE) return skip("tooManyBytes");
  if (header.width * header.height > MAX_IMAGE_PIXEL_COUNT) return skip("tooManyPixels");
  return { file, header, skipReason: null };
}

/** Judges each file by its header, never by its name, and decodes no pixels. */
export async function inspectImages<File extends { uri: string; byteSize: number }>(
  { clock, imageDecoder }: Services,
  files: readonly File[],
): Promise<Inspection<File>[]> {
  const request = imageDecoder.readHeaders(files.map(({ uri }) => uri));
  const headers = await withTimeout(clock, "readHeaders", HEADER_TIMEOUT_MS, request);
  return files.map((file, index) => inspectImage(file, headers[index] ?? null));
}
