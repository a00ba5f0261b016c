import { z } from "zod";

import { idSchema, nameSchema } from "./fields";

export const downloadStateSchema = z.enum(["none", "downloading", "ready", "failed"]);
export type DownloadState = z.infer<typeof downloadStateSchema>;

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  bundled: z.boolean(),
  pro: z.boolean(),
  /** "downloading" includes queued. */
  downloadState: downloadStateSchema,
  /** The number of wallpapers that the pack offers for this category; 0 for a user category. */
  assetCount: z.int().nonnegative(),
});
export type Category = z.infer<typeof categorySchema>;

/** The default user category for photos. */
export const PHOTOS_CATEGORY_ID = "my-photos";
/** The default user category for live and video wallpapers; the Charging template reads it. */
export const LIVE_CATEGORY_ID = "live";

export const PRO_CATEGORY_IDS: readonly string[] = [
  "christmas",
  "birthday",
  "new-year",
  "halloween",
  "space",
  "abstract",
];
