import { strings } from "../../i18n";
import { listLists } from "../../storage/lists";
import { deleteList } from "../../storage/sourceDeletion";
import { useRuntime } from "../../store/StoreProvider";
import { useAction } from "../../ui/useAction";
import { type SheetAction, useDialogs } from "../../ui/useDialogs";
import { useSnackbar } from "../../ui/useSnackbar";
import type { ListSource } from "../library/sources";
import { useConfirmSourceDeletion } from "../library/useConfirmSourceDeletion";
import { usePromptName } from "../library/usePromptName";
import { isListDeletable, renameList } from "./listOperations";

type ListCommand = (list: ListSource) => Promise<void>;

/** Returns a function that opens a list's Rename and Delete menu. */
export function useListMenu(onDeleted?: () => void): (list: ListSource) => void {
  const runtime = useRuntime();
  const { database } = runtime.storage;
  const { chooseAction } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const promptName = usePromptName();
  const confirmSourceDeletion = useConfirmSourceDeletion();
  const text = strings.lists;

  const promptRename: ListCommand = async ({ sourceId, name: currentName }) => {
    const siblings = listLists(database);
    const name = await promptName({ title: text.renameList, siblings, currentName });
    if (name !== null) renameList(runtime, sourceId, name);
  };

  const confirmDeletion: ListCommand = async (list) => {
    if (!(await confirmSourceDeletion({ ...list, effects: text.deletionEffects }))) return;
    deleteList(database, list.sourceId);
    showSnackbar({ message: strings.library.sourceDeleted(list.name) });
    onDeleted?.();
  };

  return useAction(async (list: ListSource) => {
    const isDeletable = isListDeletable(list.sourceId);
    const actions: SheetAction<ListCommand>[] = [
      { value: promptRename, label: text.renameList, icon: "edit" },
      {
        value: confirmDeletion,
        label: text.deleteList,
        subtitle: isDeletable ? undefined : text.notDeletable,
        icon: "delete",
        isDestructive: true,
        isDisabled: !isDeletable,
      },
    ];
    const command = await chooseAction({ title: list.name, actions });
    await command?.(list);
  }, strings.library.saveFailed).run;
}
