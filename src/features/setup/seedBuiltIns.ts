import packCatalog from "../../../assets/packCatalog.json";
import { starterAssets } from "../../../assets/starter";
import { LIVE_CATEGORY_ID, PHOTOS_CATEGORY_ID, PRO_CATEGORY_IDS } from "../../domain/category";
import { getRegionHemisphere } from "../../domain/hemisphere";
import { STARTER_LIST_ID } from "../../domain/list";
import { createTemplate, TEMPLATE_IDS } from "../../domain/templates";
import { toIsoString } from "../../domain/time";
import { createWallpaper, type Wallpaper } from "../../domain/wallpaper";
import { builtIns } from "../../i18n/builtIns";
import { insertCategory, listCategories } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { appendListItems, getListHeader, insertList } from "../../storage/lists";
import { getAppDirectories } from "../../storage/paths";
import { listThemeIds, saveTheme } from "../../storage/themes";
import { findStoredWallpaperIds, insertWallpapers } from "../../storage/wallpapers";
import type { Runtime } from "../../store/runtime";

const STARTER_LIST_CATEGORY_IDS = ["dawn", "spring", "clear", "autumn", "dusk", "snow", "night"];

export function getStarterWallpaperId(categoryId: string): string {
  return `starter-${categoryId}`;
}

function insertMissingCategories(database: Database): void {
  const knownIds = new Set(listCategories(database).map(({ id }) => id));
  const userCategories = [
    { id: PHOTOS_CATEGORY_ID, name: builtIns.photosCategoryName },
    { id: LIVE_CATEGORY_ID, name: builtIns.liveCategoryName },
  ].map((category) => ({ ...category, bundled: false, pro: false, assetCount: 0 }));
  const packCategories = packCatalog.categories.map(({ categoryId, assetCount }) => ({
    id: categoryId,
    name: builtIns.packCategoryNames[categoryId] ?? categoryId,
    bundled: true,
    pro: PRO_CATEGORY_IDS.includes(categoryId),
    assetCount,
  }));
  for (const category of [...userCategories, ...packCategories]) {
    if (!knownIds.has(category.id))
      insertCategory(database, { ...category, downloadState: "none" });
  }
}

async function copyStarterWallpaper(
  { files, clock }: Runtime["services"],
  starter: (typeof packCatalog.starters)[number],
): Promise<Wallpaper> {
  const { categoryId } = starter;
  const assets = starterAssets[categoryId];
  if (!assets) throw new Error(`assets/starter has no image for the category ${categoryId}`);
  const baseUri = getAppDirectories(files).starter + categoryId;
  const uri = `${baseUri}.webp`;
  const thumbUri = `${baseUri}.thumb.webp`;
  await files.copyAsset(assets.image, uri);
  await files.copyAsset(assets.thumbnail, thumbUri);
  return createWallpaper({
    ...starter,
    id: getStarterWallpaperId(categoryId),
    kind: "static",
    origin: "bundled",
    uri,
    thumbUri,
    createdAt: toIsoString(clock.now()),
  });
}

/** Inserts each built-in category, starter wallpaper, list and template that is absent. */
export async function seedBuiltIns({
  services,
  storage: { database },
}: Pick<Runtime, "services" | "storage">): Promise<void> {
  const starterIds = packCatalog.starters.map(({ categoryId }) =>
    getStarterWallpaperId(categoryId),
  );
  const storedStarterIds = findStoredWallpaperIds(database, starterIds);
  const starterWallpapers = await Promise.all(
    packCatalog.starters
      .filter(({ categoryId }) => !storedStarterIds.has(getStarterWallpaperId(categoryId)))
      .map((starter) => copyStarterWallpaper(services, starter)),
  );
  const hemisphere = getRegionHemisphere(services.phone.getLocale().regionCode);

  database.transact([], () => {
    insertMissingCategories(database);
    if (starterWallpapers.length > 0) insertWallpapers(database, starterWallpapers);
    if (!getListHeader(database, STARTER_LIST_ID)) {
      insertList(database, {
        id: STARTER_LIST_ID,
        name: builtIns.starterListName,
        mode: "ordered",
      });
      appendListItems(
        database,
        STARTER_LIST_ID,
        STARTER_LIST_CATEGORY_IDS.map(getStarterWallpaperId),
      );
    }
    const storedThemeIds = listThemeIds(database);
    for (const templateId of TEMPLATE_IDS) {
      if (storedThemeIds.includes(templateId)) continue;
      saveTheme(
        database,
        createTemplate(templateId, builtIns.templates[templateId].name, hemisphere),
      );
    }
  });
}
