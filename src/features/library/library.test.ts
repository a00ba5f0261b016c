import { addPhotos } from "../../../dev/node/samplePhotos";
import { addList, addTheme } from "../../../dev/sampleData";
import { addBulkWallpapers } from "../../../test/support/largeCategory";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { type Category, PHOTOS_CATEGORY_ID } from "../../domain/category";
import type { Wallpaper } from "../../domain/wallpaper";
import { getCategory } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { listDependentRules } from "../../storage/sourceDeletion";
import { getActiveTheme, setActiveTheme } from "../../storage/themes";
import {
  getWallpaperNeighbors,
  getWallpaperPage,
  listWallpaperIds,
} from "../../storage/wallpaperPages";
import { getWallpaper } from "../../storage/wallpapers";
import { moveWallpapers } from "../../storage/wallpaperSelection";
import type { Runtime } from "../../store/runtime";
import { createCategory, deleteCategory } from "./categoryOperations";
import { deleteWallpapers } from "./deleteWallpapers";

const PHOTOS = { categoryId: PHOTOS_CATEGORY_ID, isHidden: false };

let phone: TestRuntime["phone"];
let runtime: Runtime;
let database: Database;

beforeEach(async () => {
  ({ phone, runtime } = await createTestRuntime());
  database = runtime.storage.database;
});

/** Adds a granted directory with one wallpaper, `camera-0`, whose file stays in place. */
async function addDirectory(categoryId: string, isMonitored: boolean): Promise<string> {
  const treeUri = phone.sharedStorage.grantAccess("DCIM");
  const uri = phone.sharedStorage.addFile("DCIM/a.jpg", "pixels");
  database.run(
    `INSERT INTO watched_directories (id, path, name, category_id, monitored, access_lost)
     VALUES ('dcim', ?, 'DCIM', ?, ?, 0)`,
    [treeUri, categoryId, Number(isMonitored)],
  );
  await addPhotos(runtime, "camera", 1, { categoryId, uri, watchedDirectoryId: "dcim" });
  return uri;
}

function getNeighborIds(wallpaperId: string, listId: string | null): (string | undefined)[] {
  const { previous, next } = getWallpaperNeighbors(database, wallpaperId, listId);
  return [previous?.id, next?.id];
}

