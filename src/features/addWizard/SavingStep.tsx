import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { useFormat } from "../format/useFormat";
import { ILLUSTRATION_PICTURES } from "../media/illustrations";
import type { TaskProgress } from "../media/importResult";
import { TaskProgressView } from "../media/TaskProgressView";
import { useVideoFramesQuery } from "../video/queries";
import { getSelectionThumbnails, type Selection } from "./selection";

interface SavingStepProps {
  selection: Selection;
  progress: TaskProgress;
  isStopping: boolean;
  onCancel: () => void;
}

const text = strings.addWizard;

export function SavingStep(props: SavingStepProps): ReactElement {
  const { selection, progress, isStopping, onCancel } = props;
  const { completedCount, totalCount } = progress;
  const { formatCount } = useFormat();
  const { currentData: frameUris } = useVideoFramesQuery(
    selection.type === "video"
      ? { videoUri: selection.video.uri, timesMs: [selection.settings.startMs] }
      : skipToken,
  );
  const thumbnails = frameUris ?? getSelectionThumbnails(selection);

  function describeProgress(): { label: string; detail: string } {
    if (selection.type === "video") {
      return { label: text.creatingVideo, detail: text.percent(completedCount) };
    }
    if (totalCount !== null) {
      const detail = text.progress(formatCount(completedCount), formatCount(totalCount));
      return { label: text.adding, detail };
    }
    return selection.type === "directory"
      ? { label: text.searching, detail: text.foundCount(completedCount) }
      : { label: text.adding, detail: "" };
  }

  const footer = (
    <Button
      variant="tonal"
      label={isStopping ? text.stopping : strings.common.cancel}
      isLoading={isStopping}
      onPress={onCancel}
    />
  );
  return (
    <Screen title={text.savingTitle} backIcon="close" onBack={onCancel} footer={footer}>
      <TaskProgressView
        pictures={thumbnails.length > 0 ? thumbnails : ILLUSTRATION_PICTURES}
        fraction={totalCount === null ? null : completedCount / totalCount}
        {...describeProgress()}
      />
    </Screen>
  );
}
