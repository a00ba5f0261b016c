import fc from "fast-check";

import { videoClipSchema } from "../../domain/wallpaper";
import { type ClipRange, createDefaultClipSettings, getSection, moveRange } from "./clipSettings";
import { formatTimestamp } from "./formatClip";

const SECTION = { startMs: 0, endMs: 200_000 };
const RANGE = { startMs: 10_000, endMs: 20_000 };

test("a new clip is muted and fills the screen", () => {
  expect(createDefaultClipSettings(8_000)).toEqual({
    startMs: 0,
    endMs: 8_000,
    muted: true,
    scale: "fill",
  });
});

test("a handle moves alone within the duration limits", () => {
  expect(moveRange(RANGE, "start", 2_049, SECTION)).toEqual({ startMs: 12_000, endMs: 20_000 });
});

test("the start handle moves the end along at 3 s", () => {
  expect(moveRange(RANGE, "start", 9_000, SECTION)).toEqual({ startMs: 19_000, endMs: 22_000 });
});

test("the end handle moves the start along at 60 s", () => {
  expect(moveRange(RANGE, "end", 80_000, SECTION)).toEqual({ startMs: 40_000, endMs: 100_000 });
});

test("the whole range stops at the end of the section and keeps its duration", () => {
  expect(moveRange(RANGE, "whole", 500_000, SECTION)).toEqual({
    startMs: 190_000,
    endMs: 200_000,
  });
});

test("a section near the end of a long video starts earlier", () => {
  expect(getSection(590_000, 600_000)).toEqual({ startMs: 510_000, endMs: 600_000 });
});

test("any sequence of drags gives a valid clip inside the video", () => {
  const drag = fc.tuple(
    fc.constantFrom("start", "end", "whole"),
    fc.integer({ min: -400_000, max: 400_000 }),
  );
  fc.assert(
    fc.property(
      fc.double({ min: 3_000, max: 300_000, noNaN: true }),
      fc.array(drag),
      (durationMs, drags) => {
        const settings = createDefaultClipSettings(durationMs);
        const range = drags.reduce<ClipRange>(
          (current, [part, offsetMs]) =>
            moveRange(current, part, offsetMs, getSection(0, durationMs)),
          settings,
        );

        const clip = videoClipSchema.parse({
          ...settings,
          ...range,
          wallpaperId: "id",
          sourceUri: "",
        });
        expect(clip.endMs).toBeLessThanOrEqual(durationMs);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [0, "0:00.0"],
  [7_250, "0:07.3"],
  [59_960, "1:00.0"],
  [754_000, "12:34.0"],
])("%i ms is shown as %s", (timeMs, expected) => {
  expect(formatTimestamp(timeMs)).toBe(expected);
});
