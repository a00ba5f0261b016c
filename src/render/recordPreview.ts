import type { SkPicture } from "@shopify/react-native-skia";

import type { Graphics } from "../services/images";
import { runWithDisposal } from "./disposal";
import { drawWallpaper, type WallpaperDrawing } from "./drawWallpaper";

/** Records the drawing commands for a Skia view to replay. Recording touches no pixels. */
export function recordPreview(graphics: Graphics, drawing: WallpaperDrawing): SkPicture {
  return runWithDisposal((track) => {
    const recorder = track(graphics.Skia.PictureRecorder());
    drawWallpaper(graphics, recorder.beginRecording({ x: 0, y: 0, ...drawing.size }), drawing);
    return recorder.finishRecordingAsPicture();
  });
}