describe("pages", () => {
  it("cover a user category once, newest first", () => {
    addBulkWallpapers(runtime, 5);

    const first = getWallpaperPage(database, PHOTOS, null, 3);
    const second = getWallpaperPage(database, PHOTOS, first.nextPosition, 3);

    const titles = [...first.wallpapers, ...second.wallpapers].map(({ title }) => title);
    expect(titles).toEqual(["Photo 5", "Photo 4", "Photo 3", "Photo 2", "Photo 1"]);
    expect(second.nextPosition).toBeNull();
  });

  it.each([PHOTOS, { listId: "starter" }])("of %j are read without a scan or a sort", (scope) => {
    const getAll = jest.spyOn(database, "getAll");
    getWallpaperPage(database, scope, null, 90);
    const [sql, params] = getAll.mock.lastCall ?? [];

    const plan = database.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params);

    expect(plan[0]?.detail).toMatch(/_by_position/);
    expect(plan.map(({ detail }) => detail).join()).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});

describe("neighbors", () => {
  it("follow the grid's order and end at its edges", () => {
    addBulkWallpapers(runtime, 3);

    expect(getNeighborIds("bulk-2", null)).toEqual(["bulk-3", "bulk-1"]);
    expect(getNeighborIds("bulk-3", null)).toEqual([undefined, "bulk-2"]);
  });

  it("follow a list's order and skip hidden wallpapers", async () => {
    addBulkWallpapers(runtime, 3);
    addList(runtime, "mixed", ["bulk-2", "starter-dusk", "bulk-3", "bulk-1"]);
    await deleteWallpapers(runtime, ["starter-dusk"]);

    expect(getNeighborIds("bulk-3", "mixed")).toEqual(["bulk-2", "bulk-1"]);
  });
});

describe("deleting wallpapers", () => {
  it("removes the app's copy of a photo", async () => {
    const [photo] = (await addPhotos(runtime, "photo", 1)) as [Wallpaper];

    await deleteWallpapers(runtime, [photo.id]);

    expect(getWallpaper(database, photo.id)).toBeNull();
    expect(phone.disk.get(photo.uri)).toBeUndefined();
  });

  it("only hides a bundled wallpaper", async () => {
    await deleteWallpapers(runtime, ["starter-dusk"]);

    const wallpaper = getWallpaper(database, "starter-dusk");
    expect(wallpaper?.hidden).toBe(true);
    expect(phone.disk.get(wallpaper?.uri ?? "")).toBeDefined();
  });

  it("keeps a watched directory's file and makes later scans ignore it", async () => {
    const uri = await addDirectory(PHOTOS_CATEGORY_ID, true);

    await deleteWallpapers(runtime, ["camera-0"]);

    expect(phone.disk.get(uri)).toBeDefined();
    expect(database.getAll("SELECT uri, byte_size FROM ignored_files")).toEqual([
      { uri, byte_size: null },
    ]);
  });

  it("releases the grant of an unmonitored directory with its last wallpaper", async () => {
    await addDirectory(PHOTOS_CATEGORY_ID, false);

    await deleteWallpapers(runtime, ["camera-0"]);

    expect(phone.sharedStorage.state.grantedTreeUris).toEqual([]);
  });

  it.each(["media/", "media/../starter/dusk.webp", "media/%2e%2e/a.jpg", "starter/dusk.webp"])(
    "removes nothing for a stored URI of %s",
    async (path) => {
      const uri = `${phone.disk.roots.document}${path}`;
      await addPhotos(runtime, "restored", 1, { uri: `${uri}#`, thumbUri: uri });
      const remove = jest.spyOn(phone.services.files, "remove");

      await deleteWallpapers(runtime, ["restored-0"]);

      expect(remove).not.toHaveBeenCalled();
    },
  );

  it("selects and deletes 10,000 wallpapers with a fixed number of statements", async () => {
    addBulkWallpapers(runtime, 10_000);
    await phone.settle();
    const initialCount = phone.sql.state.statementCount;

    await deleteWallpapers(runtime, listWallpaperIds(database, PHOTOS));

    expect(phone.sql.state.statementCount - initialCount).toBeLessThan(30);
    expect(getCategory(database, PHOTOS_CATEGORY_ID)?.visibleCount).toBe(0);
  });
});

describe("moving wallpapers", () => {
  it("starts them in the first shuffle cycle of their new category", () => {
    addBulkWallpapers(runtime, 1);
    database.run("UPDATE wallpapers SET shuffle_cycle = 7");
    const { id } = createCategory(runtime, "Trips");

    moveWallpapers(database, ["bulk-1"], id);

    expect(
      database.getAll("SELECT id, shuffle_cycle FROM wallpapers WHERE category_id = ?", [id]),
    ).toEqual([{ id: "bulk-1", shuffle_cycle: 0 }]);
  });

  it("leaves a bundled wallpaper in its category", () => {
    expect(moveWallpapers(database, ["starter-dusk"], PHOTOS_CATEGORY_ID)).toBe(0);
  });
});

describe("deleting a category", () => {
  let category: Category;

  beforeEach(() => {
    category = createCategory(runtime, "Trips");
  });

  it("removes its copied files and releases its directories' grants", async () => {
    const [photo] = await addPhotos(runtime, "trip", 1, { categoryId: category.id });
    await addDirectory(category.id, true);

    await deleteCategory(runtime, category);

    expect(phone.disk.get(photo?.uri ?? "")).toBeUndefined();
    expect(phone.sharedStorage.state.grantedTreeUris).toEqual([]);
  });

  it("keeps a grant that a wallpaper in another category needs", async () => {
    await addDirectory(category.id, true);
    moveWallpapers(database, ["camera-0"], PHOTOS_CATEGORY_ID);

    await deleteCategory(runtime, category);

    expect(phone.sharedStorage.state.grantedTreeUris).toHaveLength(1);
    expect(getWallpaper(database, "camera-0")?.watchedDirectoryId).toBe("dcim");
  });

  it("can name the rules that read it beforehand", () => {
    const source = { sourceType: "category", sourceId: category.id } as const;
    const theme = addTheme(runtime, [{ sourceId: "starter" }, source]);

    expect(listDependentRules(database, source)).toEqual([
      { themeName: theme.name, rule: theme.rules[1] },
    ]);
  });

  it("deactivates a theme that loses its last rule", async () => {
    const theme = addTheme(runtime, [{ sourceType: "category", sourceId: category.id }]);
    setActiveTheme(database, theme.id);

    await deleteCategory(runtime, category);

    expect(getActiveTheme(database)).toBeNull();
  });

  it("refuses a default category", async () => {
    await expect(deleteCategory(runtime, { ...category, id: PHOTOS_CATEGORY_ID })).rejects.toThrow(
      "built in",
    );
  });
});
