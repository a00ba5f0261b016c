/** Sizes and limits that the help screen and `npm run help:record` share. */

export const ILLUSTRATION_SIZE = { width: 960, height: 1240 };
export const VIDEO_SIZE = { width: 480, height: 1040 };

export const MIN_VIDEO_DURATION_MS = 6_000;
export const MAX_VIDEO_DURATION_MS = 15_000;
export const MAX_VIDEO_BYTES = 300_000;
