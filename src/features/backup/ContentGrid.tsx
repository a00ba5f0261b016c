import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { Icon, type IconName } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useFormat } from "../format/useFormat";
import type { ContentCounts } from "./backupContent";

const text = strings.backup;

export function ContentGrid({ counts }: { counts: ContentCounts }): ReactElement {
  const { formatCount } = useFormat();
  const cells: [IconName, string, string][] = [
    ["palette", text.themes, formatCount(counts.themeCount)],
    ["format_list_bulleted", text.lists, formatCount(counts.listCount)],
    ["photo_library", text.wallpapers, formatCount(counts.wallpaperCount)],
    ["grid_view", text.categories, formatCount(counts.categoryCount)],
    ["folder", text.directories, formatCount(counts.directoryCount)],
    ["tune", text.settings, text.included],
  ];
  return (
    <Card style={styles.grid}>
      {cells.map(([icon, label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.cell}>
          <Icon name={icon} color="accent" />
          <View style={styles.texts}>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: spacing.sm },
  cell: {
    flexGrow: 1,
    minWidth: "50%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
  },
  texts: { flexShrink: 1 },
});
