import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import type { CategorySummary } from "../../storage/categories";
import { moveWallpapers, summarizeSelection } from "../../storage/wallpaperSelection";
import { useRuntime } from "../../store/StoreProvider";
import { IconButton, type IconButtonProps } from "../../ui/IconButton";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { useAddToList } from "../lists/useAddToList";
import { listMoveDestinations } from "./sources";
import { useChooseSource } from "./useChooseSource";
import { useDeleteWallpapers } from "./useDeleteWallpapers";
import { usePromptNewCategory } from "./usePromptNewCategory";

type SelectionCommand = (wallpaperIds: readonly string[]) => Promise<boolean>;

interface SelectionBarProps {
  category: CategorySummary;
  selectedIds: ReadonlySet<string>;
  onDone: () => void;
}

export function SelectionBar({ category, selectedIds, onDone }: SelectionBarProps): ReactElement {
  const { database } = useRuntime().storage;
  const { showSnackbar } = useSnackbar();
  const addToList = useAddToList();
  const deleteWallpapers = useDeleteWallpapers();
  const chooseSource = useChooseSource();
  const promptNewCategory = usePromptNewCategory();
  const text = strings.library;
  // Bundled wallpapers can only be hidden, but their category may also hold edited copies.
  const hasOwnWallpapers =
    !category.bundled || summarizeSelection(database, [...selectedIds]).ownCount > 0;

  const moveToCategory: SelectionCommand = async (wallpaperIds) => {
    const destination = await chooseSource({
      title: text.moveTitle,
      sources: listMoveDestinations(database, category.id),
      createLabel: text.newCategory,
      promptNewSource: promptNewCategory,
    });
    if (!destination) return false;
    const movedCount = moveWallpapers(database, wallpaperIds, destination.id);
    showSnackbar({ message: text.moved(movedCount, destination.name) });
    return true;
  };

  const action = useAction(async (command: SelectionCommand) => {
    if (await command([...selectedIds])) onDone();
  }, text.saveFailed);

  function renderButton(
    icon: IconButtonProps["icon"],
    label: string,
    command: SelectionCommand,
  ): ReactElement {
    return (
      <IconButton
        variant="round"
        icon={icon}
        label={label}
        caption={label}
        isDisabled={selectedIds.size === 0}
        onPress={() => action.run(command)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.bar}>
      {renderButton("playlist_add", strings.lists.addToList, addToList)}
      {hasOwnWallpapers && renderButton("drive_file_move", text.move, moveToCategory)}
      {hasOwnWallpapers
        ? renderButton("delete", common.delete, deleteWallpapers)
        : renderButton("visibility_off", text.hide, deleteWallpapers)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "center" },
  button: { width: "33%" },
});
