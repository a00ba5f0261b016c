import type { Wallpaper } from "../../src/domain/wallpaper";
import type { Runtime } from "../../src/store/runtime";
import { addImages, addList } from "../sampleData";
import { createSampleImage, getSampleColor, SAMPLE_COLOR_COUNT } from "./sampleImage";

type StorageContext = Pick<Runtime, "services" | "storage">;

/** Adds `count` small photos, whose colors repeat only in a large set, with the IDs `<idPrefix>-<index>`. */
export async function addPhotos(
  runtime: StorageContext,
  idPrefix: string,
  count: number,
  fields?: Partial<Wallpaper>,
): Promise<Wallpaper[]> {
  const palette = Array.from({ length: Math.min(count, SAMPLE_COLOR_COUNT) }, (_, index) =>
    createSampleImage({ color: getSampleColor(index) }),
  );
  const contents = await Promise.all(palette);
  const images = Array.from({ length: Math.ceil(count / SAMPLE_COLOR_COUNT) }, () => contents)
    .flat()
    .slice(0, count);
  return addImages(runtime, idPrefix, images, fields);
}

/** Adds an ordered list of `count` new photos, with the IDs `<listId>-<index>`. */
export async function addPhotoList(
  runtime: StorageContext,
  listId: string,
  count: number,
): Promise<Wallpaper[]> {
  const photos = await addPhotos(runtime, listId, count);
  addList(
    runtime,
    listId,
    photos.map(({ id }) => id),
  );
  return photos;
}
