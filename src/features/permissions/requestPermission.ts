import type { Permissions, PermissionStatus } from "../../services/phone";
import type { Runtime } from "../../store/runtime";
import { refreshLocationFix } from "../location/locationFix";

/** The permissions that have a system dialog. */
export type DialogPermissionName = Parameters<Permissions["request"]>[0];

/** Shows the system dialog if the system still asks, and returns the resulting status. */
export async function requestPermission(
  runtime: Runtime,
  name: DialogPermissionName,
): Promise<PermissionStatus> {
  const { permissions } = runtime.services;
  let status = await permissions.getStatus(name);
  if (status === "denied") {
    status = await permissions.request(name);
    runtime.storage.changes.emit(["permissions"]);
  }
  if (name === "location") await refreshLocationFix(runtime);
  return status;
}

/** The "Grant" button: the system dialog, or the system settings after "don't ask again". */
export async function grantPermission(
  runtime: Runtime,
  name: DialogPermissionName | "battery",
): Promise<void> {
  const { permissions } = runtime.services;
  if (name === "battery" || (await permissions.getStatus(name)) === "blocked") {
    await permissions.openSettings(name);
  } else {
    await requestPermission(runtime, name);
  }
}
