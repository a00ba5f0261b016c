import { getCyclic } from "../core/math";
import { hashText } from "../core/random";
import type { Occasion, Season, Weather } from "../core/stage";
import type { Recipe } from "../drawWallpaper";
import type { LightId } from "../lights";
import type { SceneId } from "../scenes";
import { subjects } from "../scenes/subjects";

export const WALLPAPERS_PER_CATEGORY = 26;

/** The wallpapers of a category cycle through each of these lists. */
export interface Category {
  id: string;
  scenes: readonly SceneId[];
  /** Pairs that suit each other, such as an aurora and a dark sky. */
  skies: readonly (readonly [LightId, Weather])[];
  seasons: readonly Season[];
  occasion?: Occasion;
  /** The first half of a title. The scene's subject is the second half. */
  phrases: readonly string[];
  /** Index of the wallpaper that represents the category. */
  coverIndex: number;
  /** Replacement seeds by index, for wallpapers whose default seed composes poorly. */
  seedOverrides?: Record<number, number>;
}

export interface Wallpaper {
  /** The file name without its extension. */
  slug: string;
  title: string;
  recipe: Recipe;
}

/** Scenes that have one season, whatever the category's. */
const FIXED_SEASONS: Partial<Record<SceneId, Season>> = {
  dunes: "summer",
  canyon: "summer",
  islands: "summer",
  icebergs: "winter",
};

const TEMPERATE_SCENES: readonly SceneId[] = [
  "lake",
  "peaks",
  "lighthouse",
  "city",
  "village",
  "forest",
  "temple",
  "viaduct",
  "castle",
  "river",
  "fields",
  "lookout",
  "waterfall",
  "tree",
];

/** Returns the landscapes that suit any season and weather, rotated to start at `first`. */
export function listTemperateScenes(first: SceneId): SceneId[] {
  const index = TEMPERATE_SCENES.indexOf(first);
  return [...TEMPERATE_SCENES.slice(index), ...TEMPERATE_SCENES.slice(0, index)];
}

function createSlug(title: string): string {
  return title
    .toLowerCase()
    .replaceAll("'", "")
    .replaceAll(/[^a-z0-9]+/g, "-");
}

export function listWallpapers(category: Category): Wallpaper[] {
  const { id, scenes, skies, seasons, occasion, phrases } = category;
  return Array.from({ length: WALLPAPERS_PER_CATEGORY }, (_, index) => {
    const scene = getCyclic(scenes, index);
    // Each pass over the scenes shifts the other lists, so that a scene never repeats its sky.
    const pass = Math.floor(index / scenes.length);
    const shiftedIndex = (index % scenes.length) + pass;
    const [light, weather] = getCyclic(skies, shiftedIndex);
    const season = FIXED_SEASONS[scene] ?? getCyclic(seasons, shiftedIndex);
    const seed = category.seedOverrides?.[index] ?? hashText(`${id}/${index}`);
    const title = `${getCyclic(phrases, shiftedIndex)} ${getCyclic(subjects[scene], hashText(id) + pass)}`;
    return {
      slug: createSlug(title),
      title,
      recipe: { scene, seed, light, weather, season, occasion },
    };
  });
}
