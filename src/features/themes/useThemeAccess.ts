import type { Theme } from "../../domain/theme";
import { getTheme, saveTheme } from "../../storage/themes";
import { useRuntime } from "../../store/StoreProvider";
import { useLiveSetup } from "../live/useLiveSetup";
import { useRequestThemeNeeds } from "../permissions/useRequestThemeNeeds";
import { isProTheme } from "../pro/proAccess";
import { useRequirePro } from "../pro/useRequirePro";

/** What a theme must pass before it runs. Each function resolves with false on a cancel. */
interface ThemeAccess {
  requireProAccess: (theme: Theme) => Promise<boolean>;
  requirePhoneAccess: (theme: Theme) => Promise<boolean>;
  /** Stores an edit. An edit of the active theme passes both checks first. */
  saveWithAccessChecks: (theme: Theme) => Promise<boolean>;
}

export function useThemeAccess(): ThemeAccess {
  const { database } = useRuntime().storage;
  const requirePro = useRequirePro();
  const setUpLiveWallpapers = useLiveSetup();
  const requestThemeNeeds = useRequestThemeNeeds();

  async function requireProAccess(theme: Theme): Promise<boolean> {
    return !isProTheme(database, theme) || requirePro();
  }

  async function requirePhoneAccess(theme: Theme): Promise<boolean> {
    return (await setUpLiveWallpapers(theme)) && requestThemeNeeds(theme);
  }

  async function saveWithAccessChecks(theme: Theme): Promise<boolean> {
    if (getTheme(database, theme.id)?.active) {
      if (!(await requireProAccess(theme)) || !(await requirePhoneAccess(theme))) return false;
    }
    saveTheme(database, theme);
    return true;
  }

  return { requireProAccess, requirePhoneAccess, saveWithAccessChecks };
}
