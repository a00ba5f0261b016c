import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { type CategorySummary, listCategories } from "../../storage/categories";
import { listWallpaperIds } from "../../storage/wallpaperPages";
import { summarizeSelection } from "../../storage/wallpaperSelection";
import { listDirectories } from "../../storage/watchedDirectories";
import { useRuntime } from "../../store/StoreProvider";
import { useAction } from "../../ui/useAction";
import { type SheetAction, useDialogs } from "../../ui/useDialogs";
import { useSnackbar } from "../../ui/useSnackbar";
import { getDownloadOffer } from "../downloads/downloadOffer";
import { queueDownloads } from "../downloads/downloadQueue";
import { uninstallCategory } from "../downloads/installation";
import { getDownloadByteSize } from "../downloads/packCatalog";
import { useFormat } from "../format/useFormat";
import { deleteCategory, isCategoryDeletable, renameCategory } from "./categoryOperations";
import { deleteWallpapers } from "./deleteWallpapers";
import { useConfirmSourceDeletion } from "./useConfirmSourceDeletion";
import { usePromptName } from "./usePromptName";
import { usePromptNewCategory } from "./usePromptNewCategory";

type CategoryCommand = (category: CategorySummary) => Promise<void>;

export interface CategoryActions {
  openMenu: (category: CategorySummary) => void;
  removeAll: (category: CategorySummary) => void;
  create: () => void;
}

export function useCategoryActions(onCreated: (categoryId: string) => void): CategoryActions {
  const runtime = useRuntime();
  const { database } = runtime.storage;
  const { chooseAction, confirm } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const { formatByteSize } = useFormat();
  const promptName = usePromptName();
  const promptNewCategory = usePromptNewCategory();
  const confirmSourceDeletion = useConfirmSourceDeletion();
  const text = strings.library;

  async function promptCreation(): Promise<void> {
    const category = await promptNewCategory();
    if (category) onCreated(category.id);
  }

  const promptRename: CategoryCommand = async ({ id, name: currentName }) => {
    const siblings = listCategories(database);
    const name = await promptName({ title: text.renameCategory, siblings, currentName });
    if (name !== null) renameCategory(runtime, id, name);
  };

  const confirmRemoveAll: CategoryCommand = async ({ id, name }) => {
    const wallpaperIds = listWallpaperIds(database, { categoryId: id, isHidden: false });
    const { ownCount, bundledCount } = summarizeSelection(database, wallpaperIds);
    const isConfirmed = await confirm({
      title: text.removeAllTitle(name),
      message: text.deletionEffects(ownCount, bundledCount),
      confirmLabel: text.removeAll,
      isDestructive: true,
    });
    if (isConfirmed) await deleteWallpapers(runtime, wallpaperIds);
  };

  const confirmDeletion: CategoryCommand = async (category) => {
    const { id, name, visibleCount } = category;
    const directoryNames = listDirectories(database)
      .filter(({ categoryId, monitored }) => categoryId === id && monitored)
      .map((directory) => directory.name);
    const effects = [
      visibleCount === 0 ? text.emptyCategoryDeletion : text.deletionEffects(visibleCount, 0),
      directoryNames.length > 0 && text.directoriesUnwatched(directoryNames),
    ]
      .filter(Boolean)
      .join(" ");
    if (!(await confirmSourceDeletion({ sourceType: "category", sourceId: id, name, effects }))) {
      return;
    }
    await deleteCategory(runtime, category);
    showSnackbar({ message: text.sourceDeleted(name) });
  };

  const confirmDownloadRemoval: CategoryCommand = async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: strings.downloads.removeTitle(name),
      message: strings.downloads.removeMessage(formatByteSize(getDownloadByteSize([id]))),
      confirmLabel: common.remove,
      isDestructive: true,
    });
    if (isConfirmed) await uninstallCategory(runtime, id, "none");
  };

  const chooseCommand: CategoryCommand = async (category) => {
    const actions: (SheetAction<CategoryCommand> | false)[] = [
      getDownloadOffer([category], [category.id]) !== null && {
        value: async ({ id }) => queueDownloads(runtime, [id]),
        label: strings.downloads.download,
        icon: "download",
      },
      !category.bundled && { value: promptRename, label: text.renameCategory, icon: "edit" },
      category.downloadState === "ready" &&
        category.bundled && {
          value: confirmDownloadRemoval,
          label: strings.downloads.remove,
          subtitle: strings.downloads.removeSubtitle(
            formatByteSize(getDownloadByteSize([category.id])),
          ),
          icon: "cloud_off",
        },
      {
        value: confirmRemoveAll,
        label: text.removeAllFromCategory,
        icon: "delete_sweep",
        isDestructive: true,
        isDisabled: category.visibleCount === 0,
      },
      isCategoryDeletable(category) && {
        value: confirmDeletion,
        label: text.deleteCategory,
        icon: "delete",
        isDestructive: true,
      },
    ];
    const command = await chooseAction({
      title: category.name,
      actions: actions.filter((action) => action !== false),
    });
    await command?.(category);
  };

  return {
    openMenu: useAction(chooseCommand, text.saveFailed).run,
    removeAll: useAction(confirmRemoveAll, text.saveFailed).run,
    create: useAction(promptCreation, text.saveFailed).run,
  };
}
