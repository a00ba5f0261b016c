import type { Wallpaper } from "../../domain/wallpaper";
import { loadEngineState } from "../../storage/engineState";
import { getAppDirectories } from "../../storage/paths";
import { touchRenderEntry } from "../../storage/renderCacheEntries";
import type { Runtime } from "../../store/runtime";

/** The render that the system got, with its global effects; the original once that is evicted. */
export async function getShownImageUri(
  { services: { files }, storage: { database } }: Runtime,
  wallpaper: Pick<Wallpaper, "id" | "uri">,
): Promise<string> {
  const { home, lock } = loadEngineState(database).shown;
  const shown = [home, lock].find((entry) => entry?.wallpaperId === wallpaper.id);
  const fileName = shown && touchRenderEntry(database, shown.contentKey);
  if (!fileName) return wallpaper.uri;
  const renderUri = getAppDirectories(files).renderCache + fileName;
  return (await files.getInfo(renderUri)) ? renderUri : wallpaper.uri;
}
