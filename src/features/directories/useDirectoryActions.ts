import { strings } from "../../i18n";
import { updateDirectory } from "../../storage/watchedDirectories";
import { useRuntime } from "../../store/StoreProvider";
import { type Action, useAction } from "../../ui/useAction";
import { useDialogs } from "../../ui/useDialogs";
import { useSnackbar } from "../../ui/useSnackbar";
import {
  regrantDirectory,
  releaseUnusedGrant,
  removeDirectory,
  rescanDirectory,
} from "./directoryOperations";
import type { DirectorySummary } from "./queries";

export type DirectoryActions = Record<
  "scan" | "watch" | "stopWatching" | "regrant" | "remove",
  Action<[]>
>;

const text = strings.directories;

export function useDirectoryActions(directory: DirectorySummary): DirectoryActions {
  const runtime = useRuntime();
  const { confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();

  const scan = useAction(async () => {
    const { addedIds, removedCount, skippedFiles } = await rescanDirectory(runtime, directory);
    showSnackbar({ message: text.scanResult(addedIds.length, removedCount, skippedFiles.length) });
  }, text.scanFailed);

  const watch = useAction(async () => {
    updateDirectory(runtime.storage.database, directory.id, { monitored: true });
    scan.run();
  }, text.changeFailed);

  const stopWatching = useAction(async () => {
    updateDirectory(runtime.storage.database, directory.id, { monitored: false });
    const action = { label: strings.common.undo, onPress: () => watch.run() };
    showSnackbar({ message: text.stoppedWatching(directory.name), action });
  }, text.changeFailed);

  const regrant = useAction(async () => {
    const picked = await runtime.services.pickers.pickDirectory();
    if (!picked) return;
    const isConfirmed =
      picked.treeUri === directory.path ||
      (await confirm({
        title: text.otherDirectoryTitle(picked.name),
        message: text.otherDirectoryMessage(directory.name),
        confirmLabel: text.otherDirectoryConfirm,
      }));
    if (!isConfirmed) {
      await releaseUnusedGrant(runtime, picked.treeUri);
      return;
    }
    await regrantDirectory(runtime, directory, picked);
    showSnackbar({ message: text.accessRestored(picked.name) });
  }, text.scanFailed);

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: text.removeTitle(directory.name),
      message: text.removeMessage(directory.photoCount),
      confirmLabel: strings.common.remove,
      isDestructive: true,
    });
    if (isConfirmed) await removeDirectory(runtime, directory);
  }, text.changeFailed);

  return { scan, watch, stopWatching, regrant, remove };
}
