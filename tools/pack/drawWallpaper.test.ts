import { drawWallpaper, type Recipe } from "./drawWallpaper";

const TEST_WIDTH = 45;
const recipe: Recipe = {
  scene: "dunes",
  seed: 2,
  light: "crimson",
  weather: "clear",
  season: "summer",
};

function drawPixels(changes: Partial<Recipe> = {}): Buffer {
  return Buffer.from(drawWallpaper({ ...recipe, ...changes }, TEST_WIDTH).data());
}

test("draws the same pixels for the same recipe", () => {
  expect(drawPixels().equals(drawPixels())).toBe(true);
});

test.each<Partial<Recipe>>([
  { seed: 4 },
  { light: "navy" },
  { weather: "rain" },
  { occasion: "new-year" },
])("draws different pixels for %j", (changes) => {
  expect(drawPixels(changes).equals(drawPixels())).toBe(false);
});

test("leaves the top quarter of a true black scene unlit", () => {
  const pixels = drawPixels({ scene: "eclipse" });
  const colorChannels = pixels.subarray(0, pixels.length / 4).filter((_, index) => index % 4 !== 3);
  expect(Math.max(...colorChannels)).toBe(0);
});
