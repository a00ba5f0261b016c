import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import type { CategorySummary } from "../../storage/categories";
import { Banner } from "../../ui/Banner";
import { Text } from "../../ui/Text";
import { sizes, spacing } from "../../ui/tokens";
import { DownloadCard } from "../downloads/DownloadCard";
import { useSettings } from "../settings/useSettings";

interface CategoryHeaderProps {
  category: CategorySummary;
  /** Buttons that act on the whole category. */
  children?: ReactNode;
}

/** What scrolls above a category's grid: its download, its Pro lock and its count. */
export function CategoryHeader({ category, children }: CategoryHeaderProps): ReactElement {
  const { proUnlocked } = useSettings();
  const text = strings.library;
  const isDownloadable = category.bundled && category.downloadState !== "ready";
  const hasToolbar = !isDownloadable || category.visibleCount + category.hiddenCount > 0;
  const describeCount = isDownloadable ? text.countWithoutDownload : text.wallpaperCount;
  return (
    <>
      {isDownloadable && <DownloadCard category={category} />}
      {category.pro && !proUnlocked && (
        <Banner
          icon="lock"
          message={text.proNote}
          action={{ label: text.unlockPro, onPress: () => router.push("/purchase") }}
        />
      )}
      {hasToolbar && (
        <View style={styles.toolbar}>
          <Text variant="label" color="secondary" style={styles.count}>
            {category.visibleCount > 0 && describeCount(category.visibleCount)}
          </Text>
          <View style={styles.buttons}>{children}</View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
    marginRight: -spacing.sm,
  },
  count: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.sm },
  buttons: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
});
