import type { Order } from "../domain/fields";
import { library } from "./library";

const modes: Record<Order, string> = { ordered: "In order", random: "Random" };

const modeNotes: Record<Order, string> = {
  ordered: "Shown from top to bottom. Drag to reorder.",
  random: "Each one is shown once before any repeats.",
};

export const lists = {
  title: "Lists",
  newList: "New list",
  renameList: "Rename list",
  deleteList: "Delete list",
  notDeletable: "The Interval List theme starts from this list",
  optionsOf: (listName: string): string => `Options for ${listName}`,
  summary: (itemCount: number, mode: Order): string =>
    `${library.wallpaperCount(itemCount)} · ${modes[mode]}`,
  introTitle: "Make a list of your own",
  introMessage: "Gather favourites from any category, then let a theme cycle through them.",
  deletionEffects: "Its wallpapers stay in your Library.",

  modeLabel: "Order",
  modes,
  modeNotes,
  emptyTitle: "This list is empty",
  emptyMessage: "Pick wallpapers from your Library. They join the list in the order you tap them.",
  notFoundTitle: "This list no longer exists",
  showLists: "Show all lists",
  addFromLibrary: "Add from Library",
  removeItem: (title: string): string => `Remove ${title}`,
  removed: (title: string): string => `${title} removed`,

  addToList: "Add to list",
  addTo: (listName: string): string => `Add to ${listName}`,
  addSelected: (count: number): string =>
    count === 0 ? "Tap wallpapers to add" : `Add ${library.wallpaperCount(count)}`,
  alreadyInList: "In list",
  added: (count: number, listName: string): string =>
    count === 0
      ? `Already in ${listName}`
      : `${library.wallpaperCount(count)} added to ${listName}`,
  openList: "Open",
};
