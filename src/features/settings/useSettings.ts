import type { Settings } from "../../domain/settings";
import { useSettingsQuery } from "../../store/queries";
import { useRuntime } from "../../store/StoreProvider";

/** The current settings, already in the first render, so that no layout shifts when they load. */
export function useSettings(): Settings {
  const { storage } = useRuntime();
  return useSettingsQuery().data ?? storage.settings.get();
}
