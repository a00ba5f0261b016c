import sharp from "sharp";

import { readAssetModule } from "../../../dev/node/assetModules";
import {
  ILLUSTRATION_SIZE,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_MS,
  MIN_VIDEO_DURATION_MS,
} from "./media";
import { HELP_TOPICS } from "./topics";
import { getCardIndexAt, getTutorial } from "./tutorials";

/** Reads the time scale and the duration of an MP4's version 0 movie header. */
function readDurationMs(video: Buffer): number {
  const headerOffset = video.indexOf("mvhd");
  return (video.readUInt32BE(headerOffset + 20) / video.readUInt32BE(headerOffset + 16)) * 1000;
}

describe.each(HELP_TOPICS)("%s", (topic) => {
  const readVideo = (): Buffer => Buffer.from(readAssetModule(getTutorial(topic).video));

  it("has two to four cards", () => {
    expect([2, 3, 4]).toContain(getTutorial(topic).cards.length);
  });

  it("has an illustration for each card", async () => {
    for (const { image } of getTutorial(topic).cards) {
      const metadata = await sharp(readAssetModule(image)).metadata();
      expect(metadata).toMatchObject({ format: "webp", ...ILLUSTRATION_SIZE });
    }
  });

  it("has an H.264 video under the size limit", () => {
    expect(readVideo().includes("avcC")).toBe(true);
    expect(readVideo().length).toBeLessThan(MAX_VIDEO_BYTES);
  });

  it("has a video within the duration limits", () => {
    expect(readDurationMs(readVideo())).toBeGreaterThanOrEqual(MIN_VIDEO_DURATION_MS);
    expect(readDurationMs(readVideo())).toBeLessThanOrEqual(MAX_VIDEO_DURATION_MS);
  });
});

it("selects each card from its start time until the next card's", () => {
  const tutorial = getTutorial("home");
  const getIndexes = (offsetMs: number): number[] =>
    tutorial.cards.map(({ startMs }) => getCardIndexAt(tutorial, startMs + offsetMs));

  expect(getIndexes(0)).toEqual([0, 1, 2, 3]);
  expect(getIndexes(-1)).toEqual([0, 0, 1, 2]);
});
