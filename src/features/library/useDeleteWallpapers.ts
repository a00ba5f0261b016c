import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { setWallpapersHidden } from "../../storage/wallpapers";
import { summarizeSelection } from "../../storage/wallpaperSelection";
import { useRuntime } from "../../store/StoreProvider";
import { useAction } from "../../ui/useAction";
import { useDialogs } from "../../ui/useDialogs";
import { useSnackbar } from "../../ui/useSnackbar";
import { deleteWallpapers } from "./deleteWallpapers";

/** Hiding offers Undo, and deleting asks first. Resolves with false if the user cancels. */
export function useDeleteWallpapers(): (wallpaperIds: readonly string[]) => Promise<boolean> {
  const runtime = useRuntime();
  const { database } = runtime.storage;
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const undoHiding = useAction(
    async (wallpaperIds: readonly string[]) => setWallpapersHidden(database, wallpaperIds, false),
    strings.library.saveFailed,
  );

  return async (wallpaperIds) => {
    const { ownCount, bundledCount } = summarizeSelection(database, wallpaperIds);
    if (ownCount === 0) {
      await deleteWallpapers(runtime, wallpaperIds);
      showSnackbar({
        message: strings.library.hidden(bundledCount),
        action: { label: common.undo, onPress: () => undoHiding.run(wallpaperIds) },
      });
      return true;
    }

    const isConfirmed = await confirm({
      title: strings.library.deleteTitle(wallpaperIds.length),
      message: strings.library.deletionEffects(ownCount, bundledCount),
      confirmLabel: common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deleteWallpapers(runtime, wallpaperIds);
    showSnackbar({ message: strings.library.deleted(wallpaperIds.length) });
    return true;
  };
}
