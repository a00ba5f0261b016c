import type { PickedVideo } from "../../../src/services/media";
import { drawImageFile } from "./canvasCodec";

function waitForEvent(video: HTMLVideoElement, eventName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve());
    video.addEventListener("error", () =>
      reject(new Error(`Cannot decode the video ${video.src}`)),
    );
  });
}

async function readVideo<Result>(
  uri: string,
  read: (video: HTMLVideoElement) => Promise<Result>,
): Promise<Result> {
  const video = Object.assign(document.createElement("video"), { preload: "auto", src: uri });
  try {
    await waitForEvent(video, "loadeddata");
    return await read(video);
  } finally {
    // Releases the decoder.
    video.removeAttribute("src");
    video.load();
  }
}

export function readVideoMetadata(
  uri: string,
): Promise<Pick<PickedVideo, "width" | "height" | "durationMs">> {
  return readVideo(uri, async ({ videoWidth, videoHeight, duration }) => ({
    width: videoWidth,
    height: videoHeight,
    durationMs: Math.round(duration * 1000),
  }));
}

export function readVideoFrame(
  uri: string,
  timeMs: number,
  maxHeight: number,
): Promise<Uint8Array> {
  return readVideo(uri, async (video) => {
    video.currentTime = timeMs / 1000;
    await waitForEvent(video, "seeked");
    const height = Math.min(maxHeight, video.videoHeight);
    const width = Math.round((video.videoWidth * height) / video.videoHeight);
    return drawImageFile({ width, height }, "image/jpeg", (context) =>
      context.drawImage(video, 0, 0, width, height),
    );
  });
}
