import type { Wallpaper } from "../../domain/wallpaper";
import type { ImageSource } from "../../render/decodeImage";
import { renderThumbnails } from "../../render/renderWallpaper";
import { getWallpaper } from "../../storage/wallpapers";
import { api } from "../../store/api";
import type { Runtime } from "../../store/runtime";
import { getStarterWallpaperId } from "../setup/seedBuiltIns";
import { PRESETS } from "./presets";

const PRESET_THUMBNAIL_SIZE = { width: 132, height: 168 };
const SAMPLE_WALLPAPER_ID = getStarterWallpaperId("dusk");

/** The current wallpaper if it is a readable still image, else a starter picture. */
async function getEffectsSample({ engine, services, storage }: Runtime): Promise<Wallpaper | null> {
  const { currentWallpaper } = await engine.getStatus();
  if (currentWallpaper?.kind === "static" && (await services.files.getInfo(currentWallpaper.uri))) {
    return currentWallpaper;
  }
  return getWallpaper(storage.database, SAMPLE_WALLPAPER_ID);
}

export const { useEffectsSampleQuery, usePresetThumbnailsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Has no tags, so that the picture does not change while its effects are edited. */
    effectsSample: build.query<Wallpaper | null, void>({
      query: () => getEffectsSample,
      keepUnusedDataFor: 0,
    }),
    /** Returns one URI for each entry of PRESETS. */
    presetThumbnails: build.query<string[], ImageSource>({
      query: (source) => (runtime) =>
        renderThumbnails(
          runtime.services,
          source,
          PRESET_THUMBNAIL_SIZE,
          PRESETS.map(({ effects }) => effects),
        ),
    }),
  }),
});
