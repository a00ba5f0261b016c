import { once } from "node:events";
import path from "node:path";

import { PREVIEW_DIRECTORY, spawnPreviewCli } from "../previewProject";

export const BUILD_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");
/** Each further worker repeats Babel's JIT warm-up. */
const EXPORT_ARGUMENTS = ["export", "--platform", "web", "--no-minify", "--max-workers", "2"];

/** Exports the preview to BUILD_DIRECTORY. */
export async function buildPreview(): Promise<void> {
  const expo = spawnPreviewCli(EXPORT_ARGUMENTS, { stdio: "pipe" });
  let output = "";
  for (const stream of [expo.stdout, expo.stderr]) stream?.on("data", (text) => (output += text));
  await once(expo, "close");
  if (expo.exitCode !== 0) throw new Error(`expo export failed:\n${output}`);
}
