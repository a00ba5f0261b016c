import { getErrorMessage } from "./domain/errors";
import { createEngine } from "./engine/createEngine";
import { redrawCopiesOnChange } from "./features/backup/redrawCopies";
import { scanDirectories } from "./features/directories/scanDirectories";
import { recoverInterruptedDownloads } from "./features/downloads/installation";
import { rollBackInterruptedWork } from "./features/recovery/rollBackInterruptedWork";
import { seedBuiltIns } from "./features/setup/seedBuiltIns";
import { notifications } from "./i18n/notifications";
import type { Services } from "./services/services";
import { StorageUnreadableError } from "./storage/errors";
import { getAppDirectories } from "./storage/paths";
import { openStorage, type Storage } from "./storage/storage";
import type { Runtime } from "./store/runtime";

/** SQLite reports a damaged page only when a query reaches it, which can be after opening. */
const CORRUPTION_MESSAGE = /malformed|not a database|no such table/i;

async function startRuntime(services: Services, storage: Storage): Promise<Runtime> {
  const context = { services, storage };
  await rollBackInterruptedWork(context);
  await services.files.remove(getAppDirectories(services.files).temporary);
  await seedBuiltIns(context);
  const engine = createEngine({
    ...context,
    notificationTexts: notifications,
    scanDirectories: () => scanDirectories(context),
  });
  await recoverInterruptedDownloads(context);
  redrawCopiesOnChange(context);
  return { ...context, engine };
}

/** Opens the storage and builds the engine. It evaluates no screen module and runs no check. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const storage = await openStorage(services);
  try {
    return await startRuntime(services, storage);
  } catch (cause) {
    storage.database.close();
    const isCorrupt = CORRUPTION_MESSAGE.test(getErrorMessage(cause));
    throw isCorrupt ? new StorageUnreadableError("database", cause) : cause;
  }
}
