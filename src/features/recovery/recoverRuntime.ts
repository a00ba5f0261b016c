import { createId } from "../../domain/createId";
import { isStorageFullError } from "../../services/files";
import type { Services } from "../../services/services";
import { StorageUnreadableError } from "../../storage/errors";
import { DATABASE_NAME } from "../../storage/storage";
import { SETTINGS_KEY } from "../../storage/storedValues";
import type { Runtime } from "../../store/runtime";

export type StoragePart = StorageUnreadableError["part"];
export type StartFailure = StoragePart | "storageFull" | "unknown";

/** A full disk also fails a healthy database, which must not be set aside for it. */
export function classifyStartFailure(error: unknown): StartFailure {
  if (isStorageFullError(error)) return "storageFull";
  return error instanceof StorageUnreadableError ? error.part : "unknown";
}

/** The new name is unique, so an earlier unreadable copy is not overwritten either. */
async function setAside({ clock, keyValueStore, sql }: Services, part: StoragePart): Promise<void> {
  const prefix = `unreadable-${clock.now()}-${createId()}-`;
  if (part === "database") {
    await sql.rename(DATABASE_NAME, prefix + DATABASE_NAME);
    return;
  }
  const value = await keyValueStore.getItem(SETTINGS_KEY);
  if (value !== null) await keyValueStore.setItem(prefix + SETTINGS_KEY, value);
  await keyValueStore.removeItem(SETTINGS_KEY);
}

/** Opens the runtime, setting `part` aside only if it is still unreadable. */
export async function recoverRuntime(
  services: Services,
  part: StoragePart,
  openRuntime: () => Promise<Runtime>,
): Promise<Runtime> {
  try {
    return await openRuntime();
  } catch (cause) {
    if (classifyStartFailure(cause) !== part) throw cause;
  }
  await setAside(services, part);
  return openRuntime();
}
