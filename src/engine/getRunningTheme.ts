import type { Theme } from "../domain/theme";
import type { Storage } from "../storage/storage";
import { getActiveTheme } from "../storage/themes";

/** The active theme, unless the master switch is off. */
export function getRunningTheme({ settings, database }: Storage): Theme | null {
  return settings.get().masterOn ? getActiveTheme(database) : null;
}
