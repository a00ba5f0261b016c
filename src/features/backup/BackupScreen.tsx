import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { logFailure } from "../../services/logger";
import { useRuntime } from "../../store/StoreProvider";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ThumbnailFan } from "../../ui/ThumbnailFan";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { useFormat } from "../format/useFormat";
import { HelpButton } from "../help/HelpButton";
import { ILLUSTRATION_PICTURES } from "../media/illustrations";
import type { TaskProgress } from "../media/importResult";
import { TaskProgressView } from "../media/TaskProgressView";
import { useHasRoomForIllustration } from "../media/useHasRoomForIllustration";
import type { Backup } from "./backupSchema";
import { ContentGrid } from "./ContentGrid";
import { exportBackup } from "./exportBackup";
import { MissingBanner } from "./MissingBanner";
import { useMissingCountQuery, useStoredContentQuery } from "./queries";
import { BackupRefusedError, pickBackup } from "./readBackup";
import { restoreBackup, type RestoreResult } from "./restoreBackup";
import { RestorePreview } from "./RestorePreview";
import { RestoreSummary } from "./RestoreSummary";

type BackupState =
  | { step: "overview"; refusal?: string }
  | { step: "preview"; backup: Backup }
  | { step: "restoring"; progress: TaskProgress | null; abortController: AbortController }
  | { step: "summary"; result: RestoreResult };

const text = strings.backup;

export function BackupScreen(): ReactElement {
  const runtime = useRuntime();
  const { formatCount } = useFormat();
  const { data: counts } = useStoredContentQuery();
  const { data: missingCount = 0 } = useMissingCountQuery();
  const hasRoom = useHasRoomForIllustration();
  const [state, setState] = useState<BackupState>({ step: "overview" });
  const showOverview = (): void => setState({ step: "overview" });

  function showRefusal(cause: unknown): void {
    if (!(cause instanceof BackupRefusedError)) throw cause;
    logFailure("The backup was refused", cause);
    setState({ step: "overview", refusal: cause.message });
  }

  const share = useAction(() => exportBackup(runtime), text.exportFailed);

  const open = useAction(async () => {
    showOverview();
    const backup = await pickBackup(runtime.services).catch(showRefusal);
    if (backup) setState({ step: "preview", backup });
  }, text.openFailed);

  const restore = useAction(async (backup: Backup) => {
    const abortController = new AbortController();
    const onProgress = (progress: TaskProgress | null): void =>
      setState({ step: "restoring", progress, abortController });
    onProgress(null);
    try {
      const options = { onProgress, signal: abortController.signal };
      setState({ step: "summary", result: await restoreBackup(runtime, backup, options) });
    } catch (cause) {
      setState({ step: "preview", backup });
      showRefusal(cause);
    }
  }, text.restoreFailed);

  /** While restoring, it only stops the search for files, which can be repeated later. */
  function goBack(): void {
    if (state.step === "restoring") state.abortController.abort();
    else showOverview();
  }
  usePreventRemove(state.step === "preview" || state.step === "restoring", goBack);

  if (state.step === "preview") {
    const onConfirm = (): void => restore.run(state.backup);
    return <RestorePreview backup={state.backup} onCancel={goBack} onConfirm={onConfirm} />;
  }
  if (state.step === "summary") return <RestoreSummary result={state.result} onDone={goBack} />;
  if (state.step === "restoring") {
    const { completedCount = 0, totalCount = null } = state.progress ?? {};
    const detail =
      totalCount &&
      strings.addWizard.progress(formatCount(completedCount), formatCount(totalCount));
    return (
      <Screen title={text.restoringTitle} backIcon="close" onBack={goBack}>
        <TaskProgressView
          pictures={ILLUSTRATION_PICTURES}
          label={state.progress ? text.relinking : text.restoring}
          fraction={totalCount && completedCount / totalCount}
          detail={detail || ""}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        variant="tonal"
        icon="settings_backup_restore"
        label={text.restore}
        isLoading={open.isRunning}
        onPress={open.run}
      />
      <Button icon="share" label={text.export} isLoading={share.isRunning} onPress={share.run} />
    </>
  );
  return (
    <Screen
      title={text.title}
      subtitle={text.subtitle}
      actions={<HelpButton topic="backup" />}
      footer={footer}
    >
      {state.refusal !== undefined && (
        <Banner
          tone="error"
          title={text.refusedTitle}
          message={`${state.refusal} ${text.unchanged}`}
          onDismiss={showOverview}
        />
      )}
      {missingCount > 0 && <MissingBanner missingCount={missingCount} />}
      {hasRoom && state.refusal === undefined && missingCount === 0 && (
        <View style={styles.illustration}>
          <ThumbnailFan sources={ILLUSTRATION_PICTURES} />
        </View>
      )}
      {counts && (
        <Section title={text.contentHeading} note={text.contentNote}>
          <ContentGrid counts={counts} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center", paddingTop: spacing.sm },
});
