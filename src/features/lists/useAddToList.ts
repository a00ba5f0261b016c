import { router } from "expo-router";

import { strings } from "../../i18n";
import { appendListItems } from "../../storage/lists";
import { useRuntime } from "../../store/StoreProvider";
import { useSnackbar } from "../../ui/useSnackbar";
import { listListSources } from "../library/sources";
import { useChooseSource } from "../library/useChooseSource";
import { useRequireProFor } from "./useRequireProFor";
import { usePromptNewList } from "./usePromptNewList";

/** Asks for a list and appends the wallpapers. Resolves with false if the user cancels. */
export function useAddToList(): (wallpaperIds: readonly string[]) => Promise<boolean> {
  const { database } = useRuntime().storage;
  const requireProFor = useRequireProFor();
  const chooseSource = useChooseSource();
  const promptNewList = usePromptNewList();
  const { showSnackbar } = useSnackbar();

  return async (wallpaperIds) => {
    if (!(await requireProFor(wallpaperIds))) return false;
    const list = await chooseSource({
      title: strings.lists.addToList,
      sources: listListSources(database),
      createLabel: strings.lists.newList,
      promptNewSource: promptNewList,
    });
    if (!list) return false;
    const addedCount = appendListItems(database, list.id, wallpaperIds);
    showSnackbar({
      message: strings.lists.added(addedCount, list.name),
      action: { label: strings.lists.openList, onPress: () => router.push(`/lists/${list.id}`) },
    });
    return true;
  };
}
