import { hasProWallpaperId } from "../../storage/proContent";
import { useRuntime } from "../../store/StoreProvider";
import { useRequirePro } from "../pro/useRequirePro";

/** Resolves with true if none of the wallpapers is Pro, or once Pro is unlocked. */
export function useRequireProFor(): (wallpaperIds: readonly string[]) => Promise<boolean> {
  const { database } = useRuntime().storage;
  const requirePro = useRequirePro();
  return async (wallpaperIds) => !hasProWallpaperId(database, wallpaperIds) || requirePro();
}
