import { type ReactElement, useState } from "react";

import { strings } from "../../i18n";
import type { Services } from "../../services/services";
import { countMissingWallpapers } from "../../storage/missingWallpapers";
import type { Runtime } from "../../store/runtime";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { LoadingState } from "../../ui/LoadingState";
import { useAction } from "../../ui/useAction";
import { useDialogs } from "../../ui/useDialogs";
import { countBackupContent } from "../backup/backupContent";
import { pickBackup } from "../backup/readBackup";
import { restoreBackup } from "../backup/restoreBackup";
import { ErrorDetails, FailurePage } from "./FailurePage";
import { classifyStartFailure, recoverRuntime, type StoragePart } from "./recoverRuntime";

interface RecoveryScreenProps {
  services: Services;
  /** Why the runtime could not be created. */
  error: unknown;
  openRuntime: () => Promise<Runtime>;
  onRecovered: (runtime: Runtime) => void;
}

const text = strings.recovery;

export function RecoveryScreen({
  services,
  error: initialError,
  openRuntime,
  onRecovered,
}: RecoveryScreenProps): ReactElement {
  const { confirm } = useDialogs();
  const [error, setError] = useState(initialError);
  const [isRestoring, setIsRestoring] = useState(false);
  const [restored, setRestored] = useState<{ runtime: Runtime; message: string } | null>(null);
  const failure = classifyStartFailure(error);

  /** With both parts unreadable, the screen moves on to the second once the first is set aside. */
  function openOrShowFailure(): Promise<Runtime> {
    return openRuntime().catch((cause: unknown) => {
      setError(cause);
      throw cause;
    });
  }

  const retry = useAction(async () => onRecovered(await openOrShowFailure()), text.stillFailing);

  const startFresh = useAction(async (part: StoragePart) => {
    const isConfirmed = await confirm({
      title: text.startFreshTitle,
      message: text.startFreshMessages[part],
      confirmLabel: text.startFresh,
      isDestructive: true,
    });
    if (isConfirmed) onRecovered(await recoverRuntime(services, part, openOrShowFailure));
  }, text.recoveryFailed);

  const restore = useAction(async (part: StoragePart) => {
    const backup = await pickBackup(services);
    if (!backup) return;
    const { themeCount, listCount, wallpaperCount } = countBackupContent(backup);
    const isConfirmed = await confirm({
      title: strings.backup.previewTitle,
      message: text.restoreMessage(themeCount, listCount, wallpaperCount),
      confirmLabel: strings.backup.confirmRestore,
    });
    if (!isConfirmed) return;

    setIsRestoring(true);
    try {
      const runtime = await recoverRuntime(services, part, openOrShowFailure);
      const { lockedThemeName } = await restoreBackup(runtime, backup);
      const missingCount = countMissingWallpapers(runtime.storage.database);
      const sentences = [
        strings.backup.restoredMessage,
        missingCount > 0 && text.missingMessage(missingCount),
        lockedThemeName !== null && strings.backup.proThemeInactive(lockedThemeName),
      ];
      setRestored({ runtime, message: sentences.filter(Boolean).join(" ") });
    } finally {
      setIsRestoring(false);
    }
  }, text.recoveryFailed);

  if (isRestoring) {
    return (
      <FailurePage>
        <LoadingState message={strings.backup.restoring} />
      </FailurePage>
    );
  }
  if (restored) {
    const finish = (): void => onRecovered(restored.runtime);
    return (
      <FailurePage footer={<Button label={strings.common.continue} onPress={finish} />}>
        <EmptyState
          icon="check_circle"
          iconColor="success"
          title={strings.backup.restoredTitle}
          message={restored.message}
        />
      </FailurePage>
    );
  }

  const footer = (
    <>
      <Button
        label={text.tryAgain}
        icon="refresh"
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
      {(failure === "database" || failure === "settings") && (
        <>
          <Button
            variant="tonal"
            icon="settings_backup_restore"
            label={strings.backup.restore}
            onPress={() => restore.run(failure)}
          />
          <Button variant="text" label={text.startFresh} onPress={() => startFresh.run(failure)} />
        </>
      )}
    </>
  );
  return (
    <FailurePage footer={footer}>
      <EmptyState icon="foggy" title={text.titles[failure]} message={text.messages[failure]} />
      <ErrorDetails error={error} />
    </FailurePage>
  );
}
