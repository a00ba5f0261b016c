import type { ReactElement } from "react";

import { strings } from "../../i18n";
import type { CategorySummary } from "../../storage/categories";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { openHiddenWallpapers } from "./navigation";
import type { CategoryActions } from "./useCategoryActions";

interface CategoryButtonsProps {
  category: CategorySummary;
  actions: CategoryActions;
  onStartSelection: () => void;
}

export function CategoryButtons({
  category,
  actions,
  onStartSelection,
}: CategoryButtonsProps): ReactElement {
  const text = strings.library;
  return (
    <>
      {category.hiddenCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={text.hiddenCount(category.hiddenCount)}
          onPress={() => openHiddenWallpapers(category)}
        />
      )}
      {category.visibleCount > 0 && (
        <>
          <IconButton
            icon="check_circle"
            label={text.select}
            color="secondary"
            onPress={onStartSelection}
          />
          <IconButton
            icon="delete_sweep"
            label={text.removeAllFromCategory}
            color="secondary"
            onPress={() => actions.removeAll(category)}
          />
        </>
      )}
      <IconButton
        icon="more_vert"
        label={text.categoryOptions}
        color="secondary"
        onPress={() => actions.openMenu(category)}
      />
    </>
  );
}
