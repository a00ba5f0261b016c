import { router } from "expo-router";
import { useState } from "react";

import type { Theme } from "../../domain/theme";
import { strings } from "../../i18n";
import { saveTheme } from "../../storage/themes";
import { useRuntime } from "../../store/StoreProvider";
import { playHaptic } from "../../ui/haptics";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { dismissRevocationNotice } from "../pro/purchases";
import { getEditorHref } from "./themeRoutes";
import { useAnnounceActivation } from "./useAnnounceActivation";
import { useTemplateSetup } from "./useTemplateSetup";
import { useThemeAccess } from "./useThemeAccess";

interface ThemeActivation {
  activateTheme: (theme: Theme) => void;
  /** The theme whose activation is under way, its questions included. */
  activatingThemeId: string | null;
}

/** The whole activation flow. A cancel at any step leaves the stored themes as they were. */
export function useActivateTheme(): ThemeActivation {
  const runtime = useRuntime();
  const { engine, storage } = runtime;
  const { requireProAccess, requirePhoneAccess } = useThemeAccess();
  const { personalizeTemplate } = useTemplateSetup();
  const announceActivation = useAnnounceActivation();
  const { showSnackbar } = useSnackbar();
  const [themeId, setThemeId] = useState<string | null>(null);

  const { run, isRunning } = useAction(async (storedTheme: Theme) => {
    setThemeId(storedTheme.id);
    if (storedTheme.rules.length === 0) {
      showSnackbar({
        message: strings.themes.activation.needsRule,
        action: {
          label: strings.common.edit,
          onPress: () => router.push(getEditorHref(storedTheme.id)),
        },
      });
      return;
    }
    if (!(await requireProAccess(storedTheme))) return;
    const theme = await personalizeTemplate(storedTheme);
    if (!theme || !(await requirePhoneAccess(theme))) return;

    if (theme !== storedTheme) saveTheme(storage.database, theme);
    await dismissRevocationNotice(runtime);
    const result = await engine.activateTheme(theme.id);
    playHaptic("confirm");

    await announceActivation(theme, result);
  }, strings.themes.activation.failed);

  return { activateTheme: run, activatingThemeId: isRunning ? themeId : null };
}
