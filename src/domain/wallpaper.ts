import { z } from "zod";

import { effectSetSchema } from "./effects";
import { dateTimeSchema, idSchema } from "./fields";
import { MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS } from "./limits";

/** Identifies the gallery file that a picked photo was copied from. */
export const originalReferenceSchema = z.object({
  assetId: z.string().nullable(),
  name: z.string(),
  byteSize: z.int().nonnegative(),
});
export type OriginalReference = z.infer<typeof originalReferenceSchema>;

export const wallpaperKindSchema = z.enum(["static", "live", "video"]);
export type WallpaperKind = z.infer<typeof wallpaperKindSchema>;

export const wallpaperSchema = z.object({
  id: idSchema,
  kind: wallpaperKindSchema,
  origin: z.enum(["bundled", "user", "edited"]),
  categoryId: idSchema,
  title: z.string(),
  /** Unique in the library. A live wallpaper has `live:<liveComponent>`. */
  uri: z.string().min(1),
  liveComponent: z.string().nullable(),
  thumbUri: z.string(),
  /** Upright dimensions in pixels; 0 for a live wallpaper. */
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  hidden: z.boolean(),
  /** True for a restored entry whose file has not been relinked yet. */
  missing: z.boolean(),
  /** The effects that an edited copy was drawn with. The file at `uri` already contains them. */
  effects: effectSetSchema.nullable(),
  parentId: idSchema.nullable(),
  original: originalReferenceSchema.nullable(),
  watchedDirectoryId: idSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type Wallpaper = z.infer<typeof wallpaperSchema>;

type DefaultedField =
  | "liveComponent"
  | "hidden"
  | "missing"
  | "effects"
  | "parentId"
  | "original"
  | "watchedDirectoryId";

export function createWallpaper(
  fields: Omit<Wallpaper, DefaultedField> & Partial<Wallpaper>,
): Wallpaper {
  return {
    liveComponent: null,
    hidden: false,
    missing: false,
    effects: null,
    parentId: null,
    original: null,
    watchedDirectoryId: null,
    ...fields,
  };
}

export const videoScaleSchema = z.enum(["fill", "fit"]);
export type VideoScale = z.infer<typeof videoScaleSchema>;

export const videoClipSchema = z
  .object({
    wallpaperId: idSchema,
    sourceUri: z.string(),
    startMs: z.int().nonnegative(),
    endMs: z.int().positive(),
    muted: z.boolean(),
    scale: videoScaleSchema,
  })
  .refine(
    ({ startMs, endMs }) =>
      endMs - startMs >= MIN_CLIP_DURATION_MS && endMs - startMs <= MAX_CLIP_DURATION_MS,
    {
      path: ["endMs"],
      message: `endMs - startMs must be from ${MIN_CLIP_DURATION_MS} to ${MAX_CLIP_DURATION_MS}`,
    },
  );
export type VideoClip = z.infer<typeof videoClipSchema>;
