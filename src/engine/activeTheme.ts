import type { Theme } from "../domain/theme";
import { getActiveTheme } from "../storage/themes";
import type { EngineContext } from "./context";

/** Reads the active theme once after each edit of a theme. */
export function getCachedActiveTheme({ memory, storage }: EngineContext): Theme | null {
  if (memory.activeTheme === undefined) memory.activeTheme = getActiveTheme(storage.database);
  return memory.activeTheme;
}

/** The active theme, unless the master switch is off. */
export function getRunningTheme(context: EngineContext): Theme | null {
  return context.storage.settings.get().masterOn ? getCachedActiveTheme(context) : null;
}
