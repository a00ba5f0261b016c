import { z } from "zod";

import { idSchema, nameSchema, orderSchema } from "./fields";

export const wallpaperListSchema = z.object({
  id: idSchema,
  name: nameSchema,
  itemIds: z.array(idSchema),
  mode: orderSchema,
  /** The 1-based position of the last ordered pick; 0 before the first. */
  cursor: z.int().nonnegative(),
});
export type WallpaperList = z.infer<typeof wallpaperListSchema>;

/** The list of starter pictures that the Interval List template reads. */
export const STARTER_LIST_ID = "starter";
/** Created by the first "Add to favourites". */
export const FAVOURITES_LIST_ID = "favourites";
