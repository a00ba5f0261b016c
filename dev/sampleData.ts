import { PHOTOS_CATEGORY_ID } from "../src/domain/category";
import { createId } from "../src/domain/createId";
import type { Order } from "../src/domain/fields";
import { DEFAULT_INTERVAL_MIN, type Rule, type Theme } from "../src/domain/theme";
import { toIsoString } from "../src/domain/time";
import { createWallpaper, type Wallpaper } from "../src/domain/wallpaper";
import { appendListItems, insertList } from "../src/storage/lists";
import { getAppDirectories } from "../src/storage/paths";
import { saveTheme } from "../src/storage/themes";
import { insertWallpapers } from "../src/storage/wallpapers";
import type { Runtime } from "../src/store/runtime";

type StorageContext = Pick<Runtime, "services" | "storage">;

/** Without other fields: an ordered pick from the list `sourceId`, always, with no trigger. */
export type RuleFields = Pick<Rule, "sourceId"> & Partial<Rule>;
export type ThemeFields = Partial<Omit<Theme, "rules">>;

/** Stores each image as a user's photo. The IDs are `<idPrefix>-0`, `<idPrefix>-1` and so on. */
export async function addImages(
  { services, storage }: StorageContext,
  idPrefix: string,
  images: readonly Uint8Array[],
  fields: Partial<Wallpaper> = {},
): Promise<Wallpaper[]> {
  const { clock, files, imageDecoder } = services;
  const wallpapers: Wallpaper[] = [];
  for (const [index, image] of images.entries()) {
    const uri = `${getAppDirectories(files).media}${createId()}`;
    await files.write(uri, image);
    const [header] = await imageDecoder.readHeaders([uri]);
    wallpapers.push(
      createWallpaper({
        id: `${idPrefix}-${index}`,
        kind: "static",
        origin: "user",
        categoryId: PHOTOS_CATEGORY_ID,
        title: `Photo ${index + 1}`,
        uri,
        thumbUri: uri,
        width: header?.width ?? 1,
        height: header?.height ?? 1,
        createdAt: toIsoString(clock.now()),
        ...fields,
      }),
    );
  }
  insertWallpapers(storage.database, wallpapers);
  return wallpapers;
}

export function addList(
  { storage }: StorageContext,
  listId: string,
  wallpaperIds: readonly string[],
  { name = listId, mode = "ordered" }: { name?: string; mode?: Order } = {},
): void {
  insertList(storage.database, { id: listId, name, mode });
  appendListItems(storage.database, listId, wallpaperIds);
}

/** The rule IDs are `<themeId>-0`, `<themeId>-1` and so on. */
export function buildTheme(rules: readonly RuleFields[], fields: ThemeFields = {}): Theme {
  const themeId = fields.id ?? "my-theme";
  return {
    id: themeId,
    name: "My theme",
    pro: false,
    builtIn: false,
    target: "both",
    active: false,
    ...fields,
    rules: rules.map((rule, priority) => ({
      id: `${themeId}-${priority}`,
      themeId,
      priority,
      condition: { type: "always", params: {} },
      extraConditions: [],
      sourceType: "list",
      order: "ordered",
      triggers: [],
      intervalMin: DEFAULT_INTERVAL_MIN,
      ...rule,
    })),
  };
}

/** Stores the theme without activating it. */
export function addTheme(
  { storage }: StorageContext,
  rules: readonly RuleFields[],
  fields?: ThemeFields,
): Theme {
  const theme = buildTheme(rules, fields);
  saveTheme(storage.database, theme);
  return theme;
}
