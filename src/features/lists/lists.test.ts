import { addList, addTheme } from "../../../dev/sampleData";
import { addBulkWallpapers } from "../../../test/support/largeCategory";
import { createTestRuntime } from "../../../test/support/testRuntime";
import { FAVOURITES_LIST_ID } from "../../domain/list";
import type { Database } from "../../storage/database";
import {
  appendListItems,
  type ListItem,
  listLists,
  moveListItem,
  removeListItem,
  restoreListItem,
  setListMode,
} from "../../storage/lists";
import { getTheme } from "../../storage/themes";
import { listWallpaperIds } from "../../storage/wallpaperPages";
import { setWallpapersHidden } from "../../storage/wallpapers";
import type { Runtime } from "../../store/runtime";
import { addToFavourites } from "./listOperations";

let runtime: Runtime;
let database: Database;

beforeEach(async () => {
  ({ runtime } = await createTestRuntime());
  database = runtime.storage.database;
  addBulkWallpapers(runtime, 5);
  addList(runtime, "trip", ["bulk-1", "bulk-2", "bulk-3", "bulk-4"]);
});

function getOrder(listId = "trip"): string {
  return listWallpaperIds(database, { listId }).join(" ").replaceAll("bulk-", "");
}

it.each([
  ["bulk-1", "bulk-3", "2 3 1 4"],
  ["bulk-4", "bulk-2", "1 4 2 3"],
])("moves %s to the position of %s", (wallpaperId, targetId, expectedOrder) => {
  moveListItem(database, "trip", wallpaperId, targetId);

  expect(getOrder()).toBe(expectedOrder);
});

it("keeps the shuffle state when an item moves", () => {
  const sql = "SELECT wallpaper_id, shuffle_cycle, shuffle_key FROM list_items ORDER BY 1, list_id";
  database.run("UPDATE list_items SET shuffle_cycle = position");
  const expectedRows = database.getAll(sql);

  moveListItem(database, "trip", "bulk-1", "bulk-4");

  expect(database.getAll(sql)).toEqual(expectedRows);
});

it("restores a removed item to its position", () => {
  const item = removeListItem(database, "trip", "bulk-2") as ListItem;

  restoreListItem(database, item);

  expect(getOrder()).toBe("1 2 3 4");
});

it("restores a removed item before one that has taken its position", () => {
  const item = removeListItem(database, "trip", "bulk-4") as ListItem;
  appendListItems(database, "trip", ["bulk-5"]);

  restoreListItem(database, item);

  expect(getOrder()).toBe("1 2 3 4 5");
});

it("appends only the wallpapers that the list lacks", () => {
  expect(appendListItems(database, "trip", ["bulk-2", "bulk-5"])).toBe(1);
  expect(getOrder()).toBe("1 2 3 4 5");
});

it("skips a wallpaper that was deleted after it was selected", () => {
  expect(appendListItems(database, "trip", ["deleted", "bulk-5"])).toBe(1);
});

it("does not count hidden wallpapers", () => {
  setWallpapersHidden(database, ["bulk-2", "bulk-5"], true);

  expect(listLists(database).find(({ id }) => id === "trip")?.itemCount).toBe(3);
});

it("applies a new mode to the rules that read the list, and to no other", () => {
  const { id } = addTheme(runtime, [{ sourceId: "trip" }, { sourceId: "starter" }]);

  setListMode(database, "trip", "random");

  expect(getTheme(database, id)?.rules.map(({ order }) => order)).toEqual(["random", "ordered"]);
});

it("creates Favourites with the first favourite", () => {
  addToFavourites(runtime, "bulk-3");
  addToFavourites(runtime, "bulk-1");

  expect(getOrder(FAVOURITES_LIST_ID)).toBe("3 1");
});
