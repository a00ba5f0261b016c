import type { Theme } from "../../domain/theme";
import { getThemeNeeds } from "../../domain/themeNeeds";
import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { useDialogs } from "../../ui/useDialogs";
import { listMissingSensors } from "./missingNeeds";
import { requestPermission } from "./requestPermission";
import { useRequestLocation } from "./useRequestLocation";

/** Returns a function that asks for what a theme needs. It resolves with false on a cancel. */
export function useRequestThemeNeeds(): (theme: Pick<Theme, "rules">) => Promise<boolean> {
  const runtime = useRuntime();
  const { confirm } = useDialogs();
  const requestLocation = useRequestLocation();

  return async (theme) => {
    const needs = getThemeNeeds(theme.rules);
    for (const sensor of await listMissingSensors(runtime.services.sensors, needs)) {
      const { title, message } = strings.permissions.needs[sensor];
      const confirmLabel = strings.permissions.activateAnyway;
      if (!(await confirm({ title, message, confirmLabel }))) return false;
    }
    if (needs.location && !(await requestLocation())) return false;
    // The service also runs with its notification hidden, so a refusal does not cancel.
    if (needs.triggerService) await requestPermission(runtime, "notifications");
    return true;
  };
}
