export const video = {
  trimTitle: "Trim your video",
  trimHint: (minSeconds: number, maxSeconds: number): string =>
    `Keep ${minSeconds} to ${maxSeconds} seconds. It plays on a loop.`,
  section: "Part of the video",
  startHandle: "Clip start",
  endHandle: "Clip end",
  duration: (seconds: number): string => `${seconds} s`,
  play: "Play",
  pause: "Pause",
  mute: "Mute",
  muted: "Muted",
  soundOn: "Sound on",
  scaleLabel: "Size on screen",
  scales: { fill: "Fill", fit: "Fit" },
  scaleSummaries: { fill: "Fills the screen", fit: "Fits the screen" },
  defaultTitle: "Video",

  tooShort: (minSeconds: number): string =>
    `This video is shorter than ${minSeconds} seconds. Choose a longer one.`,
  unreadable: "This video can't be read. Choose another one.",
  playbackFailedTitle: "This video can't be played",
  playbackFailedMessage: "It may be damaged, or in a format that this phone can't read.",
  chooseAnother: "Choose another",
  storageFull: "Your phone is out of space. Free some up, or keep a shorter clip.",
  trimFailed: "Couldn't cut this video. Try again, or choose another one.",
};
