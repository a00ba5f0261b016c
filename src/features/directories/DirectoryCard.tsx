import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { Button, type ButtonProps } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { ThumbnailCollage } from "../../ui/ThumbnailCollage";
import { spacing } from "../../ui/tokens";
import { useFormat } from "../format/useFormat";
import type { DirectorySummary } from "./queries";
import { useDirectoryActions } from "./useDirectoryActions";

const text = strings.directories;

function StatusTag({ accessLost, monitored }: DirectorySummary): ReactElement {
  if (accessLost) return <Tag icon="warning" label={text.accessLost} color="warning" />;
  if (monitored) return <Tag icon="autorenew" label={text.watching} color="success" />;
  return <Tag label={text.notWatching} color="secondary" />;
}

export function DirectoryCard({ directory }: { directory: DirectorySummary }): ReactElement {
  const { name, accessLost, monitored, lastScan, thumbnails } = directory;
  const { formatDayAndTime } = useFormat();
  const { scan, watch, stopWatching, regrant, remove } = useDirectoryActions(directory);
  const mainAction: ButtonProps = accessLost
    ? { label: text.grantAgain, isLoading: regrant.isRunning, onPress: regrant.run }
    : {
        label: text.scanNow,
        variant: "tonal",
        icon: "refresh",
        isLoading: scan.isRunning,
        onPress: scan.run,
      };
  const toggleLabel = monitored ? text.stopWatching : text.watch;

  return (
    <Card>
      {!accessLost && thumbnails.length > 0 && <ThumbnailCollage sources={thumbnails} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {name}
          </Text>
          <StatusTag {...directory} />
        </View>
        <Text variant="caption" color="secondary">
          {text.content(directory.photoCount, directory.categoryName)}
          {" · "}
          {lastScan ? text.lastScan(formatDayAndTime(Date.parse(lastScan))) : text.neverScanned}
        </Text>
        {accessLost && (
          <Text variant="bodySmall" style={styles.message}>
            {text.accessLostMessage}
          </Text>
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.buttons}>
          <Button
            isCompact
            accessibilityLabel={text.actionLabel(mainAction.label, name)}
            {...mainAction}
          />
          {(monitored || !accessLost) && (
            <Button
              isCompact
              variant="text"
              label={toggleLabel}
              accessibilityLabel={text.actionLabel(toggleLabel, name)}
              onPress={monitored ? stopWatching.run : watch.run}
            />
          )}
        </View>
        <IconButton
          icon="delete"
          color="secondary"
          label={text.actionLabel(strings.common.remove, name)}
          onPress={remove.run}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: 14 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  title: { flexGrow: 1, flexBasis: "55%" },
  message: { marginTop: spacing.sm },
  footer: {
    flexDirection: "row",
    alignItems: "flex-start",
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap" },
});
