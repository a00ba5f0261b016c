import { clearSettingsRollback, getSettingsRollback } from "../../storage/settingsRollback";
import type { MediaContext } from "../media/mediaContext";
import { replayMediaJournals } from "../media/mediaJournal";

/** Returns to the settings from before a restore that did not commit. */
export async function rollBackSettings({ storage }: MediaContext): Promise<void> {
  const previousSettings = getSettingsRollback(storage.database);
  if (!previousSettings) return;
  await storage.settings.update(previousSettings);
  clearSettingsRollback(storage.database);
}

/** Undoes a dead process's import or restore. Runs before the temporary directory is emptied. */
export async function rollBackInterruptedWork(context: MediaContext): Promise<void> {
  await rollBackSettings(context);
  await replayMediaJournals(context);
}
