import type { Category } from "./category";
import { daytimeCategories } from "./daytime";
import { graphicCategories } from "./graphic";
import { occasionCategories } from "./occasion";
import { seasonCategories } from "./season";
import { weatherCategories } from "./weather";

export const categories: readonly Category[] = [
  ...weatherCategories,
  ...daytimeCategories,
  ...seasonCategories,
  ...occasionCategories,
  ...graphicCategories,
];

export function getCategory(id: string): Category {
  const category = categories.find((candidate) => candidate.id === id);
  if (!category) {
    const ids = categories.map((candidate) => candidate.id).join(", ");
    throw new Error(`Unknown category ID "${id}". Expected one of: ${ids}.`);
  }
  return category;
}
