import { createId } from "../../domain/createId";
import { UserError } from "../../domain/errors";
import { createWallpaper, type Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import type { InstalledLiveWallpaper } from "../../services/wallpapers";
import { findLiveWallpaperCategories } from "../../storage/liveWallpapers";
import { getAppDirectories } from "../../storage/paths";
import { insertWallpapers } from "../../storage/wallpapers";
import type { Runtime } from "../../store/runtime";
import { assertLibraryHasRoom } from "../library/libraryLimit";

/** Adds an installed live wallpaper to the library. Throws a UserError if it is already there. */
export async function saveLiveWallpaper(
  { services: { clock, files }, storage: { database } }: Runtime,
  { component, name, thumbnailUri }: InstalledLiveWallpaper,
  categoryId: string,
): Promise<Wallpaper> {
  const categoryName = findLiveWallpaperCategories(database)[component];
  if (categoryName !== undefined) {
    throw new UserError(strings.live.picker.alreadyAdded(name, categoryName));
  }
  assertLibraryHasRoom(database);

  const id = createId();
  const thumbUri = thumbnailUri ? `${getAppDirectories(files).media}${id}.png` : "";
  // The listed thumbnail is in the cache directory, which the system may clear.
  if (thumbnailUri) await files.copy(thumbnailUri, thumbUri);
  const wallpaper = createWallpaper({
    id,
    kind: "live",
    origin: "user",
    categoryId,
    title: name,
    uri: `live:${component}`,
    liveComponent: component,
    thumbUri,
    width: 0,
    height: 0,
    createdAt: new Date(clock.now()).toISOString(),
  });
  insertWallpapers(database, [wallpaper]);
  return wallpaper;
}
