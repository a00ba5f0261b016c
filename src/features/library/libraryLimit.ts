import { UserError } from "../../domain/errors";
import { MAX_WALLPAPER_COUNT } from "../../domain/limits";
import { strings } from "../../i18n";
import type { Database } from "../../storage/database";
import { countWallpapers } from "../../storage/wallpapers";

/** Throws a UserError if one more wallpaper would exceed MAX_WALLPAPER_COUNT. */
export function assertLibraryHasRoom(database: Database): void {
  if (countWallpapers(database) >= MAX_WALLPAPER_COUNT) {
    throw new UserError(strings.library.libraryFull);
  }
}
