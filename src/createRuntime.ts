import { createEngine } from "./engine/createEngine";
import { recoverInterruptedDownloads } from "./features/downloads/installation";
import { seedBuiltIns } from "./features/setup/seedBuiltIns";
import { notifications } from "./i18n/notifications";
import type { Services } from "./services/services";
import { getAppDirectories } from "./storage/paths";
import { openStorage } from "./storage/storage";
import type { Runtime } from "./store/runtime";

/** Opens the storage and builds the engine. It evaluates no screen module and runs no check. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const storage = await openStorage(services);
  await services.files.remove(getAppDirectories(services.files).temporary);
  await seedBuiltIns({ services, storage });
  const engine = createEngine({
    services,
    storage,
    notificationTexts: notifications,
    scanDirectories: () => Promise.resolve(),
  });
  const runtime = { services, storage, engine };
  await recoverInterruptedDownloads(runtime);
  return runtime;
}
