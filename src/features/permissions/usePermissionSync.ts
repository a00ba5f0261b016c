import type { Runtime } from "../../store/runtime";
import { useForegroundTask } from "../../store/useForegroundTask";
import { refreshLocationFix } from "../location/locationFix";

function syncPermissions(runtime: Runtime): Promise<void> {
  runtime.storage.changes.emit(["permissions"]);
  return refreshLocationFix(runtime);
}

/** For the root layout: picks up what changed in the system settings, and where the phone is. */
export function usePermissionSync(): void {
  useForegroundTask("The permission sync", syncPermissions);
}
