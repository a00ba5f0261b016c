import type { PackFile } from "../../domain/pack";
import { toIsoString } from "../../domain/time";
import { createWallpaper, type Wallpaper } from "../../domain/wallpaper";
import type { FileSystem } from "../../services/files";
import type { Services } from "../../services/services";
import { getAppDirectories } from "../../storage/paths";

export function getCategoryDirectory(files: FileSystem, categoryId: string): string {
  return `${getAppDirectories(files).pack}${categoryId}/`;
}

/** The ID is the same on every phone, because backups refer to it. */
export function createPackWallpaper(
  { files, clock }: Pick<Services, "files" | "clock">,
  categoryId: string,
  file: PackFile,
): Wallpaper {
  const directoryUri = getCategoryDirectory(files, categoryId);
  return createWallpaper({
    id: `pack-${categoryId}-${file.name.replace(/\.webp$/, "")}`,
    kind: "static",
    origin: "bundled",
    categoryId,
    title: file.title,
    uri: `${directoryUri}${file.name}`,
    thumbUri: `${directoryUri}${file.thumbnail.name}`,
    width: file.width,
    height: file.height,
    createdAt: toIsoString(clock.now()),
  });
}
