import { logFailure } from "../../services/logger";
import type { Unsubscribe } from "../../services/phone";
import { hasMonitoredDirectories } from "../../storage/monitoredDirectories";
import type { Runtime } from "../../store/runtime";

/** For the open app: the system delays its own "mediaChanged" event, and this observer does not. */
export function rescanOnGalleryChange({ services, storage, engine }: Runtime): Unsubscribe {
  return services.gallery.onChange(() => {
    if (!hasMonitoredDirectories(storage.database)) return;
    engine
      .handleEvent({ type: "mediaChanged" })
      .catch((cause: unknown) => logFailure("Cannot handle a gallery change", cause));
  });
}
