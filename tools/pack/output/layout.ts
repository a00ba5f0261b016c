import path from "node:path";
import { PACK_VERSION } from "../../../src/domain/pack";

export const IMAGE_SIZE = { width: 1440, height: 3200 };
export const STARTER_SIZE = { width: 1080, height: 2400 };
export const THUMBNAIL_SIZE = { width: 288, height: 640 };

// Relative to the repository root, where npm runs its scripts.
export const PACK_DIRECTORY = path.join("pack", `v${PACK_VERSION}`);
export const MANIFEST_PATH = path.join(PACK_DIRECTORY, "manifest.json");
export const CATALOG_PATH = "assets/packCatalog.json";
export const STARTER_DIRECTORY = "assets/starter";
export const COVER_DIRECTORY = "assets/covers";
export const STRIP_PATH = "docs/images/pack-strip.webp";
