import type { ThumbnailSource } from "../../ui/Thumbnail";
import { getCategoryCover } from "../downloads/packCatalog";

/** Stands in where the user's own pictures are not known yet. */
export const ILLUSTRATION_PICTURES: readonly ThumbnailSource[] = ["dusk", "spring", "night"].map(
  getCategoryCover,
);
