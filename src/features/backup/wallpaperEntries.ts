import { createWallpaper, type Wallpaper } from "../../domain/wallpaper";
import type { Database } from "../../storage/database";
import { getVideoClip } from "../../storage/videoClips";
import { getTitle } from "../media/fileNames";
import type { WallpaperEntry } from "./backupSchema";

/** Tree URIs by directory ID. */
export type DirectoryPaths = ReadonlyMap<string, string>;

export function getUriSuffix(uri: string, path: string | undefined): string | null {
  return path !== undefined && uri.startsWith(path) ? uri.slice(path.length) : null;
}

export function toEntry(
  database: Database,
  wallpaper: Wallpaper,
  paths: DirectoryPaths,
): WallpaperEntry {
  const { id, categoryId, title, createdAt, width, height, original } = wallpaper;
  const imageFields = { id, categoryId, createdAt, width, height };
  if (wallpaper.origin === "bundled") {
    return { type: "bundled", id, categoryId, title, hidden: wallpaper.hidden };
  }
  if (wallpaper.liveComponent !== null) {
    return { type: "live", id, categoryId, createdAt, title, component: wallpaper.liveComponent };
  }
  if (wallpaper.kind === "video") {
    const clip = getVideoClip(database, id);
    return {
      type: "video",
      ...imageFields,
      title,
      original,
      clip: clip && {
        startMs: clip.startMs,
        endMs: clip.endMs,
        muted: clip.muted,
        scale: clip.scale,
      },
    };
  }
  if (wallpaper.origin === "edited") {
    const { parentId, effects } = wallpaper;
    return { type: "edited", ...imageFields, title, parentId, effects, original };
  }
  if (wallpaper.watchedDirectoryId !== null) {
    return {
      type: "file",
      ...imageFields,
      directoryId: wallpaper.watchedDirectoryId,
      uriSuffix: getUriSuffix(wallpaper.uri, paths.get(wallpaper.watchedDirectoryId)),
      name: original?.name ?? title,
      byteSize: original?.byteSize ?? 0,
    };
  }
  const isTitleDerived = original !== null && getTitle(original.name) === title;
  return { type: "photo", ...imageFields, ...(isTitleDerived ? {} : { title }), original };
}

/** The URI that identifies the entry's wallpaper on any phone, if it has one. */
export function getEntryUri(entry: WallpaperEntry, paths: DirectoryPaths): string | null {
  if (entry.type === "live") return `live:${entry.component}`;
  if (entry.type !== "file" || entry.uriSuffix === null) return null;
  return `${paths.get(entry.directoryId)}${entry.uriSuffix}`;
}

function getTypeFields(entry: WallpaperEntry): Partial<Wallpaper> & Pick<Wallpaper, "title"> {
  switch (entry.type) {
    case "bundled":
      return { origin: "bundled", title: entry.title };
    case "photo":
      return {
        title: entry.title ?? getTitle(entry.original?.name ?? ""),
        original: entry.original,
      };
    case "file":
      return {
        title: getTitle(entry.name),
        original: { assetId: null, name: entry.name, byteSize: entry.byteSize },
        watchedDirectoryId: entry.directoryId,
      };
    case "edited":
      return {
        origin: "edited",
        title: entry.title,
        parentId: entry.parentId,
        effects: entry.effects,
        original: entry.original,
      };
    case "video":
      return { kind: "video", title: entry.title, original: entry.original };
    case "live":
      return { kind: "live", title: entry.title, liveComponent: entry.component };
  }
}

/** Every restored row starts as missing: only a file that the app finds itself is ever read. */
export function toMissingWallpaper(
  entry: WallpaperEntry,
  paths: DirectoryPaths,
  restoredAt: string,
): Wallpaper {
  return createWallpaper({
    id: entry.id,
    kind: "static",
    origin: "user",
    categoryId: entry.categoryId,
    uri: getEntryUri(entry, paths) ?? `missing:${entry.id}`,
    thumbUri: "",
    width: "width" in entry ? entry.width : 0,
    height: "height" in entry ? entry.height : 0,
    missing: true,
    createdAt: "createdAt" in entry ? entry.createdAt : restoredAt,
    ...getTypeFields(entry),
  });
}
