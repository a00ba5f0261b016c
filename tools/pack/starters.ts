import type { Recipe } from "./drawWallpaper";

export interface Starter {
  categoryId: string;
  title: string;
  recipe: Recipe;
}

/** One scene and seed, so that every starter shows the same landscape. */
const LANDSCAPE = { scene: "lake", seed: 4 } as const;

function createStarter(
  categoryId: string,
  title: string,
  ...[light, weather, season, occasion]: [
    Recipe["light"],
    Recipe["weather"],
    Recipe["season"],
    Recipe["occasion"]?,
  ]
): Starter {
  return { categoryId, title, recipe: { ...LANDSCAPE, light, weather, season, occasion } };
}

export const starters: readonly Starter[] = [
  createStarter("clear", "Vane Lake in Sunshine", "azure", "clear", "summer"),
  createStarter("cloudy", "Vane Lake under Clouds", "silver", "cloudy", "summer"),
  createStarter("rain", "Vane Lake in the Rain", "drizzle", "rain", "summer"),
  createStarter("storm", "Storm over Vane Lake", "violet", "storm", "summer"),
  createStarter("snow", "Snowfall on Vane Lake", "flurry", "snow", "winter"),
  createStarter("fog", "Vane Lake in the Mist", "sage", "fog", "summer"),
  createStarter("dawn", "Vane Lake at Dawn", "peach", "fair", "summer"),
  createStarter("dusk", "Vane Lake at Dusk", "crimson", "fair", "summer"),
  createStarter("night", "Stars over Vane Lake", "navy", "clear", "summer"),
  createStarter("warm", "High Summer at Vane Lake", "gold", "clear", "summer"),
  createStarter("cold", "Frost on Vane Lake", "glacier", "clear", "winter"),
  createStarter("spring", "Vane Lake in Bloom", "blossom", "fair", "spring"),
  createStarter("autumn", "Vane Lake in Autumn", "harvest", "fair", "autumn"),
  createStarter("christmas", "Christmas at Vane Lake", "sapphire", "snow", "winter", "christmas"),
  createStarter("birthday", "A Party at Vane Lake", "candy", "fair", "summer", "birthday"),
  createStarter("new-year", "Midnight at Vane Lake", "ink", "clear", "winter", "new-year"),
  createStarter("halloween", "Halloween at Vane Lake", "pumpkin", "fair", "autumn", "halloween"),
];
