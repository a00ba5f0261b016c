import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LIVE_CATEGORY_ID } from "../../domain/category";
import { strings } from "../../i18n";
import type { CategorySummary } from "../../storage/categories";
import { EmptyState } from "../../ui/EmptyState";
import { ILLUSTRATION_PICTURES } from "../media/illustrations";
import { useHasRoomForIllustration } from "../media/useHasRoomForIllustration";
import { openAddWizard, openHiddenWallpapers } from "./navigation";

interface CategoryEmptyStateProps {
  category: CategorySummary;
  onBrowse: () => void;
}

/** Null for a category that is not downloaded, whose download card says what to do. */
export function CategoryEmptyState({
  category,
  onBrowse,
}: CategoryEmptyStateProps): ReactElement | null {
  const hasRoom = useHasRoomForIllustration();
  const text = strings.library;
  if (category.bundled) {
    return category.downloadState === "ready" ? (
      <EmptyState
        icon="visibility_off"
        title={text.allHiddenTitle}
        message={text.allHiddenMessage}
        action={{ label: text.viewHidden, onPress: () => openHiddenWallpapers(category) }}
      />
    ) : null;
  }
  return (
    <EmptyState
      pictures={hasRoom ? ILLUSTRATION_PICTURES : undefined}
      icon="add_photo_alternate"
      title={text.emptyTitle}
      message={category.id === LIVE_CATEGORY_ID ? text.emptyLiveMessage : text.emptyMessage}
      action={{ label: text.addWallpapers, icon: "add", onPress: () => openAddWizard(category) }}
      secondaryAction={{ label: text.browseCollection, onPress: onBrowse }}
      style={styles.emptyState}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: 0 },
});
