import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Category } from "../../domain/category";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { useRuntime } from "../../store/StoreProvider";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { ProgressBar } from "../../ui/ProgressBar";
import { sizes, spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { useFormat } from "../format/useFormat";
import { getDownloadQueue, queueDownloads } from "./downloadQueue";
import { useDownloadStatus } from "./useDownloadStatus";

/** The download button, the progress bar or the failure, whichever applies. */
export function DownloadControls({ category }: { category: Category }): ReactElement {
  const runtime = useRuntime();
  const status = useDownloadStatus(category);
  const { formatByteSize } = useFormat();
  const text = strings.downloads;
  const start = useAction(async () => queueDownloads(runtime, [category.id]), text.startFailed);
  const cancel = useAction(
    async () => getDownloadQueue(runtime).cancel(category.id),
    strings.library.saveFailed,
  );

  if (status === null) return <Button label={text.download} icon="download" onPress={start.run} />;

  if (status.phase === "failed") {
    return (
      <View style={styles.failure}>
        <Banner
          tone="error"
          title={text.failedTitle(category.name)}
          message={text.failures[status.failure]}
        />
        {status.failure !== "notConfigured" && (
          <Button label={common.retry} icon="refresh" onPress={start.run} />
        )}
      </View>
    );
  }

  const progress = status.phase === "running" ? status.progress : null;
  const pendingDetail = status.phase === "queued" ? text.waiting : text.connecting;
  return (
    <View style={styles.progressRow}>
      <View style={styles.progressBar}>
        <ProgressBar
          label={text.downloading(category.name)}
          progress={progress ? progress.completedByteSize / progress.totalByteSize : 0}
          detail={
            progress
              ? text.progress(
                  progress.completedCount,
                  progress.totalCount,
                  formatByteSize(progress.completedByteSize),
                )
              : pendingDetail
          }
        />
      </View>
      <IconButton icon="close" label={text.cancel} onPress={cancel.run} style={styles.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: spacing.md },
  progressRow: { minHeight: sizes.button, flexDirection: "row", alignItems: "center" },
  progressBar: { flex: 1, paddingRight: spacing.xs },
  cancel: { marginRight: -spacing.sm },
});
