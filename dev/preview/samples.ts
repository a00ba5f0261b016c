import { starterAssets } from "../../assets/starter";
import type { Order } from "../../src/domain/fields";
import type { Theme } from "../../src/domain/theme";
import type { Wallpaper } from "../../src/domain/wallpaper";
import type { Runtime } from "../../src/store/runtime";
import type { FakePhone } from "../fakePhone";
import type { PickerAnswers } from "../fakes/pickers";
import { addImages, addList, addTheme, type RuleFields, type ThemeFields } from "../sampleData";
import { fetchBytes, readAsset } from "./browser/browserPlatform";
import { readVideoMetadata } from "./browser/video";

export const CAMERA_DIRECTORY = "DCIM/Camera";

/** Twelve seconds of the starter pictures of dawn, noon, dusk and night, fading into each other. */
const SAMPLE_CLIP_URL = "/samples/lake.mp4";
const SAMPLE_CLIP_PATH = "Movies/A day at the lake.mp4";
const PHOTO_NAMES = ["autumn", "dusk", "spring", "night", "cold", "warm", "dawn", "snow", "storm"];

/** Arranges state quickly, for flows and screenshot scenes. */
export interface Samples {
  /** The IDs are `<idPrefix>-<index>`. */
  addPhotos(idPrefix: string, count: number, fields?: Partial<Wallpaper>): Promise<Wallpaper[]>;
  addPhotoList(listId: string, count: number): Promise<Wallpaper[]>;
  addList(listId: string, wallpaperIds: string[], fields?: { name?: string; mode?: Order }): void;
  addTheme(rules: RuleFields[], fields?: ThemeFields): Theme;
  /** Returns the paths, for `pickers.queueAnswer`. */
  addGalleryPhotos(directoryPath: string, count: number): Promise<string[]>;
  addGalleryVideo(): Promise<PickerAnswers["video"]>;
}

function readSamplePhoto(index: number): Promise<Uint8Array> {
  const name = PHOTO_NAMES[index % PHOTO_NAMES.length] ?? "";
  const asset = starterAssets[name];
  if (!asset) throw new Error(`assets/starter has no picture "${name}"`);
  return readAsset(asset.image);
}

/** Stores the next `count` sample photos of a directory, and returns their paths. */
export function addGalleryPhotos(
  { disk, sharedStorage }: FakePhone,
  directoryPath: string,
  count: number,
): Promise<string[]> {
  const firstIndex = disk.listUris(sharedStorage.getDirectoryUri(directoryPath)).length;
  const addPhoto = async (index: number): Promise<string> => {
    const path = `${directoryPath}/IMG_${1001 + index}.webp`;
    sharedStorage.addFile(path, await readSamplePhoto(index));
    await disk.flush();
    return path;
  };
  return Promise.all(Array.from({ length: count }, (_, offset) => addPhoto(firstIndex + offset)));
}

async function addSampleClip(phone: FakePhone): Promise<string> {
  return phone.sharedStorage.addFile(SAMPLE_CLIP_PATH, await fetchBytes(SAMPLE_CLIP_URL));
}

async function addGalleryVideo(phone: FakePhone): Promise<PickerAnswers["video"]> {
  const uri = await addSampleClip(phone);
  await phone.disk.flush();
  return { path: SAMPLE_CLIP_PATH, ...(await readVideoMetadata(uri)) };
}

/** Gives the pickers of a new phone something to offer. */
export async function addGallerySamples(phone: FakePhone): Promise<void> {
  if (phone.disk.listUris(phone.disk.roots.shared).length > 0) return;
  await addGalleryPhotos(phone, CAMERA_DIRECTORY, 6);
  await addSampleClip(phone);
}

export function createSamples(phone: FakePhone, runtime: Runtime): Samples {
  const addPhotos: Samples["addPhotos"] = async (idPrefix, count, fields) => {
    const images = Array.from({ length: count }, (_, index) => readSamplePhoto(index));
    return addImages(runtime, idPrefix, await Promise.all(images), fields);
  };

  return {
    addPhotos,
    async addPhotoList(listId, count) {
      const photos = await addPhotos(listId, count);
      addList(
        runtime,
        listId,
        photos.map(({ id }) => id),
      );
      return photos;
    },
    addList: (listId, wallpaperIds, fields) => addList(runtime, listId, wallpaperIds, fields),
    addTheme: (rules, fields) => addTheme(runtime, rules, fields),
    addGalleryPhotos: (directoryPath, count) => addGalleryPhotos(phone, directoryPath, count),
    addGalleryVideo: () => addGalleryVideo(phone),
  };
}
