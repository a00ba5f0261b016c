import { PHOTOS_CATEGORY_ID } from "../../domain/category";
import { createId } from "../../domain/createId";
import { type EffectSet, effectSetSchema } from "../../domain/effects";
import { UserError } from "../../domain/errors";
import type { Size } from "../../domain/fields";
import { toIsoString } from "../../domain/time";
import { createWallpaper, type Wallpaper } from "../../domain/wallpaper";
import { strings } from "../../i18n";
import type { ImageSource } from "../../render/decodeImage";
import { renderWallpaper } from "../../render/renderWallpaper";
import type { Services } from "../../services/services";
import { getCategory } from "../../storage/categories";
import { getAppDirectories } from "../../storage/paths";
import { insertWallpapers } from "../../storage/wallpapers";
import type { Runtime } from "../../store/runtime";
import { assertLibraryHasRoom } from "../library/libraryLimit";
import { withMediaJournal } from "../media/mediaJournal";
import { rethrowWriteError } from "../media/storageErrors";

/** Draws `source` with `effects` at the screen's size into `outputUri`, and returns that size. */
export async function writeEditedImage(
  services: Services,
  source: ImageSource,
  effects: EffectSet,
  outputUri: string,
): Promise<Size> {
  const { width, height } = await services.systemWallpaper.getScreenSize();
  await services.files.write(
    outputUri,
    await renderWallpaper(services, source, { width, height }, effects),
  );
  return { width, height };
}

function getCopyTitle({ title }: Wallpaper): string {
  const suffix = strings.editor.copyTitleSuffix;
  return title.endsWith(suffix) ? title : `${title}${suffix}`;
}

/** Adds the copy to its parent's category if that is a user category, else to My photos. */
export async function saveEditedCopy(
  runtime: Runtime,
  parent: Wallpaper,
  effects: EffectSet,
): Promise<Wallpaper> {
  const {
    services,
    storage: { database },
  } = runtime;
  if (parent.kind !== "static") throw new UserError(strings.editor.notEditableTitle);
  assertLibraryHasRoom(database);
  const id = createId();
  const fileName = `${id}.jpg`;
  const uri = getAppDirectories(services.files).media + fileName;

  return withMediaJournal(runtime, [fileName], async () => {
    const size = await writeEditedImage(services, parent, effectSetSchema.parse(effects), uri);
    const isUserCategory = getCategory(database, parent.categoryId)?.bundled === false;
    const copy = createWallpaper({
      id,
      kind: "static",
      origin: "edited",
      categoryId: isUserCategory ? parent.categoryId : PHOTOS_CATEGORY_ID,
      title: getCopyTitle(parent),
      uri,
      thumbUri: uri,
      ...size,
      effects,
      parentId: parent.id,
      // A restore redraws the copy from this file if the parent has been deleted by then.
      original: parent.origin === "user" ? parent.original : null,
      createdAt: toIsoString(services.clock.now()),
    });
    insertWallpapers(database, [copy]);
    return copy;
  }).catch(rethrowWriteError);
}
