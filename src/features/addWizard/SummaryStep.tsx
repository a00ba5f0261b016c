import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { strings } from "../../i18n";
import { ButtonPair } from "../../ui/ButtonPair";
import { EmptyState } from "../../ui/EmptyState";
import type { IconName } from "../../ui/Icon";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { spacing } from "../../ui/tokens";
import { FileList } from "../media/FileList";
import type { ImportResult, SkipReason } from "../media/importResult";

export interface ImportSummary {
  result: ImportResult;
  categoryName: string;
  thumbnails: string[];
  isMonitored: boolean;
}

interface SummaryStepProps {
  summary: ImportSummary;
  onAddMore: () => void;
  onDone: () => void;
}

const text = strings.addWizard;

const REASON_ICONS: Record<SkipReason, IconName> = {
  empty: "draft",
  notImage: "broken_image",
  tooManyBytes: "photo_size_select_large",
  tooManyPixels: "photo_size_select_large",
  duplicate: "content_copy",
  libraryFull: "block",
  storageFull: "sd_card_alert",
  copyFailed: "error",
  tooDeep: "folder_off",
  unlistable: "folder_off",
};

export function SummaryStep({ summary, onAddMore, onDone }: SummaryStepProps): ReactElement {
  const { result, categoryName, thumbnails, isMonitored } = summary;
  const { addedIds, relinkedIds, skippedFiles, isCancelled } = result;
  const isAdded = addedIds.length > 0;
  const relinkedText = relinkedIds.length > 0 ? text.relinked(relinkedIds.length) : null;
  const isStorageFull = skippedFiles.some(({ reason }) => reason === "storageFull");
  const failureText = isStorageFull ? text.skipReasons.storageFull : text.noPictures;
  const headline = isAdded ? text.added(addedIds.length) : (relinkedText ?? failureText);
  const message = [
    isAdded && text.addedTo(categoryName),
    isAdded && relinkedText,
    isMonitored && text.monitoring,
    isStorageFull && text.freeUpSpace,
  ]
    .filter(Boolean)
    .join("\n");
  const isSuccess = isAdded || relinkedText !== null || isMonitored;
  const title = isSuccess ? text.finishedTitle : text.nothingAddedTitle;
  const hasSkippedFiles = skippedFiles.length > 0;

  const outcome = (
    <EmptyState
      pictures={thumbnails}
      icon={isSuccess ? "check_circle" : "hide_image"}
      title={headline}
      message={message || undefined}
      style={hasSkippedFiles && styles.compact}
    />
  );
  const footer = (
    <ButtonPair
      secondary={{ icon: "add", label: text.addMoreWallpapers, onPress: onAddMore }}
      primary={{ label: strings.common.done, onPress: onDone }}
    />
  );
  return (
    <Screen
      title={isCancelled ? text.stoppedTitle : title}
      backIcon="close"
      onBack={onDone}
      body={hasSkippedFiles ? "list" : "scroll"}
      footer={footer}
    >
      {hasSkippedFiles ? (
        <FileList
          items={skippedFiles}
          hasFooter
          header={
            <>
              {outcome}
              <Section title={text.skipped(skippedFiles.length)} />
            </>
          }
          getRowProps={({ name, reason }) => ({
            icon: REASON_ICONS[reason],
            title: name,
            subtitle: text.skipReasons[reason],
          })}
        />
      ) : (
        outcome
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: spacing.md },
});
