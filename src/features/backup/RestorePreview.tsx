import { type ReactElement, useMemo } from "react";

import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { Banner } from "../../ui/Banner";
import { ButtonPair } from "../../ui/ButtonPair";
import { Card } from "../../ui/Card";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { ThumbnailStrip } from "../../ui/ThumbnailStrip";
import { getCategoryCover, getDownloadByteSize } from "../downloads/packCatalog";
import { useFormat } from "../format/useFormat";
import { countBackupContent } from "./backupContent";
import type { Backup } from "./backupSchema";
import { ContentGrid } from "./ContentGrid";
import { useStoredContentQuery } from "./queries";
import { listRequiredDownloads } from "./restoreBackup";

interface RestorePreviewProps {
  backup: Backup;
  onCancel: () => void;
  onConfirm: () => void;
}

const text = strings.backup;

export function RestorePreview({ backup, onCancel, onConfirm }: RestorePreviewProps): ReactElement {
  const { database } = useRuntime().storage;
  const { data: stored } = useStoredContentQuery();
  const { locale, formatByteSize, formatTime } = useFormat();
  const counts = useMemo(() => countBackupContent(backup), [backup]);
  const downloadIds = useMemo(() => listRequiredDownloads(database, backup), [database, backup]);
  const createdAt = new Date(backup.createdAt);
  const date = createdAt.toLocaleDateString(locale.languageTag, {
    day: "numeric",
    month: "long",
    year: "numeric",
  });

  const footer = (
    <ButtonPair
      secondary={{ label: strings.common.cancel, onPress: onCancel }}
      primary={{ label: text.confirmRestore, onPress: onConfirm }}
    />
  );
  return (
    <Screen
      title={text.previewTitle}
      subtitle={text.createdAt(date, formatTime(createdAt.getTime()))}
      onBack={onCancel}
      footer={footer}
    >
      <ContentGrid counts={counts} />
      {stored && (
        <Banner
          tone="warning"
          icon="swap_horiz"
          title={text.replaceTitle}
          message={text.replaceMessage(stored.themeCount, stored.listCount)}
        />
      )}
      {downloadIds.length > 0 && (
        <Section title={text.downloads(formatByteSize(getDownloadByteSize(downloadIds)))}>
          <Card>
            <ThumbnailStrip
              items={downloadIds.map((id) => ({
                key: id,
                source: getCategoryCover(id),
                label: strings.builtIns.packCategoryNames[id] ?? id,
              }))}
            />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
