import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_MS,
  MIN_VIDEO_DURATION_MS,
  VIDEO_SIZE,
} from "../../src/features/help/media";
import { FRAMES_PER_SECOND, generateFrames, getDurationMs } from "./frames";
import type { Keyframe } from "./types";

/** x264's constant rate factors, from the best quality to the lowest legible one. */
const RATE_FACTORS = [25, 28, 31];

async function runFfmpeg(keyframes: readonly Keyframe[], rateFactor: number): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), "wallvane-help-"));
  const outputPath = path.join(directory, "video.mp4");
  const options = [
    "-loglevel error",
    `-f rawvideo -pixel_format rgb24 -video_size ${VIDEO_SIZE.width}x${VIDEO_SIZE.height}`,
    `-framerate ${FRAMES_PER_SECOND} -i -`,
    "-vf scale=out_color_matrix=bt709 -pix_fmt yuv420p",
    "-colorspace bt709 -color_primaries bt709 -color_trc bt709",
    `-c:v libx264 -profile:v main -crf ${rateFactor} -g 600 -movflags +faststart`,
  ].flatMap((option) => option.split(" "));
  try {
    const ffmpeg = spawn("ffmpeg", [...options, outputPath], {
      stdio: ["pipe", "inherit", "inherit"],
    });
    await Promise.all([once(ffmpeg, "close"), pipeline(generateFrames(keyframes), ffmpeg.stdin)]);
    if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode}`);
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns an H.264 MP4. Rejects if its duration or its size is outside the limits. */
export async function encodeVideo(keyframes: readonly Keyframe[]): Promise<Buffer> {
  const durationMs = getDurationMs(keyframes);
  if (durationMs < MIN_VIDEO_DURATION_MS || durationMs > MAX_VIDEO_DURATION_MS) {
    throw new Error(
      `The duration is ${durationMs} ms; expected ${MIN_VIDEO_DURATION_MS} to ${MAX_VIDEO_DURATION_MS} ms`,
    );
  }
  for (const rateFactor of RATE_FACTORS) {
    const video = await runFfmpeg(keyframes, rateFactor);
    if (video.length < MAX_VIDEO_BYTES) return video;
  }
  throw new Error(`The video exceeds ${MAX_VIDEO_BYTES} bytes at CRF ${RATE_FACTORS.at(-1)}`);
}
