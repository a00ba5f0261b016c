import type { Wallpaper } from "../../src/domain/wallpaper";
import type { Runtime } from "../../src/store/runtime";
import { addImages, addList } from "../sampleData";
import { createSampleImage, getSampleColor } from "./sampleImage";

type StorageContext = Pick<Runtime, "services" | "storage">;

/** Adds `count` small photos of different colors, with the IDs `<idPrefix>-<index>`. */
export async function addPhotos(
  runtime: StorageContext,
  idPrefix: string,
  count: number,
  fields?: Partial<Wallpaper>,
): Promise<Wallpaper[]> {
  const images = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      createSampleImage({ color: getSampleColor(index) }),
    ),
  );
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
