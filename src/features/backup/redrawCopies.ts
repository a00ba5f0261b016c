import { NEUTRAL_EFFECTS } from "../../domain/effects";
import type { Wallpaper } from "../../domain/wallpaper";
import type { ImageSource } from "../../render/decodeImage";
import { logFailure } from "../../services/logger";
import { listRedrawableCopies } from "../../storage/missingWallpapers";
import { getAppDirectories } from "../../storage/paths";
import { linkWallpaperFiles } from "../../storage/photoFiles";
import { getWallpaper } from "../../storage/wallpapers";
import { writeEditedImage } from "../effects/saveEditedCopy";
import { type MediaContext, runExclusively } from "../media/mediaContext";
import { withMediaJournal } from "../media/mediaJournal";

/** Gives a missing edited copy its file, drawn from `source` with the copy's effects. */
export async function redrawCopy(
  context: MediaContext,
  copy: Wallpaper,
  source: ImageSource,
): Promise<void> {
  const { services, storage } = context;
  const fileName = `${copy.id}.jpg`;
  const uri = getAppDirectories(services.files).media + fileName;
  const link = { ...copy, uri, thumbUri: uri };
  // A copy that is still on this phone is kept: a failed redraw would remove it.
  if (await services.files.getInfo(uri)) {
    linkWallpaperFiles(storage.database, [link]);
    return;
  }
  await withMediaJournal(context, [fileName], async () => {
    const size = await writeEditedImage(services, source, copy.effects ?? NEUTRAL_EFFECTS, uri);
    linkWallpaperFiles(storage.database, [{ ...link, ...size }]);
  });
}

/** Draws each missing edited copy whose parent has its file, copies of copies included. */
export async function redrawCopies(context: MediaContext): Promise<void> {
  const { database } = context.storage;
  const attemptedIds = new Set<string>();
  for (;;) {
    const copies = listRedrawableCopies(database).filter(({ id }) => !attemptedIds.has(id));
    if (copies.length === 0) return;
    for (const copy of copies) {
      attemptedIds.add(copy.id);
      const parent = getWallpaper(database, copy.parentId ?? "");
      if (parent?.kind !== "static") continue;
      await redrawCopy(context, copy, parent).catch((cause: unknown) =>
        logFailure(`Cannot redraw wallpaper ${copy.id}`, cause),
      );
    }
  }
}

/** A parent can arrive long after the restore: with a download, a grant or an import. */
export function redrawCopiesOnChange(context: MediaContext): void {
  const { changes, database } = context.storage;
  let isQueued = false;
  changes.subscribe((topics) => {
    if (isQueued || !topics.includes("wallpapers")) return;
    if (listRedrawableCopies(database).length === 0) return;
    isQueued = true;
    runExclusively(context, () => redrawCopies(context))
      .finally(() => (isQueued = false))
      .catch((cause: unknown) => logFailure("Cannot redraw the edited copies", cause));
  });
}
