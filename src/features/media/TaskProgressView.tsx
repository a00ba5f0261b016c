import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Card } from "../../ui/Card";
import { usePalette } from "../../ui/palette";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import type { ThumbnailSource } from "../../ui/Thumbnail";
import { ThumbnailFan } from "../../ui/ThumbnailFan";
import { spacing } from "../../ui/tokens";

interface TaskProgressViewProps {
  pictures: readonly ThumbnailSource[];
  label: string;
  /** Null while the amount of work is unknown. */
  fraction: number | null;
  detail: string;
}

export function TaskProgressView({
  pictures,
  label,
  fraction,
  detail,
}: TaskProgressViewProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={styles.pictures}>
        <ThumbnailFan sources={pictures} />
      </View>
      <Card isPadded>
        {fraction === null ? (
          <View style={styles.row}>
            <ActivityIndicator aria-label={label} color={palette.accent} />
            <View style={styles.texts}>
              <Text>{label}</Text>
              {detail !== "" && (
                <Text variant="caption" color="secondary">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        ) : (
          <ProgressBar progress={fraction} label={label} detail={detail} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: spacing.xxl },
  pictures: { alignItems: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1 },
});
