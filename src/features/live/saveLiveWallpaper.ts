import { createId } from "../../domain/createId";
import { UserError } from "../../domain/errors";
import { toIsoString } from "../../domain/time";
import { createWallpaper, type Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import type { InstalledLiveWallpaper } from "../../services/wallpapers";
import { findLiveWallpaperCategories } from "../../storage/liveWallpapers";
import { getAppDirectories } from "../../storage/paths";
import { insertWallpapers } from "../../storage/wallpapers";
import type { Runtime } from "../../store/runtime";
import { assertLibraryHasRoom } from "../library/libraryLimit";
import { withMediaJournal } from "../media/mediaJournal";

/** Adds an installed live wallpaper to the library. Throws a UserError if it is already there. */
export async function saveLiveWallpaper(
  runtime: Runtime,
  { component, name, thumbnailUri }: InstalledLiveWallpaper,
  categoryId: string,
): Promise<Wallpaper> {
  const { clock, files } = runtime.services;
  const { database } = runtime.storage;
  const categoryName = findLiveWallpaperCategories(database)[component];
  if (categoryName !== undefined) {
    throw new UserError(strings.live.picker.alreadyAdded(name, categoryName));
  }
  assertLibraryHasRoom(database);

  const id = createId();
  const fileName = `${id}.png`;
  const thumbUri = thumbnailUri ? getAppDirectories(files).media + fileName : "";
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
    createdAt: toIsoString(clock.now()),
  });
  await withMediaJournal(runtime, [fileName], async () => {
    // The listed thumbnail is in the cache directory, which the system may clear.
    if (thumbnailUri) await files.copy(thumbnailUri, thumbUri);
    insertWallpapers(database, [wallpaper]);
  });
  return wallpaper;
}
