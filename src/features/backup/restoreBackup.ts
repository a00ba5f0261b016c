import { logFailure } from "../../services/logger";
import { listCategories } from "../../storage/categories";
import type { Database } from "../../storage/database";
import { clearSettingsRollback, saveSettingsRollback } from "../../storage/settingsRollback";
import type { Runtime } from "../../store/runtime";
import { queueDownloads } from "../downloads/downloadQueue";
import type { TaskOptions } from "../media/importResult";
import { type MediaContext, runExclusively, yieldToEventLoop } from "../media/mediaContext";
import { rethrowWriteError } from "../media/storageErrors";
import { rollBackSettings } from "../recovery/rollBackInterruptedWork";
import { seedBuiltIns } from "../setup/seedBuiltIns";
import { type Backup, backupSettingsSchema } from "./backupSchema";
import { relinkWallpapers } from "./relinkWallpapers";
import { writeBackupRows } from "./writeBackupRows";

export interface RestoreResult {
  /** The backup's active theme, if it stays inactive for lack of Pro. */
  lockedThemeName: string | null;
  queuedCategoryIds: string[];
}

/** The bundled categories that the backup had, or that its own setup reads, and this phone lacks. */
export function listRequiredDownloads(database: Database, backup: Backup): string[] {
  const requiredIds = new Set([
    ...backup.downloadedCategoryIds,
    ...backup.wallpapers
      .filter(({ type, id }) => type === "bundled" && id.startsWith("pack-"))
      .map(({ categoryId }) => categoryId),
    ...backup.themes
      .filter(({ builtIn, active }) => active || !builtIn)
      .flatMap(({ rules }) => rules.filter(({ sourceType }) => sourceType === "category"))
      .map(({ sourceId }) => sourceId),
  ]);
  return listCategories(database)
    .filter(
      ({ id, bundled, downloadState }) =>
        bundled && downloadState !== "ready" && requiredIds.has(id),
    )
    .map(({ id }) => id);
}

/**
 * The settings and the database share no transaction. So the old settings are first stored in the
 * database, and the transaction that writes the backup's rows deletes them: until it commits, a
 * failure or the next process start puts them back.
 */
async function replaceSetup(context: MediaContext, backup: Backup): Promise<string | null> {
  const { database, settings } = context.storage;
  await rollBackSettings(context);
  saveSettingsRollback(database, backupSettingsSchema.parse(settings.get()));
  try {
    await settings.update(backup.settings);
    return database.transact([], () => {
      clearSettingsRollback(database);
      return writeBackupRows(context, backup);
    });
  } catch (cause) {
    await rollBackSettings(context).catch((rollbackCause: unknown) =>
      logFailure("The settings rollback is left to the next start", rollbackCause),
    );
    throw cause;
  }
}

/** Applies a validated backup whole, or rejects and changes nothing. Then it finds the files. */
export async function restoreBackup(
  runtime: Runtime,
  backup: Backup,
  options: TaskOptions = {},
): Promise<RestoreResult> {
  await yieldToEventLoop(runtime.services.clock);
  const queuedCategoryIds = listRequiredDownloads(runtime.storage.database, backup);
  const lockedThemeName = await runExclusively(runtime, () => replaceSetup(runtime, backup)).catch(
    rethrowWriteError,
  );

  // The restore has committed, and the next start or the Library can repeat each of these steps.
  try {
    queueDownloads(runtime, queuedCategoryIds);
    await seedBuiltIns(runtime);
    await relinkWallpapers(runtime, options);
  } catch (cause) {
    logFailure("A step after the restore failed", cause);
  }
  return { lockedThemeName, queuedCategoryIds };
}
