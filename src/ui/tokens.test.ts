import {
  CARD_SCRIM_OPACITY,
  darkPalette,
  getScrimColor,
  lightPalette,
  SCRIM_OPACITY,
  wallpaperPalette,
} from "./tokens";

/** The RGB channels of a hex color, or of an rgba() color drawn over `backdrop`. */
function parseColor(color: string, backdrop = [255, 255, 255]): number[] {
  if (color.startsWith("#")) {
    return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  }
  const [red, green, blue, alpha] = color.slice("rgba(".length, -1).split(",").map(Number);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
  );
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([lightPalette, darkPalette])("the $scheme palette", (palette) => {
  const fills = ["background", "card", "control", "errorContainer", "warningContainer"] as const;

  test.each(["text", "secondary", "accent", "error", "warning", "success"] as const)(
    "%s has 4.5:1 contrast on every fill",
    (name) => {
      expect(fills.filter((fill) => getContrast(palette[name], palette[fill]) < 4.5)).toEqual([]);
    },
  );

  test("the label of a filled button has 4.5:1 contrast", () => {
    expect(getContrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
    expect(getContrast(palette.onError, palette.error)).toBeGreaterThanOrEqual(4.5);
  });
});

test("the scrim keeps secondary text at 4.5:1 contrast on a white wallpaper", () => {
  const contrast = getContrast(wallpaperPalette.secondary, getScrimColor(SCRIM_OPACITY));
  expect(contrast).toBeGreaterThanOrEqual(4.5);
});

test("a card over the lighter scrim keeps secondary text at 4.5:1 contrast on white", () => {
  const fill = parseColor(wallpaperPalette.card, parseColor(getScrimColor(CARD_SCRIM_OPACITY)));
  const contrast = getContrast(wallpaperPalette.secondary, `rgba(${fill.join()}, 1)`);
  expect(contrast).toBeGreaterThanOrEqual(4.5);
});
